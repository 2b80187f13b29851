import {cpSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import omit from 'lodash/omit';
import {readAgreement} from '../../src/db/agreement';
import {openDatabase} from '../../src/db/core/open';
import {readConflicts, readRevivals} from '../../src/db/sync/conflicts';
import {bytesOf, openOffline, restore} from '../backup/backups';
import backend from '../fixtures/backend_0.2.0/expected.json';
import backup from '../fixtures/backup_0.2.0/expected.json';
import stored from '../fixtures/device_0.2.0/expected.json';
import {nodeDriver} from '../support/database';
import {makeTempDir, removeDir, startServer} from '../support/server';
import {openDevice} from './device';

// The fixtures are one account as release 0.2.0 left it: a device with an unsent
// edit, that device's backup, and the backend's data folder. Never regenerate them.

const fixture = path => join(__dirname, '../fixtures', path);
const now = () => Date.parse(backend.time);
const account = {email: backend.user.email, password: backend.password};

let folder, server, driver;

beforeEach(async () => {
  folder = makeTempDir();
  for (const name of ['device_0.2.0', 'backend_0.2.0']) {
    cpSync(fixture(name), folder, {recursive: true});
  }
  driver = nodeDriver(join(folder, 'feedback.sqlite'));
  server = await startServer({
    env: {DATA_DIR: join(folder, 'data'), TOKEN_SECRET: backend.secret},
    now,
  });
});

afterEach(async () => {
  driver.close();
  await server.stop();
  removeDir(folder);
});

const openStored = async () =>
  openDevice(server, account, {db: await openDatabase(driver, {now})});

async function expectAnswers({db}) {
  const projectId = stored.rows.projects[0].id;
  expect(await db.read(tx => readAgreement(tx, {projectId}))).toMatchObject({
    cards: [
      {
        tag: {name: 'pacing'},
        fixes: [{text: 'Start with the storm'}],
        percent: 100,
        notes: 2,
      },
    ],
    works: [{tag: {name: 'voice'}, likedPercent: 50}],
    untagged: {declined: 1},
  });
  expect(await db.read(readConflicts)).toMatchObject([
    {text: 'Overwritten', current: 'The later comment'},
  ]);
  expect(await db.read(readRevivals)).toMatchObject([{name: 'Lovely voice'}]);
}

test('a device’s database from 0.2.0 opens with every row and its queue', async () => {
  const device = await openStored();
  expect(await device.dump()).toMatchObject(stored.rows);
  expect(
    await device.all('SELECT "table", rowId, op FROM syncQueue ORDER BY id'),
  ).toEqual(stored.queue);
  await expectAnswers(device);
});

test('a backend’s data from 0.2.0 opens whole, and knows its last cursor', async () => {
  const {refreshToken, user, file, pulled} = backend;
  const signedIn = server.signedIn(
    (await server.post('/auth/refresh', {refreshToken})).body,
  );
  expect(signedIn.user).toMatchObject(user);
  expect(await signedIn.pullAll()).toMatchObject(pulled);
  expect(
    await signedIn.pullAll({since: pulled.next, mark: pulled.mark}),
  ).toMatchObject({epoch: pulled.epoch, rows: []});
  expect(String((await signedIn.download(file.id)).body)).toBe(file.text);
});

test('the two carry on syncing', async () => {
  const device = await openStored();
  const added = await openDevice(server, account, {now});
  await device.sync();
  await added.sync();
  expect(await added.dump()).toMatchObject(stored.rows);
  await expectAnswers(added);
});

test('a backup from 0.2.0 restores with every row and its file', async () => {
  const device = await openOffline({now});
  await restore(device, {
    bytes: readFileSync(fixture('backup_0.2.0/backup.zip')),
  });
  for (const [table, rows] of Object.entries(backup.rows)) {
    // A restore adds the time of a row's return to its history.
    expect(await device.rows(table)).toMatchObject(
      rows.map(row => omit(row, 'history.times.deletedAt')),
    );
  }
  expect(String(await bytesOf(device, backup.file.id))).toBe(backup.file.text);
  await expectAnswers(device);
});
