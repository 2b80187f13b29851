import {LIST} from '../core/rows';

// Rows come in any order, and a pull can be cut short. So what a pull must act
// on once it has everything is noted in the database, by kind:
//   deletion  a row that was live here, and that another device deleted
//   new       a row that another device made
//   typed     a row in which another device typed
//   stub      the purged form of a row that is still whole here

export async function noteArrivals(tx, kind, table, rows) {
  if (rows.length > 0) {
    await tx.all(
      `INSERT OR REPLACE INTO arrivals
      SELECT ?, ?, value ->> 0, value ->> 1 FROM json_each(?)`,
      [
        kind,
        table,
        JSON.stringify(rows.map(row => [row.id, kind === 'stub' ? row : null])),
      ],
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

export const clearArrivals = tx => tx.all('DELETE FROM arrivals');
