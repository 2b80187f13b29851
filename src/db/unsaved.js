import {readDeviceValue, writeDeviceValue} from './core/device_values';

// Forms that were left, or killed, before Save. Each is `{route, snapshot}`.
const PREFIX = 'unsaved:';

export const readUnsaved = (tx, key) => readDeviceValue(tx, PREFIX + key);

export const writeUnsaved = (tx, key, form) =>
  writeDeviceValue(tx, PREFIX + key, form);

// The routes that reopen the unsaved forms of a project and its subprojects.
export async function readUnsavedRoutes(tx, {projectId}) {
  const rows = await tx.all(
    `SELECT json -> 'route' AS route FROM deviceValues
    WHERE key GLOB '${PREFIX}*' AND json ->> '$.route.params.projectId' IN (
      SELECT id FROM projects WHERE ? IN (id, parentId) AND deletedAt IS NULL)
    ORDER BY key`,
    [projectId],
  );
  return rows.map(row => JSON.parse(row.route));
}

// The projects that have an unsaved feedback, in themselves or in a subproject.
export async function readProjectsWithUnsavedFeedback(tx) {
  const rows = await tx.all(
    `SELECT id, parentId FROM projects WHERE deletedAt IS NULL AND id IN (
      SELECT json ->> '$.route.params.projectId' FROM deviceValues
      WHERE key GLOB '${PREFIX}feedback:*')`,
  );
  return rows.flatMap(row => [row.id, row.parentId]).filter(Boolean);
}

// Every id that an unsaved form was opened with: its project's, its note's.
export async function readIdsOfUnsaved(tx) {
  const rows = await tx.all(
    `SELECT param.value FROM deviceValues v, json_each(v.json, '$.route.params') param
    WHERE v.key GLOB '${PREFIX}*'`,
  );
  return rows.map(row => row.value);
}

// A purged project keeps only its id, so its unsaved text goes with the rest.
export const dropPurgedForms = tx =>
  tx.all(
    `DELETE FROM deviceValues WHERE key GLOB '${PREFIX}*' AND coalesce(
      json ->> '$.route.params.projectId', json ->> '$.route.params.editedId'
    ) IN (SELECT id FROM projects WHERE title IS NULL)`,
  );
