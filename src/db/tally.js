// The one scan behind the cards, the map and the comparison, and its counts.
//
// A note here is only `{text, reader, state, urgency}` in numbers, and `isShown`.
// Its `text` is its draft's `num`, or else its project's negated. The lower its
// urgency, the sooner it comes in the plan. A tag is `{key, notes, groups}`: each
// note once, and again in the group, `{section, notes}`, of each of its sections.
import maxBy from 'lodash/maxBy';
import {allows, hasFilters, NO_FILTERS, NONE} from '../rules/filters';
import {RANKS, STATE, STATES} from '../rules/note_states';
import {namerFor} from '../wording/agreement_text';
import {noteConditions} from './conditions';

const sizeFor = entries => (maxBy(entries, 'num')?.num ?? 0) + 1;

// A note travels from SQLite as one integer, and equal notes share one object.
// With plain values, Agreement takes twice as long and misses its speed target.
function packingFor(catalog, others) {
  const shown =
    hasFilters({...NO_FILTERS, ...others}) && noteConditions(catalog, others);
  const drafts = sizeFor(catalog.draft);
  const urgencies = STATES.length * RANKS.length;
  const perText = 2 * urgencies;
  const perReader = perText * (drafts + sizeFor(catalog.projects));
  const perSection = perReader * sizeFor(catalog.reader);
  const terms = [
    `reader * ${perReader}`,
    `iif(draft, draft, ${drafts} + project) * ${perText}`,
    `state * ${RANKS.length} + rank`,
    ...(shown ? [`iif(${shown.where}, 0, ${urgencies})`] : []),
  ];
  const distinct = [];
  const byCode = [];
  function unpack(code) {
    const text = Math.floor((code % perReader) / perText);
    const urgency = code % urgencies;
    byCode[code] = {
      code,
      text: text < drafts ? text : drafts - text,
      reader: Math.floor(code / perReader),
      state: Math.floor(urgency / RANKS.length),
      urgency,
      isShown: code % perText < urgencies,
      isLatest: false,
    };
    distinct.push(byCode[code]);
    return byCode[code];
  }
  return {
    code: terms.join(' + '),
    params: shown ? shown.params : [],
    perSection,
    noteOf: code => byCode[code] ?? unpack(code),
    distinct,
  };
}

function addTo(place, tag, note) {
  if (place?.group?.tag === tag) {
    place.group.notes.push(note);
  } else if (place) {
    place.group = {tag, section: place.section, notes: [note]};
    place.groups.push(place.group);
  }
}

// Sorts each row's notes into the groups of `places`.
function gather(rows, places, {perSection, noteOf}) {
  const placeOf = [];
  places.forEach(place => (placeOf[place.section?.num ?? 0] = place));
  const tags = new Map();
  for (const {key, lists} of rows) {
    const [codes, spans] = JSON.parse(lists);
    const tag = {key, notes: [], groups: []};
    tag.notes = codes.map(packed => {
      const section = Math.floor(packed / perSection);
      const note = noteOf(packed - section * perSection);
      addTo(placeOf[section], tag, note);
      return note;
    });
    for (const span of spans) {
      for (let at = 1; at < span.length; at++) {
        addTo(placeOf[span[at]], tag, noteOf(span[0]));
      }
    }
    tags.set(key, tag);
  }
  for (const {groups} of places) {
    groups.forEach(group => group.tag.groups.push(group));
  }
  return tags;
}

