import {splitIntoNames} from '../../src/intake/contents';

const NAMES = ['Prologue', '1. The Storm', 'Chapter 2', '1984', 'Zoë’s War'];

test.each([
  ['a clean list', NAMES.join('\n')],
  ['blank lines and Windows line ends', `\ufeff${NAMES.join('\r\n\r\n')}\r\n`],
  ['bullets', NAMES.map(name => `•\t${name}\n-\n`).join('')],
  ['indented, quoted dashes', NAMES.map(name => `> >  - ${name}\n`).join('')],
  ['dot leaders', NAMES.map(name => `${name} ..... 12\n`).join('')],
  ['touching dot leaders', NAMES.map(name => `${name}.....12\n`).join('')],
  ['spaced dot leaders', NAMES.map(name => `${name} . . . xii\n`).join('')],
  ['tabs and pages', NAMES.map(n => `${n.replace(' ', '\t')}\t12\n`).join('')],
  ...[' — ', '—', ' - ', ' | ', ', p. '].map(gap => [
    `pages after “${gap}”`,
    NAMES.map(
      (name, at) => `${name}${/\d$/.test(name) ? ' — ' : gap}${1 + 9 * at}\n`,
    ).join(''),
  ]),
  [
    'Markdown links',
    NAMES.map(n => `- [**${n.replace('.', '\\.')}**](#a-(b))\n`).join(''),
  ],
  ['links with pages', NAMES.map(name => `[${name}\t12](#h.x)\n`).join('')],
  [
    'a Markdown table',
    ['| Title | Page |', '|:--|--:|', ...NAMES.map(n => `| ${n} | 7 |`)].join(
      '\n',
    ),
  ],
  ['a code fence', ['```txt', ...NAMES, '```'].join('\n')],
  ['a title', ['', 'Table of Contents', ...NAMES].join('\n')],
  ['an underlined title', ['CONTENTS:', '=====', ...NAMES].join('\n')],
])('reads %s', (_name, text) => expect(splitIntoNames(text)).toEqual(NAMES));

test.each([
  '***',
  '* * *',
  '?',
  'Contents',
  'Room 101',
  'Counting down... 3',
  'And then...',
  'Chapter 7.5',
  '-5 Degrees',
  'Remix',
])('keeps the name %s', name => {
  expect(splitIntoNames(`One\n${name}\n- ${name}`)).toEqual([
    'One',
    name,
    name,
  ]);
});

test('a tab may stand before a chapter’s own number', () => {
  expect(splitIntoNames('Chapter\t7\n•\t8\nWhat now...\t12')).toEqual([
    'Chapter 7',
    '8',
    'What now...',
  ]);
});

test('blank text has no names', () => {
  expect(splitIntoNames(' \n\n')).toEqual([]);
});

test.each([
  ['Chapter 2: Rain      14', 'Chapter 2: Rain'],
  ['Chapter 3: Snow...27', 'Chapter 3: Snow'],
  ['Chapter 4: Hail…31', 'Chapter 4: Hail'],
  ['The Harbour — 1', 'The Harbour'],
  ['The Harbour | 1', 'The Harbour'],
  ['Chapter — 7', 'Chapter — 7'],
  ['Thaw\tp. 40', 'Thaw'],
  ['Preface\u00a0\u00a0\u00a0\u00a0xi', 'Preface'],
  ['Chapter      5', 'Chapter 5'],
  ['Room  101', 'Room 101'],
])('reads the line %s', (line, name) => {
  expect(splitIntoNames(line)).toEqual([name]);
});

test('page numbers after one space show by rising down the list', () => {
  expect(
    splitIntoNames('Part One\nChapter 1 3\nRoom 101 14\n1987  27'),
  ).toEqual(['Part One', 'Chapter 1', 'Room 101', '1987']);
});

test.each([
  [['Day 1', 'Day 9', 'Day 40']],
  [['Spring 1987', 'Summer 1990', 'Winter 1999']],
  [['Verse 1', 'Chorus 1', 'Verse 2', 'Bridge 2']],
  [['Interlude — 1', 'Interlude — 2']],
  [['London — 1987', 'Paris — 1990']],
  [['The War, 1914–18', 'At 9:30']],
  [['Catch 22', 'Room 101', 'Apollo 13']],
])('%j has no page numbers', names => {
  expect(splitIntoNames(names.join('\n'))).toEqual(names);
});
