import {randomUUID} from 'node:crypto';

// A device that sees another epoch sends all its rows again. An account has the
// database's epoch until it needs one of its own.

export async function readEpoch(db) {
  const {value} = await db
    .selectFrom('epoch')
    .select('value')
    .executeTakeFirstOrThrow();
  return value;
}

export async function replaceOwnersEpoch(db, ownerId) {
  const epoch = randomUUID();
  await db
    .updateTable('users')
    .set({epoch})
    .where('id', '=', ownerId)
    .execute();
  return epoch;
}

export async function replaceEveryEpoch(db) {
  await db.updateTable('epoch').set({value: randomUUID()}).execute();
  await db.updateTable('users').set({epoch: null}).execute();
}
