import chunk from 'lodash/chunk';
import keyBy from 'lodash/keyBy';
import pick from 'lodash/pick';
import {findProblems} from '../../rules/fields';
import {OPTIONAL_FIELDS, TABLES} from '../../rules/tables';
import {codedError} from '../../utils/errors';
import {isStub, rowsById, ROWS_PER_STATEMENT, storeRows} from './rows';

export const timestamp = tx => new Date(tx.now()).toISOString();

// An edit must beat the version it was made on, whatever this clock says.
function stampAfter(tx, previous) {
  const earliest = previous ? Date.parse(previous.updatedAt) + 1 : 0;
  return new Date(Math.max(tx.now(), earliest)).toISOString();
}

// A row has one item. Its replacement gets a new id, and keeps `base` (the row
// before its first unsent edit) and `sent` (what last went to the backend).
export const enqueue = (tx, table, edits) =>
  tx.all(
    `INSERT OR REPLACE INTO syncQueue ("table", rowId, op, payload, base, sent)
    SELECT ?, e.value ->> 0, e.value ->> 1, e.value ->> 2,
      iif(q.id IS NULL, e.value ->> 3, q.base), q.sent
    FROM json_each(?) e
    LEFT JOIN syncQueue q ON q."table" = ? AND q.rowId = e.value ->> 0`,
    [
      table,
      JSON.stringify(
        edits.map(({row, previous}) => [
          row.id,
          row.deletedAt ? 'delete' : 'upsert',
          row,
          previous ?? null,
        ]),
      ),
      table,
    ],
  );

function applyPatch(tx, table, previous, patch) {
  const before = previous && {...OPTIONAL_FIELDS[table], ...previous};
  const changed = Object.keys(patch).filter(
    field => patch[field] !== before?.[field],
  );
  // A row that is gone can be written again whole, but not patched.
  const isGone = !previous || isStub(table, previous);
  if (changed.length === 0 || (isGone && patch.deletedAt)) {
    return [];
  }
  const row = {
    deletedAt: null,
    ...previous,
    ...patch,
    updatedAt: stampAfter(tx, previous),
  };
  const [problem] = findProblems(TABLES[table], row);
  if (problem) {
    throw codedError('invalid_field', problem);
  }
  const reversal = isGone
    ? {id: row.id, deletedAt: row.updatedAt}
    : pick(before, ['id', ...changed]);
  return [{row, previous, reversal}];
}

// The one way in which a user's change reaches a synced table. A patch is an id
// with the fields to change, or with every field for a new row.
export async function saveRows(tx, table, patches) {
  for (const part of chunk(patches, ROWS_PER_STATEMENT)) {
    const ids = part.map(patch => patch.id);
    const stored = keyBy(await rowsById(tx, table, ids), 'id');
    const edits = part.flatMap(patch =>
      applyPatch(tx, table, stored[patch.id], patch),
    );
    if (edits.length > 0) {
      await storeRows(
        tx,
        table,
        edits.map(edit => edit.row),
      );
      await enqueue(tx, table, edits);
      tx.reversals.unshift({table, patches: edits.map(edit => edit.reversal)});
    }
  }
}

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
    await saveRows(tx, table, patches);
  }
}

// Makes the change's Undo restore only these rows, and leave the rest saved.
export function limitUndoTo(tx, ids) {
  const kept = new Set(ids);
  for (const reversal of tx.reversals) {
    reversal.patches = reversal.patches.filter(patch => kept.has(patch.id));
  }
}
