import {t} from '../../locales/i18n';
import {
  countFeedbackNotes,
  removeFeedback,
} from '../../stores/use_cases/feedback';
import {menuAction} from '../cells/menu_action';
import {confirm} from '../sheets/prompts';

async function remove(sessionId) {
  const count = await countFeedbackNotes(sessionId);
  const isSure = await confirm({
    title: t('feedback.deleteTitle'),
    message: t('feedback.deleteMessage', {notes: t('count.notes', {count})}),
    action: t('action.delete'),
  });
  return isSure && removeFeedback(sessionId);
}

export const feedbackActions = (
  navigation,
  {projectId, sessionId},
  onDeleted,
) => [
  menuAction('feedback.edit', 'edit', () =>
    navigation.navigate('FeedbackForm', {projectId, sessionId}),
  ),
  menuAction(
    'feedback.delete',
    'delete',
    async () => (await remove(sessionId)) && onDeleted?.(),
  ),
];
