import {cpSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {openDatabase} from '../../src/db/core/open';
import {readReaders} from '../../src/db/readers';
import {readRecentlyDeleted} from '../../src/db/recently_deleted';
import {readConflicts, readNamesakeMerges} from '../../src/db/sync/conflicts';
import {bytesOf, openOffline, restore} from '../backup/backups';
import {nodeDriver} from '../support/database';
import {readFixesOf} from '../support/fixes';
import {makeTempDir, removeDir, startServer} from '../support/server';
import {openDevice, syncInTurn} from './device';
import {cardsSeen, notesSeen} from './seen';

// Each fixture is one account as that release left it, with merges, deletions
// and fixes: a device with unsent changes, its backup, and the backend's data
// folder. `expected.json` has what the release showed. Never regenerate them.

describe.each(['0.2.0', '0.3.0'])('what release %s stored', release => {
  const fixture = join(__dirname, `../fixtures/merged_${release}`);
  const expected = JSON.parse(readFileSync(join(fixture, 'expected.json')));
  const {account, projectId, fileId} = expected;
  const now = () => Date.parse(expected.time) + 1000;

  async function expectSeen(device, {notes, cards}) {
    const read = (reader, args) =>
      device.db.read(tx => reader(tx, {projectId, ...args}));
    expect(await notesSeen(device)).toEqual(notes);
    expect(await cardsSeen(device, projectId)).toEqual(cards);
    expect((await read(readFixesOf, {tag: 'pacing'}))[0].text).toBe(
      'Cut the ferry\n\nStart later',
    );
    expect(await read(readReaders)).toContainEqual(
      expect.objectContaining({name: 'Reader B', email: 'b@example.com'}),
    );
    expect(await read(readConflicts)).toMatchObject([{text: 'Overwritten'}]);
    expect(String(await bytesOf(device, fileId))).toBe('hello');
  }

  test('opens on the device and on the backend, and the two carry on', async () => {
    const folder = makeTempDir();
    cpSync(fixture, folder, {recursive: true});
    const driver = nodeDriver(join(folder, 'feedback.sqlite'));
    const server = await startServer({
      env: {DATA_DIR: join(folder, 'data'), TOKEN_SECRET: expected.secret},
      now,
    });
    try {
      const db = await openDatabase(driver, {now});
      const device = await openDevice(server, account, {db});
      const added = await openDevice(server, account, {now});
      await added.sync();
      await expectSeen(added, expected.backend);
      await expectSeen(device, expected.device);

      await syncInTurn(device, added);
      await expectSeen(added, expected.device);
      expect(await added.dump()).toEqual(await device.dump());

      // Each side has an "Epilogue", and 0.2.0's merges cannot be taken back.
      const isOld = release === '0.2.0';
      expect(await added.db.read(readNamesakeMerges)).toHaveLength(
        isOld ? 0 : 1,
      );
      expect(
        (await added.db.read(readRecentlyDeleted)).flatMap(
          ({table, entries}) =>
            table === 'merges' && !isOld
              ? []
              : entries.map(entry => entry.name),
        ),
      ).toEqual(['Reader D', 'A4', 'Reader C', '6', 'typo']);
    } finally {
      driver.close();
      await server.stop();
      removeDir(folder);
    }
  });

  test('restores from its backup', async () => {
    const device = await openOffline({now});
    await restore(device, {bytes: readFileSync(join(fixture, 'backup.zip'))});
    await expectSeen(device, expected.device);
  });
});
