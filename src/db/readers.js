import defaults from 'lodash/defaults';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import pick from 'lodash/pick';
import uniq from 'lodash/uniq';
import {v7 as newId} from 'uuid';
import {cleanText} from '../rules/text';
import {codedError} from '../utils/errors';
import {
  homeId,
  PROJECT_SHOWS,
  readCatalog,
  storedIds,
  withReaderAndDraft,
} from './catalog';
import {noteConditions} from './conditions';
import {homeSql} from './core/aliases';
import {saveFormEdits} from './core/form_edits';
import {idsOf, LIST, liveRow, selectRows} from './core/rows';
import {deleteRows, saveRows} from './core/write';
import {removeInto} from './merges';

const NO_CONTACTS = {email: null, phone: null, info: ''};

const HOME = homeSql('readers.id');

// A reader's own row comes first, then those that were merged into it.
const HOME_FIRST = `deletedAt IS NULL ORDER BY id <> ${HOME}, id`;

// A detail that has no field left shows in the notes about the reader.
function contactsOf(rows) {
  const [[email = null, ...emails], [phone = null, ...phones], infos] = [
    'email',
    'phone',
    'info',
  ].map(field => uniq(rows.map(row => row[field]).filter(Boolean)));
  return {email, phone, info: [...infos, ...emails, ...phones].join('\n')};
}

// Readers belong to the owner. A project's own are those whom its feedback or
// files name, subprojects included.
export async function readReaders(tx, {projectId}) {
  const catalog = await readCatalog(tx, {projectId, withSubprojects: true});
  const projectIds = JSON.stringify(idsOf(catalog.projects));
  const namedIn = table =>
    `SELECT readerId FROM ${table} WHERE projectId IN ${LIST} AND deletedAt IS NULL`;
  const [rows, named, counts] = await Promise.all([
    tx.all(
      `SELECT ${HOME} AS home, email, phone FROM readers WHERE ${HOME_FIRST}`,
    ),
    tx.all(`${namedIn('sessions')} UNION ${namedIn('files')}`, [
      projectIds,
      projectIds,
    ]),
    tx.all(
      `SELECT reader, count(*) AS notes FROM placements
      WHERE ${noteConditions(catalog).where} GROUP BY reader`,
    ),
  ]);
  const rowsOf = groupBy(rows, 'home');
  const inProject = new Set(named.map(row => homeId(catalog, row.readerId)));
  const countOf = keyBy(counts, 'reader');
  return catalog.reader.map(({num, ...reader}) => ({
    ...reader,
    ...pick(contactsOf(rowsOf[reader.id]), 'email', 'phone'),
    isInProject: inProject.has(reader.id),
    notes: countOf[num]?.notes ?? 0,
  }));
}

// A reader as their profile shows them, with the `rows` that this comes from.
export async function readReader(tx, {readerId}) {
  const rows = await selectRows(
    tx,
    'readers',
    `${HOME} = ${homeSql('?')} AND ${HOME_FIRST}`,
    [readerId, readerId],
  );
  return rows.length > 0 ? {...rows[0], ...contactsOf(rows), rows} : null;
}

// A changed field goes to the reader's own row, and what it showed of the merged
// ones leaves them.
export function saveReader(tx, original, changes) {
  const [own, ...merged] = original.rows ?? [original];
  const showsIn = (row, field) =>
    field !== 'info' && row[field] === original[field] ? field : 'info';
  const cleared = row =>
    Object.keys(NO_CONTACTS).filter(field => showsIn(row, field) in changes);
  return saveFormEdits(tx, 'readers', [
    {id: own.id, seen: own, changes},
    ...merged.map(row => ({
      id: row.id,
      seen: row,
      changes: pick(NO_CONTACTS, cleared(row)),
    })),
  ]);
}

export async function createReader(tx, {name, ...fields}) {
  const id = newId();
  const given = pick(fields, 'email', 'phone', 'info', 'anonymous');
  await saveRows(tx, 'readers', [
    defaults({id, name: cleanText(name)}, given, NO_CONTACTS),
  ]);
  return id;
}

// A reader's latest feedback in a project and its subprojects, up to `limit`,
// each with its original text.
export async function readFeedbackOfReader(tx, {projectId, readerId, limit}) {
  const catalog = await readCatalog(tx, {projectId, withSubprojects: true});
  const rows = await tx.all(
    `SELECT id, projectId, readerId, draftId, receivedOn, sourceText FROM sessions
    WHERE readerId IN ${LIST} AND projectId IN ${LIST} AND deletedAt IS NULL
    ORDER BY receivedOn DESC, id DESC LIMIT ?`,
    [
      JSON.stringify(storedIds(catalog, [readerId])),
      JSON.stringify(idsOf(catalog.projects)),
      limit,
    ],
  );
  return withReaderAndDraft(catalog, rows);
}

export async function mergeReaders(tx, id, intoId) {
  if (
    !(await liveRow(tx, 'readers', id)) ||
    !(await liveRow(tx, 'readers', intoId))
  ) {
    throw codedError('reader_gone');
  }
  await removeInto(tx, 'readers', id, intoId);
}

const FEEDBACK_OF_READER = `SELECT s.id FROM sessions s CROSS JOIN projects p ON p.id = s.projectId
  WHERE ${homeSql('s.readerId')} = ? AND s.deletedAt IS NULL AND ${PROJECT_SHOWS}`;

const OF_READER = `FROM notes WHERE sessionId IN (${FEEDBACK_OF_READER}) AND deletedAt IS NULL`;

// `{notes, projects}`, over all the owner's projects.
export async function countNotesOfReader(tx, {readerId}) {
  const [counts] = await tx.all(
    `SELECT count(*) AS notes, count(DISTINCT projectId) AS projects ${OF_READER}`,
    [readerId],
  );
  return counts;
}

// Notes that are kept read as "Unknown reader". A feedback with none goes either
// way, or it would count as one who read. Files always stay.
export async function deleteReader(tx, id, {withNotes = false} = {}) {
  const idsFrom = async sql => idsOf(await tx.all(sql, [id]));
  if (withNotes) {
    await deleteRows(tx, 'notes', await idsFrom(`SELECT id ${OF_READER}`));
  }
  const noteless = await idsFrom(`${FEEDBACK_OF_READER} AND NOT EXISTS (
    SELECT 1 FROM notes WHERE sessionId = s.id AND deletedAt IS NULL)`);
  await deleteRows(tx, 'sessions', noteless);
  await deleteRows(tx, 'readers', [id]);
}
