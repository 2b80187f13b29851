import {LIST} from '../core/rows';

// Rows come in any order, and a pull can be cut short. So what a pull must act
// on once it has everything is noted in the database, by kind:
//   stub      the purged form of a row that is still whole here
//   deletion  a row that was live here, and that another device deleted
//   made      a reader, section or draft that is new to this device
//   any other kind is another device's work, as `workIn` names it

// Each entry is `{kind, id}`, with a `stub` if it is one.
export async function noteArrivals(tx, table, entries) {
  if (entries.length > 0) {
    await tx.all(
      `INSERT OR REPLACE INTO arrivals
      SELECT value ->> 'kind', ?, value ->> 'id', value ->> 'stub' FROM json_each(?)`,
      [table, JSON.stringify(entries)],
    );
  }
}

// For rows that have since arrived whole.
export const forgetStubs = (tx, table, ids) =>
  tx.all(
    `DELETE FROM arrivals WHERE kind = 'stub' AND "table" = ? AND id IN ${LIST}`,
    [table, JSON.stringify(ids)],
  );

export const readArrivals = (tx, kind) =>
  tx.all('SELECT "table", id, stub FROM arrivals WHERE kind = ?', [kind]);

export const readArrivedWork = tx =>
  tx.all(
    `SELECT kind, "table", id FROM arrivals
    WHERE kind NOT IN ('stub', 'deletion', 'made')`,
  );

export const clearArrivals = tx => tx.all('DELETE FROM arrivals');
