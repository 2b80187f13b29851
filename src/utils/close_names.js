import sortBy from 'lodash/sortBy';
import {foldForSearch} from './search_text';

const SHORTEST_STEM = 3;
const TELLING_STEM = 6;

const wordsOf = name => foldForSearch(name).match(/[^\s.,#()/_-]+/g) ?? [];

// One begins the other, or they differ only in their endings: "pace", "pacing".
function areAlike(a, b) {
  if (/\d/.test(a + b)) {
    return a === b;
  }
  const shorter = Math.min(a.length, b.length);
  let stem = 0;
  while (stem < shorter && a[stem] === b[stem]) {
    stem++;
  }
  const needed = Math.max(SHORTEST_STEM, Math.min(shorter - 1, TELLING_STEM));
  return stem === shorter || stem >= needed;
}

const holds = (words, sought) =>
  sought.length > 0 &&
  sought.every(word => words.some(other => areAlike(word, other)));

// The entries that a typed name may mean, the closest first: those that it
// shortens, extends or spells with another ending.
export function closeMatches(entries, typed, nameOf = entry => entry.name) {
  const sought = wordsOf(typed);
  const close = entries
    .map(entry => ({entry, words: wordsOf(nameOf(entry))}))
    .filter(({words}) => holds(words, sought) || holds(sought, words));
  return sortBy(
    close,
    ({words}) => sought.filter(word => !words.includes(word)).length,
    ({words}) => Math.abs(words.length - sought.length),
  ).map(({entry}) => entry);
}
