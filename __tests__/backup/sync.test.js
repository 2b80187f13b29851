import {IS_LIVE} from '../../src/db/core/aliases';
import {deleteNotes} from '../../src/db/notes';
import {deleteProject, readProjects} from '../../src/db/projects';
import {createReader, mergeReaders} from '../../src/db/readers';
import {untagNotes} from '../../src/db/tags';
import {startServer} from '../support/server';
import {addFile, addProject, openDevice, syncInTurn} from '../sync/device';
import {backUp, bytesOf, restore} from './backups';

const DAY_MS = 24 * 60 * 60 * 1000;

let server, account, first, ahead, novel;
const now = () => Date.now() + ahead;
const open = () => openDevice(server, account, {now});

beforeEach(async () => {
  ahead = 0;
  server = await startServer({now});
  account = await server.registerPremium();
  first = await open();
  const {projectId, noteIds} = await addProject(first, [
    {summary: 'Too slow', tags: ['pacing']},
    {summary: 'Too fast', tags: ['pacing']},
  ]);
  const readerIds = await first.change(async tx => [
    await createReader(tx, {name: 'Reader A'}),
    await createReader(tx, {name: 'Reader B'}),
  ]);
  const fileId = await addFile(first, projectId, 'A letter');
  await first.sync();
  novel = {projectId, noteIds, readerIds, fileId, backup: await backUp(first)};
});

afterEach(() => server.stop());

async function purgeAfterAMonth() {
  ahead += 31 * DAY_MS;
  await server.purge();
  await first.signIn(account);
}

// What a new device gets from the account.
async function expectInAccount(restorer, {tagged, readers}) {
  const fresh = await open();
  await syncInTurn(restorer, first, restorer, fresh);
  for (const device of [restorer, first, fresh]) {
    expect(await device.db.read(readProjects)).toMatchObject([
      {notes: 2, files: 1},
    ]);
    expect(
      await device.all(
        `SELECT (SELECT count(*) FROM taggings WHERE tag = 'pacing') AS tagged,
          (SELECT count(*) FROM readers WHERE ${IS_LIVE}) AS readers,
          (SELECT count(*) FROM syncQueue) AS unsent,
          (SELECT count(*) FROM conflicts) AS conflicts`,
      ),
    ).toEqual([{tagged, readers, unsent: 0, conflicts: 0}]);
  }
  expect(String(await bytesOf(fresh, novel.fileId))).toBe('A letter');
}

test('a restore into another account reaches it, files included', async () => {
  account = await server.registerPremium();
  first = await open();
  await first.sync();
  await restore(first, novel.backup);
  await expectInAccount(first, {tagged: 2, readers: 2});
});

const RESTORERS = {
  'the device that deleted it': async () => first,
  'a device that has pulled the deletion': async () => {
    const device = await open();
    await device.sync();
    return device;
  },
  'a device that has pulled nothing': open,
};

describe.each([
  ['deleted', () => {}],
  ['purged', purgeAfterAMonth],
])('a %s project', (_, passTime) => {
  test.each(Object.keys(RESTORERS))(
    'comes back from %s, with no merge or untagging undone',
    async kind => {
      const {projectId, noteIds, readerIds} = novel;
      await first.change(async tx => {
        await untagNotes(tx, [noteIds[0]], 'pacing');
        await deleteNotes(tx, [noteIds[1]]);
        await mergeReaders(tx, ...readerIds);
        await deleteProject(tx, projectId);
      });
      await first.sync();
      await passTime();
      await first.sync();
      const restorer = await RESTORERS[kind]();
      await restore(restorer, novel.backup);
      await expectInAccount(restorer, {tagged: 1, readers: 1});
    },
  );
});
