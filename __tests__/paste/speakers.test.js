import {mayBeName} from '../../src/intake/paste/speakers';
import {CHAPTERS, readNamed} from '../support/pastes';

const read = (text, options) =>
  readNamed(text, CHAPTERS, options).lines.map(line => [
    line.author ?? null,
    line.summary,
    line.place,
  ]);

const MESSAGES = [
  [
    'Reader A',
    'the quarrel on the pier came out of nowhere for me and the',
    null,
  ],
  ['Reader A', 'Ch 3: so slow', 'Chapter 3'],
  ['Reader B', 'boat is silly', null],
  ['Reader B', 'did ch 4 work?', 'Chapter 4'],
  ['Reader A', 'no', 'Chapter 4'],
];

test.each([
  ['WhatsApp on an iPhone', '\u200e[2/5/26, 9:14:05\u202fPM] WHO: TEXT', false],
  ['WhatsApp on Android', '02.05.2026, 21.14 - WHO: TEXT', false],
  ['WhatsApp on the web', '[21:14, 02/05/2026] WHO: TEXT', false],
  ['WhatsApp without the year', '[02/05, 9:14 pm] WHO: TEXT', false],
  ['WhatsApp in Chinese', '2026/5/2 下午9:14 - WHO: TEXT', false],
  ['a log of days', '02/05/2026 - WHO: TEXT', true],
  ['Slack', 'WHO  9:14 PM\nTEXT', false],
  ['Slack, with the time below', 'WHO\n  9:14 PM\nTEXT', false],
  ['Discord', 'WHO — Yesterday at 21:14\nTEXT', false],
  ['Telegram', 'WHO, [02.05.2026 21:14]\nTEXT\n', false],
  ['Teams', '[9:14 PM] WHO\nTEXT', false],
  ['Zoom', '21:14:05 From WHO to Everyone:\n\tTEXT', false],
  ['Zoom’s window', 'From WHO to Everyone 09:14 PM\nTEXT', false],
  ['a recording’s chat', '00:12:03\tWHO:\tTEXT', true],
  ['a transcript', 'WHO   0:03\nTEXT\n', true],
  ['subtitles', '7\n00:00:01.000 --> 00:00:04.200\nWHO: TEXT\n', true],
  ['minutes', 'WHO: TEXT', true],
  ['minutes in a list', '- **WHO** – TEXT', true],
])('%s gives each message to its sender', (_name, form, mayBeCharacters) => {
  const text = MESSAGES.map(([who, said]) =>
    form.replace('WHO', who).replace('TEXT', said),
  ).join('\n');
  expect(read(text)).toEqual(MESSAGES);
  expect(readNamed(text)).toMatchObject({
    speakers: ['Reader A', 'Reader B'],
    mayBeCharacters,
    signedBy: '',
  });
});

test('what the chat program says is set aside, and has no sender', () => {
  const {lines, speakers} = readNamed(
    [
      'You created group "Book: draft 2"',
      'Reader B joined',
      'The Group: \u200eYou changed the icon',
      'Reader C: <Media omitted>',
      'Reader A: slow <This message was edited>',
    ]
      .map(text => `2/5/26, 21:14 - ${text}`)
      .join('\n'),
  );
  expect(lines.map(line => line.summary)).toEqual(['slow']);
  expect(speakers).toEqual(['Reader A']);
});

test('a timed line with no name is not the last speaker’s', () => {
  expect(
    read(
      '0:10 Reader A: slow\n0:20 someone else: fast\n0:30 Reader B: fine',
    )[1],
  ).toEqual([null, '0:20 someone else: fast', null]);
});

test('in minutes a name reaches to the end of its paragraph, and a heading past it', () => {
  expect(
    read(
      'Chapter 4\nReader A: Overall, long.\nCut it.\nAction: trim\nReader B: Ch 7: typo\nReader A: Odd soup.\nChapter 5\nAll liked it.\nReader C: Fine.\n\nWe meet in May.',
    ),
  ).toEqual([
    ['Reader A', 'Overall, long.', 'Chapter 4'],
    ['Reader A', 'Cut it.', 'Chapter 4'],
    [null, 'Action: trim', 'Chapter 4'],
    ['Reader B', 'Ch 7: typo', 'Chapter 7'],
    ['Reader A', 'Odd soup.', 'Chapter 4'],
    [null, 'All liked it.', 'Chapter 5'],
    ['Reader C', 'Fine.', 'Chapter 5'],
    [null, 'We meet in May.', 'Chapter 5'],
  ]);
});

test('a name on a line of its own has the headings below it', () => {
  const text =
    'Reader A:\nChapter 2\n- slow\n\nChapter 6\n- odd\n\nReader B:\n- fine';
  expect(read(text, {readers: ['reader b']})).toEqual([
    ['Reader A', 'slow', 'Chapter 2'],
    ['Reader A', 'odd', 'Chapter 6'],
    ['Reader B', 'fine', null],
  ]);
});

const DIALOGUE = 'GUARD: Halt.\nTHIEF: No.\nGUARD: Please.';

test.each([
  ['names that don’t recur', 'Guard: flat\nThief: fun'],
  [
    'topics',
    'Pacing: slow\nPacing: odd\nTypo: teh\nTypo: hte\nPlot hole: a\nPlot hole: b',
  ],
  [
    'tags and sections',
    'Magic: thin\nMagic: odd\nLow Tide: long\nLow Tide: wet',
  ],
  ['pages', 'Page 4: teh\nPage 4: hte\nLine 9 - a\nLine 9 - b'],
  ['a timeline', '9pm - she leaves: why?\n10pm - he lands: how?'],
  ['scores', '[8/10] Pacing: good\n[7/10] Plot: fair'],
  ['questions', 'Q: Why?\nA: So.\nQ: Who?\nA: Her.'],
  ['times', 'She leaves at 9:14 PM\nHe lands at 9:10 PM\n0:45 Guitar: loud'],
  ['a signed message', `${DIALOGUE}\n\nBest,\nReader A`],
  [
    'a quoted message',
    `It sags.\n\nThe Writer wrote:\n${DIALOGUE.replace(/^/gm, '> ')}`,
  ],
  ['those that the writer refused', DIALOGUE, {hasNoSpeakers: true}],
])('%s are no speakers', (_name, text, options = {}) => {
  const {speakers} = readNamed(text, ['3. Low Tide'], {
    tags: ['magic'],
    ...options,
  });
  expect(speakers).toEqual([]);
});

test('a heading of a column may be a name, unless it is a topic, tag or section', () => {
  const labels = [
    'Reader A',
    'Editor',
    'Pacing',
    'What Worked',
    'Magic',
    'Ch 3',
    'Fog',
  ];
  const project = {tags: ['magic'], sections: ['2. Fog']};
  expect(labels.filter(label => mayBeName(label, project))).toEqual([
    'Reader A',
    'Editor',
  ]);
});
