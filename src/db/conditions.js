import {FACETS, NONE} from '../rules/filters';
import {RANKS, STATE} from '../rules/note_states';
import {LIST} from './core/rows';

// The derived tables name a section, draft or reader by `num`, and none by 0.
const numsOf = (catalog, facet, ids) => [
  ...catalog[facet]
    .filter(entry => ids.includes(entry.id))
    .map(entry => entry.num),
  ...(ids.includes(NONE) ? [0] : []),
];

// A WHERE clause for the notes that pass every set of filters given. It fits
// each derived table. Only integers from the database are written into it.
export function noteConditions(catalog, ...filterSets) {
  const inProjects = `project IN (${catalog.projects.map(({num}) => num)})`;
  const clauses = [inProjects];
  const params = [];
  for (const filters of filterSets) {
    for (const facet of FACETS.filter(name => filters[name]?.length > 0)) {
      if (facet === 'tag') {
        clauses.push(
          `+note IN (SELECT note FROM taggings WHERE ${inProjects} AND tag IN ${LIST})`,
        );
        params.push(JSON.stringify(filters.tag));
      } else {
        const isChosen = `${facet} IN (${numsOf(catalog, facet, filters[facet])})`;
        clauses.push(
          facet === 'section'
            ? `(${isChosen} OR note IN (SELECT note FROM spans WHERE ${inProjects} AND ${isChosen}))`
            : isChosen,
        );
      }
    }
    // This one fits only `taggings`.
    if (filters.tagKey) {
      clauses.push('tag = ?');
      params.push(filters.tagKey);
    }
    if (filters.status) {
      clauses.push(`state = ${STATE[filters.status]}`);
    }
    if (filters.priority) {
      clauses.push(`rank = ${RANKS.indexOf(filters.priority)}`);
    }
    if (filters.flagged) {
      clauses.push('flagged');
    }
    if (filters.fileId) {
      clauses.push('note IN (SELECT num FROM notes WHERE fileId = ?)');
      params.push(filters.fileId);
    }
    // As note_view.js marks them.
    if (filters.found) {
      clauses.push("substr(?, note, 1) = x'01'");
      params.push(filters.found);
    }
  }
  return {where: clauses.join(' AND '), params};
}
