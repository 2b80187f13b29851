import {normalize} from '../../rules/text';
import {readNumeral} from '../numerals';

const KINDS = new Map([
  ['ch', 'chapter'],
  ['chap', 'chapter'],
  ['chp', 'chapter'],
  ['chpt', 'chapter'],
  ['pt', 'part'],
  ['sc', 'scene'],
  ['sec', 'section'],
  ['ep', 'episode'],
]);
const KIND_WORDS = [...KINDS.keys(), ...KINDS.values(), 'act', 'book'];
// Chapters may start again at 1 in each of these.
export const GROUP_KINDS = ['part', 'act', 'book', 'volume', 'episode'];
const UNNUMBERED =
  /^(?:prologue|epilogue|interlude|afterword|foreword|preface)$/;

const TOKEN = /\d+(?:\.\d+)*[a-z]?(?![a-z\d])|[\p{L}\p{M}]+|\p{N}+/gu;
const AFTER_TENS = /\b([a-z]+ty)[- ]([a-z]+)\b/g;

export const isKind = word => KIND_WORDS.includes(word.toLowerCase());

export const spellOutKind = word => KINDS.get(word) ?? word;

export const isUnnumbered = word => UNNUMBERED.test(word);

// The number that a token spells, in digits, if it spells one.
export const readNumber = (token = '') =>
  /^\d/.test(token)
    ? token.replace(/^0+(?=\d)/, '')
    : readNumeral(token)?.toString();

// A name's words in one spelling: "**CH. VII:**" gives ['chapter', '7'].
export function keyWords(name) {
  const tokens =
    normalize(name, 'NFKC')
      .toLowerCase()
      .replace(AFTER_TENS, (both, tens, units) =>
        readNumeral(both) ? tens + units : both,
      )
      .match(TOKEN) ?? [];
  return tokens.map((token, index) => {
    const isNumbered =
      /^\d/.test(token) || (index > 0 && isKind(tokens[index - 1]));
    return (isNumbered && readNumber(token)) || spellOutKind(token);
  });
}

// "7 The Storm" and "VII. The Storm" are numbered; "One Last Thing" is not.
const OPENS_WITH_NUMBER = /^(?:\d|[a-z-]+(?:$|[.:)]| [-–—]))/i;
// A screenplay numbers its scenes.
const SLUG_LINE = /^(?:int|ext) /;

// What a section answers to: its whole name, then its number or title alone.
// A bare number is least sure, since "3 Days Later" has one too.
export function sectionKeys(name) {
  const words = keyWords(name);
  const whole = words.join(' ');
  const bareNumber = OPENS_WITH_NUMBER.test(name) && readNumber(words[0]);
  if (bareNumber) {
    const title = words.slice(1).join(' ');
    const kinds = SLUG_LINE.test(title) ? ['scene'] : ['chapter', 'section'];
    const labels = kinds.map(kind => `${kind} ${bareNumber}`);
    const guesses = [title, ...labels];
    return {whole, guessedKind: kinds[0], parts: [], guesses};
  }
  if (/^\d/.test(words[1] ?? '')) {
    const parts = [words.slice(0, 2).join(' '), words.slice(2).join(' ')];
    return {whole, kind: words[0], parts, guesses: []};
  }
  const parts = isUnnumbered(words[0])
    ? [words[0], words.slice(1).join(' ')]
    : [];
  return {whole, parts, guesses: []};
}
