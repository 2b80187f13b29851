import {isBare} from './headings';
import {endsWithStop, startsWithCapital} from './sentences';
import {
  isTitleCase,
  makesRemark,
  namesTopic,
  namesWholeWork,
  wordsOf,
} from './vocabulary';

const LONGEST_TOPIC = 60;
const MOST_WORDS = 5;
const MOST_UNMARKED_WORDS = 3;

const LABEL =
  /^[*_]{0,2}(\p{L}[\p{L}'’&/ -]{1,30})[*_]{0,2}[:：][*_]{0,2} ?\S/u;
// These go on from the paragraph above.
const CONNECTIVE = /^(?:also|and|but|(?:for )?example|suggestion|fix|https?)$/i;
const SUMS_UP = /^(?:overall|in general|all in all|on the whole)\b/i;
const OF_THE_CHAPTER = /\b(?:this|an?|the) (?:\w+ )?chapter\b/i;

const isShouted = text => /\p{Lu}{2}/u.test(text) && !/\p{Ll}/u.test(text);

const isInProse = block => block?.isItem || endsWithStop(block?.text ?? '');

export const opensWithLabel = text => LABEL.test(text);

function readTopicLabel({text, isItem, opensParagraph}) {
  const [, label] = LABEL.exec(text) ?? [];
  const words = wordsOf(label ?? '');
  const isGeneral = label
    ? namesWholeWork(words)
    : opensParagraph && SUMS_UP.test(text);
  if (isGeneral) {
    return OF_THE_CHAPTER.test(text) ? null : {isGeneral, isLabel: true};
  }
  const isLabel =
    label &&
    opensParagraph &&
    !isItem &&
    words.length < MOST_WORDS &&
    !CONNECTIVE.test(label) &&
    !/\b(?:i|you|s?he|they)\b/i.test(label);
  return isLabel ? {isLabel} : null;
}

function readTopicHeading(block, above, below) {
  const {text, isItem, isMarked, afterGap} = block;
  const words = wordsOf(text);
  if (words.length === 0 || words.length > MOST_WORDS || endsWithStop(text)) {
    return null;
  }
  const isGeneral = namesWholeWork(words);
  const isLead = !isItem || isMarked || block.leadsList;
  if (isLead && (isGeneral || namesTopic(words))) {
    return {isGeneral, isBare: true};
  }
  if (makesRemark(words)) {
    // "What I liked:" heads a list, and the list needs it to make sense.
    return isMarked && afterGap && !isItem ? {isBare: false} : null;
  }
  if (isMarked || (isShouted(text) && afterGap && !isItem)) {
    return {isBare: isMarked || !above?.heading};
  }
  const standsOut = afterGap
    ? block.leadsList ||
      (endsWithStop(below.text) && (!below.afterGap || isInProse(above)))
    : above?.isItem && block.leadsList;
  const isLikely =
    standsOut &&
    !isItem &&
    words.length <= MOST_UNMARKED_WORDS &&
    startsWithCapital(text) &&
    !/\d/.test(text);
  const isSure = words.length > 1 && isTitleCase(text) && !above?.heading;
  return isLikely ? {isBare: isSure} : null;
}

// Null, or how a block turns to something other than a section: `{isGeneral,
// isLabel, isBare}`. A bare topic is a heading and surely no note.
export function readTopic(block, above, below) {
  const isAllOfChapter = isBare(above?.heading) && isBare(below?.heading);
  const isShort =
    below && !isAllOfChapter && block.text.length <= LONGEST_TOPIC;
  return (
    (isShort &&
      !opensWithLabel(block.text) &&
      readTopicHeading(block, above, below)) ||
    readTopicLabel(block)
  );
}
