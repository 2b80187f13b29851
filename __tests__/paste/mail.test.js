import {readNamed, summaries} from '../support/pastes';

const NOTE = 'The storm goes on too long.';
const ON = 'On Sat, 2 May 2026 at 10:00, The Writer <w@example.com>';
const HEADERS =
  'From: The Writer <w@example.com>\nSent: 2 May 2026 10:00\nSubject: book';

test.each([
  'Hi all!',
  'Dear Writer,',
  'Good morning,',
  'Writer,',
  'Hallo Writer,',
  'Subject: RE: book',
  HEADERS,
  'Reader A <a@example.com>\nSat, May 2, 9:12 AM (2 days ago)\nto me',
  `${ON} wrote:\n> Here it is.\n> Enjoy.`,
])('%j above the feedback is set aside', top => {
  expect(summaries(`${top}\n\n${NOTE}`)).toEqual([NOTE]);
});

test.each([
  'Cheers\nReader A',
  'Thanks, Reader A',
  'All my love\nReader A xx',
  'Onward and upward,\nReader A',
  '- Reader A',
  `Reader A\n\n${ON} wrote:\n> Is it slow?`,
  'Liebe Grüße\nReader A',
  'Get Outlook for Android',
  '--\nReader A\nI teach sailing.',
  'Regards,\n\nReader A\nEditor\nBooks Ltd.\n1 High Street\n+44 113 496 0000',
  'This message and its files are\nconfidential. Delete it if it is not yours.',
  `${ON} wrote:\n> Is it slow?`,
  `${ON}\nwrote:\n\n> Is it slow?`,
  `> ${ON} wrote:\n>\n> Is it slow?`,
  `${ON} wrote:\nIs it slow?`,
  `________________\n${HEADERS}\n\nIs it slow?`,
  'Le 2 mai 2026 à 10:00, W <w@example.com> a écrit :\nTrop lent ?',
  'Regards,\nReader A\n\nReader A (she/her)\nwww.example.com',
])('%j below the feedback is set aside', bottom => {
  expect(summaries(`${NOTE}\n\n${bottom}`)).toEqual([NOTE]);
});

test.each([
  'Love the dog\nLove Ines',
  'Thanks to the map I kept up\nHigh stakes throughout',
  'Slow start\nGreat Ending',
  'Hello is an odd first word\nSo is the last',
  'On page 12 you wrote:\nHe ran quick',
  'Theme: too grim for me\nTone: uneven',
  'Sent from my phone',
])('%j is all feedback', text => {
  expect(summaries(text)).toEqual(text.split('\n'));
});

test('each piece says why it was set aside, and where it stood', () => {
  const text = `Hi! ${NOTE}\n\nBest,\nReader A\nOh, and the cat vanishes.\n\n${ON} wrote:\n> One.\n>\n> Two.`;
  expect(readNamed(text).remarks).toEqual([
    {summary: 'Hi!', aside: 'greeting'},
    {summary: NOTE},
    {summary: 'Best,\nReader A', aside: 'signOff'},
    {summary: 'Oh, and the cat vanishes.'},
    {summary: `${ON} wrote:`, aside: 'header'},
    {summary: 'One.\n\nTwo.', aside: 'quoted'},
  ]);
});

test.each(['FYI it sags.', 'It sags, see below.'])(
  '%j is not swapped for the writer’s message',
  text => {
    expect(summaries(`${text}\n\n${ON} wrote:\n> Is it slow?`)).toEqual([text]);
    expect(summaries(`${text}\n\n${HEADERS}\n\nIs it slow?`)).toEqual([text]);
  },
);

test.each([
  ['It sags.\n\nLove,\nReader A xx', 'Reader A'],
  ['It sags.\n\nThanks, Reader A', 'Reader A'],
  ['From: "Reader A" <a@example.com>\nSubject: Book\n\nIt sags.', 'Reader A'],
  [
    'Reader A\nMay 2, 2026, 9:12 AM (2 days ago)\nto me\n\nIt sags.',
    'Reader A',
  ],
  ['[1/2/26, 10:00] Reader A: it sags', 'Reader A'],
  ['From: a@example.com\nSubject: Book\n\nIt sags.\n\nBest Wishes', ''],
  [`It sags.\n\n${HEADERS}\n\nHere it is.\n\nLove,\nThe Writer`, ''],
])('%j is signed by %j', (text, name) => {
  expect(readNamed(text).signedBy).toBe(name);
});

test('a postscript is outside the last chapter', () => {
  const {lines} = readNamed(
    'Chapter 2\nSlow.\n\nYours,\nReader A\nPS Nice title',
  );
  expect(lines.map(line => line.place)).toEqual(['Chapter 2', null]);
});

test.each([
  `----- Forwarded message -----\n${HEADERS}\n\nHi,\n${NOTE}\n\n${ON} wrote:\n> Read it`,
  `Begin forwarded message:\n\n> From: Reader A <a@example.com>\n> Subject: book\n>\n> ${NOTE}`,
  `From: Reader B <b@example.com>\nSubject: FW: book\n\n${HEADERS}\n\n${NOTE}`,
  `${ON} wrote:\n> ${NOTE}\n>\n>> Read it\n\nSent from my tablet`,
])('the message passed on in %j is the feedback', text => {
  expect(summaries(text)).toEqual([NOTE]);
});

describe('questions', () => {
  const read = text =>
    readNamed(text).lines.map(line => [
      line.comment ?? '',
      line.summary,
      line.place,
    ]);

  test('that are quoted go in the comment of their answers', () => {
    const text = `Hello,\n\n${ON} wrote:\n> Hi,\n>\n> Is chapter 3\n> slow?\n\nA bit.\n\n> Best scene?\nChapter 9\n\n> Who is the hero?\nInes\n\n> Thanks,\n> The Writer\n\nReader A`;
    expect(read(text)).toEqual([
      ['Is chapter 3 slow?', 'A bit.', 'Chapter 3'],
      ['Best scene?', 'Chapter 9', 'Chapter 9'],
      ['Who is the hero?', 'Ines', null],
    ]);
  });

  test('of a questionnaire do too, and no answer is a heading', () => {
    const text =
      '1. Where did you stop?\nChapter 12\n2. Was it funny?\nNot really\n3. Stars?\n4.';
    expect(read(text)).toEqual([
      ['Where did you stop?', 'Chapter 12', 'Chapter 12'],
      ['Was it funny?', 'Not really', null],
      ['Stars?', '4.', null],
    ]);
    expect(read('Q: Best bit\nA: Chapter 3')).toEqual([
      ['Q: Best bit', 'Chapter 3', 'Chapter 3'],
    ]);
  });

  test('that are numbered may be answered by a chapter', () => {
    expect(
      read(
        '1. Favourite chapter?\nCh 4\n2. Least liked?\nCh 2\n3. Did you cry?\nNo',
      ).map(line => line[2]),
    ).toEqual(['Chapter 4', 'Chapter 2', null]);
  });

  test('that the reader asks are notes', () => {
    expect(
      read(
        'Who is Ines?\nI lost track.\nChapter 4\nWhy a boat?\nChapter 5\nSlow',
      ),
    ).toEqual([
      ['', 'Who is Ines?', null],
      ['', 'I lost track.', null],
      ['', 'Why a boat?', 'Chapter 4'],
      ['', 'Slow', 'Chapter 5'],
    ]);
  });

  test('a quoted passage that the reader leads up to is kept', () => {
    expect(summaries('My favourite line:\n> Rain kept its word.')).toEqual([
      'My favourite line:',
      'Rain kept its word.',
    ]);
  });
});
