import fc from 'fast-check';
import countBy from 'lodash/countBy';
import {LIMITS} from '../../src/rules/limits';
import {isStorable, textLength} from '../../src/rules/text';
import {hasTooManyRows, pasteRemarks} from '../../src/intake/paste/read_paste';
import {readNamed} from '../support/pastes';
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

const MARKER = /^(?:>|(?:--?|[*+•–]|1[.)]|\(?[a-z]\)|\(1\))\s)/;
const NUMBERING = /(?<!\S)(?:\d{1,3}\.|\(?(?:\d{1,3}|[a-z]|[ivx]+)\))(?!\S)/g;
const wordsOf = text => text.match(/[\p{L}\p{N}]+/gu) ?? [];

// The words of a paste, list numbers aside, that its reading has too few of.
function lostWords(text, {remarks}) {
  const kept = countBy(remarks.flatMap(Object.values).flatMap(wordsOf));
  const pasted = countBy(wordsOf(text.normalize('NFC').replace(NUMBERING, '')));
  return Object.keys(pasted).filter(word => !(kept[word] >= pasted[word]));
}

(works.length > 0 ? describe : describe.skip)('real reviews', () => {
  const reviews = works.flatMap(work => {
    const sections = work.sections.map(name => ({id: name, name}));
    return work.feedback.map(({text}) => ({
      text,
      sections,
      read: pasteRemarks(text, {sections}),
    }));
  });
  const summaries = reviews.flatMap(({read}) =>
    read.remarks.filter(line => !line.aside).map(line => line.summary),
  );

  test('lose no word', () => {
    for (const {text, read} of reviews) {
      expect(lostWords(text, read)).toEqual([]);
    }
  });

  test('keep no list marker', () => {
    expect(summaries.filter(summary => MARKER.test(summary))).toEqual([]);
  });

  test('leave at most 5% of lines too long', () => {
    const long = summaries.filter(line => textLength(line) > LIMITS.summary);
    expect(long.length / summaries.length).toBeLessThanOrEqual(0.05);
  });
});

const ROWS = [
  'Hi all,',
  'Hello! Done at last.',
  'Thanks,',
  'Reader A',
  '--',
  '-----',
  'Sent from my phone',
  'P.S. Lunch soon',
  'a@example.com',
  'From: Reader A <a@example.com>',
  'Subject: Fwd: book',
  '---- Forwarded message ----',
  'On 2 May 2026, Reader B wrote:',
  'Which chapter dragged?',
  'Did you cry?',
  'Yes',
  'Chapter 7',
  'Notes on ch 7',
  'Part 2',
  'Ch 9: flat',
  'Characters:',
  'Overall: fine',
  'p. 12',
  'The middle third sags, and I kept losing track of who knew',
  'The dog is a delight.',
  '[02/05/2026, 10:00] Reader A: slow start',
  '[02/05/2026, 10:01] Reader B: why?',
  'Reader B 9:14 PM',
  'Chapter\tPage\tNote',
  'Ch 7\t12\ttoo wet',
  '| Tempête | too long |',
];

test('a paste of far more rows than a feedback holds is known at once', () => {
  expect(hasTooManyRows('a\n'.repeat(10_001))).toBe(true);
  expect(hasTooManyRows('Ch 1. '.repeat(30_000))).toBe(true);
  expect(hasTooManyRows('a\n\n\n\n\n'.repeat(10_000))).toBe(false);
});

test.each([
  ['combining marks', '\u0323\u0301'],
  ['line breaks', '\n'],
  ['spaces', ' '],
  ['dots', '.'],
  ['digits', '1'],
  ['quote marks', '>'],
])('a long run of %s is read', (_name, unit) => {
  const {remarks} = pasteRemarks(`Odd${unit.repeat(90_000)}name`);
  expect(remarks.at(-1).summary.slice(-4)).toBe('name');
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
        expect(lostWords(text, pasteRemarks(text, {sections}))).toEqual([]);
      }),
      options,
    );
  });

  test('loses no word of a mail', () => {
    const row = fc.tuple(
      fc.constantFrom('', '', '', '\n', '> ', '>> ', '- '),
      fc.constantFrom(...ROWS),
    );
    const paste = fc
      .array(row, {maxLength: 14, size: 'max'})
      .map(rows => rows.map(parts => parts.join('')).join('\n'));
    fc.assert(
      fc.property(paste, text => {
        const read = pasteRemarks(text, {sections, hasNoSpeakers: true});
        expect(lostWords(text, read)).toEqual([]);
      }),
      {...options, numRuns: 1000},
    );
  });

  test('reads the same however it is typed', () => {
    fc.assert(
      fc.property(email, fc.constantFrom(...RETYPINGS), (text, [, retype]) => {
        expect(pasteRemarks(retype(text), {sections})).toEqual(
          pasteRemarks(text, {sections}),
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
        for (const {summary} of readNamed(text, [name]).lines) {
          expect(summary).toMatch(/^\S(?:.*\S)?$/);
          expect(isStorable(summary)).toBe(true);
        }
      }),
      options,
    );
  });
});
