import groupBy from 'lodash/groupBy';
import isMatch from 'lodash/isMatch';
import keyBy from 'lodash/keyBy';
import {v7 as newId} from 'uuid';
import {BLANK_NOTE} from '../rules/note_fields';
import {stateOf} from '../rules/note_states';
import {nameKey} from '../rules/text';
import {dayOf} from '../utils/dates';
import {placeOf} from '../wording/note_place';
import {readCatalog} from './catalog';
import {idsOf, LIST, liveRow} from './core/rows';
import {deleteRows, patchRows, saveRows, timestamp} from './core/write';
import {
  BLANK_FEEDBACK,
  correctFile,
  countNotesIn,
  feedbackOf,
} from './feedback';
import {describeNotes, ofFile} from './note_details';
import {tagNotes, untagNotes} from './tags';

const HAS_FEEDBACK =
  'EXISTS (SELECT 1 FROM sessions WHERE id = n.sessionId AND deletedAt IS NULL)';

// A note as Note detail holds it.
export async function readNote(tx, {noteId}) {
  const row = await liveRow(tx, 'notes', noteId);
  const catalog = row && (await readCatalog(tx, row));
  if (!catalog?.project) {
    return null;
  }
  const [note] = await describeNotes(
    tx,
    catalog,
    'SELECT * FROM placements WHERE note = (SELECT num FROM notes WHERE id = ?)',
    [noteId],
    {extras: {fileId: ofFile('id'), hasFeedback: HAS_FEEDBACK}},
  );
  return {
    ...note,
    sessionId: row.sessionId,
    hasFeedback: note.hasFeedback === 1,
    place: placeOf(note, catalog.section),
    draftId: note.draft?.id ?? null,
    readerId: note.reader?.id ?? null,
    tags: note.tags.map(tag => tag.name),
  };
}

const liveNotes = (tx, ids, columns = []) =>
  tx.all(
    `SELECT ${['id', 'projectId', ...columns]} FROM notes
    WHERE id IN ${LIST} AND deletedAt IS NULL`,
    [JSON.stringify(ids)],
  );

// Each `{projectId, draftId}` that some of these notes have.
export const readOriginsOfNotes = (tx, {ids}) =>
  tx.all(
    `SELECT DISTINCT (SELECT id FROM projects WHERE num = p.project) AS projectId,
      (SELECT id FROM drafts WHERE num = p.draft) AS draftId
    FROM notes n CROSS JOIN placements p ON p.note = n.num WHERE n.id IN ${LIST}`,
    [JSON.stringify(ids)],
  );

// The writes below resolve to how many notes they changed.

const asStored = value =>
  Array.isArray(value)
    ? JSON.stringify(value)
    : typeof value === 'boolean'
      ? Number(value)
      : value;

export async function updateNotes(tx, ids, fields) {
  const names = Object.keys(fields);
  const notes = (await liveNotes(tx, ids, names)).filter(note =>
    names.some(
      name =>
        asStored(note[name] ?? BLANK_NOTE[name] ?? null) !==
        asStored(fields[name]),
    ),
  );
  await patchRows(tx, 'notes', idsOf(notes), fields);
  return notes.length;
}

// `status` is open, complete or declined. Praise is no task, so it is passed
// over, and a closed note changes how it was closed only with `overrules`.
export async function setNotesStatus(tx, ids, status, {overrules} = {}) {
  const isOpen = status === 'open';
  const from =
    isOpen || overrules ? ['open', 'complete', 'declined'] : ['open'];
  const notes = (
    await liveNotes(tx, ids, ['status', 'praise', 'declined'])
  ).filter(note => stateOf(note) !== status && from.includes(stateOf(note)));
  await patchRows(tx, 'notes', idsOf(notes), {
    status: isOpen ? 'open' : 'complete',
    completedAt: isOpen ? null : timestamp(tx),
    declined: status === 'declined',
  });
  return notes.length;
}