// The notes that pass the section, draft and reader filters. A note `isShown` if
// it passes the others too. `tags` maps each of `keys` to its tag, and `places`
// are the chosen sections in order, as `{section, groups}`. `distinct` has each
// note's object once.
export async function readTally(tx, catalog, filters, keys) {
  const {section, draft, reader, ...others} = filters;
  const {where, params} = noteConditions(catalog, {section, draft, reader});
  const packing = packingFor(catalog, others);
  const wanted = keys ?? [...catalog.tag.map(tag => tag.id), NONE];
  // Each tag is a range of the table's key, which is quicker than GROUP BY. The
  // second list has a spanning note's code, followed by its further sections.
  const rows = await tx.all(
    `SELECT value AS key, (SELECT format('[%s,[%s]]',
        json_group_array(section * ${packing.perSection} + ${packing.code}),
        group_concat('[' || (${packing.code}) || ',' || further || ']')
          FILTER (WHERE further IS NOT NULL))
      FROM taggings WHERE tag = wanted.value AND ${where}) AS lists
    FROM json_each(?) wanted`,
    [...packing.params, ...packing.params, ...params, JSON.stringify(wanted)],
  );
  const named = namerFor(catalog, filters);
  const places = [...catalog.section, null]
    .filter(entry => allows(section, entry?.id))
    .map(entry => ({section: named(entry), groups: [], group: null}));
  const tags = gather(rows, places, packing);
  return {catalog, packing, tags, places, distinct: packing.distinct};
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
  let [readers, liked, both] = [0, 0, 0];
  const now = ++pass;
  for (const group of groups) {
    for (const note of group.notes) {
      const metIn = isPraise(note) ? likedIn : raisedIn;
      if (metIn[note.reader] !== now && keep(note, group)) {
        metIn[note.reader] = now;
        liked += metIn === likedIn ? 1 : 0;
        readers += metIn === likedIn ? 0 : 1;
        both += raisedIn[note.reader] === likedIn[note.reader] ? 1 : 0;
      }
    }
  }
  return {readers, liked, both};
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

// The notes that could speak for those that `keep` takes: the most urgent, in the
// first section where such a note has the most readers with it.
export function quotable({key, notes, groups}, keep) {
  const urgency = notes.reduce(
    (least, note) =>
      note.urgency < least && keep(note) ? note.urgency : least,
    Infinity,
  );
  const isUrgent = note => note.urgency === urgency && keep(note);
  const kind = urgency < STATE.praise * RANKS.length ? 'readers' : 'liked';
  const group = maxBy(
    groups.filter(one => one.notes.some(isUrgent)),
    one => countReaders([one], keep)[kind],
  );
  return {
    key,
    urgency,
    section: group?.section,
    notes: group?.notes.filter(isUrgent) ?? [],
  };
}

// For each result of `quotable`, the summary of the first note entered, or null.
export async function readQuotes(tx, {catalog, packing}, choices) {
  const projectOf = ({text}) => {
    const draft = catalog.draft.find(({num}) => num === text);
    return (
      catalog.projects.find(({id}) => id === draft?.projectId)?.num ?? -text
    );
  };
  const wanted = choices.map(({key, section, notes}) => [
    key,
    notes.length > 0 ? projectOf(notes[0]) : null,
    section?.num ?? 0,
    notes[0]?.state,
    notes[0]?.urgency % RANKS.length,
    notes.map(note => note.code),
  ]);
  const isWanted = `project = w.inProject AND section = w.inSection
    AND state = w.inState AND rank = w.ofRank
    AND ${packing.code} IN (SELECT value FROM json_each(w.codes))`;
  const rows = await tx.all(
    `WITH w (place, name, inProject, inSection, inState, ofRank, codes) AS MATERIALIZED (
      SELECT key, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4,
        value ->> 5 FROM json_each(?))
    SELECT (SELECT summary FROM notes WHERE num IN (
      SELECT note FROM taggings WHERE tag = w.name AND ${isWanted}
      UNION ALL SELECT note FROM spans s WHERE ${isWanted}
        AND EXISTS (SELECT 1 FROM taggings WHERE note = s.note AND +tag = w.name))
      ORDER BY +id LIMIT 1) AS summary
    FROM w ORDER BY place`,
    [JSON.stringify(wanted), ...packing.params, ...packing.params],
  );
  return rows.map(row => row.summary);
}
