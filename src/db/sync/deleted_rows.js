import {TABLES, TYPED_FIELDS} from '../../rules/tables';
import {FIELDS} from '../core/rows';

// What a backup's restore brings back if it was deleted.
export const RETURNING = ['projects', 'sessions', 'notes', 'readers', 'files'];

// The deleted rows that stay as stubs, which hold no text, in a backup and when
// the data changes hands. So an older backup undoes no merge or untagging.
export const keptAsStub = table =>
  RETURNING.includes(table)
    ? `(deletedAt IS NOT NULL AND ${FIELDS[table].includes('mergedInto') ? "mergedInto <> ''" : 'false'})`
    : 'deletedAt <= updatedAt';

// A condition for the rows of which `isDeleted` holds, and all that those hold.
export function deletedSql(table, isDeleted) {
  const among = (column, holder, where = deletedSql(holder, isDeleted)) =>
    `${column} IN (SELECT id FROM ${holder} WHERE ${where})`;
  const reasons = [isDeleted];
  if (table === 'projects') {
    reasons.push(among('parentId', 'projects', isDeleted));
  } else if (FIELDS[table].includes('projectId')) {
    reasons.push(among('projectId', 'projects'));
  }
  if (table === 'fixes') {
    reasons.push(among('tagId', 'tags', isDeleted));
  } else if (table === 'conflicts') {
    reasons.push(
      ...Object.keys(TYPED_FIELDS).map(
        holder => `EXISTS (SELECT 1 FROM ${holder}
          WHERE id = conflicts.rowId AND ${deletedSql(holder, isDeleted)})`,
      ),
    );
  }
  return `(${reasons.join(' OR ')})`;
}

// What holds a row comes after it, so that a caller may remove each table's rows
// before it looks at the next.
export const HELD_FIRST = Object.keys(TABLES).reverse();
