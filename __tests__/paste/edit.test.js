import fc from 'fast-check';
import {isStorable} from '../../src/rules/text';
import {findInsertion} from '../../src/intake/paste/edit';

test.each([
  ['a paste into an empty field', '', 'One\nTwo', ''],
  ['a typed letter', 'to', 'o', ''],
  ['a letter inside a word', 'sl', 'o', 'w'],
  ['Return', 'One', '\n', ' two'],
  ['a paste that starts like the text after it', '', 'The start\n', 'The end'],
  ['a paste that ends like the text before it', 'Slow.', '\nFlat.', ''],
  ['the same, mid-text', 'So: ', 'the start\n', 'the end'],
  ['an emoji before its neighbour', 'a', '😁', '😀b'],
  ['an emoji with the same second half', 'a😀', '🈀', 'b'],
])('finds %s', (_name, head, inserted, tail) => {
  expect(findInsertion(head + tail, head + inserted + tail)).toEqual({
    head,
    inserted,
    tail,
  });
});

test.each([
  ['a slow end', 'a ', 'short\nshow', ' end'],
  ['😀', '', '😁', ''],
  ['太慢了', '太', '快', '了'],
])('finds what replaced a part of %s', (before, head, inserted, tail) => {
  expect(findInsertion(before, head + inserted + tail)).toEqual({
    head,
    inserted,
    tail,
  });
});

test.each([
  ['slow', 'slo'],
  ['too slow', 'too low'],
  ['😀😁', '😁'],
  ['same', 'same'],
  ['all', ''],
])('%s to %s inserts nothing', (before, after) => {
  expect(findInsertion(before, after).inserted).toBe('');
});

test('any edit is accounted for, in whole code points', () => {
  const part = fc.string({
    unit: fc.constantFrom(...'ab \n😀😁🈀'),
    maxLength: 4,
  });
  fc.assert(
    fc.property(part, part, part, part, (start, removed, added, end) => {
      const before = start + removed + end;
      const after = start + added + end;
      const {head, inserted, tail} = findInsertion(before, after);
      expect(head + inserted + tail).toBe(after);
      expect([head, inserted, tail].every(isStorable)).toBe(true);
      expect(before.startsWith(head) && before.endsWith(tail)).toBe(true);
      expect(findInsertion(start + end, after).inserted).toHaveLength(
        added.length,
      );
    }),
    {seed: 7, numRuns: 1000},
  );
});
