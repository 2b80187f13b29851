import {
  addTagToNotes,
  deleteNotes,
  readProjectsOfNotes,
  setNotesStatus,
  updateNotes,
} from '../../db/notes';
import {readTags} from '../../db/tags';
import {t} from '../../locales/i18n';
import {NAME_FIELDS} from '../../rules/tables';
import {change, readOnce} from '../../stores/changes';
import Notices from '../../stores/Notices';
import {choose} from '../sheets/prompts';
import {pickEntry, pickPriority} from '../sheets/pickers';
import {tagOption} from '../tags/tag_actions';

// What can be done to one note or to many. Each resolves as `change` does, or to
// undefined if the user backs out, and offers Undo.
const withUndo = (ids, did, job, details) =>
  change(job, {undo: t(`notes.did.${did}`, {count: ids.length, ...details})});

export const setStatus = (ids, status) =>
  withUndo(ids, status, tx => setNotesStatus(tx, ids, status));

export const setFlag = (ids, flagged) =>
  withUndo(ids, flagged ? 'flag' : 'unflag', tx =>
    updateNotes(tx, ids, {flagged}),
  );

export const addTag = (ids, name) =>
  withUndo(ids, 'tag', tx => addTagToNotes(tx, ids, name), {name});

export const remove = ids =>
  withUndo(ids, 'delete', tx => deleteNotes(tx, ids));

export async function askPriority(ids, chosen) {
  const priority = await pickPriority(chosen);
  return (
    priority &&
    withUndo(ids, 'priority', tx => updateNotes(tx, ids, {priority}))
  );
}

export async function askTag(ids, {projectId, withSubprojects}) {
  const name = await choose({
    title: t('notes.addTag'),
    options: (await readOnce(readTags, {projectId, withSubprojects})).map(
      tagOption,
    ),
    adding: {
      label: t('picker.find.tag'),
      ...NAME_FIELDS.tag,
      onAdd: typed => ({result: typed}),
    },
  });
  return name && addTag(ids, name);
}

export async function askSection(ids, chosen) {
  const [projectId, ...others] = await readOnce(readProjectsOfNotes, {ids});
  if (others.length > 0) {
    return Notices.showFailure(t('notes.mixedProjects'));
  }
  const sectionId =
    projectId && (await pickEntry('section', projectId, chosen));
  return sectionId === undefined
    ? undefined
    : withUndo(ids, 'move', tx => updateNotes(tx, ids, {sectionId}));
}
