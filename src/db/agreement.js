import groupBy from 'lodash/groupBy';
import isEqual from 'lodash/isEqual';
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import {allows, hasFilters, liveFilters, NONE, scopeOf} from '../rules/filters';
import {STATE} from '../rules/note_states';
import {cardMaker, withQuotes} from './agreement_cards';
import {readCatalog} from './catalog';
import {readCoverage} from './coverage';
import {
  countInScope,
  isPraise,
  readersOf,
  readTaggedNotes,
  tally,
} from './tally';

// The map's rows. "No section" is one only while it has notes, or is asked for.
function rowsOf(catalog, filters, {byTag}, coverage) {
  const inSection = new Map([
    [0, []],
    ...catalog.section.map(({num}) => [num, []]),
  ]);
  for (const bySection of byTag.values()) {
    bySection.forEach((notes, num) => inSection.get(num).push(notes));
  }
  return [...catalog.section, null]
    .filter(section => allows(filters.section, section?.id))
    .map(section => {
      const {raisers, likers} = tally(inSection.get(section?.num ?? 0));
      const wrote = [...new Set([...raisers, ...likers])];
      const inPart = wrote.filter(reader => !coverage.covers(reader, section));
      return {
        section,
        readers: coverage.countWholeReaders(section) + inPart.length,
        hasNotes: wrote.length > 0,
        isRead: wrote.length > 0 || coverage.isRead(section),
      };
    })
    .filter(row => row.section || row.hasNotes || filters.section.length > 0);
}

// Set when several drafts of one project are counted together. `latest` has the
// last of each project.
function poolOf(catalog, {distinct}, coverage) {
  const noted = new Set(distinct.map(note => note.draft));
  const drafts = catalog.draft.filter(
    draft => noted.has(draft.num) || coverage.isReadWhole(draft),
  );
  const latest = Object.values(groupBy(drafts, 'projectId')).map(own =>
    own.at(-1),
  );
  return drafts.length > latest.length ? {drafts: drafts.length, latest} : null;
}

function standingOf(bySection) {
  const lists = [...bySection.values()];
  const onlyPraise = lists.every(notes => notes.every(isPraise));
  const isOpen = lists.some(notes =>
    notes.some(note => note.state === STATE.open),
  );
  return {onlyPraise, isFinished: !onlyPraise && !isOpen};
}

// The cards and the section map, which are two layouts of the same counts.
// `cards` are the tags with a problem, and `works` those with only praise.
// Which of the two a tag is, and whether it is finished, depends only on the
// section, draft and reader filters; its figures heed every filter.
export async function readAgreement(tx, view) {
  const catalog = await readCatalog(tx, view);
  const filters = liveFilters(catalog, view.filters);
  const scope = scopeOf(filters);
  const coverage = await readCoverage(tx, catalog, filters);
  const inScope = await readTaggedNotes(tx, catalog, scope);
  const shown = isEqual(scope, filters)
    ? inScope
    : await readTaggedNotes(tx, catalog, filters);

  const writers = readersOf(inScope.distinct);
  const readers = countInScope(writers, coverage, filters.section);
  const rows = rowsOf(catalog, filters, inScope, coverage);
  const cardFor = cardMaker(catalog, rows, readers);
  const unquoted = [...catalog.tag, {id: NONE}]
    .filter(tag => shown.byTag.has(tag.id))
    .map(tag => ({
      ...cardFor(tag, shown.byTag.get(tag.id)),
      ...standingOf(inScope.byTag.get(tag.id)),
    }));
  const [[untagged = null], tagged] = partition(
    await withQuotes(tx, catalog, filters, rows, unquoted),
    card => card.tag.id === NONE,
  );
  const [works, cards] = partition(tagged, 'onlyPraise');

  return {
    isFiltered: hasFilters(filters),
    hasSections: catalog.section.length > 0,
    sectionsChosen: filters.section.length,
    readers,
    silent: readers - writers.size,
    pool: poolOf(catalog, inScope, coverage),
    // The catalog is in order of name, and these sorts keep that for ties.
    cards: orderBy(cards, ['readers', 'open'], ['desc', 'desc']),
    works: orderBy(works, 'liked', 'desc'),
    untagged,
    rows,
  };
}
