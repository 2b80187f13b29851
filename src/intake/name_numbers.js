import {notationOf, readNumeral} from './numerals';
import {isKind, keyWords} from './paste/section_keys';

// The word or sign before a number: "Chapter ", "Ch. ", "Take #", "§".
const LABEL = /^(?:\p{L}+\.?\s*#?|[#§]\s*)/u;
const MORE_KINDS = ['draft', 'track', 'volume'];
// In "March 3" and "Day 40" the number is a fact.
const CALENDAR =
  /^\s*(?:day|night|week|month|year|age|january|february|march|april|may|june|july|august|september|october|november|december)\b/i;

// A tail is the "b" of "7b", the ".5" of "7.5" or the "-8" of "7-8".
const DIGITS = /^(\d{1,6})((?:[.–-]\d{1,3}|[a-zA-Z])(?![\p{L}\d]))?/u;
const WORDS = /^[a-z]+(?:[ -][a-z]+){0,4}/i;
// "1st", "One-Eyed", "I’m" and "9:15" don't open with a number.
const RUNS_ON = /^(?:-?[\p{Ll}\p{Lu}]|['’\d]|[.,:/]\d)/u;
// What follows the number in "5", "5. Salt", "5 – Salt" and "第5章".
const CLOSES = /^(?:$|\p{Lo}|\s*[^\p{L}\p{N}\s,])/u;
const SEPARATOR = /^[\s,.:;–—-]+/;

function findNumeral(text) {
  const [, digits, tail = ''] = DIGITS.exec(text) ?? [];
  if (digits) {
    return {numeral: digits, number: Number(digits), tail};
  }
  let numeral = WORDS.exec(text)?.[0] ?? '';
  while (numeral && !readNumeral(numeral)) {
    numeral = numeral.replace(/[ -]?[a-z]+$/i, '');
  }
  return numeral ? {numeral, number: readNumeral(numeral), tail} : null;
}

function numberAt(name, start) {
  const found = findNumeral(name.slice(start));
  const rest =
    found && name.slice(start + found.numeral.length + found.tail.length);
  return found && !RUNS_ON.test(rest)
    ? {...found, start, rest, isClosed: CLOSES.test(rest)}
    : null;
}

function bareNumber(name) {
  const found = numberAt(name, 0);
  const notation = found && notationOf(found.numeral);
  const isNumber =
    found &&
    (found.isClosed || (notation === 'digits' && !CALENDAR.test(found.rest)));
  return isNumber
    ? {
        ...found,
        label: '',
        series: notation,
        isSure: found.isClosed && found.rest !== '',
      }
    : null;
}

function labelledNumber(name, from) {
  const [written] = LABEL.exec(name.slice(from)) ?? [];
  const found = written && numberAt(name, from + written.length);
  if (!found || CALENDAR.test(written)) {
    return null;
  }
  const label = keyWords(written)[0] ?? written.trim();
  const isSure = isKind(label) || MORE_KINDS.includes(label);
  return isSure || found.isClosed
    ? {...found, label, series: label, isSure, isClosed: true}
    : null;
}

// The second number of "Act I, Scene 2" or of "3.2".
function innerNumber(name, outer) {
  if (outer.tail.startsWith('.')) {
    const found = numberAt(name, outer.start + outer.numeral.length + 1);
    return {...found, series: '.', isSure: true, isClosed: true};
  }
  const [separator = ''] = SEPARATOR.exec(outer.rest) ?? [];
  const from = name.length - outer.rest.length + separator.length;
  const inner = labelledNumber(name, from);
  return inner?.isSure ? inner : null;
}

// The number that a name opens with, or null. It is `numeral` and `tail` from
// `start` on, and `rest` follows. Names of one `series` count together. Without
// `isSure` it may be a title, as "101" or "Catch 22" can be.
export function numberIn(name) {
  const outer = bareNumber(name) ?? labelledNumber(name, 0);
  return outer && {...outer, inner: innerNumber(name, outer)};
}
