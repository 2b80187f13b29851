import sortBy from 'lodash/sortBy';
import {NONE} from '../rules/filters';
import {noteConditions} from './conditions';

// Counts distinct readers, in all and for each tag. Tags must come one after
// another: then a reader's last tag tells a repeat, with no set for each cell.
class ReaderCount {
  total = 0;
  lastTagOf = [];

  // True if this reader had not yet raised this tag.
  add(reader, tag) {
    const last = this.lastTagOf[reader];
    this.lastTagOf[reader] = tag;
    this.total += last === undefined ? 1 : 0;
    return last !== tag;
  }
}

// Who raised what, and where: the one count behind the cards, the map and the
// comparison. It follows the order of `taggings`, so SQLite sorts nothing, and
// packs a tag's notes into one row, since each row costs a trip across a bridge.
export async function tallyNotes(tx, catalog, filters) {
  const {where, params} = noteConditions(catalog, filters);
  const rows = await tx.all(
    `SELECT tag, count(*) AS notes, sum(state > 0) AS done,
      json_group_array(section) AS sections, json_group_array(reader) AS readers
    FROM taggings WHERE ${where} GROUP BY project, tag`,
    params,
  );
  const everywhere = new ReaderCount();
  const bySection = new Map();
  const tags = new Map();

  for (const {tag: key, notes, done, ...packed} of sortBy(rows, 'tag')) {
    const tag = tags.get(key) ?? {
      notes: 0,
      open: 0,
      readers: 0,
      sections: new Map(),
    };
    tags.set(key, tag);
    tag.notes += notes;
    tag.open += notes - done;
    const readers = JSON.parse(packed.readers);
    JSON.parse(packed.sections).forEach((section, index) => {
      if (!bySection.has(section)) {
        bySection.set(section, new ReaderCount());
      }
      if (bySection.get(section).add(readers[index], tag)) {
        tag.sections.set(section, (tag.sections.get(section) ?? 0) + 1);
        tag.readers += everywhere.add(readers[index], tag) ? 1 : 0;
      }
    });
  }
  return {tags, untagged: tags.get(NONE), bySection, readers: everywhere.total};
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
