import {openSqlite} from '../../src/device/sqlite';
import {phone, resetPhone} from '../doubles/phone';

let execute;
beforeEach(async () => {
  ({execute} = await openSqlite('notes.db'));
  await execute('CREATE TABLE notes (id TEXT PRIMARY KEY, rank) WITHOUT ROWID');
});
afterEach(resetPhone);

test('returns rows for RETURNING, WITH and PRAGMA, and none for a write', async () => {
  expect(await execute("INSERT INTO notes VALUES ('a', NULL)")).toEqual([]);
  expect(
    await execute('INSERT INTO notes VALUES (?, ?) RETURNING *', ['😀', 2]),
  ).toEqual([{id: '😀', rank: 2}]);
  expect(
    await execute(
      'WITH n AS (SELECT count(*) AS n FROM notes) SELECT * FROM n',
    ),
  ).toEqual([{n: 2}]);
  expect(await execute('PRAGMA journal_mode = WAL')).toEqual([
    {journal_mode: 'wal'},
  ]);
});

test('binds integers as integers, by position or by number', async () => {
  expect(await execute('SELECT typeof(?) AS type', [7])).toEqual([
    {type: 'integer'},
  ]);
  expect(await execute('SELECT ?2 || ?1 || ?2 AS text', ['a', 'b'])).toEqual([
    {text: 'bab'},
  ]);
});

test('keeps rows for the next launch', async () => {
  await execute("INSERT INTO notes VALUES ('a', 1)");
  const reopened = await openSqlite('notes.db');
  expect(await reopened.execute('SELECT id FROM notes')).toEqual([{id: 'a'}]);
});

test('tells a full disk from other failures', async () => {
  await expect(execute('SELECT * FROM missing')).rejects.toMatchObject({
    code: 1,
  });
  await execute('PRAGMA max_page_count = 3');
  await expect(
    execute('INSERT INTO notes VALUES (?, 1)', ['a'.repeat(50_000)]),
  ).rejects.toMatchObject({code: 'storage_full'});
});

test('rejects when the database cannot be opened', async () => {
  phone.openError = new Error('unable to open database file');
  await expect(openSqlite('notes.db')).rejects.toBe(phone.openError);
});
