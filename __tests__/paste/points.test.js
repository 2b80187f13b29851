import {summaries} from '../support/pastes';

const LONG = `This sentence is ${'very '.repeat(55)}long.`;
const WRAPPED = 'The middle third sags, and I kept losing track of who knew';

describe('lines', () => {
  test('each line is a point, unless it is a rule', () => {
    expect(summaries('One\n\n-----\n* * *\n:)\n>\n 2 \n')).toEqual([
      'One',
      ':)',
      '2',
    ]);
    expect(summaries('')).toEqual([]);
  });

  test.each(
    '- -- * + • – — · ▸ ❖ ⁌ ⁍ ◦ ❥ ⦿ ▪️ 1. 1) (1) a) (a) B) (iv) ii. b. 1.) ## （1）'
      .split(' ')
      .concat('- 1.', '> > -', '\uf0b7\t', '\uf076', 'o\t', '* [x]'),
  )('the marker %s goes', marker => {
    expect(summaries(`${marker} Too slow`)).toEqual(['Too slow']);
  });

  test.each(['-Too slow', '•Too slow', '1.Too slow', '1)Too slow'])(
    'a marker may touch its text: %s',
    line => expect(summaries(line)).toEqual(['Too slow']),
  );

  test('Markdown’s marks go, and a link keeps its address', () => {
    expect(
      summaries('**So _very_ slow**, see [this](https://example.com/_a_)'),
    ).toEqual(['So very slow, see this (https://example.com/_a_)']);
  });

  test('an empty list item goes', () => {
    expect(summaries('1. Good\n2.\n3. Bad')).toEqual(['Good', 'Bad']);
  });

  test.each([
    '3.5 stars',
    '1984 is the obvious model',
    '1984. What a year',
    '-5 degrees is not that cold',
    'A. Smith would not say that',
    '-ly adverbs abound',
    '+1 for the dog',
    '***** or f*** it',
    'a_b_c is its name',
    'p. 4 has a typo',
    '# of characters is too high',
    '(s)he is unclear',
    '12. Too slow',
    '>3 narrators is a lot',
    '●●●○○',
    '§ 4 is unclear',
    '?!',
  ])('%s has no marker', line => expect(summaries(line)).toEqual([line]));
});

test.each([
  ['The ending\nToo neat.', ['The ending: Too neat.']],
  [
    'Dialogue\n- stiff\n- samey\n\nIt sags.',
    ['Dialogue: stiff', 'Dialogue: samey', 'It sags.'],
  ],
  ['## The aunt\n\nA joy.', ['The aunt: A joy.']],
  ['A few things:\n- stiff', ['stiff']],
  [
    'The ending\nToo neat.\nThe brother\nA bore.',
    ['The ending: Too neat.', 'The brother: A bore.'],
  ],
  ['The middle sags\nCut the dog.', ['The middle sags', 'Cut the dog.']],
  ['Slow start\nIt sags.', ['Slow start', 'It sags.']],
])('a note keeps the subject above it: %j', (text, lines) => {
  expect(summaries(text)).toEqual(lines);
});

test.each([
  'Ch 3, the feast goes on for far longer than anybody could want it to\nch 7, who speaks',
  '21:14 the feast goes on for far longer than anybody could want it to\n21:15 who speaks',
  '2 - the feast goes on for far longer than anybody could want it to\n9 - who speaks',
])('rows that open alike are not joined: %j', text => {
  expect(summaries(text)).toEqual(text.split('\n'));
});

