import {LIMITS} from '../rules/limits';
import {MERGED_TABLES, NAMED_BY} from '../rules/tables';
import {PROJECT_SHOWS} from './catalog';
import {homeSql} from './core/aliases';
import {restoreRows} from './core/revival';
import {unmergeRows} from './merges';

const DAY_MS = 24 * 60 * 60 * 1000;

// More notes than this that were deleted at once are one entry.
const MOST_NOTES_APART = 10;

// What a deleted project holds is left out until the project is restored, and a
// purged row has neither project nor name.
const IN_PROJECT = `CROSS JOIN projects p ON p.id = t.projectId AND ${PROJECT_SHOWS}`;

const ownerOf = table =>
  table === 'readers' ? 'LEFT JOIN projects p ON false' : IN_PROJECT;

const IS_DELETED = "t.deletedAt >= ? AND coalesce(t.mergedInto, '') = ''";

// One action deleted both, so the row comes back with the other.
const notDeletedWith = (table, column) => `NOT EXISTS (SELECT 1 FROM ${table}
  WHERE id = ${homeSql(`t.${column}`)} AND deletedAt = t.deletedAt)`;

// A tag can be several rows of one name.
const namedRows = (table, time, columns, rest) => `
  SELECT json_group_array(t.id) AS ids, t.${time} AS deletedAt,
    t.${NAMED_BY[table]} AS name, min(p.title) AS project ${columns}
  FROM ${table} t ${ownerOf(table)} ${rest} AND t.${NAMED_BY[table]} IS NOT NULL
  GROUP BY t.${time}, ${table === 'tags' ? 'lower(t.name)' : 't.id'}`;

const deleted = table => [
  namedRows(table, 'deletedAt', '', `WHERE ${IS_DELETED}`),
];

const merged = table =>
  namedRows(
    table,
    'mergedAt',
    `, '${table}' AS "of", home.${NAMED_BY[table]} AS "into"`,
    `JOIN aliases a ON a.id = t.id JOIN ${table} home ON home.id = a.home
    WHERE t.mergedAt >= ? AND home.deletedAt IS NULL`,
  );

const QUERIES = {
  projects: [
    `SELECT json_array(t.id) AS ids, t.deletedAt, t.title AS name, p.title AS project,
      (SELECT count(*) FROM notes WHERE deletedAt IS NULL AND projectId IN (
        SELECT id FROM projects WHERE id = t.id OR (parentId = t.id AND deletedAt IS NULL))) AS notes
    FROM projects t LEFT JOIN projects p ON p.id = t.parentId
    WHERE t.deletedAt >= ? AND t.title IS NOT NULL AND p.deletedAt IS NULL`,
  ],
  // One that holds nothing was emptied by the app, as its notes went elsewhere.
  sessions: [
    `SELECT json_array(t.id) AS ids, t.deletedAt, r.name, p.title AS project, gone.notes
    FROM sessions t ${IN_PROJECT} LEFT JOIN readers r ON r.id = ${homeSql('t.readerId')}
    LEFT JOIN (SELECT sessionId, deletedAt, count(*) AS notes FROM notes
      WHERE deletedAt IS NOT NULL GROUP BY 1, 2) gone
      ON gone.sessionId = t.id AND gone.deletedAt = t.deletedAt
    WHERE t.deletedAt >= ? AND ${notDeletedWith('readers', 'readerId')}
      AND (gone.notes OR t.readAll OR t.readSections <> '[]' OR t.sourceText <> ''
        OR coalesce(t.sectionId, t.fileId) IS NOT NULL)`,
  ],
  notes: [
    `SELECT json_group_array(id) AS ids, deletedAt, project, count(*) AS together,
      min(id), (SELECT summary FROM notes WHERE num = gone.num) AS name
    FROM (
      SELECT t.id, t.num, t.deletedAt, t.projectId, p.title AS project,
        count(*) OVER (PARTITION BY t.projectId, t.deletedAt) AS atOnce
      FROM notes t ${IN_PROJECT}
      WHERE ${IS_DELETED} AND ${notDeletedWith('sessions', 'sessionId')}) gone
    GROUP BY projectId, deletedAt, iif(atOnce > ${MOST_NOTES_APART}, '', id)`,
  ],
  readers: deleted('readers'),
  files: [namedRows('files', 'deletedAt', '', 'WHERE t.deletedAt >= ?')],
  sections: deleted('sections'),
  drafts: deleted('drafts'),
  tags: deleted('tags'),
  merges: MERGED_TABLES.map(merged),
};

// Resolves to `{table, entries}` for each kind, with the latest deletion first.
export function readRecentlyDeleted(tx) {
  const since = new Date(tx.now() - LIMITS.daysBeforePurge * DAY_MS);
  return Promise.all(
    Object.entries(QUERIES).map(async ([table, queries]) => {
      const rows = await tx.all(
        `SELECT * FROM (${queries.join(' UNION ALL ')}) ORDER BY deletedAt DESC, ids`,
        queries.map(() => since.toISOString()),
      );
      const entries = rows.map(row => {
        const ids = JSON.parse(row.ids);
        return {...row, table, ids, id: ids[0]};
      });
      return {table, entries};
    }),
  );
}

export const restoreEntry = (tx, {table, of, ids}) =>
  of ? unmergeRows(tx, of, ids) : restoreRows(tx, table, ids);
