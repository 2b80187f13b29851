import uniqBy from 'lodash/uniqBy';
import {nameKey, tidyName} from '../rules/text';
import {fieldProblem} from '../wording/field_problem';

// A comma that is not in a number, a line break, or the space before a hashtag.
const SEPARATOR = /(,(?!\d{3})|[，、،\n]|\s(?=#[^\s#\d]))/;

// How many pieces of typed text one stored name can span.
const MOST_PIECES = 8;

const MOST_NAMES = 50;

const isBlank = name => /^[#＃\s\u200c\u200d]*$/.test(name);

// The tag names in typed text. One of `tags` whose name has a comma stays whole.
export function tagNamesIn(text, tags = []) {
  const loosely = name => nameKey(name).replace(/ ?, ?/g, ',');
  const whole = new Map(
    tags
      .filter(tag => SEPARATOR.test(tag.name))
      .map(tag => [loosely(tag.name), tag.name]),
  );
  // Pieces are at the even places, with their separators between them.
  const parts = text.split(SEPARATOR);
  const names = [];
  for (let start = 0; start < parts.length; start += 2) {
    const storedUpTo = end =>
      whole.get(loosely(parts.slice(start, end + 1).join('')));
    let end = whole.size > 0 ? start + 2 * MOST_PIECES : start;
    while (end > start && !storedUpTo(end)) {
      end -= 2;
    }
    names.push(end > start ? storedUpTo(end) : tidyName(parts[start]));
    start = end;
  }
  return uniqBy(
    names.filter(name => !isBlank(name)),
    nameKey,
  );
}

export const newNamesOf = (names, tags) =>
  names.filter(name => !tags.some(tag => tag.id === nameKey(name)));

// A tag field left blank adds no tag, which is no problem.
export function typedTagsProblem(text, tags) {
  if (text.split(SEPARATOR).length > 2 * MOST_NAMES) {
    return {reason: 'too_many_tags', limit: MOST_NAMES};
  }
  return (
    tagNamesIn(text, tags)
      .map(name => fieldProblem('tags', 'name', name))
      .find(Boolean) ?? null
  );
}

// The name that is still being typed, which is what a tag field searches for.
export const lastNameIn = text => tidyName(text.split(SEPARATOR).at(-1));

// Picking a tag ends the search. The names that were finished before it stay.
export const withoutLastName = text =>
  text.split(SEPARATOR).slice(0, -1).join('');
