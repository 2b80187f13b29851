import {fileRemarks} from '../../src/intake/filing';
import {pasteRemarks} from '../../src/intake/paste/read_paste';
import {readNamed} from '../support/pastes';

const read = (text, ...names) =>
  readNamed(text, ['Opening', ...names]).lines.map(line => [
    line.place,
    line.summary,
  ]);

// What becomes of a line that stands between two notes on the opening.
const between = (line, ...names) =>
  read(`Opening\nGood\n${line}\nSlow`, ...names).slice(1);

const TITLED = ['Chapter 7: The Storm', '7. The Storm', 'VII. The Storm'];
const WRAPPED = 'The middle third sags, and I lost track of the plot in';

describe.each(['Chapter Seven', '7', ...TITLED])(
  'a section called %s',
  name => {
    test.each([
      'Chapter 7',
      'ch. 7:',
      'Ch7',
      'CHAPTER SEVEN',
      'Chapter VII',
      '## Chapter 7',
      '**Chapter 7**',
      '**Chapter 7:**',
      'Chapter 07',
      '- Chapter 7',
      '=== Chapter 7 ===',
      '📖 Chapter 7',
      'Part 2, Chapter 7',
      'Notes on chapter 7:',
      'Chapter 7 The Return',
      'My thoughts about chapter seven',
      'Now back to chapter 7!',
      'Re: ch. 7 (cont.)',
      'Chapter 7 typos',
      'Chapter 7, pages 80-95',
      'The seventh chapter',
    ])('is named by %s', heading => {
      expect(between(heading, name, 'Chapter 17')).toEqual([[name, 'Slow']]);
    });

    test.each([
      'Ch 7: too slow',
      'Ch. 7 - too slow',
      'Chapter 7—too slow',
      'Chapter 7. Too slow.',
      'Ch 7, p. 112: typo',
      'Ch7 p.82 typo',
      'Ch 7, the dinner scene: too long',
      'Chapter 7: 8/10',
      'Ch 7: Dull',
    ])('is the label of %s, which ends the heading above', line => {
      expect(between(line, name)).toEqual([
        [name, line],
        [null, 'Slow'],
      ]);
    });
  },
);

test.each([...TITLED, 'The Storm'])('%s is named by its title', name => {
  for (const heading of [
    'The Storm',
    '7. The Storm',
    'Ch. 7 – the storm',
    'Notes on the storm',
  ]) {
    expect(between(heading, name)).toEqual([[name, 'Slow']]);
  }
});

test.each([
  ['Chapter Twenty-One', 'Chapter 21'],
  ['Act II, Scene iii', 'Act 2 Scene 3'],
  ['KAPITEL 07', 'Kapitel 7'],
  ['Zoe\u0308’s war', "Zoë's War"],
  ['Why me?', 'Why Me?'],
  ['第七章：', '第七章'],
])('%s names %s', (heading, name) => {
  expect(between(heading, name, 'Chapter 20')).toEqual([[name, 'Slow']]);
});

test('an ordinal is not read as its first digit', () => {
  expect(between('Chapter 1', '1. Dawn', '12th Night')).toEqual([
    ['1. Dawn', 'Slow'],
  ]);
});

test('a whole name outranks a part of another', () => {
  expect(between('Chapter 3', '3 Days Later', 'Chapter 3: Home')).toEqual([
    ['Chapter 3: Home', 'Slow'],
  ]);
});

test.each([
  [
    'Chapter 7',
    ['Chapter 17', 'Part 7', 'Chapter 7.5', 'Chapter 7a'],
    '+Chapter 7',
  ],
  ['Part 7', ['Chapter 7', '7. The Storm'], '+Part 7'],
  ['CH. 31', ['Chapter 3'], '+Chapter 31'],
  ['Notes on ch 31', ['Chapter 3'], '+Chapter 31'],
  ['Chapter 31: Aftermath', ['Chapter 3'], '+Chapter 31: Aftermath'],
  ['Epilogue', ['Chapter 7'], '+Epilogue'],
  ['Chapters 7-9', ['Ch 7', 'Ch 8'], 'Ch 7; Ch 8; +Chapter 9'],
  ['Chapter 2: Low Tide', ['2. Salt', '3. Low Tide'], '3. Low Tide'],
  ['Sc. 5a', ['5. INT. CAR', '5A. EXT. ROAD'], '5A. EXT. ROAD'],
  ['Chapter 7', ['Chapter 7: Dawn', 'Chapter 7: Dusk'], null],
  ['Anna', ['1. Anna', '3. Anna'], null],
])('%s, among %j, is no note and means %s', (line, names, place) => {
  expect(between(line, ...names)).toEqual([[place, 'Slow']]);
});

