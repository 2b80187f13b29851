import {randomBytes} from 'node:crypto';
import {readdirSync, rmSync, utimesSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {Readable} from 'node:stream';
import {LIMITS} from '../../src/rules/limits.js';
import {DATABASES, backendFor, refusal} from '../support/server_cluster.js';
import {deleted, edited, newItem, pulledRows} from '../support/server_rows.js';
import {startUpload, until} from '../support/server_socket.js';

describe.each(DATABASES)('files on %s', database => {
  const backend = backendFor(database);
  const inStore = (...names) => join(backend.dataDir, 'files', ...names);
  const incoming = () => readdirSync(inStore('incoming'));
  const file = newItem('files');
  const id = file.rowId;
  const textOf = async owner => String((await owner.download(id)).body);
  let account;
  beforeEach(async () => {
    account = await backend.registerPremium();
  });

  async function sendHalf() {
    await account.push(file);
    const upload = await startUpload(backend.nextUrl(), account, id, 5);
    upload.socket.write('he');
    await until(() => incoming().length === 1);
    return upload;
  }

  test('takes the row first and the bytes second', async () => {
    expect(refusal(await account.upload(id, 'hello'))).toBe('409 row_missing');
    expect(refusal(await account.download(id))).toBe('404 not_found');
    await account.push(file);
    expect(refusal(await account.download(id))).toBe('404 not_uploaded');
    const {next} = await account.pullAll();

    const remotePath = `/files/${id}`;
    expect((await account.upload(id, 'hello')).body).toEqual({remotePath});
    expect((await account.pullAll({since: next})).rows).toEqual([
      {table: 'files', row: {...file.payload, remotePath}},
    ]);
    const {body, headers} = await account.download(id);
    expect(String(body)).toBe('hello');
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-type': 'application/octet-stream',
      'content-length': '5',
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
  });

  test('keeps the first copy through a second upload and a rename', async () => {
    await account.push(file);
    await account.upload(id, 'hello');
    expect((await account.upload(id, 'other')).status).toBe(200);
    await account.push(edited(file, 1, {name: '../renamed', remotePath: null}));
    expect(await textOf(account)).toBe('hello');
    expect(await pulledRows(account, 'files')).toMatchObject([
      {remotePath: `/files/${id}`},
    ]);
  });

  test('takes the bytes again if the server has lost them', async () => {
    await account.push(file);
    await account.upload(id, 'hello');
    rmSync(inStore(account.user.id, id));
    expect(refusal(await account.download(id))).toBe('404 not_uploaded');
    await account.upload(id, 'hello');
    expect(await textOf(account)).toBe('hello');
  });

  test.each([0, LIMITS.fileBytes])(
    'carries a file of %i bytes',
    async sizeBytes => {
      const bytes = randomBytes(sizeBytes);
      await account.push(edited(file, 0, {sizeBytes}));
      expect((await account.upload(id, bytes)).status).toBe(200);
      expect((await account.download(id)).body.equals(bytes)).toBe(true);
    },
  );

  test('stores nothing of a body of the wrong length or type', async () => {
    await account.push(file);
    const endless = Readable.from([
      Buffer.alloc(LIMITS.fileBytes),
      Buffer.alloc(1e6),
    ]);
    expect(refusal(await account.upload(id, 'hell'))).toBe('422 size_mismatch');
    expect(refusal(await account.upload(id, 'hello!'))).toBe(
      '422 size_mismatch',
    );
    expect(refusal(await account.upload(id, endless))).toBe('413 too_large');
    expect(
      refusal(await account.call('PUT', `/files/${id}`, {json: 12345})),
    ).toBe('415 unsupported_media_type');
    expect(refusal(await account.download(id))).toBe('404 not_uploaded');
    expect(incoming()).toEqual([]);
  });

  test('stores nothing of an upload that is cut off', async () => {
    (await sendHalf()).socket.destroy();
    await until(() => incoming().length === 0);
    expect(refusal(await account.download(id))).toBe('404 not_uploaded');
    expect(await pulledRows(account, 'files')).toMatchObject([
      {remotePath: null},
    ]);
    expect(backend.logs.filter(entry => entry.error)).toEqual([]);
  });

  test('stores nothing if the row is deleted during the upload', async () => {
    const {socket, reply} = await sendHalf();
    await account.push(deleted(file, 1));
    socket.write('llo');
    expect(refusal(await reply)).toBe('409 row_missing');
    expect(readdirSync(inStore())).not.toContain(account.user.id);
  });

  test('erases an unfinished upload with its account, and no other', async () => {
    const {socket} = await sendHalf();
    await (await backend.register()).call('DELETE', '/account');
    expect(incoming()).toHaveLength(1);
    await account.call('DELETE', '/account');
    expect(incoming()).toEqual([]);
    socket.destroy();
  });

  test('keeps apart two owners that use one file id', async () => {
    const other = await backend.registerPremium();
    await account.push(file);
    await account.upload(id, 'mine.');
    expect(refusal(await other.download(id))).toBe('404 not_found');
    expect(refusal(await other.upload(id, 'yours'))).toBe('409 row_missing');
    await other.push(file);
    await other.upload(id, 'yours');
    expect([await textOf(account), await textOf(other)]).toEqual([
      'mine.',
      'yours',
    ]);
    expect(
      refusal(await other.download(`..%2F${account.user.id}%2F${id}`)),
    ).toBe('404 not_found');
  });

  test('lets a lapsed user download, and nothing more', async () => {
    await account.push(file);
    await account.upload(id, 'hello');
    await account.buy('expired');
    for (const reply of [
      await account.push(file),
      await account.pull(),
      await account.upload(id, 'hello'),
    ]) {
      expect(refusal(reply)).toBe('402 premium_required');
    }
    expect(await textOf(account)).toBe('hello');
  });

  test('purges what a killed server left, but no upload under way', async () => {
    writeFileSync(inStore('incoming', 'old'), '');
    writeFileSync(inStore('incoming', 'new'), '');
    utimesSync(inStore('incoming', 'old'), 0, 0);
    await backend.purge();
    expect(incoming()).toEqual(['new']);
  });
});
