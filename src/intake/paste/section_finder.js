import memoize from 'lodash/memoize';
import uniq from 'lodash/uniq';
import {GROUP_KINDS, keyWords, sectionKeys} from './section_keys';

const COMMON_KINDS = ['chapter', 'part', 'act', 'book'];
const IN_GROUP = new RegExp(`^((?:${GROUP_KINDS.join('|')}) \\d\\S*) (.+)$`);

function describeSections(sections) {
  let group = null;
  return sections.map(section => {
    const keys = sectionKeys(section.name);
    group = GROUP_KINDS.includes(keys.kind) ? keys.parts[0] : group;
    return {section, group, ...keys};
  });
}

function indexBy(entries, keysOf) {
  const index = new Map();
  for (const entry of entries) {
    for (const key of uniq(keysOf(entry)).filter(Boolean)) {
      index.set(key, index.get(key) ?? []);
      index.get(key).push(entry);
    }
  }
  return index;
}

// Finds sections, given in outline order, by what people call them: "ch. V",
// "Chapter 5" and "Low Tide" all mean "Chapter 5: Low Tide".
export function sectionFinder(sections) {
  const entries = describeSections(sections);
  const byWhole = indexBy(entries, entry => [entry.whole]);
  const byPart = indexBy(entries, entry => entry.parts);
  const byGuess = indexBy(entries, entry => entry.guesses);
  const groups = new Set(entries.map(entry => entry.group));
  const kinds = new Set([
    ...COMMON_KINDS,
    ...entries.map(entry => entry.kind ?? entry.guessedKind),
  ]);

  const keyOf = name => keyWords(name).join(' ');
  const lookUp = key => byWhole.get(key) ?? byPart.get(key) ?? byGuess.get(key);

  // "Part 2, Chapter 7". An outline without that part goes by the chapter.
  function lookUpInGroup(key) {
    const [, group, rest] = IN_GROUP.exec(key) ?? [];
    return (lookUp(rest) ?? []).filter(
      entry => !groups.has(group) || entry.group === group,
    );
  }

  return {
    // Every section that the name can mean.
    all: memoize(name => {
      const key = keyOf(name);
      return (lookUp(key) ?? lookUpInGroup(key)).map(entry => entry.section);
    }),
    // Whether this is all of some section's name, and not only its title.
    isWhole: name => byWhole.has(keyOf(name)),
    // Whether sections are counted in this word, as in "chapter".
    isKind: word => kinds.has(word),
  };
}
