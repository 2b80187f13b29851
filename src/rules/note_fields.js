import {PRIORITIES} from './tables.js';
import {nameKey} from './text.js';

const distinct = values => [...new Set(values)].filter(Boolean);

const distinctTexts = separator => (a, b) =>
  distinct([a.trim(), b.trim()]).join(separator);

const either = (a, b) => a || b;

// All that a writer sets on a note: each field's `blank` value, and how to `join`
// two notes' values. A field that is typed has the key of its `label`.
export const NOTE_FIELDS = {
  summary: {
    blank: '',
    label: 'note.summary',
    join: (a, b) => `${a.trimEnd()} ${b.trimStart()}`.trim(),
  },
  comment: {blank: '', label: 'note.comment', join: distinctTexts('\n')},
  location: {blank: '', label: 'note.location', join: distinctTexts(', ')},
  sectionId: {blank: null},
  alsoIn: {blank: []},
  priority: {
    blank: 'none',
    join: (a, b) => PRIORITIES.findLast(value => value === a || value === b),
  },
  praise: {blank: false, join: either},
  flagged: {blank: false, join: either},
  status: {blank: 'open', join: (a, b) => (a === 'open' ? a : b)},
  completedAt: {blank: null, join: (a, b) => a && b && (a > b ? a : b)},
  declined: {blank: false, join: (a, b) => a && b},
};

const eachField = valueOf =>
  Object.fromEntries(
    Object.keys(NOTE_FIELDS).map(field => [field, valueOf(field)]),
  );

export const BLANK_NOTE = eachField(field => NOTE_FIELDS[field].blank);

export const TYPED_NOTE_FIELDS = Object.keys(NOTE_FIELDS).filter(
  field => NOTE_FIELDS[field].label,
);

// Just these fields of a note or a form's line, with blanks for those it lacks.
export const noteFieldsOf = note =>
  eachField(field => note[field] ?? BLANK_NOTE[field]);

export const sectionIdsOf = ({sectionId, alsoIn}) =>
  distinct([sectionId, ...(alsoIn ?? [])]);

// How a note stores a list of sections.
export const inSections = ([sectionId = null, ...alsoIn]) => ({
  sectionId,
  alsoIn,
});

// One note that says what both did. Their `tags` are names.
export function joinNotes(above, below) {
  const [a, b] = [above, below].map(noteFieldsOf);
  const keys = new Set(above.tags.map(nameKey));
  return {
    ...eachField(field => NOTE_FIELDS[field].join?.(a[field], b[field])),
    ...inSections(distinct([a, b].flatMap(sectionIdsOf))),
    tags: [
      ...above.tags,
      ...below.tags.filter(name => !keys.has(nameKey(name))),
    ],
  };
}
