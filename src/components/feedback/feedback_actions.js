import {countNotesIn, deleteFeedback} from '../../db/feedback';
import {t} from '../../locales/i18n';
import {change, readOnce} from '../../stores/changes';
import {confirm} from '../sheets/prompts';

async function remove(sessionId) {
  const count = await readOnce(countNotesIn, {sessionId});
  const isSure = await confirm({
    title: t('feedback.deleteTitle'),
    message: t('feedback.deleteMessage', {notes: t('count.notes', {count})}),
    action: t('action.delete'),
  });
  return (
    isSure &&
    change(tx => deleteFeedback(tx, sessionId), {undo: t('feedback.deleted')})
  );
}

export const feedbackActions = (
  navigation,
  {projectId, sessionId},
  onDeleted,
) => [
  {
    title: t('feedback.edit'),
    icon: 'edit',
    onPress: () => navigation.navigate('FeedbackForm', {projectId, sessionId}),
  },
  {
    title: t('feedback.delete'),
    icon: 'delete',
    isDestructive: true,
    onPress: async () => (await remove(sessionId)) && onDeleted?.(),
  },
];
