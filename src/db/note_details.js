import compact from 'lodash/compact';
import pick from 'lodash/pick';
import {FACETS, NONE} from '../rules/filters';
import {inSections} from '../rules/note_fields';
import {STATES} from '../rules/note_states';
import {subprojectTitles} from '../wording/project_titles';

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
  n.priority, n.status, n.completedAt, n.declined, p.state, p.section, p.draft, p.reader,
  (SELECT json_group_array(tag) FROM taggings WHERE note = p.note AND tag <> '${NONE}') AS tags,
  iif(n.alsoIn <> '[]', (SELECT json_group_array(section) FROM (
    SELECT section FROM placements WHERE note = p.note
    UNION ALL SELECT section FROM spans WHERE note = p.note)), NULL) AS sections`;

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
  const more = Object.entries(extras).map(([name, sql]) => `${sql} AS ${name}`);
  const rows = await tx.all(
    `SELECT ${[CARD_COLUMNS, ...more]}
    FROM (${placementsSql}) p CROSS JOIN notes n ON n.num = p.note ORDER BY ${orderBy}`,
    params,
  );
  const places = indexOf(catalog);
  const entryOf = (facet, key) =>
    catalog[facet][places[facet].get(key)] ?? null;
  const entriesOf = (facet, json) =>
    JSON.parse(json)
      .map(key => places[facet].get(key))
      .sort((a, b) => a - b)
      .map(place => catalog[facet][place])
      .filter(Boolean);
  const subprojects = subprojectTitles(catalog);
  return rows.map(row => {
    const state = STATES[row.state];
    const section = entryOf('section', row.section);
    const sections = row.sections
      ? entriesOf('section', row.sections)
      : compact([section]);
    const {sectionId, alsoIn} = inSections(sections.map(({id}) => id));
    // Spelt out, since spreading a driver's row is a quarter of a filter's time.
    return {
      id: row.id,
      projectId: row.projectId,
      subproject: subprojects.get(row.projectId) ?? null,
      summary: row.summary,
      comment: row.comment,
      location: row.location,
      priority: row.priority,
      status: row.status,
      completedAt: row.completedAt,
      state,
      flagged: row.flagged === 1,
      declined: row.declined === 1,
      praise: state === 'praise',
      sectionId,
      alsoIn,
      section,
      sections,
      draft: entryOf('draft', row.draft),
      reader: entryOf('reader', row.reader),
      tags: entriesOf('tag', row.tags),
      ...(more.length && pick(row, Object.keys(extras))),
    };
  });
}
