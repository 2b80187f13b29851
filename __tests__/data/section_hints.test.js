import {createSectionHinter} from '../../src/intake/section_hints';

const hintFor = createSectionHinter(
  [
    'Chapter 1: The Well',
    'Chapter 2: The Dry Well',
    'Chapter 3: 1962',
    'Chapter 4: Auctions',
    'Chapter 5',
  ].map(name => ({id: name, name})),
);

test.each([
  ['The auction went on too long', 'Chapter 4: Auctions'],
  ['Why is the well dry?', 'Chapter 2: The Dry Well'],
  ['I got lost in 1962', 'Chapter 3: 1962'],
  ['The opening is slow', 'Chapter 1: The Well'],
  ['A dry chapter, with 5 names in it', null],
])('%s hints at %s', (text, id) => {
  expect(hintFor(text)).toBe(id);
});
