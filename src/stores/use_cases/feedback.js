import {countNotesIn, deleteFeedback} from '../../db/feedback';
import {t} from '../../locales/i18n';
import {change, readOnce} from '../changes';

export const countFeedbackNotes = sessionId =>
  readOnce(countNotesIn, {sessionId});

export const removeFeedback = sessionId =>
  change(tx => deleteFeedback(tx, sessionId), {undo: t('feedback.deleted')});
