import {deleteProject, updateProject} from '../../db/projects';
import {t} from '../../locales/i18n';
import {change} from '../../stores/changes';
import {confirm} from '../sheets/prompts';

async function remove({id, title, notes, files, subprojects}) {
  const isSure = await confirm({
    title: t('projects.deleteTitle', {title}),
    message: t(
      subprojects > 0
        ? 'projects.deleteMessageWithSubs'
        : 'projects.deleteMessage',
      {
        notes: t('count.notes', {count: notes}),
        files: t('count.files', {count: files}),
        subprojects: t('count.subprojects', {count: subprojects}),
      },
    ),
    action: t('action.delete'),
  });
  if (isSure) {
    await change(tx => deleteProject(tx, id), {
      undo: t('projects.deleted', {title}),
    });
  }
}

export const editProjectAction = (navigation, id) => ({
  title: t('projects.edit'),
  icon: 'edit',
  onPress: () => navigation.navigate('ProjectForm', {editedId: id}),
});

export const projectActions = (navigation, project) => [
  editProjectAction(navigation, project.id),
  {
    title: t(project.archived ? 'projects.unarchive' : 'projects.archive'),
    icon: 'archive',
    onPress: () =>
      change(tx =>
        updateProject(tx, project.id, {archived: !project.archived}),
      ),
  },
  {
    title: t('action.delete'),
    icon: 'delete',
    isDestructive: true,
    onPress: () => remove(project),
  },
];
