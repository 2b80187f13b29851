const EDITED_TABLES = [
  'projects',
  'sections',
  'drafts',
  'readers',
  'files',
  'sessions',
  'notes',
  'tags',
];

// An unsent edit is dated by its row. It changed the fields that differ from
// its base, or from a push of it that may have arrived.
const dateUnsentEdits = table => `
  UPDATE ${table} SET history = json_object(
    'times', json((
      SELECT json_group_object(field, ${table}.updatedAt) FROM (
        SELECT DISTINCT iif(key = 'completedAt', 'status', key) AS field
        FROM json_each(q.payload)
        WHERE key NOT IN ('id', 'updatedAt') AND (
          (q.base IS NOT NULL AND value IS NOT q.base ->> key)
          OR (q.sent IS NOT NULL AND value IS NOT q.sent ->> key))))),
    'replaced', json_array())
  FROM oldQueue q
  WHERE q."table" = '${table}' AND q.rowId = ${table}.id
    AND coalesce(q.base, q.sent) IS NOT NULL
    AND (SELECT count(*) FROM json_each(q.payload)) > 3`;

export default [
  'ALTER TABLE sessions ADD importedComments TEXT',
  ...EDITED_TABLES.map(table => `ALTER TABLE ${table} ADD history TEXT`),

  // An item no longer holds copies of its row: see core/queue_items.js.
  'ALTER TABLE syncQueue RENAME TO oldQueue',
  `CREATE TABLE syncQueue (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    "table" TEXT NOT NULL,
    rowId TEXT NOT NULL,
    op TEXT NOT NULL,
    attempts INTEGER NOT NULL DEFAULT 0,
    lastError TEXT,
    failed INTEGER NOT NULL DEFAULT 0,
    sent INTEGER NOT NULL DEFAULT 0,
    base TEXT,
    UNIQUE ("table", rowId)
  )`,
  `INSERT INTO syncQueue
  SELECT q.id, "table", q.rowId, op, attempts, lastError, failed, sent IS NOT NULL,
    iif(base IS NULL, NULL, json_set((
      SELECT json_group_object(key, base -> key) FROM json_each(payload)
      WHERE key = 'updatedAt' OR value IS NOT base ->> key), '$.history', NULL))
  FROM oldQueue q`,
  ...EDITED_TABLES.map(dateUnsentEdits),
  'DROP TABLE oldQueue',
  `CREATE INDEX unsentDeletions ON syncQueue (op) WHERE op = 'delete'`,

  // What a pull has yet to act on: see sync/arrivals.js.
  `CREATE TABLE arrivals (
    kind TEXT, "table" TEXT, id TEXT, stub TEXT,
    PRIMARY KEY (kind, "table", id)
  ) WITHOUT ROWID`,
];
