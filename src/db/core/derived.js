import {NONE} from '../../rules/filters';
import {RANKS, STATE, URGENCIES} from '../../rules/note_states';
import {homeSql} from './aliases';

// `placements` has a row for each live note, in its first live section, `spans`
// one for each further section, and `taggings` one for each visible tag. They
// follow merges, and a reference to what is dead or missing is 0.
// Lists and counts read only these, so this is the one place that decides what
// a note's reader, sections, draft and tags are.
const OUTDATED = '(SELECT note FROM unsettledNotes)';

const CHANGED = 'unsettledIds';

const isHome = (row, column) =>
  `${row}.id = ${homeSql(column)} AND ${row}.deletedAt IS NULL`;

const FURTHER_SECTIONS = `json_each(n.alsoIn) e CROSS JOIN sections further
  ON ${isHome('further', 'e.value')} AND further.projectId = n.projectId`;

const STATEMENTS = [
  `INSERT INTO ${CHANGED} SELECT id FROM aliases WHERE home IN ${CHANGED}`,
  `INSERT INTO unsettledNotes
  SELECT num FROM notes WHERE sectionId IN ${CHANGED} AND deletedAt IS NULL
  UNION ALL SELECT n.num FROM (SELECT 1 FROM ${CHANGED} LIMIT 1)
    CROSS JOIN notes n INDEXED BY spanningNotes CROSS JOIN json_each(n.alsoIn)
    WHERE n.alsoIn <> '[]' AND value IN ${CHANGED}
  UNION ALL SELECT num FROM notes WHERE deletedAt IS NULL AND sessionId IN (
    SELECT id FROM sessions WHERE readerId IN ${CHANGED} OR draftId IN ${CHANGED})
  UNION ALL SELECT n.num FROM noteTags l CROSS JOIN notes n ON n.id = l.noteId
    WHERE l.tagId IN ${CHANGED}`,
  `DELETE FROM ${CHANGED}`,
  ...['placements', 'spans', 'taggings'].map(
    table => `DELETE FROM ${table} WHERE note IN ${OUTDATED}`,
  ),
  `INSERT INTO placements
    (project, section, state, rank, id, note, draft, reader, flagged)
  SELECT p.num,
    coalesce(c.num, (SELECT further.num FROM ${FURTHER_SECTIONS}
      ORDER BY e.key LIMIT 1), 0),
    CASE WHEN n.praise THEN ${STATE.praise} WHEN n.status = 'open' THEN ${STATE.open}
      WHEN n.declined THEN ${STATE.declined} ELSE ${STATE.complete} END,
    CASE n.priority WHEN 'high' THEN 0 WHEN 'medium' THEN 1 WHEN 'low' THEN 2 ELSE 3 END,
    n.id, n.num, coalesce(d.num, 0), coalesce(r.num, 0), n.flagged
  FROM notes n
  CROSS JOIN projects p ON p.id = n.projectId
  LEFT JOIN sessions s ON s.id = n.sessionId AND s.deletedAt IS NULL
  LEFT JOIN readers r ON ${isHome('r', 's.readerId')}
  LEFT JOIN drafts d ON ${isHome('d', 's.draftId')} AND d.projectId = p.id
  LEFT JOIN sections c ON ${isHome('c', 'n.sectionId')} AND c.projectId = p.id
  WHERE n.num IN ${OUTDATED} AND n.deletedAt IS NULL`,
  `INSERT OR IGNORE INTO spans
    (project, section, state, rank, id, note, draft, reader, flagged)
  SELECT p.project, further.num, p.state, p.rank, p.id, p.note, p.draft, p.reader, p.flagged
  FROM notes n CROSS JOIN placements p ON p.note = n.num CROSS JOIN ${FURTHER_SECTIONS}
  WHERE n.num IN ${OUTDATED} AND n.alsoIn <> '[]' AND further.num <> p.section`,
  `INSERT OR IGNORE INTO taggings
    (project, tag, section, note, draft, reader, state, flagged, rank, stance, further)
  SELECT p.project, coalesce(t.key, '${NONE}'), p.section, p.note,
    p.draft, p.reader, p.state, p.flagged, p.rank,
    p.reader * ${URGENCIES} + p.state * ${RANKS.length} + p.rank,
    (SELECT group_concat(section) FROM spans WHERE note = p.note)
  FROM placements p
  LEFT JOIN noteTags l ON l.noteId = p.id AND l.deletedAt IS NULL
    AND EXISTS (SELECT 1 FROM tags WHERE ${isHome('tags', 'l.tagId')})
  LEFT JOIN tags t ON t.id = ${homeSql('l.tagId')}
  WHERE p.note IN ${OUTDATED}`,
  'DELETE FROM unsettledNotes',
];

// The statements run as a trigger, so that a commit crosses to SQLite once for
// all of them. It is temporary, so changing them needs no migration.
export async function prepareDeriving(tx) {
  await tx.all('CREATE TEMP VIEW IF NOT EXISTS deriving AS SELECT 1');
  await tx.all(
    `CREATE TEMP TRIGGER IF NOT EXISTS derive INSTEAD OF INSERT ON deriving
    BEGIN ${STATEMENTS.join(';')}; END`,
  );
}

// Triggers list what a transaction outdated; this runs as it commits.
export const deriveNotes = tx =>
  tx.all(`INSERT INTO deriving
    SELECT 1 FROM unsettledNotes UNION ALL SELECT 1 FROM ${CHANGED} LIMIT 1`);
