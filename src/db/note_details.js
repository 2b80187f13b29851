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

const CARD_COLUMNS = `n.id, n.projectId, n.summary, n.comment, n.location, n.flagged,
  n.priority, n.status, p.state, p.section, p.draft, p.reader,
  (SELECT json_group_array(tag) FROM taggings WHERE note = p.note AND tag <> '${NONE}') AS tags`;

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
  const more = Object.entries(extras).map(([name, sql]) => `${sql} AS ${name}`);
  const rows = await tx.all(
    `SELECT ${[CARD_COLUMNS, ...more]}
    FROM (${placementsSql}) p CROSS JOIN notes n ON n.num = p.note ORDER BY ${orderBy}`,
    params,
  );
  const {section, draft, reader, tag} = indexOf(catalog);
  const subprojects = new Map(
    catalog.projects.slice(1).map(({id, title}) => [id, title]),
  );
  return rows.map(row => ({
    ...row,
    flagged: row.flagged === 1,
    state: STATES[row.state],
    subproject: subprojects.get(row.projectId) ?? null,
    section: catalog.section[section.get(row.section)] ?? null,
    draft: catalog.draft[draft.get(row.draft)] ?? null,
    reader: catalog.reader[reader.get(row.reader)] ?? null,
    tags: JSON.parse(row.tags)
      .map(key => tag.get(key))
      .sort((a, b) => a - b)
      .map(place => catalog.tag[place])
      .filter(Boolean),
  }));
}
