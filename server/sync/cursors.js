import {randomBytes} from 'node:crypto';
import {sql} from 'kysely';
import {DAY, toTimestamp} from '../time.js';

// Every cursor that is handed out is recorded, with a random mark. A restored
// database lacks those of the history that it lost, so it knows them for
// foreign whatever any clock says. An account's cursors up to `unmarked_until`
// are from before the record began, and are taken on trust.

const DAYS_KEPT = 180;

async function readMark(db, ownerId, at) {
  const cursor = await db
    .selectFrom('cursors')
    .select('mark')
    .where('owner_id', '=', ownerId)
    .where('changed_at', '=', at)
    .executeTakeFirst();
  return cursor?.mark;
}

// Resolves to `{next, mark}`. Another instance may record the same one.
export async function recordCursor(db, ownerId, at) {
  const {mark} = await db
    .insertInto('cursors')
    .values({
      owner_id: ownerId,
      changed_at: at,
      mark: randomBytes(8).toString('hex'),
    })
    .onConflict(conflict =>
      conflict
        .columns(['owner_id', 'changed_at'])
        .doUpdateSet({mark: sql.ref('cursors.mark')}),
    )
    .returning('mark')
    .executeTakeFirstOrThrow();
  return {next: toTimestamp(at), mark};
}

export async function handOutCursor(db, owner, at) {
  const next = toTimestamp(at);
  if (at <= owner.unmarked_until) {
    return {next};
  }
  const mark = await readMark(db, owner.id, at);
  return mark ? {next, mark} : recordCursor(db, owner.id, at);
}

// Release 0.1.0 sends no mark, so only its time can be checked.
export async function isOwnCursor(db, owner, {since, mark}) {
  const at = Date.parse(since);
  if (at <= owner.unmarked_until) {
    return true;
  }
  const recorded = await readMark(db, owner.id, at);
  return Boolean(recorded) && (!mark || mark === recorded);
}

// In this order, so that no cursor is unknown in between.
export async function forgetOldCursors({db, now}) {
  const limit = now() - DAYS_KEPT * DAY;
  const old = sql`from cursors where owner_id = users.id
    and changed_at > users.unmarked_until and changed_at < ${limit}`;
  await sql`update users set unmarked_until = (select max(changed_at) ${old})
    where exists (select 1 ${old})`.execute(db);
  await db.deleteFrom('cursors').where('changed_at', '<', limit).execute();
}
