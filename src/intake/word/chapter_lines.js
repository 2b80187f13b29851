import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import {GROUP_KINDS} from '../paste/section_keys';
import {withTitle} from './title_lines';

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

// A typed table of contents is a stack of three or more plain lines that
// all come again.
function dropContents(lines) {
  const keyOf = line => line.label ?? line.text.toLowerCase();
  const lastOf = new Map(lines.map(line => [keyOf(line), line]));
  const isListed = line => !isHeading(line) && lastOf.get(keyOf(line)) !== line;
  const opensStack = at =>
    [at, at + 1, at + 2].every(
      next =>
        lines[next] &&
        isListed(lines[next]) &&
        (next === at || isNextTo(lines[next - 1], lines[next])),
    );
  return lines.filter((_, at) => ![at - 2, at - 1, at].some(opensStack));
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
  const namesSections = some => some.length > 1 && some.some(isSection);
  const levels = sortBy(groupsBy(lines.filter(isHeading), 'level'), '0.level');
  const looks = groupsBy(
    lines.filter(
      (line, at) => line.look !== '' && !isNextTo(line, lines[at + 1]),
    ),
    'look',
  );
  const ways = [
    levels.find(namesSections),
    levels.find(level => level.length > 1),
    findSequence(lines),
    maxBy(looks.filter(namesSections), some => some.filter(isSection).length),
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
  const others = lines.filter(line => !isGroup(line));
  // Where titles are all there is, one may have missed its style.
  const isStray = line =>
    !isHeading(line) && standsOut(line) && isSection(line);
  const chapters = new Set([
    ...labelled,
    ...lines.filter(line => isGroup(line) && (!line.title || standsOut(line))),
    ...(numbered.length > 0
      ? others.filter(line => levels.has(line.level))
      : [...findUnlabelled(others, isSection), ...others.filter(isStray)]),
  ]);
  return lines.filter(line => chapters.has(line));
}
