import intersection from 'lodash/intersection';
import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import partition from 'lodash/partition';
import {v7 as newId} from 'uuid';
import {BLANK_NOTE, NOTE_FIELDS, noteFieldsOf} from '../rules/note_fields';
import {isPurged} from '../rules/row_states';
import {cleanText, stripUnstorable} from '../rules/text';
import {changedFields} from '../utils/changed_fields';
import {homeId, readCatalog, withReaderAndDraft} from './catalog';
import {saveFormEdits} from './core/form_edits';
import {idsWhere, LIST, liveRow, rowsById} from './core/rows';
import {deleteRows, patchRows, saveRows, timestamp} from './core/write';
import {describeNotes} from './note_details';
import {retagNotes} from './tags';

// One reader's feedback is a row of `sessions`; each of its lines is a note.
export const BLANK_FEEDBACK = {
  readerId: null,
  draftId: null,
  sectionId: null,
  fileId: null,
  readAll: false,
  readSections: [],
  sourceText: '',
  importedComments: '',
};

export const FEEDBACK_FIELDS = ['receivedOn', ...Object.keys(BLANK_FEEDBACK)];

const LINE_ORDER = 'coalesce(n.position, 0), n.id';

// All the feedback in a catalog's projects, oldest first, with their readers and drafts.
export async function feedbackOf(tx, catalog) {
  const rows = await tx.all(
    `SELECT id, projectId, readerId, draftId, sectionId, receivedOn, readAll
    FROM sessions WHERE projectId IN ${LIST} AND deletedAt IS NULL
    ORDER BY receivedOn, id`,
    [JSON.stringify(catalog.projects.map(project => project.id))],
  );
  return withReaderAndDraft(catalog, rows);
}

export async function countNotesIn(tx, {sessionId}) {
  return (await idsWhere(tx, 'notes', 'sessionId', sessionId)).length;
}

// Whether the project has notes whose reader is unknown.
export async function hasUnknownFeedback(tx, {projectId}) {
  const all = await feedbackOf(tx, await readCatalog(tx, {projectId}));
  const unknown = all.filter(feedback => !feedback.reader);
  const notes = await tx.all(
    `SELECT 1 FROM notes WHERE sessionId IN ${LIST} AND deletedAt IS NULL LIMIT 1`,
    [JSON.stringify(unknown.map(feedback => feedback.id))],
  );
  return notes.length > 0;
}

// A feedback as its form holds it, which is also what `saveFeedback` takes.
export async function readFeedback(tx, {sessionId}) {
  const session = await liveRow(tx, 'sessions', sessionId);
  if (!session) {
    return null;
  }
  const notes = await describeNotes(
    tx,
    await readCatalog(tx, session),
    `SELECT * FROM placements WHERE note IN (
      SELECT num FROM notes WHERE sessionId = ? AND deletedAt IS NULL)`,
    [sessionId],
    {orderBy: LINE_ORDER},
  );
  return {
    ...BLANK_FEEDBACK,
    ...session,
    lines: notes.map(note => ({
      noteId: note.id,
      ...noteFieldsOf(note),
      tags: note.tags.map(tag => tag.name),
    })),
  };
}

// The notes that pointed at the feedback's file follow it to the new one, as do
// those whose file has been deleted.
async function followFile(tx, sessionId, from, to) {
  const notes = await tx.all(
    `SELECT n.id FROM notes n
    LEFT JOIN files f ON f.id = n.fileId AND f.deletedAt IS NULL
    WHERE n.sessionId = ? AND n.deletedAt IS NULL
      AND (n.fileId IS ? OR (n.fileId IS NOT NULL AND f.id IS NULL))`,
    [sessionId, from],
  );
  await patchRows(
    tx,
    'notes',
    notes.map(note => note.id),
    {fileId: to},
  );
}

// A feedback file takes the reader and draft of the one feedback that uses it.
export async function followReader(tx, sessionId, fileId, {readerId, draftId}) {
  const file = await liveRow(tx, 'files', fileId);
  const users = await idsWhere(tx, 'sessions', 'fileId', fileId);
  if (file?.kind === 'feedback' && users.every(id => id === sessionId)) {
    await patchRows(tx, 'files', [fileId], {readerId, draftId});
  }
}

// A file that was labelled as its feedback is stays so when that is corrected.
export async function correctFile(tx, form, original) {
  const file = await liveRow(tx, 'files', form.fileId);
  const catalog = file && (await readCatalog(tx, file));
  const follows = field =>
    homeId(catalog, file[field]) === homeId(catalog, original[field]);
  if (file && follows('readerId')) {
    await followReader(tx, original.id, file.id, {
      readerId: form.readerId,
      draftId: follows('draftId') ? form.draftId : file.draftId,
    });
  }
}

