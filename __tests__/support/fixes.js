import {readCatalog} from '../../src/db/catalog';
import {readFix, readFixes, saveFix} from '../../src/db/fixes';

// What the form for a tag's My fix begins with. `tag` is a key.
export async function openFix(tx, {projectId, tag}) {
  const catalog = await readCatalog(tx, {projectId});
  const [rowId] = catalog.tag.find(({id}) => id === tag).rowIds;
  return readFix(tx, {rowId});
}

export const writeFix =
  ({projectId}, tag, text) =>
  async tx =>
    saveFix(tx, await openFix(tx, {projectId, tag}), text);

export const readFixesOf = async (tx, {tag, ...scope}) =>
  (await readFixes(tx, await readCatalog(tx, scope))).get(tag);
