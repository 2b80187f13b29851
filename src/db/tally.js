// The one scan behind the cards, the map and the comparison, and its counts.
//
// A note here is only `{text, reader, state, urgency}` in numbers, and `isShown`.
// Its `text` is its draft's `num`, or else its project's negated. The lower its
// urgency, the sooner it comes in the plan. A tag is `{notes, groups}`: each note
// once, and again in the group of each of its sections. A group is `{section,
// notes, nums}`, where `nums` are the notes' own.
import max from 'lodash/max';
import maxBy from 'lodash/maxBy';
import {allows, hasFilters, NO_FILTERS, NONE} from '../rules/filters';
import {RANKS, STATE, STATES} from '../rules/note_states';
import {namerFor} from '../wording/agreement_text';
import {noteConditions} from './conditions';

const sizeFor = entries => (maxBy(entries, 'num')?.num ?? 0) + 1;

// A note travels from SQLite as one integer, and equal notes share one object.
// With plain values, Agreement takes twice as long and misses its speed target.
function packingFor(catalog, isShown) {
  const drafts = sizeFor(catalog.draft);
  const perText = 2 * STATES.length * RANKS.length;
  const perReader = perText * (drafts + sizeFor(catalog.projects));
  const perSection = perReader * sizeFor(catalog.reader);
  const sql = `section * ${perSection} + reader * ${perReader}
    + iif(draft, draft, ${drafts} + project) * ${perText}
    + state * ${2 * RANKS.length} + rank * 2 ${isShown ? `+ (NOT (${isShown}))` : ''}`;
  const distinct = [];
  function unpack(code) {
    const text = Math.floor((code % perReader) / perText);
    const urgency = Math.floor((code % perText) / 2);
    const note = {
      text: text < drafts ? text : drafts - text,
      reader: Math.floor(code / perReader),
      state: Math.floor(urgency / RANKS.length),
      urgency,
      isShown: code % 2 === 0,
      isLatest: false,
    };
    distinct.push(note);
    return note;
  }
  return {sql, perSection, unpack, distinct};
}

// Maps the `num` of a note with further sections to theirs.
async function readSpans(tx, catalog, filters) {
  const [row] = await tx.all(
    `SELECT json_group_array(note) AS notes, json_group_array(section) AS sections
    FROM spans WHERE ${noteConditions(catalog, filters).where}`,
  );
  const sections = JSON.parse(row.sections);
  const spans = new Map();
  JSON.parse(row.notes).forEach((num, at) => {
    const own = spans.get(num) ?? [];
    own.push(sections[at]);
    spans.set(num, own);
  });
  return spans;
}

function addTo(place, tag, note, num) {
  if (place?.group?.tag === tag) {
    place.group.notes.push(note);
    place.group.nums.push(num);
  } else if (place) {
    place.group = {tag, section: place.section, notes: [note], nums: [num]};
    place.groups.push(place.group);
  }
}

// Sorts each row's notes into the groups of `places`.
function gather(rows, spans, places, {perSection, unpack, distinct}) {
  const placeOf = [];
  places.forEach(place => (placeOf[place.section?.num ?? 0] = place));
  const unpacked = [];
  const tags = new Map();
  for (const row of rows) {
    const [nums, codes] = JSON.parse(row.lists);
    const tag = {notes: null, groups: []};
    tag.notes = codes.map((packed, at) => {
      const first = Math.floor(packed / perSection);
      const code = packed - first * perSection;
      const note = (unpacked[code] ??= unpack(code));
      const num = nums[at];
      addTo(placeOf[first], tag, note, num);
      spans.get(num)?.forEach(other => addTo(placeOf[other], tag, note, num));
      return note;
    });
    tags.set(row.tag, tag);
  }
  for (const {groups} of places) {
    groups.forEach(group => group.tag.groups.push(group));
  }
  return {tags, places, distinct};
}

