import memoize from 'lodash/memoize';
import {stemmer} from 'stemmer';
import {LIMITS} from '../../rules/limits';
import {foldForSearch} from '../../utils/search_text';
import {CUE_WORDS, UNSTEMMED_WORDS} from './cue_words';

// Chinese and Japanese have no spaces, so there each character is a word.
const WORD = /[\u3040-\u9fff]|(?:(?![\u3040-\u9fff])[\p{L}\p{M}\p{N}])+/gu;

const stemOf = word => (UNSTEMMED_WORDS.includes(word) ? word : stemmer(word));

// What a cue counts for, by its place among the slashes.
export const CUE_WEIGHTS = {name: 1, call: 0.5, hint: 0.3};

const FILLERS = new Set(
  `a about all also am an and any are as at be been being bit but by can could d
  did didn do does doesn don for from had has have he her here him his how i if
  in into is isn it its just ll m me more much my of on one or our re really s
  she so some such t than that the their them then there these they this those to
  us ve very was wasn we were what when which while who will with would you your`
    .split(/\s+/)
    .map(stemOf),
);

// They still tell a question from a verdict.
const FILLER_WEIGHT = 0.5;

const LONGEST_CUE = 3;

// From a cue's stems to the `[topic, weight]` pairs that it calls for.
const CUES = new Map();
const PHRASE_STARTS = new Set();
for (const [topic, list] of Object.entries(CUE_WORDS)) {
  `${topic} ${list}`.split('/').forEach((words, place) => {
    const weight = Object.values(CUE_WEIGHTS)[place];
    for (const cue of words.match(/\S+/g)) {
      const stems = cue.split('_').map(stemOf);
      const calls = CUES.get(stems.join(' ')) ?? [];
      if (!calls.some(([other]) => other === topic)) {
        CUES.set(stems.join(' '), [...calls, [topic, weight]]);
      }
      if (stems.length > 1) {
        PHRASE_STARTS.add(stems[0]);
      }
    }
  });
}

// The longest cue that starts at a word, as `{length, calls}`.
function cueAt(stems, start) {
  const longest = PHRASE_STARTS.has(stems[start]) ? LONGEST_CUE : 1;
  for (let length = longest; length > 1; length--) {
    const calls = CUES.get(stems.slice(start, start + length).join(' '));
    if (calls && start + length <= stems.length) {
      return {length, calls};
    }
  }
  return {length: 1, calls: CUES.get(stems[start]) ?? []};
}

// Makes a function from a text to its `words` (a set of stems, without fillers),
// the `counts` of all its stems, its `topics` (a map to their weights) and its
// number of `plainWords`, which are no cues.
export function createTermReader() {
  const stemOnce = memoize(stemOf);

  return function termsOf(text) {
    const folded = foldForSearch(text.slice(0, 2 * LIMITS.summary));
    const stems = (folded.match(WORD) ?? []).map(word => stemOnce(word));
    const topics = new Map();
    let plainWords = 0;
    for (let start = 0; start < stems.length;) {
      const {length, calls} = cueAt(stems, start);
      for (const [topic, weight] of calls) {
        topics.set(topic, (topics.get(topic) ?? 0) + weight);
      }
      plainWords += calls.length === 0 && !FILLERS.has(stems[start]) ? 1 : 0;
      start += length;
    }
    const words = new Set(stems.filter(stem => !FILLERS.has(stem)));
    const counts = new Map();
    for (const stem of stems) {
      const weight = FILLERS.has(stem) ? FILLER_WEIGHT : 1;
      counts.set(stem, (counts.get(stem) ?? 0) + weight);
    }
    return {words, counts, topics, plainWords};
  };
}
