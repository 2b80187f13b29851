import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import {hasFilters, liveFilters, NONE, scopeOf} from '../rules/filters';
import {hasSection} from '../rules/outline';
import {namerFor} from '../wording/agreement_text';
import {cardOf, detailsOf, isCounted} from './agreement_cards';
import {readCatalog} from './catalog';
import {latestFixes, readFixes} from './fixes';
import {FIRST_DETAILED, readQuotes} from './quotes';
import {readReadings, whoRead} from './readings';
import {countReaders, leadOf, readTally} from './tally';

// The least urgency.
const OPEN_AND_HIGH = 0;

// The drafts that have a note or a reading in view.
function draftsIn(catalog, readings, distinct) {
  const read = new Set([
    ...readings.map(({draft}) => draft),
    ...distinct.map(({text}) => text.draft),
  ]);
  return catalog.draft.filter(draft => read.has(draft));
}

// The map's rows: the sections with notes, and the others that one of `drafts`
// has. No draft stands for today's outline.
const rowsOf = (places, read, drafts) =>
  places
    .filter(
      ({section, groups}) =>
        groups.length > 0 ||
        (section && drafts.some(draft => hasSection(section, draft))),
    )
    .map(({section, groups}) => ({
      section,
      readers: read.countOf(section),
      hasNotes: groups.length > 0,
    }));

// Null unless several drafts of one project are counted together. `latest` are
// the last of each project, and `figureOf` gives a card's own figure in those.
// Where nobody raised it there, its `fate` says whether anyone could have.
function poolOf(catalog, drafts, readings, tally) {
  const latestOf = keyBy(drafts, 'projectId');
  const latest = Object.values(latestOf);
  if (latest.length === drafts.length) {
    return null;
  }
  const isLatest = note => latest.includes(note.text.draft);
  const read = whoRead(
    catalog,
    readings.filter(({draft}) => latest.includes(draft)),
    tally,
    isLatest,
  );
  const keep = note => isLatest(note) && isCounted(note);
  function figureOf(tag, {cells}) {
    const {readers, liked} = countReaders([tag], keep);
    const fates = (readers > 0 ? [] : cells)
      .filter(cell => cell.readers > 0)
      .map(({section}) => read.fateOf(section, latestOf[section?.projectId]));
    const fate = ['unread', 'read', 'cut'].find(one => fates.includes(one));
    return {readers, liked, of: read.readers.size, fate: fate ?? 'read'};
  }
  return {latest, keep, figureOf};
}

// Everything that Agreement and a shared plan are made from. Unless it `isWhole`,
// only the first cards are `detailed`.
export async function countAgreement(tx, {isWhole, ...view}) {
  const catalog = await readCatalog(tx, view);
  const filters = liveFilters(catalog, view.filters);
  const scope = scopeOf(filters);
  const [tally, readings, fixes] = await Promise.all([
    readTally(tx, catalog, filters, {named: namerFor(catalog, filters)}),
    readReadings(tx, catalog, filters),
    readFixes(tx, catalog),
  ]);
  const {tags, places, distinct} = tally;
  const read = whoRead(catalog, readings, tally);
  const drafts = draftsIn(catalog, readings, distinct);
  const pool = poolOf(catalog, drafts, readings, tally);
  // A writer cuts from the open notes, and must still see what works.
  const keepsWorks = isEqual({...scope, status: 'open'}, filters);
  const shown = [...catalog.tag, {id: NONE}]
    .filter(tag => tags.get(tag.id).notes.length > 0)
    .map(tag => {
      const card = cardOf(tags.get(tag.id), read.readers.size);
      return Object.assign(card, {
        tag,
        fixes: latestFixes(fixes.get(tag.id)),
      });
    })
    .filter(
      ({tag, isShown, onlyPraise}) =>
        isShown || (keepsWorks && onlyPraise && tag.id !== NONE),
    );
  const [[untagged = null], tagged] = partition(shown, ['tag.id', NONE]);
  const [works, cards] = partition(tagged, 'onlyPraise');
  const chosen = filters.draft.map(id => catalog.draft.find(d => d.id === id));
  const outlines = chosen.length > 0 ? chosen : [null, ...drafts];
  const agreement = {
    isFiltered: hasFilters(filters),
    hasSections: catalog.section.length > 0,
    readers: read.readers.size,
    drafts,
    latest: pool && pool.latest,
    // The catalog is in order of name, and these sorts keep that for ties.
    cards: orderBy(cards, ['readers', 'open'], ['desc', 'desc']),
    works: orderBy(works, 'liked', 'desc'),
    untagged,
    rows: rowsOf(places, read, outlines),
  };
  const detailed = [...agreement.cards, ...agreement.works].slice(
    0,
    isWhole ? Infinity : FIRST_DETAILED,
  );
  for (const card of detailed) {
    const tag = tags.get(card.tag.id);
    Object.assign(card, detailsOf(tag, card), {
      latest: pool && pool.figureOf(tag, card),
    });
  }
  return {agreement, catalog, filters, tags, pool, detailed};
}

// The cards and the section map, which are two layouts of the same counts.
// `cards` are the tags with a problem, and `works` those with only praise. A card
// quotes from the latest draft if it can: a problem, or else praise.
export async function readAgreement(tx, view) {
  const {agreement, catalog, filters, tags, pool, detailed} =
    await countAgreement(tx, view);
  const wanted = detailed.map(({tag, latest, cells}) => {
    const hasLatest = latest && latest.readers + latest.liked > 0;
    const keep = hasLatest ? pool.keep : isCounted;
    return {key: tag.id, cells, lead: leadOf(tags.get(tag.id), keep)};
  });
  const quotes = await readQuotes(tx, catalog, filters, wanted);
  detailed.forEach((card, at) => {
    card.quote = quotes[at];
    card.isHigh = wanted[at].lead.urgency === OPEN_AND_HIGH;
  });
  return agreement;
}
