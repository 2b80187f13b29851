import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import {allows, hasFilters, liveFilters, NONE} from '../rules/filters';
import {readCatalog} from './catalog';
import {noteConditions} from './conditions';
import {feedbackOf} from './feedback';
import {describeNotes} from './note_details';

// A view is `{projectId, withSubprojects, filters, search, within, groupBy}`.
// `within` has the shape of filters, and pins the list to one card, cell or row.
async function resolveView(tx, view) {
  const catalog = await readCatalog(tx, view);
  const filters = liveFilters(catalog, view.filters);
  const conditions = changes =>
    noteConditions(
      catalog,
      {...filters, search: view.search, ...changes},
      view.within ?? {},
    );
  return {catalog, filters, conditions};
}

// A section's open or complete notes are a range of the table's key, and counting
// a range reads no column.
function countBySection(tx, nums, {where}) {
  const count = done =>
    `(SELECT count(*) FROM placements WHERE section = s.value AND state = ${done} AND ${where})`;
  return tx.all(
    `SELECT value, ${count(0)} AS open, ${count(1)} AS done FROM json_each(?) s`,
    [JSON.stringify(nums)],
  );
}

const countByScan = (tx, facet, {table, where, params}) =>
  tx.all(
    `SELECT ${facet} AS value, sum(state = 0) AS open, sum(state = 1) AS done
    FROM ${facet === 'tag' ? 'taggings' : table} WHERE ${where} GROUP BY ${facet}`,
    params,
  );

// Resolves to a function that gives `{total, done}` for each of `entries`.
async function countBy(tx, facet, entries, conditions) {
  const keyOf = entry =>
    entry?.num ?? entry?.id ?? (facet === 'tag' ? NONE : 0);
  const rows = await (facet === 'section' && conditions.params.length === 0
    ? countBySection(tx, entries.map(keyOf), conditions)
    : countByScan(tx, facet, conditions));
  const counts = new Map(
    rows.map(({value, open, done}) => [value, {total: open + done, done}]),
  );
  return entry => counts.get(keyOf(entry)) ?? {total: 0, done: 0};
}

const shownOf = ({total, done}, status) =>
  ({open: total - done, complete: done})[status] ?? total;

// Whether this feedback is on a section, or on a draft, or from a reader.
function isFeedbackOn(item, facet, entry) {
  if (facet !== 'section') {
    return item[facet] === entry;
  }
  const isWhole = item.readAll && item.projectId === entry?.projectId;
  return isWhole || item.sectionId === entry?.id;
}

// Progress leaves the status filter out, or "Open" would always read "0 done".
async function readGroups(tx, view, {catalog, filters, conditions}) {
  const {groupBy} = view;
  const entries = [...catalog[groupBy], null].filter(entry =>
    allows(filters[groupBy], entry?.id),
  );
  // `entries` already heeds the filter on what is grouped.
  const countOf = await countBy(
    tx,
    groupBy,
    entries,
    conditions({status: null, [groupBy]: []}),
  );
  const isNarrowed = Boolean(view.within || view.search);
  // An empty group means "no notes" only while nothing else hides them.
  const listsEmpty =
    !isNarrowed &&
    !hasFilters({...filters, [groupBy]: [], draft: [], status: null});
  const listsFeedback = groupBy === 'reader' && !isNarrowed;
  const needsFeedback =
    listsFeedback ||
    (listsEmpty && entries.some(entry => entry && countOf(entry).total === 0));
  const feedback = needsFeedback
    ? (await feedbackOf(tx, catalog)).filter(item =>
        allows(filters.draft, item.draft?.id),
      )
    : [];

  return entries.flatMap(entry => {
    const {total, done} = countOf(entry);
    const own =
      total === 0 || listsFeedback
        ? feedback.filter(item => isFeedbackOn(item, groupBy, entry))
        : [];
    const isRead = total > 0 || own.length > 0;
    const isListed =
      total > 0 || (listsEmpty && (groupBy === 'reader' ? isRead : entry));
    const shown = shownOf({total, done}, filters.status);
    return isListed
      ? [
          {
            entry,
            total,
            done,
            shown,
            isRead,
            feedback: listsFeedback ? own : [],
          },
        ]
      : [];
  });
}

// Only the groups that the range touches are read, and sorted.
function readRange(tx, view, {catalog, conditions}, groups, start, count) {
  const nums = [];
  let offset = start;
  let seen = 0;
  for (const {entry, shown} of groups) {
    if (seen + shown <= start) {
      offset -= shown;
    } else if (shown > 0 && seen < start + count) {
      nums.push(entry?.num ?? 0);
    }
    seen += shown;
  }
  const {table, where, params} = conditions();
  const places = nums
    .map((num, place) => `WHEN ${num} THEN ${place}`)
    .join(' ');
  const order = `${nums.length > 1 ? `CASE p.${view.groupBy} ${places} END,` : ''} p.state, p.rank, p.id`;
  return describeNotes(
    tx,
    catalog,
    `SELECT project, section, state, rank, id, note, draft, reader
    FROM ${table} p WHERE ${where} AND ${view.groupBy} IN (${nums})
    ORDER BY ${order} LIMIT ${count} OFFSET ${offset}`,
    params,
    {orderBy: order},
  );
}

// Every group's counts, with only the `count` notes from place `start` on.
export async function readNoteList(tx, {start = 0, count = 50, ...view}) {
  const resolved = await resolveView(tx, view);
  const groups = await readGroups(tx, view, resolved);
  const shown = sumBy(groups, 'shown');
  const from = Math.max(0, Math.min(start, shown - count));
  const notes = await readRange(tx, view, resolved, groups, from, count);
  const isFiltered = hasFilters(resolved.filters) || Boolean(view.search);
  return {groupBy: view.groupBy, isFiltered, groups, shown, start: from, notes};
}

export async function readNoteIds(tx, view) {
  const {table, where, params} = (await resolveView(tx, view)).conditions();
  const rows = await tx.all(`SELECT id FROM ${table} WHERE ${where}`, params);
  return rows.map(row => row.id);
}

// What each value of one filter would show, given the other filters.
export async function readFilterCounts(tx, {facet, ...view}) {
  const {catalog, conditions} = await resolveView(tx, view);
  if (facet === 'status') {
    const {table, where, params} = conditions({status: null});
    const [{total, done}] = await tx.all(
      `SELECT count(*) AS total, coalesce(sum(state = 1), 0) AS done FROM ${table} WHERE ${where}`,
      params,
    );
    return ['open', 'complete'].map(id => ({
      id,
      notes: shownOf({total, done}, id),
    }));
  }
  // "None" goes before the subprojects' lists, so that it is under no title.
  const [owned, own] = partition(catalog[facet], 'owner');
  const entries = [...own, null, ...owned];
  const countOf = await countBy(tx, facet, entries, conditions({[facet]: []}));
  return entries.map(entry => ({
    id: NONE,
    ...entry,
    notes: countOf(entry).total,
  }));
}

// How many of one feedback's notes the view leaves out.
export async function countHiddenNotes(tx, {sessionId, ...view}) {
  const {table, where, params} = (await resolveView(tx, view)).conditions();
  const [{hidden}] = await tx.all(
    `SELECT count(*) AS hidden FROM ${table}
    WHERE note IN (SELECT num FROM notes WHERE sessionId = ? AND deletedAt IS NULL)
      AND NOT (${where})`,
    [sessionId, ...params],
  );
  return hidden;
}
