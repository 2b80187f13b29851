import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import {GROUP_KINDS} from '../paste/section_keys';
import {withTitle} from './title_lines';

const SHORTEST_CONTENTS = 3;

export const isGroup = line =>
  GROUP_KINDS.includes(line.kind) && line.kind !== 'episode';
const isHeading = line => line.level !== null;
const standsOut = line => isHeading(line) || line.look !== '';
const isNextTo = (above, below) => above && below?.index === above.last + 1;
const groupsBy = (lines, key) => Object.values(groupBy(lines, key));

// "Chapter 7" with "Fog" on the line below is one chapter.
function joinTitles(lines) {
  const joined = [];
  for (const line of lines) {
    const above = joined.at(-1);
    const isTitle =
      isNextTo(above, line) &&
      !above.title &&
      !isGroup(above) &&
      // A year may be a title, and has no label.
      !line.label &&
      (standsOut(line) || !/[!?]$/.test(line.text));
    if (isTitle) {
      Object.assign(above, {
        text: withTitle(above.text, line.text),
        title: line.text,
        isSubheaded: isHeading(above) && line.level > above.level,
        level: above.level ?? line.level,
        last: line.index,
      });
    } else {
      joined.push({...line, last: line.index});
    }
  }
  return joined;
}

// A typed table of contents is a stack of plain lines that all come again.
function dropContents(lines) {
  const keyOf = line => line.label ?? line.text.toLowerCase();
  const lastOf = new Map(lines.map(line => [keyOf(line), line]));
  const isListed = line => !isHeading(line) && lastOf.get(keyOf(line)) !== line;
  let stack = 0;
  return groupsBy(
    lines.map((line, at) => ({
      line,
      stack: isNextTo(lines[at - 1], line) ? stack : (stack += 1),
    })),
    'stack',
  ).flatMap(entries => {
    const stacked = entries.map(({line}) => line);
    return stacked.filter(isListed).length >= SHORTEST_CONTENTS
      ? stacked.filter(line => !isListed(line))
      : stacked;
  });
}

// Lines such as "7" or "Day 7" that count upwards, with text between them.
function findSequence(lines) {
  const numbered = lines.filter(
    line =>
      line.number !== undefined &&
      (line.kind === '' || !line.title || standsOut(line)),
  );
  const sequences = groupsBy(numbered, 'kind').map(ofKind =>
    ofKind
      .filter(
        (line, at) =>
          !isNextTo(ofKind[at - 1], line) && !isNextTo(line, ofKind[at + 1]),
      )
      .filter(
        ({number}, at, apart) =>
          apart[at - 1]?.number === number - 1 ||
          apart[at + 1]?.number === number + 1,
      ),
  );
  return maxBy(sequences, 'length') ?? [];
}

// The chapters of a file that calls none so: the first of these ways to find any.
function findUnlabelled(lines, isSection) {
  const sectionsIn = some => some.filter(isSection).length;
  const naming = (groups, least) =>
    maxBy(
      groups.filter(some => sectionsIn(some) >= least),
      sectionsIn,
    );
  const levels = sortBy(groupsBy(lines.filter(isHeading), 'level'), '0.level');
  const looks = groupsBy(
    lines.filter(
      (line, at) => line.look !== '' && !isNextTo(line, lines[at + 1]),
    ),
    'look',
  );
  const ways = [
    naming(levels, 2),
    levels.find(level => level.length > 1),
    naming(levels, 1),
    findSequence(lines),
    naming(looks, 2),
    lines.filter(isSection),
    looks.find(some => some.length > 1 && some[0].look.includes('centered')),
  ];
  return ways.find(some => some?.length > 0) ?? [];
}

// Of the lines that may open a chapter, those that do. A part is among them,
// since it ends the chapter before it, and a subheading is not.
export function pickChapterLines(titleLines, finder) {
  const lines = dropContents(joinTitles(titleLines));
  const isSection = line => finder.all(line.text).length > 0;
  const labelled = lines.filter(line => line.kind === 'chapter');
  const numbered = labelled.filter(line => line.number !== undefined);
  const levels = new Set(numbered.filter(isHeading).map(line => line.level));
  const chapters = new Set([
    ...labelled,
    ...(numbered.length > 0
      ? lines.filter(line => levels.has(line.level))
      : findUnlabelled(
          lines.filter(line => !isGroup(line)),
          isSection,
        )),
  ]);
  // A title may have missed its style.
  const isStray = line =>
    numbered.length === 0 &&
    !isHeading(line) &&
    line.look !== '' &&
    isSection(line);
  return lines.filter(
    line =>
      chapters.has(line) ||
      isStray(line) ||
      (isGroup(line) && (!line.title || standsOut(line))),
  );
}
