import fc from 'fast-check';
import {LIMITS} from '../../src/rules/limits';
import {isStorable, textLength} from '../../src/rules/text';
import {splitIntoPoints} from '../../src/intake/paste/points';
import {works} from '../support/shared_works';

const quote = (text, prefix) => text.replace(/^/gm, prefix);
const RETYPINGS = Object.entries({
  'Windows line ends': text => text.replaceAll('\n', '\r\n'),
  'old Mac line ends': text => text.replaceAll('\n', '\r'),
  'line separators': text => text.replaceAll('\n', '\u2028'),
  'non-breaking spaces': text => text.replaceAll(' ', '\u00a0'),
  'thin and wide spaces': text => text.replaceAll(' ', '\u202f\u3000'),
  tabs: text => text.replaceAll(' ', '\t'),
  'a byte order mark': text => `\ufeff${text}`,
  'combining accents': text => text.normalize('NFD'),
  quoting: text => quote(text, '> '),
  'nested quoting': text => quote(text, '> >>'),
});

const MARKER = /^(?:>|(?:--?|[*+•–]|\d{1,3}[.)]|\(?[a-z]\)|\(\d+\))\s)/;
const NUMBERING = /(?<!\S)(?:\d{1,3}\.|\(?(?:\d{1,3}|[a-z]|[ivx]+)\))(?!\S)/g;
const wordsOf = text =>
  text.replace(NUMBERING, '').match(/[\p{L}\p{N}]+/gu) ?? [];
const keptWords = points => points.flatMap(point => wordsOf(point.summary));

(works.length > 0 ? describe : describe.skip)('real reviews', () => {
  const reviews = works.flatMap(work => {
    const sections = work.sections.map(name => ({id: name, name}));
    return work.feedback.map(({text}) => ({
      text,
      sections,
      points: splitIntoPoints(text, sections),
    }));
  });
  const summaries = reviews.flatMap(({points}) => points.map(p => p.summary));

  test('lose no word', () => {
    for (const {text, points} of reviews) {
      expect(keptWords(points)).toEqual(wordsOf(text.normalize('NFC')));
    }
  });

  test('keep no list marker', () => {
    expect(summaries.filter(summary => MARKER.test(summary))).toEqual([]);
  });

  test('leave at most 5% of lines too long', () => {
    const long = summaries.filter(line => textLength(line) > LIMITS.summary);
    expect(long.length / summaries.length).toBeLessThanOrEqual(0.05);
  });

  test.each(RETYPINGS)('read the same with %s', (_name, retype) => {
    for (const {text, sections, points} of reviews) {
      expect(splitIntoPoints(retype(text), sections)).toEqual(points);
    }
  });
});

describe('generated text', () => {
  const options = {seed: 7, numRuns: 300};
  const sections = [{id: 'storm', name: 'Chapter 7: Tempête'}];
  const piece = fc.constantFrom(
    ...'slow Zoë 好。 لماذا؟ end. Why? Mr. e.g. 3.5 1984 😀 ... " ( )'.split(
      ' ',
    ),
    ...'- * • > 1. (a) 2) Chapter 7 Ch : Tempête \n \n \n\n'.split(' '),
    'and so it goes on and on for a good part of the line',
  );
  const email = fc
    .array(piece, {maxLength: 150, size: 'max'})
    .map(pieces => pieces.join(' '));

  test('loses no word', () => {
    fc.assert(
      fc.property(email, text => {
        expect(keptWords(splitIntoPoints(text, []))).toEqual(wordsOf(text));
      }),
      options,
    );
  });

  test('reads the same however it is typed', () => {
    fc.assert(
      fc.property(email, fc.constantFrom(...RETYPINGS), (text, [, retype]) => {
        expect(splitIntoPoints(retype(text), sections)).toEqual(
          splitIntoPoints(text, sections),
        );
      }),
      options,
    );
  });

  test('of any characters gives lines that can be stored', () => {
    const unit = fc.oneof(
      piece,
      fc.string({unit: 'binary'}),
      fc.constantFrom('\0', '\ud83d', ' '),
    );
    const anything = fc.string({unit, maxLength: 100, size: 'max'});
    fc.assert(
      fc.property(anything, anything, (text, name) => {
        for (const {summary} of splitIntoPoints(text, [{id: 'any', name}])) {
          expect(summary).toMatch(/^\S(?:.*\S)?$/);
          expect(isStorable(summary)).toBe(true);
        }
      }),
      options,
    );
  });
});
