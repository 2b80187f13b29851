import {v7 as newId} from 'uuid';
import {deleteRows} from '../../src/db/core/write';
import {readFeedback, saveFeedback} from '../../src/db/feedback';
import {addFile, deleteFile, readFile} from '../../src/db/files';
import {updateNotes} from '../../src/db/notes';
import {backUp, openOffline, restore} from '../backup/backups';
import {openNovel} from '../support/novel';

let novel;

beforeEach(async () => {
  novel = await openNovel();
  await novel.add('Reader A', []);
  await novel.add('Reader B', []);
});

async function importFile() {
  const id = newId();
  await novel.run(tx =>
    addFile(tx, {
      id,
      projectId: novel.projectId,
      kind: 'feedback',
      name: 'Letter.txt',
      mimeType: 'text/plain',
      sizeBytes: 1,
      localPath: id,
      readerId: novel.ids['Reader A'],
    }),
  );
  return id;
}

const edit = (sessionId, changes) =>
  novel.run(async tx => {
    const original = await readFeedback(tx, {sessionId});
    await saveFeedback(tx, {...original, ...changes}, original);
  });

test('a new source file reaches a note whose own was deleted, and spares one that has its own', async () => {
  const [gone, own, fileId] = [
    await importFile(),
    await importFile(),
    await importFile(),
  ];
  const sessionId = await novel.add('Reader A', [{}, {}, {}]);
  const [first, second] = await novel.noteIds();
  await novel.run(async tx => {
    await updateNotes(tx, [first], {fileId: gone});
    await updateNotes(tx, [second], {fileId: own});
    await deleteFile(tx, gone);
  });
  await edit(sessionId, {fileId});
  expect((await novel.read(readFile, {fileId})).notes).toBe(2);
  expect((await novel.read(readFile, {fileId: own})).notes).toBe(1);
});

test('a corrected reader reaches the file, unless other feedback uses it', async () => {
  const fileId = await importFile();
  const readerOfFile = async () =>
    (await novel.read(readFile, {fileId})).reader.name;
  const sessionId = await novel.add('Reader A', [{}], {fileId});
  await edit(sessionId, {readerId: novel.ids['Reader B']});
  expect(await readerOfFile()).toBe('Reader B');
  await novel.add('Reader B', [{}], {fileId});
  await edit(sessionId, {readerId: novel.ids['Reader A']});
  expect(await readerOfFile()).toBe('Reader B');
});

test('a save brings back the reader and the project that were deleted while its form was open', async () => {
  await novel.run(async tx => {
    await deleteRows(tx, 'readers', [novel.ids['Reader A']]);
    await deleteRows(tx, 'projects', [novel.projectId]);
  });
  await novel.add('Reader A', [{summary: 'Kept'}]);
  expect((await novel.list()).notes).toMatchObject([
    {summary: 'Kept', reader: {name: 'Reader A'}},
  ]);
});

test('an older backup does not bring back a note that was joined to another', async () => {
  const device = await openOffline();
  novel = await openNovel({db: device.db});
  const sessionId = await novel.add('Reader A', [
    {summary: 'A'},
    {summary: 'B'},
  ]);
  const backup = await backUp(device);
  const [above, below] = (await novel.read(readFeedback, {sessionId})).lines;
  await edit(sessionId, {
    lines: [{...above, summary: 'A B', joined: [below.noteId]}],
  });
  await restore(device, backup);
  expect(await novel.summaries()).toEqual(['A B']);
});
