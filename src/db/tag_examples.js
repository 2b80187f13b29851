import clamp from 'lodash/clamp';
import uniq from 'lodash/uniq';
import {homeId, readCatalog} from './catalog';
import {LIST} from './core/rows';
import {readTags} from './tags';

// Learning takes the same time however many notes there are.
const MOST_EXAMPLES = 1000;
const MOST_FOR_A_TAG = 100;

// The project's tags, and the notes that were last given each.
export async function readTagExamples(tx, scope) {
  const tags = await readTags(tx, scope);
  const rowIds = tags
    .filter(tag => tag.notes > 0)
    .flatMap(tag => tag.rowIds)
    .slice(0, MOST_EXAMPLES);
  const each = clamp(Math.floor(MOST_EXAMPLES / rowIds.length), MOST_FOR_A_TAG);
  const rows = await tx.all(
    `SELECT n.summary, n.sectionId, json_group_array(t.id) AS tagIds FROM tags t
    CROSS JOIN noteTags l ON l.num IN (
      SELECT k.num FROM noteTags k CROSS JOIN notes m ON m.id = k.noteId
      WHERE k.tagId = t.id AND k.deletedAt IS NULL AND m.deletedAt IS NULL
      ORDER BY k.num DESC LIMIT ${each})
    CROSS JOIN notes n ON n.id = l.noteId
    WHERE t.id IN ${LIST} GROUP BY n.num`,
    [JSON.stringify(rowIds)],
  );
  const catalog = await readCatalog(tx, scope);
  return {
    tags,
    examples: rows.map(row => ({
      text: row.summary,
      sectionId: homeId(catalog, row.sectionId),
      tags: uniq(JSON.parse(row.tagIds).map(id => homeId(catalog, id))),
    })),
  };
}
