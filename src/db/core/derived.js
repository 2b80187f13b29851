import {NONE} from '../../rules/filters';
import {STATE} from '../../rules/note_states';

// `placements` has a row for each live note, and `taggings` one for each of its
// visible tags. A reference to what is dead or missing is 0.
// Lists and counts read only these two, so this is the one place that decides
// what a note's reader, section, draft and tags are.
const OUTDATED = '(SELECT note FROM unsettledNotes)';

const STATEMENTS = [
  `DELETE FROM placements WHERE note IN ${OUTDATED}`,
  `DELETE FROM taggings WHERE note IN ${OUTDATED}`,
  `INSERT INTO placements
    (project, section, state, rank, id, note, draft, reader, flagged)
  SELECT p.num, coalesce(c.num, 0),
    CASE WHEN n.praise THEN ${STATE.praise} WHEN n.status = 'open' THEN ${STATE.open}
      WHEN n.declined THEN ${STATE.declined} ELSE ${STATE.complete} END,
    CASE n.priority WHEN 'high' THEN 0 WHEN 'medium' THEN 1 WHEN 'low' THEN 2 ELSE 3 END,
    n.id, n.num, coalesce(d.num, 0), coalesce(r.num, 0), n.flagged
  FROM notes n
  CROSS JOIN projects p ON p.id = n.projectId
  LEFT JOIN sessions s ON s.id = n.sessionId AND s.deletedAt IS NULL
  LEFT JOIN readers r ON r.id = s.readerId AND r.deletedAt IS NULL
  LEFT JOIN drafts d
    ON d.id = s.draftId AND d.deletedAt IS NULL AND d.projectId = p.id
  LEFT JOIN sections c
    ON c.id = n.sectionId AND c.deletedAt IS NULL AND c.projectId = p.id
  WHERE n.num IN ${OUTDATED} AND n.deletedAt IS NULL`,
  `INSERT OR IGNORE INTO taggings
    (project, tag, section, note, draft, reader, state, flagged, rank)
  SELECT p.project, coalesce(t.key, '${NONE}'), p.section, p.note,
    p.draft, p.reader, p.state, p.flagged, p.rank
  FROM placements p
  LEFT JOIN noteTags l ON l.noteId = p.id AND l.deletedAt IS NULL
    AND EXISTS (SELECT 1 FROM tags WHERE id = l.tagId AND deletedAt IS NULL)
  LEFT JOIN tags t ON t.id = l.tagId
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

// Triggers list the notes that a transaction outdated; this runs as it commits.
export const deriveNotes = tx =>
  tx.all('INSERT INTO deriving SELECT 1 FROM unsettledNotes LIMIT 1');
