import {t} from '../../locales/i18n';
import {loadNoteCounts, removeReader} from '../../stores/use_cases/readers';
import {ownName} from '../../wording/entry_name';
import {ask} from '../sheets/prompts';

function askAboutNotes(name, {notes: count, projects}) {
  const where = t('readers.inProjects', {count: projects});
  return ask({
    title: t('readers.deleteTitle'),
    message: t('readers.deleteMessage', {name, count, where}),
    choices: [
      {id: 'keep', title: t('readers.keepNotes', {count})},
      {id: 'delete', title: t('readers.deleteNotes', {count}), kind: 'danger'},
    ],
  });
}

// Resolves to something truthy once the reader is deleted.
export async function askAndDeleteReader(reader, form) {
  const counts = await loadNoteCounts(reader.id);
  const answer =
    counts.notes > 0 ? await askAboutNotes(ownName(reader), counts) : 'keep';
  return (
    answer && removeReader(reader.id, {withNotes: answer === 'delete', form})
  );
}
