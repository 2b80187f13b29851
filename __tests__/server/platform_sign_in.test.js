import {generateKeyPairSync, randomUUID} from 'node:crypto';
import {sha256} from '../../server/secret.js';
import {HOUR, MINUTE} from '../../server/time.js';
import {DATABASES, backendFor, refusal} from '../support/server_cluster.js';
import {startTokenIssuer} from '../support/token_issuer.js';

let issuer;
beforeAll(async () => {
  issuer = await startTokenIssuer();
});
afterAll(() => issuer.stop());

const secondsAgo = seconds => Math.floor(Date.now() / 1000) - seconds;

function identity(provider, claims, header) {
  const nonce = randomUUID();
  const identityToken = issuer.issueToken(
    provider,
    {nonce: sha256(nonce), ...claims},
    header,
  );
  return {provider, identityToken, nonce};
}

describe.each(DATABASES)('identity tokens on %s', database => {
  const backend = backendFor(database, () => issuer.env);
  const signIn = body => backend.post('/auth/platform', body);
  const userOf = async (...args) => (await signIn(identity(...args))).body.user;

  test('finds a user by provider and subject, never by address', async () => {
    const {user: withPassword} = await backend.register({
      email: issuer.person.email,
    });
    const [apple, google] = [await userOf('apple'), await userOf('google')];
    expect(new Set([withPassword.id, apple.id, google.id]).size).toBe(3);
    expect(apple.email).toBe(issuer.person.email);
    expect(await userOf('apple', {email: undefined})).toEqual(apple);
    expect(
      await userOf('google', {
        iss: 'accounts.google.com',
        email: 'new@example.com',
      }),
    ).toEqual({
      ...google,
      email: 'new@example.com',
    });
  });

  test('keeps an address only if the provider verified it', async () => {
    const emailWhen = async email_verified =>
      (await userOf('apple', {sub: randomUUID(), email_verified})).email;
    expect(await emailWhen('true')).toBe(issuer.person.email);
    expect(await emailWhen('false')).toBeNull();
    expect(await emailWhen(undefined)).toBeNull();
  });

  test.each([
    ['another audience', {aud: 'com.example.other'}],
    ['another issuer', {iss: 'https://accounts.google.com'}],
    ['another nonce', {nonce: sha256('other')}],
    ['no nonce', {nonce: undefined}],
    ['no subject', {sub: undefined}],
    ['no end', {exp: undefined}],
    ['a past end', {exp: secondsAgo(120)}],
    ['an age over ten minutes', {iat: secondsAgo(700)}],
    ['an unknown key id', {}, {kid: 'other'}],
    ['another algorithm', {}, {alg: 'HS256'}],
    [
      'another key',
      {},
      {key: generateKeyPairSync('rsa', {modulusLength: 2048}).privateKey},
    ],
  ])('refuses a token with %s', async (_, claims, header = {}) => {
    expect(refusal(await signIn(identity('apple', claims, header)))).toBe(
      '401 invalid_identity_token',
    );
  });

  test('takes a token once, and forgets its nonce only after it is useless', async () => {
    const body = identity('google');
    const replies = await Promise.all([signIn(body), signIn(body)]);
    expect(replies.map(reply => reply.status).sort()).toEqual([200, 401]);
    for (const minutes of [10.5, 2]) {
      backend.advance(minutes * MINUTE);
      await backend.purge();
      expect(refusal(await signIn(body))).toBe('401 invalid_identity_token');
    }
    expect(
      await backend.db.selectFrom('used_nonces').selectAll().execute(),
    ).toEqual([]);
  });

  test('says when a provider is not set up, or its keys cannot be had', async () => {
    await backend.restart({
      APPLE_CLIENT_IDS: '',
      GOOGLE_KEYS_URL: `${issuer.url}/no-keys`,
    });
    expect(refusal(await signIn(identity('apple')))).toBe('501 not_configured');
    expect(refusal(await signIn(identity('google')))).toBe('503 unavailable');
    const start = `/auth/platform/start?provider=apple&client=phone&nonceHash=${sha256('')}`;
    expect(refusal(await backend.call('GET', start))).toBe(
      '501 not_configured',
    );
  });
});

describe.each(DATABASES)('the browser flow on %s', database => {
  const backend = backendFor(database, () => issuer.env);
  const nonceHash = sha256('nonce');
  const start = query =>
    backend.call(
      'GET',
      `/auth/platform/start?${new URLSearchParams({provider: 'apple', client: 'phone', nonceHash, ...query})}`,
    );
  const locationOf = async query =>
    new URL((await start(query)).headers.get('location'));
  const stateOf = async query =>
    (await locationOf(query)).searchParams.get('state');
  const comeBack = form =>
    backend.call('POST', '/auth/platform/return', {
      body: new URLSearchParams(form),
    });

  test('sends the browser to the provider, which returns to this server', async () => {
    const location = await locationOf({redirect_uri: 'https://example.com/'});
    expect(location.href).toContain(
      `${issuer.url}/apple?response_type=code%20id_token&`,
    );
    expect(Object.fromEntries(location.searchParams)).toMatchObject({
      client_id: issuer.env.APPLE_CLIENT_IDS,
      response_mode: 'form_post',
      nonce: nonceHash,
      redirect_uri: expect.stringMatching(
        /^http:\/\/127\.0\.0\.1:\d+\/auth\/platform\/return$/,
      ),
    });
  });

  test('hands the token to the app that started, and lets no cache keep it', async () => {
    const answer = `nonceHash=${nonceHash}&amp;identityToken=a.b.c`;
    const phone = await comeBack({state: await stateOf(), id_token: 'a.b.c'});
    expect(String(phone.body)).toContain(
      `href="writerfeedback://identity?${answer}"`,
    );
    expect(phone.headers.get('cache-control')).toBe('no-store');
    const browser = await comeBack({
      state: await stateOf({client: 'browser'}),
      id_token: 'a.b.c',
    });
    expect(String(browser.body)).toContain(`data-answer="${answer}"`);
    expect(String(browser.body)).not.toContain('writerfeedback:');
  });

  test.each([
    ['user_cancelled_authorize', 'cancelled'],
    ['access_denied', 'cancelled'],
    ['"><b>', 'failed'],
  ])('reports the error %s as %s', async (error, outcome) => {
    const {body} = await comeBack({state: await stateOf(), error});
    expect(String(body)).toContain(`&amp;error=${outcome}"`);
  });

  test('refuses a bad start, a state that is not its own or is old, and markup', async () => {
    const state = await stateOf();
    const {accessToken} = await backend.register();
    const replies = [
      await start({client: 'https://example.com'}),
      await start({nonceHash: 'short'}),
      await comeBack({id_token: 'a.b.c'}),
      await comeBack({state: accessToken, id_token: 'a.b.c'}),
      await comeBack({state, id_token: '"><b>'}),
    ];
    backend.advance(HOUR);
    replies.push(await comeBack({state, id_token: 'a.b.c'}));
    expect(new Set(replies.map(refusal))).toEqual(new Set(['400 bad_request']));
  });
});
