import {STATE} from '../rules/note_states';
import {readCatalog} from './catalog';
import {noteConditions} from './conditions';

// A project's sections or drafts, each with its counts of notes and readers.
export async function readOutline(tx, {projectId, facet}) {
  const catalog = await readCatalog(tx, {projectId});
  const rows = await tx.all(
    `SELECT ${facet} AS num, count(*) AS notes, sum(state = ${STATE.open}) AS open,
      sum(state = ${STATE.praise}) AS praise, count(DISTINCT reader) AS readers
    FROM placements WHERE ${noteConditions(catalog).where} GROUP BY ${facet}`,
  );
  const counts = new Map(rows.map(row => [row.num, row]));
  return catalog[facet].map((entry, index, entries) => ({
    notes: 0,
    open: 0,
    praise: 0,
    readers: 0,
    ...entry,
    ...counts.get(entry.num),
    index,
    isLast: index === entries.length - 1,
  }));
}
