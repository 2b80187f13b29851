import {liveRow} from '../../db/core/rows';
import {
  createProject,
  deleteProject,
  isAtFreeLimit,
  readProjects,
  updateProject,
} from '../../db/projects';
import {t} from '../../locales/i18n';
import {change, readOnce} from '../changes';
import {textForm} from '../models/TextForm';
import Premium from '../Premium';
import {useForm} from '../use_form';
import {useRead} from '../use_read';

const Form = textForm('projects', ['title', 'description']);

// The top-level projects, or one project's subprojects.
export const useProjects = (parentId = null) =>
  useRead(readProjects, {parentId});

export const needsPremiumToCreate = async () =>
  !Premium.is_unlocked && (await readOnce(isAtFreeLimit));

export const useProjectForm = ({editedId, parentId}) =>
  useForm(Form, `project:${editedId ?? `in ${parentId}`}`, async tx => ({
    original: editedId ? await liveRow(tx, 'projects', editedId) : null,
  }));

export const saveProject = (form, parentId) =>
  form.submit(tx =>
    form.original
      ? form.saveEdits(tx)
      : createProject(tx, {...form.changes, parentId}),
  );

export const setArchived = ({id, name: title}, archived) =>
  change(tx => updateProject(tx, id, {archived}), {
    undo: t(archived ? 'projects.wasArchived' : 'projects.wasUnarchived', {
      title,
    }),
  });

export const removeProject = ({id, title}) =>
  change(tx => deleteProject(tx, id), {undo: t('projects.deleted', {title})});
