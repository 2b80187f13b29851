import capitalize from 'lodash/capitalize';
import range from 'lodash/range';
import {LIMITS} from '../../rules/limits';
import {
  GROUP_KINDS,
  isKind,
  isUnnumbered,
  readNumber,
  spellOutKind,
} from './section_keys';

const WORD = /\p{L}+/gu;
const REACH = 40;
const NUMERALS = [
  /^ ?#?(\d{1,4}(?:\.\d{1,3})*[a-z]?)(?![\p{L}\d%])/iu,
  /^ ?([a-z]+ty[- ][a-z]+)/i,
  /^ ?([a-z]+)\b/i,
];
// A further number that is a score or a count: "ch 7 - 8/10", "ch 9 and 10 more".
const COUNTED =
  /^(?:[/:]\d| (?:times|pages|lines|stars|years|more|others?)\b(?! \d))/;
// Between two numbers: the sign of a run or of a list, and perhaps "chapter".
const JOINT =
  /^(?:( ?[-–—] ?| to | through | thru )|,? (?:and|or) | ?[,&+] ?)(?:ch(?:ap(?:ter)?)?\.?(?=[ \d]))?/i;
// After these, a number may as well begin a remark: "Ch 3 - 4 people talk".
const LOOSE_JOINT = /^(?:,(?! and)| [-–—])/;
const ENDS_NUMBER = /^(?:$|[,:;.)]| ?[-–—&(]| and )/;
const TITLE =
  /^[ ,.:–—-]+[("“]?((?:\p{L}|\d{4})[^,.:;?()"”–—]*?)(?:[)"”]|(?=$|[,.:;?]| [-–—(]))/u;

// "every chapter two people argue" and "the part I liked" count no chapter.
const DETERMINER = /\b(?:each|every|a|per|this|next|last|one) $/i;
const PRONOUN = /^ I(?:['’]| (?!is |has )\p{Ll})|^ i\b./u;

const ORDINALS = `first second third fourth fifth sixth seventh eighth ninth
  tenth eleventh twelfth`.split(/\s+/);
const ORDINAL = new RegExp(
  `(?:^|\\bthe )(?:(${ORDINALS.join('|')})|(\\d{1,3})(?:st|nd|rd|th)) $`,
  'i',
);

// The number at `start`, in digits or words, as `{number, end, isSpelled}`,
// if there is one.
function numberAt(text, start) {
  const rest = text.slice(start, start + REACH);
  const [written, numeral] =
    NUMERALS.map(pattern => pattern.exec(rest) ?? []).find(match =>
      readNumber(match[1]),
    ) ?? [];
  const isNumber =
    written &&
    !PRONOUN.test(rest) &&
    !rest.startsWith(' times', written.length);
  const isSpelled = !/^\d/.test(numeral);
  return (
    isNumber && {
      number: readNumber(numeral),
      end: start + written.length,
      isSpelled,
    }
  );
}

// The number that is joined to the `last`, if any. With `from`, it ends a run.
function numberAfter(text, last, {isPlural, isMove}) {
  const [joint, run] = JOINT.exec(text.slice(last.end, last.end + REACH)) ?? [];
  const next = joint && numberAt(text, last.end + joint.length);
  if (next?.isSpelled !== last.isSpelled) {
    return null;
  }
  const after = text.slice(next.end, next.end + REACH);
  const step = next.number - last.number;
  const isRun = run && !(isMove && run === ' to ');
  const isSure =
    !COUNTED.test(after) &&
    (isPlural || !LOOSE_JOINT.test(joint) || ENDS_NUMBER.test(after)) &&
    (!(isRun || next.isSpelled) || (step > 0 && step < LIMITS.sectionsAtOnce));
  return isSure && {...next, from: isRun && Math.floor(last.number) + 1};
}

const nameOf = (kind, number = '') => `${capitalize(kind)} ${number}`.trim();

// "the third chapter"
function readOrdinal(before) {
  const [written, spelled, digits] = ORDINAL.exec(before) ?? [];
  return (
    written && {
      length: written.length,
      number: digits ?? ORDINALS.indexOf(spelled.toLowerCase()) + 1,
    }
  );
}

// A section's title right after a number, as `{name, end}`. It outranks the
// number, since chapters are renumbered more often than retitled. Where the text
// goes on, "Anna" or "the storm" may be no title.
function titleAt(text, start, finder) {
  const rest = text.slice(start, start + LIMITS.sectionName + REACH);
  const [written, name = ''] = TITLE.exec(rest) ?? [];
  const isLast =
    written && /^[:\s]*(?:\(.*\))?$/.test(rest.slice(written.length));
  const isSure = isLast || (/^\p{Lu}.* /u.test(name) && !rest.startsWith('.'));
  return (
    isSure &&
    finder.all(name).length === 1 && {name, end: start + written.length}
  );
}

function readMention(text, {0: written, index: start}, finder) {
  const word = written.toLowerCase();
  const end = start + written.length;
  const singular = finder.isKind(word) ? word : word.replace(/s$/, '');
  const kind = spellOutKind(singular);
  if (!isKind(kind) && !finder.isKind(kind)) {
    return isUnnumbered(word) && {name: nameOf(word), kind, start, end};
  }
  const before = text.slice(Math.max(0, start - REACH), start);
  const first = numberAt(
    text,
    end + Number(kind !== singular && text[end] === '.'),
  );
  if (!first || DETERMINER.test(before)) {
    const {length, number} = (word === 'chapter' && readOrdinal(before)) || {};
    return (
      number && {name: nameOf(kind, number), kind, start: start - length, end}
    );
  }
  const how = {isPlural: singular !== word, isMove: /\bmov/i.test(before)};
  const more = [];
  for (let next = first; (next = numberAfter(text, next, how));) {
    more.push(next);
  }
  const name = nameOf(kind, first.number);
  const titled =
    more.length === 0 &&
    !GROUP_KINDS.includes(kind) &&
    titleAt(text, first.end, finder);
  const isKnown = finder.isKind(kind) || finder.all(name).length > 0;
  return (
    isKnown && {
      name,
      kind,
      more,
      start,
      end: (more.at(-1) ?? first).end,
      ...titled,
    }
  );
}

// Each section that a mention names: three, for "Chapters 11-13".
export const namesOf = ({name, kind, more = []}) => [
  name,
  ...more
    .flatMap(({from, number}) => [...(from ? range(from, number) : []), number])
    .map(number => nameOf(kind, number)),
];

// Where a text names sections by number, each `{name, kind, start, end}`. A
// mention of several has the name of the first.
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
