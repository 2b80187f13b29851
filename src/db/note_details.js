import {FACETS, NONE} from '../rules/filters';
import {STATES} from '../rules/note_states';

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

const pairsOf = columns =>
  Object.entries(columns).map(([name, sql]) => `'${name}', ${sql}`);

const CARD_COLUMNS = pairsOf({
  id: 'n.id',
  projectId: 'n.projectId',
  summary: 'n.summary',
  comment: 'n.comment',
  location: 'n.location',
  flagged: 'n.flagged',
  priority: 'n.priority',
  status: 'n.status',
  state: 'p.state',
  section: 'p.section',
  draft: 'p.draft',
  reader: 'p.reader',
  tags: `(SELECT json_group_array(tag) FROM taggings WHERE note = p.note AND tag <> '${NONE}')`,
}).join();

// A column of the note's file, unless that is deleted.
export const ofFile = column =>
  `(SELECT ${column} FROM files WHERE id = n.fileId AND deletedAt IS NULL)`;

// Notes as cards show them. `placementsSql` selects rows of `placements`, and
// `extras` names further columns, as SQL over that `p` and its note `n`.
export async function describeNotes(
  tx,
  catalog,
  placementsSql,
  params,
  {orderBy = 'p.id', extras = {}} = {},
) {
  // One cell of JSON crosses from SQLite faster than a dozen plain ones.
  const packed = await tx.all(
    `SELECT json_object(${[CARD_COLUMNS, ...pairsOf(extras)]}) AS json
    FROM (${placementsSql}) p CROSS JOIN notes n ON n.num = p.note ORDER BY ${orderBy}`,
    params,
  );
  const rows = packed.map(({json}) => JSON.parse(json));
  const {section, draft, reader, tag} = indexOf(catalog);
  for (const row of rows) {
    row.flagged = row.flagged === 1;
    row.state = STATES[row.state];
    row.section = catalog.section[section.get(row.section)] ?? null;
    row.draft = catalog.draft[draft.get(row.draft)] ?? null;
    row.reader = catalog.reader[reader.get(row.reader)] ?? null;
    row.tags = row.tags
      .map(key => tag.get(key))
      .sort((a, b) => a - b)
      .map(place => catalog.tag[place])
      .filter(Boolean);
  }
  return rows;
}
