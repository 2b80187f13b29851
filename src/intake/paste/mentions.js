import capitalize from 'lodash/capitalize';
import range from 'lodash/range';
import {LIMITS} from '../../rules/limits';
import {isKind, isUnnumbered, readNumber, spellOutKind} from './section_keys';

const WORD = /\p{L}+/gu;
const REACH = 40;
const DIGITS = /^ ?#?(\d{1,4}(?:\.\d{1,3})*[a-z]?)(?![\p{L}\d%])/iu;
const COUNTED = /^ (?:times|pages?|lines?|stars?|years?|more|others?)\b/;
// Between two numbers: the sign of a run or of a list, and perhaps "chapter".
const JOINT =
  /^(?:( ?[-–—] ?| to | through | thru )|,? (?:and|or) | ?[,&+] ?)(?:ch(?:ap(?:ter)?)?\.?(?=[ \d]))?/i;
// After these, a number may as well begin a remark: "Ch 3 - 4 people talk".
const LOOSE_JOINT = /^(?:,(?! and)| [-–—])/;
const ENDS_NUMBER = /^(?:$|[,:;.)]| ?[-–—&(]| and )/;

// "every chapter two people argue" and "the part I liked" count no chapter.
const DETERMINER = /\b(?:each|every|a|per|this|next|last|one) $/i;
const PRONOUN = /^ I(?:['’]| (?!is |has )\p{Ll})|^ i\b./u;

const ORDINALS = `first second third fourth fifth sixth seventh eighth ninth
  tenth eleventh twelfth`.split(/\s+/);
const ORDINAL = new RegExp(
  `(?:^|\\bthe )(?:(${ORDINALS.join('|')})|(\\d{1,3})(?:st|nd|rd|th)) $`,
  'i',
);

// The number at `start`, in digits or words, as `{number, end, isSpelled}`.
function numberAt(text, start) {
  const rest = text.slice(start, start + REACH);
  const found = [DIGITS, /^ ?([a-z]+ty[- ][a-z]+)/i, /^ ?([a-z]+)\b/i]
    .map(pattern => pattern.exec(rest))
    .find(match => match && readNumber(match[1]));
  return found &&
    !PRONOUN.test(rest) &&
    !COUNTED.test(rest.slice(found[0].length))
    ? {
        number: readNumber(found[1]),
        end: start + found[0].length,
        isSpelled: !/^\d/.test(found[1]),
      }
    : null;
}

// The numbers that a joint at `last.end` adds, as `{numbers, next}`, or null.
function readMore(text, last, {isPlural, isMove}) {
  const [joint, run] = JOINT.exec(text.slice(last.end, last.end + REACH)) ?? [];
  const next = joint && numberAt(text, last.end + joint.length);
  if (!next || next.isSpelled !== last.isSpelled) {
    return null;
  }
  const after = text.slice(next.end, next.end + REACH);
  const step = next.number - last.number;
  const isRun = run && !(isMove && run === ' to ');
  const isSure =
    !/^[/:]\d/.test(after) &&
    (isPlural || !LOOSE_JOINT.test(joint) || ENDS_NUMBER.test(after)) &&
    (!(isRun || next.isSpelled) || (step > 0 && step < LIMITS.sectionsAtOnce));
  const between = isRun ? range(Math.floor(last.number) + 1, next.number) : [];
  return isSure ? {numbers: [...between, next.number], next} : null;
}

function readMention(text, {0: written, index: start}, finder) {
  const word = written.toLowerCase();
  const wordEnd = start + written.length;
  if (isUnnumbered(word)) {
    return {names: [capitalize(word)], kind: word, start, end: wordEnd};
  }
  const singular = finder.isKind(word) ? word : word.replace(/s$/, '');
  const kind = spellOutKind(singular);
  if (!isKind(kind) && !finder.isKind(kind)) {
    return null;
  }
  const nameOf = number => `${capitalize(kind)} ${number}`;
  const before = text.slice(Math.max(0, start - REACH), start);
  const hasDot = kind !== singular && text[wordEnd] === '.';
  let last = numberAt(text, wordEnd + Number(hasDot));
  if (!last || DETERMINER.test(before)) {
    const [ordinal, spelled, digits] =
      (word === 'chapter' && ORDINAL.exec(before)) || [];
    const number = digits ?? ORDINALS.indexOf(spelled?.toLowerCase()) + 1;
    const names = [nameOf(number)];
    return (
      ordinal && {names, kind, start: start - ordinal.length, end: wordEnd}
    );
  }
  const names = [nameOf(last.number)];
  const how = {isPlural: singular !== word, isMove: /\bmov/i.test(before)};
  for (let more; (more = readMore(text, last, how)); last = more.next) {
    names.push(...more.numbers.map(nameOf));
    if (names.length > LIMITS.sectionsAtOnce) {
      return null;
    }
  }
  const isKnown = finder.isKind(kind) || finder.all(names[0]).length > 0;
  return isKnown && {names, kind, start, end: last.end};
}

// Where a text names sections by number, each `{names, kind, start, end}`.
// "Chapters 11-13" is one mention with three names.
export function findMentions(text, finder) {
  const mentions = [];
  for (const word of text.matchAll(WORD)) {
    const isWithin = word.index < mentions.at(-1)?.end;
    const mention = !isWithin && readMention(text, word, finder);
    if (mention) {
      mentions.push(mention);
    }
  }
  return mentions;
}
