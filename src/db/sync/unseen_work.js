import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import {isSwept} from '../../rules/row_states';
import {TYPED_FIELDS} from '../../rules/tables';
import {addNews, NEWS_FIELDS} from '../core/news';
import {createRevival, workIn} from '../core/revival';
import {LIST, rowsById} from '../core/rows';
import {readIdsOfUnsaved} from '../unsaved';
import {readArrivals, readArrivedWork} from './arrivals';

// One device deletes something while another works on it. Whichever syncs last
// sees both, and brings back what the work needs. Work is `{kind, table, id}`.

const UNSENT_DELETIONS = `SELECT "table", rowId AS id FROM syncQueue
  WHERE op = 'delete' AND iif(base IS NULL, sent, json_type(base, '$.deletedAt') = 'null')`;

export const hasUnsentDeletions = async tx =>
  (await tx.all(`${UNSENT_DELETIONS} LIMIT 1`)).length > 0;

const idsOf = rows => rows.map(row => row.id);

async function readUnsentWork(tx, stubs) {
  const [edited, added] = partition(
    await tx.all('SELECT "table", rowId AS id, base FROM syncQueue'),
    'base',
  );
  const work = added.map(item => ({...item, kind: 'new'}));
  for (const [table, items] of Object.entries(groupBy(edited, 'table'))) {
    const bases = new Map(items.map(({id, base}) => [id, JSON.parse(base)]));
    for (const row of await rowsById(tx, table, idsOf(items))) {
      const kinds = workIn(table, row, {...row, ...bases.get(row.id)});
      work.push(...kinds.map(kind => ({kind, table, id: row.id})));
    }
  }
  // A form's unsaved text can wait for its Save, but not through a purge.
  const inForms = new Set(await readIdsOfUnsaved(tx));
  const needed = stubs.filter(({id}) => inForms.has(id));
  return [...work, ...needed.map(stub => ({...stub, kind: 'typed'}))];
}

// Overwritten text needs its place, and news needs nothing.
const placesOfTexts = (tx, conflicts) =>
  tx.all(
    `SELECT 'typed' AS kind, tableName AS "table", rowId AS id FROM conflicts
    WHERE id IN ${LIST} AND deletedAt IS NULL AND field NOT IN ${LIST}`,
    [JSON.stringify(idsOf(conflicts)), JSON.stringify(NEWS_FIELDS)],
  );

const onLiveNotes = (tx, links) =>
  tx.all(
    `SELECT 'new' AS kind, 'noteTags' AS "table", l.id FROM noteTags l
    CROSS JOIN notes n ON n.id = l.noteId AND n.deletedAt IS NULL
    WHERE l.id IN ${LIST}`,
    [JSON.stringify(idsOf(links))],
  );

async function revive(tx, deletions, work, stubs) {
  const unseen = new Set(idsOf(deletions));
  const purged = new Map(stubs.map(({id, stub}) => [id, JSON.parse(stub)]));
  const revival = createRevival(tx, {
    mayReturn: (table, {id}) => unseen.has(id),
    hasContents: ({id}) => !purged.has(id),
  });
  async function reviveFor(entries) {
    const groups = groupBy(entries, ({table, kind}) => [table, kind]);
    for (const group of Object.values(groups)) {
      const [{table, kind}] = group;
      const rows = await revival.readPointers(table, idsOf(group));
      await revival.reviveFor(table, kind, rows);
    }
  }
  const {conflicts = [], noteTags = [], ...others} = groupBy(work, 'table');
  const places = await placesOfTexts(tx, conflicts);
  await reviveFor(places.filter(({table}) => table in TYPED_FIELDS));
  await reviveFor(Object.values(others).flat());
  await reviveFor(await onLiveNotes(tx, noteTags));
  await addNews(
    tx,
    'deletedAt',
    revival.returned.filter(({row}) => !isSwept(purged.get(row.id) ?? {})),
  );
}

export async function reviveWhatWorkNeeds(tx, stubs) {
  const pulled = await readArrivals(tx, 'deletion');
  if (pulled.length > 0) {
    await revive(tx, pulled, await readUnsentWork(tx, stubs), stubs);
  }
  const work = await readArrivedWork(tx);
  if (work.length > 0) {
    await revive(tx, await tx.all(UNSENT_DELETIONS), work, stubs);
  }
}
