import {TYPED_FIELDS} from '../../rules/tables';
import {editRows, timestamp} from './edits';
import {reviveForWork} from './revival';

export {timestamp};

const isWork = (table, {row, changed, isNew}) =>
  !row.deletedAt &&
  (isNew ||
    changed.some(field => row[field] && TYPED_FIELDS[table]?.includes(field)));

// A pull can delete a project or a feedback while a form for it is open.
async function reviveHolders(tx, table, edits) {
  const rows = edits.filter(edit => isWork(table, edit)).map(edit => edit.row);
  await reviveForWork(
    tx,
    'sessions',
    rows.map(row => row.sessionId),
  );
  await reviveForWork(
    tx,
    'projects',
    rows.map(row => row.projectId ?? row.parentId),
  );
}

// The one way in which a user's change reaches a synced table. A patch is an id
// with the fields to change, or with every field for a new row.
export const saveRows = (tx, table, patches) =>
  editRows(tx, table, patches, edits => reviveHolders(tx, table, edits));

export const patchRows = (tx, table, ids, fields) =>
  saveRows(
    tx,
    table,
    ids.map(id => ({id, ...fields})),
  );

export const deleteRows = (tx, table, ids) =>
  patchRows(tx, table, ids, {deletedAt: timestamp(tx)});

export async function reverseChange(tx, reversals) {
  for (const {table, patches} of reversals) {
    await editRows(tx, table, patches);
  }
}

// Makes the change's Undo restore only these rows, and leave the rest saved.
export function limitUndoTo(tx, ids) {
  const kept = new Set(ids);
  for (const reversal of tx.reversals) {
    reversal.patches = reversal.patches.filter(patch => kept.has(patch.id));
  }
}
