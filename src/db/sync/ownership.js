import {stubOf} from '../../rules/row_states';
import {TABLES} from '../../rules/tables';
import {readDeviceValue, writeDeviceValue} from '../core/device_values';
import {purgedSql, selectRows, storeRows} from '../core/rows';
import {readRecentlyDeleted} from '../recently_deleted';
import {deletedSql, HELD_FIRST, keptAsStub} from './deleted_rows';
import {startEpoch, writeIsMidPull} from './position';
import {UNSENT_BYTES} from './transfers';

export const readOwner = tx => readDeviceValue(tx, 'owner');

async function dropDeletedRows(tx) {
  for (const table of HELD_FIRST) {
    const where = deletedSql(table, 'deletedAt IS NOT NULL');
    const kept = await selectRows(tx, table, keptAsStub(table));
    await tx.all(
      `DELETE FROM syncQueue WHERE "table" = ?
      AND rowId IN (SELECT id FROM ${table} WHERE ${where})`,
      [table],
    );
    await tx.all(`DELETE FROM ${table} WHERE ${where}`);
    await storeRows(tx, table, kept.map(stubOf));
    tx.touched.add(table);
  }
}

async function setOwner(tx, userId) {
  await writeDeviceValue(tx, 'owner', userId);
  await writeIsMidPull(tx, false);
  await startEpoch(tx, null);
}

// Gives the data to `userId`. What was deleted is dropped first, so that it
// reaches no account it was never in.
export async function handOver(tx, userId) {
  await dropDeletedRows(tx);
  await setOwner(tx, userId);
}

export const disown = tx => setOwner(tx, null);

// Leaves an empty database that belongs to `userId`, or with null to nobody.
export async function eraseData(tx, userId) {
  for (const table of [
    ...Object.keys(TABLES),
    'syncQueue',
    'arrivals',
    'deviceValues',
  ]) {
    await tx.all(`DELETE FROM ${table}`);
    tx.touched.add(table);
  }
  await writeDeviceValue(tx, 'owner', userId);
}

// Deleted work counts for as long as it can be restored.
export async function hasWork(tx) {
  const [{found}] = await tx.all(
    `SELECT EXISTS (SELECT 1 FROM projects WHERE NOT ${purgedSql('projects')})
      OR EXISTS (SELECT 1 FROM readers WHERE NOT ${purgedSql('readers')}) AS found`,
  );
  return found === 1;
}

// A device without work has nothing to ask about, and goes to whoever signs in.
// Resolves to the owner.
export async function claimIfEmpty(tx, userId) {
  const owner = await readOwner(tx);
  if (owner === userId || (await hasWork(tx))) {
    return owner;
  }
  // A sync cut short can leave another owner's rows without their project.
  await (owner ? eraseData : handOver)(tx, userId);
  return userId;
}

// What exists only on this device, by kind. `changes` is all the other kinds.
export async function countUnsent(tx) {
  const [counts] = await tx.all(
    `WITH items AS (SELECT rowId, iif(op = 'upsert'
      AND "table" IN ('projects', 'notes', 'readers', 'files'), "table", '') AS kind
      FROM syncQueue)
    SELECT
      count(*) FILTER (WHERE kind = 'projects') AS projects,
      count(*) FILTER (WHERE kind = 'notes') AS notes,
      count(*) FILTER (WHERE kind = 'readers') AS readers,
      (SELECT count(*) FROM files WHERE (${UNSENT_BYTES})
        OR id IN (SELECT rowId FROM items WHERE kind = 'files')) AS files,
      (SELECT count(*) FROM deviceValues WHERE key GLOB 'unsaved:*') AS forms,
      count(*) FILTER (WHERE kind = '') AS changes
    FROM items`,
  );
  return counts;
}

// Whether a backup or a hand-over would leave out anything that can be restored.
export const hasDeletedWork = async tx =>
  (await readRecentlyDeleted(tx)).some(
    ({table, entries}) => table !== 'merges' && entries.length > 0,
  );
