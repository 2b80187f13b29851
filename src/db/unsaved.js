import isMatch from 'lodash/isMatch';
import keyBy from 'lodash/keyBy';
import partition from 'lodash/partition';
import pick from 'lodash/pick';
import {TYPED_FIELDS} from '../rules/tables';
import {readDeviceValue, writeDeviceValue} from './core/device_values';
import {LIST, purgedSql} from './core/rows';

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

// The ids of the rows that unsaved forms edit or name.
export async function readIdsOfUnsaved(tx) {
  const rows = await tx.all(
    `SELECT DISTINCT atom FROM deviceValues v, json_tree(v.json) part
    WHERE v.key GLOB '${PREFIX}*' AND part.key GLOB '*Id'`,
  );
  return rows.map(row => row.atom);
}

const purgedIn = table =>
  `SELECT id FROM ${table} WHERE deletedAt IS NOT NULL AND ${purgedSql(table)}`;

// A feedback's form also loses the lines of purged notes, unless they were edited.
async function dropPurgedLines(tx, key, form) {
  const {lines, original} = form.snapshot;
  const purged = await tx.all(`${purgedIn('notes')} AND id IN ${LIST}`, [
    JSON.stringify(original.lines.map(line => line.noteId)),
  ]);
  if (purged.length > 0) {
    const [gone, kept] = partition(original.lines, line =>
      purged.some(({id}) => id === line.noteId),
    );
    const seen = keyBy(gone, 'noteId');
    form.snapshot.original.lines = kept;
    form.snapshot.lines = lines
      .filter(
        line =>
          !seen[line.noteId] ||
          !isMatch(line, pick(seen[line.noteId], TYPED_FIELDS.notes)),
      )
      .map(line => (seen[line.noteId] ? {...line, noteId: null} : line));
    await writeDeviceValue(tx, key, form);
  }
}

// A form goes with the purge of its project, or of a row that its key names.
export async function dropPurgedForms(tx) {
  await tx.all(
    `DELETE FROM deviceValues WHERE key GLOB '${PREFIX}*'
    AND EXISTS (
      SELECT 1 FROM (${Object.keys(TYPED_FIELDS).map(purgedIn).join(' UNION ALL ')})
      WHERE instr(key, id) OR id = json ->> '$.route.params.projectId')`,
  );
  const edits = await tx.all(
    `SELECT key, json FROM deviceValues WHERE key GLOB '${PREFIX}feedback:*'
    AND json -> '$.snapshot.original.lines' IS NOT NULL`,
  );
  for (const {key, json} of edits) {
    await dropPurgedLines(tx, key, JSON.parse(json));
  }
}
