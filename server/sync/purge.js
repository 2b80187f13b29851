import {sql} from 'kysely';
import {LIMITS} from '../../src/rules/limits.js';
import {purgedRow} from '../../src/rules/row_states.js';
import {DAY} from '../time.js';
import {changeRows, entryKey, inBatches, readRows} from './rows.js';

const isStubIn = column => sql`exists (
  select 1 from synced_rows as holder
  where holder.owner_id = held.owner_id and holder.id = ${sql.ref(column)}
    and holder.state = 'stub')`;

// Rows deleted long enough ago, and rows that a purged one held.
const selectDue = (db, {now}) =>
  db.selectFrom('synced_rows as held').where(
    sql`((state = 'deleted' and changed_at < ${now() - LIMITS.daysBeforePurge * DAY})
      or ${isStubIn('held.project_id')} or ${isStubIn('held.holder_id')})`,
  );

const purgeOwner = (backend, ownerId) =>
  changeRows(backend, ownerId, async (trx, store) => {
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
            const previous = rows.get(entryKey(table, id));
            return {table, row: purgedRow(previous, backend.now()), previous};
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
