import chunk from 'lodash/chunk';
import keyBy from 'lodash/keyBy';
import pick from 'lodash/pick';
import union from 'lodash/union';
import {findProblems} from '../../rules/fields';
import {
  differIn,
  groupOf,
  hasHistory,
  historyAfterEdit,
  isSameValue,
  valueOf,
} from '../../rules/history';
import {isPurged} from '../../rules/row_states';
import {OPTIONAL_FIELDS, TABLES} from '../../rules/tables';
import {codedError} from '../../utils/errors';
import {baseOf, enqueue, readItems} from './queue_items';
import {idsOf, rowsById, ROWS_PER_STATEMENT, storeRows} from './rows';

// One time for a whole transaction, so rows that were deleted together share it.
export const timestamp = tx =>
  (tx.timestamp ??= new Date(tx.now()).toISOString());

// The earliest stamp, from `time` on, that beats this version of a row.
export const stampAfter = (version, time) =>
  time > version.updatedAt
    ? time
    : new Date(Date.parse(version.updatedAt) + 1).toISOString();

// A patch may be a copy of a whole row or a reversal, but it cannot set these.
const BOOKKEEPING = ['id', 'updatedAt', 'history', 'written'];

// When a row was deleted says nothing, since a sync may adjust that.
const telling = (table, field) =>
  groupOf(table, field).filter(other => other !== 'deletedAt');

// The patch that takes an edit back. `written` has what the edit left.
const reversalOf = (table, before, row, changed) => ({
  ...pick(before, ['id', ...changed]),
  written: pick(
    row,
    changed.flatMap(field => telling(table, field)),
  ),
});

// A reversal leaves alone what another device has changed since.
const isOverwritten = (table, field, {written}, stored) =>
  written && stored && differIn(table, telling(table, field), written, stored);

function applyPatch(tx, table, patch, previous, item) {
  // A row that is gone can be written again whole, but not patched.
  const isNew = !previous || isPurged(previous);
  const before = previous && {...OPTIONAL_FIELDS[table], ...previous};
  const changed = Object.keys(patch).filter(
    field =>
      !BOOKKEEPING.includes(field) &&
      (isNew || !isSameValue(valueOf(table, patch, field), before[field])) &&
      !isOverwritten(table, field, patch, before),
  );
  if (changed.length === 0 || (isNew && patch.deletedAt)) {
    return [];
  }
  const row = {
    id: patch.id,
    ...previous,
    ...(isNew && {deletedAt: null}),
    ...(!previous &&
      'createdAt' in TABLES[table].shape && {createdAt: timestamp(tx)}),
    ...Object.fromEntries(
      changed.map(field => [field, valueOf(table, patch, field)]),
    ),
    // An edit must beat the version it was made on, whatever this clock says.
    updatedAt: previous ? stampAfter(previous, timestamp(tx)) : timestamp(tx),
  };
  const base = baseOf(previous, item);
  if (previous && hasHistory(table)) {
    row.history = historyAfterEdit(table, previous, row, !item?.sent && base);
  }
  const [problem] = findProblems(TABLES[table], row);
  if (problem) {
    throw codedError('invalid_field', problem);
  }
  const reversal = isNew
    ? {id: row.id, deletedAt: row.updatedAt}
    : reversalOf(table, before, row, changed);
  return [{row, previous, base, sent: item?.sent, changed, isNew, reversal}];
}

async function applyPatches(tx, table, patches) {
  const ids = idsOf(patches);
  const [rows, items] = await Promise.all([
    rowsById(tx, table, ids),
    readItems(tx, table, ids),
  ]);
  const stored = keyBy(rows, 'id');
  return patches.flatMap(patch =>
    applyPatch(tx, table, patch, stored[patch.id], items.get(patch.id)),
  );
}

const columnsOf = (table, edits) =>
  edits.some(edit => edit.isNew)
    ? undefined
    : union(
        ...edits.map(edit => edit.changed),
        hasHistory(table) ? ['history'] : [],
      );

// Checks, stamps, stores and queues the patched rows, and records the way back.
// `onStored` gets each batch of edits, as `{row, previous}`.
export async function editRows(tx, table, patches, onStored) {
  let done = 0;
  for (const part of chunk(patches, ROWS_PER_STATEMENT)) {
    const edits = await applyPatches(tx, table, part);
    if (edits.length > 0) {
      const rows = edits.map(edit => edit.row);
      await storeRows(tx, table, rows, columnsOf(table, edits));
      await enqueue(tx, table, edits);
      tx.reversals.unshift({table, patches: edits.map(edit => edit.reversal)});
      await onStored?.(edits);
    }
    done += part.length;
    if (patches.length > part.length) {
      tx.onProgress?.(done / patches.length);
    }
  }
}
