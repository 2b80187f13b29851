import fc from 'fast-check';
import range from 'lodash/range';
import {missingSections} from '../../src/intake/missing_sections';
import {readNumeral, writeNumeral} from '../../src/intake/numerals';
import {nextNumber, renumber} from '../../src/intake/renumber';

const list = text => text.split(' | ');
const chapters = (from, to) => range(from, to + 1).map(n => `Chapter ${n}`);

test.each([
  [
    'Chapter 1 | Chapter 2 | Chapter 2: New | Chapter 3',
    'Chapter 1 | Chapter 2 | Chapter 3: New | Chapter 4',
  ],
  ['Chapter 2 | Ch. 3 | CHAPTER 5', 'Chapter 1 | Ch. 2 | CHAPTER 3'],
  [
    'Prologue | 3. Rain | 1. Sun | Interlude | 2. 1066',
    'Prologue | 1. Rain | 2. Sun | Interlude | 3. 1066',
  ],
  ['1 | 1987 | 3 | 1988 | 4', '1 | 1987 | 2 | 1988 | 3'],
  [
    '1. Sun | 101 | 3 Days Later | 4. Rain',
    '1. Sun | 101 | 3 Days Later | 2. Rain',
  ],
  ['1 Sun | 3 (Rain) | 4 Snow', '1 Sun | 2 (Rain) | 3 Snow'],
  [
    'Chapter Twenty | Chapter Twenty | CHAPTER TWENTY-ONE: Ice | chapter twenty two',
    'Chapter Twenty | Chapter Twenty-One | CHAPTER TWENTY-TWO: Ice | chapter twenty-three',
  ],
  ['One | Three | One Last Thing | Four', 'One | Two | One Last Thing | Three'],
  [
    'I. Sun | IV. Rain | I, Myself | v. Snow',
    'I. Sun | II. Rain | I, Myself | iii. Snow',
  ],
  ['Track 08 | Track 10 | Track 11', 'Track 08 | Track 09 | Track 10'],
  ['Chapter 0 | Chapter 2', 'Chapter 0 | Chapter 1'],
  [
    'Chapter 1 | Chapter 1b | Chapter 2 | Chapter 2.5 | Chapter 3',
    chapters(1, 5).join(' | '),
  ],
  [
    'Kapitel 1 | Kapitel 3 | 第1章 | 第3章',
    'Kapitel 1 | Kapitel 2 | 第1章 | 第2章',
  ],
  [
    'Part I | 1 | 2 | 3 | 3 | Part III | 2 | 3',
    'Part I | 1 | 2 | 3 | 4 | Part II | 1 | 2',
  ],
  [
    'Part I | 1 | 2 | 3 | Part II | 3 | 4 | 5',
    'Part I | 1 | 2 | 3 | Part II | 4 | 5 | 6',
  ],
  ['Part I | 2 | Part II | 1 | 3 | 4', 'Part I | 1 | Part II | 2 | 3 | 4'],
  [
    'Winter | 1 | 2 | 3 | Summer | 3 | 1 | Aside | 2',
    'Winter | 1 | 2 | 3 | Summer | 1 | 2 | Aside | 3',
  ],
  [
    'Part 1 | 1 | 2 | Part 1 | 3 | 4 | Part 2 | 5',
    'Part 1 | 1 | 2 | Part 2 | 3 | 4 | Part 3 | 5',
  ],
  ['1 | 2 | 4 | 1 | 2 | 2', '1 | 2 | 3 | 1 | 2 | 3'],
  [
    'Act I, Scene 1 | Act I, Scene 3 | Act II, Scene 1 | Act II, Scene 1',
    'Act I, Scene 1 | Act I, Scene 2 | Act II, Scene 1 | Act II, Scene 2',
  ],
  [
    '1.1 Aim | 1.3 Plan | 2.1 Data | 2.1 Tools',
    '1.1 Aim | 1.2 Plan | 2.1 Data | 2.2 Tools',
  ],
  [
    'Chapter 1 | Chapter 3, part 1 | Chapter 3, part 2 | Chapter 4',
    'Chapter 1 | Chapter 2, part 1 | Chapter 2, part 2 | Chapter 3',
  ],
])('renumbers %s', (before, after) => {
  expect(renumber(list(before))).toEqual(list(after));
  expect(renumber(list(after))).toEqual(list(after));
});

