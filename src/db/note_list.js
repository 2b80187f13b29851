import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import {hasFilters} from '../rules/filters';
import {placeOf} from '../wording/note_place';
import {subprojectTitles} from '../wording/project_titles';
import {numOf, withReaderAndDraft} from './catalog';
import {LIST} from './core/rows';
import {describeNotes} from './note_details';
import {readGroups} from './note_groups';
import {forEachValue, resolveView} from './note_view';
import {readFixesIn, readOlder} from './plan_extras';

// Ids sort by time. A feedback whose lines were reordered stands where it was made.
const TURN = `coalesce((SELECT sessionId || format('%09d', position) FROM notes
  INDEXED BY reorderedNotes WHERE num = note AND position > 0), id)`;

// The groups that a range of notes touches, and where it starts within them.
function groupsInRange(groups, start, count) {
  const touched = [];
  let offset = start;
  let seen = 0;
  for (const group of groups) {
    if (seen < start && seen + group.shown <= start) {
      offset -= group.shown;
    } else if (seen <= start + count) {
      touched.push(group);
    }
    seen += group.shown;
  }
  return {touched, offset};
}

async function readNotes(tx, facet, resolved, nums, count, offset) {
  const {catalog, draft, conditions, isChosen} = resolved;
  const {where, params} = conditions({[facet]: []});
  const places = nums.map((num, place) => `WHEN ${num} THEN ${place}`);
  const place =
    nums.length > 1 ? `CASE p.${facet} ${places.join(' ')} END,` : '';
  const orderBy = `${place} p.state, p.rank, p.turn`;
  const [rows, allParams] = forEachValue(
    facet,
    params,
    table => `SELECT section, state, rank, ${TURN} AS turn, note, draft, reader FROM ${table}
    WHERE ${facet} IN (${nums}) AND ${where}`,
  );
  const notes = await describeNotes(
    tx,
    catalog,
    `SELECT * FROM (${rows}) p ORDER BY ${orderBy} LIMIT ${count} OFFSET ${offset}`,
    allParams,
    {orderBy},
  );
  for (const note of notes) {
    note.place = placeOf(note, catalog.section, draft);
    note.isPointer =
      facet === 'section' &&
      note.section !== (note.sections.find(isChosen) ?? null);
  }
  return notes;
}

// By reader's `num`, oldest first.
async function readFeedbackIn(tx, catalog, groups) {
  const nums = groups.flatMap(group => group.feedbackNums);
  if (nums.length === 0) {
    return {};
  }
  const rows = await tx.all(
    `SELECT id, projectId, readerId, draftId, receivedOn FROM sessions
    WHERE num IN ${LIST} ORDER BY receivedOn, id`,
    [JSON.stringify(nums)],
  );
  const titles = subprojectTitles(catalog);
  return groupBy(
    withReaderAndDraft(catalog, rows).map(item => ({
      ...item,
      subproject: titles.get(item.projectId),
    })),
    item => numOf(item.reader),
  );
}

// Every group's counts, with only the `count` notes from place `start` on, and the
// feedback of their groups. By section, a note is in the group of each of its
// sections, and after the first it `isPointer`. With `isPlan`, it also gives
// the sections' fixes and what older drafts left open.
export async function readNoteList(tx, {start = 0, count = 50, ...view}) {
  const {groupBy: facet} = view;
  const resolved = await resolveView(tx, view);
  const {catalog, filters} = resolved;
  const groups = await readGroups(tx, view, resolved);
  const shown = sumBy(groups, 'shown');
  const from = Math.max(0, Math.min(start, shown - count));
  const {touched, offset} = groupsInRange(groups, from, count);
  const nums = touched
    .filter(group => group.shown)
    .map(({entry}) => numOf(entry));
  // Sent together, so that they wait for the database's thread only once.
  const showsFixes =
    view.isPlan &&
    facet === 'section' &&
    [null, 'open'].includes(filters.status);
  const [notes, feedback, fixes, older] = await Promise.all([
    readNotes(tx, facet, resolved, nums, count, offset),
    readFeedbackIn(tx, catalog, touched),
    showsFixes ? readFixesIn(tx, resolved, nums) : {},
    view.isPlan ? readOlder(tx, resolved) : null,
  ]);
  return {
    groupBy: facet,
    status: filters.status,
    isFiltered: hasFilters(filters) || Boolean(view.search),
    groups,
    shown,
    start: from,
    notes,
    feedback,
    fixes,
    older,
  };
}

export async function readNoteIds(tx, view) {
  const {where, params} = (await resolveView(tx, view)).conditions();
  const rows = await tx.all(`SELECT id FROM placements WHERE ${where}`, params);
  return rows.map(row => row.id);
}