// The notes that pass the section, draft and reader filters. A note `isShown` if
// it passes the others too. `tags` maps each of `keys` to its tag, and `places`
// are the chosen sections in order, as `{section, groups}`. `distinct` has each
// note's object once.
export async function readTally(tx, catalog, filters, keys) {
  const {section, draft, reader, ...others} = filters;
  const {where, params} = noteConditions(catalog, {section, draft, reader});
  const shown =
    hasFilters({...NO_FILTERS, ...others}) && noteConditions(catalog, others);
  const packing = packingFor(catalog, shown.where);
  const wanted = keys ?? [...catalog.tag.map(tag => tag.id), NONE];
  // Each tag is a range of the table's key, which is quicker than GROUP BY.
  const [rows, spans] = await Promise.all([
    tx.all(
      `SELECT value AS tag, (
        SELECT '[' || json_group_array(note) || ',' || json_group_array(${packing.sql}) || ']'
        FROM taggings WHERE tag = wanted.value AND ${where}) AS lists
      FROM json_each(?) wanted`,
      [...(shown.params ?? []), ...params, JSON.stringify(wanted)],
    ),
    readSpans(tx, catalog, {draft, reader}),
  ]);
  const named = namerFor(catalog, filters);
  const places = [...catalog.section, null]
    .filter(entry => allows(section, entry?.id))
    .map(entry => ({section: named(entry), groups: [], group: null}));
  return gather(rows, spans, places, packing);
}

export const isPraise = note => note.state === STATE.praise;

// For each reader, the last count that met their problems, and their praise.
// This tells a repeat without a Set for each of the map's thousands of cells.
const raisedIn = [];
const likedIn = [];
let pass = 0;

// Of the notes in these groups that `keep(note, group)` takes: how many `readers`
// raised a problem, how many `liked`, and how many did `both`.
export function countReaders(groups, keep) {
  const counts = {readers: 0, liked: 0, both: 0};
  pass += 1;
  for (const group of groups) {
    for (const note of group.notes) {
      const metIn = isPraise(note) ? likedIn : raisedIn;
      if (metIn[note.reader] !== pass && keep(note, group)) {
        metIn[note.reader] = pass;
        counts.liked += isPraise(note) ? 1 : 0;
        counts.readers += isPraise(note) ? 0 : 1;
        counts.both += raisedIn[note.reader] === likedIn[note.reader] ? 1 : 0;
      }
    }
  }
  return counts;
}

// For each place, the `section` and the `readers` of its notes that `keep` takes.
export const writersIn = (places, keep = () => true) =>
  places.map(({section, groups}) => {
    const readers = [];
    countReaders(groups, note => keep(note) && readers.push(note.reader));
    return {section, readers};
  });

// How many of a tag's notes that `keep` takes are in each state.
export function countStates({notes}, keep) {
  const counts = STATES.map(() => 0);
  notes.forEach(note => (counts[note.state] += keep(note) ? 1 : 0));
  const [open, complete, declined, praise] = counts;
  const problems = open + complete + declined;
  return {open, complete, declined, praise, problems};
}

// Where a tag is raised and liked: `cells` are `{section, readers, liked}`, in
// order. `placed` counts those who raised it in any section but "No section", or
// with no problems, those who liked it in one.
export function locate({groups}, keep) {
  const cells = [];
  for (const group of groups) {
    const {readers, liked} = countReaders([group], keep);
    if (readers + liked > 0) {
      cells.push({section: group.section, readers, liked});
    }
  }
  const placed = countReaders(
    groups.filter(group => group.section),
    keep,
  );
  const isRaised = cells.some(cell => cell.readers > 0);
  return {cells, placed: isRaised ? placed.readers : placed.liked};
}

// The notes that could speak for those that `keep` takes, as `{urgency, nums}`:
// the most urgent, and of those, the ones in the section with the most readers.
export function quotable({notes, groups}, keep) {
  const urgency = notes.reduce(
    (least, note) =>
      note.urgency < least && keep(note) ? note.urgency : least,
    Infinity,
  );
  const isUrgent = note => note.urgency === urgency && keep(note);
  const kind = urgency < STATE.praise * RANKS.length ? 'readers' : 'liked';
  const urgent = groups.filter(group => group.notes.some(isUrgent));
  const heats = urgent.map(group => countReaders([group], keep)[kind]);
  const most = max(heats);
  const nums = urgent
    .filter((_, at) => heats[at] === most)
    .flatMap(group => group.nums.filter((_, at) => isUrgent(group.notes[at])));
  return {urgency, nums};
}

// For each result of `quotable`, the summary of the first note entered, or null.
export async function readQuotes(tx, choices) {
  const rows = await tx.all(
    `SELECT (SELECT summary FROM notes WHERE num IN (
      SELECT value FROM json_each(list.value)) ORDER BY +id LIMIT 1) AS summary
    FROM json_each(?) list ORDER BY list.key`,
    [JSON.stringify(choices.map(choice => choice.nums))],
  );
  return rows.map(row => row.summary);
}
