const addColumn = (table, column) => `ALTER TABLE ${table} ADD ${column}`;

// No stored note is praise or declined, so each keeps its code in `state`.
export default [
  addColumn('notes', 'praise INTEGER'),
  addColumn('notes', 'declined INTEGER'),
  addColumn('tags', 'fix TEXT'),
  ...['sections', 'drafts', 'readers', 'tags'].map(table =>
    addColumn(table, 'mergedInto TEXT'),
  ),

  ...['placements', 'taggings'].map(
    table => `ALTER TABLE ${table} RENAME done TO state`,
  ),
  addColumn('taggings', 'rank INTEGER'),
  'UPDATE taggings SET rank = (SELECT rank FROM placements WHERE note = taggings.note)',
  `CREATE TRIGGER notesJudged AFTER UPDATE ON notes
    WHEN old.praise IS NOT new.praise OR old.declined IS NOT new.declined
    BEGIN INSERT INTO unsettledNotes VALUES (old.num); END`,
];
