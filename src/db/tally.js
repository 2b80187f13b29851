import maxBy from 'lodash/maxBy';
import {NONE} from '../rules/filters';
import {RANKS, STATE, STATES} from '../rules/note_states';
import {noteConditions} from './conditions';

const sizeFor = entries => (maxBy(entries, 'num')?.num ?? 0) + 1;

// A note travels from SQLite as one integer, since each value costs a trip
// across a bridge. Notes that differ only in their section share one object.
function packingFor(catalog) {
  const perDraft = STATES.length * RANKS.length;
  const perReader = perDraft * sizeFor(catalog.draft);
  const perSection = perReader * sizeFor(catalog.reader);
  const unpacked = [];
  const distinct = [];

  function unpack(code) {
    const urgency = code % perDraft;
    const note = {
      reader: Math.floor(code / perReader),
      draft: Math.floor((code % perReader) / perDraft),
      state: Math.floor(urgency / RANKS.length),
      urgency,
    };
    distinct.push(note);
    return note;
  }

  // Notes of one section mostly arrive together.
  function unpackBySection(codes) {
    const bySection = new Map();
    let notes;
    let start = Infinity;
    for (const code of codes) {
      if (code < start || code >= start + perSection) {
        const section = Math.floor(code / perSection);
        start = section * perSection;
        notes = bySection.get(section) ?? [];
        bySection.set(section, notes);
      }
      notes.push((unpacked[code - start] ??= unpack(code - start)));
    }
    return bySection;
  }

  const sql = `section * ${perSection} + reader * ${perReader}
    + draft * ${perDraft} + state * ${RANKS.length} + rank`;
  return {sql, unpackBySection, distinct};
}

// The one scan behind the cards, the map and the comparison. `byTag` maps a
// tag's key, and then a section's `num`, to the notes there, each as `{reader,
// draft, state, urgency}` in numbers. The lower its urgency, the sooner a note
// comes in the plan. `distinct` lists each such object once.
export async function readTaggedNotes(tx, catalog, filters) {
  const {where, params} = noteConditions(catalog, filters);
  const {sql, unpackBySection, distinct} = packingFor(catalog);
  const keys = [...catalog.tag.map(tag => tag.id), NONE];
  // Each tag is a range of the table's key, which is quicker than GROUP BY.
  const rows = await tx.all(
    `SELECT value AS tag, (SELECT json_group_array(${sql}) FROM taggings
      WHERE tag = wanted.value AND ${where}) AS codes
    FROM json_each(?) wanted`,
    [...params, JSON.stringify(keys)],
  );
  const byTag = new Map(
    rows
      .map(({tag, codes}) => [tag, unpackBySection(JSON.parse(codes))])
      .filter(([, bySection]) => bySection.size > 0),
  );
  return {byTag, distinct};
}

export const isPraise = note => note.state === STATE.praise;

// For each reader, the last count that met their problems, and their praise.
// This tells a repeat without a Set for each of the map's thousands of cells.
const metIn = [];
let count = 0;

function isFirstMet(note) {
  const slot = 2 * note.reader + (isPraise(note) ? 1 : 0);
  const isFirst = metIn[slot] !== count;
  metIn[slot] = count;
  return isFirst;
}

// How many readers raised and liked these notes, and the lowest urgency.
export function tallyCell(row, notes) {
  const cell = {row, readers: 0, liked: 0, urgency: notes[0].urgency};
  count += 1;
  for (const note of notes) {
    if (isFirstMet(note)) {
      cell.liked += isPraise(note) ? 1 : 0;
      cell.readers += isPraise(note) ? 0 : 1;
    }
    cell.urgency = Math.min(cell.urgency, note.urgency);
  }
  return cell;
}

// Who raised a problem in these lists of notes, who praised, and how many notes
// are in each state. With a `draft`, only its notes count.
export function tally(lists, draft = null) {
  const raisers = [];
  const likers = [];
  const states = STATES.map(() => 0);
  count += 1;
  for (const notes of lists) {
    for (const note of notes) {
      if (draft === null || note.draft === draft) {
        states[note.state] += 1;
        if (isFirstMet(note)) {
          (isPraise(note) ? likers : raisers).push(note.reader);
        }
      }
    }
  }
  const [open, complete, declined, praise] = states;
  const problems = open + complete + declined;
  return {raisers, likers, open, complete, declined, praise, problems};
}

export const readersOf = notes => new Set(notes.map(note => note.reader));

// The "of N": those who wrote a note, and those who read the whole draft.
export const countInScope = (writers, coverage, sectionIds) =>
  new Set([...writers, ...coverage.wholeReaders(sectionIds)]).size;
