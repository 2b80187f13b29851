import {v7 as newId} from 'uuid';
import {dayOf} from '../utils/dates';
import {readCatalog} from './catalog';
import {LIST, liveRow} from './core/rows';
import {deleteRows, patchRows, saveRows, timestamp} from './core/write';
import {BLANK_FEEDBACK, countNotesIn, feedbackOf} from './feedback';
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
    `SELECT id, projectId, status FROM notes WHERE id IN ${LIST} AND deletedAt IS NULL`,
    [JSON.stringify(ids)],
  );

const idsOf = notes => notes.map(note => note.id);

export const readProjectsOfNotes = async (tx, {ids}) => [
  ...new Set((await liveNotes(tx, ids)).map(note => note.projectId)),
];

// For `flagged`, `priority`, `sectionId` and `fileId`.
export const updateNotes = async (tx, ids, fields) =>
  patchRows(tx, 'notes', idsOf(await liveNotes(tx, ids)), fields);

// A note that is already complete keeps the time at which it was completed.
export async function setNotesStatus(tx, ids, status) {
  const notes = (await liveNotes(tx, ids)).filter(
    note => note.status !== status,
  );
  await patchRows(tx, 'notes', idsOf(notes), {
    status,
    completedAt: status === 'complete' ? timestamp(tx) : null,
  });
}

export async function addTagToNotes(tx, ids, name) {
  const notes = await liveNotes(tx, ids);
  await tagNotes(
    tx,
    notes.map(({id, projectId}) => ({noteId: id, projectId, name})),
  );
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

// Left behind, it would claim that a reader read a draft and had no comments.
async function dropIfBare(tx, sessionId) {
  const session = await liveRow(tx, 'sessions', sessionId);
  const saysMore = session?.sourceText || session?.fileId || session?.readAll;
  if (!saysMore && (await countNotesIn(tx, {sessionId})) === 0) {
    await deleteRows(tx, 'sessions', [sessionId]);
  }
}

// `changes` holds `readerId`, `draftId` or both.
export async function reassignNote(tx, noteId, changes) {
  const note = await readNote(tx, {noteId});
  const wanted = {...note, ...changes};
  if (
    note &&
    (wanted.readerId !== note.readerId || wanted.draftId !== note.draftId)
  ) {
    const sessionId = await matchingFeedback(tx, note, wanted);
    await patchRows(tx, 'notes', [noteId], {sessionId});
    await dropIfBare(tx, note.sessionId);
  }
}
