import {patchRows, timestamp} from '../../src/db/core/write';
import {addDraft, deleteDraft} from '../../src/db/drafts';
import {deleteFeedback} from '../../src/db/feedback';
import {deleteFile} from '../../src/db/files';
import {deleteNotes, reassignNotes} from '../../src/db/notes';
import {deleteProject} from '../../src/db/projects';
import {deleteReader, mergeReaders} from '../../src/db/readers';
import {readRecentlyDeleted, restoreEntry} from '../../src/db/recently_deleted';
import {deleteSection} from '../../src/db/sections';
import {purgeDeletedRows} from '../../src/db/sync/purge';
import {deleteTag, renameTag} from '../../src/db/tags';
import {openNovel} from '../support/novel';
import {addFile} from '../sync/device';
import {notesSeen} from '../sync/seen';
import {backUp, openOffline, restore as restoreBackup} from './backups';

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

const restore = async table => {
  const entry = (await entries()).find(one => one.table === table);
  await novel.run(tx => restoreEntry(tx, entry));
};

test('a note returns with its feedback and reader, and without their other notes', async () => {
  await novel.add('Reader A', lines('A1', 'A2'));
  await novel.add('Reader A', lines('A3'));
  const [first] = await novel.noteIds();
  await novel.run(tx => deleteNotes(tx, [first]));
  await novel.run(tx =>
    deleteReader(tx, novel.ids['Reader A'], {withNotes: true}),
  );
  await restore('notes');
  expect(await notesSeen(device)).toEqual(['A1 | Reader A | - | - | -']);
  expect(await listed()).toEqual(['sessions Reader A 1', 'notes A2 1']);
});

test('a feedback returns with the reader and sections that it had, and no others', async () => {
  const {ids, projectId} = novel;
  const feedback = await novel.add('Reader A', [
    {summary: 'A1', section: 'One'},
    {summary: 'A2', section: 'Two'},
  ]);
  await novel.run(tx => deleteSection(tx, projectId, ids.One));
  await novel.run(tx => deleteFeedback(tx, feedback));
  await novel.run(tx => deleteSection(tx, projectId, ids.Two));
  await novel.run(tx => deleteReader(tx, ids['Reader A']));
  await restore('sessions');
  expect(await notesSeen(device)).toEqual([
    'A1 | Reader A | - | - | -',
    'A2 | Reader A | - | Two | -',
  ]);
});

test('a project returns with the readers that were deleted after it', async () => {
  await novel.add('Reader A', lines('A1'));
  await novel.add('Reader B', lines('B1'));
  await novel.run(tx => deleteReader(tx, novel.ids['Reader A']));
  await novel.run(tx => deleteProject(tx, novel.projectId));
  await novel.run(tx => deleteReader(tx, novel.ids['Reader B']));
  await restore('projects');
  expect(await notesSeen(device)).toEqual([
    'A1 | - | - | - | -',
    'B1 | Reader B | - | - | -',
  ]);
});

describe('a section, draft, tag or reader', () => {
  let before;
  beforeEach(async () => {
    for (const label of ['First', 'Second']) {
      novel.ids[label] = await novel.run(tx =>
        addDraft(tx, novel.projectId, label),
      );
    }
    const line = {summary: 'A1', section: 'One', tags: ['slow']};
    await novel.add('Reader A', [line], {draft: 'First'});
    await novel.add('Reader B', [{summary: 'B1', tags: ['pacing']}]);
    await device.edit('notes', (await device.rows('notes'))[1].id, {
      alsoIn: [novel.ids.One, novel.ids.Two],
    });
    before = await notesSeen(device);
  });

  async function mergeAll() {
    const {ids, projectId, run} = novel;
    await run(tx => deleteSection(tx, projectId, ids.One, ids.Two));
    await run(tx => deleteDraft(tx, projectId, ids.First, ids.Second));
    await run(tx => renameTag(tx, {projectId}, 'slow', 'pacing'));
    await run(tx => mergeReaders(tx, ids['Reader A'], ids['Reader B']));
  }

  test('that was merged is listed, and can be taken back', async () => {
    const notes = await device.rows('notes');
    await mergeAll();
    expect(await device.rows('notes')).toEqual(notes);
    expect(await notesSeen(device)).toEqual([
      'A1 | Reader B | Second | Two | pacing',
      'B1 | Reader B | - | Two | pacing',
    ]);
    expect((await entries()).map(one => `${one.name} > ${one.into}`)).toEqual([
      'Reader A > Reader B',
      'slow > pacing',
      'First > Second',
      'One > Two',
    ]);
    await restoreAll();
    expect(await notesSeen(device)).toEqual(before);
  });

  test('that was deleted returns with all that was merged into it', async () => {
    const {ids, projectId, run} = novel;
    await mergeAll();
    await run(tx => deleteSection(tx, projectId, ids.Two));
    await run(tx => deleteDraft(tx, projectId, ids.Second));
    await run(tx => deleteTag(tx, {projectId}, 'pacing'));
    expect((await notesSeen(device))[0]).toBe('A1 | Reader B | - | - | -');
    expect(await listed()).toEqual([
      'sections Two',
      'drafts Second',
      'tags pacing',
      'merges Reader A',
    ]);
    await restoreAll();
    await restoreAll();
    expect(await notesSeen(device)).toEqual(before);
  });
});

test('lists neither a feedback that the app emptied nor a note that was joined', async () => {
  await novel.add('Reader A', lines('A1'));
  await novel.add('Reader B', lines('B1'));
  const [upper, lower] = await novel.noteIds();
  const backup = await backUp(device);
  await novel.run(async tx => {
    await reassignNotes(tx, [lower], {readerId: novel.ids['Reader A']});
    await patchRows(tx, 'notes', [lower], {
      deletedAt: timestamp(tx),
      mergedInto: upper,
    });
  });
  expect(await listed()).toEqual([]);
  await restoreBackup(device, backup);
  expect(await novel.summaries()).toEqual(['A1']);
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
