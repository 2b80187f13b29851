import {nameKey} from '../../rules/text';
import {storeTagKeys} from '../core/tag_keys';

const addColumns = (table, ...columns) =>
  columns.map(column => `ALTER TABLE ${table} ADD ${column}`);

// Lists the rows whose change may move the notes that refer to them.
function listsChanges(table, columns) {
  const list = row => `INSERT INTO unsettledIds VALUES (${row}.id);`;
  const changed = columns.map(name => `old.${name} IS NOT new.${name}`);
  return [
    ...['Inserted', 'Updated', 'Deleted'].map(
      event => `DROP TRIGGER IF EXISTS ${table}${event}`,
    ),
    `CREATE TRIGGER ${table}Inserted AFTER INSERT ON ${table}
      BEGIN ${list('new')} END`,
    `CREATE TRIGGER ${table}Updated AFTER UPDATE ON ${table}
      WHEN ${changed.join(' OR ')} BEGIN ${list('old')} END`,
    `CREATE TRIGGER ${table}Deleted AFTER DELETE ON ${table}
      BEGIN ${list('old')} END`,
  ];
}

export default [
  ...addColumns('notes', 'alsoIn TEXT', 'position REAL', 'mergedInto TEXT'),
  ...addColumns('sessions', 'readSections TEXT'),
  ...addColumns('sections', 'addedIn TEXT', 'cutIn TEXT', 'earlierNames TEXT'),
  ...addColumns('readers', 'anonymous INTEGER'),
  ...addColumns('tags', 'mergedAt TEXT'),
  ...['sections', 'drafts', 'readers'].flatMap(table =>
    addColumns(table, 'mergedAt TEXT', 'createdAt TEXT'),
  ),
  `CREATE TABLE fixes (
    num INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    updatedAt TEXT NOT NULL,
    deletedAt TEXT,
    projectId TEXT, tagId TEXT, draftId TEXT, history TEXT, text TEXT
  )`,
  'CREATE INDEX fixesByProject ON fixes (projectId, updatedAt)',
  'CREATE INDEX notesForSearch ON notes (projectId, num, searchText)',
  'CREATE INDEX reorderedNotes ON notes (num, position, sessionId) WHERE position > 0',

  // Derived: see core/aliases.js and core/derived.js.
  'CREATE TABLE aliases (id TEXT PRIMARY KEY, home TEXT) WITHOUT ROWID',
  `CREATE TABLE spans (
    project INTEGER, section INTEGER, state INTEGER, rank INTEGER, id TEXT,
    note INTEGER, draft INTEGER, reader INTEGER, flagged INTEGER,
    PRIMARY KEY (project, section, state, rank, id)
  ) WITHOUT ROWID`,
  'CREATE INDEX spansByNote ON spans (note)',
  'ALTER TABLE taggings RENAME TO oldTaggings',
  `CREATE TABLE taggings (
    project INTEGER, tag TEXT, draft INTEGER, section INTEGER, note INTEGER,
    reader INTEGER, state INTEGER, rank INTEGER, further TEXT, flagged INTEGER,
    PRIMARY KEY (project, tag, draft, section, note)
  ) WITHOUT ROWID`,
  `INSERT INTO taggings SELECT project, tag, draft, section, note,
    reader, state, rank, NULL, flagged FROM oldTaggings`,
  'DROP TABLE oldTaggings',
  'CREATE INDEX taggingsByNote ON taggings (note)',
  'CREATE TABLE unsettledIds (id TEXT)',
  "CREATE INDEX spanningNotes ON notes (alsoIn) WHERE alsoIn <> '[]'",
  `CREATE TRIGGER notesSpanned AFTER UPDATE OF alsoIn ON notes
    WHEN old.alsoIn IS NOT new.alsoIn
    BEGIN INSERT INTO unsettledNotes VALUES (old.num); END`,
  ...listsChanges('sections', ['deletedAt', 'projectId']),
  ...listsChanges('drafts', ['deletedAt', 'projectId']),
  ...listsChanges('readers', ['deletedAt']),
  ...listsChanges('tags', ['deletedAt', 'projectId', 'key']),
  ...listsChanges('aliases', ['home']),

  // A merged tag row had the key of its home, and now has its own.
  async tx =>
    storeTagKeys(
      tx,
      await tx.all('SELECT id, name, key FROM tags WHERE deletedAt IS NULL'),
      row => nameKey(row.name),
    ),
];
