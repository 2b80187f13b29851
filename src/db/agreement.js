import orderBy from 'lodash/orderBy';
import {hasFilters, liveFilters, NONE, scopeOf} from '../rules/filters';
import {percentOf} from '../rules/percent';
import {readCatalog} from './catalog';
import {tallyInScope} from './tally';

const TOP_SECTIONS = 3;

// The cards and the section map, which are two layouts of the same counts.
// A card's `cells` holds its readers in each of `rows`, in the same order.
export async function readAgreement(tx, view) {
  const catalog = await readCatalog(tx, view);
  const filters = liveFilters(catalog, view.filters);
  const {inScope, counted} = await tallyInScope(
    tx,
    catalog,
    scopeOf(filters),
    filters,
  );

  const rows = [...catalog.section, null]
    .map(section => ({
      section,
      readers: inScope.bySection.get(section?.num ?? 0)?.total ?? 0,
    }))
    .filter(({section, readers}) =>
      filters.section.length > 0
        ? filters.section.includes(section?.id ?? NONE)
        : section || readers > 0,
    );

  function cardFor(tag) {
    const {readers, notes, open, sections} = counted.tags.get(tag.id);
    const cells = rows.map(row => sections.get(row.section?.num ?? 0) ?? 0);
    const topSections = rows
      .map(({section}, index) => ({section, readers: cells[index]}))
      .filter(place => place.section && place.readers > 0)
      .sort((a, b) => b.readers - a.readers)
      .slice(0, TOP_SECTIONS);
    const percent = percentOf(readers, inScope.readers);
    return {tag, readers, percent, notes, open, cells, topSections};
  }

  // The catalog is in order of name, and this sort keeps that for ties.
  const cards = catalog.tag
    .filter(tag => counted.tags.has(tag.id))
    .map(cardFor);
  return {
    isFiltered: hasFilters(filters),
    hasSections: catalog.section.length > 0,
    readers: inScope.readers,
    cards: orderBy(cards, ['readers', 'open'], ['desc', 'desc']),
    untagged: counted.untagged ? cardFor({id: NONE}) : null,
    rows,
  };
}
