import {sql} from 'kysely';
import {holderOf, isPurged} from '../../src/rules/row_states.js';
import {withOwnerLock} from '../db/owner_lock.js';
import {recordCursor} from './cursors.js';
import {growthOf} from './quota.js';

// Keeps each statement under both databases' limits on bound values.
const ROWS_PER_STATEMENT = 500;
const REPLACED_COLUMNS = [
  'changed_at',
  'state',
  'project_id',
  'holder_id',
  'size',
  'body',
];

// An entry is `{table, row}`, and this is what makes it one.
export const entryKey = (table, id) => `${table}/${id}`;

function stateOf(row) {
  if (row.deletedAt === null) {
    return 'live';
  }
  return isPurged(row) ? 'stub' : 'deleted';
}

export function* inBatches(list) {
  for (let start = 0; start < list.length; start += ROWS_PER_STATEMENT) {
    yield list.slice(start, start + ROWS_PER_STATEMENT);
  }
}

// The owner's records with these ids, in any table, by `entryKey`.
export async function readColumns(db, ownerId, ids, columns) {
  const found = new Map();
  for (const batch of inBatches([...new Set(ids)])) {
    // Given `id in (...)`, PostgreSQL expects an average owner and reads all
    // their rows. A join makes both databases look up each key.
    const keys = sql.join(batch.map(id => sql`(${ownerId}, ${id})`));
    const {rows: records} = await sql`
      with wanted (owner_id, id) as (values ${keys})
      select table_name, held.id, ${sql.join(columns.map(sql.ref))}
      from wanted cross join synced_rows as held
      where held.owner_id = wanted.owner_id and held.id = wanted.id`.execute(
      db,
    );
    for (const record of records) {
      found.set(entryKey(record.table_name, record.id), record);
    }
  }
  return found;
}

export async function readRows(db, ownerId, ids) {
  const records = await readColumns(db, ownerId, ids, ['body']);
  return new Map([...records].map(([key, {body}]) => [key, JSON.parse(body)]));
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
    holder_id: holderOf(table, row),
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

// The one way to change synced rows: `work(trx, store, owner)` runs under the
// owner's lock. `store` takes entries, each with the `previous` row that it
// replaces, and gives each a `changed_at` of its own. So changes commit in that
// order, and a pull's cursor never passes an unseen one. It resolves to the
// cursor after them, if there were any.
export const changeRows = ({db, files, now}, ownerId, work) =>
  withOwnerLock(db, ownerId, async (trx, owner) => {
    let changedAt = owner.last_changed_at;
    const purgedFileIds = [];

    async function store(entries) {
      if (entries.length === 0) {
        return null;
      }
      for (const batch of inBatches(entries)) {
        const records = batch.map(entry => {
          changedAt = Math.max(now(), changedAt + 1);
          if (entry.table === 'files' && isPurged(entry.row)) {
            purgedFileIds.push(entry.row.id);
          }
          return toRecord(ownerId, entry, changedAt);
        });
        await upsert(trx, records);
      }
      const {rows, bytes} = growthOf(entries);
      await trx
        .updateTable('users')
        .set(eb => ({
          last_changed_at: changedAt,
          row_count: eb('row_count', '+', rows),
          byte_count: eb('byte_count', '+', bytes),
        }))
        .where('id', '=', ownerId)
        .execute();
      return recordCursor(trx, ownerId, changedAt);
    }

    const result = await work(trx, store, owner);
    await files.erase(ownerId, purgedFileIds);
    return result;
  });
