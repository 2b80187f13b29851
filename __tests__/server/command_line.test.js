import {readdirSync, statSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import times from 'lodash/times';
import {version} from '../../package.json';
import {readConfig} from '../../server/config.js';
import {makeTempDir, removeDir, startServer} from '../support/server.js';
import {DATABASES, createStorage} from '../support/server_cluster.js';
import {runBin, spawnServer} from '../support/server_process.js';
import {newItem, pulledRows, resultsOf} from '../support/server_rows.js';
import {startUpload, until} from '../support/server_socket.js';

let DATA_DIR;
beforeEach(() => {
  DATA_DIR = makeTempDir();
});
afterEach(() => removeDir(DATA_DIR));

const run = (args, env) => runBin(args, {DATA_DIR, PORT: '0', ...env}).exited;

async function expectRefusal(running, text) {
  const {code, output} = await running;
  expect([code, output]).toEqual([1, expect.stringContaining(text)]);
  expect(output).not.toMatch(/^ +at /m);
}

test('has --version', async () =>
  expect(await run(['--version'])).toEqual({code: 0, output: `${version}\n`}));

test.each([
  [{PORT: 'eighty'}, 'PORT must be a whole number'],
  [
    {DATABASE_URL: 'postgres://localhost/unused'},
    'DATABASE_URL needs TOKEN_SECRET',
  ],
  [{TOKEN_SECRET: 'short'}, 'TOKEN_SECRET must have at least 32'],
  [{TRUST_PROXY: 'yes'}, 'TRUST_PROXY must list'],
  [{TRUST_PROXY: '0.0.0.0/0'}, 'TRUST_PROXY must list'],
  [{TRUST_PROXY: '::1/128, 192.0.2.0/33'}, 'TRUST_PROXY must list'],
  [{BILLING_LOCAL: '1', HOST: '0.0.0.0'}, 'BILLING_LOCAL gives premium away'],
  [
    {BILLING_LOCAL: '1', NODE_ENV: 'production'},
    'BILLING_LOCAL gives premium away',
  ],
  [
    {APP_STORE_TEST_ROOT: 'missing.pem'},
    'APP_STORE_TEST_ROOT must name a certificate',
  ],
  [{PLAY_LICENSE_KEY: 'abc'}, 'PLAY_LICENSE_KEY must be the base64 key'],
  [{APPLE_KEYS_URL: 'http://keys.invalid'}, 'APPLE_KEYS_URL must use https'],
])('will not start with %j', (env, text) =>
  expect(() => readConfig(env)).toThrow(text),
);

test('says that the port is taken', async () => {
  const first = await startServer();
  const PORT = new URL(first.url).port;
  await expect(
    startServer({env: {DATA_DIR, PORT}}).finally(first.stop),
  ).rejects.toThrow(`Port ${PORT} is taken`);
});

test('says what is wrong with the data folder', async () => {
  await expectRefusal(run(['after-restore']), 'There is no database in');
  const file = join(DATA_DIR, 'backend.sqlite');
  writeFileSync(file, 'not a database'.repeat(100));
  await expect(startServer({env: {DATA_DIR}})).rejects.toThrow(
    `Cannot open the database at ${file}`,
  );
  await expectRefusal(run([], {DATA_DIR: file}), file);
});

test('leaves alone a database from a newer release', async () => {
  const server = await startServer({env: {DATA_DIR}});
  await server.db
    .insertInto('kysely_migration')
    .values({name: '999_later', timestamp: '2100'})
    .execute();
  await server.stop();
  await expect(startServer({env: {DATA_DIR}})).rejects.toThrow(
    'a newer release has upgraded it',
  );
});

test('keeps its secret over a restart, in a private per-user folder', async () => {
  const env = {HOME: DATA_DIR, BILLING_LOCAL: ''};
  const first = await spawnServer(env, ['--billing-local']);
  const account = await first.registerPremium();
  const [, folder] = (await first.stop()).output.match(
    /keeps its data in (.*)/,
  );
  const second = await spawnServer(env, ['--billing-local']);
  const {status} = await second.signedIn(account).pull().finally(second.stop);
  expect(status).toBe(200);
  expect(folder.startsWith(DATA_DIR)).toBe(true);
  expect(statSync(folder).mode.toString(8)).toMatch(/700$/);
});

test('logs requests without their content, and finishes an upload before it stops', async () => {
  const server = await spawnServer({DATA_DIR});
  const account = await server.registerPremium({
    email: 'private@example.com',
    password: 'private words',
  });
  const file = newItem('files', {name: 'private.txt'});
  await account.push(
    file,
    newItem('notes', {summary: 'private', private: true}),
  );
  await account.pull({since: 'private'});
  await account.call('GET', '/private?private');
  await account.call('GET', '/private%zz');
  await server.call('POST', '/auth/login', {
    body: 'private',
    headers: {'content-type': 'application/json'},
  });

  const upload = await startUpload(server.url, account, file.rowId, 5);
  await until(() => readdirSync(join(DATA_DIR, 'files/incoming')).length > 0);
  const stopped = server.stop();
  await until(() =>
    server.call('GET', '/health').then(
      () => false,
      () => true,
    ),
  );
  upload.socket.write('hello');
  expect((await upload.reply).status).toBe(200);

  const {code, output} = await stopped;
  expect(code).toBe(0);
  expect(output).toContain('"method":"GET","route":"/sync/pull","status":400');
  for (const secret of [
    'private',
    account.accessToken,
    account.refreshToken,
    file.rowId,
  ]) {
    expect(output.replace(DATA_DIR, '')).not.toContain(secret);
  }
});

test.each(DATABASES)(
  'loses no acknowledged row when killed in mid-push, on %s',
  async database => {
    const storage = await createStorage(database);
    const acknowledged = [];
    let server = await spawnServer(storage.env);
    try {
      const signIn = await server.registerPremium();
      for (let kills = 1; kills <= 2; kills++) {
        const account = server.signedIn(signIn);
        const pushers = Promise.allSettled(
          times(4, async () => {
            for (;;) {
              const items = times(50, () => newItem('notes'));
              resultsOf(await account.push(...items));
              acknowledged.push(...items.map(item => item.rowId));
            }
          }),
        );
        await until(() => acknowledged.length > kills * 300);
        await server.stop('SIGKILL');
        await pushers;
        server = await spawnServer(storage.env);
      }
      const stored = new Set(
        (await pulledRows(server.signedIn(signIn), 'notes')).map(row => row.id),
      );
      expect(acknowledged.filter(id => !stored.has(id))).toEqual([]);
      expect(stored.size % 50).toBe(0);
    } finally {
      await server.stop();
      await storage.remove();
    }
  },
);
