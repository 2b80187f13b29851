import {CHAPTERS, readNamed} from '../support/pastes';

const LONG = 'the quarrel on the pier came out of nowhere for me and the';
const MESSAGES = [
  ['Reader A', LONG],
  ['Reader A', 'boat is silly'],
  ['Reader B', 'did ch 4 work?'],
  ['Reader A', 'no'],
];

describe.each([
  [
    'WhatsApp on an iPhone',
    (who, text) => `\u200e[2/5/26, 9:14:05\u202fPM] ${who}: ${text}`,
  ],
  ['WhatsApp on Android', (who, text) => `02.05.2026, 21:14 - ${who}: ${text}`],
  ['WhatsApp on the web', (who, text) => `[21:14, 02/05/2026] ${who}: ${text}`],
  ['Slack', (who, text) => `${who}  9:14 PM\n${text}`],
  ['Slack, with the time below', (who, text) => `${who}\n  9:14 PM\n${text}`],
  ['Discord', (who, text) => `${who} — Yesterday at 21:14\n${text}`],
  ['Telegram', (who, text) => `${who}, [02.05.2026 21:14]\n${text}\n`],
])('%s', (_name, write) => {
  const chat = MESSAGES.map(message => write(...message)).join('\n');

  test('gives its senders, and a line for each message', () => {
    const {lines, senders} = readNamed(chat);
    expect(senders).toEqual(['Reader A', 'Reader B']);
    expect(lines.map(line => line.summary)).toEqual(
      MESSAGES.map(([, text]) => text),
    );
  });

  test('sets aside a sender who is left out, and keeps their question', () => {
    const {lines, setAside} = readNamed(chat, CHAPTERS, {
      senders: ['Reader A'],
    });
    expect(lines).toHaveLength(3);
    expect(lines[2]).toMatchObject({
      summary: 'no',
      comment: 'did ch 4 work?',
      sectionId: 'Chapter 4',
    });
    expect(setAside.at(-1)).toMatchObject({
      reason: 'sender',
      text: 'did ch 4 work?',
      index: 2,
    });
  });
});

test('what the chat program says is set aside', () => {
  const {lines, senders} = readNamed(
    [
      'Reader B joined',
      'Reader A: <Media omitted>',
      'Reader A: slow <This message was edited>',
    ]
      .map(text => `2/5/26, 21:14 - ${text}`)
      .join('\n'),
  );
  expect(lines.map(line => line.summary)).toEqual(['slow']);
  expect(senders).toEqual(['Reader A']);
});

test('times in feedback make no chat', () => {
  const {lines, senders} = readNamed(
    'She leaves at 9:14 PM\nHe lands at 9:10 PM',
  );
  expect([lines.length, senders]).toEqual([2, []]);
});

describe('tables', () => {
  const read = text =>
    readNamed(text).lines.map(line => [
      line.sectionId,
      line.location,
      line.summary,
    ]);

  test('have their columns read by name', () => {
    expect(
      read(
        'Chapter\tPage\tComment\n3\t41\tToo slow\n\t44\t"Who?\n""Me"""\nGeneral\t\tNo map',
      ),
    ).toEqual([
      ['Chapter 3', 'p. 41', 'Too slow'],
      ['Chapter 3', 'p. 44', 'Who? "Me"'],
      [null, '', 'General – No map'],
    ]);
  });

  test('never glue rows, nor set the section of what follows', () => {
    expect(read(`Ch 2\t${LONG}\nch 31\tboat\n\nSlow`)).toEqual([
      ['Chapter 2', '', LONG],
      [null, '', 'ch 31 – boat'],
      [null, '', 'Slow'],
    ]);
  });

  test('need no header, and may quote every cell', () => {
    expect(read('"Chapter Two"\t"Too slow"\n"Chapter Six"\t"Wet"')).toEqual([
      ['Chapter 2', '', 'Too slow'],
      ['Chapter 6', '', 'Wet'],
    ]);
  });

  test('may be written in Markdown', () => {
    expect(
      read('| Where | Liked | Disliked |\n|--|--|--|\n| Ch 2 | dog | rain |'),
    ).toEqual([['Chapter 2', '', 'Liked: dog – Disliked: rain']]);
  });
});
