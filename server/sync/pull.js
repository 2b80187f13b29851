import {sql} from 'kysely';
import {API_VERSION} from '../../src/rules/tables.js';
import {readEpoch, replaceOwnersEpoch} from '../db/epoch.js';
import {readOwner} from '../db/owner_lock.js';
import {handOutCursor, isOwnCursor} from './cursors.js';

const PAGE_BYTES = 4 * 1024 * 1024;

// One statement, so one snapshot. The page's end is found in the index alone,
// and no body past it is read.
const selectPage = (ownerId, since, limit) => sql`
  with candidates as (
    select changed_at, size from synced_rows
    where owner_id = ${ownerId} and changed_at > ${since}
    order by changed_at limit ${limit}
  ), measured as (
    select changed_at, sum(size) over (order by changed_at) - size as bytes_before
    from candidates
  )
  select table_name, body, changed_at,
    (select last_changed_at from users where id = ${ownerId}) as last_changed_at
  from synced_rows
  where owner_id = ${ownerId} and changed_at > ${since} and changed_at <= (
    select max(changed_at) from measured where bytes_before < ${PAGE_BYTES}
  )
  order by changed_at`;

// A cursor from a history that the database no longer has means a restore. One
// from an earlier epoch needs no new one: its device starts over anyway.
async function epochFor(db, owner, query) {
  const epoch = owner.epoch ?? (await readEpoch(db));
  const isRestored =
    (query.epoch ?? epoch) === epoch && !(await isOwnCursor(db, owner, query));
  return isRestored ? replaceOwnersEpoch(db, owner.id) : epoch;
}

// The reply as JSON text: stored bodies go into it without being parsed.
export async function pull(db, ownerId, query) {
  const {since, mark, limit} = query;
  const owner = await readOwner(db, ownerId);
  const epoch = await epochFor(db, owner, query);
  const {rows} = await selectPage(ownerId, Date.parse(since), limit).execute(
    db,
  );
  const last = rows.at(-1);
  const entries = rows.map(
    row => `{"table":"${row.table_name}","row":${row.body}}`,
  );
  const rest = JSON.stringify({
    ...(query.version && {version: API_VERSION}),
    epoch,
    ...(last
      ? await handOutCursor(db, owner, last.changed_at)
      : {next: since, mark}),
    hasMore: last ? last.changed_at < last.last_changed_at : false,
  });
  return `{"rows":[${entries.join()}],${rest.slice(1)}`;
}
