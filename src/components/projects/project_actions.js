import {t} from '../../locales/i18n';
import {removeProject, setArchived} from '../../stores/use_cases/projects';
import {menuAction} from '../cells/menu_action';
import {confirm} from '../sheets/prompts';

async function remove({id, name: title, notes, files, subprojects}) {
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
    await removeProject({id, title});
  }
}

export const editProjectAction = (navigation, id) =>
  menuAction('projects.edit', 'edit', () =>
    navigation.navigate('ProjectForm', {editedId: id}),
  );

export const projectActions = (navigation, project) => [
  editProjectAction(navigation, project.id),
  menuAction(
    project.archived ? 'projects.unarchive' : 'projects.archive',
    'archive',
    () => setArchived(project, !project.archived),
  ),
  menuAction('action.delete', 'delete', () => remove(project)),
];
