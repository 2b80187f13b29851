import {Readable} from 'node:stream';
import fc from 'fast-check';
import {sql} from 'kysely';
import {LIMITS} from '../../src/rules/limits.js';
import {TABLES} from '../../src/rules/tables.js';
import {
  DATABASES,
  POSTGRES_URL,
  administer,
  backendFor,
  refusal,
} from '../support/server_cluster.js';
import {STORE_ENV} from '../support/server_receipts.js';
import {edited, newItem} from '../support/server_rows.js';
import {openRequest, startUpload} from '../support/server_socket.js';
import {startTokenIssuer} from '../support/token_issuer.js';

const JSON_TYPE = {'content-type': 'application/json'};

// Each route that takes JSON, with a body of the right shape.
const BODIES = {
  '/auth/register': {email: 'a@example.com', password: 'long enough'},
  '/auth/login': {email: 'a@example.com', password: 'long enough'},
  '/auth/refresh': {refreshToken: 'a'},
  '/auth/logout': {refreshToken: 'a'},
  '/auth/platform': {provider: 'apple', identityToken: 'a.b.c', nonce: 'a'},
  '/auth/platform/return': {state: 'a.b.c', id_token: 'a.b.c', error: 'a'},
  '/sync/push': {items: [{}]},
  '/billing/verify': {store: 'google', purchaseData: '{}', signature: 'a'},
  '/crash': {stack: 'a', appVersion: '1'},
};

const anyText = fc.oneof(
  fc.string({unit: 'binary'}),
  fc.constantFrom(
    '',
    '\u0000',
    '\ud800',
    '..',
    '%',
    '__proto__',
    'a'.repeat(5000),
  ),
);
const anyValue = fc.oneof(
  anyText,
  fc.jsonValue({maxDepth: 2}),
  fc.constant(undefined),
);
const withOneChange = object =>
  fc
    .tuple(fc.constantFrom(...Object.keys(object), 'extra'), anyValue)
    .map(([key, value]) => ({...object, [key]: value}));
const check = (...args) =>
  fc.assert(fc.asyncProperty(...args), {seed: 5, numRuns: 80});

let issuer;
beforeAll(async () => {
  issuer = await startTokenIssuer();
});
afterAll(() => issuer.stop());