describe('hard-wrapped lines', () => {
  test('are joined, in a list item too', () => {
    expect(
      summaries(`- ${WRAPPED}\n  what, ${WRAPPED}\n  when.\nnext`),
    ).toEqual([`${WRAPPED} what, ${WRAPPED} when.`, 'next']);
  });

  test.each([
    [`${WRAPPED}, e.g.`, 'the letter'],
    [`${WRAPPED} on page`, '12.'],
    [`${WRAPPED} in chapter`, '12. Then it picks up.'],
    [`${WRAPPED} (see page`, '12) and why.'],
  ])('%s goes on in %s', (first, second) => {
    expect(summaries(`${first}\n${second}`)).toEqual([`${first} ${second}`]);
  });

  test.each([
    [
      'The quarrel on the pier came out of nowhere for me, since until then',
      'Ines had agreed with every word.',
    ],
    [`${WRAPPED} about`, 'Ines and the boat'],
    ['I never found out who paid for the', 'boat'],
  ])('%s goes on in a name or past a narrow margin', (first, second) => {
    expect(summaries(`${first}\n${second}`)).toEqual([`${first} ${second}`]);
  });

  test.each([
    ['every-\nthing', 'everything'],
    ['every\u00ad\nthing', 'everything'],
    ['the well-\nworn \ufb01le', 'the well-worn file'],
  ])('mend a word that print has split: %j', (split, whole) => {
    expect(summaries(`${WRAPPED} ${split}`)).toEqual([`${WRAPPED} ${whole}`]);
  });

  test('keep a number that is not the next of their list', () => {
    expect(
      summaries(`1. ${WRAPPED} in\n   12. ${WRAPPED}\n2. ${WRAPPED}\n3) Flat`),
    ).toEqual([`${WRAPPED} in 12. ${WRAPPED}`, WRAPPED, 'Flat']);
  });

  test.each([
    ['a first item', `${WRAPPED}:\n1. What`],
    ['the next item of a list begun in mid-line', `So (1) ${WRAPPED}\n2) What`],
    ['a blank line', `${WRAPPED}\n\nwhat`],
    ['a marker', `${WRAPPED}\n- what`],
    ['a capital, where no sentence ends', `${WRAPPED}\nÉmile`],
    ['a quoted capital', `${WRAPPED}\n“What”`],
    ['a sentence end', `${WRAPPED}.”\nWhat`],
    ['a full stop', `${WRAPPED}.\nwhat`],
    ['an Arabic question mark', `${WRAPPED}؟\nلماذا`],
    ['a Chinese full stop', `${WRAPPED}。\n好`],
    ['a short line', 'too slow\nwhat'],
    ['a long line', `${WRAPPED} ${WRAPPED}\nwhat`],
  ])('are kept apart by %s', (_name, text) => {
    expect(summaries(text)).toHaveLength(2);
  });
});

describe('long points', () => {
  test('are split only past 280 code points', () => {
    const fitting = `Good. ${'😀'.repeat(273)}a`;
    expect(summaries(fitting)).toEqual([fitting]);
    expect(summaries(`${fitting}a`)).toHaveLength(2);
  });

  test.each([
    'Cut the tics, e.g. The Sigh, i.e. Anna’s.',
    'Mr. Hale and Dr. J. K. Rao are alike.',
    'See p. 12, ch. 3 etc. for more.',
    'I give it 3.5 on example.com today.',
    '"Why?" she asks, and well... nobody answers.',
    'The line “Stop. Go home.” is flat (too neat. Far too neat) to me.',
    'So do I.',
    'it drags.',
    'Two things: 1. Cut the dream.',
    'Really?!',
    'لماذا رحلت؟',
    'یہ اچھا ہے۔',
  ])('%s is one sentence', sentence => {
    expect(summaries(`${LONG} ${sentence} ${LONG}`)).toEqual([
      LONG,
      sentence,
      LONG,
    ]);
  });

  test('Chinese and Japanese sentences need no space', () => {
    const long = `${'长'.repeat(280)}。`;
    const parts = [
      '她为什么要离开那座岛？',
      '「我一点也不知道。」',
      '这一段写得非常好！',
    ];
    expect(summaries(long + parts.join(''))).toEqual([long, ...parts]);
  });

  test('lose the markers that a split brings to the front', () => {
    expect(summaries(`${LONG} 1. Cut it. (b) add more. - End it.`)).toEqual([
      LONG,
      'Cut it.',
      'add more.',
      'End it.',
    ]);
  });

  test('keep a very short sentence with its neighbour', () => {
    const middle = `The middle is ${'far '.repeat(50)}too slow.`;
    const end = 'The ending, though, made up for all of it.';
    expect(summaries(`Well. Hmm. ${middle} I skimmed. ${end} I wept.`)).toEqual(
      [`Well. Hmm. ${middle} I skimmed.`, `${end} I wept.`],
    );
  });

  test('keep a number that is no item of a list', () => {
    expect(summaries(`${LONG} 48. The comma is missing on that page.`)).toEqual(
      [LONG, '48. The comma is missing on that page.'],
    );
  });

  test('keep a closing number or smiley', () => {
    expect(summaries(`${LONG} My score? 7.`)).toEqual([LONG, 'My score? 7.']);
    expect(summaries(`${LONG} Bravo! 🎉`)).toEqual([LONG, 'Bravo! 🎉']);
  });
});
