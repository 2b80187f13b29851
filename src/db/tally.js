// The one scan behind the cards, the map and the comparison, and its counts.
//
// A note here is only `{text, reader, state, urgency}` and `isShown`. Its `text`
// is what it is about: a draft of a project, or a project with no draft. A tag is
// `{key, notes, groups}`: each note once, and again in the group, `{section, notes}`,
// of each of its sections.
import identity from 'lodash/identity';
import keyBy from 'lodash/keyBy';
import maxBy from 'lodash/maxBy';
import {allows, hasFilters, NO_FILTERS, NONE} from '../rules/filters';
import {RANKS, STATE, STATES, URGENCIES} from '../rules/note_states';
import {numOf} from './catalog';
import {noteConditions} from './conditions';

const ALL = () => true;

const sizeFor = entries => numOf(maxBy(entries, 'num')) + 1;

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
  const perStance = 2 * texts.length;
  const perSection = perStance * URGENCIES * sizeFor(catalog.reader);
  const byCode = new Array(perSection);
  const distinct = [];
  function unpack(code) {
    const stance = Math.floor(code / perStance);
    const reader = Math.floor(stance / URGENCIES);
    const urgency = stance % URGENCIES;
    const state = Math.floor(urgency / RANKS.length);
    byCode[code] = {
      slot: 2 * reader + (state === STATE.praise ? 1 : 0),
      text: texts[code % texts.length],
      reader,
      state,
      urgency,
      isShown: code % perStance < texts.length,
    };
    distinct.push(byCode[code]);
    return byCode[code];
  }
  return {
    code: `stance * ${perStance} + ${sql}
      ${isShown ? `+ iif(${isShown}, 0, ${texts.length})` : ''}`,
    perSection,
    noteOf: code => byCode[code] ?? unpack(code),
    distinct,
  };
}

// Sorts a tag's notes into groups, one for each of `places` that it has any in.
function gather({key, lists}, places, {perSection, noteOf}) {
  const [codes, spans] = JSON.parse(lists);
  const notesIn = [];
  places.forEach(({num}) => (notesIn[num] = []));
  for (let at = 0; at < codes.length; at++) {
    const section = Math.floor(codes[at] / perSection);
    codes[at] = noteOf(codes[at] - section * perSection);
    notesIn[section]?.push(codes[at]);
  }
  for (const span of spans) {
    for (let at = 1; at < span.length; at++) {
      notesIn[span[at]]?.push(noteOf(span[0]));
    }
  }
  const groups = [];
  for (const {num, section, groups: ofPlace} of places) {
    if (notesIn[num].length > 0) {
      groups.push({section, notes: notesIn[num]});
      ofPlace.push(groups.at(-1));
    }
  }
  return {key, notes: codes, groups};
}

// The notes that pass the section, draft and reader filters. A note `isShown` if
// it passes the others too. `tags` maps each of `keys` to its tag, and `places`
// are the chosen sections in order, each `named`, as `{num, section, groups}`.
// `distinct` has each note's object once.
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
    .map(entry => ({num: numOf(entry), section: named(entry), groups: []}));
  const tags = new Map(
    rows.map(row => [row.key, gather(row, places, packing)]),
  );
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

function describeStates([open, complete, declined, praise]) {
  const problems = open + complete + declined;
  return {open, complete, declined, praise, problems};
}

// How many of `all` a tag's notes, and of those `shown`, are in each state.
export function countStates({notes}) {
  const [all, shown] = [STATES.map(() => 0), STATES.map(() => 0)];
  for (let at = 0; at < notes.length; at++) {
    const {state, isShown} = notes[at];
    all[state] += 1;
    shown[state] += isShown ? 1 : 0;
  }
  return {all: describeStates(all), shown: describeStates(shown)};
}

const numberOf = ({text}) => text.draft?.number ?? 0;

// The most urgent of a tag's notes that `keep` takes, and of those, one on the
// latest draft.
export function leadOf({notes}, keep = ALL) {
  let lead = null;
  for (const note of notes) {
    const isAhead =
      !lead ||
      (note.urgency - lead.urgency || numberOf(lead) - numberOf(note)) < 0;
    lead = isAhead && keep(note) ? note : lead;
  }
  return lead;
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
