import {isSameValue, valueOf} from './history.js';
import {isTypedField, MERGED_TABLES, TYPED_FIELDS} from './tables.js';

// A need is `{table, id, why}`. A row can be needed as:
//   own     the row in which the work was done
//   set     what a reference was newly set to
//   held    what holds a needed row
//   label   what a returning row names; `since` is when that row was deleted
//   chosen  what the writer restores, or what was deleted along with a returning row

// What a row cannot show without, by the column that names it. A link's note is
// not among them: tagging a note, like flagging it, does not bring it back.
const HOLDERS = {
  tagId: 'tags',
  sessionId: 'sessions',
  projectId: 'projects',
  parentId: 'projects',
};

// What a row can do without: a dead one reads as none.
const LABELS = {
  readerId: 'readers',
  draftId: 'drafts',
  sectionId: 'sections',
  alsoIn: 'sections',
  readSections: 'sections',
  fileId: 'files',
};

const idsIn = value => [value].flat().filter(Boolean);

const needsIn = (row, references, more) =>
  Object.entries(references).flatMap(([column, table]) =>
    idsIn(row[column]).map(id => ({table, id, ...more})),
  );

export const holdersOf = row => needsIn(row, HOLDERS, {why: 'held'});

export const labelsOf = (row, since) =>
  needsIn(row, LABELS, {why: 'label', since});

// What the work that made `row` out of `before` needs, if it was work. A row
// that returns counts as new, and a merge or its taking back as typing.
export function needsOfWork(table, row, before) {
  const isNew = !row.deletedAt && (!before || Boolean(before.deletedAt));
  const isChanged = field =>
    before &&
    !isSameValue(valueOf(table, row, field), valueOf(table, before, field));
  const isTyped =
    TYPED_FIELDS[table]?.some(field => row[field] && isChanged(field)) ||
    (MERGED_TABLES.includes(table) && isChanged('mergedInto'));
  const set = Object.entries({...HOLDERS, ...LABELS}).filter(
    ([column]) => isNew || (!row.deletedAt && isChanged(column)),
  );
  if (table === 'conflicts') {
    // Overwritten text needs its place, and news needs nothing.
    const isText = isTypedField(row.tableName, row.field);
    const place = {table: row.tableName, id: row.rowId, why: 'set'};
    return !before && isNew && isText ? [place, ...holdersOf(row)] : [];
  }
  return [
    ...(isNew || isTyped ? [{table, id: row.id, why: 'own'}] : []),
    ...needsIn(row, Object.fromEntries(set), {why: 'set'}),
  ];
}
