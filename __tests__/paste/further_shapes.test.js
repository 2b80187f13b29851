import {hasTooManyRows, readPaste} from '../../src/intake/paste/read_paste';
import {pastedLines} from '../../src/intake/pasted_lines';
import {signedReader} from '../../src/intake/signed_reader';
import {CHAPTERS} from '../support/pastes';

const asSections = names => names.map(name => ({id: name, name}));

const filed = (text, names = CHAPTERS) =>
  readPaste(text, {sections: asSections(names)}).lines.map(line => [
    line.summary,
    line.sectionId,
  ]);

describe('headings', () => {
  test('a short line between sentences sets the section, however it is worded', () => {
    expect(
      filed(
        'Chapter 1\nA firm voice.\n\nSome niggles with chapter 2\nThe inn is vague.\n\nChapter 3 musings\nThe dream is odd.',
      ),
    ).toEqual([
      ['A firm voice.', 'Chapter 1'],
      ['Some niggles with chapter 2', 'Chapter 2'],
      ['The inn is vague.', 'Chapter 2'],
      ['Chapter 3 musings', 'Chapter 3'],
      ['The dream is odd.', 'Chapter 3'],
    ]);
  });

  test('but not if it makes a remark', () => {
    expect(filed('Chapter 5 sparkles\nThe aunt is dull.')).toEqual([
      ['Chapter 5 sparkles', 'Chapter 5'],
      ['The aunt is dull.', null],
    ]);
  });

  test('a chapter may come before its part', () => {
    const names = ['Part One', 'Chapter 1', 'Part Two', 'Chapter 1'];
    const sections = names.map((name, id) => ({id, name}));
    const {lines} = readPaste('Chapter 1 of Part Two\n- thin', {sections});
    expect(lines).toMatchObject([{summary: 'thin', sectionId: 3}]);
  });

  test('a chapter between two numbered questions answers the first', () => {
    expect(
      filed(
        '1. Favourite chapter?\nCh 4\n2. Least liked?\nCh 2\n3. Did you cry?\nNo',
      ),
    ).toEqual([
      ['Ch 4', 'Chapter 4'],
      ['Ch 2', 'Chapter 2'],
      ['No', null],
    ]);
  });
});

test.each([
  ['By the third chapter I was lost.', 'Chapter 3'],
  ['The chapter I was dreading is fine.', null],
  ['Chapter I is slow.', 'Chapter 1'],
])('"I" in: %s', (text, section) => {
  expect(filed(text)).toEqual([[text, section]]);
});

test('a lettered list need not have capitals', () => {
  expect(filed('a. odd name\nb. long speech\nv. good').flat()).toEqual([
    ...['odd name', null, 'long speech', null],
    ...['v. good', null],
  ]);
});

test.each([
  'Reader A: the aunt is given nothing to do in the whole book and\nReader B: agreed',
  'Ch 3, the feast goes on for far longer than anybody could want it to\nch 7, who speaks',
  '21:14 the feast goes on for far longer than anybody could want it to\n21:15 who speaks',
])('rows that open alike are not joined: %s', text => {
  expect(filed(text).map(([summary]) => summary)).toEqual(text.split('\n'));
});

test('a signature may give pronouns', () => {
  expect(
    filed(
      'It sags.\n\nRegards,\nReader A\n\nReader A (she/her)\nwww.example.com',
    ),
  ).toEqual([['It sags.', null]]);
});

test('a row of countless sentences is refused unread', () => {
  expect(hasTooManyRows('Ch 1. '.repeat(30_000))).toBe(true);
  expect(hasTooManyRows('The inn is vague. '.repeat(11_000))).toBe(false);
});

test('a sentence is offered the first title that it names, or else the section of the one before', () => {
  const {lines} = pastedLines(
    [
      'Frost and the winter fair could be one chapter, as so little happens in either of them.',
      'Everybody stands about and waits for news that the reader has already had for some time.',
      'I would sooner have a quarrel there, or a theft, or anything at all that costs somebody something.',
      'It needs it.\n\nThe prose is clean.',
    ].join(' '),
    {sections: asSections(['1. Mill', '2. Frost', '3. The Winter Fair'])},
  );
  expect(lines.map(line => [line.sectionId, line.hinted_id])).toEqual([
    [null, '2. Frost'],
    [null, '2. Frost'],
    [null, '2. Frost'],
    [null, null],
  ]);
});

test('"this letter" is not the chapter of that name', () => {
  const sections = asSections(['1. Mill', '2. Letters']);
  const hintOf = text => pastedLines(text, {sections}).lines[0].hinted_id;
  expect(hintOf('The letters are dull.')).toBe('2. Letters');
  expect(hintOf('Forgive this letter.')).toBeNull();
});

describe('who wrote it', () => {
  test.each([
    ['It sags.\n\nLove,\nReader A xx', 'Reader A'],
    ['It sags.\n\nThanks, Reader A', 'Reader A'],
    ['From: "Reader A" <a@example.com>\nSubject: Book\n\nIt sags.', 'Reader A'],
    ['[1/2/26, 10:00] Reader A: it sags', 'Reader A'],
    ['From: a@example.com\nSubject: Book\n\nIt sags.\n\nBest Wishes', ''],
    [
      'It sags.\n\n-----Original Message-----\nFrom: The Writer\nSubject: Book\n\nHere it is.\n\nLove,\nThe Writer',
      '',
    ],
  ])('%j', (text, author) => {
    expect(readPaste(text).author).toBe(author);
  });

  test('a name means the one reader who has it, or has it first', () => {
    const readers = ['Reader A', 'Reader B', 'Editor C'].map(name => ({
      id: name,
      name,
    }));
    expect(signedReader('reader a', readers).id).toBe('Reader A');
    expect(signedReader('Editor', readers).id).toBe('Editor C');
    expect(signedReader('Reader', readers)).toBeNull();
    expect(signedReader('Agent', readers)).toEqual({name: 'Agent'});
  });
});
