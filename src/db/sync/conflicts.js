import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import {TYPED_FIELDS} from '../../rules/tables';
import {PROJECT_SHOWS} from '../catalog';
import {isStub, rowsById} from '../core/rows';
import {deleteRows, saveRows} from '../core/write';

const NAMED_BY = {notes: 'summary', readers: 'name'};

// Text that lost to an edit on another device, newest first. `current` is what
// its place holds now, or null if that was deleted. What a deleted project held
// is left out, apart from the project's own text, which can bring it back.
export async function readConflicts(tx) {
  const rows = await tx.all(
    `SELECT c.id, c.tableName, c.rowId, c.field, c.text, c.updatedAt,
      p.title AS projectTitle
    FROM conflicts c LEFT JOIN projects p ON p.id = c.projectId
    WHERE c.deletedAt IS NULL AND (c.projectId IS NULL OR c.tableName = 'projects'
      OR (p.id IS NOT NULL AND ${PROJECT_SHOWS}))
    ORDER BY c.updatedAt DESC, c.id`,
  );
  const byTable = groupBy(rows, 'tableName');
  const targets = {};
  for (const table of Object.keys(TYPED_FIELDS).filter(name => byTable[name])) {
    const ids = byTable[table].map(conflict => conflict.rowId);
    targets[table] = keyBy(await rowsById(tx, table, ids), 'id');
  }
  return rows
    .filter(({tableName, field}) => TYPED_FIELDS[tableName]?.includes(field))
    .map(conflict => {
      const {tableName, rowId, field} = conflict;
      const target = targets[tableName][rowId];
      const naming = NAMED_BY[tableName];
      return {
        ...conflict,
        // What the row is called, unless that is the text in question.
        context: field === naming ? null : (target?.[naming] ?? null),
        canRestore: Boolean(target) && !isStub(tableName, target),
        current: target?.deletedAt === null ? (target[field] ?? '') : null,
      };
    })
    .filter(conflict => conflict.current !== conflict.text);
}

export const dismissConflict = (tx, {id}) => deleteRows(tx, 'conflicts', [id]);

// Puts the text back in its place, and brings that back if it was deleted.
export async function restoreConflict(tx, conflict) {
  const {tableName, rowId, field, text} = conflict;
  await saveRows(tx, tableName, [{id: rowId, [field]: text, deletedAt: null}]);
  await dismissConflict(tx, conflict);
}
