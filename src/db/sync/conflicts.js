import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import {isPurged, rowState} from '../../rules/row_states';
import {isTypedField, NAMED_BY, TABLES} from '../../rules/tables';
import {PROJECT_SHOWS} from '../catalog';
import {homeSql} from '../core/aliases';
import {editRows} from '../core/edits';
import {saveFormEdits} from '../core/form_edits';
import {restoreRows} from '../core/revival';
import {idsOf, rowsById} from '../core/rows';
import {deleteRows} from '../core/write';
import {unmergeRows} from '../merges';

const PARAGRAPHS = [
  'description',
  'info',
  'sourceText',
  'comment',
  'fix',
  'text',
];

// A text that was kept before, and perhaps dismissed, is not kept again.
export async function keepLostTexts(tx, conflicts) {
  if (conflicts.length > 0) {
    const kept = keyBy(await rowsById(tx, 'conflicts', idsOf(conflicts)), 'id');
    const added = uniqBy(conflicts, 'id').filter(({id}) => !kept[id]);
    await editRows(tx, 'conflicts', added);
  }
}

// Newest first. What a deleted project held is left out, apart from the
// project's own text, which can bring it back.
const selectConflicts = (tx, condition) =>
  tx.all(
    `SELECT c.id, c.tableName, c.rowId, c.field, c.text, c.updatedAt,
      ${homeSql('c.rowId')} AS homeId, p.title AS projectTitle
    FROM conflicts c LEFT JOIN projects p ON p.id = c.projectId
    WHERE c.deletedAt IS NULL AND ${condition}
      AND (c.projectId IS NULL OR c.tableName = 'projects'
        OR (p.id IS NOT NULL AND ${PROJECT_SHOWS}))
    ORDER BY c.updatedAt DESC, c.id`,
  );

// Gives each conflict the row that `idOf` names, as `target`.
async function withTargets(tx, conflicts, idOf) {
  const rows = {};
  for (const [table, own] of Object.entries(groupBy(conflicts, 'tableName'))) {
    const found = Object.hasOwn(TABLES, table)
      ? await rowsById(tx, table, own.map(idOf))
      : [];
    Object.assign(rows, keyBy(found, 'id'));
  }
  return conflicts.map(one => ({...one, target: rows[idOf(one)]}));
}

// Both texts as one, or null where the field cannot hold that.
function joinTexts({tableName, field, text}, current) {
  const both = [current, text].join(
    PARAGRAPHS.includes(field) ? '\n\n' : ' / ',
  );
  const fits =
    tableName !== 'files' &&
    TABLES[tableName].shape[field].safeParse(both).success;
  return current && fits ? both : null;
}

function describeConflict({target, ...conflict}) {
  const {tableName, field} = conflict;
  const naming = NAMED_BY[tableName];
  const current = target?.deletedAt === null ? (target[field] ?? '') : null;
  return {
    ...conflict,
    rowId: target?.id ?? conflict.rowId,
    // What the row is called, unless that is the text in question.
    context:
      field === naming || tableName === 'projects'
        ? null
        : (target?.[naming] ?? null),
    canRestore: Boolean(target) && !isPurged(target),
    current,
    stored: target?.[field],
    both: joinTexts(conflict, current),
  };
}

// Text that lost to an edit on another device. `current` is what its place
// holds now, or null if that was deleted.
export async function readConflicts(tx) {
  const rows = (await selectConflicts(tx, 'true')).filter(
    ({tableName, field}) => isTypedField(tableName, field),
  );
  // A merged row's text is offered to its home, but a tag holds its own fix.
  const placeOf = one => (one.field === 'fix' ? one.rowId : one.homeId);
  return (await withTargets(tx, rows, placeOf))
    .map(describeConflict)
    .filter(conflict => conflict.current !== conflict.text);
}

// News of `field` about rows that are still in `state`, with projects first.
async function readNews(tx, field, state) {
  const rows = await selectConflicts(tx, `c.field = '${field}'`);
  const news = (await withTargets(tx, rows, one => one.rowId)).filter(
    ({target}) => target && rowState(target) === state,
  );
  const readerIds = news.map(({target}) => target.readerId);
  const readers = keyBy(await rowsById(tx, 'readers', readerIds), 'id');
  return sortBy(news, one => Object.keys(TABLES).indexOf(one.tableName)).map(
    ({id, tableName, rowId, projectTitle, target}) => ({
      id,
      tableName,
      rowId,
      name:
        target[NAMED_BY[tableName]] ?? readers[target.readerId]?.name ?? null,
      project: tableName === 'projects' ? null : projectTitle,
    }),
  );
}

// The rows that were deleted, and that work on another device brought back.
export const readRevivals = tx => readNews(tx, 'deletedAt', 'live');

// The rows that became one with their namesake from another device.
export const readNamesakeMerges = tx => readNews(tx, 'mergedInto', 'merged');

export const dismissConflicts = (tx, conflicts) =>
  deleteRows(tx, 'conflicts', idsOf(conflicts));

export async function separateNamesakes(tx, merges) {
  for (const {tableName, rowId} of uniqBy(merges, 'rowId')) {
    await unmergeRows(tx, tableName, [rowId]);
  }
  await dismissConflicts(tx, merges);
}

// Puts `text` in the conflict's place, and brings that back if it was deleted.
export async function restoreConflict(tx, conflict, text = conflict.text) {
  const {tableName, rowId: id, field, stored} = conflict;
  await restoreRows(tx, tableName, [id]);
  await saveFormEdits(tx, tableName, [
    {id, seen: {[field]: stored}, changes: {[field]: text}},
  ]);
  await dismissConflicts(tx, [conflict]);
}
