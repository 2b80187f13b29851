import {sql} from 'kysely';
import {LIMITS} from '../../src/rules/limits.js';
import {DAY, toTimestamp} from '../time.js';
import {changeRows, entryKey, inBatches, readRows} from './rows.js';

// Rows deleted long enough ago, and rows that a purged project held.
const selectDue = (db, {now}) =>
  db.selectFrom('synced_rows as held').where(
    sql`((state = 'deleted' and changed_at < ${now() - LIMITS.daysBeforePurge * DAY})
      or exists (
        select 1 from synced_rows as project
        where project.owner_id = held.owner_id and project.id = held.project_id
          and project.table_name = 'projects' and project.state = 'stub'
      ))`,
  );

const purgeOwner = (backend, ownerId) =>
  changeRows(backend, ownerId, async (trx, store) => {
    const purgedAt = toTimestamp(backend.now());
    let due;
    // Each round reaches one level down: project, subproject, its rows.
    do {
      due = await selectDue(trx, backend)
        .select(['table_name as table', 'id'])
        .where('owner_id', '=', ownerId)
        .execute();
      for (const batch of inBatches(due)) {
        const rows = await readRows(
          trx,
          ownerId,
          batch.map(({id}) => id),
        );
        await store(
          batch.map(({table, id}) => {
            const {updatedAt, deletedAt} = rows.get(entryKey(table, id));
            return {
              table,
              row: {id, updatedAt, deletedAt: deletedAt ?? purgedAt},
            };
          }),
        );
      }
    } while (due.length > 0);
  });

export async function purgeDeletedRows(backend) {
  const owners = await selectDue(backend.db, backend)
    .select('owner_id')
    .distinct()
    .execute();
  for (const {owner_id} of owners) {
    await purgeOwner(backend, owner_id);
  }
}
