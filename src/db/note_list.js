import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import sum from 'lodash/sum';
import sumBy from 'lodash/sumBy';
import {allows, hasFilters, liveFilters, NONE} from '../rules/filters';
import {RANKS, STATES} from '../rules/note_states';
import {readCatalog} from './catalog';
import {noteConditions} from './conditions';
import {readCoverage} from './coverage';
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

const NO_NOTES = Object.fromEntries(STATES.map(state => [state, 0]));

// Resolves to a function from a value of `column` to its notes in each state.
async function countBy(tx, column, {where, params}) {
  const keys = [...new Set(['project', column, 'state'])];
  const rows = await tx.all(
    `SELECT ${column} AS value, state, count(*) AS notes
    FROM ${column === 'tag' ? 'taggings' : 'placements'}
    WHERE ${where} GROUP BY ${keys}`,
    params,
  );
  const counts = new Map();
  for (const {value, state, notes} of rows) {
    const own = counts.get(value) ?? {...NO_NOTES};
    own[STATES[state]] += notes;
    counts.set(value, own);
  }
  return value => counts.get(value) ?? NO_NOTES;
}

const allOf = counts => sum(Object.values(counts));

// Each section, draft or reader that the filters let through, with its counts.
// They leave the status filter out, or "Open" would always read "0 done".
async function countGroups(tx, facet, {catalog, filters, conditions}) {
  const countsOf = await countBy(tx, facet, conditions({status: null}));
  return [...catalog[facet], null]
    .filter(entry => allows(filters[facet], entry?.id))
    .map(entry => {
      const counts = countsOf(entry?.num ?? 0);
      return {
        entry,
        total: counts.open + counts.complete,
        done: counts.complete,
        declined: counts.declined,
        praise: counts.praise,
        shown: filters.status ? counts[filters.status] : allOf(counts),
        isRead: allOf(counts) > 0,
        feedback: [],
      };
    });
}

// Marks the groups that have feedback but no notes, and lists a reader's feedback.
async function withFeedback(tx, facet, {catalog, filters}, groups) {
  if (facet === 'section') {
    const {isRead} = await readCoverage(tx, catalog, filters);
    return groups.map(group =>
      group.entry && isRead(group.entry) ? {...group, isRead: true} : group,
    );
  }
  const feedback = groupBy(
    (await feedbackOf(tx, catalog)).filter(item =>
      allows(filters.draft, item.draft?.id),
    ),
    item => item[facet]?.id ?? NONE,
  );
  return groups.map(group => {
    const own = feedback[group.entry?.id ?? NONE];
    return own
      ? {...group, isRead: true, feedback: facet === 'reader' ? own : []}
      : group;
  });
}

// In a group, `total` is the notes to act on and `done` those completed; neither
// takes in `declined` or `praise`. `shown` is all that pass the status filter.
async function readGroups(tx, view, resolved) {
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
  if (!listsEmpty) {
    return facet === 'reader'
      ? withFeedback(tx, facet, resolved, showing)
      : showing;
  }
  const hasNotes = group => group.isRead;
  if (facet === 'reader') {
    const groups = await withFeedback(tx, facet, resolved, counted);
    return groups.filter(group => group.isRead);
  }
  const groups = counted.filter(group => group.entry || hasNotes(group));
  return groups.every(hasNotes)
    ? groups
    : withFeedback(tx, facet, resolved, groups);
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
  const {where, params} = conditions();
  const places = nums
    .map((num, place) => `WHEN ${num} THEN ${place}`)
    .join(' ');
  const order = `${nums.length > 1 ? `CASE p.${view.groupBy} ${places} END,` : ''} p.state, p.rank, p.id`;
  return describeNotes(
    tx,
    catalog,
    `SELECT * FROM placements p WHERE ${view.groupBy} IN (${nums}) AND ${where}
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
  const {filters} = resolved;
  return {
    groupBy: view.groupBy,
    status: filters.status,
    isFiltered: hasFilters(filters) || Boolean(view.search),
    groups,
    shown,
    start: from,
    notes: await readRange(tx, view, resolved, groups, from, count),
  };
}

export async function readNoteIds(tx, view) {
  const {where, params} = (await resolveView(tx, view)).conditions();
  const rows = await tx.all(`SELECT id FROM placements WHERE ${where}`, params);
  return rows.map(row => row.id);
}

// The filters that take one value, with the column that stores its place.
const CHOICES = {
  status: {column: 'state', values: STATES},
  priority: {column: 'rank', values: RANKS},
};

// What each value of one filter would show, given the other filters and the
// search. A reader's `readAll` says that they read a whole draft that passes.
export async function readFilterCounts(tx, {facet, ...view}) {
  const {catalog, filters, conditions} = await resolveView(tx, view);
  const {column = facet, values} = CHOICES[facet] ?? {};
  const countsOf = await countBy(tx, column, conditions({[facet]: null}));
  if (values) {
    return values.map((id, place) => ({id, notes: allOf(countsOf(place))}));
  }
  const coverage =
    facet === 'reader' &&
    (await readCoverage(tx, catalog, {...filters, reader: []}));
  const wholeReaders = new Set(
    coverage ? coverage.wholeReaders(filters.section) : [],
  );
  // "None" goes before the subprojects' lists, so that it is under no title.
  const [owned, own] = partition(catalog[facet], 'owner');
  return [...own, {id: NONE, num: 0}, ...owned].map(entry => ({
    ...entry,
    notes: allOf(countsOf(facet === 'tag' ? entry.id : entry.num)),
    readAll: wholeReaders.has(entry.num),
  }));
}

async function countNotes(tx, where, params) {
  const [{notes}] = await tx.all(
    `SELECT count(*) AS notes FROM placements WHERE ${where}`,
    params,
  );
  return notes;
}

// How many of one feedback's notes the view leaves out.
export async function countHiddenNotes(tx, {sessionId, ...view}) {
  const {where, params} = (await resolveView(tx, view)).conditions();
  return countNotes(
    tx,
    `note IN (SELECT num FROM notes WHERE sessionId = ? AND deletedAt IS NULL)
      AND NOT (${where})`,
    [sessionId, ...params],
  );
}

// How many notes a project's subprojects hold, or 0 if it has any of its own.
export async function countNotesOnlyInSubprojects(tx, {projectId}) {
  const countIn = async withSubprojects => {
    const catalog = await readCatalog(tx, {projectId, withSubprojects});
    return countNotes(tx, noteConditions(catalog).where);
  };
  return (await countIn(false)) > 0 ? 0 : countIn(true);
}
