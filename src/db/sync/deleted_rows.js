import {TABLES} from '../../rules/tables';
import {FIELDS} from '../core/rows';

// For each table, a condition that picks the rows for which `isDeleted` holds,
// and all that such a project held. Projects are last, so that a caller may
// remove each table's rows before it looks at the next.
export function deletedWithContents(isDeleted) {
  const deleted = `(SELECT id FROM projects WHERE ${isDeleted})`;
  const isGoneProject = `${isDeleted} OR parentId IN ${deleted}`;
  const isHeld = `projectId IN (SELECT id FROM projects WHERE ${isGoneProject})`;
  return [
    ...Object.keys(TABLES)
      .filter(table => table !== 'projects')
      .map(table => ({
        table,
        where: FIELDS[table].includes('projectId')
          ? `(${isDeleted} OR ${isHeld})`
          : `(${isDeleted})`,
      })),
    {table: 'projects', where: `(${isGoneProject})`},
  ];
}
