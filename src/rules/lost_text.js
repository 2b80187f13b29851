import {fingerprint} from './history.js';
import {derivedId, TYPED_FIELDS} from './tables.js';
import {cleanText} from './text.js';

// The fields in which the author of `loser` typed a text that `winner` lacks,
// and that its author never saw. Both began from `base`, if that is known.
export const lostFields = (table, {winner, loser, base}) =>
  (TYPED_FIELDS[table] ?? []).filter(
    field =>
      !loser.deletedAt &&
      loser[field] !== winner[field] &&
      loser[field] !== base?.[field] &&
      cleanText(loser[field] ?? '') !== '' &&
      !winner.history?.replaced.includes(fingerprint(loser, field)),
  );

// The project that a note about this row is purged with.
export const projectOf = (table, row) =>
  table === 'projects' ? row.id : (row.projectId ?? null);

// A `conflicts` row, still unstamped, for each such text. The same loss gets
// the same id, so that it is kept only once.
export function findLostTexts(table, versions) {
  const {loser} = versions;
  return lostFields(table, versions).map(field => ({
    id: derivedId(
      loser.id,
      [table, field, loser.updatedAt, loser[field]].join('|'),
    ),
    deletedAt: null,
    projectId: projectOf(table, loser),
    tableName: table,
    rowId: loser.id,
    field,
    text: loser[field],
  }));
}
