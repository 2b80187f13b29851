import {
  countHiddenNotes,
  countNotesOnlyInSubprojects,
  readFilterCounts,
  readNoteIds,
  readNoteList,
} from '../../db/note_list';
import {
  addTagToNotes,
  deleteNotes,
  readNote,
  readProjectsOfNotes,
  reassignNote,
  setNotesStatus,
  updateNotes,
} from '../../db/notes';
import {t} from '../../locales/i18n';
import {tagNamesIn, typedTagsProblem} from '../../intake/tag_names';
import {change, readOnce} from '../changes';
import {textForm} from '../models/TextForm';
import {useForm} from '../use_form';
import {useRead} from '../use_read';

// A `query` is a view as db/note_list.js describes it.
export const useNoteList = query => useRead(readNoteList, query);

export const useFilterCounts = query => useRead(readFilterCounts, query);

export const useHiddenCount = (query, options) =>
  useRead(countHiddenNotes, query, options);

export const useCountOnlyInSubprojects = projectId =>
  useRead(countNotesOnlyInSubprojects, {projectId});

export const useNoteIds = query => useRead(readNoteIds, query);

export const useNote = noteId => useRead(readNote, {noteId});

export const loadNoteIds = query => readOnce(readNoteIds, query);

export const loadProjectsOfNotes = ids => readOnce(readProjectsOfNotes, {ids});

// Each action resolves as `change` does, and offers Undo.
const withUndo = (did, job, details) =>
  change(job, {undo: count => t(`notes.did.${did}`, {count, ...details})});

const update = (did, ids, fields) =>
  withUndo(did, tx => updateNotes(tx, ids, fields));

// `status` is open, complete or declined.
export const setStatus = (ids, status) =>
  withUndo(status, tx => setNotesStatus(tx, ids, status));

export const setPraise = (ids, praise) =>
  update(praise ? 'praise' : 'unpraise', ids, {praise});

export const setFlag = (ids, flagged) =>
  update(flagged ? 'flag' : 'unflag', ids, {flagged});

export const setPriority = (ids, priority) =>
  update('priority', ids, {priority});

export const moveToSection = (ids, sectionId) =>
  update('move', ids, {sectionId});

export const linkFile = (ids, fileId) => update('file', ids, {fileId});

async function addTagsTo(tx, ids, names) {
  let count = 0;
  for (const name of names) {
    count = await addTagToNotes(tx, ids, name);
  }
  return count;
}

export const addTags = (ids, names) =>
  withUndo('tag', tx => addTagsTo(tx, ids, names), {name: names.join(', ')});

export const removeNotes = ids =>
  withUndo('delete', tx => deleteNotes(tx, ids), {count: ids.length});

// `field` is `readerId` or `draftId`.
export const reassign = (noteId, field, id) =>
  withUndo(field, tx => reassignNote(tx, noteId, {[field]: id}));

const Form = textForm('notes', ['summary', 'comment', 'location']);

export const useNoteForm = noteId =>
  useForm(Form, `note:${noteId}`, async tx => ({
    original: await readNote(tx, {noteId}),
  }));

// Saves the form's text, and any tags left typed in its tag field. `tags` are
// the project's.
export async function saveNote(form, tags) {
  const typed = form.textOf('tag');
  if (!form.first_fault && typedTagsProblem(typed, tags)) {
    form.showFault('tag');
    return null;
  }
  return form.submit(async tx => {
    await form.saveEdits(tx);
    await addTagsTo(tx, [form.original.id], tagNamesIn(typed, tags));
  });
}

// The note's open form is closed by the same change.
export const removeOpenNote = (form, noteId) =>
  form.discard(tx => deleteNotes(tx, [noteId]), {
    undo: t('notes.did.delete', {count: 1}),
  });
