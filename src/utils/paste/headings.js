import {LIMITS} from '../../rules/limits';
import {keyWords, sectionKeys} from './section_keys';

const LONGEST_HEADING = LIMITS.sectionName + 40;
const MOST_SEPARATORS = 4;

// What stands between a section's name and a note on the same line.
const SEPARATOR = /[:：]|[-–—] |[–—](?!\d)|\.[*_]{0,2} /g;
// Words around a name that leave it a heading: "Notes on Chapter 7, p. 112".
const LEAD_IN =
  /^[*_]{0,2}(?:(?:notes|comments|thoughts) (?:on|for)|re:?|on|about) /i;
const TRAILER =
  /(?:,? (?:pp?|pg|pages?)\.? ?\d[-–\d]*| \([^()]*\)| notes| comments| thoughts)[*_ ]{0,3}$/i;
// "Chapter 7!!" says something, so it stays as a note.
const REACTION = /[!?\p{So}]|[:;]-?[()]/u;

// These end the section above them even if the project has no such section.
const MAIN_KINDS = ['chapter', 'part', 'act', 'book'];
const UNNUMBERED = /^(?:prologue|epilogue|interlude|afterword)$/;
const NUMBERED = /^(\S+?)s? \d\S*(?: (?:and |to )?\d\S*)*$/;

const UNKNOWN = {id: null, name: ''};

// A key that two sections share names neither.
function indexBy(entries, keysOf) {
  const index = new Map();
  for (const entry of entries) {
    for (const key of new Set(keysOf(entry))) {
      index.set(key, index.has(key) ? UNKNOWN : entry);
    }
  }
  index.delete('');
  return index;
}

// Gives a function from a name to its section, to UNKNOWN if it names a section
// that cannot be told, or to nothing if it is no section's name at all.
function sectionFinder(sections) {
  const entries = sections.map(({id, name}) => ({
    id,
    name,
    ...sectionKeys(name),
  }));
  const byWhole = indexBy(entries, entry => [entry.whole]);
  const byPart = indexBy(entries, entry => entry.parts);
  const byGuess = indexBy(entries, entry => entry.guesses);
  const kinds = new Set([...MAIN_KINDS, ...entries.map(entry => entry.kind)]);

  return name => {
    const words = keyWords(name);
    const key = words.join(' ');
    const section = byWhole.get(key) ?? byPart.get(key) ?? byGuess.get(key);
    if (section) {
      return section;
    }
    const [, kind] = NUMBERED.exec(key) ?? [];
    return UNNUMBERED.test(key) || (kind && kinds.has(kind)) ? UNKNOWN : null;
  };
}

// Where the name may end in a line that goes on with a note, longest first.
const findSeparators = line =>
  Array.from(line.slice(0, LONGEST_HEADING).matchAll(SEPARATOR))
    .slice(0, MOST_SEPARATORS)
    .reverse();

// Gives a function from a line to `{sectionId, isBare}`, or to null if the line
// is no heading. A bare heading holds nothing but a name.
export function headingReader(sections) {
  const find = sectionFinder(sections);

  function findLoosely(name) {
    const core = name.replace(LEAD_IN, '').replace(TRAILER, '');
    return find(name) ?? (core === name ? null : find(core));
  }

  function findBeforeNote(line) {
    const separators = findSeparators(line);
    for (const {0: separator, index} of separators) {
      const name = line.slice(0, index);
      // After a title, a full stop is prose: "Anna. She never listens."
      const isProse =
        separator.startsWith('.') && !/\d/.test(keyWords(name).join(''));
      const section = !isProse && findLoosely(name);
      if (section) {
        return section;
      }
    }
    return null;
  }

  return line => {
    const isShort = line.length <= LONGEST_HEADING;
    const named = isShort && find(line);
    if (named) {
      const isBare = !REACTION.test(line) || REACTION.test(named.name);
      return {sectionId: named.id, isBare};
    }
    const section =
      findBeforeNote(line) ??
      (isShort && !/[.!?]$/.test(line) && findLoosely(line));
    return section ? {sectionId: section.id, isBare: false} : null;
  };
}
