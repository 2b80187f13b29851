import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import takeWhile from 'lodash/takeWhile';
import uniq from 'lodash/uniq';
import {LIMITS} from '../rules/limits';
import {nameKey} from '../rules/text';
import {findMentions} from './paste/mentions';
import {withoutPlaces} from './paste/pages';
import {sectionFinder} from './paste/section_finder';
import {GROUP_KINDS} from './paste/section_keys';
import {isTitleCase, namesWholeWork, wordsOf} from './paste/vocabulary';

// "Chapter 9 repeats chapter 2" is about one. These make it about both.
const ALSO = /\b(?:and|but|or)\b|[;&]/;
const NUMBERS = /^\d{1,3}[a-z]?(?:$| ?(?:[-–—,&+]|and|to) ?\d)/i;
const NO_PLACE = /^(?:\W*|n\/?a|none|all|various|several|throughout)$/i;

const isGroup = mention => GROUP_KINDS.includes(mention.kind);

// The names in a text. A part beside a chapter only says which chapter.
function namesIn(text, finder) {
  const mentions = findMentions(text, finder);
  const inner = mentions.filter(mention => !isGroup(mention));
  const group = inner.length > 0 && mentions.find(isGroup);
  const listed = group ? inner : mentions;
  return takeWhile(
    listed,
    ({start}, at) =>
      at === 0 || ALSO.test(text.slice(listed[at - 1].end, start)),
  )
    .flatMap(mention => mention.names)
    .map(name => (group ? `${group.names[0]}, ${name}` : name));
}

// As `namesIn`, for a heading, which may give a title. Chapters are renumbered
// more often than retitled, so a title outranks a number.
function namesInHeading(text, finder) {
  if (finder.all(text).length > 0) {
    return [text];
  }
  const heading = text.replace(/^(?=\d{1,3}[a-z]?\.? )/i, 'Chapter ');
  const names = namesIn(heading, finder);
  if (names.length !== 1) {
    return names;
  }
  const mentions = findMentions(heading, finder);
  const title = withoutPlaces(heading.slice(mentions.at(-1).end));
  if (/\p{L}|\d{4}/u.test(title) && finder.all(title).length === 1) {
    return [title];
  }
  const isNewName =
    finder.all(names[0]).length === 0 &&
    mentions[0].start === 0 &&
    text.length <= LIMITS.sectionName &&
    withoutPlaces(text) === text &&
    isTitleCase(title);
  return isNewName ? [text] : names;
}

function namesInCell(cell, finder) {
  const pieces = finder.all(cell).length > 0 ? [cell] : cell.split(/[;\n]/);
  return pieces.flatMap(untrimmed => {
    const piece = untrimmed.trim();
    const isKnown = text => finder.all(text).length > 0;
    const isNumbers = NUMBERS.test(piece) && !isKnown(piece);
    const names = namesInHeading(isNumbers ? `Chs ${piece}` : piece, finder);
    if (
      names.length > 0 ||
      NO_PLACE.test(piece) ||
      namesWholeWork(wordsOf(piece))
    ) {
      return names;
    }
    return piece.split(',').every(isKnown) ? piece.split(',') : piece;
  });
}

const NO_SECTIONS = sectionFinder([]);

export function isSectionName(text) {
  return findMentions(text, NO_SECTIONS)[0]?.start === 0;
}

// Gives each remark its `sectionIds` among one draft's `sections`, and the names
// that are `missing` from those. Its place is the first of these that names one:
// its `sectionNames` (a cell's text, or a list of whole names), what it is
// `about`, the writer's `sectionId`, and a mention in its summary.
export function fileRemarks(remarks, sections, sectionId = null) {
  const finder = sectionFinder(sections);
  const byName = groupBy(sections, ({name}) => `:${nameKey(name)}`);
  const exactly = name => byName[`:${nameKey(name)}`] ?? [];
  const loosely = memoize(name =>
    exactly(name).length > 0 ? exactly(name) : finder.all(name),
  );

  // A name that several sections answer to files nothing.
  const placeOf = (names, find) => ({
    sectionIds: uniq(
      names
        .map(name => find(name))
        .flatMap(found => (found.length === 1 ? found[0].id : [])),
    ),
    missing: uniq(names.filter(name => find(name).length === 0)),
  });
  const placeBy = readNames =>
    memoize(text => {
      const names = readNames(text, finder);
      return names.length > 0 && placeOf(names, loosely);
    });
  const [ofCell, ofHeading, ofText] = [
    namesInCell,
    namesInHeading,
    namesIn,
  ].map(placeBy);

  return remarks.map(remark => {
    const {sectionNames = '', about = '', summary} = remark;
    const named = Array.isArray(sectionNames)
      ? placeOf(sectionNames, exactly)
      : ofCell(sectionNames) || ofHeading(about);
    const place = named || {
      sectionIds: sectionId ? [sectionId] : (ofText(summary).sectionIds ?? []),
      missing: [],
    };
    return {...place, ...remark};
  });
}
