import keyBy from 'lodash/keyBy';
import {MERGED_TABLES} from '../rules/tables';
import {nameKey, tidyName} from '../rules/text';
import {tellApart} from '../wording/namesakes';
import {subprojectTitles} from '../wording/project_titles';
import {byName} from '../utils/search_text';
import {homeSql, IS_LIVE} from './core/aliases';
import {idsOf, LIST} from './core/rows';
import {readOutlineEntries} from './outline_entries';

const CATALOG_TABLES = ['projects', ...MERGED_TABLES];

// An entry's number in the derived tables, which have 0 for none.
export const numOf = entry => entry?.num ?? 0;

// True of a project `p` whose contents show.
export const PROJECT_SHOWS = `p.deletedAt IS NULL AND (p.parentId IS NULL OR EXISTS (
  SELECT 1 FROM projects WHERE id = p.parentId AND deletedAt IS NULL))`;

// Every row of these projects' tags. A merged row comes last, and has the key,
// name and color of its home.
export const tagRowsOf = (tx, projectIds) =>
  tx.all(
    `SELECT t.id, t.projectId, home.key, home.name, home.color,
      t.id <> home.id AS isMerged
    FROM tags t CROSS JOIN tags home ON home.id = ${homeSql('t.id')}
    WHERE t.projectId IN ${LIST} AND home.deletedAt IS NULL AND t.name IS NOT NULL
    ORDER BY isMerged, t.id`,
    [JSON.stringify(projectIds)],
  );

// The rows that have one key are one tag, which shows a tidy spelling of it.
function tagOf(rows) {
  const [{key}] = rows;
  const isTidy = ({name}) => name === tidyName(name) && nameKey(name) === key;
  const {name, color} = (rows.length > 1 && rows.find(isTidy)) || rows[0];
  return {id: key, name, color, rowIds: idsOf(rows)};
}

function tagsOf(rows) {
  const byKey = new Map(rows.map(row => [row.key, []]));
  rows.forEach(row => byKey.get(row.key).push(row));
  return byName(Array.from(byKey.values(), tagOf));
}

// The names that a project's notes can refer to, each list in the order shown.
// A tag's `id` here is its key. `project` is null once the project is deleted.
// A subproject's sections and drafts have its title as their `owner`.
async function buildCatalog(tx, projectId, withSubprojects) {
  const family = await tx.all(
    `SELECT id, num, parentId, title, description FROM projects p
    WHERE ? IN (id, parentId) AND ${PROJECT_SHOWS} ORDER BY id <> ?, id`,
    [projectId, projectId],
  );
  const projects = withSubprojects ? family : family.slice(0, 1);
  // Sent together, so that they wait for the database's thread only once.
  const [outlines, readers, tagRows, merged] = await Promise.all([
    Promise.all(projects.map(project => readOutlineEntries(tx, project.id))),
    tx.all(`SELECT id, num, name, anonymous FROM readers WHERE ${IS_LIVE}`),
    tagRowsOf(tx, idsOf(projects)),
    tx.all('SELECT id, home FROM aliases'),
  ]);
  const titles = subprojectTitles({projects});
  const ofEach = facet =>
    outlines.flatMap((outline, at) =>
      at === 0
        ? outline[facet]
        : outline[facet].map(entry => ({
            ...entry,
            owner: titles.get(projects[at].id),
          })),
    );
  return {
    project: family[0] ?? null,
    hasSubprojects: family.length > 1,
    projects,
    section: ofEach('section'),
    draft: ofEach('draft'),
    reader: tellApart(
      byName(readers).map(row => ({...row, anonymous: row.anonymous === 1})),
    ),
    tag: tagsOf(tagRows),
    // The home of each merged row, and the key of each tag row.
    homes: Object.fromEntries([
      ...merged.map(row => [row.id, row.home]),
      ...tagRows.map(row => [row.id, row.key]),
    ]),
  };
}

export const changesCatalog = tx =>
  CATALOG_TABLES.some(table => tx.touched?.has(table));

// All share a catalog until its tables change, so nobody may alter one.
export function readCatalog(tx, {projectId, withSubprojects = false}) {
  tx.consult?.(CATALOG_TABLES);
  const shared = changesCatalog(tx) ? null : tx.catalogs;
  const key = `${projectId} ${withSubprojects}`;
  const catalog =
    shared?.get(key) ?? buildCatalog(tx, projectId, withSubprojects);
  shared?.set(key, catalog);
  catalog.catch(() => shared?.delete(key));
  return catalog;
}

// The id that now stands for a stored one. For a tag row, that is the tag's key.
export const homeId = (catalog, id) => catalog.homes[id] ?? id;

// Every stored id that stands for one of these entries' ids.
export const storedIds = (catalog, ids) => [
  ...ids,
  ...Object.keys(catalog.homes).filter(id => ids.includes(catalog.homes[id])),
];

// Swaps each row's `readerId` and `draftId` for entries. A dead one is null.
export function withReaderAndDraft(catalog, rows) {
  const readers = keyBy(catalog.reader, 'id');
  const drafts = keyBy(catalog.draft, 'id');
  return rows.map(({readerId, draftId, ...row}) => ({
    ...row,
    reader: readers[homeId(catalog, readerId)] ?? null,
    draft: drafts[homeId(catalog, draftId)] ?? null,
  }));
}
