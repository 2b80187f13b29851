import groupBy from 'lodash/groupBy';
import {allows, hasFilters} from '../rules/filters';
import {outlineOf} from '../wording/outline';
import {numOf, withReaderAndDraft} from './catalog';
import {LIST} from './core/rows';
import {countBy} from './note_view';
import {readReadings, whoRead} from './readings';

// A draft's sections, and any other that has notes here or is filtered for.
export function sectionsToList({catalog, filters, draft}, countsOf) {
  const noted = catalog.section.filter(({num}) => countsOf(num).all > 0);
  const ids = [...noted.map(({id}) => id), ...filters.section];
  return outlineOf(catalog, draft?.id, new Set(ids));
}

// Each section, draft or reader that the filters let through, with its counts.
// They leave the status filter out, or "Open" would always read "0 done".
// `total` is the notes to act on and `done` those completed; neither takes in
// `declined` or `praise`. `shown` is all that pass the status filter.
async function countGroups(tx, facet, resolved) {
  const {catalog, filters, counted, isChosen} = resolved;
  const {where, ...rest} = counted({status: null, [facet]: []});
  const all = [...catalog[facet], null];
  const nums = all.filter(isChosen).map(numOf);
  const countsOf = await countBy(tx, facet, {
    where:
      nums.length < all.length ? `${facet} IN (${nums}) AND ${where}` : where,
    ...rest,
  });
  const entries =
    facet === 'section' ? [...sectionsToList(resolved, countsOf), null] : all;
  return entries.filter(isChosen).map(entry => {
    const counts = countsOf(numOf(entry));
    return {
      entry,
      total: counts.open + counts.complete,
      done: counts.complete,
      declined: counts.declined,
      praise: counts.praise,
      shown: counts[filters.status ?? 'all'],
      isRead: counts.all > 0,
      feedbackNums: [],
    };
  });
}

// Marks the groups that have feedback but no notes, and gives a reader's the
// `num` of each feedback.
async function withFeedback(tx, facet, {catalog, filters}, groups) {
  if (facet === 'section') {
    const read = whoRead(catalog, await readReadings(tx, catalog, filters));
    return groups.map(group =>
      group.isRead ? group : {...group, isRead: read.countOf(group.entry) > 0},
    );
  }
  const rows = await tx.all(
    `SELECT readerId, draftId, json_group_array(num) AS nums FROM sessions
    WHERE projectId IN ${LIST} AND deletedAt IS NULL GROUP BY readerId, draftId`,
    [JSON.stringify(catalog.projects.map(({id}) => id))],
  );
  const feedback = groupBy(
    withReaderAndDraft(catalog, rows).filter(item =>
      allows(filters.draft, item.draft?.id),
    ),
    item => numOf(item[facet]),
  );
  return groups.map(group => {
    const own = feedback[numOf(group.entry)] ?? [];
    return {
      ...group,
      isRead: group.isRead || own.length > 0,
      feedbackNums:
        facet === 'reader' ? own.flatMap(({nums}) => JSON.parse(nums)) : [],
    };
  });
}

// The headings of a list. `resolved` is as `resolveView` gives it.
export async function readGroups(tx, view, resolved) {
  const {groupBy: facet} = view;
  const {filters} = resolved;
  const counted = await countGroups(tx, facet, resolved);
  const showing = counted.filter(group => group.shown > 0);
  if (view.within || view.search) {
    return showing;
  }
  // A group that shows nothing says "All done" or "no comments", which is so
  // only while no other filter hides its notes.
  const listsEmpty =
    [null, 'open'].includes(filters.status) &&
    !hasFilters({...filters, [facet]: [], draft: [], status: null});
  const isRead = group => group.isRead;
  if (facet === 'reader') {
    const listed = listsEmpty ? counted : showing;
    return (await withFeedback(tx, facet, resolved, listed)).filter(isRead);
  }
  const groups = listsEmpty
    ? counted.filter(group => group.entry || isRead(group))
    : showing;
  return groups.every(isRead)
    ? groups
    : withFeedback(tx, facet, resolved, groups);
}
