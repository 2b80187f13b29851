import groupBy from 'lodash/groupBy';
import orderBy from 'lodash/orderBy';
import {allows, hasFilters, liveFilters, NONE} from '../rules/filters';
import {percentOf} from '../rules/percent';
import {homeId, readCatalog, storedIds} from './catalog';
import {noteConditions} from './conditions';
import {LIST} from './core/rows';
import {patchRows} from './core/write';
import {readFixes} from './fixes';
import {FIRST_DETAILED, readQuotes} from './quotes';
import {readDraftsWithFeedback, readReadings, whoRead} from './readings';
import {
  cellsOf,
  countPlaced,
  countReaders,
  countStates,
  isPraise,
  leadOf,
  readTally,
} from './tally';

// What still needs work comes first. The last three share a place, so that good
// news about a large problem is not buried under silence about small ones.
const VERDICT_ORDER = {
  still_raised: 0,
  raised_elsewhere: 1,
  new: 2,
  not_reread: 3,
  not_raised_again: 4,
  now_praised: 4,
  section_cut: 4,
};

// The ids of the project's feedback that has no draft.
async function readUndrafted(tx, catalog) {
  const draftIds = catalog.draft.map(draft => draft.id);
  const rows = await tx.all(
    `SELECT id FROM sessions WHERE projectId = ? AND deletedAt IS NULL
      AND coalesce(draftId, '') NOT IN ${LIST}`,
    [catalog.project?.id ?? '', JSON.stringify(storedIds(catalog, draftIds))],
  );
  return rows.map(row => row.id);
}

// Resolves to how many feedbacks had no draft.
export async function giveDraft(tx, projectId, draftId) {
  const ids = await readUndrafted(tx, await readCatalog(tx, {projectId}));
  await patchRows(tx, 'sessions', ids, {draftId});
  return ids.length;
}

const isProblem = note => !isPraise(note);

// What one draft's readers read, and what they say of each tag.
async function readRound(tx, catalog, draft, shared, allReadings) {
  const filters = {...shared, draft: [draft.id]};
  const tally = await readTally(tx, catalog, filters);
  const readings = allReadings.filter(one => one.draft === draft);
  const read = whoRead(catalog, readings, tally);
  const {tags} = tally;
  function sideOf(key) {
    const tag = tags.get(key);
    const {readers, liked} = countReaders([tag]);
    const of = read.readers.size;
    const percent = percentOf(readers, of);
    return {
      readers,
      liked,
      of,
      percent,
      cells: cellsOf(tag, isProblem),
      placed: countPlaced(tag).readers,
    };
  }
  return {...read, draft, tags, sideOf};
}

const sectionsOf = side => side.cells.map(cell => cell.section);

// `fates` are those of the sections where it was raised, in the later draft.
function verdictOf(was, is, fates) {
  if (was.readers === 0) {
    return 'new';
  }
  if (is.readers === 0) {
    const ifRead = fates.read ? 'not_raised_again' : 'section_cut';
    return fates.unread ? 'not_reread' : ifRead;
  }
  const all = [...sectionsOf(was), ...sectionsOf(is)];
  const areApart = !all.includes(null) && new Set(all).size === all.length;
  return areApart && !fates.unread ? 'raised_elsewhere' : 'still_raised';
}

// The evidence is about the draft that first raised it: how many of its raisers
// read the other draft, how many read it where they had raised it, and what
// became of their notes.
function evidenceOf(tag, other) {
  const readBoth = note => isProblem(note) && other.readers.has(note.reader);
  const readThere = (note, {section}) =>
    readBoth(note) && (!section || other.hasRead(note.reader, section));
  const {problems, complete, declined} = countStates(tag).all;
  return {
    raisers: countReaders([tag], isProblem).readers,
    readBoth: countReaders([tag], readBoth).readers,
    readThere: countReaders(tag.groups, readThere).readers,
    notes: problems,
    complete,
    declined,
  };
}

// Whether someone who had not praised a tag in any earlier draft now praises it
// where it was raised, or in a note with no section.
async function isNewlyPraised(tx, catalog, row, after) {
  const {where, params} = noteConditions(catalog, {
    status: 'praise',
    draft: catalog.draft.slice(0, after.draft.number - 1).map(({id}) => id),
  });
  const already = await tx.all(
    `SELECT DISTINCT reader FROM taggings WHERE tag = ? AND ${where}`,
    [row.tag.id, ...params],
  );
  const hadLiked = new Set(already.map(({reader}) => reader));
  const there = new Set([null, ...sectionsOf(row.earlier)]);
  const isNew = (note, {section}) =>
    there.has(section) && !hadLiked.has(note.reader);
  return countReaders(after.tags.get(row.tag.id).groups, isNew).liked > 0;
}

