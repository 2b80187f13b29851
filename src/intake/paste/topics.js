import {isHeading} from './headings';
import {findLocation} from './pages';
import {endsWithStop, startsWithCapital} from './sentences';
import {
  isNeutral,
  isTitleCase,
  makesRemark,
  namesTopic,
  namesWholeWork,
  wordsOf,
} from './vocabulary';

const LONGEST_TOPIC = 60;
const MOST_WORDS = 5;
const MOST_UNMARKED_WORDS = 3;

const LABEL = /^(\p{L}[\p{L}'’&/ -]{1,30})[:：] ?\S/u;
// These go on from the paragraph above.
const CONNECTIVE =
  /^(?:also|and|but|(?:for )?example|suggestion|fix|https?)$|\b(?:i|you|s?he|they)\b/i;
const DEFINITE = /^(?:the|her|his|your|\S+['’]s) /i;
const SUMS_UP = /^(?:overall|in general|all in all|on the whole)\b/i;
const OF_THE_CHAPTER = /\b(?:this|an?|the) (?:\w+ )?chapter\b/i;

export const opensWithLabel = text => LABEL.test(text);

const isShouted = text => /\p{Lu}{2}/u.test(text) && !/\p{Ll}/u.test(text);

// A note that turns to a new topic: "The villain: too nice", "Overall it works".
function readTurn({text, isItem, isMarked, afterGap}) {
  const [, label = ''] = LABEL.exec(text) ?? [];
  const words = wordsOf(label);
  if (namesWholeWork(words) || (!isItem && SUMS_UP.test(text))) {
    return OF_THE_CHAPTER.test(text) ? null : {isGeneral: true};
  }
  const isNew = label
    ? words.length < MOST_WORDS && !CONNECTIVE.test(label)
    : isMarked && text.length <= LONGEST_TOPIC;
  return isNew && afterGap && !isItem ? {} : null;
}

// "The brother" and "Uncle Tom" name something. "The middle sags" has a verb.
const isNounPhrase = (text, words) =>
  DEFINITE.test(text)
    ? !words.slice(2).some(word => /(?:s|ed)$/.test(word))
    : words.length <= MOST_UNMARKED_WORDS && isTitleCase(text);

// Null, or how a block turns to something other than a section: `{isGeneral,
// isBare, isSubject, isPage}`. A bare topic is a heading and no note. A subject is
// one that the notes below it need: "The ending", above "Too neat."
export function readTopic(block, above, below) {
  const {text, isItem, isMarked, leadsList, afterGap, level, turn} = block;
  const words = text.length <= LONGEST_TOPIC ? wordsOf(text) : [];
  const hasNotes =
    below &&
    !below.aside &&
    below.turn === turn &&
    (level || !isHeading(below) || below.place.isTitle);
  const isBrief =
    words.length > 0 &&
    words.length <= MOST_WORDS &&
    !endsWithStop(text) &&
    !opensWithLabel(text);
  if (
    !hasNotes ||
    !isBrief ||
    (isItem && !isMarked && !leadsList) ||
    makesRemark(words)
  ) {
    return readTurn(block);
  }
  if (findLocation(text) === text.replace(/:$/, '')) {
    return {isBare: true, isSubject: true, isPage: true};
  }
  if (namesWholeWork(words) || words.every(isNeutral)) {
    return {isBare: true, isGeneral: namesWholeWork(words)};
  }
  const isApart =
    afterGap ||
    !above ||
    above.isMarked ||
    isHeading(above) ||
    endsWithStop(above.text);
  const standsOut = leadsList
    ? words.length <= MOST_UNMARKED_WORDS && startsWithCapital(text)
    : isApart &&
      isNounPhrase(text, words) &&
      endsWithStop(below.text) &&
      (!below.afterGap || words.length > 1);
  const isSubject =
    isMarked ||
    namesTopic(words) ||
    (isShouted(text) && afterGap) ||
    (standsOut && !/\d/.test(text));
  return isSubject ? {isBare: true, isSubject} : null;
}
