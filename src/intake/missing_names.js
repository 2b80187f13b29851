import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import {nameKey} from '../rules/text';
import {fieldProblem} from '../wording/field_problem';
import {numberIn} from './name_numbers';

const OPENS = /^(?:prologue|preface|foreword|introduction)\b/i;
const CLOSES = /^(?:epilogue|afterword)\b/i;

// A Word file's other chapters are added along with those that a line waits for.
function sectionsWanted({lines, chapters}) {
  const names = lines.flatMap(line => (line.aside ? [] : line.missing));
  const others = chapters.filter(chapter => !chapter.sectionId);
  return names.length > 0 ? [...others.map(({name}) => name), ...names] : [];
}

// The names of the sections and drafts that these forms wait for.
export const namesWanted = forms => ({
  section: uniq(forms.flatMap(sectionsWanted)),
  draft: uniq(forms.flatMap(form => form.new_draft || [])),
});

// Those of the wanted names that the project lacks, and can have.
export function missingNames(catalog, ...wanted) {
  const missing = (facet, table, field) => {
    const names = uniqBy(
      wanted.flatMap(one => one[facet]),
      nameKey,
    );
    const taken = new Set(
      names.length > 0 ? catalog[facet].map(({name}) => nameKey(name)) : [],
    );
    return names.filter(
      name => !taken.has(nameKey(name)) && !fieldProblem(table, field, name),
    );
  };
  return {
    section: missing('section', 'sections', 'name'),
    draft: missing('draft', 'drafts', 'label'),
  };
}

function placeByChapters(name, list, chapters) {
  const placeOf = chapter =>
    list.findIndex(({id, name: other}) =>
      chapter.sectionId ? id === chapter.sectionId : other === chapter.name,
    );
  const at = chapters.findIndex(chapter => chapter.name === name);
  const isListed = chapter => placeOf(chapter) >= 0;
  const above = chapters.slice(0, at).findLast(isListed);
  const below = above ?? chapters.slice(at).find(isListed);
  return below ? placeOf(below) + Number(Boolean(above)) : list.length;
}

function placeByName({name, found}, list) {
  const isAlike = other => found && other.found?.series === found.series;
  const last = list.findLastIndex(isAlike);
  const next = list.findIndex(
    other => isAlike(other) && other.found.number > found.number,
  );
  const place =
    next >= 0
      ? next
      : list.findIndex((other, at) => last >= 0 && at > last && other.id);
  return OPENS.test(name) ? 0 : place >= 0 ? place : list.length;
}

// Where new names go among `entries`, as `{name, index}`: in the order of a Word
// file's `chapters`, or else by their numbers, or else last.
export function placeNames(names, entries, chapters = []) {
  const list = entries.map(({id, name}) => ({id, name, found: numberIn(name)}));
  const inFile = new Set(chapters.map(chapter => chapter.name));
  const isLast = name => !inFile.has(name) && CLOSES.test(name);
  for (const name of sortBy(names, isLast)) {
    const added = {name, found: numberIn(name)};
    const place = inFile.has(name)
      ? placeByChapters(name, list, chapters)
      : placeByName(added, list);
    list.splice(place, 0, added);
  }
  let added = 0;
  return list.flatMap(({id, name}, at) =>
    id ? [] : {name, index: at - added++},
  );
}
