import deburr from 'lodash/deburr';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import {normalize} from '../rules/text';

// Accents, Hebrew and Arabic vowel points, and emoji presentation selectors.
// Other marks, as in Devanagari or kana, make a different letter.
const DECORATIONS =
  /[\u0300-\u036f]|[\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7]|[\u064b-\u065f]|\u0640|\u0670|\ufe0e|\ufe0f/g;

// The soft hyphen, and the marks of zero width that join, break or turn text.
const INVISIBLE =
  /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060\u2066-\u2069\ufeff]/g;

// SQLite folds only ASCII, so text and search words are both folded here.
export const foldForSearch = text =>
  normalize(
    deburr(
      normalize(text.replace(INVISIBLE, ''), 'NFKD').replace(DECORATIONS, ''),
    ),
    'NFC',
  )
    .toLowerCase()
    .replace(/ς/g, 'σ')
    .replace(/[‘’‚‛ʼ]/g, "'")
    .replace(/[“”„‟]/g, '"');

export const searchWords = query =>
  foldForSearch(query).split(/\s+/).filter(Boolean);

// What a search looks through. No search word holds a space, so a word that
// repeats is needed only once.
export const searchTextOf = (...texts) =>
  uniq(searchWords(texts.join(' '))).join(' ');

const NUMBER_WIDTH = 20;

// Numbers are padded, so that Reader 2 comes before Reader 10.
const sortKeyOf = ({name}) =>
  foldForSearch(name).replace(/\d+/g, digits =>
    digits.padStart(NUMBER_WIDTH, '0'),
  );

export const byName = entries => sortBy(entries, sortKeyOf, 'id');