test.each(['Chapter 7 (3/5)', 'Chapter 7 👍', '## Chapter 7: too slow'])(
  '%s is a heading and a note',
  line => {
    expect(between(line, '7').map(([place]) => place)).toEqual(['7', '7']);
  },
);

test.each([
  ['Ch 3: slow\nI skimmed.\n\nOdd title.', [3, 3, 0]],
  ['Ch 3: slow\n- the dog\nOdd title.', [3, 3, 0]],
  ['- Ch 3: slow\n  - the dog\n- Odd title', [3, 3, 0]],
  ['Chapter 2\n- Ch 3: typo\n- the dog', [3, 2]],
  ['Chapter 2\nCh 2: slow\n\nThe dog is odd.', [2, 2]],
  ['Chapter 2\nGood.\n\nChapter 3 musings\nThe dog is odd.', [2, 3, 3]],
  ['2 - hooked\n7 - who?\n14: best bit', [2, 7, 14]],
  ['1 - hooked\n2 - who?\n3 - best bit', [0, 0, 0]],
  ['12 - teh\n47 - comma', [0, 0]],
  ['Typos by page\n3 - teh\n12 - comma', [0, 0, 0]],
])('the labels of %j reach %j', (text, numbers) => {
  expect(readNamed(text).lines.map(line => line.place)).toEqual(
    numbers.map(number => (number ? `Chapter ${number}` : null)),
  );
});

test.each([
  ['Chapters 2–4: slow', [2, 3, 4]],
  ['ch 3 and 17 repeat', [3, 17]],
  ['8-10 - skimmed', [8, 9, 10]],
  ['I skimmed chapters 7 to 9.', [7, 8, 9]],
  ['Chapters two through four sag.', [2, 3, 4]],
  ['Ch. 3, 5 & 9 - typos', [3, 5, 9]],
  ['He is Bosun in chapter 3 and Skipper in chapter 20.', [3, 20]],
  ['Move it from chapter 3 to chapter 9.', [3, 9]],
  ['Chapter 12 is slow and repeats chapter 4.', [12]],
  ['Ch 3 - 4 people talk at once', [3]],
  ['Chapter 7 - 8/10', [7]],
  ['I liked chapter 8 more.', [8]],
  ['Typo in chapters 3-4 page 40.', [3, 4]],
  ['Cut chapter 9 and 10 pages more.', [9]],
  ['By the third chapter I was lost.', [3]],
])('%s is about chapters %j', (text, numbers) => {
  expect(readNamed(text).lines[0].sectionIds).toEqual(
    numbers.map(number => `Chapter ${number}`),
  );
});

test.each([
  'This undoes chapter 7.',
  'Chapter 7 already told us this.',
  'What about chapter 7?',
  'The Storm was the best part',
  'The storm. What a scene.',
  'The storm!',
  'Page 7: typo',
  'Scene 2: too long',
  '8:30 is too early',
])('%s is no heading', line => {
  expect(between(line, 'Chapter 7: The Storm', '8')).toEqual([
    ['Opening', line],
    ['Opening', 'Slow'],
  ]);
});

test('a numbered list does not name numbered sections', () => {
  expect(read('1. Good\n2. Slow', '1', '2')).toEqual([
    [null, 'Good'],
    [null, 'Slow'],
  ]);
});

test('a heading with nothing below it stays as a point', () => {
  expect(read('Wow\nCh 1\nCh 2\nSlow\nCh 3', '1', '2', '3')).toEqual([
    [null, 'Wow'],
    ['1', 'Ch 1'],
    ['2', 'Slow'],
    ['3', 'Ch 3'],
  ]);
});

test('a heading is not joined to a wrapped line', () => {
  expect(read(`${WRAPPED}\nch. 7\nslow`, 'Ch 7')).toEqual([
    [null, WRAPPED],
    ['Ch 7', 'slow'],
  ]);
  expect(read(`${WRAPPED}\nslow`, WRAPPED)).toEqual([[WRAPPED, 'slow']]);
});

test('a note beside a heading may be wrapped', () => {
  expect(read(`Ch 7: ${WRAPPED}\nthe end`, 'Ch 7')).toEqual([
    ['Ch 7', `Ch 7: ${WRAPPED} the end`],
  ]);
});

test('a wrapped sentence may end in a section’s name', () => {
  expect(read(`${WRAPPED}\nchapter 7.\nSlow`, 'Ch 7')).toEqual([
    ['Ch 7', `${WRAPPED} chapter 7.`],
    [null, 'Slow'],
  ]);
});

test('a split paragraph follows the headings inside it', () => {
  const long = `Ch 1: ${'very '.repeat(60)}slow.`;
  expect(read(`${long} The best? Ch 3. Ch 2: fine.`, '1', '2', '3')).toEqual([
    ['1', long],
    ['1', 'The best? Ch 3.'],
    ['2', 'Ch 2: fine.'],
  ]);
});

