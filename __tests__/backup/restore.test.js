import {readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import fc from 'fast-check';
import {strFromU8, strToU8, unzipSync, zipSync} from 'fflate';
import {openDatabase} from '../../src/db/core/open';
import {deleteFile} from '../../src/db/files';
import {deleteNotes, reassignNotes, updateNotes} from '../../src/db/notes';
import {isAtFreeLimit, readProjects} from '../../src/db/projects';
import {createReader, mergeReaders} from '../../src/db/readers';
import {LIMITS} from '../../src/rules/limits';
import {nodeDriver} from '../support/database';
import {makeTempDir, removeDir} from '../support/server';
import {
  addFile,
  addNotes,
  addProject,
  openDevices,
  serverForTests,
  syncInTurn,
} from '../sync/device';
import {backUp, bytesOf, everything, openOffline, restore} from './backups';

const server = serverForTests();

let device, projectId, noteIds, fileId, backup;

beforeEach(async () => {
  device = await openOffline();
  ({projectId, noteIds} = await addProject(device, [
    {summary: 'Too slow', tags: ['pacing']},
    'بطيء 😀 "quoted"\u2028',
  ]));
  fileId = await addFile(device, projectId, 'A letter');
  backup = await backUp(device);
});

afterEach(() => jest.restoreAllMocks());

const live = table =>
  device.all(`SELECT * FROM ${table} WHERE deletedAt IS NULL ORDER BY id`);

// The backup with some entries replaced, or with null removed.
function edited(changes) {
  const entries = unzipSync(backup.bytes);
  for (const [name, edit] of Object.entries(changes)) {
    if (edit) {
      entries[name] = strToU8(edit(strFromU8(entries[name] ?? strToU8(''))));
    } else {
      delete entries[name];
    }
  }
  return {bytes: zipSync(entries)};
}

test('any unzip reads a backup, which has no deleted text', async () => {
  await device.change(tx => deleteNotes(tx, [noteIds[0]]));
  const entries = unzipSync((await backUp(device)).bytes);
  expect(JSON.parse(strFromU8(entries['backup.json']))).toMatchObject({
    format: 'writer-feedback-organizer-backup',
    version: 2,
  });
  expect(strFromU8(entries[`files/${fileId}/Letter.txt`])).toBe('A letter');
  expect(JSON.parse(strFromU8(entries['rows/notes.jsonl'])).id).toBe(
    noteIds[1],
  );
});

test('a note that is still here keeps its later text as it comes back', async () => {
  await device.change(tx => updateNotes(tx, [noteIds[0]], {summary: 'Drags'}));
  await device.change(tx => deleteNotes(tx, noteIds));
  await device.change(tx => deleteFile(tx, fileId));
  expect((await restore(device, backup)).shown).toEqual({
    projects: 0,
    sessions: 0,
    notes: 2,
    readers: 0,
    files: 1,
  });
  expect((await live('notes'))[0].summary).toBe('Drags');
});

test('a merged reader, and a feedback whose note has moved, stay away', async () => {
  const [a, b] = await device.change(async tx => [
    await createReader(tx, {name: 'Reader A'}),
    await createReader(tx, {name: 'Reader B'}),
  ]);
  await addNotes(device, projectId, ['Misfiled']);
  backup = await backUp(device);
  const {id} = (await live('notes')).at(-1);
  await device.change(tx => reassignNotes(tx, [id], {readerId: a}));
  await device.change(tx => mergeReaders(tx, b, a));
  expect(await restore(device, backup)).toMatchObject({isEmpty: true});
});

test('supplies the bytes of a file that has lost them, and lets it upload', async () => {
  device.files.bytes.clear();
  await device.all("UPDATE files SET uploadState = 'failed'");
  expect(await restore(device, backup)).toMatchObject({supplied: 1});
  expect(String(await bytesOf(device, fileId))).toBe('A letter');
  expect((await live('files'))[0].uploadState).toBe('local');
});

test('counts the files that a backup lacks, and keeps their rows', async () => {
  const cutShort = await addFile(device, projectId, 'Whole');
  device.files.bytes.set(cutShort, Buffer.from('Wh'));
  device.files.bytes.delete(fileId);
  backup = await backUp(device);
  expect(backup).toMatchObject({absent: 2, overLimit: 0});
  expect(await restore(await openOffline(), backup)).toMatchObject({
    shown: {files: 2},
    absent: 2,
  });
});

test('leaves out the largest files, so that a backup is never too large to restore', async () => {
  await addFile(device, projectId, Buffer.alloc(30_000));
  await addFile(device, projectId, Buffer.alloc(20_000));
  const whole = await backUp(device);
  jest.replaceProperty(LIMITS, 'backupBytes', 50_000);
  backup = await backUp(device);
  expect(backup.overLimit).toBe(1);
  expect(backup.bytes.length).toBeLessThan(50_000);
  const copy = await openOffline();
  await expect(restore(copy, whole)).rejects.toMatchObject({code: 'too_large'});
  expect(await restore(copy, backup)).toMatchObject({supplied: 2, absent: 1});
});

test('the free limit stops no restore, and counts what it adds', async () => {
  const other = await openOffline();
  for (const title of ['One', 'Two', 'Three', 'Four']) {
    await addProject(other, [], {title});
  }
  await restore(device, await backUp(other));
  expect(await live('projects')).toHaveLength(5);
  expect(await device.db.read(isAtFreeLimit)).toBe(true);
});

test('long texts and large files go in steps, with rising progress', async () => {
  const comment = 'é😀'.repeat(900);
  const lines = Array.from({length: 1100}, () => ({summary: 'Long', comment}));
  await addNotes(device, projectId, lines);
  const content = Buffer.alloc(1_500_000, 'abcdefg');
  const id = await addFile(device, projectId, content);
  const [copy, making, restoring] = [await openOffline(), [], []];
  backup = await backUp(device, fraction => making.push(fraction));
  await restore(copy, backup, fraction => restoring.push(fraction));
  for (const fractions of [making, restoring]) {
    expect(fractions.length).toBeGreaterThan(5);
    expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
    expect(fractions.at(-1)).toBe(1);
  }
  expect(
    await copy.all('SELECT count(*) AS n FROM notes WHERE comment = ?', [
      comment,
    ]),
  ).toEqual([{n: 1100}]);
  expect((await bytesOf(copy, id)).equals(content)).toBe(true);
});

test('no name in a backup becomes a path', async () => {
  const copy = await openOffline();
  await restore(
    copy,
    edited({
      '../outside.txt': () => 'Outside',
      [`files/${fileId}/Letter.txt`]: null,
      [`files/${fileId}/a/../../../../outside.txt`]: () => 'A letter',
      'rows/files.jsonl': text => text.replace('Letter.txt', '../../x/y.txt'),
    }),
  );
  expect([...copy.files.bytes.keys()]).toEqual([`${fileId}.txt`]);
});

test.each(['Letter.txt', 'Respelt.txt'])(
  'a backup that was zipped again in its folder restores, with strays beside %s',
  async name => {
    const inFolder = stray => `files/${fileId}/${stray}`;
    const {[inFolder('Letter.txt')]: letter, ...others} = unzipSync(
      backup.bytes,
    );
    const folder = {
      ...others,
      [inFolder('.DS_Store')]: strToU8('Hidden'),
      [inFolder(name)]: letter,
      [inFolder('Thumbs.db')]: strToU8('Thumbnails'),
      [inFolder('~$tter.txt')]: strToU8('Lockfile'),
    };
    const copy = await openOffline();
    await restore(copy, {bytes: zipSync({Backup: folder})});
    expect(String(await bytesOf(copy, fileId))).toBe('A letter');
  },
);

test('work whose project row is missing shows under a stand-in, which replaces no real one', async () => {
  const lacking = edited({'rows/projects.jsonl': () => ''});
  const copy = await openOffline();
  expect((await restore(copy, lacking)).shown).toMatchObject({
    projects: 1,
    notes: 2,
  });
  expect(await copy.db.read(readProjects)).toMatchObject([
    {title: 'Recovered project', notes: 2},
  ]);
  expect(await restore(device, lacking)).toMatchObject({isEmpty: true});
});

test('sync puts the real project in its stand-in’s place', async () => {
  const [first, second] = await openDevices(server, 2);
  await restore(first, backup);
  await first.edit('projects', projectId, {description: 'A sea story'});
  await restore(second, edited({'rows/projects.jsonl': () => ''}));
  await syncInTurn(second, first, second);
  for (const one of [first, second]) {
    expect(await one.all('SELECT title, description FROM projects')).toEqual([
      {title: 'Novel', description: 'A sea story'},
    ]);
  }
});

test('a subproject is not counted as a project', async () => {
  await addProject(device, [], {title: 'Part 2', parentId: projectId});
  const {shown} = await restore(await openOffline(), await backUp(device));
  expect(shown.projects).toBe(1);
});

test('version 1 has no fixes, and restores', async () => {
  const older = edited({
    'backup.json': text => text.replace('"version":2', '"version":1'),
    'rows/fixes.jsonl': null,
  });
  expect((await restore(await openOffline(), older)).shown.notes).toBe(2);
});

test('a backup of the database of release 0.1.0 restores whole', async () => {
  const bytes = readFileSync(
    join(__dirname, '../fixtures/device_0.1.0/feedback.sqlite'),
  );
  const folder = makeTempDir();
  writeFileSync(join(folder, 'copy'), bytes);
  const driver = nodeDriver(join(folder, 'copy'));
  const db = await openDatabase(driver);
  const copy = await openOffline();
  await restore(copy, await backUp({db, files: copy.files}));
  const counts = async one =>
    (await one.read(readProjects)).map(({changedAt, ...project}) => project);
  const projects = await counts(db);
  driver.close();
  removeDir(folder);
  expect(projects).not.toEqual([]);
  expect(new Set(await counts(copy.db))).toEqual(new Set(projects));
});

const inRows = (table, from, to) => () =>
  edited({[`rows/${table}.jsonl`]: text => text.replace(from, to)});

test.each([
  ['an empty file', 'not_zip', () => ({bytes: Buffer.alloc(0)})],
  ['a letter', 'not_zip', () => ({bytes: Buffer.from('Dear writer')})],
  ['another zip', 'not_backup', () => edited({'backup.json': null})],
  ['another app’s', 'not_backup', () => edited({'backup.json': () => 'null'})],
  [
    'a newer backup',
    'newer_backup',
    () =>
      edited({
        'backup.json': text => text.replace('"version":2', '"version":3'),
      }),
  ],
  [
    'half a file',
    'zip_damaged',
    () => ({bytes: backup.bytes.subarray(0, 900)}),
  ],
  [
    'a lost file',
    'zip_damaged',
    () => edited({[`files/${fileId}/Letter.txt`]: null}),
  ],
  ['a lost table', 'zip_damaged', () => edited({'rows/fixes.jsonl': null})],
  ['a broken line', 'zip_damaged', inRows('noteTags', '}', '')],
  ['a line that is no row', 'zip_damaged', inRows('conflicts', '', 'null')],
  ['a long summary', 'zip_damaged', inRows('notes', 'Too', 'x'.repeat(300))],
  ['a path for an id', 'zip_damaged', inRows('files', '"id":"', '"id":"../')],
  ['a local column', 'zip_damaged', inRows('files', '{', '{"localPath":"a",')],
  [
    'a file of another size',
    'zip_damaged',
    () => edited({[`files/${fileId}/Letter.txt`]: () => 'A'}),
  ],
])('%s changes nothing, and says why', async (_, code, make) => {
  const copy = await openOffline();
  const before = await everything(copy);
  await expect(restore(copy, make())).rejects.toMatchObject({code});
  expect(await everything(copy)).toEqual(before);
});

test('a backup with any byte changed restores whole or not at all', async () => {
  const now = () => Date.parse('2027-01-06');
  const [empty, whole] = [await openOffline({now}), await openOffline({now})];
  await restore(whole, backup);
  const [none, all] = [await everything(empty), await everything(whole)];
  const flips = fc.tuple(fc.noBias(fc.nat()), fc.integer({min: 1, max: 255}));
  await fc.assert(
    fc.asyncProperty(flips, async ([place, bits]) => {
      const bytes = Buffer.from(backup.bytes);
      // eslint-disable-next-line no-bitwise
      bytes[place % bytes.length] ^= bits;
      const copy = await openOffline({now});
      const {code, absent} = await restore(copy, {bytes}).catch(error => error);
      if (code) {
        expect(code).toMatch(/^(zip_|not_|too_large)/);
      }
      expect(absent ?? 0).toBe(0);
      expect(await everything(copy)).toEqual(code ? none : all);
    }),
    {seed: 5, numRuns: 30, endOnFailure: true},
  );
});
