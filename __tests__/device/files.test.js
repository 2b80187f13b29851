import {randomBytes} from 'node:crypto';
import {once} from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {Platform} from 'react-native';
import {
  downloadFile,
  hasFile,
  keepFile,
  listKeptFiles,
  openFile,
  pickFile,
  removeFile,
  uploadBody,
} from '../../src/device/files';
import {LIMITS} from '../../src/rules/limits';
import {pause} from '../../src/utils/pause';
import {phone, phoneFolder, resetPhone} from '../doubles/phone';

const ID = '01900000-0000-7000-8000-000000000001';

jest.mock('../../src/utils/pause');

afterEach(resetPhone);

async function importFile(pick, options) {
  phone.pick = {name: 'Notes.pdf', content: 'bytes', ...pick};
  return keepFile(await pickFile(), ID, options);
}

const keptBytes = async localPath =>
  fs.readFileSync(fileURLToPath((await uploadBody(localPath)).uri));

// On Android the inbox stands for the user's own storage.
const storedFiles = () =>
  [...fs.readdirSync(phoneFolder(), {recursive: true})]
    .filter(name => fs.statSync(path.join(phone.root, name)).isFile())
    .filter(name => Platform.OS === 'ios' || !name.startsWith('Inbox'))
    .map(name => path.basename(name));

describe('picking', () => {
  test('gives null when the user cancels', async () => {
    expect(await pickFile()).toBeNull();
  });

  test('answers on iOS only once the picker has slid away', async () => {
    let hasGone = false;
    pause.mockImplementationOnce(async () => (hasGone = true));
    phone.pick = {content: 'a'};
    await pickFile();
    expect(hasGone).toBe(Platform.OS === 'ios');
  });

  test.each([
    [{name: null, size: null}, 'file', 'application/octet-stream', null],
    [{name: 'Draft.PDF'}, 'Draft.PDF', 'application/pdf', 1],
    [{name: 'pdf'}, 'pdf', 'application/octet-stream', 1],
    [{name: '😀'.repeat(300), type: 'a/b'}, '😀'.repeat(255), 'a/b', 1],
  ])(
    'fills in what is missing (%#)',
    async (pick, name, mimeType, sizeBytes) => {
      phone.pick = {content: 'a', ...pick};
      expect(await pickFile()).toMatchObject({name, mimeType, sizeBytes});
    },
  );
});

describe('keeping', () => {
  test('stores the same bytes once, until they are removed', async () => {
    const content = randomBytes(100_000);
    const onProgress = jest.fn();
    const {localPath, sizeBytes} = await importFile({content}, {onProgress});
    expect(sizeBytes).toBe(100_000);
    expect(content.equals(await keptBytes(localPath))).toBe(true);
    expect(onProgress).toHaveBeenLastCalledWith(1);
    expect(storedFiles()).toEqual([localPath]);
    expect(await listKeptFiles()).toEqual([localPath]);

    await removeFile(localPath);
    await removeFile(localPath);
    expect(await hasFile(localPath)).toBe(false);
    expect(await listKeptFiles()).toEqual([]);
  });

  test.each([
    ['../../a/b%2F 😀.DOCX', null, '.docx'],
    ['no extension', null, ''],
    ['a./../b', null, ''],
    ['Chapter 1.2', 'application/pdf', '.pdf'],
    ['Novel.scriv', null, '.scriv'],
  ])(
    'takes no more than an extension from %s',
    async (name, type, extension) => {
      const {localPath} = await importFile({name, type});
      expect(localPath).toBe(ID + extension);
      expect(await hasFile(localPath)).toBe(true);
    },
  );

  test.each([0, LIMITS.fileBytes])('takes a file of %d bytes', async size => {
    const {sizeBytes} = await importFile({content: Buffer.alloc(size)});
    expect(sizeBytes).toBe(size);
  });

  test.each([
    ['known', {}],
    ['unknown', {size: null}],
  ])(
    'refuses a larger file of %s size, and stores nothing',
    async (_, pick) => {
      const sizeBytes = LIMITS.fileBytes + 1;
      await expect(
        importFile({content: Buffer.alloc(sizeBytes), ...pick}),
      ).rejects.toMatchObject({code: 'too_large', sizeBytes});
      expect(storedFiles()).toEqual([]);
    },
  );

  test.each([
    [{failsCopy: true}, {}],
    [{}, {content: '', size: 5}],
  ])('leaves nothing after a failed copy (%#)', async (state, pick) => {
    Object.assign(phone, state);
    await expect(importFile(pick)).rejects.toMatchObject({code: 'copy_failed'});
    expect(storedFiles()).toEqual([]);
  });

  test('takes a missing path for no file, never for the whole folder', async () => {
    const {localPath} = await importFile();
    await removeFile('');
    expect(await hasFile(null)).toBe(false);
    expect(await listKeptFiles()).toEqual([localPath]);
  });
});

describe('opening', () => {
  test('shows the file under its name', async () => {
    const {localPath} = await importFile();
    await openFile({localPath, name: 'Notes.pdf'});
    const [viewed] = phone.viewed;
    expect(viewed.displayName).toBe('Notes.pdf');
    expect(fs.readFileSync(viewed.path, 'utf8')).toBe('bytes');
  });

  test('tells a missing viewer from a missing file', async () => {
    const {localPath} = await importFile();
    phone.hasViewer = false;
    await expect(openFile({localPath})).rejects.toMatchObject({
      code: 'no_viewer',
    });
    await expect(openFile({localPath: 'gone.pdf'})).rejects.toMatchObject({
      code: 'missing_file',
    });
  });
});

describe('downloading', () => {
  const server = http.createServer((request, response) => {
    if (request.headers.authorization !== 'Bearer token') {
      response.writeHead(401).end('12345');
    } else if (request.url === '/cut') {
      response.writeHead(200, {'content-length': 5});
      response.write('12', () => response.destroy());
    } else {
      response.end('12345');
    }
  });
  beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
  afterAll(() => once(server.close(), 'close'));

  const download = ({route = '/', ...file} = {}) =>
    downloadFile({
      url: `http://127.0.0.1:${server.address().port}${route}`,
      headers: {authorization: 'Bearer token'},
      id: ID,
      name: 'Notes.txt',
      sizeBytes: 5,
      ...file,
    });

  test('keeps the bytes, also when asked again', async () => {
    await download();
    const {localPath} = await download();
    expect(String(await keptBytes(localPath))).toBe('12345');
    expect(storedFiles()).toEqual([`${ID}.txt`]);
  });

  test.each([
    [{headers: {}}, {code: 'download_failed', status: 401}],
    [{sizeBytes: 6}, {code: 'size_mismatch'}],
    [{route: '/cut'}, {code: 'download_failed'}],
  ])('keeps nothing of %j', async (file, error) => {
    await expect(download(file)).rejects.toMatchObject(error);
    expect(storedFiles()).toEqual([]);
  });

  test('says when the disk is full', async () => {
    phone.isDiskFull = true;
    await expect(download()).rejects.toMatchObject({code: 'storage_full'});
  });

  test('gives up on a download that hangs', async () => {
    jest.useFakeTimers();
    phone.hangsDownload = true;
    const hanging = download();
    jest.runAllTimers();
    jest.useRealTimers();
    await expect(hanging).rejects.toMatchObject({code: 'download_failed'});
    expect(storedFiles()).toEqual([]);
  });
});