describe.each(DATABASES)('bad requests on %s', database => {
  const backend = backendFor(database, () => ({...issuer.env, ...STORE_ENV}));
  let account;
  beforeEach(async () => {
    account = await backend.registerPremium();
  });

  function expectNoFailure(reply) {
    expect(reply.status).toBeLessThan(500);
    if (reply.status >= 400) {
      refusal(reply);
    }
  }

  test.each(Object.keys(BODIES))(
    '%s names what is wrong with a body',
    async path => {
      const send = async options =>
        refusal(await account.call('POST', path, options));
      const tooMuch = ' '.repeat(
        (path === '/sync/push' ? LIMITS.pushBytes : 65_536) + 1,
      );
      expect(await send({body: '{"a":', headers: JSON_TYPE})).toBe(
        '400 bad_request',
      );
      expect(await send({json: []})).toBe('400 bad_request');
      expect(await send({})).toBe('400 bad_request');
      expect(await send({body: '{}'})).toBe('415 unsupported_media_type');
      expect(await send({body: tooMuch, headers: JSON_TYPE})).toBe(
        '413 too_large',
      );
      const chunked = Readable.from([
        Buffer.from(tooMuch),
        Buffer.from(tooMuch),
      ]);
      expect(await send({body: chunked, headers: JSON_TYPE})).toBe(
        '413 too_large',
      );
    },
  );

  test('checks token, premium and size in that order, before any of the body is sent', async () => {
    const free = await backend.register();
    const push = ({accessToken}) =>
      openRequest(backend.nextUrl(), 'POST /sync/push HTTP/1.1', {
        ...JSON_TYPE,
        authorization: `Bearer ${accessToken}`,
        'content-length': LIMITS.pushBytes + 1,
      });
    const upload = owner =>
      startUpload(backend.nextUrl(), owner, 'a', LIMITS.fileBytes + 1);
    for (const send of [push, upload]) {
      const requests = await Promise.all(
        [{accessToken: 'a'}, free, account].map(send),
      );
      const replies = await Promise.all(requests.map(request => request.reply));
      expect(replies.map(refusal)).toEqual([
        '401 unauthorized',
        '402 premium_required',
        '413 too_large',
      ]);
    }
  });

  test('answers unknown routes, broken URLs and broken HTTP in the same form', async () => {
    expect(refusal(await account.call('GET', '/sync/push'))).toBe(
      '404 not_found',
    );
    expect(refusal(await backend.post('/grant-premium', {}))).toBe(
      '404 not_found',
    );
    expect(refusal(await account.download('%zz'))).toBe('400 bad_request');
    const {reply} = await openRequest(backend.nextUrl(), 'NOT HTTP');
    expect(refusal(await reply)).toBe('400 bad_request');
  });

  test('no body makes a route fail', () =>
    check(
      fc.constantFrom(...Object.keys(BODIES)).chain(path =>
        fc.tuple(
          fc.constant(path),
          fc.oneof(anyValue, {
            arbitrary: withOneChange(BODIES[path]),
            weight: 5,
          }),
        ),
      ),
      async ([path, json]) =>
        expectNoFailure(await account.call('POST', path, {json})),
    ));

  test('no URL makes a route fail', () =>
    check(
      fc.constantFrom('GET', 'PUT', 'DELETE'),
      fc.constantFrom(
        '/',
        '/files/',
        '/projects/',
        '/sync/pull?since=',
        '/sync/pull?limit=',
        '/auth/platform/start?provider=',
      ),
      anyText,
      async (method, start, rest) =>
        expectNoFailure(
          await account.call(
            method,
            start + encodeURIComponent(rest.toWellFormed()),
          ),
        ),
    ));

  test('no item holds up the next', () => {
    const items = Object.keys(TABLES).map(table => newItem(table));
    return check(
      fc.constantFrom(...items).chain(item =>
        fc.oneof(
          withOneChange(item),
          withOneChange(edited(item, 1).payload).map(payload => ({
            ...item,
            payload,
          })),
        ),
      ),
      async item => {
        const {body} = await account.push(item, newItem('tags'));
        expect(body.results[1].result).toBe('applied');
      },
    );
  });

  test('stores a crash report as its two fields and the time, and takes no other', async () => {
    const report = {stack: 'TypeError\n at save', appVersion: '1.0'};
    await backend.db.deleteFrom('crashes').execute();
    for (const extra of [
      {message: 'a'},
      {stack: ''},
      {stack: 'a'.repeat(16_001)},
    ]) {
      expect(refusal(await backend.post('/crash', {...report, ...extra}))).toBe(
        '400 bad_request',
      );
    }
    expect((await account.call('POST', '/crash', {json: report})).status).toBe(
      204,
    );
    expect(
      await backend.db.selectFrom('crashes').selectAll().execute(),
    ).toEqual([
      {
        stack: report.stack,
        app_version: '1.0',
        received_at: expect.any(Number),
      },
    ]);
  });

  test("a fault of the server's own is a 500, logged without its message", async () => {
    await sql`drop table crashes`.execute(backend.db);
    const reply = await backend.post('/crash', BODIES['/crash']);
    expect(refusal(reply)).toBe('500 internal');
    const logged = backend.logs.findLast(entry => entry.error);
    expect(logged).toMatchObject({route: '/crash', frames: expect.any(Array)});
    expect(JSON.stringify([logged, reply.body])).not.toMatch(
      /no such table|does not exist/,
    );
  });
});

(POSTGRES_URL ? describe : describe.skip)('when PostgreSQL goes away', () => {
  const backend = backendFor('PostgreSQL');

  test('the backend answers 503, and recovers', async () => {
    const {name} = backend.storage;
    const account = await backend.registerPremium();
    await administer(`alter database ${name} allow_connections false`);
    await administer(
      `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`,
    );
    expect(refusal(await backend.call('GET', '/health'))).toBe(
      '503 unavailable',
    );
    expect(refusal(await account.pull())).toBe('503 unavailable');
    await administer(`alter database ${name} allow_connections true`);
    expect((await backend.call('GET', '/health')).status).toBe(200);
    expect((await account.pull()).status).toBe(200);
  });
});
