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
  const readers = new Set(await readRespondents(tx, catalog, NO_FILTERS));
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
    agreement: await readAgreement(tx, view),
    open: await notesThatAre('open'),
    declined: await notesThatAre('declined'),
    praise: await notesThatAre('praise'),
  };
}
