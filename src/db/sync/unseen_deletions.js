import groupBy from 'lodash/groupBy';
import partition from 'lodash/partition';
import {TYPED_FIELDS} from '../../rules/tables';
import {createRevival} from '../core/revival';
import {LIST} from '../core/rows';
import {readIdsOfUnsaved} from '../unsaved';
import {readArrivals} from './arrivals';

// One device deletes something while another works on it. Whichever syncs last
// sees both, and brings back what the work needs. Work is a new row or newly
// typed text; a flag or a tick is none.

const UNSENT_DELETIONS = `SELECT "table", rowId AS id FROM syncQueue
  WHERE op = 'delete' AND iif(base IS NULL, sent, json_type(base, '$.deletedAt') = 'null')`;

export const hasUnsentDeletions = async tx =>
  (await tx.all(`${UNSENT_DELETIONS} LIMIT 1`)).length > 0;

const typedIn = ([table, fields]) => `
  SELECT q."table", t.id FROM syncQueue q CROSS JOIN ${table} t ON t.id = q.rowId
  WHERE q."table" = '${table}' AND (${fields
    .map(field => `(q.base -> '${field}' IS NOT NULL AND t.${field} <> '')`)
    .join(' OR ')})`;

// A form's unsaved text can wait for its Save, but not through a purge.
async function readPurgedWithForms(tx) {
  const ids = await readIdsOfUnsaved(tx);
  return (await readArrivals(tx, 'stub')).filter(({id}) => ids.includes(id));
}

const readUnsentWork = async tx => ({
  added: await tx.all(
    'SELECT "table", rowId AS id FROM syncQueue WHERE base IS NULL',
  ),
  typed: [
    ...(await tx.all(
      Object.entries(TYPED_FIELDS).map(typedIn).join(' UNION ALL '),
    )),
    ...(await readPurgedWithForms(tx)),
  ],
});

const readPulledWork = async tx => ({
  added: await readArrivals(tx, 'new'),
  typed: await readArrivals(tx, 'typed'),
});

const onLiveNotes = (tx, links) =>
  tx.all(
    `SELECT 'noteTags' AS "table", l.id FROM noteTags l
    CROSS JOIN notes n ON n.id = l.noteId AND n.deletedAt IS NULL
    WHERE l.id IN ${LIST}`,
    [JSON.stringify(links.map(link => link.id))],
  );

async function revive(tx, deletions, readWork) {
  if (deletions.length === 0) {
    return;
  }
  const unseen = new Set(deletions.map(({table, id}) => `${table}/${id}`));
  const revival = createRevival(tx, (table, {id}) =>
    unseen.has(`${table}/${id}`),
  );
  async function reachAll(entries, options) {
    for (const [table, rows] of Object.entries(groupBy(entries, 'table'))) {
      const ids = rows.map(row => row.id);
      await revival.reach(table, ids, options);
    }
  }
  const {added, typed} = await readWork(tx);
  const [links, others] = partition(added, {table: 'noteTags'});
  await reachAll(others, {isNew: true});
  await reachAll(typed);
  await reachAll(await onLiveNotes(tx, links));
  await revival.announce();
}

export async function reviveWhatWorkNeeds(tx) {
  await revive(tx, await readArrivals(tx, 'deletion'), readUnsentWork);
  await revive(tx, await tx.all(UNSENT_DELETIONS), readPulledWork);
}
