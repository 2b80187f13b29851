import {writeDeviceValue} from '../../src/db/core/device_values';
import {deleteNotes} from '../../src/db/notes';
import {deleteProject} from '../../src/db/projects';
import {createReader} from '../../src/db/readers';
import {
  claimIfEmpty,
  countUnsent,
  handOver,
  readOwner,
} from '../../src/db/sync/ownership';
import {eraseDevice} from '../../src/sync/housekeeping';
import {
  addFile,
  addProject,
  openDevice,
  openDevices,
  serverForTests,
  syncInTurn,
} from './device';

const server = serverForTests();

const claim = (device, userId) =>
  device.db.transaction(tx => claimIfEmpty(tx, userId));

test('only a device that shows nothing goes to a user without a question', async () => {
  const device = await openDevice(server);
  const {projectId} = await addProject(device, ['One']);
  expect(await claim(device, 'first')).toBeNull();

  await device.change(tx => deleteProject(tx, projectId));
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
  for (const table of ['syncQueue', 'deviceValues', 'placements', 'taggings']) {
    expect(await device.all(`SELECT * FROM ${table}`)).toEqual([]);
  }
  expect(device.files.bytes.size).toBe(0);

  await device.sync();
  expect(await device.rows('notes')).toMatchObject([{summary: 'Sent'}]);
});
