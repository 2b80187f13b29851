import takeWhile from 'lodash/takeWhile';
import {
  endsMidSentence,
  endsWithStop,
  isQuestion,
  startsWithCapital,
} from './sentences';
import {opensWithLabel} from './topics';

const SHORTEST_CUT = 30;
const SHORTEST_WRAPPED = 50;
const LONGEST_WRAPPED = 100;
const NARROWEST_MARGIN = 64;
const LINES_AROUND = 6;

// No sentence stops at these, or in a word that print has split.
const DANGLING =
  /(?:,|\p{L}[-‐]|\b(?:the|an?|and|but|or|of|my|your|their|because|when|than|until|while|between))$/u;
const PREPOSITION = /\b(?:in|to|at|by|from|with|for|about|after|before)$/;
// With a capital, these begin a new point. A name or "I" need not.
const OPENER =
  /^(?:The|This|That|These|There|It|An?|My|Your?|S?[hH]e|They|We|Why|What|Who|How|Where|When|Also|But|And|Too|Not?|Loved?|Great|Good|Maybe|Please|Overall)\b/;
const OPENS_WITH_PLACE =
  /^(?:(?:ch(?:ap(?:ter)?)?|pp?|pg|page)\.? ?\d|\d{1,2}:\d\d)/i;
// "chapter 7." with its full stop may be the tail of a sentence.
const SENTENCE_TAIL = /^[^-:–—]{4,100}?\.(?: |$)/;
// These keep their hyphen.
const SPLIT_WORD = /(?<=\p{L})(?<!\b(?:well|self|half|non))[-‐]\n(?=\p{Ll})/gu;

// Whether a mail program or a printed page cut this row off the one above.
// `isWrapped` says that the row above is itself such a continuation.
export function continuesAbove(rows, index, isWrapped) {
  const {line: above} = rows[index - 1];
  const {line, place} = rows[index];
  const tail = above.slice(-12);
  const isCapital = startsWithCapital(line);
  const isNew = place
    ? !SENTENCE_TAIL.test(line) || (isCapital && !PREPOSITION.test(tail))
    : (isCapital && opensWithLabel(line)) ||
      [above, line].every(one => OPENS_WITH_PLACE.test(one));
  if (isNew || above.length < SHORTEST_CUT || above.length > LONGEST_WRAPPED) {
    return false;
  }
  if (DANGLING.test(tail) || above.length < SHORTEST_WRAPPED) {
    return DANGLING.test(tail);
  }
  const isCut = endsMidSentence(above) && !(isCapital && above.endsWith(':'));
  if (isCut && (!isCapital || (PREPOSITION.test(tail) && !OPENER.test(line)))) {
    return true;
  }
  const paragraph = takeWhile(
    rows.slice(index, index + LINES_AROUND),
    row => !row.afterGap && !row.isItem,
  );
  const hadNoRoom =
    above.length + line.split(' ', 1)[0].length >= NARROWEST_MARGIN;
  // Notes jotted one to a line have no full stop at the end.
  const isProse = isWrapped || paragraph.some(row => endsWithStop(row.line));
  return (
    isCapital &&
    hadNoRoom &&
    (isCut ? isProse && !OPENER.test(line) : isWrapped && !isQuestion(above))
  );
}

export const joinWrapped = lines =>
  lines
    .join('\n')
    .replace(SPLIT_WORD, '')
    .replace(/(\p{L}[-‐])\n/gu, '$1')
    .replaceAll('\n', ' ');