test.each([
  '1987 | 1989 | 1988',
  'Summer 1987 | Summer 1989 | Summer 1990',
  'Day 1 | Day 3 | Day 4 | 2 March | 4 March | 5 March',
  'Room 101 | Catch 22 | 3 Days Later | 5 Minutes',
  'The Two Towers | The Three Sisters | The Four Winds',
  '9:15 | 9:40 | 11:00 | 1st Light | 3rd Light',
  'Chapter 13 | Chapter 14 | Chapter 15',
  '1a | 1b | 2a',
  'constructor 1 | *** | One-Eyed Jack',
])('leaves %s', names => expect(renumber(list(names))).toEqual(list(names)));

test('the writer decides where counting starts', () => {
  expect(renumber(chapters(13, 14), true)).toEqual(chapters(1, 2));
  expect(renumber(list('Draft 2 | Draft 4'), false)).toEqual(
    list('Draft 2 | Draft 3'),
  );
});

test('any order of chapters is counted again in each notation, titles intact', () => {
  fc.assert(
    fc.property(
      fc.shuffledSubarray(range(1, 140), {minLength: 2}),
      fc.constantFrom('1', 'One', 'ONE', 'one', 'I', 'i'),
      fc.constantFrom('Chapter ', ''),
      (numbers, model, label) => {
        const name = (number, title) =>
          `${label}${writeNumeral(number, model)}. Room ${title}`;
        expect(
          renumber(
            numbers.map(n => name(n, n)),
            true,
          ),
        ).toEqual(numbers.map((n, at) => name(at + 1, n)));
      },
    ),
    {seed: 7, numRuns: 60},
  );
});

test('numerals are read and written', () => {
  expect(['xlix', 'One Hundred and Two', 'mix'].map(readNumeral)).toEqual([
    49,
    102,
    undefined,
  ]);
  expect(writeNumeral(114, 'X')).toBe('CXIV');
  expect(writeNumeral(42, 'Twenty-one')).toBe('Forty-two');
});

test.each([
  [[], 1],
  [['Draft 2'], 3],
  [['Rough', 'Draft Five', 'Spring 2026'], 6],
  [['Rough', 'Final'], 3],
])('after %j comes %i', (names, number) =>
  expect(nextNumber(names)).toBe(number),
);

describe('a list over existing sections', () => {
  const missing = (names, existing) =>
    missingSections(list(names), list(existing)).map(
      ({name, index}) => `${name} @${index}`,
    );

  test('adds only the new chapter, before the epilogue', () => {
    expect(
      missingSections(chapters(1, 31), [...chapters(1, 30), 'Epilogue']),
    ).toEqual([{name: 'Chapter 31', index: 30}]);
  });

  test.each([
    [
      'CHAPTER ONE | Ch. 2: Rain | 3',
      'Chapter 1: Sun | Chapter 2 | Chapter 3',
      [],
    ],
    [
      'Prologue | 1. Sun | 2. Hail | 3. Rain',
      '1. Sun | 2. Rain',
      ['Prologue @0', '2. Hail @1'],
    ],
    ['Aside | Sun | Aside | ***', 'Aside | Sun | ***', ['Aside @2']],
    [
      'Part Two | Chapter 1',
      'Part One | Chapter 1',
      ['Part Two @2', 'Chapter 1 @2'],
    ],
    [
      'Part 1 | 1 | 2 | Part 2 | 1 | 2',
      'Part I | 1 | Part II | 1 | 2',
      ['2 @2'],
    ],
  ])('%s over %s', (names, existing, expected) =>
    expect(missing(names, existing)).toEqual(expected),
  );
});
