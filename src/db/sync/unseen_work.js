import keyBy from 'lodash/keyBy';
import {needsOfWork} from '../../rules/needs';
import {isSwept} from '../../rules/row_states';
import {TABLES} from '../../rules/tables';
import {addNews} from '../core/news';
import {baseOf, readItems} from '../core/queue_items';
import {revive} from '../core/revival';
import {idsOf, selectRows} from '../core/rows';
import {readIdsOfUnsaved} from '../unsaved';

// One device deletes something while another works on it. Whichever syncs last
// sees both, and brings back what the work needs.

const UNSENT_DELETIONS = `SELECT rowId AS id FROM syncQueue
  WHERE op = 'delete' AND (base IS NULL OR json_type(base, '$.deletedAt') = 'null')`;

export const hasUnsentDeletions = async tx =>
  (await tx.all(`${UNSENT_DELETIONS} LIMIT 1`)).length > 0;

async function readUnsentNeeds(tx, stubs) {
  // A form's unsaved text can wait for its Save, but not through a purge.
  const inForms = new Set(await readIdsOfUnsaved(tx));
  const needs = stubs
    .filter(({id}) => inForms.has(id))
    .map(({table, id}) => ({table, id, why: 'own'}));
  for (const table of Object.keys(TABLES)) {
    const unsent = 'id IN (SELECT rowId FROM syncQueue WHERE "table" = ?)';
    const rows = await selectRows(tx, table, unsent, [table]);
    const items = await readItems(tx, table, idsOf(rows));
    for (const row of rows) {
      const item = items.get(row.id);
      // A pulled stub may have deleted what this device left live.
      const left = item.op === 'upsert' ? {...row, deletedAt: null} : row;
      needs.push(...needsOfWork(table, left, baseOf(left, item)));
    }
  }
  return needs;
}

// Of a purged row, only what is needed comes back.
async function reviveUnseen(tx, deletions, needs, stubs) {
  const [unseen, purged] = [keyBy(deletions, 'id'), keyBy(stubs, 'id')];
  const {returned} = await revive(tx, needs, {
    mayReturn: ({id}) => unseen[id],
    hasContents: ({id}) => !purged[id],
  });
  const news = returned.filter(({row}) => !isSwept(purged[row.id]?.stub ?? {}));
  await addNews(tx, 'deletedAt', news);
}

// This device's work answers the deletions that were `pulled`, and the `needs` of
// other devices' work answer this one's.
export async function reviveWhatWorkNeeds(tx, {pulled, needs, stubs}) {
  if (pulled.length > 0) {
    await reviveUnseen(tx, pulled, await readUnsentNeeds(tx, stubs), stubs);
  }
  if (needs.length > 0) {
    await reviveUnseen(tx, await tx.all(UNSENT_DELETIONS), needs, stubs);
  }
}
