import partition from 'lodash/partition';
import sumBy from 'lodash/sumBy';
import {t} from '../../locales/i18n';
import {askWhose} from '../feedback/ask_whose';
import {ask, confirm} from '../sheets/prompts';

const describe = ({fresh: count, known}) =>
  t(known > 0 ? 'word.newComments' : 'word.comments', {count, known});

// Asks what to take of what a Word file has. Resolves to `found` with only the
// chosen authors, or to null.
export async function askWhatToTake(found) {
  const [fresh, known] = partition(found.authors, author => author.fresh > 0);
  const withChanges = message =>
    [message, found.hasChanges && t('word.hasChanges')]
      .filter(Boolean)
      .join('\n\n');

  if (found.authors.length === 0) {
    const isWanted = await confirm({
      title: t('word.letter.title'),
      message: withChanges(t('word.letter.message')),
      action: t('word.letter.take'),
      kind: 'primary',
    });
    return isWanted ? found : null;
  }
  if (fresh.length === 0) {
    await ask({
      title: t('word.nothingNew.title'),
      message: withChanges(
        t('word.nothingNew.message', {count: sumBy(known, 'known')}),
      ),
      closeTitle: t('action.done'),
      choices: [],
    });
    return null;
  }
  const names = known.map(({name}) => name || t('none.reader')).join(', ');
  const authors = await askWhose(
    t('word.whose'),
    fresh.map(author => ({...author, detail: describe(author)})),
    {
      message:
        withChanges(names && t('word.nothingNewFrom', {names})) || undefined,
    },
  );
  return authors ? {...found, authors} : null;
}
