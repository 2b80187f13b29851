import {grantPremium, resetPassword} from '../../server/operator.js';
import {DATABASES, backendFor, refusal} from '../support/server_cluster.js';
import {runBin} from '../support/server_process.js';
import {newItem, pulledRows} from '../support/server_rows.js';

describe.each(DATABASES)("the operator's commands on %s", database => {
  const backend = backendFor(database, () => ({BILLING_LOCAL: ''}));
  const run = (...args) => runBin(args, backend.storage.env).exited;
  const grant = (...args) => grantPremium(backend.db, ...args);

  test('grant-premium unlocks an account at once, for good or until a day', async () => {
    const account = await backend.register();
    await grant(account.email.toUpperCase());
    expect((await account.pull()).status).toBe(200);
    await run('grant-premium', account.user.id, '--until', '2100-01-31');
    expect((await backend.logIn(account)).user.premiumUntil).toBe(
      '2100-01-31T00:00:00.000Z',
    );
    await grant(account.user.id, '2001-01-01');
    expect(refusal(await account.pull())).toBe('402 premium_required');
  });

  test('grant-premium does not guess', async () => {
    const {email} = await backend.register();
    await backend.db
      .insertInto('users')
      .values({id: 'other', auth_id: 'apple:a', email, created_at: 0})
      .execute();
    await expect(grant(email)).rejects.toThrow('other (apple)');
    await expect(grant('nobody@example.com')).rejects.toThrow('No account');
    await expect(grant('other', 'May')).rejects.toThrow('--until');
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
    await expect(
      resetPassword(backend.db, 'nobody@example.com'),
    ).rejects.toThrow('No password');
  });

  test('after-restore ends all sign-ins and starts a new epoch', async () => {
    const account = await backend.register();
    const saved = newItem('notes');
    await grant(account.email);
    await account.push(saved);
    const {epoch} = await account.pullAll();

    await backend.stop();
    await run('after-restore');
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
