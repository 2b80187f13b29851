// A migration never changes once it is released, so this file imports nothing.

// Rows arrive from other devices in any order and may be purged to stubs, so no
// column is required and nothing refers to anything by constraint. `num` is a
// short local stand-in for `id`, which keeps the derived tables small.
const synced = (table, columns) => `
  CREATE TABLE ${table} (
    num INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT,
    ${columns}
  )`;

// Marks the notes whose derived rows a change to `table` outdates.
function outdates(table, columns, selectNotes) {
  const mark = row => `INSERT INTO unsettledNotes ${selectNotes(row)};`;
  const changed = columns.map(name => `old.${name} IS NOT new.${name}`);
  return [
    `CREATE TRIGGER ${table}Inserted AFTER INSERT ON ${table}
      BEGIN ${mark('new')} END`,
    `CREATE TRIGGER ${table}Updated AFTER UPDATE ON ${table}
      WHEN ${changed.join(' OR ')} BEGIN ${mark('old')} END`,
    `CREATE TRIGGER ${table}Deleted AFTER DELETE ON ${table}
      BEGIN ${mark('old')} END`,
  ];
}

const notesBy = column => row =>
  `SELECT num FROM notes WHERE ${column} = ${row}.id AND deletedAt IS NULL`;

const notesOfSessionsBy = column => row =>
  `SELECT n.num FROM sessions s CROSS JOIN notes n ON n.sessionId = s.id
    WHERE s.${column} = ${row}.id AND n.deletedAt IS NULL`;

export default [
  synced(
    'projects',
    'parentId TEXT, title TEXT, description TEXT, archived INTEGER, createdAt TEXT',
  ),
  synced('sections', 'projectId TEXT, name TEXT, "order" INTEGER'),
  synced(
    'drafts',
    'projectId TEXT, label TEXT, number INTEGER, isCurrent INTEGER',
  ),
  synced('readers', 'name TEXT, email TEXT, phone TEXT, info TEXT'),
  synced(
    'files',
    `projectId TEXT, kind TEXT, name TEXT, mimeType TEXT, sizeBytes INTEGER,
    readerId TEXT, draftId TEXT, remotePath TEXT, localPath TEXT,
    uploadState TEXT NOT NULL DEFAULT 'local'`,
  ),
  // The long text is last, so that reading the other columns never loads it.
  synced(
    'sessions',
    `projectId TEXT, readerId TEXT, draftId TEXT, sectionId TEXT, fileId TEXT,
    receivedOn TEXT, readAll INTEGER, sourceText TEXT`,
  ),
  synced(
    'notes',
    `projectId TEXT, sessionId TEXT, sectionId TEXT, fileId TEXT,
    flagged INTEGER, priority TEXT, status TEXT, completedAt TEXT,
    location TEXT, summary TEXT, comment TEXT, searchText TEXT`,
  ),
  synced('tags', 'projectId TEXT, name TEXT, color TEXT, key TEXT'),
  synced('noteTags', 'projectId TEXT, noteId TEXT, tagId TEXT'),
  synced(
    'conflicts',
    'projectId TEXT, tableName TEXT, rowId TEXT, field TEXT, text TEXT',
  ),

  ...[
    'sections',
    'drafts',
    'files',
    'sessions',
    'notes',
    'tags',
    'noteTags',
  ].map(
    table =>
      `CREATE INDEX ${table}ByProject ON ${table} (projectId, updatedAt)`,
  ),
  'CREATE INDEX sessionsByReader ON sessions (readerId)',
  'CREATE INDEX sessionsByDraft ON sessions (draftId)',
  'CREATE INDEX notesBySession ON notes (sessionId) WHERE deletedAt IS NULL',
  'CREATE INDEX notesBySection ON notes (sectionId) WHERE deletedAt IS NULL',
  'CREATE INDEX notesByFile ON notes (fileId) WHERE fileId IS NOT NULL',
  'CREATE INDEX noteTagsByNote ON noteTags (noteId)',
  'CREATE INDEX noteTagsByTag ON noteTags (tagId)',

  // AUTOINCREMENT, since sync tells a replaced item by an id that never returns.
  `CREATE TABLE syncQueue (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    "table" TEXT NOT NULL,
    rowId TEXT NOT NULL,
    op TEXT NOT NULL,
    attempts INTEGER NOT NULL DEFAULT 0,
    lastError TEXT,
    failed INTEGER NOT NULL DEFAULT 0,
    payload TEXT NOT NULL,
    base TEXT,
    sent TEXT,
    UNIQUE ("table", rowId)
  )`,
  'CREATE TABLE deviceValues (key TEXT PRIMARY KEY, json TEXT NOT NULL)',

  // Derived from the tables above: see core/settle.js.
  `CREATE TABLE placements (
    project INTEGER, section INTEGER, done INTEGER, rank INTEGER, id TEXT,
    note INTEGER, draft INTEGER, reader INTEGER, flagged INTEGER,
    PRIMARY KEY (project, section, done, rank, id)
  ) WITHOUT ROWID`,
  'CREATE UNIQUE INDEX placementsByNote ON placements (note)',
  `CREATE TABLE searchablePlacements (
    project INTEGER, section INTEGER, done INTEGER, rank INTEGER, id TEXT,
    note INTEGER, draft INTEGER, reader INTEGER, flagged INTEGER, text TEXT,
    PRIMARY KEY (project, section, note)
  ) WITHOUT ROWID`,
  `CREATE TABLE taggings (
    project INTEGER, tag TEXT, section INTEGER, note INTEGER,
    draft INTEGER, reader INTEGER, done INTEGER, flagged INTEGER,
    PRIMARY KEY (project, tag, section, note)
  ) WITHOUT ROWID`,
  'CREATE INDEX taggingsByNote ON taggings (note)',
  'CREATE TABLE unsettledNotes (note INTEGER)',

  ...outdates(
    'notes',
    [
      'deletedAt',
      'projectId',
      'sessionId',
      'sectionId',
      'flagged',
      'priority',
      'status',
      'searchText',
    ],
    row => `VALUES (${row}.num)`,
  ),
  ...outdates(
    'noteTags',
    ['deletedAt'],
    // A stub that comes back to life names its note only after the update.
    row => `SELECT num FROM notes WHERE id IN (${row}.noteId,
      (SELECT noteId FROM noteTags WHERE num = ${row}.num))`,
  ),
  ...outdates(
    'tags',
    ['deletedAt', 'projectId', 'key'],
    row =>
      `SELECT n.num FROM noteTags l CROSS JOIN notes n ON n.id = l.noteId
        WHERE l.tagId = ${row}.id`,
  ),
  ...outdates(
    'sessions',
    ['deletedAt', 'readerId', 'draftId'],
    notesBy('sessionId'),
  ),
  ...outdates('sections', ['deletedAt', 'projectId'], notesBy('sectionId')),
  ...outdates(
    'drafts',
    ['deletedAt', 'projectId'],
    notesOfSessionsBy('draftId'),
  ),
  ...outdates('readers', ['deletedAt'], notesOfSessionsBy('readerId')),
  ...outdates('projects', ['id'], notesBy('projectId')),
];
