import sumBy from 'lodash/sumBy';
import {v7 as newId} from 'uuid';
import {LIMITS} from '../rules/limits';
import {STATE, STATES} from '../rules/note_states';
import {cleanText} from '../rules/text';
import {codedError} from '../utils/errors';
import {withShownTitles} from '../wording/project_titles';
import {PROJECT_SHOWS} from './catalog';
import {liveRow} from './core/rows';
import {deleteRows, saveRows, timestamp} from './core/write';

const CHILD_TABLES = [
  'sections',
  'drafts',
  'files',
  'sessions',
  'notes',
  'tags',
  'noteTags',
  'fixes',
];

const latestIn = table =>
  `coalesce((SELECT max(updatedAt) FROM ${table} WHERE projectId = p.id), '')`;

const countOf = state =>
  `sum((SELECT count(*) FROM placements
    WHERE project = p.num AND p.deletedAt IS NULL AND state = ${STATE[state]})) AS ${state}`;

// A project's figures take in its subprojects', since they are deleted with it.
export async function readProjects(tx, {parentId = null} = {}) {
  const rows = await tx.all(
    `SELECT top.id, top.title, top.description, top.archived,
      sum(p.deletedAt IS NULL AND p.id <> top.id) AS subprojects,
      ${STATES.map(countOf).join(', ')},
      sum((SELECT count(*) FROM files WHERE projectId = p.id AND p.deletedAt IS NULL AND deletedAt IS NULL)) AS files,
      max(max(p.updatedAt, ${CHILD_TABLES.map(latestIn).join(', ')})) AS changedAt
    FROM projects top JOIN projects p ON top.id IN (p.id, p.parentId)
    WHERE top.parentId IS ? AND top.deletedAt IS NULL
    GROUP BY top.id ORDER BY changedAt DESC, top.id`,
    [parentId],
  );
  return withShownTitles(rows).map(row => ({
    ...row,
    archived: row.archived === 1,
    notes: sumBy(STATES, state => row[state]),
  }));
}

export async function isAtFreeLimit(tx) {
  const [{count}] = await tx.all(
    `SELECT count(*) AS count FROM projects p WHERE parentId IS NULL AND ${PROJECT_SHOWS}`,
  );
  return count >= LIMITS.freeProjects;
}

export async function createProject(
  tx,
  {title, description = '', parentId = null},
) {
  if (
    parentId &&
    (await liveRow(tx, 'projects', parentId))?.parentId !== null
  ) {
    throw codedError('cannot_nest');
  }
  const id = newId();
  await saveRows(tx, 'projects', [
    {
      id,
      parentId,
      title: cleanText(title),
      description: cleanText(description),
      archived: false,
      createdAt: timestamp(tx),
    },
  ]);
  return id;
}

export const updateProject = (tx, id, fields) =>
  saveRows(tx, 'projects', [{id, ...fields}]);

export const deleteProject = (tx, id) => deleteRows(tx, 'projects', [id]);
