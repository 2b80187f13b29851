import {copyFileSync} from 'node:fs';
import {join} from 'node:path';
import {
  DATABASES,
  administer,
  backendFor,
  refusal,
} from '../support/server_cluster.js';
import {runBin} from '../support/server_process.js';
import {newItem, pulledRows} from '../support/server_rows.js';

describe.each(DATABASES)("the operator's commands on %s", database => {
  const backend = backendFor(database, () => ({BILLING_LOCAL: ''}));
  const run = (...args) => runBin(args, backend.storage.env).exited;
  const failure = text => ({code: 1, output: expect.stringContaining(text)});

  // Copies the stopped server's database, and resolves to what puts it back.
  async function backUp() {
    await backend.stop();
    const {name} = backend.storage;
    if (name) {
      await administer(`create database ${name}_copy template ${name}`);
      return async () => {
        await administer(`drop database ${name}`);
        await administer(`alter database ${name}_copy rename to ${name}`);
      };
    }
    const file = join(backend.dataDir, 'backend.sqlite');
    copyFileSync(file, `${file}.copy`);
    return () => copyFileSync(`${file}.copy`, file);
  }

  test('grant-premium unlocks an account at once, for good or until a day', async () => {
    const account = await backend.register();
    expect((await run('grant-premium', account.email.toUpperCase())).code).toBe(
      0,
    );
    expect((await account.pull()).status).toBe(200);
    await run('grant-premium', account.user.id, '--until', '2100-01-31');
    expect((await backend.logIn(account)).user.premiumUntil).toBe(
      '2100-01-31T00:00:00.000Z',
    );
    await run('grant-premium', account.user.id, '--until', '2001-01-01');
    expect(refusal(await account.pull())).toBe('402 premium_required');
  });

  test('grant-premium does not guess', async () => {
    const {email} = await backend.register();
    await backend.db
      .insertInto('users')
      .values({id: 'other', auth_id: 'apple:a', email, created_at: 0})
      .execute();
    expect(await run('grant-premium', email)).toEqual(failure('other (apple)'));
    expect(await run('grant-premium', 'nobody@example.com')).toEqual(
      failure('No account'),
    );
    expect(await run('grant-premium', 'other', '--until', 'May')).toEqual(
      failure('--until'),
    );
  });

  test('reset-password ends the old password and its sign-ins', async () => {
    const account = await backend.register();
    const {output} = await run('reset-password', account.email);
    const password = output.trim().split(' ').at(-1);
    expect(refusal(await account.pull())).toBe('401 unauthorized');
    expect((await backend.logIn(account)).error.code).toBe(
      'invalid_credentials',
    );
    expect((await backend.logIn({...account, password})).user).toEqual(
      account.user,
    );
    expect(await run('reset-password', 'nobody@example.com')).toEqual(
      failure('No password'),
    );
  });

  test('after-restore ends all sign-ins and starts a new epoch', async () => {
    const account = await backend.register();
    const saved = newItem('notes');
    await run('grant-premium', account.email);
    await account.push(saved);
    const restore = await backUp();
    await backend.restart();
    await account.push(newItem('notes'));
    const {epoch} = await account.pullAll();

    await backend.stop();
    await restore();
    expect((await run('after-restore')).code).toBe(0);
    await backend.restart();

    expect(refusal(await account.pull())).toBe('401 unauthorized');
    const {refreshToken} = account;
    expect(refusal(await backend.post('/auth/refresh', {refreshToken}))).toBe(
      '401 invalid_refresh_token',
    );
    const again = await backend.logIn(account);
    expect((await again.pullAll()).epoch).not.toBe(epoch);
    expect(await pulledRows(again, 'notes')).toEqual([saved.payload]);
  });
});
