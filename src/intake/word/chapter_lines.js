import groupBy from 'lodash/groupBy';
import maxBy from 'lodash/maxBy';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import {t} from '../../locales/i18n';

const GROUP_KINDS = ['part', 'act', 'book', 'volume'];
const SHORTEST_CONTENTS = 3;

export const isGroup = line => GROUP_KINDS.includes(line.kind);
const isHeading = line => line.level !== null;
const hasLabel = line => line.kind !== undefined;
const standsOut = line => isHeading(line) || line.look !== '';
const isNextTo = (above, below) => above && below?.index === above.last + 1;
const labelOf = line =>
  line.number === undefined
    ? line.text.toLowerCase()
    : `${line.kind} ${line.number}`;

// Word itself numbers some headings, and their text then lacks the number.
function countHeadings(lines) {
  const counts = new Map();
  return lines.map(line => {
    if (!line.isCounted || hasLabel(line)) {
      return line;
    }
    const number = (counts.get(line.level) ?? 0) + 1;
    counts.set(line.level, number);
    const label = t('word.chapter', {number});
    return line.text === ''
      ? {...line, text: label, kind: 'chapter', number, hasTitle: false}
      : {...line, otherName: label};
  });
}

// "Chapter 7" with "Fog" on the line below is one chapter.
function joinTitles(lines) {
  const joined = [];
  for (const line of lines) {
    const above = joined[joined.length - 1];
    const isTitle =
      isNextTo(above, line) &&
      !above.hasTitle &&
      !isGroup(above) &&
      // A year may be a title, and has no label.
      !hasLabel(line) &&
      (standsOut(line) || !/[!?]$/.test(line.text));
    if (isTitle) {
      const label = above.text.replace(/[.:]$/, '');
      joined[joined.length - 1] = {
        ...above,
        text: `${label}${above.kind ? ':' : '.'} ${line.text}`,
        level: above.level ?? line.level,
        hasTitle: true,
        last: line.index,
      };
    } else {
      joined.push({...line, last: line.index});
    }
  }
  return joined;
}

// A typed table of contents is a stack of plain lines that all come again.
function dropContents(lines) {
  const lastOf = new Map(lines.map(line => [labelOf(line), line]));
  const stacks = [];
  lines.forEach((line, at) => {
    if (isNextTo(lines[at - 1], line)) {
      stacks[stacks.length - 1].push(line);
    } else {
      stacks.push([line]);
    }
  });
  const isListed = line =>
    !isHeading(line) && lastOf.get(labelOf(line)) !== line;
  return stacks.flatMap(stack =>
    stack.filter(isListed).length >= SHORTEST_CONTENTS
      ? stack.filter(line => !isListed(line))
      : stack,
  );
}

// Lines such as "7" or "Day 7" that count upwards, with text between them.
function findSequence(lines) {
  const numbered = lines.filter(
    line =>
      line.number !== undefined &&
      (line.kind === '' || !line.hasTitle || standsOut(line)),
  );
  const sequences = Object.values(groupBy(numbered, 'kind')).map(ofKind => {
    const apart = ofKind.filter(
      (line, at) =>
        !isNextTo(ofKind[at - 1], line) && !isNextTo(line, ofKind[at + 1]),
    );
    return apart.filter(
      ({number}, at) =>
        apart[at - 1]?.number === number - 1 ||
        apart[at + 1]?.number === number + 1,
    );
  });
  return maxBy(sequences, 'length') ?? [];
}

// Of the lines that may open a chapter, those that do. A part is among them,
// since it ends the chapter before it. `finder` knows the project's sections.
export function pickChapterLines(titleLines, finder) {
  const lines = dropContents(joinTitles(countHeadings(titleLines)));
  const named = new Map(lines.map(line => [line, finder.all(line.text)]));
  const saysChapter = line => line.kind === 'chapter';
  const evidenceIn = some =>
    uniq(
      some.flatMap(line =>
        saysChapter(line) ? labelOf(line) : named.get(line),
      ),
    ).length;
  const labelled = lines.filter(saysChapter);

  // The level that names most chapters, or else the highest that repeats.
  function byStyle() {
    const levels = sortBy(
      Object.values(
        groupBy(
          lines.filter(line => isHeading(line) && !isGroup(line)),
          'level',
        ),
      ),
      ([line]) => line.level,
    );
    const best = maxBy(levels, evidenceIn) ?? [];
    if (evidenceIn(best) > 0 || labelled.length > 1) {
      return evidenceIn(best) > 0 ? best : [];
    }
    return levels.find(level => level.length > 1) ?? [];
  }

  // The look that names most sections, or else that which starts most pages.
  function byLook() {
    const aboveText = lines.filter(
      (line, at) => line.look !== '' && !isNextTo(line, lines[at + 1]),
    );
    const looks = Object.values(groupBy(aboveText, 'look'));
    const pagesStarted = some => some.filter(line => line.startsPage).length;
    const best = [evidenceIn, pagesStarted]
      .map(score =>
        maxBy(
          looks.filter(some => score(some) > 1),
          score,
        ),
      )
      .find(Boolean);
    return best ?? [];
  }

  const marked = uniq([...byStyle(), ...labelled]);
  const sure = uniq([
    ...marked,
    ...(marked.length > 1
      ? []
      : ([findSequence(lines), byLook()].find(some => some.length > 1) ?? [])),
    ...lines.filter(
      line => isGroup(line) && (!line.hasTitle || standsOut(line)),
    ),
  ]);

  // Any other line counts if it is the best to name a section that is left.
  const taken = new Set(
    sure.flatMap(line => finder.forChapterLine(line.text) ?? []),
  );
  const others = sortBy(lines, [
    line => !isHeading(line),
    line => !standsOut(line),
  ]).filter(line => {
    const [section, another] = named.get(line);
    const counts =
      section &&
      !another &&
      !taken.has(section) &&
      (sure.length < 2 || standsOut(line));
    return counts && taken.add(section);
  });
  return sortBy(uniq([...sure, ...others]), 'index');
}
