import {randomUUID} from 'node:crypto';

// A device that sees another epoch sends all its rows again.

export async function readEpoch(db) {
  const {value} = await db
    .selectFrom('epoch')
    .select('value')
    .executeTakeFirstOrThrow();
  return value;
}

export const replaceEpoch = db =>
  db.updateTable('epoch').set({value: randomUUID()}).execute();
