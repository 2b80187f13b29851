import {writeDeviceValue} from '../../src/db/core/device_values';
import {deleteNotes} from '../../src/db/notes';
import {deleteProject} from '../../src/db/projects';
import {createReader} from '../../src/db/readers';
import {
  claimIfEmpty,
  countUnsent,
  disown,
  handOver,
  hasDeletedWork,
  readOwner,
} from '../../src/db/sync/ownership';
import {purgeDeletedRows} from '../../src/db/sync/purge';
import {readSyncProgress} from '../../src/db/sync/status';
import {eraseDevice} from '../../src/sync/housekeeping';
import {codedError} from '../../src/utils/errors';
import {
  addFile,
  addProject,
  openDevice,
  openDevices,
  plainNetwork,
  serverForTests,
  syncInTurn,
} from './device';

const server = serverForTests();

const claim = (device, userId) =>
  device.db.transaction(tx => claimIfEmpty(tx, userId));

test('only a device without work goes to a user without a question', async () => {
  const device = await openDevice(server);
  const {projectId} = await addProject(device, ['One']);
  expect(await claim(device, 'first')).toBeNull();

  // It can still be restored from Recently deleted.
  await device.change(tx => deleteProject(tx, projectId));
  expect(await claim(device, 'first')).toBeNull();

  await device.db.transaction(tx =>
    purgeDeletedRows({...tx, now: () => Date.now() + 31 * 86_400_000}),
  );
  expect(await claim(device, 'first')).toBe('first');
  expect(await device.status()).toMatchObject({pending: 0});

  await device.change(tx => createReader(tx, {name: 'Reader A'}));
  expect(await claim(device, 'second')).toBe('first');
});

test('the owner’s unsent deletes survive signing in again', async () => {
  const device = await openDevice(server);
  await claim(device, 'first');
  const {projectId} = await addProject(device);
  await device.change(tx => deleteProject(tx, projectId));
  await claim(device, 'first');
  expect((await device.status()).pending).toBeGreaterThan(0);
});

test('Upload gives another account what shows, files too, and nothing deleted', async () => {
  const [device] = await openDevices(server, 1);
  const kept = await addProject(device, ['Stays', 'Secret']);
  const fileId = await addFile(device, kept.projectId, 'Dear writer');
  const gone = await addProject(device, ['Secret'], {title: 'Secret'});
  await addProject(device, ['Secret'], {parentId: gone.projectId});
  await device.sync();
  await device.change(async tx => {
    await deleteNotes(tx, [kept.noteIds[1]]);
    await deleteProject(tx, gone.projectId);
  });

  const account = await server.registerPremium();
  await device.signIn(account);
  await device.db.transaction(tx => handOver(tx, account.user.id));
  expect(await device.db.read(readOwner)).toBe(account.user.id);
  const other = await openDevice(server, account);
  await syncInTurn(device, other);

  const {rows} = await account.pullAll();
  expect(rows.map(row => row.table).sort()).toEqual([
    'files',
    'notes',
    'projects',
    'sessions',
  ]);
  expect(JSON.stringify(rows)).not.toMatch(/Secret/);
  expect(await other.fetchFile(fileId)).toBe(fileId);
});

test('Erase can name what was never sent, and leaves nothing', async () => {
  const [device] = await openDevices(server, 1);
  await addProject(device, ['Sent']);
  await device.sync();
  const {projectId} = await addProject(device, ['One', 'Two']);
  await addFile(device, projectId, 'Dear writer');
  await device.db.read(tx => writeDeviceValue(tx, 'unsaved:note', {}));
  expect(await device.db.read(countUnsent)).toEqual({
    projects: 1,
    notes: 2,
    readers: 0,
    files: 1,
    forms: 1,
    changes: 1,
  });

  await eraseDevice(device, null);
  expect(Object.values(await device.dump()).flat()).toEqual([]);
  for (const {name} of await device.all(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*'",
  )) {
    expect([name, await device.all(`SELECT * FROM ${name}`)]).toEqual([
      name,
      [],
    ]);
  }
  expect(device.files.bytes.size).toBe(0);

  await device.sync();
  expect(await device.rows('notes')).toMatchObject([{summary: 'Sent'}]);
});

test('deleting the account leaves what can be restored', async () => {
  const [device] = await openDevices(server, 1);
  const {noteIds} = await addProject(device, ['One']);
  await device.change(tx => deleteNotes(tx, noteIds));
  await device.db.transaction(disown);
  expect(await device.db.read(hasDeletedWork)).toBe(true);
  expect(await device.rows('notes')).toMatchObject([{summary: 'One'}]);
});

test('a pull that is cut short is known to be a part until it ends', async () => {
  const [a, b] = await openDevices(server, 2);
  await addProject(a, ['One', 'Two', 'Three']);
  await a.sync();
  const progress = () => b.db.read(readSyncProgress);
  expect(await progress()).toMatchObject({hasPulled: false});

  b.network = (request, deliver) =>
    request.params.since
      ? Promise.reject(codedError('unavailable'))
      : deliver({...request, params: {...request.params, limit: 2}});
  await expect(b.sync()).rejects.toMatchObject({code: 'unavailable'});
  expect(await progress()).toMatchObject({isMidPull: true});

  b.network = plainNetwork;
  await b.sync();
  expect(await progress()).toMatchObject({hasPulled: true, isMidPull: false});
});
