import {v7 as newId} from 'uuid';
import {deleteDraft} from '../../src/db/drafts';
import {
  addFile,
  deleteFile,
  readFile,
  readFiles,
  renameFile,
  updateFile,
} from '../../src/db/files';
import {deleteNotes, readNote} from '../../src/db/notes';
import {deleteProject} from '../../src/db/projects';
import {deleteReader} from '../../src/db/readers';
import {takeBatch} from '../../src/db/sync/queue';
import {ownName} from '../../src/wording/entry_name';
import {openNovel} from '../support/novel';

async function keep({run, projectId}, name, fields) {
  const id = newId();
  const file = {
    id,
    projectId,
    name,
    kind: 'feedback',
    mimeType: 'text/plain',
    sizeBytes: 5,
    localPath: `${id}.txt`,
  };
  await run(tx => addFile(tx, {...file, ...fields}));
  return id;
}

test('files are listed by name, and their local path is never queued', async () => {
  const novel = await openNovel();
  const later = await keep(novel, 'b.txt');
  await keep(novel, 'À.txt');
  expect(await novel.read(readFiles)).toMatchObject([
    {name: 'À.txt'},
    {name: 'b.txt', localPath: `${later}.txt`, notes: 0},
  ]);
  const batch = await novel.db.transaction(tx => takeBatch(tx, 500));
  const {payload} = batch.find(item => item.rowId === later);
  expect(payload).toHaveProperty('name', 'b.txt');
  expect(payload).not.toHaveProperty('localPath');
});

test('a dead reader or draft reads as none', async () => {
  const novel = await openNovel({drafts: ['First']});
  await novel.add('Reader A', []);
  const {First: draftId, 'Reader A': readerId} = novel.ids;
  const fileId = await keep(novel, 'a.txt', {readerId, draftId});
  expect(await novel.read(readFile, {fileId})).toMatchObject({
    reader: {name: 'Reader A'},
    draft: {name: 'First'},
  });
  await novel.run(tx => deleteReader(tx, readerId, {withNotes: true}));
  await novel.run(tx => deleteDraft(tx, novel.projectId, draftId));
  expect(await novel.read(readFile, {fileId})).toMatchObject({
    reader: null,
    draft: null,
  });
});

test('deleting a file unlinks its notes, and Undo links them again', async () => {
  const novel = await openNovel();
  const fileId = await keep(novel, 'a.txt');
  await novel.add('Reader A', [{}], {fileId});
  const before = await novel.read(readFiles);
  const {undo} = await novel.db.change(tx => deleteFile(tx, fileId));
  expect(await novel.read(readFile, {fileId})).toBeNull();
  const [noteId] = await novel.noteIds();
  expect(await novel.read(readNote, {noteId})).toMatchObject({fileId: null});
  await undo();
  expect(await novel.read(readFiles)).toEqual(before);
  expect(await novel.read(readNote, {noteId})).toMatchObject({fileId});
});

test('a file lists the live notes that link to it', async () => {
  const novel = await openNovel();
  const fileId = await keep(novel, 'a.txt');
  await novel.add('Reader A', [{}, {summary: 'Linked'}], {fileId});
  await novel.add('Reader B', [{summary: 'Not linked'}]);
  const [first] = await novel.noteIds();
  await novel.run(tx => deleteNotes(tx, [first]));
  expect(await novel.summaries({within: {fileId}})).toEqual(['Linked']);
  expect(await novel.read(readFile, {fileId})).toMatchObject({notes: 1});
});

test.each([
  ['no name', (tx, file) => renameFile(tx, file, '')],
  ['a long name', (tx, file) => renameFile(tx, file, 'x'.repeat(256))],
  ['an unknown kind', (tx, {id}) => updateFile(tx, id, {kind: 'other'})],
])('%s is refused', async (_, edit) => {
  const novel = await openNovel();
  const file = {id: await keep(novel, 'a.txt'), name: 'a.txt'};
  await expect(novel.run(tx => edit(tx, file))).rejects.toMatchObject({
    code: 'invalid_field',
  });
});

test('a deleted project shows no files, and takes none', async () => {
  const novel = await openNovel();
  const fileId = await keep(novel, 'a.txt');
  await novel.run(tx => deleteProject(tx, novel.projectId));
  expect(await novel.read(readFile, {fileId})).toBeNull();
  await expect(keep(novel, 'b.txt')).rejects.toMatchObject({
    code: 'project_gone',
  });
});

test('of two files of one name, the later is numbered', async () => {
  const novel = await openNovel();
  const ids = [await keep(novel, 'a.txt'), await keep(novel, 'a.txt')];
  expect(
    (await novel.read(readFiles)).map(file => [file.id, ownName(file)]),
  ).toEqual([
    [ids[0], 'a.txt'],
    [ids[1], 'a.txt (2)'],
  ]);
});
