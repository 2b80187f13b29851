import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import takeWhile from 'lodash/takeWhile';
import uniq from 'lodash/uniq';
import {LIMITS} from '../rules/limits';
import {nameKey} from '../rules/text';
import {findMentions, namesOf} from './paste/mentions';
import {findLocation} from './paste/pages';
import {sectionFinder} from './paste/section_finder';
import {GROUP_KINDS} from './paste/section_keys';
import {isTitleCase, namesWholeWork, wordsOf} from './paste/vocabulary';

// "Chapter 9 repeats chapter 2" is about one. These make it about both.
const ALSO = /(?:\b(?:and|but|or)|[;&])(?: .{0,40}\bin)?[ (]*$/;
const NUMBERS = /^\d{1,3}[a-z]?(?:$| ?(?:[-–—,&+]|and|to) ?\d)/i;
const NO_PLACE =
  /^(?:[^\p{L}\d]*|n\/?a|none|all|various|several|throughout)$/iu;
const NO_SECTIONS = sectionFinder([]);

export const isSectionName = text =>
  findMentions(text, NO_SECTIONS)[0]?.start === 0;

const isGroup = mention => GROUP_KINDS.includes(mention.kind);

// The names in a text. A part beside a chapter only says which chapter.
function namesIn(text, finder) {
  const mentions = findMentions(text.slice(0, LIMITS.comment), finder);
  const inner = mentions.filter(mention => !isGroup(mention));
  const group = inner.length > 0 && mentions.find(isGroup);
  const listed = group ? inner : mentions;
  return takeWhile(
    listed,
    ({start}, at) =>
      at === 0 || ALSO.test(text.slice(listed[at - 1].end, start)),
  )
    .flatMap(namesOf)
    .map(name => (group ? `${group.name}, ${name}` : name));
}

// As `namesIn`. A new chapter keeps the title that its heading gives it.
function namesInHeading(text, finder) {
  if (finder.all(text).length > 0) {
    return [text];
  }
  const heading = text.replace(/^(\d{1,3}[a-z]?)\. /i, 'Chapter $1: ');
  const names = namesIn(heading, finder);
  const [first] = findMentions(heading, finder);
  const title = first?.start === 0 ? heading.slice(first.end) : '';
  const isNewName =
    names.length === 1 &&
    finder.all(names[0]).length === 0 &&
    text.length <= LIMITS.sectionName &&
    !findLocation(text) &&
    isTitleCase(title);
  return isNewName ? [text] : names;
}

function namesInCell(cell, finder) {
  const isKnown = text => finder.all(text).length > 0;
  const pieces = isKnown(cell) ? [cell] : cell.split(/[;\n]/);
  return pieces
    .map(piece => piece.trim())
    .flatMap(piece => {
      if (NUMBERS.test(piece) && !isKnown(piece)) {
        return namesIn(`Chapters ${piece}`, finder);
      }
      const names = namesInHeading(piece, finder);
      const isGeneral = NO_PLACE.test(piece) || namesWholeWork(wordsOf(piece));
      const titles = piece.split(',').every(isKnown) ? piece.split(',') : piece;
      return names.length > 0 || isGeneral ? names : titles;
    });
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
