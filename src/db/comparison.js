import orderBy from 'lodash/orderBy';
import {allows, liveFilters, NO_FILTERS} from '../rules/filters';
import {percentOf} from '../rules/percent';
import {readCatalog, withReaderAndDraft} from './catalog';
import {tallyNotes} from './tally';

// In the order shown: what still needs work comes first.
const VERDICTS = ['still_raised', 'new', 'not_reread', 'not_raised_again'];

// The plus keeps SQLite on the index by draft.
const FEEDBACK_ON_DRAFT =
  'FROM sessions WHERE draftId = ? AND +projectId = ? AND deletedAt IS NULL';

async function draftsWithFeedback(tx, drafts) {
  const read = [];
  for (const draft of drafts) {
    const rows = await tx.all(`SELECT 1 ${FEEDBACK_ON_DRAFT} LIMIT 1`, [
      draft.id,
      draft.projectId,
    ]);
    if (rows.length > 0) {
      read.push(draft);
    }
  }
  return read;
}

// What the chosen readers, or with none chosen all, say they read of a draft.
async function readCoverage(tx, catalog, draft, readerIds) {
  const rows = await tx.all(
    `SELECT DISTINCT readerId, sectionId, readAll ${FEEDBACK_ON_DRAFT}`,
    [draft.id, draft.projectId],
  );
  return withReaderAndDraft(catalog, rows).filter(row =>
    allows(readerIds, row.reader?.id),
  );
}

// The sections that the later draft has no feedback on; null is "no section".
function findUnread(catalog, tally, feedback) {
  const chosen = new Set(feedback.map(item => item.sectionId));
  const unread = feedback.some(item => item.readAll)
    ? []
    : catalog.section.filter(
        ({id, num}) => !chosen.has(id) && !tally.bySection.has(num),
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
function choosePair(drafts, read, draftIds = []) {
  const chosen = drafts.filter(draft => draftIds.includes(draft.id));
  return chosen.length === 2 && read.length >= 2 ? chosen : read.slice(-2);
}

function shareOf(tally, key) {
  const readers = tally.tags.get(key)?.readers ?? 0;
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
  const read = await draftsWithFeedback(tx, catalog.draft);
  const [earlier, later] = choosePair(catalog.draft, read, draftIds);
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
    await readCoverage(tx, catalog, later, reader),
  );

  // The tag filter picks rows. Counting other tags only on the chosen tags'
  // notes would call them "not raised again" where they were.
  const rows = catalog.tag
    .filter(({id}) => before.tags.has(id) || after.tags.has(id))
    .filter(({id}) => allows(tag, id))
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
