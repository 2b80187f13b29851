import {differIn} from './history.js';
import {isTypedField, MERGED_TABLES, TYPED_FIELDS} from './tables.js';

// A need is `{table, id, why}`. A row can be needed as:
//   own     the row in which the work was done
//   set     what a reference was newly set to
//   held    what holds a needed row
//   label   what a returning row names; `since` is when that row was deleted
//   chosen  what the writer restores, or what was deleted along with a returning row

// What a row cannot show without, by the column that names it. A link's note is
// not among them: tagging a note, like flagging it, does not bring it back.
const HOLDERS = Object.entries({
  tagId: 'tags',
  sessionId: 'sessions',
  projectId: 'projects',
  parentId: 'projects',
});

// What a row can do without: a dead one reads as none.
const LABELS = Object.entries({
  readerId: 'readers',
  draftId: 'drafts',
  sectionId: 'sections',
  alsoIn: 'sections',
  readSections: 'sections',
  fileId: 'files',
});

const REFERENCES = [...HOLDERS, ...LABELS];

function needsIn(row, references, why, since) {
  const needs = [];
  for (const [column, table] of references) {
    if (row[column]) {
      [].concat(row[column]).forEach(id => needs.push({table, id, why, since}));
    }
  }
  return needs;
}

export const holdersOf = row => needsIn(row, HOLDERS, 'held');

export const labelsOf = (row, since) => needsIn(row, LABELS, 'label', since);

// What the work that made `row` out of `before` needs, if it was work. A row
// that returns counts as new, and a merge or its taking back as typing.
export function needsOfWork(table, row, before) {
  const own = {table, id: row.id, why: 'own'};
  if (table === 'conflicts') {
    // Overwritten text needs its place, and news needs nothing.
    const isText =
      !before && !row.deletedAt && isTypedField(row.tableName, row.field);
    const place = {table: row.tableName, id: row.rowId, why: 'set'};
    return isText ? [place, ...holdersOf(row)] : [];
  }
  if (!before || (before.deletedAt && !row.deletedAt)) {
    return row.deletedAt ? [] : [own, ...needsIn(row, REFERENCES, 'set')];
  }
  const isChanged = field => differIn(table, [field], row, before);
  const isTyped =
    TYPED_FIELDS[table]?.some(field => row[field] && isChanged(field)) ||
    (MERGED_TABLES.includes(table) &&
      ['mergedInto', 'earlierNames'].some(isChanged));
  const set = REFERENCES.filter(([column]) => row[column] && isChanged(column));
  return [...(isTyped ? [own] : []), ...needsIn(row, set, 'set')];
}
