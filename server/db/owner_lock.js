import {sql} from 'kysely';
import {ApiError} from '../errors.js';

const COLUMNS = [
  'id',
  'epoch',
  'last_changed_at',
  'unmarked_until',
  'row_count',
  'byte_count',
];

function existing(owner) {
  if (!owner) {
    throw new ApiError('unauthorized');
  }
  return owner;
}

// What sync keeps of an account.
export const readOwner = (db, ownerId) =>
  db
    .selectFrom('users')
    .select(COLUMNS)
    .where('id', '=', ownerId)
    .executeTakeFirst()
    .then(existing);

// Runs `work(trx, owner)` while nothing else can change this owner's
// data. An update as the first statement takes the row lock in PostgreSQL and
// the write lock in SQLite.
export const withOwnerLock = (db, ownerId, work) =>
  db.transaction().execute(async trx => {
    const owner = await trx
      .updateTable('users')
      .set({last_changed_at: sql.ref('last_changed_at')})
      .where('id', '=', ownerId)
      .returning(COLUMNS)
      .executeTakeFirst();
    return work(trx, existing(owner));
  });
