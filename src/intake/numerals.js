import capitalize from 'lodash/capitalize';
import range from 'lodash/range';

const LARGEST = 399;

const BELOW_TWENTY = (
  ',one,two,three,four,five,six,seven,eight,nine,ten,eleven,twelve,' +
  'thirteen,fourteen,fifteen,sixteen,seventeen,eighteen,nineteen'
).split(',');
const TENS = ',,twenty,thirty,forty,fifty,sixty,seventy,eighty,ninety'.split(
  ',',
);
const ROMAN_UNITS = ',i,ii,iii,iv,v,vi,vii,viii,ix'.split(',');
const ROMAN_TENS = ',x,xx,xxx,xl,l,lx,lxx,lxxx,xc'.split(',');

function inWords(number) {
  if (number >= 100) {
    const hundreds = BELOW_TWENTY[Math.floor(number / 100)];
    return `${hundreds} hundred ${inWords(number % 100)}`.trimEnd();
  }
  return (
    BELOW_TWENTY[number] ??
    [TENS[Math.floor(number / 10)], BELOW_TWENTY[number % 10]]
      .filter(Boolean)
      .join('-')
  );
}

const inRoman = number =>
  'c'.repeat(number / 100) +
  ROMAN_TENS[Math.floor(number / 10) % 10] +
  ROMAN_UNITS[number % 10];

const squeezed = text => text.toLowerCase().replace(/ and |[\s-]/g, '');

const spellingsBy = spell =>
  new Map(range(1, LARGEST + 1).map(n => [squeezed(spell(n)), n]));
const WORDS = spellingsBy(inWords);
const ROMAN = spellingsBy(inRoman);

// The number that "vii", "Twenty-One" or "twentyone" spells, or undefined.
export const readNumeral = text =>
  ROMAN.get(text.toLowerCase()) ?? WORDS.get(squeezed(text));

export function notationOf(numeral) {
  if (/^\d/.test(numeral)) {
    return 'digits';
  }
  return ROMAN.has(numeral.toLowerCase()) ? 'roman' : 'words';
}

// `number` in the notation and the case of the numeral `model`. Digits are
// padded to `width`.
export function writeNumeral(number, model, width = 1) {
  const spell = {roman: inRoman, words: inWords}[notationOf(model)];
  if (!spell || number < 1 || number > LARGEST) {
    return String(number).padStart(width, '0');
  }
  const text = spell(number);
  if (model === model.toUpperCase()) {
    return text.toUpperCase();
  }
  if (model === model.toLowerCase()) {
    return text;
  }
  return /[ -][a-z]/.test(model.replace(' and ', ' '))
    ? capitalize(text)
    : text.replace(/[a-z]+/g, capitalize);
}
