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
// Print is set by width, not by a count of letters.
const SLACK = 6;
const LINES_AROUND = 6;

// No sentence stops at these.
const DANGLING =
  /(?:,|\b(?:the|an?|and|but|or|of|my|your|their|because|when|than|until|while|between|is that))$/;
const PREPOSITION = /\b(?:in|to|at|by|from|with|for|about|after|before)$/;
// With a capital, these begin a new point. A name or "I" need not.
const OPENER =
  /^(?:The|This|That|These|There|It|An?|My|Your?|S?[hH]e|They|We|Why|What|Who|How|Where|When|Also|But|And|Too|Not?|Loved?|Great|Good|Maybe|Please|Overall)\b/;
const SPLIT_WORD = /\p{L}[-‐]$/u;
// These keep their hyphen.
const COMPOUND = /\b(?:well|self|half|non|ill|(?:twen|thir|for|fif)ty)-$/i;
// "chapter 7." with its full stop may be the tail of a sentence.
const SENTENCE_TAIL = /^[^-:–—]*?[^.]{4}\.(?: |$)/;

const opensWithPlace = text =>
  /^(?:(?:ch(?:ap(?:ter)?)?|pp?|pg|page)\.? ?\d|\d{1,2}:\d\d)/i.test(text);

const tailOf = text => text.slice(-12);

export const hasWrapWidth = text =>
  text.length >= SHORTEST_WRAPPED && text.length <= LONGEST_WRAPPED;

const isCut = text => hasWrapWidth(text) && endsMidSentence(text);

// The rows of the same paragraph, from this one on.
function rowsFrom(rows, index) {
  const near = rows.slice(index, index + LINES_AROUND);
  const end = near.findIndex(
    (row, at) => at > 0 && (row.afterGap || row.isItem),
  );
  return (end === -1 ? near : near.slice(0, end)).map(row => row.line);
}

// Whether the first word of the second line had no room on the first.
function isFull(lines) {
  const margin = Math.max(
    NARROWEST_MARGIN,
    ...lines.map(line => line.length - SLACK),
  );
  const [word] = lines[1].split(' ', 1);
  return (
    margin <= LONGEST_WRAPPED &&
    hasWrapWidth(lines[0]) &&
    lines[0].length + 1 + word.length > margin
  );
}

// Whether a mail program or a printed page cut this row off the one above.
// `isWrapped` says that the row above is itself such a continuation.
export function continuesAbove(rows, index, isWrapped) {
  const {line: above} = rows[index - 1];
  const {line, heading} = rows[index];
  const isCapital = startsWithCapital(line);
  const dangles = above.length >= SHORTEST_CUT && DANGLING.test(tailOf(above));
  // The rows of a table and the messages of a chat all open in one way.
  const both = opens => opens(above) && opens(line);
  if (both(opensWithPlace) || (isCapital && both(opensWithLabel))) {
    return false;
  }
  if (heading) {
    const leadsOn = !isCapital || dangles || PREPOSITION.test(tailOf(above));
    return isCut(above) && leadsOn && SENTENCE_TAIL.test(line.slice(0, 100));
  }
  if (
    dangles ||
    (above.length >= SHORTEST_CUT && SPLIT_WORD.test(tailOf(above)))
  ) {
    return true;
  }
  const leadsToName = PREPOSITION.test(tailOf(above)) && !OPENER.test(line);
  if ((!isCapital || leadsToName) && isCut(above)) {
    return true;
  }
  const lines = rowsFrom(rows, index - 1);
  if (!isCapital || !isFull(lines) || opensWithLabel(line)) {
    return false;
  }
  if (!endsMidSentence(above)) {
    return isWrapped && !isQuestion(above);
  }
  // Notes jotted one to a line have no full stop at the end.
  const isProse = isWrapped || lines.some(endsWithStop);
  return isProse && !above.endsWith(':') && !OPENER.test(line);
}

export function joinWrapped(lines) {
  return lines
    .map((line, index) => {
      const next = lines[index + 1];
      if (!next || !SPLIT_WORD.test(tailOf(line))) {
        return next ? `${line} ` : line;
      }
      const keepsHyphen = COMPOUND.test(tailOf(line)) || !/^\p{Ll}/u.test(next);
      return keepsHyphen ? line : line.slice(0, -1);
    })
    .join('');
}
