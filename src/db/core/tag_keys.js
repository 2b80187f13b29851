import keyBy from 'lodash/keyBy';
import min from 'lodash/min';
import {nameKey} from '../../rules/text';

// The last live row that merges lead to. Where two devices each merged one tag
// into the other, both choose the older.
function lastHome(rows, start) {
  const passed = new Set();
  let row = start;
  while (rows[row.mergedInto] && !passed.has(row.id)) {
    passed.add(row.id);
    row = rows[row.mergedInto];
  }
  const path = [...passed];
  return passed.has(row.id) ? rows[min(path.slice(path.indexOf(row.id)))] : row;
}

// `keyOf(row)` is the key that each of these tag rows should have.
export function storeTagKeys(tx, rows, keyOf) {
  const changed = rows
    .map(row => [row.id, keyOf(row), row.key])
    .filter(([, key, stored]) => key !== stored);
  return tx.all(
    `UPDATE tags SET key = e.value ->> 1 FROM json_each(?) e
    WHERE tags.id = e.value ->> 0`,
    [JSON.stringify(changed)],
  );
}

// A merged tag row has the key of the row that it went to, so that a rename of
// either on another device cannot part them. This runs as a transaction commits.
export async function followMergedTags(tx) {
  if (tx.touched.has('tags')) {
    const rows = await tx.all(
      `SELECT id, name, key, mergedInto FROM tags WHERE deletedAt IS NULL
      AND (mergedInto <> '' OR id IN (SELECT mergedInto FROM tags))`,
    );
    const byId = keyBy(rows, 'id');
    await storeTagKeys(tx, rows, row => nameKey(lastHome(byId, row).name));
  }
}
