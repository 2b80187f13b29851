import {deleteRows} from '../../src/db/core/write';
import {deleteNotes} from '../../src/db/notes';
import {deleteProject} from '../../src/db/projects';
import {tidyAtLaunch} from '../../src/sync/housekeeping';
import {
  addFile,
  addProject,
  openDevice,
  serverForTests,
  syncInTurn,
} from './device';

const DAY_MS = 86_400_000;
let daysLater = 0;
const now = () => Date.now() + daysLater * DAY_MS;
const server = serverForTests({now});

beforeEach(() => {
  daysLater = 0;
});

const launchAfter = (days, device) => {
  daysLater = days;
  return tidyAtLaunch(device, {isSyncOn: false});
};

async function everythingStored(device) {
  const tables = await device.all(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  const rows = tables.map(({name}) => device.all(`SELECT * FROM ${name}`));
  return JSON.stringify(await Promise.all(rows));
}

async function withDeletedProject(account) {
  const device = await openDevice(server, account, {now});
  const gone = await addProject(
    device,
    [{summary: 'Secret', tags: ['secret']}],
    {
      title: 'Secret',
    },
  );
  const child = await addProject(device, ['Secret too'], {
    title: 'Secret part',
    parentId: gone.projectId,
  });
  await addFile(device, child.projectId, 'Secret bytes');
  const kept = await addProject(device, ['Stays', 'Secret as well']);
  const keptFile = await addFile(device, kept.projectId, 'Stays');
  if (account) {
    await device.sync();
  }
  await device.change(async tx => {
    await deleteProject(tx, gone.projectId);
    await deleteNotes(tx, [kept.noteIds[1]]);
  });
  return {device, keptFile, ...gone};
}

test('with sync off, deleted rows lose their text and bytes after 30 days', async () => {
  const {device, keptFile} = await withDeletedProject();
  const before = await everythingStored(device);
  const times = () => device.all('SELECT id, updatedAt FROM notes');
  const queue = () => device.all('SELECT id, rowId FROM syncQueue');
  const [timesBefore, queueBefore] = [await times(), await queue()];

  await launchAfter(29, device);
  expect(await everythingStored(device)).toBe(before);
  expect(device.files.bytes.size).toBe(2);

  await launchAfter(31, device);
  const after = await everythingStored(device);
  expect(after).not.toMatch(/secret/i);
  expect(after).toMatch(/Stays/);
  expect([...device.files.bytes.keys()]).toEqual([keptFile]);
  expect(await times()).toEqual(timesBefore);
  expect(await queue()).toEqual(queueBefore);
});

test('stripped queue items are accepted by the backend', async () => {
  const {device} = await withDeletedProject();
  await launchAfter(31, device);
  await device.signIn(await server.registerPremium());
  await device.sync();
  expect(await device.status()).toMatchObject({pending: 0, failed: 0});
});

test('a project that another device brought back returns whole', async () => {
  const account = await server.registerPremium();
  const {device, projectId} = await withDeletedProject(account);
  const other = await openDevice(server, account, {now});
  await syncInTurn(device, other);
  await other.edit('projects', projectId, {deletedAt: null});
  await other.sync();

  await launchAfter(31, device);
  await device.sync();
  expect(await device.dump()).toEqual(await other.dump());
});

test('bytes that no row owns go at once; a deleted file’s stay for Undo', async () => {
  const device = await openDevice(server, null, {now});
  const {projectId} = await addProject(device);
  const id = await addFile(device, projectId, 'Dear writer');
  await device.change(tx => deleteRows(tx, 'files', [id]));
  device.files.bytes.set('left by a crash.pdf', Buffer.from('x'));
  await launchAfter(1, device);
  expect([...device.files.bytes.keys()]).toEqual([id]);
});
