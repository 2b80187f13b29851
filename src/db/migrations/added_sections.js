import {saveRows} from '../core/write';

// Ids sort by time. A section is new in the last draft that was made before it,
// or in the first with feedback on it if that is earlier. The project's first
// sections are those made with no draft or feedback since its oldest one.
const ADDED = `WITH
  d AS (SELECT id, projectId,
      row_number() OVER (PARTITION BY projectId ORDER BY number, id) AS place
    FROM drafts WHERE deletedAt IS NULL),
  oldest AS (SELECT projectId, min(id) AS id FROM sections
    WHERE deletedAt IS NULL GROUP BY projectId),
  firstsEnd AS (SELECT projectId, min(made.id) AS id FROM oldest JOIN (
      SELECT id, projectId FROM d
      UNION ALL SELECT id, projectId FROM sessions WHERE deletedAt IS NULL
    ) made USING (projectId) WHERE made.id > oldest.id GROUP BY projectId),
  used AS (SELECT sectionId, min(place) AS place FROM (
      SELECT n.sectionId, s.draftId FROM notes n JOIN sessions s ON s.id = n.sessionId
        WHERE n.deletedAt IS NULL
      UNION ALL SELECT sectionId, draftId FROM sessions WHERE deletedAt IS NULL
    ) JOIN d ON d.id = draftId GROUP BY sectionId),
  added AS (SELECT c.id, c.projectId,
      min(max(d.place), coalesce(used.place, max(d.place))) AS place
    FROM sections c JOIN firstsEnd USING (projectId)
    JOIN d ON d.projectId = c.projectId AND d.id < c.id
    LEFT JOIN used ON used.sectionId = c.id
    WHERE c.deletedAt IS NULL AND c.id > firstsEnd.id
      AND c.createdAt IS NULL AND c.addedIn IS NULL
    GROUP BY c.id HAVING count(*) > 1)
  SELECT added.id, d.id AS addedIn FROM added JOIN d USING (projectId, place)
  WHERE place > 1`;

// Saved as an edit, so that it reaches the backend. It is dated just after each
// row's last one, so that whatever the writer has set on another device wins.
export const markAddedSections = async tx =>
  saveRows(
    {...tx, timestamp: new Date(0).toISOString()},
    'sections',
    await tx.all(ADDED),
  );

export default [markAddedSections];