function rowOf(tag, before, after, fixes) {
  const [earlier, later] = [before.sideOf(tag.id), after.sideOf(tag.id)];
  const {draft, fateOf} = after;
  const fates = groupBy(sectionsOf(earlier), one => fateOf(one, draft));
  const verdict = verdictOf(earlier, later, fates);
  return {
    tag,
    earlier,
    later,
    verdict,
    unread: verdict === 'not_reread' ? fates.unread : [],
    evidence:
      verdict === 'new'
        ? evidenceOf(after.tags.get(tag.id), before)
        : evidenceOf(before.tags.get(tag.id), after),
    // What the writer meant to do before the later draft, or else means to now.
    fix:
      fixes.filter(fix => fix.earlier?.number < draft.number).at(-1) ??
      fixes.find(fix => !fix.earlier),
  };
}

// A row for each tag with a problem in either draft. The tag filter picks rows:
// counting other tags only on the chosen tags' notes would call them "not raised
// again" where they were.
async function readRows(tx, catalog, pair, {tag: chosen, ...filters}, isWhole) {
  const readings = await readReadings(tx, catalog, {
    ...filters,
    draft: pair.map(({id}) => id),
  });
  const [fixes, before, after] = await Promise.all([
    readFixes(tx, catalog),
    ...pair.map(draft => readRound(tx, catalog, draft, filters, readings)),
  ]);
  const rows = catalog.tag
    .filter(({id}) => allows(chosen, id))
    .map(tag => rowOf(tag, before, after, fixes.get(tag.id)))
    .filter(({earlier, later}) => earlier.readers + later.readers > 0);
  const praised = rows.filter(
    row => row.verdict === 'not_raised_again' && row.later.liked > 0,
  );
  const areNew = await Promise.all(
    praised.map(row => isNewlyPraised(tx, catalog, row, after)),
  );
  praised
    .filter((_, at) => areNew[at])
    .forEach(row => (row.verdict = 'now_praised'));
  const ranked = orderBy(
    rows,
    [row => VERDICT_ORDER[row.verdict], 'later.readers', 'earlier.readers'],
    ['asc', 'desc', 'desc'],
  );
  // The later draft's quote is praise if it has no problem.
  const wanted = ranked
    .slice(0, isWhole ? Infinity : FIRST_DETAILED)
    .flatMap(({tag: {id: key}, earlier, later}) =>
      [
        [earlier, leadOf(before.tags.get(key), isProblem)],
        [later, leadOf(after.tags.get(key))],
      ].map(([side, lead]) => ({key, side, cells: side.cells, lead})),
    );
  const quotes = await readQuotes(tx, catalog, filters, wanted);
  wanted.forEach(({side}, at) => (side.quote = quotes[at]));
  return {untagged: after.tags.get(NONE).notes.length, rows: ranked};
}

// Compares two drafts of the project itself, never of its subprojects: those
// chosen, or else the latest two with feedback. While fewer than two have any,
// the result has no `rows`.
export async function readComparison(tx, {draftIds = [], isWhole, ...view}) {
  const {section, reader, tag} = liveFilters(
    await readCatalog(tx, view),
    view.filters,
  );
  const catalog = await readCatalog(tx, {projectId: view.projectId});
  const [read, undrafted] = await Promise.all([
    readDraftsWithFeedback(tx, catalog),
    readUndrafted(tx, catalog),
  ]);
  const outset = {drafts: catalog.draft, undrafted: undrafted.length};
  if (read.length < 2) {
    return outset;
  }
  const ids = draftIds.map(id => homeId(catalog, id));
  const chosen = catalog.draft.filter(draft => ids.includes(draft.id));
  const pair = chosen.length === 2 ? chosen : read.slice(-2);
  const [earlier, later] = pair;
  return {
    ...outset,
    earlier,
    later,
    hasSections: catalog.section.length > 0,
    newer: read.at(-1).number > later.number ? read.at(-1) : null,
    isFiltered: hasFilters({section, reader, tag, draft: []}),
    ...(await readRows(tx, catalog, pair, {section, reader, tag}, isWhole)),
  };
}
