import {derivedId, TYPED_FIELDS} from '../../src/rules/tables.js';
import {cleanText} from '../../src/rules/text.js';

// The same loss gets the same id, so a repeated push keeps its text only once.
const conflictId = (table, field, loser) =>
  derivedId(loser.id, [table, field, loser.updatedAt, loser[field]].join('|'));

// A `conflicts` row for each text that the loser's author typed and the winner
// lacks. `base` is the row as the pushing device last knew it.
export function findLostTexts({table, winner, loser, base}, timestamp) {
  if (base === undefined || loser.deletedAt) {
    return [];
  }
  const isLost = field =>
    loser[field] !== base?.[field] &&
    (loser[field] !== winner[field] || winner.deletedAt) &&
    cleanText(loser[field] ?? '') !== '';
  return (TYPED_FIELDS[table] ?? []).filter(isLost).map(field => ({
    id: conflictId(table, field, loser),
    updatedAt: timestamp,
    deletedAt: null,
    projectId: table === 'projects' ? loser.id : (loser.projectId ?? null),
    tableName: table,
    rowId: loser.id,
    field,
    text: loser[field],
  }));
}
