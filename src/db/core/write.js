import {MERGED_TABLES} from '../../rules/tables';
import {editRows, timestamp} from './edits';
import {reviveForEdits, workIn} from './revival';
import {LIST} from './rows';

export {timestamp};

// `kindsOf(edit)` gives the work in an edit of a row that is not deleted.
const saveAsWork = (tx, table, patches, kindsOf) =>
  editRows(tx, table, patches, edits =>
    reviveForEdits(
      tx,
      table,
      edits
        .filter(({row}) => !row.deletedAt)
        .flatMap(edit => kindsOf(edit).map(kind => ({kind, row: edit.row}))),
    ),
  );

// The one way in which a user's change reaches a synced table. A patch is an id
// with the fields to change, or with every field for a new row. A row that
// returns may name what the writer deleted long ago, so it needs only its holders.
export const saveRows = (tx, table, patches) =>
  saveAsWork(tx, table, patches, ({row, previous}) =>
    previous?.deletedAt ? ['typed'] : workIn(table, row, previous),
  );

export const patchRows = (tx, table, ids, fields) =>
  saveRows(
    tx,
    table,
    ids.map(id => ({id, ...fields})),
  );

// The rows that were merged into these are deleted along with them.
export async function deleteRows(tx, table, ids) {
  const merged = MERGED_TABLES.includes(table)
    ? await tx.all(
        `SELECT id FROM aliases JOIN ${table} USING (id)
        WHERE home IN ${LIST} AND deletedAt IS NULL`,
        [JSON.stringify(ids)],
      )
    : [];
  const all = new Set([...ids, ...merged.map(row => row.id)]);
  await patchRows(tx, table, [...all], {deletedAt: timestamp(tx)});
}

// Undo puts back labels as they were, dead or not, but no row without its holders.
export async function reverseChange(tx, reversals) {
  for (const {table, patches} of reversals) {
    await saveAsWork(tx, table, patches, ({row, previous}) =>
      workIn(table, row, previous).length > 0 ? ['typed'] : [],
    );
  }
}

// Makes the change's Undo restore only these rows, and leave the rest saved.
export function limitUndoTo(tx, ids) {
  const kept = new Set(ids);
  for (const reversal of tx.reversals) {
    reversal.patches = reversal.patches.filter(patch => kept.has(patch.id));
  }
}
