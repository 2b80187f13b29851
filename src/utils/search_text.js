import deburr from 'lodash/deburr';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import {normalize} from '../rules/text';

// Accents, Hebrew and Arabic vowel points, and emoji presentation selectors.
// Other marks, as in Devanagari or kana, make a different letter.
const DECORATIONS =
  /[\u0300-\u036f]|[\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7]|[\u064b-\u065f]|\u0640|\u0670|\ufe0e|\ufe0f/g;

// SQLite folds only ASCII, so text and search words are both folded here.
export const foldForSearch = text =>
  normalize(deburr(normalize(text, 'NFKD').replace(DECORATIONS, '')), 'NFC')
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

export const byName = entries =>
  sortBy(entries, entry => foldForSearch(entry.name), 'id');
