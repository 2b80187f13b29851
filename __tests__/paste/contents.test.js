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