test.each(['Overall thoughts', 'General:', '**Final notes**'])(
  '%j ends the section above it, and is set aside',
  line => {
    expect(between(line)).toEqual([[null, 'Slow']]);
  },
);

test.each([
  'Overall: I loved it',
  '\nThe villain: too nice',
  '\nWhat I liked:',
])('%j ends the section above it, and stays a note', line => {
  expect(between(line)).toEqual([
    [null, line.trim()],
    [null, 'Slow'],
  ]);
});

test.each([
  'Ch 7\nOverall: tense\n- Slow',
  'Ch 7\nLikes:\n- Dog\nDislikes:\n- Slow',
  'Ch 7\n\nPacing: fine.\n\nDialogue: stiff.',
  '## Ch 7\nGood\n### Typos\n- teh',
  'Ch 7\n- Good\n- Ines: too calm\n\nAlso: slow',
  'Scattered musings about ch 7\n- Slow',
])('all of %j is in the chapter', text => {
  expect(new Set(read(text, 'Ch 7').map(([section]) => section))).toEqual(
    new Set(['Ch 7']),
  );
});

test('the section that the writer chose holds through topics and mentions', () => {
  const text = 'Overall: tense\n\nPros:\n- It echoes chapter 2\n\nThe dog: odd';
  const {lines} = readNamed(text, ['Ch 2', 'Ch 7'], {sectionId: 'Ch 7'});
  expect(lines.map(line => line.place)).toEqual(['Ch 7', 'Ch 7', 'Ch 7']);
});

test('a remark above a list stays a note, and sets the section', () => {
  expect(read('Loved ch 7\n- the dog', 'Ch 7')).toEqual([
    ['Ch 7', 'Loved ch 7'],
    ['Ch 7', 'the dog'],
  ]);
});

test('a character is not the chapter that is named after her', () => {
  expect(
    read('Ines: too calm\n\nThe cast:\nInes\nShe is flat.', '3. Ines'),
  ).toEqual([
    [null, 'Ines: too calm'],
    [null, 'Ines: She is flat.'],
  ]);
});

test('chapters that start again are told apart by their part', () => {
  const sections = ['Part I', 'Chapter 1', 'Part II', 'Chapter 1'].map(
    (name, index) => ({id: `s${index}`, name}),
  );
  const text = 'Part 2\nChapter 1\nSlow\nChapter 1 of Part One\nFast';
  const {remarks} = pasteRemarks(text, {sections});
  expect(fileRemarks(remarks, sections)).toMatchObject([
    {summary: 'Part 2', aside: 'heading'},
    {summary: 'Slow', sectionIds: ['s3']},
    {summary: 'Fast', sectionIds: ['s1']},
  ]);
});

test.each([
  ['I gave up in chapter seven.', 'Ch 7'],
  ['Chs 2 to 7 could be one.', 'Ch 2; Ch 7'],
  ['Chapter I is slow.', 'Ch 1'],
  ['The chapter I was dreading is fine.', null],
  ['The 2nd chapter has no hook.', 'Ch 2'],
  ['Low Tide: too long', '9. Low Tide'],
  ['Ch 2: Low Tide - too long', '9. Low Tide'],
  ['I got lost in chapter 2 (Low Tide).', '9. Low Tide'],
  ['In chapter 2, low tide, which comes twice, is at six.', 'Ch 2'],
  ['Cut the prologue.', 'Prologue: Ash'],
  ['Chapter 31 repeats chapter 2.', null],
  ['The chapter I liked is gone.', null],
  ['In every chapter two people argue.', null],
  ['A fine chapter. Two things jar.', null],
])('with no heading, %s goes to %s', (line, section) => {
  expect(
    read(
      `${line}\nSlow`,
      'Ch 1',
      'Ch 2',
      'Ch 7',
      '9. Low Tide',
      'Prologue: Ash',
    ),
  ).toEqual([
    [section, line],
    [null, 'Slow'],
  ]);
});

test('a paragraph that goes from chapter to chapter is split', () => {
  expect(read('Ch 1 drags. Cut it. But I cried in ch 2.', '1', '2')).toEqual([
    ['1', 'Ch 1 drags. Cut it.'],
    ['2', 'But I cried in ch 2.'],
  ]);
});

test.each([
  ['Typo on pg 31, line 4', 'pg 31, line 4'],
  ['pp. 8–12 drag', 'pp. 8–12'],
  ['p. 9\nteh', 'p. 9'],
  ['It took 20 pages to start', undefined],
])('%j has the location %j', (text, location) => {
  expect(readNamed(text).lines.map(line => line.location)).toEqual([location]);
});
