import keyBy from 'lodash/keyBy';
import {v7 as newId} from 'uuid';
import {cleanText} from '../rules/text';
import {byName} from '../utils/search_text';
import {PROJECT_SHOWS, readCatalog} from './catalog';
import {noteConditions} from './conditions';
import {LIST} from './core/rows';
import {deleteRows, saveRows} from './core/write';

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
    FROM readers WHERE deletedAt IS NULL`,
    [projectIds, projectIds],
  );
  const counts = keyBy(
    await tx.all(
      `SELECT reader, count(*) AS notes FROM placements
      WHERE ${noteConditions(catalog).where} GROUP BY reader`,
    ),
    'reader',
  );
  return byName(readers).map(({num, ...reader}) => ({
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
