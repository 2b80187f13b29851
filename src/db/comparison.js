import orderBy from 'lodash/orderBy';
import {liveFilters, NO_FILTERS, NONE} from '../rules/filters';
import {percentOf} from '../rules/percent';
import {readCatalog} from './catalog';
import {feedbackOf} from './feedback';
import {tallyNotes} from './tally';

// In the order shown: what still needs work comes first.
const VERDICTS = ['still_raised', 'new', 'not_reread', 'not_raised_again'];

// The sections that the later draft has no feedback on; null is "no section".
function findUnread(catalog, tally, feedback) {
  const chosen = new Set(feedback.map(item => item.sectionId));
  const unread = feedback.some(item => item.readAll)
    ? []
    : catalog.section.filter(
        ({id, num}) => !chosen.has(id) && !tally.readersBySection.has(num),
      );
  return feedback.length > 0 ? unread : [...unread, null];
}

function verdictFor(before, after, unread) {
  if (after) {
    return before ? 'still_raised' : 'new';
  }
  return unread.length > 0 ? 'not_reread' : 'not_raised_again';
}

// By default the latest two drafts that have feedback; always in their order.
function choosePair(drafts, feedback, draftIds = []) {
  const chosen = drafts.filter(draft => draftIds.includes(draft.id));
  const read = drafts.filter(draft =>
    feedback.some(item => item.draft === draft),
  );
  return chosen.length === 2 && read.length >= 2 ? chosen : read.slice(-2);
}

function shareOf(tally, key) {
  const readers = tally.tags.get(key)?.readers.size ?? 0;
  return {
    readers,
    of: tally.readers,
    percent: percentOf(readers, tally.readers),
  };
}

// Compares two drafts of the project itself, never of its subprojects. Resolves
// to null while fewer than two drafts have feedback.
export async function readComparison(tx, {draftIds, ...view}) {
  const {section, reader, tag} = liveFilters(
    await readCatalog(tx, view),
    view.filters,
  );
  const catalog = await readCatalog(tx, {projectId: view.projectId});
  const feedback = await feedbackOf(tx, catalog);
  const [earlier, later] = choosePair(catalog.draft, feedback, draftIds);
  if (!later) {
    return null;
  }
  const tallyOf = draft =>
    tallyNotes(tx, catalog, {
      ...NO_FILTERS,
      section,
      reader,
      draft: [draft.id],
    });
  const before = await tallyOf(earlier);
  const after = await tallyOf(later);
  const unreadInLater = findUnread(
    catalog,
    after,
    feedback.filter(
      item =>
        item.draft === later &&
        (reader.length === 0 || reader.includes(item.reader?.id ?? NONE)),
    ),
  );

  // The tag filter picks rows. Counting other tags only on the chosen tags'
  // notes would call them "not raised again" where they were.
  const rows = catalog.tag
    .filter(({id}) => before.tags.has(id) || after.tags.has(id))
    .filter(({id}) => tag.length === 0 || tag.includes(id))
    .map(entry => {
      const was = before.tags.get(entry.id);
      const is = after.tags.get(entry.id);
      const unread = is
        ? []
        : unreadInLater.filter(place => was.sections.has(place?.num ?? 0));
      return {
        tag: entry,
        earlier: shareOf(before, entry.id),
        later: shareOf(after, entry.id),
        verdict: verdictFor(was, is, unread),
        unread,
      };
    });

  return {
    drafts: catalog.draft,
    earlier,
    later,
    untagged: after.untagged?.notes ?? 0,
    rows: orderBy(
      rows,
      [
        row => VERDICTS.indexOf(row.verdict),
        'later.readers',
        'earlier.readers',
      ],
      ['asc', 'desc', 'desc'],
    ),
  };
}
