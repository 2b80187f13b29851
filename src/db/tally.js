import {NONE} from '../rules/filters';
import {noteConditions} from './conditions';

function addTo(sets, key, readers) {
  const set = sets.get(key) ?? sets.set(key, new Set()).get(key);
  readers.forEach(reader => set.add(reader));
}

// Who raised what, and where: the one count behind the cards, the map and the
// comparison. It follows the order of `taggings`, so SQLite sorts nothing, and
// comes back as one string, since each row costs a trip across a bridge.
export async function tallyNotes(tx, catalog, ...filterSets) {
  const {where, params} = noteConditions(catalog, ...filterSets);
  const [{cells}] = await tx.all(
    `SELECT group_concat(cell) AS cells FROM (
      SELECT format('[%s,%d,%d,[%s]]', json_quote(tag), section, sum(done), group_concat(reader)) AS cell
      FROM taggings WHERE ${where} GROUP BY project, tag, section)`,
    params,
  );
  const tags = new Map();
  const readersBySection = new Map();
  for (const [key, section, done, readers] of JSON.parse(`[${cells ?? ''}]`)) {
    if (!tags.has(key)) {
      tags.set(key, {
        notes: 0,
        open: 0,
        readers: new Set(),
        sections: new Map(),
      });
    }
    const tag = tags.get(key);
    tag.notes += readers.length;
    tag.open += readers.length - done;
    readers.forEach(reader => tag.readers.add(reader));
    addTo(tag.sections, section, readers);
    addTo(readersBySection, section, readers);
  }
  const readers = new Set([...tags.values()].flatMap(tag => [...tag.readers]));
  return {
    tags,
    untagged: tags.get(NONE),
    readersBySection,
    readers: readers.size,
  };
}

// The notes that pass `filters`, and beside them the scope that sets the "of 3".
export async function tallyInScope(tx, catalog, scope, filters) {
  const inScope = await tallyNotes(tx, catalog, scope);
  const narrows = filters.tag.length > 0 || filters.status || filters.flagged;
  return {
    inScope,
    counted: narrows ? await tallyNotes(tx, catalog, filters) : inScope,
  };
}
