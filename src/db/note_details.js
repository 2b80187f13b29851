import {FACETS, NONE} from '../rules/filters';
import {inSections, TYPED_NOTE_FIELDS} from '../rules/note_fields';
import {STATES} from '../rules/note_states';
import {subprojectTitles} from '../wording/project_titles';
import {idsOf} from './core/rows';

const indexes = new WeakMap();

// For each list of a catalog, an entry's place by what the derived tables call it.
function indexOf(catalog) {
  if (!indexes.has(catalog)) {
    const placesIn = facet =>
      new Map(
        catalog[facet].map((entry, place) => [entry.num ?? entry.id, place]),
      );
    indexes.set(
      catalog,
      Object.fromEntries(FACETS.map(facet => [facet, placesIn(facet)])),
    );
  }
  return indexes.get(catalog);
}

const STORED = [...TYPED_NOTE_FIELDS, 'priority', 'status', 'completedAt'];

const CARD_FIELDS = [
  ...['id', 'projectId', 'flagged', 'declined', ...STORED].map(
    name => `'${name}', n.${name}`,
  ),
  ...['state', 'section', 'draft', 'reader'].map(
    name => `'${name}', p.${name}`,
  ),
  `'tags', json((SELECT json_group_array(tag) FROM taggings
    WHERE note = p.note AND tag <> '${NONE}'))`,
  `'sections', json(iif(n.alsoIn <> '[]', (SELECT json_group_array(section) FROM (
    SELECT section FROM placements WHERE note = p.note
    UNION ALL SELECT section FROM spans WHERE note = p.note)), NULL))`,
];

// A column of the note's file, unless that is deleted.
export const ofFile = column =>
  `(SELECT ${column} FROM files WHERE id = n.fileId AND deletedAt IS NULL)`;

// Notes as cards show them, with their `sections` in order. `section` is the one
// that the row places it in. `placementsSql` selects rows of `placements`, and
// `extras` names further columns, as SQL over that `p` and its note `n`.
export async function describeNotes(
  tx,
  catalog,
  placementsSql,
  params,
  {orderBy = 'p.id', extras = {}} = {},
) {
  const more = Object.entries(extras).map(([name, sql]) => `'${name}', ${sql}`);
  const rows = await tx.all(
    `SELECT json_object(${[...CARD_FIELDS, ...more]}) AS json
    FROM (${placementsSql}) p CROSS JOIN notes n ON n.num = p.note ORDER BY ${orderBy}`,
    params,
  );
  const places = indexOf(catalog);
  const entryOf = (facet, key) =>
    catalog[facet][places[facet].get(key)] ?? null;
  const entriesOf = (facet, keys) =>
    keys
      .map(key => places[facet].get(key))
      .sort((a, b) => a - b)
      .map(place => catalog[facet][place])
      .filter(Boolean);
  const subprojects = subprojectTitles(catalog);
  return rows.map(({json}) => {
    const note = JSON.parse(json);
    note.subproject = subprojects.get(note.projectId) ?? null;
    note.state = STATES[note.state];
    note.flagged = note.flagged === 1;
    note.declined = note.declined === 1;
    note.praise = note.state === 'praise';
    note.draft = entryOf('draft', note.draft);
    note.reader = entryOf('reader', note.reader);
    note.tags = entriesOf('tag', note.tags);
    note.sections = entriesOf('section', note.sections ?? [note.section]);
    note.section = entryOf('section', note.section);
    return Object.assign(note, inSections(idsOf(note.sections)));
  });
}
