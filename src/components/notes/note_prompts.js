import {t} from '../../locales/i18n';
import Notices from '../../stores/Notices';
import {
  addTags,
  loadProjectsOfNotes,
  moveToSection,
  setPriority,
} from '../../stores/use_cases/notes';
import {loadTags} from '../../stores/use_cases/tags';
import {tagNamesIn, typedTagsProblem} from '../../intake/tag_names';
import {pickAndSave, pickPriority} from '../sheets/pickers';
import {choose} from '../sheets/prompts';
import {tagOption} from '../tags/tag_actions';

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

export async function askSection(ids, chosen) {
  const [projectId, ...others] = await loadProjectsOfNotes(ids);
  if (others.length > 0) {
    return Notices.showFailure(t('notes.mixedProjects'));
  }
  return (
    projectId &&
    pickAndSave('section', projectId, chosen, id => moveToSection(ids, id))
  );
}
