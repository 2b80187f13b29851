import sortBy from 'lodash/sortBy';
import {FACETS, liveFilters, NO_FILTERS} from '../rules/filters';
import {readAgreement} from './agreement';
import {readCatalog} from './catalog';
import {readRespondents} from './coverage';
import {readNoteList} from './note_list';

const EVERY_NOTE = 2 ** 31;

// Everything that a shared plan says, with at most `limit` notes in each of its
// lists. `filters` holds entries, with null for "none".
export async function readPlan(tx, {limit = EVERY_NOTE, ...view}) {
  const catalog = await readCatalog(tx, view);
  const filters = liveFilters(catalog, view.filters);
  const entriesOf = facet =>
    filters[facet].map(
      id => catalog[facet].find(entry => entry.id === id) ?? null,
    );
  const notesThatAre = status =>
    readNoteList(tx, {
      ...view,
      groupBy: 'section',
      within: {status},
      count: limit,
    });
  // Sent together, so that one is counted while the database reads the next.
  const [agreement, open, declined, praise, respondents] = await Promise.all([
    readAgreement(tx, view),
    ...['open', 'declined', 'praise'].map(notesThatAre),
    readRespondents(tx, catalog, NO_FILTERS),
  ]);
  const readers = new Set(respondents);
  return {
    title: catalog.project?.title ?? '',
    withSubprojects: catalog.projects.length > 1,
    filters: {
      ...filters,
      ...Object.fromEntries(FACETS.map(facet => [facet, entriesOf(facet)])),
    },
    // As they were added, so that a reader has one number under any filter.
    readers: sortBy(
      catalog.reader.filter(
        ({id, num}) => readers.has(num) || filters.reader.includes(id),
      ),
      'id',
    ),
    agreement,
    open,
    declined,
    praise,
  };
}
