import once from 'lodash/once';
import xor from 'lodash/xor';
import {numberIn} from '../../intake/name_numbers';
import {sectionFinder} from '../../intake/paste/section_finder';
import {t} from '../../locales/i18n';
import {NONE} from '../../rules/filters';
import {NAME_FIELDS, PRIORITIES} from '../../rules/tables';
import {offerUndoOfAll, undoAll} from '../../stores/changes';
import {loadCatalog} from '../../stores/use_cases/catalog';
import {addEntry, loadDraftOutline} from '../../stores/use_cases/outline';
import {loadReaders} from '../../stores/use_cases/readers';
import {entryName, ownName} from '../../wording/entry_name';
import {fieldProblem} from '../../wording/field_problem';
import {offerAsCurrent} from '../outline/which_draft';
import {choose} from './prompts';

export const optionFor = entry => ({
  id: entry.id,
  title: ownName(entry),
  value: entry.isCurrent ? t('picker.current') : undefined,
});

// A `findIds` for sections or drafts: "Chapter 5" means "Chapter 5: Low Tide",
// and so does "5".
export function finderOf(entries) {
  const finder = once(() => sectionFinder(entries));
  return typed => {
    const found = finder().all(typed);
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

async function loadChoices(facet, {projectId, draftId, chosenIds}) {
  const entries =
    facet === 'section'
      ? await loadDraftOutline({projectId, draftId, chosenIds})
      : (await loadCatalog({projectId}))[facet];
  const isReader = facet === 'reader';
  return {
    options:
      isReader && entries.some(entry => entry.hasNamesake)
        ? (await loadReaders(projectId)).map(readerOption)
        : entries.map(optionFor),
    findIds: isReader ? undefined : finderOf(entries),
  };
}

// Asks for a section, draft or reader, which can be added on the spot. Resolves to
// `{ids, addition}`, or to null if the user backs out. An `addition` has what
// `change` gave, as `done`, and a `message` for Undo.
async function askForEntries(facet, request) {
  const {projectId, draftId, chosenIds, takesSeveral} = request;
  const {table, field} = NAME_FIELDS[facet];
  const {options, findIds} = await loadChoices(facet, request);
  let addition = null;

  async function onAdd(name) {
    const done = await addEntry(facet, projectId, name, draftId);
    addition = done && {done, message: t('outline.added', {count: 1, name})};
    return done;
  }

  const answer = await choose({
    title: t(`picker.choose.${facet}`),
    options: [...options, {id: NONE, title: t(`none.${facet}`)}],
    chosen: chosenIds && (chosenIds[0] ?? NONE),
    several: takesSeveral &&
      options.length > 1 && {ids: chosenIds ?? [], isOn: chosenIds?.length > 1},
    findIds,
    adding: {
      problemOf: name => fieldProblem(table, field, name),
      label: t(`picker.find.${facet}`),
      onAdd,
    },
  });
  if (answer === undefined) {
    return null;
  }
  // Make current has an Undo of its own, as it does in the list of drafts.
  if (
    facet === 'draft' &&
    addition &&
    (await offerAsCurrent(projectId, answer))
  ) {
    addition = null;
  }
  return {ids: [answer].flat().filter(id => id !== NONE), addition};
}

// Stores a pick with `save(ids)`. Both resolve as `change` does.
async function savePick(picked, save) {
  const done = picked && (await save(picked.ids));
  if (done && picked.addition) {
    offerUndoOfAll(picked.addition.message, [picked.addition.done, done]);
  }
  return done;
}

// Puts a pick into a feedback form with `edit(ids)`.
function putInForm(form, picked, edit) {
  if (picked?.addition) {
    const {message, done} = picked.addition;
    form.undoably(
      message,
      () => edit(picked.ids),
      () => undoAll([done]),
    );
  } else if (picked) {
    edit(picked.ids);
  }
}

// An id is null for none. One that is undefined ticks nothing.
const askForOne = (facet, {projectId, draftId}, id) =>
  askForEntries(facet, {
    projectId,
    draftId,
    chosenIds: id === null ? [] : id && [id],
  });

export const pickAndSave = async (facet, projectId, chosenId, save) =>
  savePick(await askForOne(facet, {projectId}, chosenId), ([id = null]) =>
    save(id),
  );

export const pickForForm = async (form, facet, chosenId, edit) =>
  putInForm(form, await askForOne(facet, form, chosenId), ([id = null]) =>
    edit(id),
  );

const askForSections = ({projectId, draftId}, chosenIds) =>
  askForEntries('section', {projectId, draftId, chosenIds, takesSeveral: true});

export const pickSectionsAndSave = async (request, save) =>
  savePick(await askForSections(request, request.chosenIds), save);

export const pickSectionsForForm = async (form, chosenIds, edit) =>
  putInForm(form, await askForSections(form, chosenIds), edit);

// Resolves to the ids of the sections that a reader read, or to undefined.
export async function pickReading({projectId, draftId}, chosenIds) {
  const choices = await loadChoices('section', {projectId, draftId, chosenIds});
  const ids = choices.options.map(({id}) => id);
  const isFromStart =
    xor(chosenIds, ids.slice(0, chosenIds.length)).length === 0;
  const answer = await choose({
    ...choices,
    title: t('picker.reading.title'),
    message: t('picker.reading.message'),
    chosen: ids[chosenIds.length - 1],
    several: {ids: chosenIds, isOn: !isFromStart},
  });
  return typeof answer === 'string'
    ? ids.slice(0, ids.indexOf(answer) + 1)
    : answer;
}

export const priorityOptions = () =>
  PRIORITIES.map(id => ({id, title: t(`priority.${id}`)}));

export const pickPriority = chosen =>
  choose({title: t('priority.title'), options: priorityOptions(), chosen});
