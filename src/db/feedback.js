import difference from 'lodash/difference';
import keyBy from 'lodash/keyBy';
import partition from 'lodash/partition';
import {v7 as newId} from 'uuid';
import {cleanText, stripUnstorable} from '../rules/text';
import {changedFields} from '../utils/changed_fields';
import {readCatalog, withReaderAndDraft} from './catalog';
import {saveFormEdits} from './core/form_edits';
import {reviveForWork} from './core/revival';
import {idsWhere, isStub, LIST, liveRow, rowsById} from './core/rows';
import {deleteRows, patchRows, saveRows} from './core/write';
import {describeNotes} from './note_details';
import {retagNotes} from './tags';

// One reader's feedback is a row of `sessions`; each of its lines is a note.
export const FEEDBACK_FIELDS = [
  'readerId',
  'draftId',
  'sectionId',
  'fileId',
  'receivedOn',
  'readAll',
  'importedComments',
];
const LINE_FIELDS = [
  'summary',
  'comment',
  'location',
  'sectionId',
  'priority',
  'praise',
];

export const BLANK_FEEDBACK = {
  readerId: null,
  draftId: null,
  sectionId: null,
  fileId: null,
  readAll: false,
  sourceText: '',
};

const BLANK_NOTE = {
  comment: '',
  location: '',
  sectionId: null,
  flagged: false,
  priority: 'none',
  status: 'open',
  completedAt: null,
};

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
  );
  return {
    importedComments: '',
    ...session,
    lines: notes.map(note => ({
      noteId: note.id,
      summary: note.summary,
      comment: note.comment,
      location: note.location,
      priority: note.priority,
      praise: note.state === 'praise',
      sectionId: note.section?.id ?? null,
      tags: note.tags.map(tag => tag.name),
    })),
  };
}

// What the writer chose comes back if another device has deleted it meanwhile,
// as does the feedback itself.
async function reviveChosen(tx, form, original) {
  const idsIn = (feedback, field) =>
    [feedback, ...(feedback?.lines ?? [])].map(row => row?.[field]);
  await reviveForWork(tx, 'sessions', [original?.id]);
  for (const facet of ['reader', 'draft', 'section']) {
    const field = `${facet}Id`;
    await reviveForWork(
      tx,
      `${facet}s`,
      difference(idsIn(form, field), idsIn(original, field)),
    );
  }
}

function saveSession(tx, id, form, original) {
  const changes = changedFields(original, form, FEEDBACK_FIELDS);
  if (changes.importedComments === '') {
    delete changes.importedComments;
  }
  if ((form.sourceText ?? '') !== (original?.sourceText ?? '')) {
    changes.sourceText = stripUnstorable(form.sourceText).trim();
  }
  return original
    ? saveFormEdits(tx, 'sessions', [{id, seen: original, changes}])
    : saveRows(tx, 'sessions', [
        {...BLANK_FEEDBACK, ...changes, id, projectId: form.projectId},
      ]);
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
  if (file?.readerId === original.readerId) {
    await followReader(tx, original.id, file.id, {
      readerId: form.readerId,
      draftId: file.draftId === original.draftId ? form.draftId : file.draftId,
    });
  }
}

// A feedback that was purged since its form opened is saved as a new one.
async function unlessPurged(tx, feedback) {
  const [row] = await rowsById(tx, 'sessions', [feedback.id]);
  return row && isStub('sessions', row) ? null : feedback;
}

// `opened` is what `readFeedback` gave when the form opened, if it edits.
export async function saveFeedback(tx, form, opened) {
  const original = opened ? await unlessPurged(tx, opened) : null;
  const {projectId, fileId = null} = form;
  const sessionId = original?.id ?? newId();
  const before = keyBy(original?.lines, 'noteId');
  const lines = form.lines
    .filter(line => cleanText(line.summary) !== '')
    .map(line => ({...line, noteId: line.noteId ?? newId()}));
  const kept = new Set(lines.map(line => line.noteId));

  await reviveChosen(tx, form, original);
  await saveSession(tx, sessionId, form, original);
  if (original && original.fileId !== fileId) {
    await followFile(tx, sessionId, original.fileId, fileId);
  } else if (original && fileId) {
    await correctFile(tx, form, original);
  }
  await deleteRows(
    tx,
    'notes',
    Object.keys(before).filter(id => !kept.has(id)),
  );
  const [edited, added] = partition(
    lines.map(line => {
      const seen = before[line.noteId];
      return {
        id: line.noteId,
        seen,
        changes: changedFields(seen, line, LINE_FIELDS),
      };
    }),
    'seen',
  );
  await saveFormEdits(tx, 'notes', edited);
  await saveRows(
    tx,
    'notes',
    added.map(({id, changes}) => ({
      ...BLANK_NOTE,
      ...changes,
      id,
      projectId,
      sessionId,
      fileId,
    })),
  );
  await retagNotes(
    tx,
    lines.map(({noteId, tags = []}) => ({
      noteId,
      projectId,
      before: before[noteId]?.tags ?? [],
      after: tags,
    })),
  );
  return sessionId;
}

export async function deleteFeedback(tx, sessionId) {
  await deleteRows(
    tx,
    'notes',
    await idsWhere(tx, 'notes', 'sessionId', sessionId),
  );
  await deleteRows(tx, 'sessions', [sessionId]);
}
