import {LIMITS} from '../rules/limits';
import {PROJECT_SHOWS} from './catalog';
import {bringBack} from './merges';

const DAY_MS = 24 * 60 * 60 * 1000;

// More notes than this that were deleted at once are one entry.
const MOST_NOTES_APART = 10;

const IN_PROJECT = `CROSS JOIN projects p ON p.id = t.projectId AND ${PROJECT_SHOWS}`;

// One action deleted both, so the row comes back with the other.
const notDeletedWith = (table, column) => `NOT EXISTS (
  SELECT 1 FROM ${table} WHERE id = t.${column} AND deletedAt = t.deletedAt)`;

const NOTE_STANDS_ALONE = notDeletedWith('sessions', 'sessionId');

const countNotes = condition =>
  `(SELECT count(*) FROM notes n WHERE ${condition})`;

// What a deleted project holds is left out until the project is restored. A
// purged row has no name, and a merged reader lives on in another.
const QUERIES = {
  projects: `SELECT t.id, t.deletedAt, t.title AS name, p.title AS project,
      ${countNotes(`n.deletedAt IS NULL AND n.projectId IN (
        SELECT id FROM projects WHERE id = t.id OR (parentId = t.id AND deletedAt IS NULL))`)} AS notes
    FROM projects t LEFT JOIN projects p ON p.id = t.parentId
    WHERE t.deletedAt >= ? AND t.title IS NOT NULL AND p.deletedAt IS NULL`,
  sessions: `SELECT t.id, t.deletedAt, r.name, p.title AS project, gone.notes
    FROM sessions t ${IN_PROJECT} LEFT JOIN readers r ON r.id = t.readerId
    LEFT JOIN (SELECT sessionId, deletedAt, count(*) AS notes FROM notes
      WHERE deletedAt IS NOT NULL GROUP BY 1, 2) gone
      ON gone.sessionId = t.id AND gone.deletedAt = t.deletedAt
    WHERE t.deletedAt >= ? AND ${notDeletedWith('readers', 'readerId')}`,
  notes: `SELECT min(id) AS id, deletedAt, projectId, project, count(*) AS together,
      (SELECT summary FROM notes WHERE num = gone.num) AS name
    FROM (
      SELECT t.id, t.num, t.deletedAt, t.projectId, p.title AS project,
        count(*) OVER (PARTITION BY t.projectId, t.deletedAt) AS atOnce
      FROM notes t ${IN_PROJECT} WHERE t.deletedAt >= ? AND ${NOTE_STANDS_ALONE}) gone
    GROUP BY projectId, deletedAt, iif(atOnce > ${MOST_NOTES_APART}, '', id)`,
  readers: `SELECT id, deletedAt, name FROM readers
    WHERE deletedAt >= ? AND name IS NOT NULL AND coalesce(mergedInto, '') = ''`,
  files: `SELECT t.id, t.deletedAt, t.name, p.title AS project
    FROM files t ${IN_PROJECT} WHERE t.deletedAt >= ?`,
};

// Resolves to `{table, entries}` for each kind, with the latest deletion first.
export function readRecentlyDeleted(tx) {
  const since = new Date(tx.now() - LIMITS.daysBeforePurge * DAY_MS);
  return Promise.all(
    Object.entries(QUERIES).map(async ([table, query]) => {
      const rows = await tx.all(
        `SELECT * FROM (${query}) ORDER BY deletedAt DESC, id`,
        [since.toISOString()],
      );
      return {table, entries: rows.map(row => ({...row, table}))};
    }),
  );
}

export async function restoreEntry(tx, entry) {
  const rows =
    entry.together > 1
      ? await tx.all(
          `SELECT id FROM notes t
          WHERE projectId = ? AND deletedAt = ? AND ${NOTE_STANDS_ALONE}`,
          [entry.projectId, entry.deletedAt],
        )
      : [entry];
  await bringBack(
    tx,
    entry.table,
    rows.map(row => row.id),
  );
}
