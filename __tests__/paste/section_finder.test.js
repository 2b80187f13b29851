import {sectionFinder} from '../../src/intake/paste/section_finder';

const finder = sectionFinder(
  ['Chapter 5: Low Tide', '6. Ines', 'Chapter 7', 'Dawn', 'Dawn'].map(
    (name, index) => ({id: `s${index}`, name}),
  ),
);

test.each([
  ['ch. V', ['s0']],
  ['low tide', ['s0']],
  ['Chapter Six', ['s1']],
  ['Dawn', ['s3', 's4']],
  ['Chapter 7: Fog', []],
])('%s can mean %j', (name, ids) => {
  expect(finder.all(name).map(section => section.id)).toEqual(ids);
  expect(finder.one(name)?.id).toBe(ids.length === 1 ? ids[0] : undefined);
});

test.each([
  ['CHAPTER SEVEN: Fog', 's2'],
  ['5', 's0'],
  ['VII. Fog', 's2'],
  ['Chapter 8', undefined],
])('a manuscript’s line %s is %s', (line, id) => {
  expect(finder.forChapterLine(line)?.id).toBe(id);
});
