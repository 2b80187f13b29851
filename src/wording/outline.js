import last from 'lodash/last';
import partition from 'lodash/partition';
import {t} from '../locales/i18n';
import {hasSection, nameInDraft} from '../rules/outline';
import {entryName} from './entry_name';
import {tellSectionsApart} from './namesakes';

// A section under the name that it has in this draft.
export function sectionIn(section, draft) {
  const name = nameInDraft(section, draft);
  const isCut = section.isCut && !hasSection(section, draft);
  if (name === section.name) {
    return isCut === section.isCut ? section : {...section, isCut};
  }
  return {...section, name, isCut, apart: undefined};
}

// The sections of a draft, under its names, and also those in `notedIds`.
export function outlineOf(catalog, draftId, notedIds = new Set()) {
  const draft = catalog.draft.find(({id}) => id === draftId);
  const sections = catalog.section.filter(
    section => hasSection(section, draft) || notedIds.has(section.id),
  );
  const isAsToday = one => one.isToday && nameInDraft(one, draft) === one.name;
  if (!draft || draft.isCurrent || sections.every(isAsToday)) {
    return sections;
  }
  const renamed = tellSectionsApart(
    sections
      .filter(section => section.projectId === draft.projectId)
      .map(section => ({...sectionIn(section, draft), apart: undefined})),
  );
  return sections.map(section =>
    section.projectId === draft.projectId ? renamed.shift() : section,
  );
}

// A cut section that shares its name says so in that name.
export function draftMark({addedIn, cutIn, apart}) {
  if (cutIn) {
    return apart?.by === 'cut' ? null : t('outline.cutIn', {name: cutIn.name});
  }
  return addedIn ? t('outline.newIn', {name: addedIn.name}) : null;
}

const NUMBERED = /^(?:(\p{L}+)(\.?) )?(\d+)(?:$|[.:)]? (.*))/u;

// For a note on `draft` that shows under today's name of its section. A title
// that has not changed is left out.
export function formerName(section, draft) {
  const name = nameInDraft(section, draft);
  if (name === section.name) {
    return null;
  }
  const [, word = t('outline.section.word'), dot = '', number, title] =
    NUMBERED.exec(name) ?? [];
  const isRenumbered = title && title === NUMBERED.exec(section.name)?.[4];
  return t('outline.was', {
    name: isRenumbered ? `${word}${dot} ${number}` : name,
  });
}

const COUNTABLE = /^(?:chapter|scene|part|act|track|section|episode|book)$/i;

function runsOf(items, follows) {
  const runs = [];
  items.forEach((item, at) => {
    if (at === 0 || !follows(items[at - 1], item)) {
      runs.push([]);
    }
    last(runs).push(item);
  });
  return runs;
}

// "Chapters 3, 8–10", if one word and a number tell each of them.
function byNumbers(sections) {
  const found = sections.map(
    ({name, apart, owner}) =>
      (!apart || apart.by === 'cut') && !owner && NUMBERED.exec(name),
  );
  if (!found.every(match => match && match[1] === found[0][1])) {
    return null;
  }
  const [, word = t('outline.section.word'), dot] = found[0];
  const runs = runsOf(
    found.map(match => Number(match[3])),
    (previous, number) => number === previous + 1,
  );
  const numbers = runs.map(run =>
    run.length > 1 ? `${run[0]}–${last(run)}` : run[0],
  );
  return `${word}${dot || (COUNTABLE.test(word) ? 's' : '')} ${numbers.join(', ')}`;
}

// `sections` are some of `outline`, in its order.
export function sectionsText(sections, outline = []) {
  const nameOf = section => entryName('section', section);
  if (sections.length < 2) {
    return nameOf(sections[0]);
  }
  // Others have taken the numbers of those that were cut.
  const [cut, kept] = partition(sections, 'isCut');
  if (cut.length > 0) {
    return t(kept.length > 0 ? 'outline.andCut' : 'outline.allCut', {
      names: sectionsText(kept, outline),
      count: cut.length,
    });
  }
  const byNames = () => {
    const places = new Map(outline.map(({id}, place) => [id, place]));
    return runsOf(
      sections,
      (previous, {id}) => places.get(id) - places.get(previous.id) === 1,
    )
      .flatMap(run =>
        run.length > 2
          ? t('outline.run', {first: nameOf(run[0]), last: nameOf(last(run))})
          : run.map(nameOf),
      )
      .join(', ');
  };
  return byNumbers(sections) ?? byNames();
}
