import {sql} from 'kysely';
import {ApiError} from '../errors.js';

// Runs `work(trx, lastChangedAt)` while nothing else can change this owner's
// data. An update as the first statement takes the row lock in PostgreSQL and
// the write lock in SQLite.
export const withOwnerLock = (db, ownerId, work) =>
  db.transaction().execute(async trx => {
    const owner = await trx
      .updateTable('users')
      .set({last_changed_at: sql.ref('last_changed_at')})
      .where('id', '=', ownerId)
      .returning('last_changed_at')
      .executeTakeFirst();
    if (!owner) {
      throw new ApiError('unauthorized');
    }
    return work(trx, owner.last_changed_at);
  });
