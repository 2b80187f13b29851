import {existsSync} from 'node:fs';
import {join} from 'node:path';
import {DAY, MINUTE} from '../../server/time.js';
import {PASSWORD} from '../support/server_client.js';
import {DATABASES, backendFor, refusal} from '../support/server_cluster.js';
import {newItem} from '../support/server_rows.js';

describe.each(DATABASES)('accounts on %s', database => {
  const backend = backendFor(database);
  const refresh = refreshToken => backend.post('/auth/refresh', {refreshToken});

  test('registers, and signs in with any spelling of the address', async () => {
    const {status, body} = await backend.post('/auth/register', {
      email: ' Writer@Example.com ',
      password: 'caf\u00e9 caf\u00e9',
    });
    expect(status).toBe(201);
    expect(body).toEqual({
      accessToken: expect.any(String),
      refreshToken: expect.stringMatching(/^[\w-]{43}$/),
      expiresIn: 900,
      user: {
        id: expect.stringMatching(/^[0-9a-f-]{36}$/),
        email: 'writer@example.com',
        hasPassword: true,
        hadPremium: false,
        isPremium: false,
        premiumUntil: null,
        createdAt: expect.stringMatching(/^.{23}Z$/),
      },
    });
    const again = await backend.logIn({
      email: 'WRITER@example.com',
      password: 'cafe\u0301 cafe\u0301',
    });
    expect(again.user).toEqual(body.user);
  });

  test('gives an address to only one of several who ask at once', async () => {
    const replies = await Promise.all(
      [1, 2, 3].map(() =>
        backend.post('/auth/register', {
          email: 'once@example.com',
          password: PASSWORD,
        }),
      ),
    );
    expect(replies.filter(reply => reply.status !== 201).map(refusal)).toEqual([
      '409 email_taken',
      '409 email_taken',
    ]);
  });

  test.each([
    ['email', 'no-at-sign'],
    ['email', `${'a'.repeat(250)}@b.cd`],
    ['email', 'a\u0000@example.com'],
    ['password', '7 chars'],
    ['password', 'p'.repeat(129)],
  ])('names a bad %s', async (field, value) => {
    const reply = await backend.post('/auth/register', {
      email: 'fine@example.com',
      password: PASSWORD,
      [field]: value,
    });
    expect([refusal(reply), reply.body.error.field]).toEqual([
      '422 invalid_field',
      field,
    ]);
  });

  test('answers an unknown address just as a wrong password', async () => {
    const {email} = await backend.register();
    const wrong = await backend.post('/auth/login', {email, password: 'short'});
    const unknown = await backend.post('/auth/login', {
      email: 'no\u0000body@example.com',
      password: PASSWORD,
    });
    expect(refusal(wrong)).toBe('401 invalid_credentials');
    expect(unknown.body).toEqual(wrong.body);
  });

  test('takes the longest password decomposed, and refuses a huge one unread', async () => {
    const password = 'ᾂ'.repeat(128);
    const {email, user} = await backend.register({password});
    expect(
      await backend.logIn({email, password: password.normalize('NFD')}),
    ).toMatchObject({user});

    const huge = '\u0301'.repeat(16_000) + '\u0323'.repeat(16_000);
    const normalize = jest.spyOn(String.prototype, 'normalize');
    const reply = await backend.post('/auth/login', {email, password: huge});
    const normalized = normalize.mock.contexts.map(String);
    normalize.mockRestore();
    expect(refusal(reply)).toBe('401 invalid_credentials');
    expect(normalized).toContain(email);
    expect(normalized.includes(huge)).toBe(false);
  });

  test('stores neither the password nor the refresh token', async () => {
    const {refreshToken} = await backend.register();
    const stored = JSON.stringify([
      await backend.db.selectFrom('users').selectAll().execute(),
      await backend.db.selectFrom('sign_ins').selectAll().execute(),
    ]);
    expect(stored).not.toContain(PASSWORD);
    expect(stored).not.toContain(refreshToken);
  });

  test('repeats a successor until the successor is used', async () => {
    const {refreshToken: first} = await backend.register();
    const replies = await Promise.all([
      refresh(first),
      refresh(first),
      refresh(first),
    ]);
    const successors = new Set(replies.map(reply => reply.body.refreshToken));
    const [second] = successors;
    expect(successors.size).toBe(1);
    expect(second).not.toBe(first);
    expect((await refresh(second)).status).toBe(200);
    expect(refusal(await refresh(first))).toBe('401 invalid_refresh_token');
  });

  test('ends an access token after 15 minutes', async () => {
    const account = await backend.registerPremium();
    backend.advance(14 * MINUTE);
    expect((await account.pull()).status).toBe(200);
    backend.advance(MINUTE);
    expect(refusal(await account.pull())).toBe('401 unauthorized');
    const renewed = backend.signedIn(
      (await refresh(account.refreshToken)).body,
    );
    expect((await renewed.pull()).status).toBe(200);
  });

  test('refuses a missing, altered or unsigned access token', async () => {
    const {accessToken} = await backend.registerPremium();
    const [header, claims] = accessToken.split('.');
    const unsigned = Buffer.from('{"alg":"none"}').toString('base64url');
    for (const token of [
      undefined,
      `${header}.${claims}.AAAA`,
      `${unsigned}.${claims}.`,
    ]) {
      expect(refusal(await backend.call('GET', '/sync/pull', {token}))).toBe(
        '401 unauthorized',
      );
    }
  });

  test('ends a refresh token 180 days after its last use, then purges it', async () => {
    let {refreshToken} = await backend.register();
    for (let use = 0; use < 2; use++) {
      backend.advance(179 * DAY);
      const {status, body} = await refresh(refreshToken);
      expect(status).toBe(200);
      refreshToken = body.refreshToken;
    }
    backend.advance(180 * DAY);
    expect(refusal(await refresh(refreshToken))).toBe(
      '401 invalid_refresh_token',
    );
    await backend.purge();
    expect(
      await backend.db.selectFrom('sign_ins').selectAll().execute(),
    ).toEqual([]);
  });

  test('signs out one device at once, even with its previous token', async () => {
    const phone = await backend.registerPremium();
    const laptop = await backend.logIn(phone);
    await refresh(phone.refreshToken);
    for (const refreshToken of [phone.refreshToken, 'unknown']) {
      expect((await backend.post('/auth/logout', {refreshToken})).status).toBe(
        204,
      );
    }
    expect(refusal(await phone.pull())).toBe('401 unauthorized');
    expect(refusal(await refresh(phone.refreshToken))).toBe(
      '401 invalid_refresh_token',
    );
    expect((await laptop.pull()).status).toBe(200);
  });

  test('deletes an account with its rows and files, and no other', async () => {
    const [account, other] = [
      await backend.registerPremium(),
      await backend.registerPremium(),
    ];
    const file = newItem('files');
    for (const owner of [account, other]) {
      await owner.push(file);
      await owner.upload(file.rowId, 'hello');
    }
    const folder = join(backend.dataDir, 'files', account.user.id);
    expect(existsSync(folder)).toBe(true);

    expect((await account.call('DELETE', '/account')).status).toBe(204);
    expect(refusal(await account.pull())).toBe('401 unauthorized');
    expect(existsSync(folder)).toBe(false);
    expect(
      await backend.db.selectFrom('synced_rows').select('owner_id').execute(),
    ).toEqual([{owner_id: other.user.id}]);
    expect(String((await other.download(file.rowId)).body)).toBe('hello');
    expect((await backend.register(account)).user.isPremium).toBe(false);
  });
});
