import {execFile, spawnSync} from 'node:child_process';
import {
  existsSync,
  readFileSync,
  readdirSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import {join} from 'node:path';
import {promisify} from 'node:util';
import Database from 'better-sqlite3';
import {backUp} from '../../server/backup.js';
import {readConfig} from '../../server/config.js';
import {makeTempDir, removeDir, startServer} from '../support/server.js';
import {DATABASES, createStorage} from '../support/server_cluster.js';
import {BIN, runBin} from '../support/server_process.js';
import {newItem, pulledRows} from '../support/server_rows.js';

const MANUAL = readFileSync(join(__dirname, '../../docs/backend.md'), 'utf8');
const [SECTION] = MANUAL.match(/^## Backup and restore$.*?^## /ms);
const [BACK_UP, RESTORE_SQLITE, RESTORE_POSTGRES] = SECTION.match(
  /(?<=```sh\n).*?(?=```)/gs,
);
const RESTORE = {SQLite: RESTORE_SQLITE, PostgreSQL: RESTORE_POSTGRES};

const hasPgDump = !spawnSync('pg_dump', ['--version']).error;

// As the manual says for a checkout, `node server/bin.js` stands for the package.
const runFromManual = (commands, env) =>
  promisify(execFile)(
    'sh',
    ['-c', commands.replace('npx writer-feedback-organizer', 'node "$BIN"')],
    {env: {PATH: process.env.PATH, BIN, ...env}},
  );

let scratch;
let cleanUps;
beforeEach(() => {
  scratch = makeTempDir();
  cleanUps = [() => removeDir(scratch)];
});
afterEach(async () => {
  for (const cleanUp of cleanUps) {
    await cleanUp();
  }
});

async function newStorage(database) {
  const storage = await createStorage(database);
  cleanUps.unshift(storage.remove);
  return storage.env;
}

async function start(env) {
  const server = await startServer({env});
  cleanUps.unshift(server.stop);
  return server;
}

test.each(DATABASES.filter(name => name === 'SQLite' || hasPgDump))(
  "the manual's commands back up a running backend and restore it, on %s",
  async database => {
    const env = await newStorage(database);
    const server = await start(env);
    const account = await server.registerPremium();
    const [file, note] = [newItem('files'), newItem('notes')];
    await account.push(file, note);
    await account.upload(file.rowId, 'hello');
    writeFileSync(join(env.DATA_DIR, 'files/incoming/half'), 'hel');

    const BACKUP = join(scratch, 'my backups', 'monday');
    await runFromManual(BACK_UP, {...env, BACKUP});
    expect(statSync(BACKUP).mode.toString(8)).toMatch(/700$/);
    expect(readdirSync(join(BACKUP, 'files'))).toEqual([account.user.id]);

    await account.push(newItem('notes'));
    const {epoch, next, mark} = await account.pullAll();
    await server.stop();
    await expect(
      runFromManual(RESTORE[database], {...env, BACKUP}),
    ).rejects.toThrow('exists');

    const newEnv = {
      ...(await newStorage(database)),
      DATA_DIR: join(scratch, 'restored data'),
    };
    await runFromManual(RESTORE[database], {...newEnv, BACKUP});
    const restored = await start(newEnv);
    const {refreshToken} = account;
    const device = restored.signedIn(
      (await restored.post('/auth/refresh', {refreshToken})).body,
    );
    expect(await pulledRows(device, 'notes')).toEqual([note.payload]);
    expect(String((await device.download(file.rowId)).body)).toBe('hello');
    const noticed = await device.pullAll({since: next, mark, epoch});
    expect(noticed.epoch).toEqual(expect.any(String));
    expect(noticed.epoch).not.toBe(epoch);
  },
);

describe('the backup command', () => {
  let env;
  const backUpMonday = changes =>
    backUp(readConfig({...env, ...changes}), join(scratch, 'monday'));

  beforeEach(async () => {
    env = await newStorage('SQLite');
    await (await start(env)).stop();
  });

  test('runs no migration, and never writes over a folder', async () => {
    const file = join(env.DATA_DIR, 'backend.sqlite');
    new Database(file).exec('delete from kysely_migration').close();
    const before = readFileSync(file);
    await backUpMonday();
    expect(readFileSync(file).equals(before)).toBe(true);
    expect(existsSync(join(scratch, 'monday/backend.sqlite'))).toBe(true);
    await expect(backUpMonday()).rejects.toThrow('already exists');
  });

  test('leaves nothing behind when it fails, and says why', async () => {
    const postgres = {
      DATABASE_URL: 'postgres://writer:hidden@localhost/unused',
      TOKEN_SECRET: 's'.repeat(32),
      PATH: scratch,
    };
    expect(
      await runBin(['backup', join(scratch, 'monday')], {...env, ...postgres})
        .exited,
    ).toEqual({
      code: 1,
      output: 'No backup was made: pg_dump could not be run.\n',
    });
    await expect(backUpMonday({DATA_DIR: scratch})).rejects.toThrow(
      'Set DATA_DIR',
    );
    writeFileSync(join(env.DATA_DIR, 'backend.sqlite'), 'damaged'.repeat(100));
    await expect(backUpMonday()).rejects.toThrow('not a database');
    expect(readdirSync(scratch)).toEqual([]);
  });
});
