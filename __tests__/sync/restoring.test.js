import {deleteFeedback} from '../../src/db/feedback';
import {deleteProject} from '../../src/db/projects';
import {readRecentlyDeleted, restoreEntry} from '../../src/db/recently_deleted';
import {readConflicts} from '../../src/db/sync/conflicts';
import {backUp, restore} from '../backup/backups';
import {serverWithCalendar} from './calendar';
import {
  addFile,
  addNotes,
  addProject,
  openDevice,
  openDevices,
  shownNotes,
  syncInTurn,
} from './device';

const {server, now, passDays} = serverWithCalendar();

async function share() {
  const devices = await openDevices(server, 2, {now});
  const [a, b] = devices;
  const {projectId, noteIds} = await addProject(a, [
    {summary: 'One', tags: ['pacing']},
  ]);
  const sessionId = await addNotes(a, projectId, ['Two']);
  const fileId = await addFile(a, projectId, 'Dear writer');
  await syncInTurn(a, b);
  const newDevice = () => openDevice(server, devices.account, {now});

  async function expectEverywhere(summaries) {
    const fresh = await newDevice();
    await syncInTurn(a, b, a);
    await server.purge();
    await syncInTurn(a, b, fresh);
    expect(await shownNotes(fresh)).toEqual(summaries);
    expect(
      await fresh.all("SELECT tag FROM taggings WHERE tag = 'pacing'"),
    ).toHaveLength(1);
    expect(await fresh.fetchFile(fileId)).toBe(fileId);
    expect(await fresh.db.read(readConflicts)).toEqual([]);
    expect([await a.dump(), await b.dump()]).toEqual(
      Array(2).fill(await fresh.dump()),
    );
  }
  const deletions = {
    project: tx => deleteProject(tx, projectId),
    feedback: tx => deleteFeedback(tx, sessionId),
  };
  return {a, b, noteIds, deletions, newDevice, expectEverywhere};
}

async function purge() {
  passDays(31);
  await server.purge();
}

test.each(['project', 'feedback'])(
  'a %s returns from Recently deleted although the backend purges it first',
  async kind => {
    const {a, b, deletions, expectEverywhere} = await share();
    await b.change(deletions[kind]);
    await syncInTurn(b, a);
    passDays(1);
    await a.change(async tx =>
      restoreEntry(
        tx,
        (await readRecentlyDeleted(tx)).flatMap(group => group.entries)[0],
      ),
    );
    await purge();
    await b.sync();
    await expectEverywhere(['One', 'Two']);
  },
);

describe.each([
  ['deleted', () => passDays(1)],
  ['purged', purge],
])('a %s feedback returns from a backup', (_, wait) => {
  test.each([
    ['has synced', true],
    ['has yet to sync', false],
  ])('on a device that %s', async (_name, hasSynced) => {
    const {a, deletions, newDevice, expectEverywhere} = await share();
    const backup = await backUp(a);
    await a.change(deletions.feedback);
    await a.sync();
    await wait();
    const added = await newDevice();
    await syncInTurn(...(hasSynced ? [added] : []));
    await restore(added, backup);
    await added.sync();
    await expectEverywhere(['One', 'Two']);
  });
});

test('an old backup on a new device overwrites no later edit', async () => {
  const {a, noteIds, newDevice, expectEverywhere} = await share();
  const backup = await backUp(a);
  await a.edit('notes', noteIds[0], {summary: 'Reworded'});
  await a.sync();
  passDays(1);
  const added = await newDevice();
  await restore(added, backup);
  await added.sync();
  await expectEverywhere(['Reworded', 'Two']);
});
