import {LIMITS} from '../../rules/limits';
import {hasWords} from './lines';
import {findMentions} from './mentions';
import {withoutPlaces} from './pages';
import {endsWithStop, isQuestion} from './sentences';
import {
  isNeutral,
  isTitleCase,
  makesRemark,
  namesTopic,
  wordsOf,
} from './vocabulary';

const LONGEST_HEADING = LIMITS.sectionName + 40;
const MOST_WORDS = 8;

const NOTES_ON = /^(?:\w+ )?(?:notes|comments|thoughts|feedback) on /i;
const BEFORE_NOTE = /^(.{0,60}?)(?:[:：] ?| [-–—] |—)\S/;
// What parts a chapter from its note without a colon: "Ch 7. Slow", "Ch7 p.82".
const AFTER_NUMBER = /^(?:\. | ?[-–—]|,? \(?(?:pp?|pg|page)\.? ?\d)/i;
// "Chapter 7!!" and "Chapter 7 👍" say something.
const REACTION = /^\P{L}*[\d!\p{So}]\P{L}*$/u;
const DECORATION = /^[^\p{L}\d]+|[-=:~# ]+$/gu;
const NUMBER_LABEL =
  /^(\d{1,3}(?: ?(?:[-–,&]|and|to) ?\d{1,3}){0,9})(?::| ?[-–—]) (?=\D)/;
const OTHER_NUMBERS = /\b(?:page|line|score|rating|star)s?\b/i;

// A section's name that has no number: "The Storm", "Notes on the Method".
function readName(line, finder) {
  const named = line.replace(NOTES_ON, '');
  const isBare = named !== line && finder.all(named).length === 0;
  const about = isBare ? named.replace(/^the /i, '') : named;
  const [section] = finder.all(about);
  return section && (!endsWithStop(line) || endsWithStop(section.name))
    ? {about, form: 'name', isTitle: !finder.isWhole(about)}
    : null;
}

// What follows the mentions that open a line, if only neutral words stand before
// each, as in "Notes on Part 2, Chapter 7".
function restAfter(line, mentions) {
  let end = 0;
  for (const mention of mentions) {
    if (!wordsOf(line.slice(end, mention.start)).every(isNeutral)) {
      break;
    }
    end = mention.end;
  }
  return end > 0 ? line.slice(end) : null;
}

const opensWith = (line, [{start}]) => !hasWords(line.slice(0, start));

// The form of a row that is a heading with `after` its number, or null.
function formOf(row, after, isFirst, finder) {
  const {text} = row;
  const rest = withoutPlaces(after);
  const words = wordsOf(rest);
  if (
    isFirst &&
    /^\p{L}/u.test(text) &&
    REACTION.test(rest) &&
    !(hasWords(rest) && finder.isWhole(text))
  ) {
    return BEFORE_NOTE.test(rest) ? 'label' : 'lead';
  }
  if (finder.isWhole(text) || (isFirst && !hasWords(after))) {
    return isQuestion(text) && !hasWords(after) ? null : 'name';
  }
  // The outline may lack its title. One word is rather a verdict in "Ch 7: Dull",
  // or under a line on another chapter.
  const isVerdict =
    words.length === 1 &&
    (/^ch(?![a-z])/i.test(text) || /^chapter /i.test(row.textAbove));
  const isTitle =
    isTitleCase(rest) &&
    !makesRemark(words) &&
    !endsWithStop(text) &&
    !isVerdict;
  const isTopic = namesTopic(words) && !BEFORE_NOTE.test(rest);
  const isWorded = words.every(isNeutral) || isTopic || isTitle;
  return isWorded && !isQuestion(text) ? 'worded' : null;
}

// The section before a note on the same line: "Ch 7: slow", "Low Tide: long".
export function readLabel(text, finder) {
  const line = text.slice(0, LONGEST_HEADING);
  const mentions = findMentions(line, finder);
  const rest = restAfter(line, mentions);
  const [opened, place = ''] = BEFORE_NOTE.exec(rest ?? line) ?? [];
  if (rest === null) {
    const name = /\p{L}/u.test(place) && readName(place, finder);
    // "Anna: flat" is about Anna, though a chapter may have her name.
    const isPerson = name?.isTitle && !place.includes(' ');
    return name && !isPerson ? {...name, form: 'label'} : null;
  }
  // "Ch 7, the dinner: long" and "Ch 7 (Low Tide) - long" say where, no more.
  const words = wordsOf(withoutPlaces(place));
  const isPlace =
    opened &&
    (words.every(isNeutral) || (/^,|^ \(/.test(place) && !makesRemark(words)));
  const isLabel = opensWith(line, mentions)
    ? isPlace || AFTER_NUMBER.test(rest)
    : isPlace && /[:：]/.test(opened);
  const about =
    line.slice(0, line.length - rest.length) + (isPlace ? place : '');
  return isLabel ? {about, form: 'label'} : null;
}

// Null, or the place that a row names for itself and others: `{about, form}`.
// - 'name' is a heading, and 'worded' one with other words that are no note;
// - 'lead' is a heading that is a note too: "Chapter 7 (8/10)";
// - 'label' opens a note, and reaches no further than its paragraph.
export function readPlace(row, finder) {
  const {text, line, isItem, isMarked, leadsList} = row;
  if (text.length > LONGEST_HEADING) {
    return readLabel(text, finder);
  }
  // The "7." of "7. The Storm" is a chapter's number, not a list's.
  const [, title] = /^\d{1,3}[a-z]?\. (.+)/i.exec(line) ?? [];
  if (title && (finder.isWhole(line) || (!isItem && readName(title, finder)))) {
    return {about: line, form: 'name'};
  }
  const mentions = findMentions(text, finder);
  if (mentions.length === 0) {
    const name = readName(text, finder);
    // In a list of names, one may also be a chapter's title.
    const isListed = name?.isTitle && isItem && !leadsList;
    return isListed ? null : (name ?? readLabel(text, finder));
  }
  const about = text.replace(DECORATION, '');
  const rest = restAfter(text, mentions);
  const form =
    rest !== null && formOf(row, rest, opensWith(text, mentions), finder);
  const isBrief =
    mentions.length === 1 &&
    wordsOf(text).length <= MOST_WORDS &&
    !endsWithStop(text);
  if (form || (isBrief && isMarked)) {
    return {about, form: form || 'lead'};
  }
  const standsOut =
    isBrief &&
    (leadsList || (row.afterGap && !isItem && !makesRemark(wordsOf(text))));
  return readLabel(text, finder) ?? (standsOut ? {about, form: 'label'} : null);
}

export const isHeading = ({place}) => Boolean(place) && place.form !== 'label';

// "7 - who is he" and "8-10: skimmed" name chapters if the outline has them all,
// and they rise with gaps, as the numbers of a list don't.
export function withNumberLabels(rows, finder) {
  const labels = rows.map(
    row => !row.aside && NUMBER_LABEL.exec(row.text)?.[1],
  );
  const found = labels.filter(Boolean).map(label => label.match(/\d+/g));
  const steps = found.slice(1).map(([first], at) => first - found[at][0]);
  const saysOtherwise = (row, at) =>
    !labels[at] && labels[at + 1] && OTHER_NUMBERS.test(row.text);
  const areChapters =
    (found.some(numbers => numbers[1]) || steps.some(step => step > 1)) &&
    steps.every(step => step >= 0) &&
    found.flat().every(number => finder.all(`ch ${number}`).length === 1) &&
    !rows.some((row, at) => isHeading(row) || saysOtherwise(row, at));
  return rows.map((row, at) =>
    areChapters && labels[at]
      ? {...row, place: {about: `Chapters ${labels[at]}`, form: 'label'}}
      : row,
  );
}
