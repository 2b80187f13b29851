import fc from 'fast-check';
import {textLength} from '../../src/rules/text';
import {splitOverflow} from '../../src/intake/paste/overflow';

const letters = count => 'a'.repeat(count);

test.each([
  ['text that fits', `  ${letters(279)}😀 `, ''],
  ['one long word', letters(280), 'bcd'],
  ['the last sentence end', `${letters(150)}. Good. `, `It ${letters(130)}`],
  ['a sentence that just fits', `Hi ${letters(276)}. `, 'More'],
  ['a Chinese sentence end', `${'长'.repeat(200)}。`, '长'.repeat(100)],
  ['a word, if no sentence end is near', `Hi. ${letters(260)} `, letters(30)],
  [
    'a word, and not at "Mr."',
    `${letters(200)} Mr. ${letters(60)} `,
    letters(30),
  ],
  ['the limit, if no space is near', `Hi ${letters(277)}`, letters(30)],
  ['the limit, counting composed accents', 'e\u0301'.repeat(280), 'e\u0301'],
  [
    'the limit, counting composed Hangul',
    '한'.normalize('NFD').repeat(280),
    '한',
  ],
])('cuts at %s', (_name, summary, overflow) => {
  expect(splitOverflow(summary + overflow)).toEqual({summary, overflow});
});

test.each(['👨‍👩‍👧', '🇫🇷', '👍🏽', 'q\u0323\u0307', '1\ufe0f\u20e3'])(
  'keeps %s in one piece',
  character => {
    expect(splitOverflow(letters(279) + character)).toEqual({
      summary: letters(279),
      overflow: character,
    });
  },
);

test('loses nothing, fits, and cuts between characters', () => {
  const unit = fc.constantFrom(...'a| |. |\n|😀|👨‍👩‍👧|🇫🇷|e\u0301|。'.split('|'));
  const segmenter = new Intl.Segmenter();
  fc.assert(
    fc.property(fc.string({unit, maxLength: 400, size: 'max'}), text => {
      const {summary, overflow} = splitOverflow(text);
      expect(summary + overflow).toBe(text);
      expect(textLength(summary)).toBeLessThanOrEqual(280);
      expect(overflow === '').toBe(textLength(text) <= 280);
      const next = segmenter.segment(`${text}a`).containing(summary.length);
      expect(next.index).toBe(summary.length);
    }),
    {seed: 7, numRuns: 200},
  );
});
