import {sql} from 'kysely';
import {withOwnerLock} from '../db/owner_lock.js';

// Keeps each statement under both databases' limits on bound values.
const ROWS_PER_STATEMENT = 500;
const REPLACED_COLUMNS = ['changed_at', 'state', 'project_id', 'size', 'body'];

// An entry is `{table, row}`, and this is what makes it one.
export const entryKey = (table, id) => `${table}/${id}`;

export const isStub = row =>
  Object.keys(row).every(key => ['id', 'updatedAt', 'deletedAt'].includes(key));

function stateOf(row) {
  if (row.deletedAt === null) {
    return 'live';
  }
  return isStub(row) ? 'stub' : 'deleted';
}

export function* inBatches(list) {
  for (let start = 0; start < list.length; start += ROWS_PER_STATEMENT) {
    yield list.slice(start, start + ROWS_PER_STATEMENT);
  }
}

// The owner's rows with these ids, in any table, by `entryKey`.
export async function readRows(db, ownerId, ids) {
  const rows = new Map();
  for (const batch of inBatches(ids)) {
    // Given `id in (...)`, PostgreSQL expects an average owner and reads all
    // their rows. A join makes both databases look up each key.
    const keys = sql.join(batch.map(id => sql`(${ownerId}, ${id})`));
    const {rows: records} = await sql`
      with wanted (owner_id, id) as (values ${keys})
      select table_name, held.id, body from wanted cross join synced_rows as held
      where held.owner_id = wanted.owner_id and held.id = wanted.id`.execute(
      db,
    );
    for (const {table_name, id, body} of records) {
      rows.set(entryKey(table_name, id), JSON.parse(body));
    }
  }
  return rows;
}

function toRecord(ownerId, {table, row}, changedAt) {
  const body = JSON.stringify(row);
  return {
    owner_id: ownerId,
    id: row.id,
    table_name: table,
    changed_at: changedAt,
    state: stateOf(row),
    project_id: row.projectId ?? row.parentId ?? null,
    size: Buffer.byteLength(body),
    body,
  };
}

const upsert = (trx, records) =>
  trx
    .insertInto('synced_rows')
    .values(records)
    .onConflict(conflict =>
      conflict
        .columns(['owner_id', 'id', 'table_name'])
        .doUpdateSet(eb =>
          Object.fromEntries(
            REPLACED_COLUMNS.map(name => [name, eb.ref(`excluded.${name}`)]),
          ),
        ),
    )
    .execute();

// The one way to change synced rows: `work(trx, store)` runs under the owner's
// lock, and `store(entries)` stamps each with a `changed_at` of its own. So
// changes commit in that order, and a pull's cursor never passes an unseen one.
export const changeRows = ({db, files, now}, ownerId, work) =>
  withOwnerLock(db, ownerId, async (trx, lastChangedAt) => {
    let changedAt = lastChangedAt;
    const purgedFileIds = [];

    async function store(entries) {
      for (const batch of inBatches(entries)) {
        const records = batch.map(entry => {
          changedAt = Math.max(now(), changedAt + 1);
          if (entry.table === 'files' && isStub(entry.row)) {
            purgedFileIds.push(entry.row.id);
          }
          return toRecord(ownerId, entry, changedAt);
        });
        await upsert(trx, records);
      }
    }

    const result = await work(trx, store);
    if (changedAt !== lastChangedAt) {
      await trx
        .updateTable('users')
        .set({last_changed_at: changedAt})
        .where('id', '=', ownerId)
        .execute();
    }
    await files.erase(ownerId, purgedFileIds);
    return result;
  });
