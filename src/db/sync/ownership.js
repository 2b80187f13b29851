import {TABLES} from '../../rules/tables';
import {PROJECT_SHOWS} from '../catalog';
import {readDeviceValue, writeDeviceValue} from '../core/device_values';
import {deletedWithContents} from './deleted_rows';
import {startEpoch} from './epoch';
import {UNSENT_BYTES} from './transfers';

export const readOwner = tx => readDeviceValue(tx, 'owner');

// Gives the data to `userId`, or with null to nobody. What the user deleted is
// dropped first, so that it reaches no account it was never in.
export async function handOver(tx, userId) {
  for (const {table, where} of deletedWithContents('deletedAt IS NOT NULL')) {
    await tx.all(
      `DELETE FROM syncQueue WHERE "table" = ?
      AND rowId IN (SELECT id FROM ${table} WHERE ${where})`,
      [table],
    );
    await tx.all(`DELETE FROM ${table} WHERE ${where}`);
    tx.touched.add(table);
  }
  await writeDeviceValue(tx, 'owner', userId);
  await startEpoch(tx, null);
}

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

// A device that shows nothing has nothing to ask about, and goes to whoever
// signs in. Resolves to the owner.
export async function claimIfEmpty(tx, userId) {
  const [{hasData}] = await tx.all(
    `SELECT EXISTS (SELECT 1 FROM projects p WHERE ${PROJECT_SHOWS})
      OR EXISTS (SELECT 1 FROM readers WHERE deletedAt IS NULL) AS hasData`,
  );
  const owner = await readOwner(tx);
  if (hasData || owner === userId) {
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
