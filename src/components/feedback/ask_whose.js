import {t} from '../../locales/i18n';
import {takeFromSenders} from '../../stores/use_cases/feedback_intake';
import {presentSheet} from '../sheets/prompts';

// Each author is `{name, detail}`. Resolves to those that the writer takes, with
// the names that they were given, or to undefined.
export const askWhose = (title, authors, {message} = {}) =>
  presentSheet('whose', {title, authors, message});

export async function askWhoseMessages(form, chat) {
  const chosen = await askWhose(
    t('feedback.whose.messages'),
    chat.senders.map(sender => ({sender, name: sender})),
  );
  if (chosen) {
    await takeFromSenders(form, chat, chosen);
  }
}
