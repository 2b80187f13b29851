import {FACETS, NONE} from '../rules/filters';
import {searchWords} from '../utils/search_text';
import {LIST} from './core/rows';

// SQLite limits an expression's depth; this many words already pin a note down.
const MOST_SEARCH_WORDS = 50;

// The derived tables name a section, draft or reader by `num`, and none by 0.
export const numsOf = (catalog, facet, ids) => [
  ...catalog[facet]
    .filter(entry => ids.includes(entry.id))
    .map(entry => entry.num),
  ...(ids.includes(NONE) ? [0] : []),
];

// Looks up a catalog entry by what the derived tables call it; null for none.
export function entryFinder(catalog, facet) {
  const entries = new Map(
    catalog[facet].map(entry => [entry.num ?? entry.id, entry]),
  );
  return value => entries.get(value) ?? null;
}

// A WHERE clause over `placements` or `taggings`, for the notes that pass every
// set of filters given. Only integers from the database are written into it.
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
        clauses.push(`${facet} IN (${numsOf(catalog, facet, filters[facet])})`);
      }
    }
    if (filters.status) {
      clauses.push(`done = ${filters.status === 'complete' ? 1 : 0}`);
    }
    if (filters.flagged) {
      clauses.push('flagged');
    }
    const words = searchWords(filters.search ?? '').slice(0, MOST_SEARCH_WORDS);
    if (words.length > 0) {
      clauses.push(`+note IN (SELECT num FROM notes INDEXED BY notesForSearch
        WHERE projectId IN ${LIST}${' AND instr(searchText, ?)'.repeat(words.length)})`);
      params.push(JSON.stringify(catalog.projects.map(({id}) => id)), ...words);
    }
  }
  return {where: clauses.join(' AND '), params};
}
