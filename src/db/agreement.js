import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import orderBy from 'lodash/orderBy';
import partition from 'lodash/partition';
import {hasFilters, liveFilters, NONE, scopeOf} from '../rules/filters';
import {RANKS, STATE} from '../rules/note_states';
import {hasSection} from '../rules/outline';
import {countTag} from './agreement_cards';
import {readCatalog} from './catalog';
import {latestFixes, readFixes} from './fixes';
import {readReadings, whoRead} from './readings';
import {quotable, readersOf, readPassing, readQuotes, readTally} from './tally';

// The drafts that have a note or a reading in view.
function draftsIn(catalog, readings, notes) {
  const nums = new Set(readings.map(({draft}) => draft?.num));
  notes.forEach(note => nums.add(note.draft));
  return catalog.draft.filter(draft => nums.has(draft.num));
}

// The last draft of each project, if several of one are counted together.
function latestOf(drafts) {
  const latest = Object.values(keyBy(drafts, 'projectId'));
  return drafts.length > latest.length ? latest : null;
}

function isIn(drafts) {
  const nums = new Set(drafts?.map(draft => draft.num));
  return note => nums.has(note.draft);
}

// The map's rows: the sections with notes, and the others that one of `drafts`
// has. No draft stands for today's outline.
function rowsOf({notes, places}, read, drafts) {
  const noted = new Set();
  notes.forEach(note => note.sections.forEach(num => noted.add(num)));
  const isInOutline = section =>
    section && drafts.some(draft => hasSection(section, draft));
  return [...places.values()]
    .filter(({num, section}) => noted.has(num) || isInOutline(section))
    .map(({num, section}) => ({
      section,
      readers: read.countOf(section),
      hasNotes: noted.has(num),
    }));
}

// Returns a function that gives a counted tag's own figure in the `latest`
// drafts. Where nobody raised it there, `fate` says whether anyone could have.
function latestCounter(catalog, latest, readings, notes) {
  const isLatest = isIn(latest);
  const read = whoRead(
    catalog,
    readings.filter(({draft}) => latest.includes(draft)),
    notes.filter(isLatest),
  );
  const draftOf = keyBy(latest, 'projectId');
  return ({card, problems, praise}) => {
    const readers = readersOf(problems.filter(isLatest)).size;
    const fates = (readers > 0 ? [] : card.cells)
      .filter(cell => cell.readers > 0)
      .map(({section}) => read.fateOf(section, draftOf[section?.projectId]));
    return {
      readers,
      liked: readersOf(praise.filter(isLatest)).size,
      of: read.readers.size,
      fate: ['unread', 'read', 'cut'].find(f => fates.includes(f)) ?? 'read',
    };
  };
}

// Everything that Agreement and a shared plan are made from. `counted` has what
// `countTag` gives for each tag that shows, and for the untagged notes.
export async function countAgreement(tx, view) {
  const catalog = await readCatalog(tx, view);
  const filters = liveFilters(catalog, view.filters);
  const scope = scopeOf(filters);
  const [tally, readings, fixes, passing] = await Promise.all([
    readTally(tx, catalog, scope),
    readReadings(tx, catalog, scope),
    readFixes(tx, catalog),
    isEqual(scope, filters) ? null : readPassing(tx, catalog, filters),
  ]);
  const read = whoRead(catalog, readings, tally.notes);
  const context = {passing, places: tally.places, readers: read.readers.size};
  const drafts = draftsIn(catalog, readings, tally.notes);
  const latest = latestOf(drafts);
  const countLatest =
    latest && latestCounter(catalog, latest, readings, tally.notes);
  // A writer cuts from the open notes, and must still see what works.
  const keepsWorks = isEqual({...scope, status: 'open'}, filters);
  const counted = [...catalog.tag, {id: NONE}]
    .filter(tag => tally.byTag.has(tag.id))
    .map(tag => {
      const count = countTag(tally.byTag.get(tag.id), context);
      Object.assign(count.card, {
        tag,
        fixes: latestFixes(fixes.get(tag.id)),
        latest: countLatest && countLatest(count),
      });
      return count;
    })
    .filter(
      ({card, isShown}) =>
        isShown || (keepsWorks && card.onlyPraise && card.tag.id !== NONE),
    );
  const [[untagged = null], tagged] = partition(
    counted.map(({card}) => card),
    card => card.tag.id === NONE,
  );
  const [works, cards] = partition(tagged, 'onlyPraise');
  const chosen = filters.draft.map(id => catalog.draft.find(d => d.id === id));
  const agreement = {
    isFiltered: hasFilters(filters),
    hasSections: catalog.section.length > 0,
    readers: context.readers,
    notes: passing?.size ?? tally.notes.length,
    drafts,
    latest,
    // The catalog is in order of name, and these sorts keep that for ties.
    cards: orderBy(cards, ['readers', 'open'], ['desc', 'desc']),
    works: orderBy(works, 'liked', 'desc'),
    untagged,
    rows: rowsOf(tally, read, chosen.length > 0 ? chosen : [null, ...drafts]),
  };
  return {agreement, catalog, filters, tally, passing, counted};
}

// The cards and the section map, which are two layouts of the same counts.
// `cards` are the tags with a problem, and `works` those with only praise.
export async function readAgreement(tx, view) {
  const {agreement, counted} = await countAgreement(tx, view);
  const isLatest = isIn(agreement.latest);
  const lists = counted.map(({card, problems, praise}) => {
    const notes = problems.length > 0 ? problems : praise;
    const latest = notes.filter(isLatest);
    return quotable(latest.length > 0 ? latest : notes, card.cells);
  });
  const quotes = await readQuotes(tx, lists);
  counted.forEach(({card}, at) => {
    const [{state, rank}] = lists[at];
    card.quote = quotes[at];
    card.isHigh = state === STATE.open && RANKS[rank] === 'high';
  });
  return agreement;
}
