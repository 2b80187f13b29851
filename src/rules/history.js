import {
  derivedId,
  HISTORY_LENGTH,
  OPTIONAL_FIELDS,
  TABLES,
  TYPED_FIELDS,
} from './tables.js';

// A row's `history` lets any two versions of it be merged, whatever replies
// were lost or backups restored between them:
//   times     when each field was last edited, if it ever was
//   replaced  a fingerprint of each text that an edit replaced, newest first

const TOGETHER = [
  ['status', 'completedAt', 'declined'],
  ['sectionId', 'alsoIn'],
  ['readAll', 'readSections'],
  ['mergedInto', 'mergedAt'],
];

function groupFields(table) {
  const fields = Object.keys(TABLES[table].shape).filter(
    field => !['id', 'updatedAt', 'history'].includes(field),
  );
  return fields
    .map(field => TOGETHER.find(group => group.includes(field)) ?? [field])
    .filter((group, index) => group[0] === fields[index])
    .map(group => group.filter(field => fields.includes(field)));
}

// Each table's fields, in groups that change as one. The first names the group.
export const FIELD_GROUPS = Object.fromEntries(
  Object.keys(TABLES).map(table => [table, groupFields(table)]),
);

export const groupOf = (table, field) =>
  FIELD_GROUPS[table].find(group => group.includes(field));

export const hasHistory = table => 'history' in TABLES[table].shape;

export const valueOf = (table, row, field) =>
  row[field] ?? OPTIONAL_FIELDS[table]?.[field] ?? null;

// Lists and maps are compared by what they hold.
export const isSameValue = (a, b) =>
  a === b || JSON.stringify(a ?? null) === JSON.stringify(b ?? null);

export const differIn = (table, fields, a, b) =>
  fields.some(
    field => !isSameValue(valueOf(table, a, field), valueOf(table, b, field)),
  );

// Sorts before every time if the field was never edited.
export const editTime = (row, field) => row.history?.times[field] ?? '';

export const fingerprint = (row, field) =>
  derivedId(row.id, [field, editTime(row, field), row[field]].join('|')).slice(
    0,
    8,
  );

export const makeHistory = (times, replaced) => ({
  times: Object.fromEntries(Object.entries(times).filter(([, time]) => time)),
  replaced: [...new Set(replaced)].slice(0, HISTORY_LENGTH),
});

// The backend takes a stamp that is further ahead than this for a wrong clock's.
export const MOST_AHEAD_MS = 24 * 60 * 60 * 1000;

// A stamp long after the version that `row` was made on may be lowered, and has
// to stay above that version even if a restore took it from the backend. So
// such a row records the version's stamp, as `times.madeOn`.
export function madeOn(row, version) {
  const isLongAfter =
    version &&
    Date.parse(row.updatedAt) - Date.parse(version.updatedAt) > MOST_AHEAD_MS;
  return [row.history?.times.madeOn, isLongAfter && version.updatedAt]
    .filter(Boolean)
    .sort()
    .at(-1);
}

// The history of `row`, which is an edit of `previous`. A field that goes back
// to its value in `unedited`, as after Undo, counts as not having been edited.
export function historyAfterEdit(table, previous, row, unedited) {
  const times = {...previous.history?.times, madeOn: madeOn(row, previous)};
  let replaced = previous.history?.replaced ?? [];
  for (const group of FIELD_GROUPS[table]) {
    if (differIn(table, group, previous, row)) {
      const [field] = group;
      const isBack = unedited && !differIn(table, group, unedited, row);
      times[field] = isBack ? editTime(unedited, field) : row.updatedAt;
      if (TYPED_FIELDS[table].includes(field)) {
        const current = isBack && fingerprint(unedited, field);
        replaced = [fingerprint(previous, field), ...replaced].filter(
          print => print !== current,
        );
      }
    }
  }
  return makeHistory(times, replaced);
}