// A feedback that was purged since its form opened is saved as a new one.
async function unlessPurged(tx, feedback) {
  const [row] = await rowsById(tx, 'sessions', [feedback.id]);
  return row && isPurged(row) ? null : feedback;
}

// A note that was joined to another records that, so that nothing restores it
// beside the words that it gave.
function removeNotes(tx, {original, lines}) {
  const kept = new Set(lines.map(line => line.noteId));
  const homes = new Map(
    lines.flatMap(({noteId, joined = []}) => joined.map(id => [id, noteId])),
  );
  return saveRows(
    tx,
    'notes',
    original.lines
      .filter(({noteId}) => !kept.has(noteId))
      .map(({noteId: id}) => ({
        id,
        deletedAt: timestamp(tx),
        ...(homes.has(id) && {mergedInto: homes.get(id)}),
      })),
  );
}

// Positions are written only when the stored order isn't the form's.
async function keepOrder(tx, {id, lines}) {
  const rows = await tx.all(
    `SELECT id FROM notes n WHERE sessionId = ? AND deletedAt IS NULL
    ORDER BY ${LINE_ORDER}`,
    [id],
  );
  const stored = rows.map(row => row.id);
  const wanted = intersection(
    lines.map(line => line.noteId),
    stored,
  );
  if (!isEqual(wanted, intersection(stored, wanted))) {
    await saveRows(
      tx,
      'notes',
      wanted.map((noteId, at) => ({id: noteId, position: at + 1})),
    );
  }
}

function sessionEdit({id, original, ...form}) {
  const changes = changedFields(original, form, FEEDBACK_FIELDS);
  if ('sourceText' in changes) {
    changes.sourceText = stripUnstorable(form.sourceText).trim();
  }
  const row = {...BLANK_FEEDBACK, projectId: form.projectId};
  return {id, seen: original, changes, row};
}

function noteEdits({id: sessionId, projectId, fileId = null, original, lines}) {
  const before = keyBy(original?.lines, 'noteId');
  const row = {...BLANK_NOTE, projectId, sessionId, fileId};
  return lines.map(({noteId: id, tags = [], ...line}) => {
    const seen = before[id];
    return {
      id,
      seen,
      changes: changedFields(seen, line, Object.keys(NOTE_FIELDS)),
      row,
      retag: {noteId: id, projectId, before: seen?.tags ?? [], after: tags},
    };
  });
}

// An edit that has `seen` no row makes one, from its blank `row`.
async function saveEdits(tx, table, edits) {
  const [edited, added] = partition(edits, 'seen');
  if (edited.length > 0) {
    await saveFormEdits(tx, table, edited);
  }
  await saveRows(
    tx,
    table,
    added.map(({id, row, changes}) => ({...row, ...changes, id})),
  );
}

// Saves many forms in a few statements. One that edits has as its `original`
// what `readFeedback` gave. Resolves to the forms with their and their notes' ids.
export async function saveAllFeedback(tx, forms) {
  const all = [];
  for (const form of forms) {
    const original = form.original && (await unlessPurged(tx, form.original));
    const id = original?.id ?? newId();
    const lines = form.lines
      .filter(line => cleanText(line.summary) !== '')
      .map(line => ({...line, noteId: line.noteId ?? newId()}));
    all.push({...form, id, original, lines});
  }
  const edited = all.filter(form => form.original);
  await saveEdits(tx, 'sessions', all.map(sessionEdit));
  for (const form of edited) {
    const {id, original, fileId = null} = form;
    if (original.fileId !== fileId) {
      await followFile(tx, id, original.fileId, fileId);
    } else if (fileId) {
      await correctFile(tx, form, original);
    }
    await removeNotes(tx, form);
  }
  const notes = all.flatMap(noteEdits);
  await saveEdits(tx, 'notes', notes);
  await retagNotes(
    tx,
    notes.map(note => note.retag),
  );
  for (const form of edited) {
    await keepOrder(tx, form);
  }
  return all;
}

export const saveFeedback = async (tx, form, original) =>
  (await saveAllFeedback(tx, [{...form, original}]))[0].id;

export async function deleteFeedback(tx, sessionId) {
  await deleteRows(
    tx,
    'notes',
    await idsWhere(tx, 'notes', 'sessionId', sessionId),
  );
  await deleteRows(tx, 'sessions', [sessionId]);
}
