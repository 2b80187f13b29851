import {readdirSync} from 'node:fs';
import {join} from 'node:path';
import keyBy from 'lodash/keyBy';
import {DAY} from '../../server/time.js';
import {DATABASES, backendFor, refusal} from '../support/server_cluster.js';
import {
  at,
  deleted,
  edited,
  newItem,
  pulledRows,
  stubbed,
} from '../support/server_rows.js';

describe.each(DATABASES)('the purge on %s', database => {
  const backend = backendFor(database);
  const storedFiles = ({user}) =>
    readdirSync(join(backend.dataDir, 'files', user.id));

  async function purgeAfter(days, account) {
    backend.advance(days * DAY);
    await backend.purge();
    return backend.logIn(account);
  }

  test('turns all that a deleted project held into stubs after 30 days', async () => {
    const project = newItem('projects');
    const subproject = newItem('projects', {parentId: project.rowId});
    const file = newItem('files', {projectId: subproject.rowId});
    const held = [
      subproject,
      file,
      newItem('notes', {projectId: project.rowId}),
    ];
    const unrelated = [
      newItem('projects'),
      newItem('notes'),
      newItem('readers'),
    ];
    let account = await backend.registerPremium();
    const other = await backend.registerPremium();
    await account.push(project, ...held, ...unrelated);
    await other.push(project, ...held);
    await account.upload(file.rowId, 'hello');
    await account.push(deleted(project, 1));
    const {next} = await account.pullAll();

    account = await purgeAfter(29, account);
    expect((await account.pullAll({since: next})).rows).toEqual([]);

    account = await purgeAfter(2, account);
    const changed = (await account.pullAll({since: next})).rows.map(
      ({row}) => row,
    );
    const stubs = held.map(({rowId}) => ({
      id: rowId,
      updatedAt: at(0),
      deletedAt: expect.any(String),
    }));
    expect(keyBy(changed, 'id')).toEqual(
      keyBy([stubbed(project, 1).payload, ...stubs], 'id'),
    );
    expect(refusal(await account.download(file.rowId))).toBe('404 not_found');
    expect(storedFiles(account)).toEqual([]);
    expect(await pulledRows(await backend.logIn(other), 'projects')).toEqual([
      project.payload,
      subproject.payload,
    ]);
  });

  test('takes a row that arrives after its project was purged', async () => {
    const project = newItem('projects');
    const note = newItem('notes', {projectId: project.rowId});
    const account = await backend.registerPremium();
    await account.push(stubbed(project, 1), note);
    await backend.purge();
    const {rows, next} = await account.pullAll();
    expect(rows[1].row).toEqual({
      id: note.rowId,
      updatedAt: at(0),
      deletedAt: expect.any(String),
    });
    await backend.purge();
    expect((await account.pullAll({since: next})).rows).toEqual([]);
  });

  test('takes overwritten text and fixes with their row, and keeps where that was merged', async () => {
    const mergedInto = newItem('readers').rowId;
    const reader = newItem('readers', {mergedInto});
    const [note, tag] = [newItem('notes'), newItem('tags')];
    const fix = newItem('fixes', {tagId: tag.rowId, text: 'Secret'});
    const texts = [reader, note, fix].map(({table, rowId}) =>
      newItem('conflicts', {tableName: table, rowId, text: 'Secret'}),
    );
    let account = await backend.registerPremium();
    await account.push(
      fix,
      ...texts,
      ...[reader, note, tag].map(item => deleted(item, 1)),
    );

    account = await purgeAfter(31, account);
    expect(JSON.stringify((await account.pullAll()).rows)).not.toContain(
      'Secret',
    );
    expect(await pulledRows(account, 'readers')).toEqual([
      {...stubbed(reader, 1).payload, mergedInto},
    ]);
  });

  test('spares a deletion that was undone, and erases the bytes of the rest', async () => {
    const files = [newItem('files'), newItem('files'), newItem('files')];
    const [undone, gone, purgedOnDevice] = files;
    let account = await backend.registerPremium();
    await account.push(...files);
    await Promise.all(files.map(file => account.upload(file.rowId, 'hello')));
    await account.push(
      deleted(undone, 1),
      deleted(gone, 1),
      stubbed(purgedOnDevice, 1),
    );
    await account.push(edited(undone, 2));
    account = await purgeAfter(31, account);
    expect(storedFiles(account)).toEqual([undone.rowId]);
    expect(String((await account.download(undone.rowId)).body)).toBe('hello');
  });
});
