import {onlineManager} from '@tanstack/react-query';
import {retryFailures} from '../../src/sync/cycle';
import {codedError} from '../../src/utils/errors';
import {
  addFile,
  addProject,
  openDevices,
  plainNetwork,
  serverForTests,
  syncInTurn,
} from './device';

const server = serverForTests();

const states = async device =>
  (await device.all('SELECT uploadState FROM files ORDER BY num')).map(
    file => file.uploadState,
  );
const onUpload = handle => (request, deliver) =>
  request.method === 'put' ? handle(request, deliver) : deliver(request);

async function withFile(content = 'Dear writer') {
  const devices = await openDevices(server, 2);
  const [a, b] = devices;
  const {projectId} = await addProject(a);
  const id = await addFile(a, projectId, content);
  return {a, b, id, projectId, account: devices.account};
}

test.each(['Dear writer', ''])(
  'a file holding "%s" goes local, uploading, synced, and opens elsewhere',
  async content => {
    const {a, b, id} = await withFile(content);
    const seen = await states(a);
    a.network = onUpload(async (request, deliver) => {
      seen.push(...(await states(a)));
      return deliver(request);
    });
    await syncInTurn(a, b);
    expect([...seen, ...(await states(a))]).toEqual([
      'local',
      'uploading',
      'synced',
    ]);
    expect(await states(b)).toEqual(['synced']);

    const localPath = await b.fetchFile(id);
    expect(b.files.bytes.get(localPath).toString()).toBe(content);
    expect(await b.status()).toMatchObject({pending: 0});
  },
);

test('a file is downloaded once, however often it is asked for', async () => {
  const {a, b, id} = await withFile();
  await syncInTurn(a, b);
  const download = jest.spyOn(b.files, 'downloadFile');
  await Promise.all([b.fetchFile(id), b.fetchFile(id)]);
  await b.fetchFile(id);
  expect(download).toHaveBeenCalledTimes(1);
});

test('a cut-off upload waits, and the file is unavailable until it is through', async () => {
  const {a, b, id} = await withFile();
  a.network = onUpload(() => Promise.reject(codedError('timeout')));
  await expect(a.sync()).rejects.toMatchObject({code: 'timeout'});
  expect(await states(a)).toEqual(['local']);
  expect(await a.status()).toMatchObject({pending: 1, failed: 0});

  await b.sync();
  await expect(b.fetchFile(id)).rejects.toMatchObject({
    code: 'file_not_uploaded',
  });

  a.network = plainNetwork;
  await a.sync();
  expect(await b.fetchFile(id)).toBe(id);
});

test('a refused upload is listed, holds up no other, and goes on a retry', async () => {
  const {a, id, projectId} = await withFile('Short');
  await addFile(a, projectId, 'A longer letter');
  a.files.bytes.set(id, Buffer.from('Sho'));
  await a.sync();
  expect(await states(a)).toEqual(['failed', 'synced']);
  expect((await a.status()).failures).toMatchObject([{name: 'Letter.txt'}]);

  a.files.bytes.set(id, Buffer.from('Short'));
  await retryFailures(a.db);
  await a.sync();
  expect(await states(a)).toEqual(['synced', 'synced']);
});

test('a file still downloads after premium ends, but not when signed out', async () => {
  const {a, b, id, account} = await withFile();
  await syncInTurn(a, b);
  await account.buy('expired');
  const {api} = b;
  b.api = null;
  await expect(b.fetchFile(id)).rejects.toMatchObject({
    code: 'file_needs_sign_in',
  });
  b.api = api;
  expect(await b.fetchFile(id)).toBe(id);
});

test.each([
  ['file_unavailable', 'download_failed', undefined, false],
  ['file_unreachable', 'download_failed', undefined, true],
  ['file_server_failed', 'download_failed', 502, true],
  ['file_bad_reply', 'size_mismatch', 200, true],
  ['file_bad_reply', 'download_failed', 511, true],
  ['storage_full', 'storage_full', undefined, true],
])(
  'a download fails as %s after %s %s',
  async (reason, code, status, isOnline) => {
    const {a, b, id} = await withFile();
    await syncInTurn(a, b);
    b.files.downloadFile = () => Promise.reject(codedError(code, {status}));
    onlineManager.setOnline(isOnline);
    const error = await b.fetchFile(id).catch(failure => failure);
    onlineManager.setOnline(true);
    expect(error.code).toBe(reason);
  },
);

test('bytes that left the device are downloaded, or else called lost', async () => {
  const {a, id, projectId} = await withFile();
  await a.sync();
  const unsentId = await addFile(a, projectId, 'Never uploaded');
  a.files.bytes.clear();
  expect(await a.fetchFile(id)).toBe(id);
  await expect(a.fetchFile(unsentId)).rejects.toMatchObject({
    code: 'file_lost',
  });
});
