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
// "Chapter 9 The Return", but not "Chapter 9 is slow".
const LABEL_THEN_TITLE =
  /^(\S+ \S+) \p{Lu}\p{Ll}\S*(?: (?:\p{Lu}\p{Ll}\S*|of|the|a|and|in|to))*$/u;
// The "Ch 7" of "Ch 7, the dinner scene: too long".
const LABEL_THEN_PLACE = /^(\p{L}+\.? ?\d+), \D+$/u;
const FINAL_STOP = /[.!?]$/;
// "Chapter 7!!" says something, so it stays as a note.
const REACTION = /[!?\p{So}]|[:;]-?[()]/u;

// These end the section above them even if the project has no such section.
const MAIN_KINDS = ['chapter', 'part', 'act', 'book'];
const UNNUMBERED = /^(?:prologue|epilogue|interlude|afterword)$/;
const GENERAL =
  /^(?:overall|in general|general|generally|big picture|summary|in summary|misc|(?:overall|general|final|other|closing) (?:thoughts|notes|comments|impressions?))$/;
const NUMBERED = /^(\S+?)s? \d\S*(?: (?:and |to )?\d\S*)*$/;
const NUMBER_THEN_REST = /^((\S+) \d\S*) (.+)$/;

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
  const kinds = new Set([
    ...MAIN_KINDS,
    ...entries.flatMap(entry => entry.kind ?? []),
  ]);

  const lookUp = key => byWhole.get(key) ?? byPart.get(key) ?? byGuess.get(key);

  // "Part 2, Chapter 7", or "Chapter 9: The Calm" for a section "The Calm".
  function lookUpAfterNumber(key) {
    const [, label, kind, rest] = NUMBER_THEN_REST.exec(key) ?? [];
    if (!kinds.has(kind)) {
      return null;
    }
    if (kind !== 'chapter' && rest.startsWith('chapter ')) {
      return lookUp(rest);
    }
    const section = byWhole.get(rest);
    return lookUp(label) || section?.kind ? null : section;
  }

  function isMissingSection(name, key) {
    // The numbers of "Chapter 7: 8/10" are not one name.
    const [, kind] = (!/[:(]| [-–—] /.test(name) && NUMBERED.exec(key)) || [];
    return kinds.has(kind) || UNNUMBERED.test(key) || GENERAL.test(key);
  }

  return name => {
    const key = keyWords(name).join(' ');
    return (
      lookUp(key) ??
      lookUpAfterNumber(key) ??
      (isMissingSection(name, key) ? UNKNOWN : null)
    );
  };
}

const hasNumber = name => keyWords(name).some(word => /^\d/.test(word));

function stripSurroundings(name) {
  const core = name.replace(LEAD_IN, '').replace(TRAILER, '');
  const [, label] = LABEL_THEN_TITLE.exec(core) ?? [];
  return label && hasNumber(label) ? label : core;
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

  function findSurrounded(name) {
    const core = stripSurroundings(name);
    return core === name ? null : find(core);
  }

  function findBeforeNote(line) {
    for (const {0: separator, index} of findSeparators(line)) {
      const name = line.slice(0, index);
      const [, label] =
        (separator === ':' && LABEL_THEN_PLACE.exec(name)) || [];
      const section =
        find(name) ?? findSurrounded(name) ?? (label && find(label));
      // "Anna. She never listens." and "7:30 is too early" are prose.
      const isProse =
        (separator.startsWith('.') && !hasNumber(name)) || /^\d+$/.test(name);
      if (section && !isProse) {
        return section;
      }
    }
    return null;
  }

  return line => {
    const isShort = line.length <= LONGEST_HEADING;
    const named = isShort && find(line);
    if (named) {
      const adds = pattern => pattern.test(line) && !pattern.test(named.name);
      return adds(FINAL_STOP) && !hasNumber(line)
        ? null
        : {sectionId: named.id, isBare: !adds(REACTION)};
    }
    const section =
      findBeforeNote(line) ??
      (isShort && !FINAL_STOP.test(line) && findSurrounded(line));
    return section ? {sectionId: section.id, isBare: false} : null;
  };
}
