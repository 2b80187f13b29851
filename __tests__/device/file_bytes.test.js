import fs from 'node:fs';
import {keptBytes, withPickedBytes} from '../../src/device/file_bytes';
import {keepFile, pickFile} from '../../src/device/files';
import {phone, phoneFolder, resetPhone} from '../doubles/phone';

const CONTENT = Buffer.from([0, 127, 128, 255, 10]);

beforeEach(() => {
  phone.pick = {name: 'Draft.docx', content: CONTENT};
});
afterEach(resetPhone);

test('reads a kept file in ranges, up to its end', async () => {
  const {localPath} = await keepFile(await pickFile(), 'id');
  const {size, read} = await keptBytes(localPath);
  expect(size).toBe(5);
  expect([...(await read(1, 3))]).toEqual([127, 128, 255]);
  expect([...(await read(3, 100))]).toEqual([255, 10]);
  expect([...(await read(5, 1))]).toEqual([]);
  expect([...(await read(0, 0))]).toEqual([]);
});

test('says when a kept file is gone', async () => {
  await expect(keptBytes('gone.docx')).rejects.toThrow('missing_file');
});

test('reads a picked file of unknown size, and leaves no copy', async () => {
  phone.pick.size = null;
  const bytes = await withPickedBytes(await pickFile(), ({size, read}) =>
    read(0, size),
  );
  expect(CONTENT.equals(bytes)).toBe(true);
  expect([...fs.readdirSync(phoneFolder('Caches'))]).toEqual([]);
});
