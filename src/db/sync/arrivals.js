import {LIST} from '../core/rows';

// Rows come in any order, and a pull can be cut short. So what a pull must act
// on once it has everything is noted in the database, by kind:
//   stub      the purged form of a row that is still whole here
//   deletion  a row that another device deleted, unknown to this one
//   made      a reader, section or draft that is new to this device
//   any other kind is why another device's work needs the row (rules/needs.js)

// Each entry is `{kind, table, id}`, with a `stub` if it is one.
export async function noteArrivals(tx, entries) {
  if (entries.length > 0) {
    await tx.all(
      `INSERT OR REPLACE INTO arrivals
      SELECT value ->> 'kind', value ->> 'table', value ->> 'id', value ->> 'stub' FROM json_each(?)`,
      [JSON.stringify(entries)],
    );
  }
}

// For rows that have since arrived whole.
export const forgetStubs = (tx, table, ids) =>
  tx.all(
    `DELETE FROM arrivals WHERE kind = 'stub' AND "table" = ? AND id IN ${LIST}`,
    [table, JSON.stringify(ids)],
  );

export async function readArrivals(tx, kind) {
  const rows = await tx.all('SELECT * FROM arrivals WHERE kind = ?', [kind]);
  return rows.map(row => ({...row, stub: JSON.parse(row.stub)}));
}

export const readArrivedNeeds = tx =>
  tx.all(
    `SELECT kind AS why, "table", id FROM arrivals
    WHERE kind NOT IN ('stub', 'deletion', 'made')`,
  );

export const clearArrivals = tx => tx.all('DELETE FROM arrivals');
