import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import {nameKey} from '../rules/text';

const PART = /^(?:part|pt|book|volume|vol|act|season|side|disc)\b\.?\s*\S/i;

export const isPart = name => PART.test(name);

// The prefix keeps a name such as "__proto__" an ordinary key.
const namesakeGroups = entries =>
  Object.values(groupBy(entries, entry => ` ${nameKey(entry.name)}`)).filter(
    group => group.length > 1,
  );

// The first keeps its plain name.
const byPlace = group =>
  group.map((_, index) => index > 0 && {by: 'place', text: String(index + 1)});

function withMarks(entries, groups, marksOf) {
  const marks = new Map(
    groups.flatMap(group =>
      marksOf(group).map((apart, index) => [group[index], apart]),
    ),
  );
  return entries.map(entry =>
    marks.has(entry)
      ? {...entry, hasNamesake: true, apart: marks.get(entry)}
      : entry,
  );
}

// Gives readers, files or drafts that share a name an `apart`, which `entryName`
// shows. It counts them from the oldest, and never shows contact details.
export const tellApart = entries =>
  withMarks(
    entries,
    namesakeGroups(entries).map(group => sortBy(group, 'id')),
    byPlace,
  );

// Likewise for one project's sections, in their order: by the part above them,
// or else by the nearest section above that has a name of its own.
export function tellSectionsApart(sections) {
  const groups = namesakeGroups(sections);
  const shared = new Set(groups.flat());
  const above = new Map();
  let nearest = {};
  for (const section of sections) {
    const {name} = section;
    if (shared.has(section)) {
      above.set(section, nearest);
    } else {
      nearest = {part: isPart(name) ? name : nearest.part, after: name};
    }
  }
  return withMarks(sections, groups, group => {
    const textsBy = by => group.map(section => above.get(section)[by]);
    const by = ['part', 'after'].find(
      way => new Set(textsBy(way)).size === group.length,
    );
    return by ? textsBy(by).map(text => text && {by, text}) : byPlace(group);
  });
}
