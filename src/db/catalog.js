import keyBy from 'lodash/keyBy';
import maxBy from 'lodash/maxBy';
import uniqBy from 'lodash/uniqBy';
import {byName} from '../utils/search_text';
import {LIST} from './core/rows';

// True of a project `p` whose contents show.
export const PROJECT_SHOWS = `p.deletedAt IS NULL AND (p.parentId IS NULL OR EXISTS (
  SELECT 1 FROM projects WHERE id = p.parentId AND deletedAt IS NULL))`;

export const sectionsOf = (tx, projectId) =>
  tx.all(
    `SELECT id, num, projectId, name, "order" FROM sections
    WHERE projectId = ? AND deletedAt IS NULL ORDER BY "order", id`,
    [projectId],
  );

// Two devices can each flag a draft, or delete the flagged one.
export async function draftsOf(tx, projectId) {
  const drafts = await tx.all(
    `SELECT id, num, projectId, label AS name, isCurrent, updatedAt FROM drafts
    WHERE projectId = ? AND deletedAt IS NULL ORDER BY number, id`,
    [projectId],
  );
  const flagged = drafts.filter(draft => draft.isCurrent);
  const current = maxBy(flagged, 'updatedAt') ?? drafts.at(-1);
  return drafts.map(({id, num, name}, index) => ({
    id,
    num,
    projectId,
    name,
    number: index + 1,
    isCurrent: id === current.id,
  }));
}

// Every live tag row of these projects. The first of a key is the one shown.
export const tagRowsOf = (tx, projectIds) =>
  tx.all(
    `SELECT id, projectId, key, name, color FROM tags
    WHERE projectId IN ${LIST} AND deletedAt IS NULL ORDER BY id`,
    [JSON.stringify(projectIds)],
  );

async function loadCatalog(tx, projectId, withSubprojects) {
  const family = await tx.all(
    `SELECT id, num, parentId, title, description FROM projects p
    WHERE ? IN (id, parentId) AND ${PROJECT_SHOWS} ORDER BY id <> ?, id`,
    [projectId, projectId],
  );
  const projects = withSubprojects ? family : family.slice(0, 1);
  const ofEach = read =>
    Promise.all(
      projects.map(async project =>
        (await read(tx, project.id)).map(entry =>
          project === family[0] ? entry : {...entry, owner: project.title},
        ),
      ),
    );
  // Sent together, so that they wait for the database's thread only once.
  const [section, draft, readers, tagRows] = await Promise.all([
    ofEach(sectionsOf),
    ofEach(draftsOf),
    tx.all('SELECT id, num, name FROM readers WHERE deletedAt IS NULL'),
    tagRowsOf(
      tx,
      projects.map(project => project.id),
    ),
  ]);
  return {
    project: family[0] ?? null,
    hasSubprojects: family.length > 1,
    projects,
    section: section.flat(),
    draft: draft.flat(),
    reader: byName(readers),
    tag: byName(
      uniqBy(tagRows, 'key').map(({key, name, color}) => ({
        id: key,
        name,
        color,
      })),
    ),
  };
}

const CATALOG_TABLES = ['projects', 'sections', 'drafts', 'readers', 'tags'];

// The names that a project's notes can refer to, each list in the order shown.
// A tag's `id` here is its key. `project` is null once the project is deleted.
// A subproject's sections and drafts have its title as their `owner`.
export function readCatalog(tx, {projectId, withSubprojects = false}) {
  const load = () => loadCatalog(tx, projectId, withSubprojects);
  return tx.memo
    ? tx.memo.recall(`${projectId} ${withSubprojects}`, CATALOG_TABLES, load)
    : load();
}

// Swaps each row's `readerId` and `draftId` for entries. A dead one is null.
export function withReaderAndDraft(catalog, rows) {
  const readers = keyBy(catalog.reader, 'id');
  const drafts = keyBy(catalog.draft, 'id');
  return rows.map(({readerId, draftId, ...row}) => ({
    ...row,
    reader: readers[readerId] ?? null,
    draft: drafts[draftId] ?? null,
  }));
}
