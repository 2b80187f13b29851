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

  test('takes no cursor of its own for a sign, however old or far into a push', async () => {
    let account = await backend.registerPremium();
    await account.push(...notes(5));
    const page = (await account.pull({limit: 2})).body;
    await account.push(...notes(5));
    expect(await epochAt(account, page, {mark: page.mark})).toBe(page.epoch);

    backend.advance(400 * DAY);
    await backend.purge();
    account = await backend.logIn(account);
    expect(
      await backend.db.selectFrom('cursors').selectAll().execute(),
    ).toEqual([]);
    expect(await epochAt(account, page, {mark: page.mark})).toBe(page.epoch);
    expect(await account.pullAll({limit: 3})).toMatchObject({
      epoch: page.epoch,
      rows: {length: 10},
    });
  });
});
