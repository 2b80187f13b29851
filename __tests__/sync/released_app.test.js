import {copyFileSync} from 'node:fs';
import {join} from 'node:path';
import omit from 'lodash/omit';
import {openDatabase} from '../../src/db/core/open';
import {migrate, pendingMigrations} from '../../src/db/core/migrate';
import {OPTIONAL_FIELDS} from '../../src/rules/tables';
import expected from '../fixtures/device_0.1.0/expected.json';
import {nodeDriver} from '../support/database';
import {makeTempDir, removeDir} from '../support/server';
import {
  addProject,
  openDevice,
  openDevices,
  serverForTests,
  syncInTurn,
} from './device';

const server = serverForTests();

const later = (row, minutes = 1) =>
  new Date(
    Math.max(Date.now(), Date.parse(row.updatedAt)) + minutes * 60_000,
  ).toISOString();

// A note as release 0.1.0 stores it: without the fields that it does not know.
const asReleased = note =>
  omit(note, 'history', Object.keys(OPTIONAL_FIELDS.notes));

const editOf = (note, changes) => ({
  table: 'notes',
  rowId: note.id,
  op: 'upsert',
  payload: {...asReleased(note), ...changes, updatedAt: later(note)},
});

async function shareNote(fields) {
  const devices = await openDevices(server, 1);
  const [device] = devices;
  const [id] = (await addProject(device, ['Too slow'])).noteIds;
  await device.edit('notes', id, fields);
  await device.sync();
  const note = async () => (await device.rows('notes'))[0];
  return {device, id, note, account: devices.account};
}

// A database that release 0.1.0 wrote, in which `fill(sql)` stores rows.
async function upgradedDevice(account, fill) {
  const driver = nodeDriver();
  const all = (sql, params = []) => driver.execute(sql, params);
  await migrate({all}, (await pendingMigrations(all)).slice(0, 2));
  await all('PRAGMA user_version = 2');
  const insert = (table, row) =>
    all(
      `INSERT INTO ${table} (${Object.keys(row).map(column => `"${column}"`)})
      SELECT ${Object.keys(row).map(column => `j ->> '${column}'`)} FROM (SELECT ? AS j)`,
      [JSON.stringify(row)],
    );
  await fill(insert);
  return openDevice(server, account, {db: await openDatabase(driver)});
}

describe('a client that follows only the spec', () => {
  test('edits a note without wiping its praise, and merges with an unsent edit', async () => {
    const {device, id, note, account} = await shareNote({praise: true});
    await account.push(
      editOf(await note(), {comment: 'Old app', priority: 'low'}),
    );
    await device.edit('notes', id, {flagged: true, priority: 'high'});
    await device.sync();
    expect(await note()).toMatchObject({
      praise: true,
      comment: 'Old app',
      flagged: true,
      priority: 'low',
    });
  });
});

describe('an upgraded app', () => {
  async function withUnsent(shared, item) {
    const base = item.base ?? asReleased(await shared.note());
    const {epoch, next} = await shared.account.pullAll();
    return upgradedDevice(shared.account, async insert => {
      await insert('notes', item.payload);
      await insert('syncQueue', {...item, base});
      await insert('deviceValues', {key: 'epoch', json: JSON.stringify(epoch)});
      await insert('deviceValues', {
        key: 'cursor',
        json: {since: next, fields: {}},
      });
    });
  }

  test('sends its unsent edit without wiping praise or a newer edit', async () => {
    const shared = await shareNote({praise: true, comment: 'Lovely'});
    const {device, id, note} = shared;
    const upgraded = await withUnsent(
      shared,
      editOf(await note(), {location: 'p. 4'}),
    );
    await upgraded.edit('notes', id, {priority: 'high'});
    await device.edit('notes', id, {flagged: true});
    await syncInTurn(device, upgraded, device);
    expect(await note()).toMatchObject({
      praise: true,
      comment: 'Lovely',
      location: 'p. 4',
      priority: 'high',
      flagged: true,
    });
    expect(await upgraded.dump()).toEqual(await device.dump());
    expect(await device.rows('conflicts')).toEqual([]);
  });

  test('lets a later edit by a plain client win over its unsent one', async () => {
    const shared = await shareNote({});
    const note = await shared.note();
    const upgraded = await withUnsent(
      shared,
      editOf(note, {comment: 'Earlier'}),
    );
    const edit = editOf(note, {comment: 'Later'});
    edit.payload.updatedAt = later(note, 2);
    await shared.account.push(edit);
    await syncInTurn(upgraded, shared.device);
    expect(await shared.note()).toMatchObject({comment: 'Later'});
    expect(await shared.device.rows('conflicts')).toMatchObject([
      {text: 'Earlier'},
    ]);
  });

  test('sends a value that it changed back after a lost reply', async () => {
    const shared = await shareNote({});
    const base = asReleased(await shared.note());
    const sent = editOf(base, {flagged: true});
    await shared.account.push(sent);
    const payload = {...base, updatedAt: later(sent.payload)};
    const upgraded = await withUnsent(shared, {
      ...sent,
      base,
      payload,
      sent: sent.payload,
    });
    await syncInTurn(upgraded, shared.device);
    expect(await shared.note()).toMatchObject({flagged: false});
  });

  test('sends the whole queue that release 0.1.0 stored', async () => {
    const folder = makeTempDir();
    const file = join(folder, 'feedback.sqlite');
    copyFileSync(
      join(__dirname, '../fixtures/device_0.1.0/feedback.sqlite'),
      file,
    );
    const driver = nodeDriver(file);
    const queued = await driver.execute(
      'SELECT "table", payload FROM syncQueue',
      [],
    );
    const account = await server.registerPremium();
    const device = await openDevice(server, account, {
      db: await openDatabase(driver),
    });
    await device.sync();
    driver.close();
    removeDir(folder);

    const {rows} = await account.pullAll();
    expect(queued).toHaveLength(expected.queue.length);
    for (const {table, payload} of queued) {
      // The backend lowers these if this machine's clock is behind the fixture's.
      const row = omit(JSON.parse(payload), 'updatedAt', 'deletedAt');
      expect(rows).toContainEqual({table, row: expect.objectContaining(row)});
    }
  });
});
