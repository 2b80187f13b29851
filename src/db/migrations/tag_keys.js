import {nameKey} from '../../rules/text';
import {storeTagKeys} from '../core/tag_keys';

export default [
  // Names that differ in a "#", an apostrophe or their spaces become one tag.
  async tx =>
    storeTagKeys(
      tx,
      await tx.all('SELECT id, name, key FROM tags WHERE deletedAt IS NULL'),
      row => nameKey(row.name),
    ),

  // Unsaved feedback learns which rows its tags are, to follow later renames.
  `UPDATE deviceValues SET json = json_set(json, '$.snapshot.tag_ids', json((
    SELECT json_group_array(json_array(t.key, t.id)) FROM tags t
    WHERE t.projectId = json ->> '$.snapshot.projectId' AND t.deletedAt IS NULL)))
  WHERE key GLOB 'unsaved:*' AND json -> '$.snapshot.lines' IS NOT NULL`,
];
