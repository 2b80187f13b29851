import countBy from 'lodash/countBy';
import minBy from 'lodash/minBy';
import orderBy from 'lodash/orderBy';
import pick from 'lodash/pick';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import {v7 as newId} from 'uuid';
import {noteTagId} from '../rules/tables';
import {nameKey, tidyName} from '../rules/text';
import {TAG_COLORS} from '../theme/tag_colors';
import {readCatalog, tagRowsOf} from './catalog';
import {noteConditions} from './conditions';
import {homeSql} from './core/aliases';
import {idsOf, LIST} from './core/rows';
import {deleteRows, patchRows, saveRows} from './core/write';
import {mergePatch} from './merges';

// The project's tags with their note counts, the most used first.
export async function readTags(tx, scope) {
  const catalog = await readCatalog(tx, scope);
  const rows = await tx.all(
    `SELECT tag, count(*) AS notes FROM taggings
    WHERE ${noteConditions(catalog).where} GROUP BY tag`,
  );
  const counts = new Map(rows.map(row => [row.tag, row.notes]));
  const tags = catalog.tag.map(tag => ({
    ...tag,
    notes: counts.get(tag.id) ?? 0,
  }));
  return orderBy(tags, 'notes', 'desc');
}

// Maps each name's key to a tag row of the project, and makes those it lacks.
async function ensureTags(tx, projectId, names) {
  const rows = uniqBy(await tagRowsOf(tx, [projectId]), 'key');
  const ids = new Map(rows.map(row => [row.key, row.id]));
  const uses = countBy(rows, 'color');
  const created = uniqBy(names, nameKey)
    .filter(name => !ids.has(nameKey(name)))
    .map(name => {
      const color = minBy(Object.values(TAG_COLORS), hex => uses[hex] ?? 0);
      uses[color] = (uses[color] ?? 0) + 1;
      const id = newId();
      ids.set(nameKey(name), id);
      return {id, projectId, name: tidyName(name), color};
    });
  await saveRows(tx, 'tags', created);
  return ids;
}

// Each of `wanted` is `{noteId, projectId, name}`.
export async function tagNotes(tx, wanted) {
  for (const projectId of uniq(wanted.map(item => item.projectId))) {
    const items = wanted.filter(item => item.projectId === projectId);
    const tagIds = await ensureTags(
      tx,
      projectId,
      uniq(items.map(item => item.name)),
    );
    const links = items.map(({noteId, name}) => {
      const tagId = tagIds.get(nameKey(name));
      return {
        id: noteTagId(noteId, tagId),
        projectId,
        noteId,
        tagId,
        deletedAt: null,
      };
    });
    await saveRows(tx, 'noteTags', uniqBy(links, 'id'));
  }
}

export async function untagNotes(tx, noteIds, key) {
  const links = await tx.all(
    `SELECT l.id FROM noteTags l CROSS JOIN tags t ON t.id = ${homeSql('l.tagId')}
    WHERE l.noteId IN ${LIST} AND l.deletedAt IS NULL AND t.key = ?`,
    [JSON.stringify(noteIds), key],
  );
  await deleteRows(tx, 'noteTags', idsOf(links));
}

// Writes only the difference, so a tag added elsewhere meanwhile stays. Each of
// `edits` is `{noteId, projectId, before, after}`, with lists of names.
export async function retagNotes(tx, edits) {
  const missingFrom = (names, others) =>
    names.filter(
      name => !others.some(other => nameKey(other) === nameKey(name)),
    );
  for (const {noteId, before, after} of edits) {
    for (const name of missingFrom(before, after)) {
      await untagNotes(tx, [noteId], nameKey(name));
    }
  }
  await tagNotes(
    tx,
    edits.flatMap(({noteId, projectId, before, after}) =>
      missingFrom(after, before).map(name => ({noteId, projectId, name})),
    ),
  );
}

async function rowsWithKeys(tx, scope, keys) {
  const {projects} = await readCatalog(tx, scope);
  const rows = await tagRowsOf(tx, idsOf(projects));
  return rows.filter(row => keys.includes(row.key) && !row.isMerged);
}

// Renaming onto another tag merges the two, under that one's spelling and color.
export async function renameTag(tx, scope, key, name) {
  const newKey = nameKey(name);
  const {tag: tags} = await readCatalog(tx, scope);
  const other = newKey !== key && tags.find(tag => tag.id === newKey);
  const rows = await rowsWithKeys(tx, scope, [key, newKey]);
  const homes = rows.filter(row => row.key !== key);
  const fields = other ? pick(other, 'name', 'color') : {name: tidyName(name)};
  const patches = rows
    .filter(row => row.key === key)
    .map(({id, projectId}) => {
      const home = homes.find(row => row.projectId === projectId);
      return {id, ...(home ? mergePatch(tx, home.id) : fields)};
    });
  await saveRows(tx, 'tags', patches);
}

export const recolorTag = async (tx, scope, key, color) =>
  patchRows(tx, 'tags', idsOf(await rowsWithKeys(tx, scope, [key])), {color});

export const deleteTag = async (tx, scope, key) =>
  deleteRows(tx, 'tags', idsOf(await rowsWithKeys(tx, scope, [key])));

// Resolves to a function from a tag's name then to its name now. A form
// holds tags by name, and these `[key, row id]` pairs from when it opened.
export async function followTags(tx, tagIds = []) {
  const ids = new Map(tagIds);
  const [row] = await tx.all(
    `SELECT projectId FROM tags WHERE id IN ${LIST} AND deletedAt IS NULL LIMIT 1`,
    [JSON.stringify([...ids.values()])],
  );
  const tags = row ? (await readCatalog(tx, row)).tag : [];
  const names = new Map(
    tags.flatMap(tag => tag.rowIds.map(id => [id, tag.name])),
  );
  return name => names.get(ids.get(nameKey(name))) ?? name;
}
