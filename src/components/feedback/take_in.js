// The questions between a paste or a file and the form. Each step resolves to
// what `takeIn` takes, or to nothing if the writer backs out.
import partition from 'lodash/partition';
import pick from 'lodash/pick';
import sumBy from 'lodash/sumBy';
import {t} from '../../locales/i18n';
import {LIMITS} from '../../rules/limits';
import FileImports from '../../stores/FileImports';
import Notices from '../../stores/Notices';
import {loadFile, setFileFields} from '../../stores/use_cases/files';
import {loadAuthors, takeIn} from '../../stores/use_cases/intake';
import {
  readImport,
  readMessage,
  readPasted,
} from '../../stores/use_cases/sources';
import {ask, confirm, presentSheet} from '../sheets/prompts';
import {askAboutTable} from '../table/ask_about_table';

const withChanges = ({hasChanges}, message) =>
  [message, hasChanges && t('word.hasChanges')].filter(Boolean).join('\n\n');

async function askWhose(form, source) {
  const {kind, mayBeCharacters} = source;
  const {authors, readers} = await loadAuthors(form, source);
  const [fresh, known] = partition(authors, author => author.fresh > 0);
  const [unnamed, named] = partition(fresh, ({label}) => label === undefined);
  if (named.length === 0 && known.length > 0) {
    const count = sumBy(known, 'known');
    return ask({
      title: t('feedback.nothingNew.title', {context: kind}),
      message: withChanges(
        source,
        t('feedback.nothingNew.message', {context: kind, count}),
      ),
      closeTitle: t('action.done'),
      choices: [],
    });
  }
  if (named.length === 0) {
    return fresh.length > 0 && {...source, authors: fresh};
  }
  if (named.length > LIMITS.tableReaders) {
    const limit = LIMITS.tableReaders;
    return Notices.showFailure(t('feedback.whose.tooMany', {limit}));
  }
  const names = known.map(({reader}) => reader?.name ?? t('none.reader'));
  const answer = await presentSheet('whose', {
    kind,
    authors: named,
    readers,
    mayBeCharacters,
    message: withChanges(
      source,
      names.length > 0 &&
        t('feedback.whose.nothingNew', {count: names.length, name: names[0]}),
    ),
  });
  return answer?.areCharacters
    ? askAboutMessage(form, source.sourceText, {hasNoSpeakers: true})
    : answer && {
        ...source,
        ...answer,
        authors: [...unnamed, ...answer.authors],
      };
}

async function askAboutMessage(form, text, options) {
  const source = await readMessage(form, text, options);
  return source && askWhose(form, source);
}

async function askAbout(form, found) {
  const {remarks, letter, sheets, text} = found;
  if (remarks) {
    return askWhose(form, found);
  }
  if (letter) {
    const isWanted = await confirm({
      title: t('word.letter.title'),
      message: withChanges(found, t('word.letter.message')),
      action: t('word.letter.take'),
      kind: 'primary',
    });
    return isWanted && askAboutMessage(form, letter);
  }
  const table = sheets
    ? await askAboutTable(sheets, {projectId: form.projectId, isPasted: !!text})
    : {isText: true};
  return table?.isText
    ? askAboutMessage(form, text)
    : table && askWhose(form, {...table, sourceText: text});
}

async function askAboutFile(form, file) {
  const found = await readImport(form, file);
  return found && !form.is_left && askAbout(form, found);
}

// The form keeps the paste until it is answered, so a restart asks again.
export async function takePendingPaste(form) {
  const found = await readPasted(form.pending_paste);
  const source = found && (await askAbout(form, found));
  const isTaken = source && (await takeIn(form, source));
  form.update({pending_paste: ''});
  return isTaken;
}

// A file that is refused, or that nothing is taken from, is not kept.
export function takePickedFile(form) {
  let source;
  const work = FileImports.pickAndKeep(
    {...pick(form, ['projectId', 'draftId']), kind: 'feedback'},
    {
      onStart: () => form.waitFor(work),
      accept: async file => (source = await askAboutFile(form, file)) && {},
    },
  ).then(fileId => fileId && takeIn(form, source, {fileId, isAdded: true}));
}

export async function takeStoredFile(form, fileId) {
  const file = await loadFile(fileId);
  if (!file) {
    return false;
  }
  form.update({
    readerId: file.reader?.id ?? null,
    draftId: file.draft?.id ?? form.draftId,
  });
  const source = await askAboutFile(form, pick(file, 'id', 'name'));
  return (
    source &&
    (await setFileFields(fileId, {kind: 'feedback'})) &&
    takeIn(form, source, {fileId})
  );
}
