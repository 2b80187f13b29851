import {openDatabase} from '../../src/db/core/open';
import {liveRow} from '../../src/db/core/rows';
import {saveRows} from '../../src/db/core/write';
import {
  createProject,
  readProjects,
  updateProject,
} from '../../src/db/projects';
import {takeBatch} from '../../src/db/sync/queue';
import {noteTagId} from '../../src/rules/tables';
import {textLength} from '../../src/rules/text';
import {nodeDriver, openTestDatabase} from '../support/database';
import {openNovel} from '../support/novel';

const queueOf = db => db.read(tx => tx.all('SELECT * FROM syncQueue'));

test('lengths count code points after trimming and NFC', () => {
  expect([' 😀 ', 'e\u0301', 'a\u0000\ud800'].map(textLength)).toEqual([
    1, 1, 1,
  ]);
});

test('279 letters and an emoji are saved; 280 and one save nothing', async () => {
  const novel = await openNovel();
  const fits = `${'a'.repeat(279)}😀`;
  await novel.add('Reader A', [{summary: fits}]);
  const queued = await queueOf(novel.db);
  await expect(
    novel.add('Reader A', [{summary: 'Fine'}, {summary: `a${fits}`}]),
  ).rejects.toMatchObject({field: 'summary', reason: 'too_long'});
  expect(await novel.summaries()).toEqual([fits]);
  expect(await queueOf(novel.db)).toEqual(queued);
});

test('two devices make the same link id', () => {
  expect(
    noteTagId(
      '11111111-1111-4111-8111-111111111111',
      '22222222-2222-4222-8222-222222222222',
    ),
  ).toBe('61396d92-7faa-5629-b99c-b073e1e76122');
});

test('an edit is stamped after the last even if the clock has gone back', async () => {
  let clock = Date.parse('2027-01-06T10:00:00.000Z');
  const db = await openTestDatabase({now: () => clock});
  const {result: id} = await db.change(tx => createProject(tx, {title: 'One'}));
  clock -= 3_600_000;
  await db.change(tx => updateProject(tx, id, {title: 'Two'}));
  expect(await db.read(tx => liveRow(tx, 'projects', id))).toMatchObject({
    updatedAt: '2027-01-06T10:00:00.001Z',
  });
});

test('a row has one queue item, which keeps only what its unsent edits replaced', async () => {
  const {db, projectId, run} = await openNovel({title: 'Sent'});
  await db.read(tx => tx.all('DELETE FROM syncQueue'));
  await run(tx => updateProject(tx, projectId, {title: 'Second'}));
  const [first] = await queueOf(db);
  await run(tx => updateProject(tx, projectId, {title: 'Third'}));
  const [item, ...others] = await queueOf(db);
  expect(others).toEqual([]);
  expect(item.id).toBeGreaterThan(first.id);
  expect(JSON.parse(item.base)).toEqual({
    title: 'Sent',
    updatedAt: expect.any(String),
    history: null,
  });
  expect(await db.transaction(tx => takeBatch(tx, 500))).toMatchObject([
    {op: 'upsert', payload: {title: 'Third', description: ''}},
  ]);
});

test('an edit with no text in it is checked too', async () => {
  const novel = await openNovel();
  await novel.add('Reader A', [{}]);
  const [id] = await novel.noteIds();
  for (const [fields, field] of [
    [{status: 'complete'}, 'completedAt'],
    [{priority: 'urgent'}, 'priority'],
    [{mood: 'calm'}, 'mood'],
  ]) {
    await expect(
      novel.run(tx => saveRows(tx, 'notes', [{id, ...fields}])),
    ).rejects.toMatchObject({field});
  }
});

test('a read never sees a change that goes on to fail', async () => {
  const db = await openTestDatabase();
  const failing = db.change(async tx => {
    await createProject(tx, {title: 'Half done'});
    await new Promise(setImmediate);
    throw new Error('disk gone');
  });
  const [outcome, seen] = await Promise.allSettled([
    failing,
    db.read(readProjects),
  ]);
  expect([outcome.status, seen.value]).toEqual(['rejected', []]);
});

test('a database from a newer release is refused and left untouched', async () => {
  const driver = nodeDriver();
  await driver.execute('PRAGMA user_version = 99', []);
  await expect(openDatabase(driver)).rejects.toMatchObject({
    code: 'newer_database',
  });
  expect(await driver.execute('SELECT * FROM sqlite_schema', [])).toEqual([]);
});
