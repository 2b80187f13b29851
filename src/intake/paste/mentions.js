import {
  GROUP_KINDS,
  isKind,
  isUnnumbered,
  readNumber,
  spellOutKind,
} from './section_keys';

const WORD = /\p{L}+/gu;
const DIGITS = /^ ?#?(\d{1,4}(?:\.\d{1,3})*[a-z]?)(?![\p{L}\d%])/u;
const SPELLED = /^ ([a-z]+)(?:[- ]([a-z]+))?/i;
const MORE_NUMBERS = /^(?:(?: ?[-–—,&] ?|,? and | to | through )\d{1,4})+/;
const SECOND_NUMBER = /^(?:[-–]| ?& ?| and | to )\d{1,4}(?![\d/])/;
const BETWEEN_NAMES = /^[,:.]? ?[-–—]? ?$/;
const BEFORE_GROUP = /^(?:, | of | in )$/;
const REACH = 60;

// "every chapter two people argue" and "the part I liked" count no chapter.
const DETERMINER = /\b(?:each|every|a|per|this|next|last|one) $/i;
const ARTICLE = /\b(?:the|that|which|what) (?:\w+ )?$/i;
const PRONOUN = /^ I(?:['’]| (?!is |was |has )\p{Ll})|^ i\b./u;

const ORDINALS = `first second third fourth fifth sixth seventh eighth ninth
  tenth eleventh twelfth`.split(/\s+/);
const ORDINAL = new RegExp(
  `(?:^|\\bthe )(?:(${ORDINALS.join('|')})|(\\d{1,3})(?:st|nd|rd|th)) $`,
  'i',
);

// The number that opens `rest`, as `{number, length}`.
function readNumberAfter(rest) {
  const digits = DIGITS.exec(rest);
  if (digits) {
    const isCount = rest.startsWith(' times', digits[0].length);
    return isCount ? null : {number: digits[1], length: digits[0].length};
  }
  const [both, first, second] = SPELLED.exec(rest) ?? [];
  if (!both || PRONOUN.test(rest)) {
    return null;
  }
  const compound =
    /ty$/i.test(first) && second && readNumber((first + second).toLowerCase());
  const number = compound || readNumber(first.toLowerCase());
  const length = compound ? both.length : first.length + 1;
  return number ? {number, length} : null;
}

function readMention(text, {0: written, index: start}, finder) {
  const word = written.toLowerCase();
  const wordEnd = start + written.length;
  if (isUnnumbered(word)) {
    return {name: word, kind: word, start, end: wordEnd};
  }
  const singular = finder.isKind(word) ? word : word.replace(/s$/, '');
  const kind = spellOutKind(singular);
  if (!isKind(kind) && !finder.isKind(kind)) {
    return null;
  }
  const before = text.slice(Math.max(0, start - REACH), start);
  const hasDot = kind !== singular && text[wordEnd] === '.';
  const numberStart = wordEnd + (hasDot ? 1 : 0);
  const after = readNumberAfter(text.slice(numberStart, numberStart + REACH));
  const isPronoun = text.startsWith(' I ', numberStart) && ARTICLE.test(before);
  if (after && !isPronoun && !DETERMINER.test(before)) {
    const name = `${kind} ${after.number}`;
    const end = numberStart + after.length;
    const [more = ''] =
      (singular === word ? SECOND_NUMBER : MORE_NUMBERS).exec(
        text.slice(end, end + REACH),
      ) ?? [];
    const isSeveral = more !== '' || singular !== word;
    const isKnown = finder.isKind(kind) || finder.all(name).length > 0;
    return isKnown && {name, kind, start, end: end + more.length, isSeveral};
  }
  const ordinal = word === 'chapter' && ORDINAL.exec(before);
  if (!ordinal) {
    return null;
  }
  const number = ordinal[2] ?? ORDINALS.indexOf(ordinal[1].toLowerCase()) + 1;
  const name = `chapter ${number}`;
  return {name, kind, start: start - ordinal[0].length, end: wordEnd};
}

// "Part 2, Chapter 1" and "Chapter 1 of Part 2" each name one section.
function nest(first, second, text) {
  if (first.isNested || first.kind === second.kind) {
    return null;
  }
  const between = text.slice(first.end, second.start);
  const isChapterFirst = first.kind === 'chapter';
  const [outer, inner] = isChapterFirst ? [second, first] : [first, second];
  const isOne = isChapterFirst
    ? GROUP_KINDS.includes(second.kind) && BEFORE_GROUP.test(between)
    : BETWEEN_NAMES.test(between);
  return isOne ? {...inner, name: `${outer.name} ${inner.name}`} : null;
}

// Where a text names sections by number: `{name, kind, start, end, isSeveral}`.
// "Chapters 11-13" is one mention, named after the first.
export function findMentions(text, finder) {
  const mentions = [];
  for (const word of text.matchAll(WORD)) {
    const mention = readMention(text, word, finder);
    const last = mentions.at(-1);
    const nested = mention && last && nest(last, mention, text);
    if (nested) {
      const {start} = last;
      Object.assign(last, nested, {start, end: mention.end, isNested: true});
    } else if (mention) {
      mentions.push(mention);
    }
  }
  return mentions;
}

export const opensWith = (text, mention) =>
  mention.start <= 3 && !/[\p{L}\p{N}]/u.test(text.slice(0, mention.start));
