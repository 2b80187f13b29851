import groupBy from 'lodash/groupBy';
import {LIST} from '../core/rows';

// Rows come in any order, and a pull can be cut short. So what a pull must act
// on once it has everything is noted in the database, as `{table, id, why}`:
//   stub      the purged form of a row that is still whole here, as `stub`
//   deletion  a row that another device deleted, unknown to this one
//   made      a reader, section or draft that is new to this device
// Any other is a need of another device's work (rules/needs.js).
export async function noteArrivals(tx, entries) {
  if (entries.length > 0) {
    await tx.all(
      `INSERT OR REPLACE INTO arrivals
      SELECT value ->> 'why', value ->> 'table', value ->> 'id', value ->> 'stub' FROM json_each(?)`,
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

export async function takeArrivals(tx) {
  const rows = await tx.all(
    'DELETE FROM arrivals RETURNING kind AS why, "table", id, stub',
  );
  const {stub = [], deletion = [], made = [], ...needs} = groupBy(rows, 'why');
  const stubs = stub.map(one => ({...one, stub: JSON.parse(one.stub)}));
  return {stubs, deletions: deletion, made, needs: Object.values(needs).flat()};
}
