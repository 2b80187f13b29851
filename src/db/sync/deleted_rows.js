import {TABLES} from '../../rules/tables';
import {FIELDS} from '../core/rows';

// For each table, a condition that picks the rows for which `isDeleted` holds,
// all that such a project held, and the overwritten text of such a reader. What
// holds a row comes after it, so that a caller may remove each table's rows
// before it looks at the next.
export function deletedWithContents(isDeleted) {
  const deleted = `(SELECT id FROM projects WHERE ${isDeleted})`;
  const isGoneProject = `${isDeleted} OR parentId IN ${deleted}`;
  const isHeld = `projectId IN (SELECT id FROM projects WHERE ${isGoneProject})`;
  const isOfReader = `rowId IN (SELECT id FROM readers WHERE ${isDeleted})`;
  return [
    {table: 'conflicts', where: `(${isDeleted} OR ${isHeld} OR ${isOfReader})`},
    ...Object.keys(TABLES)
      .filter(table => !['conflicts', 'projects'].includes(table))
      .map(table => ({
        table,
        where: FIELDS[table].includes('projectId')
          ? `(${isDeleted} OR ${isHeld})`
          : `(${isDeleted})`,
      })),
    {table: 'projects', where: `(${isGoneProject})`},
  ];
}
