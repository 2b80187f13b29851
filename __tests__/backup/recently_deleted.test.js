import {deleteFeedback} from '../../src/db/feedback';
import {deleteFile} from '../../src/db/files';
import {deleteNotes} from '../../src/db/notes';
import {deleteProject} from '../../src/db/projects';
import {deleteReader, mergeReaders} from '../../src/db/readers';
import {readRecentlyDeleted, restoreEntry} from '../../src/db/recently_deleted';
import {deleteSection} from '../../src/db/sections';
import {purgeDeletedRows} from '../../src/db/sync/purge';
import {openNovel} from '../support/novel';
import {addFile} from '../sync/device';
import {openOffline} from './backups';

const DAY_MS = 24 * 60 * 60 * 1000;

let time, device, novel;

beforeEach(async () => {
  time = Date.now();
  device = await openOffline({now: () => ++time});
  novel = await openNovel({db: device.db, sections: ['One', 'Two']});
});

const entries = async () =>
  (await novel.read(readRecentlyDeleted)).flatMap(kind => kind.entries);

const listed = async () =>
  (await entries()).map(({table, name, notes, together}) =>
    [table, name, notes ?? together].filter(Boolean).join(' '),
  );

async function restoreAll() {
  for (const entry of await entries()) {
    await novel.run(tx => restoreEntry(tx, entry));
  }
}

const lines = (...summaries) => summaries.map(summary => ({summary}));

test('lists each deletion once, and restores all that went with it', async () => {
  await novel.add('Reader A', lines('A1', 'A2'));
  const feedback = await novel.add('Reader B', lines('B1', 'B2'));
  await novel.add('Reader C', lines('C1'));
  const fileId = await addFile(device, novel.projectId, 'Words');
  const part = await openNovel({
    db: device.db,
    parentId: novel.projectId,
    title: 'Part',
  });
  await part.add('Reader D', lines('D1'));
  const [first] = await novel.noteIds();
  await novel.run(tx => deleteNotes(tx, [first]));
  await novel.run(tx => deleteFeedback(tx, feedback));
  await novel.run(tx =>
    deleteReader(tx, novel.ids['Reader C'], {withNotes: true}),
  );
  await novel.run(tx => deleteFile(tx, fileId));
  await novel.run(tx => deleteProject(tx, part.projectId));
  const all = [
    'projects Part 1',
    'sessions Reader B 2',
    'notes A1 1',
    'readers Reader C',
    'files Letter.txt',
  ];
  expect(await listed()).toEqual(all);

  await novel.run(tx => deleteProject(tx, novel.projectId));
  expect(await listed()).toEqual(['projects Novel 1', 'readers Reader C']);
  const [project] = await entries();
  await novel.run(tx => restoreEntry(tx, project));
  expect(await listed()).toEqual(all);

  await restoreAll();
  expect(await listed()).toEqual([]);
  expect(await novel.summaries()).toEqual(['A1', 'A2', 'B1', 'B2', 'C1']);
  expect(await part.summaries()).toEqual(['D1']);
});

test('many notes that were deleted at once are one entry', async () => {
  await novel.add('Reader A', lines(...'abcdefghijklmn'));
  const ids = await novel.noteIds();
  await novel.run(tx => deleteNotes(tx, ids.slice(2)));
  await novel.run(tx => deleteNotes(tx, ids.slice(0, 2)));
  expect(await listed()).toEqual(['notes a 1', 'notes b 1', 'notes c 12']);
  const many = (await entries()).at(-1);
  await novel.run(tx => restoreEntry(tx, many));
  expect(await novel.noteIds()).toEqual(ids.slice(2));
});

test('a merged reader is not listed, and a restored note follows a merge', async () => {
  const {ids} = novel;
  await novel.add('Reader A', [{summary: 'Slow', section: 'Two'}]);
  await novel.add('Reader B', []);
  const noteIds = await novel.noteIds();
  await novel.run(tx => deleteNotes(tx, noteIds));
  await novel.run(tx => deleteSection(tx, novel.projectId, ids.Two, ids.One));
  await novel.run(tx => mergeReaders(tx, ids['Reader A'], ids['Reader B']));
  expect(await listed()).toEqual(['notes Slow 1']);
  await restoreAll();
  expect((await novel.list()).notes).toMatchObject([
    {section: {name: 'One'}, reader: {name: 'Reader B'}},
  ]);
});

test('lists nothing after 30 days, purged or not', async () => {
  await novel.run(tx => deleteProject(tx, novel.projectId));
  time += 29 * DAY_MS;
  expect(await listed()).toEqual(['projects Novel']);
  time += 2 * DAY_MS;
  expect(await listed()).toEqual([]);
  await device.db.transaction(purgeDeletedRows);
  time -= 2 * DAY_MS;
  expect(await listed()).toEqual([]);
});
