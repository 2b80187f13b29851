import uniqBy from 'lodash/uniqBy';
import {newNamesOf, tagNamesIn, typedTagsProblem} from '../../intake/tag_names';
import {t} from '../../locales/i18n';
import Notices from '../../stores/Notices';
import {loadCatalog} from '../../stores/use_cases/catalog';
import {
  addTags,
  loadOriginsOfNotes,
  loadTagsOfNotes,
  moveToSections,
  reassign,
  removeTag,
  saveNote,
  setPriority,
} from '../../stores/use_cases/notes';
import {loadTags} from '../../stores/use_cases/tags';
import {closeMatches} from '../../utils/close_names';
import {
  pickAndSave,
  pickPriority,
  pickSectionsAndSave,
} from '../sheets/pickers';
import {ask, choose} from '../sheets/prompts';
import {tagOption} from '../tags/tag_actions';

const MOST_MATCHES = 3;

// The changes to notes that start with a question. Each resolves as `change`
// does, or to undefined if the user backs out.

export async function askPriority(ids, chosen) {
  const priority = await pickPriority(chosen);
  return priority && setPriority(ids, priority);
}

export async function askTag(ids, {projectId, withSubprojects}) {
  const tags = await loadTags({projectId, withSubprojects});
  const typed = await choose({
    title: t('notes.addTag'),
    options: tags.map(tagOption),
    adding: {
      label: t('picker.find.tag'),
      problemOf: text => typedTagsProblem(text, tags),
      onAdd: text => ({result: text}),
    },
  });
  const names = tagNamesIn(typed ?? '', tags);
  return names.length > 0 ? addTags(ids, names) : undefined;
}

export async function askUntag(ids, {projectId, withSubprojects}) {
  const tags = await loadTags({projectId, withSubprojects});
  const counts = new Map(
    (await loadTagsOfNotes(ids)).map(({id, notes}) => [id, notes]),
  );
  const options = tags
    .filter(tag => counts.has(tag.id))
    .map(tag => ({
      ...tagOption(tag),
      value: t('count.notes', {count: counts.get(tag.id)}),
    }));
  if (options.length === 0) {
    return Notices.showFailure(t('notes.noTags'));
  }
  const name = await choose({title: t('notes.removeTag'), options});
  return name && removeTag(ids, name);
}

export const askReader = (ids, {projectId}) =>
  pickAndSave('reader', projectId, undefined, id =>
    reassign(ids, 'readerId', id),
  );

// Notes of one draft go by that draft's outline, and a mix by today's.
export async function askSections(ids, chosenIds) {
  const origins = await loadOriginsOfNotes(ids);
  if (uniqBy(origins, 'projectId').length > 1) {
    return Notices.showFailure(t('notes.mixedProjects'));
  }
  const [{projectId, draftId} = {}, ...others] = origins;
  return (
    projectId &&
    pickSectionsAndSave(
      {projectId, draftId: others.length > 0 ? null : draftId, chosenIds},
      sectionIds => moveToSections(ids, sectionIds),
    )
  );
}

// A name that is left in the tag field may be half typed.
function askAboutNewTags(names, added, tags) {
  const name = added.join(', ');
  const known = names.filter(other => !added.includes(other));
  const matches = added.length === 1 ? closeMatches(tags, name) : [];
  return ask({
    title: t('note.newTagTitle', {name, count: added.length}),
    choices: [
      ...matches.slice(0, MOST_MATCHES).map(tag => ({
        id: [...known, tag.name],
        title: t('note.useTag', {name: tag.name}),
      })),
      {id: names, title: t('action.addNamed', {name})},
      {
        id: known,
        title: t('note.withoutTag', {count: added.length}),
        kind: 'secondary',
      },
    ],
  });
}

// Saves Note detail's text, with the tags left typed.
export async function askAndSaveNote(form, projectId) {
  const {tag: tags} = await loadCatalog({projectId});
  const typed = form.textOf('tag');
  const fault = form.first_fault ?? (typedTagsProblem(typed, tags) && 'tag');
  if (fault) {
    return form.showFault(fault);
  }
  const names = tagNamesIn(typed, tags);
  const added = newNamesOf(names, tags);
  const chosen =
    added.length > 0 ? await askAboutNewTags(names, added, tags) : names;
  return chosen && saveNote(form, chosen);
}
