import keyBy from 'lodash/keyBy';
import uniqBy from 'lodash/uniqBy';
import {isMergedAway} from '../../rules/stubs';
import {NAMED_BY, TABLES, TYPED_FIELDS} from '../../rules/tables';
import {PROJECT_SHOWS} from '../catalog';
import {editRows} from '../core/edits';
import {saveFormEdits} from '../core/form_edits';
import {FIELDS, isStub, rowsById} from '../core/rows';
import {deleteRows} from '../core/write';
import {bringBack, readMerges} from '../merges';

const PARAGRAPHS = ['description', 'info', 'sourceText', 'comment', 'fix'];

// A text that was kept before, and perhaps dismissed, is not kept again.
export async function keepLostTexts(tx, conflicts) {
  if (conflicts.length > 0) {
    const ids = conflicts.map(conflict => conflict.id);
    const kept = keyBy(await rowsById(tx, 'conflicts', ids), 'id');
    const added = uniqBy(conflicts, 'id').filter(({id}) => !kept[id]);
    await editRows(tx, 'conflicts', added);
  }
}

// Newest first. What a deleted project held is left out, apart from the
// project's own text, which can bring it back.
const selectConflicts = (tx, condition) =>
  tx.all(
    `SELECT c.id, c.tableName, c.rowId, c.field, c.text, c.updatedAt,
      p.title AS projectTitle
    FROM conflicts c LEFT JOIN projects p ON p.id = c.projectId
    WHERE c.deletedAt IS NULL AND ${condition}
      AND (c.projectId IS NULL OR c.tableName = 'projects'
        OR (p.id IS NOT NULL AND ${PROJECT_SHOWS}))
    ORDER BY c.updatedAt DESC, c.id`,
  );

// Gives each conflict the row that it is about, as `target`. That of a merged
// row is its home, but a merged tag holds its own fix.
async function withTargets(tx, conflicts) {
  const found = new Map();
  for (const table of Object.keys(TYPED_FIELDS)) {
    const own = conflicts.filter(conflict => conflict.tableName === table);
    if (own.length > 0) {
      const homeOf = FIELDS[table].includes('mergedInto')
        ? await readMerges(tx, table)
        : id => id;
      const ids = own.map(({rowId, field}) =>
        field === 'fix' ? rowId : homeOf(rowId),
      );
      const rows = keyBy(await rowsById(tx, table, ids), 'id');
      own.forEach((conflict, at) => found.set(conflict, rows[ids[at]]));
    }
  }
  return conflicts.map(one => ({...one, target: found.get(one)}));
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
    canRestore:
      Boolean(target) &&
      !isStub(tableName, target) &&
      !isMergedAway(tableName, target),
    current,
    stored: target?.[field],
    both: joinTexts(conflict, current),
  };
}

// Text that lost to an edit on another device. `current` is what its place
// holds now, or null if that was deleted.
export async function readConflicts(tx) {
  const rows = (await selectConflicts(tx, 'true')).filter(
    ({tableName, field}) => TYPED_FIELDS[tableName]?.includes(field),
  );
  return (await withTargets(tx, rows))
    .map(describeConflict)
    .filter(conflict => conflict.current !== conflict.text);
}

// The rows that were deleted and that new work brought back, with projects first.
export async function readRevivals(tx) {
  const rows = await selectConflicts(tx, "c.field = 'deletedAt'");
  const tables = Object.keys(TABLES);
  return (await withTargets(tx, rows))
    .filter(({rowId, target}) => target?.id === rowId && !target.deletedAt)
    .map(({id, tableName, target}) => ({
      id,
      tableName,
      rowId: target.id,
      name: target[NAMED_BY[tableName]] ?? null,
    }))
    .sort((a, b) => tables.indexOf(a.tableName) - tables.indexOf(b.tableName));
}

export const dismissConflicts = (tx, conflicts) =>
  deleteRows(
    tx,
    'conflicts',
    conflicts.map(conflict => conflict.id),
  );

// Puts `text` in the conflict's place, and brings that back if it was deleted.
export async function restoreConflict(tx, conflict, text = conflict.text) {
  const {tableName, rowId: id, field, stored} = conflict;
  await bringBack(tx, tableName, [id]);
  await saveFormEdits(tx, tableName, [
    {id, seen: {[field]: stored}, changes: {[field]: text}},
  ]);
  await dismissConflicts(tx, [conflict]);
}
