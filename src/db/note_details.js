import {FACETS, NONE} from '../rules/filters';

const indexes = new WeakMap();

// For each list of a catalog, an entry's place by what the derived tables call it.
function indexOf(catalog) {
  if (!indexes.has(catalog)) {
    const placesIn = facet =>
      new Map(
        catalog[facet].map((entry, place) => [entry.num ?? entry.id, place]),
      );
    indexes.set(
      catalog,
      Object.fromEntries(FACETS.map(facet => [facet, placesIn(facet)])),
    );
  }
  return indexes.get(catalog);
}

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
  const {section, draft, reader, tag} = indexOf(catalog);
  for (const row of rows) {
    row.flagged = row.flagged === 1;
    row.section = catalog.section[section.get(row.section)] ?? null;
    row.draft = catalog.draft[draft.get(row.draft)] ?? null;
    row.reader = catalog.reader[reader.get(row.reader)] ?? null;
    row.tags = JSON.parse(row.tags)
      .map(key => tag.get(key))
      .sort((a, b) => a - b)
      .map(place => catalog.tag[place])
      .filter(Boolean);
  }
  return rows;
}
