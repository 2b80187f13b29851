import {NONE} from '../rules/filters';
import {byName} from '../utils/search_text';
import {entryFinder} from './conditions';

// Notes as screens show them. `placementsSql` selects rows of `placements`.
export async function describeNotes(
  tx,
  catalog,
  placementsSql,
  params,
  orderBy = 'p.id',
) {
  const rows = await tx.all(
    `SELECT n.id, n.projectId, n.sessionId, n.summary, n.comment, n.location,
      n.flagged, n.priority, n.status, n.completedAt, p.section, p.draft, p.reader,
      (SELECT id FROM files WHERE id = n.fileId AND deletedAt IS NULL) AS fileId,
      (SELECT json_group_array(tag) FROM taggings WHERE note = p.note AND tag <> '${NONE}') AS tags
    FROM (${placementsSql}) p CROSS JOIN notes n ON n.num = p.note ORDER BY ${orderBy}`,
    params,
  );
  const [section, draft, reader, tag] = [
    'section',
    'draft',
    'reader',
    'tag',
  ].map(facet => entryFinder(catalog, facet));
  return rows.map(row => ({
    ...row,
    flagged: row.flagged === 1,
    section: section(row.section),
    draft: draft(row.draft),
    reader: reader(row.reader),
    tags: byName(JSON.parse(row.tags).map(tag).filter(Boolean)),
  }));
}
