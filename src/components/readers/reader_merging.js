import union from 'lodash/union';
import {t} from '../../locales/i18n';
import {nameKey} from '../../rules/text';
import {
  loadReaders,
  mergeReaderInto,
  saveReader,
  saveReaderInto,
} from '../../stores/use_cases/readers';
import {closeMatches} from '../../utils/close_names';
import {ownName} from '../../wording/entry_name';
import {readerOption} from '../sheets/pickers';
import {ask, choose} from '../sheets/prompts';

// Resolves as `change` does, or to undefined if the user backs out.
export async function askAndSaveReader(projectId, form) {
  const key = nameKey(form.textOf('name'));
  const isNewName = !form.first_fault && 'name' in form.changes;
  const namesakes = (isNewName ? await loadReaders(projectId) : []).filter(
    ({id, name}) => id !== form.original?.id && nameKey(name) === key,
  );
  if (namesakes.length === 0) {
    return saveReader(form);
  }
  const answer = await ask({
    title: t('readers.namesakeTitle', {name: namesakes[0].name}),
    message: t('readers.namesakeMessage'),
    choices: [
      ...namesakes.map(reader => ({
        id: reader.id,
        title: t('readers.mergeWith', {name: ownName(reader)}),
      })),
      {id: 'both', title: t('readers.keepBoth'), kind: 'secondary'},
    ],
  });
  const home = namesakes.find(reader => reader.id === answer);
  return answer && (home ? saveReaderInto(form, home) : saveReader(form));
}

export async function askAndMergeReader(projectId, reader) {
  const others = (await loadReaders(projectId)).filter(
    ({id}) => id !== reader.id,
  );
  const homeId = await choose({
    title: t('readers.mergeTitle', {name: ownName(reader)}),
    message: t('readers.mergeMessage'),
    options: union(closeMatches(others, reader.name), others).map(readerOption),
  });
  if (homeId) {
    await mergeReaderInto(
      reader.id,
      others.find(({id}) => id === homeId),
    );
  }
}
