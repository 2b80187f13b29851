import {randomBytes} from 'node:crypto';
import {sql} from 'kysely';
import {toTimestamp} from '../time.js';

// Every cursor that is handed out is recorded, with a random mark. A restored
// database lacks those of the history that it lost, so it knows them for
// foreign whatever any clock says. An account's cursors up to `unmarked_until`
// are from before the record begins, and are taken on trust.

// Years of daily use. A limit in days would forget the device that stayed away.
const MOST_KEPT = 100_000;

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

// A plain client sends no mark, so only its time can be checked.
export async function isOwnCursor(db, owner, {since, mark}) {
  const at = Date.parse(since);
  if (at <= owner.unmarked_until) {
    return true;
  }
  const recorded = await readMark(db, owner.id, at);
  return Boolean(recorded) && (!mark || mark === recorded);
}

export async function forgetOldCursors({db}) {
  const owners = await db
    .selectFrom('cursors')
    .select('owner_id')
    .groupBy('owner_id')
    .having(sql`count(*) > ${sql.lit(MOST_KEPT)}`)
    .execute();
  for (const {owner_id: id} of owners) {
    // In this order, so that no cursor is unknown in between.
    await sql`update users set unmarked_until = coalesce((
        select changed_at from cursors where owner_id = ${id}
        order by changed_at desc limit 1 offset ${MOST_KEPT}
      ), unmarked_until) where id = ${id}`.execute(db);
    await sql`delete from cursors where owner_id = ${id}
      and changed_at <= (select unmarked_until from users where id = ${id})`.execute(
      db,
    );
  }
}
