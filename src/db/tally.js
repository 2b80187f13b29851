// The one scan behind the cards, the map and the comparison, and its counts.
//
// A note here is only `{text, reader, state, urgency}` and `isShown`. Its `text`
// is what it is about: a draft of a project, or a project with no draft. The lower
// its urgency, the sooner it comes in the plan. A tag is `{key, notes, groups}`:
// each note once, and again in the group, `{section, notes}`, of each of its sections.
import identity from 'lodash/identity';
import keyBy from 'lodash/keyBy';
import maxBy from 'lodash/maxBy';
import {allows, hasFilters, NO_FILTERS, NONE} from '../rules/filters';
import {RANKS, STATE, STATES} from '../rules/note_states';
import {noteConditions} from './conditions';

const ALL = () => true;

const URGENCIES = STATES.length * RANKS.length;

const sizeFor = entries => (maxBy(entries, 'num')?.num ?? 0) + 1;

// Each text as `{project, draft}`, by the number that `sql` gives for it.
function textsOf({projects, draft: drafts}) {
  const projectOf = keyBy(projects, 'id');
  const past = sizeFor(drafts);
  const texts = [];
  drafts.forEach(draft => {
    texts[draft.num] = {project: projectOf[draft.projectId], draft};
  });
  if (projects.length < 2) {
    texts[0] = {project: projects[0]};
    return {texts, sql: 'draft'};
  }
  projects.forEach(project => (texts[past + project.num] = {project}));
  return {texts, sql: `iif(draft, draft, ${past} + project)`};
}

// A note travels from SQLite as one integer, and equal notes share one object.
// With plain values, Agreement takes twice as long and misses its speed target.
function packingFor(catalog, isShown) {
  const {texts, sql} = textsOf(catalog);
  const perText = 2 * URGENCIES;
  const perReader = perText * texts.length;
  const distinct = [];
  const perSection = perReader * sizeFor(catalog.reader);
  const byCode = new Array(perSection);
  function unpack(code) {
    const reader = Math.floor(code / perReader);
    const state = Math.floor((code % URGENCIES) / RANKS.length);
    byCode[code] = {
      slot: 2 * reader + (state === STATE.praise ? 1 : 0),
      text: texts[Math.floor((code % perReader) / perText)],
      reader,
      state,
      urgency: code % URGENCIES,
      isShown: code % perText < URGENCIES,
      isLatest: false,
    };
    distinct.push(byCode[code]);
    return byCode[code];
  }
  return {
    code: `reader * ${perReader} + ${sql} * ${perText} + state * ${RANKS.length}
      + rank ${isShown ? `+ iif(${isShown}, 0, ${URGENCIES})` : ''}`,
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
      const note = noteOf(span[0]);
      for (let at = 1; at < span.length; at++) {
        addTo(placeOf[span[at]], tag, note);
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
// are the chosen sections in order, each `named`, as `{section, groups}`. `distinct` has each
// note's object once.
export async function readTally(
  tx,
  catalog,
  filters,
  {keys, named = identity} = {},
) {
  const {section, draft, reader, ...others} = filters;
  const {where, params} = noteConditions(catalog, {section, draft, reader});
  const shown = hasFilters({...NO_FILTERS, ...others})
    ? noteConditions(catalog, others)
    : {params: []};
  const packing = packingFor(catalog, shown.where);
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
    [...shown.params, ...shown.params, ...params, JSON.stringify(wanted)],
  );
  const places = [...catalog.section, null]
    .filter(entry => allows(section, entry?.id))
    .map(entry => ({section: named(entry), groups: [], group: null}));
  const tags = gather(rows, places, packing);
  return {tags, places, distinct: packing.distinct};
}

export const isPraise = note => note.state === STATE.praise;

// For each reader's problems, and for their praise, the last count that met one.
// This tells a repeat without a Set for each of the map's thousands of cells.
const metIn = [];
let pass = 0;

// Of the notes in these groups that `keep(note, group)` takes: how many `readers`
// raised a problem, how many `liked`, and how many did `both`.
export function countReaders(groups, keep = ALL) {
  const now = ++pass;
  let met = 0;
  let liked = 0;
  let both = 0;
  for (const group of groups) {
    const {notes} = group;
    for (let at = 0; at < notes.length; at++) {
      const {slot} = notes[at];
      if (metIn[slot] !== now && keep(notes[at], group)) {
        metIn[slot] = now;
        met += 1;
        liked += slot % 2;
        both += metIn[slot + 1 - 2 * (slot % 2)] === now ? 1 : 0;
      }
    }
  }
  return {readers: met - liked, liked, both};
}

// For each place, the `section` and the `readers` of its notes.
export const writersIn = (places, {onlyLatest} = {}) =>
  places.map(({section, groups}) => {
    const now = ++pass;
    const readers = [];
    for (const {notes} of groups) {
      for (let at = 0; at < notes.length; at++) {
        const {reader, isLatest} = notes[at];
        if (metIn[2 * reader] !== now && (isLatest || !onlyLatest)) {
          metIn[2 * reader] = now;
          readers.push(reader);
        }
      }
    }
    return {section, readers};
  });

const numberOf = ({text}) => text.draft?.number ?? 0;

// How many of a tag's notes that `keep` takes are in each state. Their `lead` is
// the most urgent, and of those, one on the latest draft.
export function countStates({notes}, keep = ALL) {
  const counts = STATES.map(() => 0);
  let lead = null;
  for (const note of notes) {
    if (keep(note)) {
      counts[note.state] += 1;
      if (
        !lead ||
        (note.urgency - lead.urgency || numberOf(lead) - numberOf(note)) < 0
      ) {
        lead = note;
      }
    }
  }
  const [open, complete, declined, praise] = counts;
  const problems = open + complete + declined;
  return {open, complete, declined, praise, problems, lead};
}

// Where a tag is raised and liked, as `{section, readers, liked}` in order.
export function cellsOf({groups}, keep) {
  const cells = [];
  for (const group of groups) {
    const {readers, liked} = countReaders([group], keep);
    if (readers + liked > 0) {
      cells.push({section: group.section, readers, liked});
    }
  }
  return cells;
}

// As `countReaders`, leaving out the notes that are in no section.
export const countPlaced = ({groups}, keep) =>
  countReaders(
    groups.filter(group => group.section),
    keep,
  );
