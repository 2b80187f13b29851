import {numberIn} from '../../intake/name_numbers';
import {sectionFinder} from '../../intake/paste/section_finder';
import {t} from '../../locales/i18n';
import {NONE} from '../../rules/filters';
import {NAME_FIELDS, PRIORITIES} from '../../rules/tables';
import {loadCatalog} from '../../stores/use_cases/catalog';
import {addEntry} from '../../stores/use_cases/outline';
import {loadReaders} from '../../stores/use_cases/readers';
import {entryName, ownName} from '../../utils/entry_name';
import {fieldProblem} from '../../utils/field_problem';
import {offerAsCurrent} from '../outline/offer_as_current';
import {choose} from './prompts';

export const optionFor = entry => ({
  id: entry.id,
  title: ownName(entry),
  value: entry.isCurrent ? t('picker.current') : undefined,
});

// A `findIds` for sections or drafts: "Chapter 5" means "Chapter 5: Low Tide",
// and so does "5".
export function finderOf(entries) {
  const finder = sectionFinder(entries);
  return typed => {
    const found = finder.all(typed);
    return (
      found.length > 0
        ? found
        : entries.filter(({name}) => String(numberIn(name)?.number) === typed)
    ).map(entry => entry.id);
  };
}

// Readers of one name also show what tells a writer which is which.
export const readerOption = reader => ({
  ...optionFor(reader),
  detail: reader.hasNamesake
    ? [
        reader.email || reader.phone,
        t('picker.notesHere', {count: reader.notes}),
      ]
        .filter(Boolean)
        .join(' · ')
    : undefined,
});

export const nameIn = (catalog, facet, id) =>
  entryName(
    facet,
    catalog[facet].find(entry => entry.id === id),
  );

// Picks a section, draft or reader, or adds one on the spot. Resolves to its id,
// to null for none, and to undefined if the user backs out.
export async function pickEntry(facet, projectId, chosenId) {
  const {table, field} = NAME_FIELDS[facet];
  const isReader = facet === 'reader';
  const entries = (await loadCatalog({projectId}))[facet];
  const options =
    isReader && entries.some(entry => entry.hasNamesake)
      ? (await loadReaders(projectId)).map(readerOption)
      : entries.map(optionFor);
  const id = await choose({
    title: t(`picker.choose.${facet}`),
    options: [...options, {id: NONE, title: t(`none.${facet}`)}],
    chosen: chosenId === null ? NONE : chosenId,
    findIds: isReader ? undefined : finderOf(entries),
    adding: {
      problemOf: name => fieldProblem(table, field, name),
      label: t(`picker.find.${facet}`),
      onAdd: name => addEntry(facet, projectId, name),
    },
  });
  if (id === NONE) {
    return null;
  }
  if (facet === 'draft' && id && !entries.some(entry => entry.id === id)) {
    await offerAsCurrent(projectId, id);
  }
  return id;
}

export const priorityOptions = () =>
  PRIORITIES.map(id => ({id, title: t(`priority.${id}`)}));

export const pickPriority = chosen =>
  choose({title: t('priority.title'), options: priorityOptions(), chosen});
