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
  'Lähettäjä: W <w@example.com>\nLähetetty: 2.5.2026 10:00\n\nOnko se hidas?',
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
  const {lines, setAside} = readNamed(text);
  expect(lines.map(line => line.summary)).toEqual([
    NOTE,
    'Oh, and the cat vanishes.',
  ]);
  expect(
    setAside.map(({reason, index, text: piece}) => [reason, index, piece]),
  ).toEqual([
    ['greeting', 0, 'Hi!'],
    ['signOff', 1, 'Best,\nReader A'],
    ['header', 2, `${ON} wrote:`],
    ['quoted', 2, 'One.\n\nTwo.'],
  ]);
});

test('a postscript is outside the last chapter', () => {
  const {lines} = readNamed(
    'Chapter 2\nSlow.\n\nYours,\nReader A\nPS Nice title',
  );
  expect(lines.map(line => line.sectionId)).toEqual(['Chapter 2', null]);
});

test.each([
  `From my aunt\n\n----- Forwarded message -----\n${HEADERS}\n\nHi,\n${NOTE}\n\n${ON} wrote:\n> Read it`,
  `Begin forwarded message:\n\n> From: Reader A <a@example.com>\n> Subject: book\n>\n> ${NOTE}`,
  `FYI\n\n${HEADERS}\n\n${NOTE}`,
  `${ON} wrote:\n> ${NOTE}\n>\n>> Read it\n\nSent from my tablet`,
])('the message passed on in %j is the feedback', text => {
  expect(summaries(text)).toEqual([NOTE]);
});

describe('questions', () => {
  const read = text =>
    readNamed(text).lines.map(line => [
      line.comment,
      line.summary,
      line.sectionId,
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
