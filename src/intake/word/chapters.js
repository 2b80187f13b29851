import countBy from 'lodash/countBy';
import {t} from '../../locales/i18n';
import {LIMITS} from '../../rules/limits';
import {sectionFinder} from '../paste/section_finder';
import {keyWords} from '../paste/section_keys';
import {isGroup, pickChapterLines} from './chapter_lines';
import {shorten} from './shorten';

const ROOM_FOR_COUNT = 8;

// "Part Two" is also the start of a section called "Part Two, Chapter 1".
const isChapter = section => keyWords(section.name).includes('chapter');

// Gives each line a name that a section can have, and that no other line has.
function withNames(lines) {
  const plainName = ({text, kind, number, title}) =>
    kind === '' && !title ? t('word.chapter', {number}) : text;
  const totals = countBy(lines, line => `${plainName(line)}.`);
  const used = new Map();
  let group = null;
  return lines.map(line => {
    group = isGroup(line) ? line.text : group;
    const plain = plainName(line);
    const isShared = totals[`${plain}.`] > 1 && group && !isGroup(line);
    const name = shorten(
      isShared ? `${group}, ${plain}` : plain,
      LIMITS.sectionName,
    );
    const count = (used.get(name) ?? 0) + 1;
    used.set(name, count);
    return {
      ...line,
      group,
      name:
        count === 1
          ? name
          : `${shorten(name, LIMITS.sectionName - ROOM_FOR_COUNT)} (${count})`,
    };
  });
}

// The sections that a line can mean, by the first name to fit. A title that one
// section has outranks the number, unless it is a subheading.
function candidatesFor(
  {name, text, group, label = '', title, isSubheaded},
  finder,
) {
  const isTelling = !isSubheaded && finder.all(title).length === 1;
  const inGroup = group && label && `${group}, ${label}`;
  return (
    [name, text, isTelling && title, inGroup, label, title]
      .map(one => finder.all(one || ''))
      .find(found => found.length > 0) ?? []
  );
}

// A file's chapters in order, each `{paragraph, name, sectionId}`. One that the
// project lacks has no `sectionId`, and a part that it lacks has no name either.
export function findChapters(titleLines, sections) {
  const finder = sectionFinder(sections);
  const lines = withNames(pickChapterLines(titleLines, finder));
  const hasOnlyGroups = lines.every(isGroup);
  const takenIn = new Map();
  return lines.map(line => {
    const found = candidatesFor(line, finder).filter(
      one => !(isGroup(line) && isChapter(one)),
    );
    // Namesakes go in turn, and the first chapter of a second part is not that
    // of the first.
    const section =
      found.find(one => !takenIn.has(one)) ??
      found.find(one => takenIn.get(one) === line.group);
    takenIn.set(section, line.group);
    const isOffered = section || hasOnlyGroups || !isGroup(line);
    return {
      paragraph: line.index,
      name: isOffered ? line.name : null,
      sectionId: section?.id ?? null,
    };
  });
}
