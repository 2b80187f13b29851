// Edits of a form's list, each from its lines to new ones. A line that is set
// aside keeps its place, so that it comes back where it was.
import compact from 'lodash/compact';
import pick from 'lodash/pick';
import {isBlank, newLine} from '../../intake/lines';
import {inSections, joinNotes, sectionIdsOf} from '../../rules/note_fields';

export const shownOf = lines => lines.filter(line => !line.aside);

// What tells that a line is no chatter. Only a saved note's comment does, since
// a new line's came with it.
export const isMarked = line =>
  line.tags.length > 0 ||
  line.typed_tag !== '' ||
  line.praise ||
  line.flagged ||
  line.priority !== 'none' ||
  line.status !== 'open' ||
  (line.noteId !== null && line.comment !== '');

const isUnused = line => isBlank(line) && !isMarked(line);

// Neighbours that have one of these show it once, above them all.
export const runOf = line => [...sectionIdsOf(line), ...line.missing].join();

// Each line's key. If any has a section, the first of a run has the run's length.
export function rowsOf(lines) {
  const runs = lines.map(runOf);
  const hasSections = runs.some(Boolean);
  let first;
  return lines.map(({key}, at) => {
    const row = {key, runLength: 0};
    first = runs[at] === runs[at - 1] ? first : row;
    first.runLength += Number(hasSections);
    return row;
  });
}

export const mapSome = (lines, isChosen, changes) =>
  lines.map(line => (isChosen(line) ? {...line, ...changes} : line));

const spliced = (lines, line, ...replacements) =>
  lines.flatMap(other => (other === line ? replacements : other));

export function splitLine(lines, line, head, tail) {
  const below = newLine({
    ...pick(line, 'sectionId', 'alsoIn', 'missing', 'place', 'reader'),
    summary: tail,
  });
  return spliced(lines, line, tail ? {...line, summary: head} : line, below);
}

export function joinLines(lines, above, below) {
  const [noteId = null, ...joined] = compact([
    above.noteId,
    ...above.joined,
    below.noteId,
    ...below.joined,
  ]);
  const both = {
    ...above,
    ...joinNotes(above, below),
    noteId,
    joined,
    typed_tag: above.typed_tag || below.typed_tag,
    place: runOf(above) === runOf(below) ? above.place : null,
  };
  return spliced(spliced(lines, below), above, both);
}

// A blank line that only kept the list from being empty gives way.
export function bringBack(lines, line) {
  const [first, second] = shownOf(lines);
  return spliced(
    !second && isUnused(first) ? spliced(lines, first) : lines,
    line,
    {...line, aside: ''},
  );
}

export function append(lines, added) {
  const last = shownOf(lines).at(-1);
  return [...(isUnused(last) ? spliced(lines, last) : lines), ...added];
}

// Puts a paste on a `side` of `line`. With none, its first point fills that line.
export function insertAt(lines, line, added, side) {
  const first = side ? undefined : added.find(point => !point.aside);
  if (!first) {
    const both = side === 'below' ? [line, ...added] : [...added, line];
    return spliced(lines, line, ...both);
  }
  const filled = {
    ...line,
    ...pick(first, 'summary', 'sectionId', 'alsoIn', 'missing', 'place'),
    comment: compact([line.comment, first.comment]).join('\n'),
    location: line.location || first.location,
  };
  return spliced(lines, line, ...spliced(added, first, filled));
}

export const pickedSections = ids => ({
  ...inSections(ids),
  missing: [],
  place: null,
});

// Moves `count` lines from `first` on, with what is set aside among them.
export function moveRun(lines, first, count, sectionIds) {
  const shown = shownOf(lines);
  const next = shown[shown.indexOf(first) + count];
  const end = next ? lines.indexOf(next) + Number(isBlank(next)) : undefined;
  const run = new Set(lines.slice(lines.indexOf(first), end));
  return mapSome(
    lines,
    line => run.has(line) && runOf(line) === runOf(first),
    pickedSections(sectionIds),
  );
}
