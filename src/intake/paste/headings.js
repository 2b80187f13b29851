import {LIMITS} from '../../rules/limits';
import {findMentions, opensWith} from './mentions';
import {withoutPlaces} from './pages';
import {keyWords} from './section_keys';
import {endsWithStop, isQuestion} from './sentences';
import {
  isNeutral,
  isTitleCase,
  makesRemark,
  namesTopic,
  wordsOf,
} from './vocabulary';

const LONGEST_HEADING = LIMITS.sectionName + 40;
const MOST_SEPARATORS = 4;
const MOST_OTHER_WORDS = 6;

// What stands between a section's name and a note on the same line.
const SEPARATOR = /[:：]|[-–—] |[–—](?!\d)|\.[*_]{0,2} /g;
// "Chapter 7!!" says something, so it stays as a note.
const REACTION = /[!?\p{So}]|[:;]-?[()]/u;
const BEFORE_NOTE = /^[*_ ]*[-–—:,.].*[\p{L}\d]/u;
const ASIDE = /^[*_ ]*\([^()]*\)[*_: ]*$/;

const hasNumber = name => keyWords(name).some(word => /^\d/.test(word));

// A line that is a section's name and nothing else.
function readName(line, finder) {
  const [section] = finder.all(line);
  if (!section) {
    return null;
  }
  const adds = holds => holds(line) && !holds(section.name);
  if (adds(endsWithStop) && !hasNumber(line)) {
    return null;
  }
  const isTitle =
    !finder.isWhole(line) &&
    !/^\d{1,3}\W/.test(line) &&
    findMentions(line, finder).length === 0;
  const form = adds(text => REACTION.test(text)) ? 'note' : 'name';
  return {name: line, form, isTitle};
}

// "Notes on the Introduction", for a section that has no number.
function readWordedName(line, finder) {
  const words = wordsOf(withoutPlaces(line));
  const first = words.findIndex(word => !isNeutral(word));
  const end = words.findLastIndex(word => !isNeutral(word)) + 1;
  const name = [first, first - 1]
    .filter(start => start >= 0)
    .map(start => words.slice(start, end).join(' '))
    .find(core => /\D/.test(core) && finder.isWhole(core));
  const isWorded = name && !endsWithStop(line) && !REACTION.test(line);
  return isWorded ? {name, form: 'worded'} : null;
}

// The words after a chapter's number, without its title if they repeat that.
function wordsAfter(rest, {name}, finder) {
  const title = new Set(wordsOf(finder.all(name)[0]?.name ?? ''));
  const words = wordsOf(withoutPlaces(rest));
  const own = words.filter(word => !isNeutral(word));
  const isTitle =
    own.every(word => title.has(word)) &&
    finder.all(`${name} ${withoutPlaces(rest).replace(/\(.*/, '')}`).length > 0;
  return isTitle ? [] : words;
}

// "Chapter 6 sags" and "Cried at chapter 9" have a verb.
const hasVerb = ([first = ''], [next = '']) =>
  (!isNeutral(first) && first.endsWith('ed')) ||
  (!isNeutral(next) && /(?:ed|(?<!ing|ion)s)$/.test(next));

// The form of a line with the words `before` and `after` a section's number,
// and the text `rest` after it. Unless the words are all neutral or a title,
// only the layout can show that the line heads those below it.
function formOf({line, rest, before, after}, isLaidOut) {
  const others = [...before, ...after];
  const isLabel = BEFORE_NOTE.test(rest);
  const isReaction = REACTION.test(line);
  const isTopic = before.length === 0 && namesTopic(after) && !isLabel;
  if (others.every(isNeutral) || isTopic) {
    // "And chapter 9." goes on from the line above. "On to chapter 9!" doesn't.
    if (before.length === 1 && line.endsWith('.') && !isLaidOut) {
      return null;
    }
    return isReaction && before.length < 2 ? 'note' : 'worded';
  }
  if (endsWithStop(line)) {
    return null;
  }
  const isQuiet = !makesRemark(others) && !isReaction;
  if (isQuiet && before.every(isNeutral) && isTitleCase(rest)) {
    return isLaidOut || /^(?:the|an?)$/.test(after[0]) ? 'worded' : 'note';
  }
  if (isLaidOut) {
    const leadsIn = before.length === 0 || isNeutral(before.at(-1));
    const isPlain = leadsIn && isQuiet && !isLabel && !hasVerb(before, after);
    return isPlain ? 'worded' : 'note';
  }
  return before.length === 0 && ASIDE.test(rest) ? 'note' : null;
}

// A section with other words around it.
function readWorded(line, finder, isLaidOut) {
  const [mention, another] = findMentions(line, finder);
  if (!mention) {
    return readWordedName(line, finder);
  }
  const rest = line.slice(mention.end);
  const before = wordsOf(line.slice(0, mention.start));
  const after = wordsAfter(rest, mention, finder);
  const isShort = before.length + after.length <= MOST_OTHER_WORDS;
  const form =
    isShort &&
    !another &&
    !isQuestion(line) &&
    formOf({line, rest, before, after}, isLaidOut);
  return form ? {name: mention.name, isSeveral: mention.isSeveral, form} : null;
}

// The "Ch 7" of "Ch 7, the dinner scene: too long".
function readNameAndPlace(label, finder) {
  const [mention] = findMentions(label, finder);
  const rest = mention && opensWith(label, mention) && label.slice(mention.end);
  const isPlace = rest && /^,? /.test(rest) && !makesRemark(wordsOf(rest));
  return isPlace ? {name: mention.name, isSeveral: mention.isSeveral} : null;
}

// The section before a note on the same line, as in "Ch 7: too slow".
function readLabel(line, finder) {
  const separators = Array.from(
    line.slice(0, LONGEST_HEADING).matchAll(SEPARATOR),
  ).slice(0, MOST_SEPARATORS);
  for (const {0: separator, index} of separators.reverse()) {
    const label = line.slice(0, index);
    const isColon = /[:：]/.test(separator);
    // "Anna. She never listens." and "7:30 is too early" are prose.
    const isProse =
      /^\d+$/.test(label) || (separator.startsWith('.') && !hasNumber(label));
    const worded = !isProse && readWorded(label, finder, false);
    // So is "In chapter 7 - and only there - she smiles".
    const isWorded = worded && (isColon || !/^(?:in|at|and|so) /i.test(label));
    const heading =
      (!isProse && readName(label, finder)) ||
      (isWorded && worded) ||
      (isColon && readNameAndPlace(label, finder));
    if (heading) {
      return {...heading, form: 'note'};
    }
  }
  return null;
}

// Null, or the section that a line sets for those below it: `{name, form,
// isTitle, isSeveral}`. The form is 'name' for a name alone, 'worded' for one
// with words that say nothing, and 'note' if the line also makes a remark.
// `isLaidOut` says that the line looks like a heading, or stands above a list.
export function readHeading(line, finder, isLaidOut = false) {
  const whole =
    line.length <= LONGEST_HEADING &&
    (readName(line, finder) ?? readWorded(line, finder, isLaidOut));
  return whole || readLabel(line, finder);
}

// A line that would be a heading above a list. Above prose that is less sure,
// so it sets the section but stays as a note.
export function readLeadIn(line, finder) {
  const heading = readHeading(line, finder, true);
  return heading?.form === 'worded' ? {...heading, form: 'note'} : null;
}

export const isBare = heading => Boolean(heading) && heading.form !== 'note';
