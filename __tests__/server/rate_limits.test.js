import times from 'lodash/times';
import {HOUR, MINUTE} from '../../server/time.js';
import {PASSWORD} from '../support/server_client.js';
import {DATABASES, backendFor, refusal} from '../support/server_cluster.js';

const DEFAULT_LIMITS = {LOGIN_LIMIT: '', HOURLY_LIMIT: ''};
const REPORT = {stack: 'TypeError', appVersion: '1'};
const countOf = (status, replies) =>
  replies.filter(reply => reply.status === status).length;
const from = address => ({headers: {'x-forwarded-for': address}});

describe.each(DATABASES)('rate limits on %s', database => {
  const backend = backendFor(database, () => DEFAULT_LIMITS);
  const logIn = (email, password = PASSWORD) =>
    backend.post('/auth/login', {email, password});
  afterEach(() => backend.db.deleteFrom('rate_counters').execute());

  test('allows ten failed logins for an address in 15 minutes, however fast', async () => {
    const [{email}, other] = [
      await backend.register(),
      await backend.register(),
    ];
    const guesses = await Promise.all(
      times(25, index =>
        logIn(index % 2 ? email : ` ${email.toUpperCase()}`, 'wrong'),
      ),
    );
    expect([countOf(401, guesses), countOf(429, guesses)]).toEqual([10, 15]);
    expect((await logIn(other.email)).status).toBe(200);

    backend.advance(10 * MINUTE);
    const blocked = await logIn(email);
    expect(refusal(blocked)).toBe('429 rate_limited');
    const wait = Number(blocked.headers.get('retry-after'));
    expect(wait).toBeLessThanOrEqual(300);
    backend.advance(wait * 1000);
    expect((await logIn(email)).status).toBe(200);
  });

  test('allows a client 30 failed logins, whichever addresses it tries', async () => {
    const {email} = await backend.register();
    const guesses = await Promise.all(
      times(40, index => logIn(`writer${index}@example.com`, 'wrong')),
    );
    expect([countOf(401, guesses), countOf(429, guesses)]).toEqual([30, 10]);
    expect(refusal(await logIn(email))).toBe('429 rate_limited');
    backend.advance(15 * MINUTE);
    expect((await logIn(email)).status).toBe(200);
  });

  test('does not lock out a network for one address that keeps trying', async () => {
    const {email} = await backend.register();
    for (let round = 0; round < 40; round++) {
      await logIn('forgetful@example.com', 'wrong');
    }
    expect((await logIn(email)).status).toBe(200);
  });

  test('does not count a login that succeeds', async () => {
    const {email} = await backend.register();
    for (let round = 0; round < 35; round++) {
      expect((await logIn(email)).status).toBe(200);
    }
  });

  test('allows 30 an hour on each open route, whatever a client claims to be', async () => {
    for (const path of ['/auth/register', '/auth/platform', '/crash']) {
      const replies = await Promise.all(
        times(33, index => backend.post(path, {}, from(`192.0.2.${index}`))),
      );
      expect([countOf(400, replies), countOf(429, replies)]).toEqual([30, 3]);
    }
    backend.advance(HOUR);
    await backend.purge();
    expect(
      await backend.db.selectFrom('rate_counters').selectAll().execute(),
    ).toEqual([]);
    expect((await backend.post('/crash', REPORT)).status).toBe(204);
  });

  test('tells clients apart behind a trusted proxy, and stores no address', async () => {
    await backend.restart({
      TRUST_PROXY: 'loopback, 198.51.100.1, 198.51.100.0/32, 2001:db8:1::/48',
      HOURLY_LIMIT: '1',
    });
    const statuses = [];
    for (const address of [
      '192.0.2.1',
      '192.0.2.2',
      '192.0.2.9, 192.0.2.1',
      '2001:db8::1',
      '2001:db8::2',
    ]) {
      statuses.push(
        (await backend.post('/crash', REPORT, from(address))).status,
      );
    }
    expect(statuses).toEqual([204, 204, 429, 204, 429]);
    const counters = await backend.db
      .selectFrom('rate_counters')
      .selectAll()
      .execute();
    expect(JSON.stringify(counters)).not.toContain('192.0.2');
  });
});
