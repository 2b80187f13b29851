import {readAgreement} from '../../src/db/agreement';
import {PROJECT_SHOWS} from '../../src/db/catalog';

const nameIn = (table, field, num) =>
  `coalesce((SELECT ${field} FROM ${table} WHERE num = ${num}), '-')`;

// Each note that shows, as "summary | reader | draft | sections | tags".
export async function notesSeen(device) {
  const rows = await device.all(
    `SELECT n.summary, ${nameIn('readers', 'name', 'x.reader')} AS reader,
      ${nameIn('drafts', 'label', 'x.draft')} AS draft,
      (SELECT group_concat(name ORDER BY name) FROM sections WHERE num = x.section
        OR num IN (SELECT section FROM spans WHERE note = x.note)) AS sections,
      (SELECT group_concat(tag ORDER BY tag) FROM taggings
        WHERE note = x.note AND tag IN (SELECT key FROM tags)) AS tags
    FROM placements x JOIN notes n ON n.num = x.note
    JOIN projects p ON p.num = x.project AND ${PROJECT_SHOWS} ORDER BY n.id`,
  );
  return rows.map(row =>
    Object.values(row)
      .map(value => value ?? '-')
      .join(' | '),
  );
}

// Each card of a project, as "pacing 2/3".
export async function cardsSeen(device, projectId) {
  const {cards, readers} = await device.db.read(tx =>
    readAgreement(tx, {projectId}),
  );
  return cards.map(card => `${card.tag.name} ${card.readers}/${readers}`);
}
