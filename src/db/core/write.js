import {holdersOf, needsOfWork} from '../../rules/needs';
import {MERGED_TABLES} from '../../rules/tables';
import {editRows, timestamp} from './edits';
import {reviveForEdits} from './revival';
import {idsOf, LIST} from './rows';

export {timestamp};

// A row that returns, like an edit that is undone, may name what the writer
// deleted long ago, so it needs only its holders. A new row is live,
// and its holders are among its references.
function needsOfEdit(table, {row, previous}, isUndo) {
  const needs = row.deletedAt ? [] : needsOfWork(table, row, previous);
  if (!previous) {
    return needs.filter(({why}) => why !== 'own');
  }
  const isBack = isUndo || previous.deletedAt;
  return isBack && needs.length > 0 ? holdersOf(row) : needs;
}

// The one way in which a user's change reaches a synced table. A patch is an id
// with the fields to change, or with every field for a new row.
export const saveRows = (tx, table, patches, {isUndo} = {}) =>
  editRows(tx, table, patches, edits =>
    reviveForEdits(
      tx,
      edits.flatMap(edit => needsOfEdit(table, edit, isUndo)),
    ),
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
  const all = new Set([...ids, ...idsOf(merged)]);
  await patchRows(tx, table, [...all], {deletedAt: timestamp(tx)});
}

export async function reverseChange(tx, reversals) {
  for (const {table, patches} of reversals) {
    await saveRows(tx, table, patches, {isUndo: true});
  }
}

// Makes the change's Undo restore only these rows, and leave the rest saved.
export function limitUndoTo(tx, ids) {
  const kept = new Set(ids);
  for (const reversal of tx.reversals) {
    reversal.patches = reversal.patches.filter(patch => kept.has(patch.id));
  }
}
