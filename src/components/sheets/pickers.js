import {numberIn} from '../../intake/name_numbers';
import {sectionFinder} from '../../intake/paste/section_finder';
import {t} from '../../locales/i18n';
import {NONE} from '../../rules/filters';
import {NAME_FIELDS, PRIORITIES} from '../../rules/tables';
import {offerUndoOfAll, undoAll} from '../../stores/changes';
import {loadCatalog} from '../../stores/use_cases/catalog';
import {addEntry} from '../../stores/use_cases/outline';
import {loadReaders} from '../../stores/use_cases/readers';
import {entryName, ownName} from '../../wording/entry_name';
import {fieldProblem} from '../../wording/field_problem';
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

// Asks for a section, draft or reader, which can be added on the spot. Resolves to
// `{id, addition}`, where `id` is null for none, or to null if the user backs out.
// An `addition` has what `change` gave, as `done`, and a `message` for Undo.
async function askForEntry(facet, projectId, chosenId) {
  const {table, field} = NAME_FIELDS[facet];
  const isReader = facet === 'reader';
  const entries = (await loadCatalog({projectId}))[facet];
  const options =
    isReader && entries.some(entry => entry.hasNamesake)
      ? (await loadReaders(projectId)).map(readerOption)
      : entries.map(optionFor);
  let addition = null;

  async function onAdd(name) {
    const done = await addEntry(facet, projectId, name);
    addition = done && {done, message: t('outline.added', {count: 1, name})};
    return done;
  }

  const id = await choose({
    title: t(`picker.choose.${facet}`),
    options: [...options, {id: NONE, title: t(`none.${facet}`)}],
    chosen: chosenId === null ? NONE : chosenId,
    findIds: isReader ? undefined : finderOf(entries),
    adding: {
      problemOf: name => fieldProblem(table, field, name),
      label: t(`picker.find.${facet}`),
      onAdd,
    },
  });
  if (id === undefined) {
    return null;
  }
  // Make current has an Undo of its own, as it does in the list of drafts.
  if (facet === 'draft' && addition && (await offerAsCurrent(projectId, id))) {
    addition = null;
  }
  return {id: id === NONE ? null : id, addition};
}

// Stores the pick with `save(id)`. Both resolve as `change` does.
export async function pickAndSave(facet, projectId, chosenId, save) {
  const picked = await askForEntry(facet, projectId, chosenId);
  const done = picked && (await save(picked.id));
  if (done && picked.addition) {
    offerUndoOfAll(picked.addition.message, [picked.addition.done, done]);
  }
  return done;
}

// Puts the pick into a feedback form with `edit(id)`.
export async function pickForForm(form, facet, chosenId, edit) {
  const picked = await askForEntry(facet, form.projectId, chosenId);
  if (picked?.addition) {
    const {message, done} = picked.addition;
    form.undoably(
      message,
      () => edit(picked.id),
      () => undoAll([done]),
    );
  } else if (picked) {
    edit(picked.id);
  }
}

export const priorityOptions = () =>
  PRIORITIES.map(id => ({id, title: t(`priority.${id}`)}));

export const pickPriority = chosen =>
  choose({title: t('priority.title'), options: priorityOptions(), chosen});
