import isMatch from 'lodash/isMatch';
import {v7 as newId} from 'uuid';
import {stateOf} from '../rules/note_states';
import {dayOf} from '../utils/dates';
import {readCatalog} from './catalog';
import {LIST, liveRow} from './core/rows';
import {deleteRows, patchRows, saveRows, timestamp} from './core/write';
import {
  BLANK_FEEDBACK,
  correctFile,
  countNotesIn,
  feedbackOf,
} from './feedback';
import {describeNotes, ofFile} from './note_details';
import {tagNotes} from './tags';

// A note as Note detail holds it.
export async function readNote(tx, {noteId}) {
  const row = await liveRow(tx, 'notes', noteId);
  const catalog = row && (await readCatalog(tx, row));
  if (!catalog?.project) {
    return null;
  }
  const [{section, draft, reader, tags, ...note}] = await describeNotes(
    tx,
    catalog,
    'SELECT * FROM placements WHERE note = (SELECT num FROM notes WHERE id = ?)',
    [noteId],
    {extras: {fileId: ofFile('id')}},
  );
  return {
    ...note,
    sessionId: row.sessionId,
    completedAt: row.completedAt,
    hasFeedback: (await liveRow(tx, 'sessions', row.sessionId)) !== null,
    sectionId: section?.id ?? null,
    draftId: draft?.id ?? null,
    readerId: reader?.id ?? null,
    tags: tags.map(tag => tag.name),
  };
}

const liveNotes = (tx, ids) =>
  tx.all(
    `SELECT id, projectId, status, praise, declined FROM notes
    WHERE id IN ${LIST} AND deletedAt IS NULL`,
    [JSON.stringify(ids)],
  );

const idsOf = notes => notes.map(note => note.id);

export const readProjectsOfNotes = async (tx, {ids}) => [
  ...new Set((await liveNotes(tx, ids)).map(note => note.projectId)),
];

// The writes below resolve to how many notes they applied to.

// For `flagged`, `priority`, `praise`, `sectionId` and `fileId`.
export async function updateNotes(tx, ids, fields) {
  const notes = await liveNotes(tx, ids);
  await patchRows(tx, 'notes', idsOf(notes), fields);
  return notes.length;
}

// `status` is open, complete or declined. Praise is no task, so it is passed
// over. Closing a mix of open and closed notes leaves the closed ones as they
// were, so that "Complete all" overrules no earlier decision.
export async function setNotesStatus(tx, ids, status) {
  const others = (await liveNotes(tx, ids)).filter(
    note => ![status, 'praise'].includes(stateOf(note)),
  );
  const open = others.filter(note => note.status === 'open');
  const notes = open.length > 0 ? open : others;
  const isOpen = status === 'open';
  await patchRows(tx, 'notes', idsOf(notes), {
    status: isOpen ? 'open' : 'complete',
    completedAt: isOpen ? null : timestamp(tx),
    declined: status === 'declined',
  });
  return notes.length;
}

export async function addTagToNotes(tx, ids, name) {
  const notes = await liveNotes(tx, ids);
  await tagNotes(
    tx,
    notes.map(({id, projectId}) => ({noteId: id, projectId, name})),
  );
  return notes.length;
}

export const deleteNotes = (tx, ids) => deleteRows(tx, 'notes', ids);

// Reader and draft belong to the feedback, so changing either moves the note to
// the latest feedback that matches, or to a new one.
async function matchingFeedback(
  tx,
  {projectId, sessionId},
  {readerId, draftId},
) {
  const feedback = await feedbackOf(tx, await readCatalog(tx, {projectId}));
  const match = feedback.findLast(
    item =>
      (item.reader?.id ?? null) === readerId &&
      (item.draft?.id ?? null) === draftId,
  );
  if (match) {
    return match.id;
  }
  const id = newId();
  const receivedOn =
    feedback.find(item => item.id === sessionId)?.receivedOn ??
    dayOf(new Date(tx.now()));
  await saveRows(tx, 'sessions', [
    {...BLANK_FEEDBACK, id, projectId, readerId, draftId, receivedOn},
  ]);
  return id;
}

// `changes` holds `readerId`, `draftId` or both. A feedback that loses its only
// note is not left behind, where it would say "Read, no comments": it goes with
// the note if it holds anything of its own, and is deleted otherwise.
export async function reassignNote(tx, noteId, changes) {
  const note = await readNote(tx, {noteId});
  if (!note || isMatch(note, changes)) {
    return;
  }
  const {sessionId} = note;
  const feedback = await liveRow(tx, 'sessions', sessionId);
  const isOnlyNote = feedback && (await countNotesIn(tx, {sessionId})) === 1;
  if (
    isOnlyNote &&
    (feedback.sourceText || feedback.fileId || feedback.readAll)
  ) {
    await patchRows(tx, 'sessions', [sessionId], changes);
    await correctFile(tx, {...feedback, ...changes}, feedback);
    return;
  }
  await patchRows(tx, 'notes', [noteId], {
    sessionId: await matchingFeedback(tx, note, {...note, ...changes}),
  });
  if (isOnlyNote) {
    await deleteRows(tx, 'sessions', [sessionId]);
  }
}
