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
import {change, readOnce} from '../changes';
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

export const addTag = (ids, name) =>
  withUndo('tag', tx => addTagToNotes(tx, ids, name), {name});

export const removeNotes = ids =>
  withUndo('delete', tx => deleteNotes(tx, ids), {count: ids.length});

// `field` is `readerId` or `draftId`.
export const reassign = (noteId, field, id) =>
  withUndo(field, tx => reassignNote(tx, noteId, {[field]: id}));
