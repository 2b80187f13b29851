import escapeRegExp from 'lodash/escapeRegExp';
import sortBy from 'lodash/sortBy';
import upperFirst from 'lodash/upperFirst';
import {t} from '../locales/i18n';

// Words of a reader's name that are no name by themselves.
const COMMON =
  /^(?:the|our|mrs?|miss|prof|aunt|uncle|reader|anonymous|beta|book|club|group)$/i;

// Scripts without letter case join words to their neighbours.
const CASED = '[\\p{Lu}\\p{Ll}\\d]';

// How a reader may be written: in full, or by their first or last name. A name
// of one word needs its capital, so that a Will leaves "will" alone.
function spellingsOf(name) {
  const words = name.match(/\p{Lu}[\p{L}\p{M}-]{2,}/gu) ?? [];
  return [
    name,
    upperFirst(name),
    name.toUpperCase(),
    ...(name.includes(' ') ? [name.toLowerCase()] : []),
    ...words.filter(word => !COMMON.test(word)),
  ];
}

// Numbers these readers. `numberOf(reader)` is "Reader 2", and `hideNames(text)`
// puts that for each of their names, or "a reader" for one that two share.
export function numberReaders(readers) {
  const numbers = new Map(readers.map(({id}, place) => [id, place + 1]));
  const numberOf = ({id}) => t('sharedPlan.reader', {number: numbers.get(id)});
  const owners = new Map();
  for (const reader of readers) {
    for (const spelling of new Set(spellingsOf(reader.name))) {
      owners.set(spelling, owners.has(spelling) ? null : reader);
    }
  }
  const longestFirst = sortBy([...owners.keys()], name => -name.length);
  const names = new RegExp(
    `(?<!${CASED})(?:${longestFirst.map(escapeRegExp).join('|')})(?!${CASED})`,
    'gu',
  );
  const replacementOf = name =>
    owners.get(name) ? numberOf(owners.get(name)) : t('sharedPlan.someReader');
  return {
    numberOf,
    hideNames: text =>
      readers.length > 0 ? text.replace(names, replacementOf) : text,
  };
}
