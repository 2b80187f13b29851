import maxBy from 'lodash/maxBy';
import range from 'lodash/range';
import {LIMITS} from '../../rules/limits';

// Scripts without capitals are left out: many put no spaces between words.
const WORD_PART = /[\p{Lu}\p{Ll}\p{M}\p{N}]/u;

function countWhile(most, holds) {
  let count = 0;
  while (count < most && holds(count)) {
    count += 1;
  }
  return count;
}

const splitsPair = (text, offset) => text.codePointAt(offset - 1) > 0xffff;

const splitsWord = (text, offset) =>
  splitsPair(text, offset) ||
  (WORD_PART.test(text.charAt(offset - 1)) &&
    WORD_PART.test(text.charAt(offset)));

// How likely an insertion is to start or end at this offset.
function edgeScore(text, offset) {
  if (offset === 0 || offset === text.length) {
    return 4;
  }
  if (splitsPair(text, offset)) {
    return -10;
  }
  const around = text.slice(offset - 1, offset + 1);
  if (/[\n\r]/.test(around)) {
    return 2;
  }
  return /\s/.test(around) ? 1 : 0;
}

// Text that starts or ends like its neighbours fits in several places.
function placeInsertion(after, size, earliest, latest) {
  const start = maxBy(
    range(latest, earliest - 1, -1),
    offset => edgeScore(after, offset) + edgeScore(after, offset + size),
  );
  return [start, start + size];
}

const widen = (text, [start, end], splits) => [
  start - countWhile(start, step => splits(text, start - step)),
  end + countWhile(text.length - end, step => splits(text, end + step)),
];

function findRange(before, after) {
  const shortest = Math.min(before.length, after.length);
  const prefix = countWhile(shortest, index => before[index] === after[index]);
  const suffix = countWhile(
    shortest,
    index =>
      before[before.length - 1 - index] === after[after.length - 1 - index],
  );
  if (prefix + suffix < shortest) {
    // A replacement shares letters with the old words only by chance.
    return widen(after, [prefix, after.length - suffix], splitsWord);
  }
  const size = after.length - shortest;
  const placed = placeInsertion(after, size, shortest - suffix, prefix);
  return widen(after, placed, splitsPair);
}

// What one change of a text field put in: `head + inserted + tail` is `after`.
// Phones have no paste event, so this is how a paste is seen.
export function findInsertion(before, after) {
  const [start, end] = findRange(before, after);
  return {
    head: after.slice(0, start),
    inserted: after.slice(start, end),
    tail: after.slice(end),
  };
}

const LINE_BREAK = /[\n\r\u2028\u2029]/;

export const hasLineBreak = text => LINE_BREAK.test(text);

// A keyboard puts in a word at a time; a paste brings lines, a great deal, or a
// phrase into an empty field.
export const isPaste = ({head, inserted, tail}) =>
  inserted.trim() !== '' &&
  (hasLineBreak(inserted) ||
    inserted.length > LIMITS.summary ||
    ((head + tail).trim() === '' && /\S\s+\S/.test(inserted)));

// Whether `text` is more likely an edit of `one` than of `other`.
export function isEditOf(one, other, text) {
  const distanceFrom = before => {
    const {head, inserted, tail} = findInsertion(before, text);
    return inserted.length + before.length - head.length - tail.length;
  };
  return distanceFrom(one) < distanceFrom(other);
}
