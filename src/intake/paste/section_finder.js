import uniq from 'lodash/uniq';
import {GROUP_KINDS, keyWords, sectionKeys} from './section_keys';

const COMMON_KINDS = ['chapter', 'part', 'act', 'book'];
const NUMBER_THEN_REST = /^((\S+) \d\S*) (.+)$/;

function describeSections(sections) {
  let group = null;
  return sections.map(section => {
    const keys = sectionKeys(section.name);
    const isGroup = GROUP_KINDS.includes(keys.kind);
    group = isGroup ? keys.parts[0] : group;
    return {section, group, ...keys};
  });
}

function indexBy(entries, keysOf) {
  const index = new Map();
  for (const entry of entries) {
    for (const key of uniq(keysOf(entry)).filter(Boolean)) {
      if (!index.has(key)) {
        index.set(key, []);
      }
      index.get(key).push(entry);
    }
  }
  return index;
}

// Finds sections, given in outline order, by what people call them: "ch. V",
// "Chapter 5" and "Low Tide" all mean "Chapter 5: Low Tide".
export function sectionFinder(sections) {
  const entries = describeSections(sections);
  const byId = new Map(entries.map(entry => [entry.section.id, entry]));
  const byWhole = indexBy(entries, entry => [entry.whole]);
  const byPart = indexBy(entries, entry => entry.parts);
  const byGuess = indexBy(entries, entry => entry.guesses);
  const groups = new Set(entries.map(entry => entry.group));
  const kinds = new Set([
    ...COMMON_KINDS,
    ...entries.flatMap(entry => entry.kind ?? []),
  ]);

  const lookUp = key => byWhole.get(key) ?? byPart.get(key) ?? byGuess.get(key);
  const inGroup = (found, group) => found.filter(one => one.group === group);

  // "Part 2, Chapter 7", or "Chapter 9: The Calm" for a section "The Calm".
  function lookUpAfterNumber(key) {
    const [, label, kind, rest] = NUMBER_THEN_REST.exec(key) ?? [];
    if (!kinds.has(kind)) {
      return [];
    }
    if (GROUP_KINDS.includes(kind) && /^(?:chapter|scene) \d/.test(rest)) {
      const found = lookUp(rest) ?? [];
      return groups.has(label) ? inGroup(found, label) : found;
    }
    const titled = (!lookUp(label) && byWhole.get(rest)) || [];
    return titled.filter(entry => !entry.kind);
  }

  const keyOf = name => keyWords(name).join(' ');
  const withKey = key => lookUp(key) ?? lookUpAfterNumber(key);

  function choose(found, aboveId) {
    const near =
      found.length > 1 ? inGroup(found, byId.get(aboveId)?.group) : found;
    return near.length === 1 ? near[0].section : null;
  }

  // A name that several share means the one in the same part as `aboveId`.
  const one = (name, aboveId) => choose(withKey(keyOf(name)), aboveId);

  return {
    one,
    // Every section that the name can mean.
    all: name => withKey(keyOf(name)).map(entry => entry.section),
    // Whether this is all of some section's name, and not only its title.
    isWhole: name => byWhole.has(keyOf(name)),
    // Whether sections are counted in this word, as in "chapter".
    isKind: word => kinds.has(word),

    // A manuscript's chapter line may have more or less than the section's
    // name: its number decides, or else its title.
    forChapterLine(line, aboveId) {
      const {parts, guesses} = sectionKeys(line);
      const [title, ...labels] = guesses;
      const keys = [keyOf(line), ...parts, ...labels, title];
      const found = keys.filter(Boolean).map(withKey);
      return choose(found.find(some => some.length > 0) ?? [], aboveId);
    },
  };
}
