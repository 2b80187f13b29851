import intersection from 'lodash/intersection';
import once from 'lodash/once';
import orderBy from 'lodash/orderBy';
import {allows, hasFilters, homeOf, liveFilters, NONE} from '../rules/filters';
import {percentOf} from '../rules/percent';
import {readCatalog} from './catalog';
import {readCoverage, readRespondents} from './coverage';
import {countInScope, readersOf, readTaggedNotes, tally} from './tally';

// What still needs work comes first. The last two share a place, so that praise
// for a large problem is not buried under silence about small ones.
const VERDICT_ORDER = {
  still_raised: 0,
  new: 1,
  not_reread: 2,
  not_raised_again: 3,
  now_praised: 3,
};

async function draftsWithFeedback(tx, drafts) {
  const read = [];
  for (const draft of drafts) {
    // The plus keeps SQLite on the index by draft.
    const rows = await tx.all(
      `SELECT 1 FROM sessions
      WHERE draftId = ? AND +projectId = ? AND deletedAt IS NULL LIMIT 1`,
      [draft.id, draft.projectId],
    );
    if (rows.length > 0) {
      read.push(draft);
    }
  }
  return read;
}

// By default the latest two drafts that have feedback; always in their order.
async function choosePair(tx, catalog, draftIds) {
  const read = await draftsWithFeedback(tx, catalog.draft);
  const ids = draftIds.map(id => homeOf(catalog, 'draft', id));
  const chosen = catalog.draft.filter(draft => ids.includes(draft.id));
  return chosen.length === 2 && read.length >= 2 ? chosen : read.slice(-2);
}

// What one draft's feedback says, and what it covers.
async function readRound(tx, catalog, draft, {byTag, distinct}, shared) {
  const filters = {...shared, draft: [draft.id]};
  const isOwn = note => note.draft === draft.num;
  const writers = readersOf(distinct.filter(isOwn));
  const coverage = await readCoverage(tx, catalog, filters);
  const readers = new Set([
    ...writers,
    ...coverage.wholeReaders(filters.section),
    ...(await readRespondents(tx, catalog, filters)),
  ]);
  const notedSections = once(
    () =>
      new Set(
        [...byTag.values()].flatMap(bySection =>
          [...bySection.keys()].filter(num => bySection.get(num).some(isOwn)),
        ),
      ),
  );
  return {
    tallyOf: key => tally(byTag.get(key)?.values() ?? [], draft.num),
    // The sections where a tag has `problems`, or `praise`.
    sectionsWith: (key, kind) =>
      [...byTag.get(key)]
        .filter(([, notes]) => tally([notes], draft.num)[kind] > 0)
        .map(([section]) => section),
    inScope: countInScope(writers, coverage, filters.section),
    readers,
    // Where there are sections, only a reading of the whole re-reads a remark
    // that is on none of them.
    hasRead: section =>
      catalog.section.length > 0
        ? coverage.isRead(section) ||
          (section && notedSections().has(section.num))
        : readers.size > 0,
  };
}

const shareOf = ({raisers}, {inScope}) => ({
  readers: raisers.length,
  of: inScope,
  percent: percentOf(raisers.length, inScope),
});

// The verdict on a tag whose later notes, if any, are all praise. `places` maps a
// section's `num` to its entry and its place in the manuscript.
function explainSilence(key, before, after, places) {
  const raisedIn = before.sectionsWith(key, 'problems');
  const unread = orderBy(
    raisedIn.map(num => places.get(num)),
    'place',
  )
    .map(({section}) => section)
    .filter(section => !after.hasRead(section));
  const isPraised =
    intersection(after.sectionsWith(key, 'praise'), [0, ...raisedIn]).length >
    0;
  const ifRead = isPraised ? 'now_praised' : 'not_raised_again';
  return {verdict: unread.length > 0 ? 'not_reread' : ifRead, unread};
}

// The evidence is about the draft that first raised it: how many of its raisers
// read the other draft, and what became of their notes.
function evidenceOf({raisers, problems, complete, declined}, other) {
  const readBoth = raisers.filter(reader => other.readers.has(reader));
  return {
    raisers: raisers.length,
    readBoth: readBoth.length,
    notes: problems,
    complete,
    declined,
  };
}

// Null for a tag that has no problem in either draft.
function rowFor(tag, before, after, places) {
  const was = before.tallyOf(tag.id);
  const is = after.tallyOf(tag.id);
  if (was.problems + is.problems === 0) {
    return null;
  }
  const isNew = was.problems === 0;
  const {verdict, unread} =
    is.problems > 0
      ? {verdict: isNew ? 'new' : 'still_raised', unread: []}
      : explainSilence(tag.id, before, after, places);
  return {
    tag,
    earlier: shareOf(was, before),
    later: shareOf(is, after),
    liked: is.likers.length,
    verdict,
    unread,
    evidence: isNew ? evidenceOf(is, before) : evidenceOf(was, after),
    // Silence alone is no progress.
    isProgress:
      verdict === 'now_praised' ||
      (verdict === 'not_raised_again' && was.complete > 0),
  };
}

// Compares two drafts of the project itself, never of its subprojects. Resolves
// to null while fewer than two drafts have feedback.
export async function readComparison(tx, {draftIds = [], ...view}) {
  const shown = await readCatalog(tx, view);
  const {section, reader, tag} = liveFilters(shown, view.filters);
  const catalog = view.withSubprojects
    ? await readCatalog(tx, {projectId: view.projectId})
    : shown;
  const [earlier, later] = await choosePair(tx, catalog, draftIds);
  if (!later) {
    return null;
  }
  const filters = {section, reader, draft: [earlier.id, later.id]};
  const notes = await readTaggedNotes(tx, catalog, filters);
  const before = await readRound(tx, catalog, earlier, notes, filters);
  const after = await readRound(tx, catalog, later, notes, filters);
  const places = new Map(
    [...catalog.section, null].map((entry, place) => [
      entry?.num ?? 0,
      {section: entry, place},
    ]),
  );

  // The tag filter picks rows. Counting other tags only on the chosen tags'
  // notes would call them "not raised again" where they were.
  const rows = catalog.tag
    .filter(({id}) => allows(tag, id))
    .map(entry => rowFor(entry, before, after, places))
    .filter(Boolean);

  const untagged = after.tallyOf(NONE);
  return {
    drafts: catalog.draft,
    earlier,
    later,
    isFiltered: hasFilters({section, reader, tag, draft: []}),
    untagged: untagged.problems + untagged.praise,
    rows: orderBy(
      rows,
      [row => VERDICT_ORDER[row.verdict], 'later.readers', 'earlier.readers'],
      ['asc', 'desc', 'desc'],
    ),
  };
}
