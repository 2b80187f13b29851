// What the writer means to do about a tag. A fix answers the latest draft with
// feedback when it is written, and is "My fix" until a later draft has some.
// A text in `tags.fix` answers no draft, and moves to a row when it is edited.
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import {v7 as newId} from 'uuid';
import {nameKey} from '../rules/text';
import {changedFields} from '../utils/changed_fields';
import {homeId, readCatalog} from './catalog';
import {saveFormEdits} from './core/form_edits';
import {LIST} from './core/rows';
import {saveRows} from './core/write';
import {readDraftsWithFeedback} from './readings';

// A word joiner ends a `tags.fix` that runs on in the tag's next row.
function joined(rows) {
  const texts = rows.map(row => row.text).join('\0');
  return uniq(texts.replaceAll('\u2060\0', '').split('\0')).join('\n\n');
}

// Maps a project's id to its latest draft with feedback.
const readLatestDrafts = async (tx, catalog) =>
  keyBy(await readDraftsWithFeedback(tx, catalog), 'projectId');

// Maps a tag's key to its fixes, each `{projectId, owner, earlier, text, rows}`,
// by project and then oldest first. `earlier` is the draft that one answered,
// or null for My fix. The texts of merged tags, or of two devices, are one fix.
export async function readFixes(tx, catalog) {
  const projectIds = JSON.stringify(catalog.projects.map(({id}) => id));
  const stored = await tx.all(
    `SELECT 'tags' AS "table", id, projectId, id AS tagId, NULL AS draftId,
      fix AS text, coalesce(mergedInto, '') <> '' AS place
    FROM tags WHERE projectId IN ${LIST} AND fix <> ''
    UNION ALL SELECT 'fixes', f.id, f.projectId, tagId, draftId, text,
      coalesce(mergedInto, '') <> ''
    FROM fixes f CROSS JOIN tags t ON t.id = tagId
    WHERE f.projectId IN ${LIST} AND f.deletedAt IS NULL AND text <> ''
    ORDER BY place, 2`,
    [projectIds, projectIds],
  );
  const drafts = keyBy(catalog.draft, 'id');
  const latest = stored.some(row => row.draftId)
    ? await readLatestDrafts(tx, catalog)
    : {};
  const rows = stored.map(({table, id, projectId, tagId, draftId, text}) => {
    const draft = drafts[homeId(catalog, draftId)];
    const isEarlier = draft?.number < latest[projectId]?.number;
    return {
      row: {table, id, text, draftId: draft?.id ?? null},
      key: homeId(catalog, tagId),
      project: catalog.projects.findIndex(one => one.id === projectId),
      earlier: isEarlier ? draft : null,
    };
  });
  const fixes = new Map(catalog.tag.map(tag => [tag.id, []]));
  const groups = groupBy(
    sortBy(rows, 'project', 'earlier.number'),
    ({project, earlier, key}) => `${project} ${earlier?.id} ${key}`,
  );
  for (const group of Object.values(groups)) {
    const [{key, project, earlier}] = group;
    const {id, title} = catalog.projects[project];
    const own = group.map(({row}) => row);
    fixes.get(key)?.push({
      projectId: id,
      owner: project > 0 ? title : null,
      earlier,
      text: joined(own),
      rows: own,
    });
  }
  return fixes;
}

// Of a tag's fixes, the last of each project.
export const latestFixes = (fixes = []) =>
  fixes.filter((fix, at) => fix.projectId !== fixes[at + 1]?.projectId);

// The fields of a tag's screen, as `{rowId, owner, earlier, text}`. My fix comes
// first, and is blank if it is free. `rowId` is the tag's in that project.
export async function readFixFields(tx, catalog, tag) {
  const fixes = (await readFixes(tx, catalog)).get(tag) ?? [];
  const tagRows = await tx.all(
    `SELECT t.id, t.projectId FROM json_each(?) CROSS JOIN tags t ON t.id = value`,
    [JSON.stringify(catalog.tag.find(({id}) => id === tag)?.rowIds ?? [])],
  );
  const fields = catalog.projects.flatMap(({id, title}, place) => {
    const rowId = tagRows.find(row => row.projectId === id)?.id;
    const own = fixes.filter(fix => fix.projectId === id).reverse();
    const free = own[0]?.earlier === null ? [] : [{earlier: null, text: ''}];
    return (rowId ? [...free, ...own] : []).map(({earlier, text}) => ({
      rowId,
      owner: place > 0 ? title : null,
      earlier,
      text,
    }));
  });
  const written = fields.filter(field => field.text).map(field => field.rowId);
  return fields.filter(({rowId}, place) =>
    written.length > 0 ? written.includes(rowId) : place === 0,
  );
}

// What a form begins with: the fix for an earlier draft, or else My fix, of the
// tag that a row is part of. Null once the tag is deleted.
export async function readFix(tx, {rowId, draftId}) {
  const [row] = await tx.all('SELECT projectId FROM tags WHERE id = ?', [
    rowId,
  ]);
  const catalog = await readCatalog(tx, {projectId: row?.projectId ?? ''});
  const fixes = (await readFixes(tx, catalog)).get(homeId(catalog, rowId));
  const {text = '', rows = []} =
    fixes?.find(({earlier}) => earlier?.id === draftId) ?? {};
  return fixes
    ? {projectId: row.projectId, tagId: rowId, draftId, fix: text, stored: rows}
    : null;
}

// `original` is as `readFix` gave it, so a text that came in since is kept.
export async function saveFix(tx, {projectId, tagId, stored, ...fix}, text) {
  const latest = await readLatestDrafts(tx, await readCatalog(tx, {projectId}));
  const {tags = [], fixes = []} = groupBy(stored, 'table');
  const draftId = fix.draftId ?? latest[projectId]?.id ?? null;
  await saveFormEdits(
    tx,
    'tags',
    tags.map(row => ({id: row.id, seen: {fix: row.text}, changes: {fix: ''}})),
  );
  await saveFormEdits(
    tx,
    'fixes',
    fixes.map((row, place) => ({
      id: row.id,
      seen: {text: row.text},
      changes:
        place > 0
          ? {text: ''}
          : changedFields(row, {text, draftId}, ['text', 'draftId']),
    })),
  );
  if (fixes.length === 0 && text) {
    await saveRows(tx, 'fixes', [
      {id: newId(), projectId, tagId, draftId, text},
    ]);
  }
}

// Each of `wanted` is `{tag, text, draftId}`, with the name of a tag that the
// project has. With no draft it becomes My fix. A text that the tag has is skipped.
export async function addFixes(tx, projectId, wanted) {
  const catalog = await readCatalog(tx, {projectId});
  const fixes = await readFixes(tx, catalog);
  const latest = (await readLatestDrafts(tx, catalog))[projectId];
  const tags = keyBy(catalog.tag, 'id');
  const isNew = ({tag, text}) =>
    fixes
      .get(nameKey(tag))
      ?.every(fix => [fix, ...fix.rows].every(one => one.text !== text));
  const rows = wanted.filter(isNew).map(({tag, text, draftId}) => ({
    projectId,
    tagId: tags[nameKey(tag)].rowIds[0],
    draftId: draftId ?? latest?.id ?? null,
    text,
  }));
  await saveRows(
    tx,
    'fixes',
    uniqBy(rows, JSON.stringify).map(row => ({id: newId(), ...row})),
  );
}
