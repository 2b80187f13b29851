import groupBy from 'lodash/groupBy';
import {isPart} from '../wording/namesakes';
import {numberIn} from './name_numbers';
import {keyWords} from './paste/section_keys';

const keyOf = text => keyWords(text).join(' ');

// With `byPart`, a name is compared only with those under the same part.
function describe(names, byPart) {
  let part = '';
  return names.map((name, index) => {
    const found = numberIn(name);
    const whole = keyOf(name) || name;
    const number =
      found && `${found.label || 'chapter'} ${found.number}${found.tail}`;
    const isHeading = isPart(name);
    part = isHeading && byPart ? (number ?? whole) : part;
    return {
      index,
      scope: isHeading ? 'parts' : part,
      whole,
      number,
      title: found ? keyOf(found.rest) : whole,
    };
  });
}

const untitledNumber = ({number, title}) => !title && number;

// The keys by which a listed name and a section are the same, surest first. Two
// titles under one number are two chapters.
const LIKENESSES = [
  [({whole}) => whole, ({whole}) => whole],
  [({title}) => title, ({title}) => title],
  [untitledNumber, ({number}) => number],
  [({number}) => number, untitledNumber],
];

// For each listed name, the index of the section that it is, or undefined.
function findExisting(names, sectionNames) {
  const byPart = names.some(isPart) && sectionNames.some(isPart);
  const listed = describe(names, byPart);
  const free = new Set(describe(sectionNames, byPart));
  const found = names.map(() => undefined);
  for (const [keyOfListed, keyOfSection] of LIKENESSES) {
    const candidates = groupBy(
      [...free].filter(keyOfSection),
      section => `${section.scope}/${keyOfSection(section)}`,
    );
    for (const item of listed.filter(keyOfListed)) {
      if (found[item.index] === undefined) {
        const section =
          candidates[`${item.scope}/${keyOfListed(item)}`]?.shift();
        free.delete(section);
        found[item.index] = section?.index;
      }
    }
  }
  return found;
}

// The listed names that are not sections yet, as `{name, index}`: each goes
// where the list has it among those that are, and last if none is.
export function missingSections(names, sectionNames) {
  const existing = findExisting(names, sectionNames);
  let index = existing.find(at => at !== undefined) ?? sectionNames.length;
  return names.flatMap((name, at) => {
    if (existing[at] === undefined) {
      return {name, index};
    }
    index = existing[at] + 1;
    return [];
  });
}
