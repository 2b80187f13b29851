import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {
  countHiddenNotes,
  countNotesOnlyInSubprojects,
  readFilterCounts,
} from '../../db/note_counts';
import {readNoteIds, readNoteList} from '../../db/note_list';
import {
  addTagToNotes,
  countTagsOfNotes,
  deleteNotes,
  readNote,
  readOriginsOfNotes,
  reassignNotes,
  removeTagFromNotes,
  setNotesStatus,
  updateNotes,
} from '../../db/notes';
import {t} from '../../locales/i18n';
import {inSections, TYPED_NOTE_FIELDS} from '../../rules/note_fields';
import {change, readOnce} from '../changes';
import {textForm} from '../models/TextForm';
import {useForm} from '../use_form';
import {useRead} from '../use_read';

// A `query` is a view as db/note_view.js describes it.
export const useNoteList = query => useRead(readNoteList, query);

export const useFilterCounts = query => useRead(readFilterCounts, query);

export const useHiddenCount = query => useRead(countHiddenNotes, query);

export const useCountOnlyInSubprojects = projectId =>
  useRead(countNotesOnlyInSubprojects, {projectId});

export const useNoteIds = query => useRead(readNoteIds, query);

export const useNote = noteId => useRead(readNote, {noteId});

export const loadNoteIds = query => readOnce(readNoteIds, query);

export const loadOriginsOfNotes = ids => readOnce(readOriginsOfNotes, {ids});

export const loadTagsOfNotes = ids => readOnce(countTagsOfNotes, {ids});

// Each action resolves as `change` does, and offers Undo.
const withUndo = (did, job, details) =>
  change(job, {undo: count => t(`notes.did.${did}`, {count, ...details})});

const update = (did, ids, fields) =>
  withUndo(did, tx => updateNotes(tx, ids, fields));

export const setStatus = (ids, status, options) =>
  withUndo(status, tx => setNotesStatus(tx, ids, status, options));

export const setPraise = (ids, praise) =>
  update(praise ? 'praise' : 'unpraise', ids, {praise});

export const setFlag = (ids, flagged) =>
  update(flagged ? 'flag' : 'unflag', ids, {flagged});

export const setPriority = (ids, priority) =>
  update('priority', ids, {priority});

export const moveToSections = (ids, sectionIds) =>
  update('move', ids, inSections(sectionIds));

export const linkFile = (ids, fileId) => update('file', ids, {fileId});

export const addTags = (ids, names) =>
  withUndo('tag', tx => addTagToNotes(tx, ids, ...names), {
    name: names.join(', '),
  });

export const removeTag = (ids, name) =>
  withUndo('untag', tx => removeTagFromNotes(tx, ids, name), {name});

export const removeNotes = ids =>
  withUndo('delete', tx => deleteNotes(tx, ids), {count: ids.length});

// `field` is `readerId` or `draftId`.
export const reassign = (ids, field, id) =>
  withUndo(field, tx => reassignNotes(tx, ids, {[field]: id}));

const Form = textForm('notes', TYPED_NOTE_FIELDS);

export function useNoteForm(noteId) {
  const navigation = useNavigation();
  const form = useForm(Form, `note:${noteId}`, async tx => ({
    original: await readNote(tx, {noteId}),
  }));
  // The note's feedback can be edited on a screen above this one.
  useEffect(
    () =>
      navigation.addListener('focus', async () => {
        const note = form && (await readOnce(readNote, {noteId}));
        return note && form.resumeOver(note);
      }),
    [form, navigation, noteId],
  );
  return form;
}

export const saveNote = (form, tagNames) =>
  form.submit(async tx => {
    await form.saveEdits(tx);
    await addTagToNotes(tx, [form.original.id], ...tagNames);
  });

// The note's open form is closed by the same change.
export const removeOpenNote = (form, noteId) =>
  form.discard(tx => deleteNotes(tx, [noteId]), {
    undo: t('notes.did.delete', {count: 1}),
  });
