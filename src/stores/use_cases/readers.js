import {readCatalog} from '../../db/catalog';
import {
  countNotesOfReader,
  createReader,
  deleteReader,
  mergeReaders,
  readFeedbackOfReader,
  readReader,
  readReaders,
  saveReader as saveEdits,
} from '../../db/readers';
import {t} from '../../locales/i18n';
import {ownName} from '../../wording/entry_name';
import {subprojectTitles} from '../../wording/project_titles';
import {change, readOnce} from '../changes';
import {textForm} from '../models/TextForm';
import {useForm} from '../use_form';
import {useRead} from '../use_read';

const Form = textForm('readers', ['name', 'email', 'phone', 'info']);

// Every reader of the owner's, with what they gave to this project.
export const useReaders = projectId => useRead(readReaders, {projectId});

export const loadReaders = projectId => readOnce(readReaders, {projectId});

async function readTitledFeedback(tx, args) {
  const titles = subprojectTitles(
    await readCatalog(tx, {...args, withSubprojects: true}),
  );
  const feedback = await readFeedbackOfReader(tx, args);
  return feedback.map(item => ({
    ...item,
    subproject: titles.get(item.projectId),
  }));
}

export const useFeedbackOfReader = (projectId, readerId, limit) =>
  useRead(
    readTitledFeedback,
    {projectId, readerId, limit},
    {enabled: Boolean(readerId)},
  );

export const loadNoteCounts = readerId =>
  readOnce(countNotesOfReader, {readerId});

export const useReaderForm = readerId =>
  useForm(Form, `reader:${readerId ?? 'new'}`, async tx => ({
    original: readerId ? await readReader(tx, {readerId}) : null,
  }));

const undoOfMerge = home => ({
  undo: t('readers.merged', {name: ownName(home)}),
});

async function store(tx, form) {
  if (!form.original) {
    return createReader(tx, form.changes);
  }
  await saveEdits(tx, form.original, form.changes);
  return form.original.id;
}

export const saveReader = form => form.submit(tx => store(tx, form));

export const saveReaderInto = (form, home) =>
  form.submit(
    async tx => mergeReaders(tx, await store(tx, form), home.id),
    undoOfMerge(home),
  );

export const mergeReaderInto = (id, home) =>
  change(tx => mergeReaders(tx, id, home.id), undoOfMerge(home));

// The reader's open `form`, if there is one, is closed by the same change.
export const removeReader = (id, {withNotes, form}) =>
  (form?.discard ?? change)(tx => deleteReader(tx, id, {withNotes}), {
    undo: t('readers.deleted'),
  });
