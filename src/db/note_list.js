import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import {allows, hasFilters, NONE} from '../rules/filters';
import {RANKS, STATE, STATES} from '../rules/note_states';
import {placeOf} from '../wording/note_place';
import {outlineOf} from '../wording/outline';
import {subprojectTitles} from '../wording/project_titles';
import {readCatalog, withReaderAndDraft} from './catalog';
import {noteConditions} from './conditions';
import {LIST} from './core/rows';
import {latestFixes, readFixes} from './fixes';
import {describeNotes} from './note_details';
import {countBy, countNotes, forEachValue, resolveView} from './note_view';
import {readReadings, whoRead} from './readings';

const numOf = entry => entry?.num ?? 0;

// A draft's sections, and any other that has notes here or is filtered for.
function sectionsToList({catalog, filters, draft}, countsOf) {
  const noted = catalog.section.filter(({num}) => countsOf(num).all > 0);
  const ids = [...noted.map(({id}) => id), ...filters.section];
  return outlineOf(catalog, draft?.id, new Set(ids));
}

// Each section, draft or reader that the filters let through, with its counts.
// They leave the status filter out, or "Open" would always read "0 done".
// `total` is the notes to act on and `done` those completed; neither takes in
// `declined` or `praise`. `shown` is all that pass the status filter.
async function countGroups(tx, facet, resolved) {
  const {catalog, filters, conditions, isChosen} = resolved;
  const {where, params} = conditions({status: null, [facet]: []});
  const all = [...catalog[facet], null];
  const nums = all.filter(isChosen).map(numOf);
  const countsOf = await countBy(tx, facet, {
    where:
      nums.length < all.length ? `${facet} IN (${nums}) AND ${where}` : where,
    params,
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
  const orderBy = `${place} p.state, p.rank, p.id`;
  const [rows, allParams] = forEachValue(
    facet,
    params,
    table => `SELECT section, state, rank, id, note, draft, reader FROM ${table}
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

// By section's `num`, the fixes of the tags that have open notes there.
async function readFixesIn(tx, {catalog, conditions}, nums) {
  const fixes = await readFixes(tx, catalog);
  const tags = catalog.tag.filter(({id}) => fixes.get(id).length > 0);
  if (tags.length === 0) {
    return {};
  }
  const {where, params} = conditions({section: []});
  const rows = await tx.all(
    ...forEachValue(
      'section',
      [...params, JSON.stringify(tags.map(({id}) => id))],
      table => `SELECT DISTINCT project, section, tag FROM (
        SELECT project, section, note FROM ${table}
        WHERE section IN (${nums}) AND state = ${STATE.open} AND ${where}) p
      CROSS JOIN (SELECT note, tag FROM taggings) USING (note) WHERE +tag IN ${LIST}`,
    ),
  );
  const projects = keyBy(catalog.projects, 'id');
  return mapValues(groupBy(rows, 'section'), own => {
    const raised = new Set(own.map(row => `${row.project} ${row.tag}`));
    return tags.flatMap(tag =>
      latestFixes(fixes.get(tag.id))
        .filter(fix => raised.has(`${projects[fix.projectId].num} ${tag.id}`))
        .map(({earlier, text}) => ({tag, earlier, text})),
    );
  });
}

// The open notes on the drafts before those filtered for.
async function readOlder(tx, {catalog, filters, conditions}) {
  const chosen = groupBy(
    catalog.draft.filter(({id}) => filters.draft.includes(id)),
    'projectId',
  );
  const draftIds = catalog.draft
    .filter(({projectId, number}) => number < chosen[projectId]?.[0].number)
    .map(({id}) => id);
  const open =
    draftIds.length > 0 &&
    (await countNotes(tx, conditions({draft: draftIds, status: 'open'})));
  return open ? {open, draftIds} : null;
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

// The filters that take one value, with the column that stores its place.
const CHOICES = {
  status: {column: 'state', values: STATES},
  priority: {column: 'rank', values: RANKS},
};

// What each value of one filter would show, given the other filters and the
// search. A reader `hasRead` something that passes, perhaps as they `readAll`.
export async function readFilterCounts(tx, {facet, ...view}) {
  const resolved = await resolveView(tx, view);
  const {catalog, filters, draft, conditions} = resolved;
  const {column = facet, values} = CHOICES[facet] ?? {};
  const countsOf = await countBy(tx, column, conditions({[facet]: null}));
  if (values) {
    return values.map((id, place) => ({id, notes: countsOf(place).all}));
  }
  const readings =
    facet === 'reader'
      ? await readReadings(tx, catalog, {...filters, reader: []})
      : [];
  const [readers, wholeReaders] = [
    readings,
    readings.filter(reading => reading.readAll),
  ].map(some => whoRead(catalog, some).readersOf(filters.section));
  const entries =
    facet === 'section' && draft
      ? sectionsToList(resolved, countsOf)
      : catalog[facet];
  // "None" goes before the subprojects' lists, so that it is under no title.
  const [owned, own] = partition(entries, 'owner');
  return [...own, {id: NONE, num: 0}, ...owned].map(entry => ({
    ...entry,
    notes: countsOf(facet === 'tag' ? entry.id : entry.num).all,
    hasRead: readers.has(entry.num),
    readAll: wholeReaders.has(entry.num),
  }));
}

// How many of one feedback's notes the view leaves out.
export async function countHiddenNotes(tx, {sessionId, ...view}) {
  const {where, params} = (await resolveView(tx, view)).conditions();
  return countNotes(tx, {
    where: `note IN (SELECT num FROM notes WHERE sessionId = ? AND deletedAt IS NULL)
      AND NOT (${where})`,
    params: [sessionId, ...params],
  });
}

// How many notes a project's subprojects hold, or 0 if it has any of its own.
export async function countNotesOnlyInSubprojects(tx, {projectId}) {
  const countIn = async withSubprojects =>
    countNotes(
      tx,
      noteConditions(await readCatalog(tx, {projectId, withSubprojects})),
    );
  return (await countIn(false)) > 0 ? 0 : countIn(true);
}
