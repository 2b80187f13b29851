import keyBy from 'lodash/keyBy';
import uniq from 'lodash/uniq';
import {v7 as newId} from 'uuid';
import {LIMITS} from '../rules/limits';
import {cleanText, textLength} from '../rules/text';
import {codedError} from '../utils/errors';
import {tellApart} from '../wording/namesakes';
import {byName} from '../utils/search_text';
import {PROJECT_SHOWS, readCatalog, withReaderAndDraft} from './catalog';
import {noteConditions} from './conditions';
import {IS_LIVE} from './core/aliases';
import {LIST, liveRow} from './core/rows';
import {deleteRows, saveRows} from './core/write';
import {removeInto} from './merges';

// Readers belong to the owner. A project's own are those whom its feedback or
// files name, subprojects included.
export async function readReaders(tx, {projectId}) {
  const catalog = await readCatalog(tx, {projectId, withSubprojects: true});
  const projectIds = JSON.stringify(catalog.projects.map(({id}) => id));
  const namedIn = table =>
    `SELECT readerId FROM ${table} WHERE projectId IN ${LIST} AND deletedAt IS NULL`;
  const readers = await tx.all(
    `SELECT id, num, name, email, phone,
      id IN (${namedIn('sessions')} UNION ${namedIn('files')}) AS isInProject
    FROM readers WHERE ${IS_LIVE}`,
    [projectIds, projectIds],
  );
  const counts = keyBy(
    await tx.all(
      `SELECT reader, count(*) AS notes FROM placements
      WHERE ${noteConditions(catalog).where} GROUP BY reader`,
    ),
    'reader',
  );
  return tellApart(byName(readers)).map(({num, ...reader}) => ({
    ...reader,
    isInProject: reader.isInProject === 1,
    notes: counts[num]?.notes ?? 0,
  }));
}

export async function createReader(
  tx,
  {name, email = null, phone = null, info = ''},
) {
  const id = newId();
  await saveRows(tx, 'readers', [
    {id, name: cleanText(name), email, phone, info},
  ]);
  return id;
}

// A reader's latest feedback in a project and its subprojects, up to `limit`,
// each with its original text.
export async function readFeedbackOfReader(tx, {projectId, readerId, limit}) {
  const catalog = await readCatalog(tx, {projectId, withSubprojects: true});
  const rows = await tx.all(
    `SELECT id, projectId, readerId, draftId, receivedOn, sourceText FROM sessions
    WHERE readerId = ? AND projectId IN ${LIST} AND deletedAt IS NULL
    ORDER BY receivedOn DESC, id DESC LIMIT ?`,
    [readerId, JSON.stringify(catalog.projects.map(({id}) => id)), limit],
  );
  return withReaderAndDraft(catalog, rows);
}

// Makes two readers one. A contact detail that has no field left goes into the
// notes about them.
export async function mergeReaders(tx, id, homeId) {
  const from = await liveRow(tx, 'readers', id);
  const home = await liveRow(tx, 'readers', homeId);
  if (!from || !home) {
    throw codedError('reader_gone');
  }
  const email = home.email || from.email;
  const phone = home.phone || from.phone;
  const spare = [from.email, from.phone].filter(
    detail => detail !== email && detail !== phone,
  );
  const info = uniq([home.info, from.info, ...spare])
    .filter(Boolean)
    .join('\n');
  if (textLength(info) > LIMITS.readerInfo) {
    throw codedError('reader_info_too_long');
  }
  await saveRows(tx, 'readers', [{id: homeId, email, phone, info}]);
  await removeInto(tx, 'readers', id, homeId);
}

const FEEDBACK_OF_READER = `SELECT s.id FROM sessions s CROSS JOIN projects p ON p.id = s.projectId
  WHERE s.readerId = ? AND s.deletedAt IS NULL AND ${PROJECT_SHOWS}`;

const OF_READER = `FROM notes WHERE sessionId IN (${FEEDBACK_OF_READER}) AND deletedAt IS NULL`;

// `{notes, projects}`, over all the owner's projects.
export async function countNotesOfReader(tx, {readerId}) {
  const [counts] = await tx.all(
    `SELECT count(*) AS notes, count(DISTINCT projectId) AS projects ${OF_READER}`,
    [readerId],
  );
  return counts;
}

// What is kept reads as "Unknown reader". Files always stay.
export async function deleteReader(tx, id, {withNotes = false} = {}) {
  const idsFrom = async sql => (await tx.all(sql, [id])).map(row => row.id);
  if (withNotes) {
    await deleteRows(tx, 'notes', await idsFrom(`SELECT id ${OF_READER}`));
    await deleteRows(tx, 'sessions', await idsFrom(FEEDBACK_OF_READER));
  }
  await deleteRows(tx, 'readers', [id]);
}
