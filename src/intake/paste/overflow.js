import {LIMITS} from '../../rules/limits';
import {textLength} from '../../rules/text';
import {findSentenceEnds} from './sentences';

// What shows as one character: a flag or a code point, then its accents, skin
// tones, tags, Hangul vowels and finals, and whatever a joiner attaches. No
// script stacks 30 of those.
const CHARACTER =
  /(?:[\u{1f1e6}-\u{1f1ff}]{2}|[^])(?:\u200d[^]?|[\p{M}\u1160-\u11ff\u{1f3fb}-\u{1f3ff}\u{e0020}-\u{e007f}]){0,30}/gu;

// How many characters a cut may give up to fall in a better place.
const SENTENCE_REACH = LIMITS.summary / 2;
const WORD_REACH = 40;

// Each `{offset, length}` at which a start of the text fits the limit.
function findCuts(text, limit) {
  const indent = text.length - text.trimStart().length;
  const cuts = [{offset: indent, length: 0}];
  let length = 0;
  for (const {0: character, index} of text.slice(indent).matchAll(CHARACTER)) {
    const isSpace = character.trim() === '';
    // Between two dots, nothing of the character is trimmed away.
    length += isSpace ? character.length : textLength(`.${character}.`) - 2;
    if (length > limit && !isSpace) {
      break;
    }
    cuts.push({offset: indent + index + character.length, length});
  }
  return cuts;
}

// `summary + overflow` is the text. Spaces at the cut stay with the summary.
export function splitOverflow(text, limit = LIMITS.summary) {
  if (textLength(text) <= limit) {
    return {summary: text, overflow: ''};
  }
  const cuts = findCuts(text, limit);
  const lastWithin = (reach, isGood) =>
    cuts.findLast(cut => cut.length >= limit - reach && isGood(cut));
  const sentenceEnds = new Set(findSentenceEnds(text));
  const {offset} =
    lastWithin(SENTENCE_REACH, cut => sentenceEnds.has(cut.offset)) ??
    lastWithin(WORD_REACH, cut => /\s/.test(text[cut.offset - 1])) ??
    cuts[cuts.length - 1];
  return {summary: text.slice(0, offset), overflow: text.slice(offset)};
}
