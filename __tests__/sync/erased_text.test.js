import {randomUUID} from 'node:crypto';
import {join} from 'node:path';
import {unzipSync} from 'fflate';
import {openDatabase} from '../../src/db/core/open';
import {saveFormEdits} from '../../src/db/core/form_edits';
import {deleteRows} from '../../src/db/core/write';
import {readFeedback} from '../../src/db/feedback';
import {mergeReaders} from '../../src/db/readers';
import {readUnsaved, writeUnsaved} from '../../src/db/unsaved';
import {TYPED_FIELDS} from '../../src/rules/tables';
import {tidyAtLaunch} from '../../src/sync/housekeeping';
import {backUp} from '../backup/backups';
import {nodeDriver} from '../support/database';
import {openNovel} from '../support/novel';
import {filesHolding} from '../support/raw_files';
import {makeTempDir, removeDir} from '../support/server';
import {serverWithCalendar} from './calendar';
import {addFile, openDevice} from './device';

const {server, now, passDays} = serverWithCalendar();

// It fits a phone number too.
const MARKER = '(555) 0199';
const marked = (field, version) =>
  field === 'email' ? `${version}@(555)0199.example` : `${MARKER} ${version}`;
const MARKERS = [MARKER, '(555)0199'];

let folder, driver;

beforeEach(() => {
  folder = makeTempDir();
  driver = nodeDriver(join(folder, 'feedback.sqlite'));
});

afterEach(() => {
  driver.close();
  removeDir(folder);
});

// Types into every field, has that overwritten, and leaves a form open on the row.
async function markRow(tx, table, {id, projectId}) {
  for (const version of [1, 2]) {
    const changes = Object.fromEntries(
      TYPED_FIELDS[table].map(field => [field, marked(field, version)]),
    );
    await saveFormEdits(tx, table, [{id, seen: {}, changes}]);
  }
  await writeUnsaved(tx, `${table}:${id}`, {
    route: {params: {projectId}},
    snapshot: {text: MARKER},
  });
}

async function openMarked(account, {keepsProject}) {
  const db = await openDatabase(driver, {now});
  const device = await openDevice(server, account, {db});
  const novel = await openNovel({db, sections: ['1'], drafts: ['First']});
  const {projectId, ids} = novel;
  await novel.add('Reader A', [{tags: ['pacing']}]);
  await novel.add('Reader B', []);
  await addFile(device, projectId, MARKER);
  const [{id: tagId}] = await device.rows('tags');
  await device.edit('fixes', randomUUID(), {
    projectId,
    tagId,
    draftId: null,
    text: '',
  });
  const rows = await device.dump();
  await device.change(async tx => {
    for (const table of Object.keys(TYPED_FIELDS).slice(keepsProject ? 1 : 0)) {
      for (const row of rows[table]) {
        await markRow(tx, table, row);
      }
    }
    await mergeReaders(tx, ids['Reader B'], ids['Reader A']);
  });
  return {device, rows, ids};
}

describe.each([
  ['on', true],
  ['off', false],
])('with sync %s', (_, isSyncOn) => {
  test.each([
    ['a project', ['projects']],
    [
      'each thing in it',
      ['notes', 'sessions', 'sections', 'drafts', 'files', 'tags'],
    ],
  ])(
    '31 days after deleting %s, its text is in no database, file or backup',
    async (_name, tables) => {
      const account = isSyncOn ? await server.registerPremium() : null;
      const {device, rows, ids} = await openMarked(account, {
        keepsProject: tables.length > 1,
      });
      const sync = () => account && device.sync();
      const holders = () =>
        MARKERS.flatMap(marker =>
          [folder, server.dataDir].flatMap(one => filesHolding(one, marker)),
        );
      await sync();
      expect(holders()).not.toEqual([]);

      await device.change(async tx => {
        await deleteRows(tx, 'readers', [ids['Reader A']]);
        for (const table of tables) {
          await deleteRows(
            tx,
            table,
            rows[table].map(row => row.id),
          );
        }
      });
      await sync();
      const backup = unzipSync((await backUp(device)).bytes);
      expect(String(Buffer.concat(Object.values(backup)))).not.toContain(
        '0199',
      );

      passDays(31);
      await server.purge();
      await sync();
      await tidyAtLaunch(device, {isSyncOn});
      expect(holders()).toEqual([]);
      expect(device.files.bytes.size).toBe(0);
    },
  );
});

test('a feedback’s unsaved form loses its purged notes, but not what was typed in them', async () => {
  const device = await openDevice(server, null, {now});
  const novel = await openNovel({db: device.db});
  const summaries = ['Kept', 'Purged', 'Retyped'];
  const sessionId = await novel.add(
    'Reader A',
    summaries.map(summary => ({summary})),
  );
  const original = await novel.read(readFeedback, {sessionId});
  const lines = original.lines.with(2, {...original.lines[2], summary: 'Mine'});
  const key = `feedback:${sessionId}`;
  await device.change(async tx => {
    await writeUnsaved(tx, key, {snapshot: {original, lines}});
    await deleteRows(
      tx,
      'notes',
      lines.slice(1).map(line => line.noteId),
    );
  });
  passDays(31);
  await tidyAtLaunch(device, {isSyncOn: false});
  expect(
    (await device.db.read(tx => readUnsaved(tx, key))).snapshot,
  ).toMatchObject({
    original: {lines: [{summary: 'Kept'}]},
    lines: [{summary: 'Kept'}, {summary: 'Mine', noteId: null}],
  });
});
