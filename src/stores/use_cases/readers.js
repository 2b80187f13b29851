import {liveRow} from '../../db/core/rows';
import {
  countNotesOfReader,
  createReader,
  deleteReader,
  readReaders,
} from '../../db/readers';
import {t} from '../../locales/i18n';
import {change, readOnce} from '../changes';
import {textForm} from '../models/TextForm';
import {useForm} from '../use_form';
import {useRead} from '../use_read';

const Form = textForm('readers', ['name', 'email', 'phone', 'info']);

// Every reader of the owner's, with what they gave to this project.
export const useReaders = projectId => useRead(readReaders, {projectId});

export const loadReaders = projectId => readOnce(readReaders, {projectId});

export const loadNoteCounts = readerId =>
  readOnce(countNotesOfReader, {readerId});

export const useReaderForm = readerId =>
  useForm(Form, `reader:${readerId ?? 'new'}`, async tx => ({
    original: readerId ? await liveRow(tx, 'readers', readerId) : null,
  }));

export const saveReader = form =>
  form.submit(tx =>
    form.original ? form.saveEdits(tx) : createReader(tx, form.changes),
  );

// The reader's open `form`, if there is one, is closed by the same change.
export const removeReader = (id, {withNotes, form}) =>
  (form?.discard ?? change)(tx => deleteReader(tx, id, {withNotes}), {
    undo: t('readers.deleted'),
  });
