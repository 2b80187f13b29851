import {checkCredentials} from '../../server/accounts/users.js';
import {createSignIns} from '../../server/accounts/sign_ins.js';
import {PASSWORD} from '../support/server_client.js';
import {DATABASES, backendFor, refusal} from '../support/server_cluster.js';

const NEW_PASSWORD = ' a new caf\u00e9 ';

const change = (account, json) =>
  account.call('POST', '/account/password', {
    json: {password: PASSWORD, newPassword: NEW_PASSWORD, ...json},
  });

describe.each(DATABASES)('changing a password on %s', database => {
  const backend = backendFor(database, () => ({LOGIN_LIMIT: '3'}));
  const logIn = ({email}, password) =>
    backend.post('/auth/login', {email, password});
  const refresh = ({refreshToken}) =>
    backend.post('/auth/refresh', {refreshToken});
  afterEach(() => backend.db.deleteFrom('rate_counters').execute());

  test("replaces it, and signs out the account's other devices alone", async () => {
    const phone = await backend.registerPremium();
    const laptop = await backend.logIn(phone);
    const other = await backend.registerPremium();

    expect((await change(phone)).status).toBe(204);

    expect(refusal(await laptop.pull())).toBe('401 unauthorized');
    expect(refusal(await refresh(laptop))).toBe('401 invalid_refresh_token');
    for (const kept of [phone, other]) {
      expect((await kept.pull()).status).toBe(200);
      expect((await refresh(kept)).status).toBe(200);
    }
    expect((await logIn(phone, PASSWORD)).status).toBe(401);
    expect((await logIn(phone, NEW_PASSWORD.normalize('NFD'))).status).toBe(
      200,
    );
    expect((await logIn(other, PASSWORD)).status).toBe(200);
  });

  test.each([
    [{password: 'not the password'}, '403 wrong_password', 'password'],
    [{password: ''}, '403 wrong_password', 'password'],
    [{newPassword: '7 chars'}, '422 invalid_field', 'newPassword'],
    [{newPassword: 'p'.repeat(129)}, '422 invalid_field', 'newPassword'],
    [{newPassword: null}, '400 bad_request', undefined],
  ])('changes nothing for %j', async (json, expected, field) => {
    const phone = await backend.register();
    const laptop = await backend.logIn(phone);
    const reply = await change(phone, json);
    expect([refusal(reply), reply.body.error.field]).toEqual([expected, field]);
    expect((await refresh(laptop)).status).toBe(200);
    expect((await logIn(phone, PASSWORD)).status).toBe(200);
  });

  test('needs a sign-in, and an account that has a password', async () => {
    expect(refusal(await change(backend))).toBe('401 unauthorized');
    const account = await backend.register();
    await backend.db
      .updateTable('users')
      .set({auth_id: 'apple:a', email: null, password_hash: null})
      .where('id', '=', account.user.id)
      .execute();
    expect((await refresh(account)).body.user.hasPassword).toBe(false);
    expect(refusal(await change(account))).toBe('403 wrong_password');
  });

  test('counts a wrong password together with failed logins', async () => {
    const account = await backend.register();
    await logIn(account, 'wrong');
    await change(account, {password: 'wrong'});
    await change(account, {password: 'wrong'});
    expect(refusal(await change(account))).toBe('429 rate_limited');
    expect(refusal(await logIn(account, PASSWORD))).toBe('429 rate_limited');
  });

  test('takes only one of two changes that are made at once', async () => {
    const phone = await backend.register();
    const devices = [phone, await backend.logIn(phone)];
    const passwords = ['from the phone', 'from the laptop'];
    const replies = await Promise.all(
      devices.map((device, index) =>
        change(device, {newPassword: passwords[index]}),
      ),
    );
    const taken = passwords.filter((_, index) => replies[index].status === 204);
    expect(taken).toHaveLength(1);
    expect((await logIn(phone, taken[0])).status).toBe(200);
  });

  test('refuses a login whose password was replaced while it was checked', async () => {
    const account = await backend.register();
    const signIns = await createSignIns({...backend, secret: 'a secret'});
    const checked = await checkCredentials(backend, account);
    await change(account);
    await expect(signIns.begin(checked)).rejects.toMatchObject({
      body: {error: {code: 'invalid_credentials'}},
    });
  });
});
