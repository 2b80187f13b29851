import {countNotesOfReader, deleteReader} from '../../db/readers';
import {t} from '../../locales/i18n';
import {change, readOnce} from '../../stores/changes';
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

// `commit` works as `change` does, and gives this its result.
export async function askAndDeleteReader({id, name}, commit = change) {
  const counts = await readOnce(countNotesOfReader, {readerId: id});
  const answer = counts.notes > 0 ? await askAboutNotes(name, counts) : 'keep';
  return (
    answer &&
    commit(tx => deleteReader(tx, id, {withNotes: answer === 'delete'}), {
      undo: t('readers.deleted'),
    })
  );
}
