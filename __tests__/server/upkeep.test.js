import {
  chmodSync,
  mkdirSync,
  readdirSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import {join} from 'node:path';
import Database from 'better-sqlite3';
import {sql} from 'kysely';
import times from 'lodash/times';
import {MIGRATIONS} from '../../server/db/migrations.js';
import {DAY} from '../../server/time.js';
import {makeTempDir, removeDir, startServer} from '../support/server.js';
import {
  DATABASES,
  administer,
  backendFor,
  refusal,
} from '../support/server_cluster.js';

describe.each(DATABASES)('upkeep on %s', database => {
  const backend = backendFor(database);
  const health = () => backend.call('GET', '/health');

  async function setReadOnly(isOn) {
    const {name} = backend.storage;
    if (name) {
      await administer(
        `alter database ${name} set default_transaction_read_only = ${isOn}`,
      );
      await administer(
        `select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = '${name}'`,
      );
    } else {
      await sql.raw(`pragma query_only = ${isOn}`).execute(backend.db);
    }
  }

  test('/health fails while the database can only be read', async () => {
    const account = await backend.registerPremium();
    await setReadOnly(true);
    expect(refusal(await health())).toBe('503 unavailable');
    expect(refusal(await account.buy('premium'))).toBe('503 unavailable');
    expect((await account.pull()).status).toBe(200);
    await setReadOnly(false);
    expect((await health()).status).toBe(200);
  });

  test('/health fails while no file can be written, and leaves none', async () => {
    const incoming = join(backend.dataDir, 'files/incoming');
    removeDir(incoming);
    expect(refusal(await health())).toBe('503 unavailable');
    expect(backend.logs).toContainEqual(
      expect.objectContaining({route: '/health', code: 'ENOENT'}),
    );
    mkdirSync(incoming);
    const replies = await Promise.all(times(5, health));
    expect(replies.map(reply => reply.status)).toEqual(times(5, () => 200));
    expect(readdirSync(incoming)).toEqual([]);
  });

  test('the purge drops crash reports after 90 days', async () => {
    await backend.post('/crash', {stack: 'older', appVersion: '1'});
    backend.advance(2 * DAY);
    await backend.post('/crash', {stack: 'newer', appVersion: '1'});
    backend.advance(89 * DAY);
    await backend.purge();
    expect(
      await backend.db.selectFrom('crashes').select('stack').execute(),
    ).toEqual([{stack: 'newer'}]);
  });
});

describe('a data folder that already exists', () => {
  const ENTRIES = [
    'backend.sqlite',
    'backend.sqlite-shm',
    'backend.sqlite-wal',
    'files',
    'secret',
  ];
  let DATA_DIR;
  const pathOf = name => join(DATA_DIR, name);
  const openEntries = () =>
    readdirSync(DATA_DIR).filter(
      name => !statSync(pathOf(name)).mode.toString(8).endsWith('00'),
    );

  async function whileRunning(check) {
    const server = await startServer({env: {DATA_DIR}});
    await server.register().then(check).finally(server.stop);
  }

  beforeEach(() => {
    DATA_DIR = makeTempDir();
    chmodSync(DATA_DIR, 0o755);
  });
  afterEach(() => removeDir(DATA_DIR));

  test('gets entries that no other user can read', () =>
    whileRunning(() => {
      expect(readdirSync(DATA_DIR)).toEqual(ENTRIES);
      expect(openEntries()).toEqual([]);
    }));

  test("has the backend's open entries closed, and nothing else", async () => {
    let reader;
    // A second connection keeps the log on disk, as a killed backend does.
    await whileRunning(() => {
      reader = new Database(pathOf('backend.sqlite'));
      reader.prepare('select 1 from users').get();
    });
    writeFileSync(pathOf('other.txt'), '');
    [...ENTRIES, 'other.txt'].forEach(name => chmodSync(pathOf(name), 0o755));

    await whileRunning(() => expect(openEntries()).toEqual(['other.txt']));
    reader.close();
    expect(statSync(DATA_DIR).mode.toString(8)).toMatch(/755$/);
  });

  test('keeps nothing of a migration that fails', async () => {
    const first = Object.values(MIGRATIONS)[0];
    jest.spyOn(first, 'up').mockImplementationOnce(async db => {
      await sql`create table users (id text)`.execute(db);
      throw new Error('the disk is full');
    });
    await expect(startServer({env: {DATA_DIR}})).rejects.toThrow(
      'disk is full',
    );
    first.up.mockRestore();
    await whileRunning(({user}) => expect(user.hasPassword).toBe(true));
  });
});
