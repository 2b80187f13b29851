import {sql} from 'kysely';
import times from 'lodash/times';
import {DAY} from '../../server/time.js';
import {DATABASES, backendFor} from '../support/server_cluster.js';
import {newItem} from '../support/server_rows.js';
import {backUp} from '../sync/backup.js';

const notes = count => times(count, () => newItem('notes'));

describe.each(DATABASES)('noticing a restore on %s', database => {
  const backend = backendFor(database);
  const epochAt = async (account, {next}, query) =>
    (await account.pull({since: next, ...query})).body.epoch;

  test('gives a new epoch to that account alone, even if its cursor is ahead of the clock', async () => {
    const account = await backend.registerPremium();
    const other = await backend.registerPremium();
    await other.push(...notes(1));
    await account.push(...notes(1));
    const restore = await backUp(backend, account);
    backend.advance(-DAY);
    await account.push(...notes(3));
    const [lost, unharmed] = [await account.pullAll(), await other.pullAll()];

    await restore();
    await account.push(...notes(10));
    const epoch = await epochAt(account, lost);
    expect(epoch).not.toBe(lost.epoch);
    expect((await account.pullAll()).epoch).toBe(epoch);
    expect(await epochAt(other, unharmed)).toBe(unharmed.epoch);
    // A second device from the lost history makes nobody start over twice.
    expect(await epochAt(account, lost, {epoch: lost.epoch})).toBe(epoch);
  });

  test('holds for a device that comes back after years', async () => {
    let account = await backend.registerPremium();
    const restore = await backUp(backend, account);
    await account.push(...notes(1));
    const lost = await account.pullAll();
    await restore();
    backend.advance(DAY);
    account = await backend.logIn(account);
    await account.push(...notes(1));

    backend.advance(800 * DAY);
    await backend.purge();
    account = await backend.logIn(account);
    expect(await epochAt(account, lost)).not.toBe(lost.epoch);
  });

  test('takes no cursor of its own for a sign, however old or far into a push', async () => {
    const account = await backend.registerPremium();
    await account.push(...notes(5));
    const page = (await account.pull({limit: 2})).body;
    await account.push(...notes(5));
    expect(await epochAt(account, page, {mark: page.mark})).toBe(page.epoch);

    // As if it had pushed 100,000 times more.
    const {id} = account.user;
    const last = Date.parse((await account.pullAll()).next);
    await sql`with recursive later (n) as (
        select 1 union all select n + 1 from later where n < 100000)
      insert into cursors select ${id}, ${sql.lit(last)} + n, 'mark' from later`.execute(
      backend.db,
    );
    await backend.purge();
    const {rows} = await sql`select count(*) as kept from cursors
      where owner_id = ${id}`.execute(backend.db);
    expect(rows).toEqual([{kept: 100_000}]);
    expect(await epochAt(account, page, {mark: page.mark})).toBe(page.epoch);
    expect(await account.pullAll({limit: 3})).toMatchObject({
      epoch: page.epoch,
      rows: {length: 10},
    });
  });
});
