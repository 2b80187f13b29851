import keyBy from 'lodash/keyBy';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import {MERGED_TABLES} from '../../rules/tables';

// `aliases` gives each merged row its `home`: the row at the end of its merges.

// As SQL, the id that stands for a stored one. Qualify `column` with its table.
export const homeSql = column =>
  `coalesce((SELECT home FROM aliases WHERE aliases.id = ${column}), ${column})`;

// True of a row that is neither deleted, merged nor purged.
export const IS_LIVE =
  'deletedAt IS NULL AND id NOT IN (SELECT id FROM aliases)';

const MERGED_ROWS_AND_TARGETS = MERGED_TABLES.map(
  table => `SELECT '${table}' AS "table", id, deletedAt, mergedInto, mergedAt
    FROM ${table} WHERE mergedInto <> '' OR id IN (SELECT mergedInto FROM ${table})`,
).join(' UNION ALL ');

// Two devices can each merge one row into the other. This gives the later merge
// of each such circle.
function yieldingRows(rows) {
  const passed = new Set();
  return Object.values(rows).flatMap(start => {
    const path = [];
    let row = start;
    for (; row && !passed.has(row); row = rows[row.mergedInto]) {
      passed.add(row);
      path.push(row);
    }
    const circle = path.includes(row) ? path.slice(path.indexOf(row)) : [];
    return maxBy(sortBy(circle, 'id'), one => one.mergedAt ?? '') ?? [];
  });
}

// Resolves to `[id, home]` for each merge that holds, and the rows that yield.
export async function readMerges(tx) {
  const rows = keyBy(await tx.all(MERGED_ROWS_AND_TARGETS), 'id');
  const yielding = yieldingRows(rows);
  const homes = new Map(yielding.map(row => [row, row]));
  function homeOf(row) {
    if (!homes.has(row)) {
      const home = rows[row.mergedInto] && homeOf(rows[row.mergedInto]);
      // A row that was not deleted along with its home shows again.
      const holds = home && (row.deletedAt || !home.deletedAt);
      homes.set(row, holds ? home : row);
    }
    return homes.get(row);
  }
  const pairs = Object.values(rows).map(row => [row.id, homeOf(row).id]);
  return {aliases: pairs.filter(([id, home]) => id !== home), yielding};
}

// Writes only the difference, since each write outdates notes.
export async function deriveAliases(tx) {
  const pairs = [JSON.stringify((await readMerges(tx)).aliases)];
  const wanted = 'SELECT value ->> 0, value ->> 1 FROM json_each(?)';
  await tx.all(
    `DELETE FROM aliases WHERE (id, home) NOT IN (${wanted})`,
    pairs,
  );
  await tx.all(`INSERT OR IGNORE INTO aliases ${wanted}`, pairs);
}