// The tags that these notes have, as `{id, notes}`.
export const countTagsOfNotes = (tx, {ids}) =>
  tx.all(
    `SELECT tag AS id, count(*) AS notes FROM taggings
    WHERE note IN (SELECT num FROM notes WHERE id IN ${LIST}) GROUP BY tag`,
    [JSON.stringify(ids)],
  );

async function countHavingAll(tx, ids, keys) {
  const [{notes}] = await tx.all(
    `SELECT count(*) AS notes FROM notes n WHERE id IN ${LIST} AND ${keys.length} =
      (SELECT count(*) FROM taggings WHERE note = n.num AND +tag IN ${LIST})`,
    [ids, keys].map(list => JSON.stringify(list)),
  );
  return notes;
}

export async function addTagToNotes(tx, ids, ...names) {
  const notes = await liveNotes(tx, ids);
  const had = await countHavingAll(tx, ids, names.map(nameKey));
  await tagNotes(
    tx,
    notes.flatMap(({id, projectId}) =>
      names.map(name => ({noteId: id, projectId, name})),
    ),
  );
  return notes.length - had;
}

export async function removeTagFromNotes(tx, ids, name) {
  const had = await countHavingAll(tx, ids, [nameKey(name)]);
  await untagNotes(tx, ids, nameKey(name));
  return had;
}

export const deleteNotes = (tx, ids) => deleteRows(tx, 'notes', ids);

const originOf = feedback => ({
  readerId: feedback?.reader?.id ?? null,
  draftId: feedback?.draft?.id ?? null,
});

const keyOf = ({readerId, draftId}) => `${readerId} ${draftId}`;

const holdsMoreThanNotes = row =>
  row.sourceText ||
  row.fileId ||
  row.sectionId ||
  row.readAll ||
  row.readSections?.length > 0 ||
  row.importedComments;

async function reassignInProject(tx, projectId, notes, changes) {
  const all = await feedbackOf(tx, await readCatalog(tx, {projectId}));
  const feedback = keyBy(all, 'id');
  const latest = new Map(all.map(item => [keyOf(originOf(item)), item.id]));
  let count = 0;

  async function feedbackFor(origin, receivedOn = dayOf(new Date(tx.now()))) {
    if (!latest.has(keyOf(origin))) {
      const id = newId();
      await saveRows(tx, 'sessions', [
        {...BLANK_FEEDBACK, ...origin, id, projectId, receivedOn},
      ]);
      latest.set(keyOf(origin), id);
    }
    return latest.get(keyOf(origin));
  }

  for (const [sessionId, own] of Object.entries(groupBy(notes, 'sessionId'))) {
    const from = originOf(feedback[sessionId]);
    if (isMatch(from, changes)) {
      continue;
    }
    count += own.length;
    const emptied =
      (await countNotesIn(tx, {sessionId})) === own.length &&
      (await liveRow(tx, 'sessions', sessionId));
    if (emptied && holdsMoreThanNotes(emptied)) {
      await patchRows(tx, 'sessions', [sessionId], changes);
      await correctFile(tx, {...emptied, ...changes}, emptied);
    } else {
      const {receivedOn} = feedback[sessionId] ?? {};
      await patchRows(tx, 'notes', idsOf(own), {
        sessionId: await feedbackFor({...from, ...changes}, receivedOn),
      });
      await deleteRows(tx, 'sessions', emptied ? [sessionId] : []);
    }
  }
  return count;
}

// `changes` holds `readerId`, `draftId` or both. Those belong to the feedback, so
// a note moves to the latest feedback that has them, or to a new one. A feedback
// that loses all its notes is not left to say "Read, no comments": it goes with
// them if it holds anything more, and is deleted otherwise.
export async function reassignNotes(tx, ids, changes) {
  const notes = groupBy(await liveNotes(tx, ids, ['sessionId']), 'projectId');
  let count = 0;
  for (const [projectId, own] of Object.entries(notes)) {
    count += await reassignInProject(tx, projectId, own, changes);
  }
  return count;
}
