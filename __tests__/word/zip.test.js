import {randomBytes} from 'node:crypto';
import fc from 'fast-check';
import {deflateSync, Zip, ZipDeflate} from 'fflate';
import {listEntries} from '../../src/utils/zip/directory';
import {unpackBytes, unpackText} from '../../src/utils/zip/unpack';
import {sourceOf, zipOf} from './docx';

async function unpackAll(bytes) {
  const source = sourceOf(bytes);
  const files = {};
  for (const entry of await listEntries(source)) {
    const pieces = [];
    await unpackBytes(source, entry, piece => pieces.push(piece));
    files[entry.name] = Buffer.concat(pieces);
  }
  return files;
}

const directoryOf = zip => zip.lastIndexOf('PK\x01\x02');

test('gives back what was packed, stored or deflated', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.uint8Array({maxLength: 3000, size: 'max'}), {maxLength: 4}),
      fc.constantFrom(0, 6),
      async (contents, level) => {
        const files = Object.fromEntries(
          contents.map((bytes, at) => [`é/${at}`, Buffer.from(bytes)]),
        );
        expect(await unpackAll(zipOf(files, {level}))).toEqual(files);
      },
    ),
    {seed: 1, numRuns: 10},
  ));

test('reads a zip that was streamed, with its sizes after the bytes', async () => {
  const pieces = [];
  const zip = new Zip((error, piece) => pieces.push(piece));
  const entry = new ZipDeflate('a');
  const content = randomBytes(700_000);
  zip.add(entry);
  entry.push(content, true);
  zip.end();
  expect((await unpackAll(Buffer.concat(pieces))).a.equals(content)).toBe(true);
});

test('reads sizes from the 64-bit extra field', async () => {
  const sizes = Buffer.alloc(16);
  sizes.writeUInt32LE(5, 0);
  sizes.writeUInt32LE(5, 8);
  const zip = zipOf({a: 'hello'}, {level: 0, extra: {0x7777: sizes}});
  // fflate won't write that field, so another is renamed.
  zip.writeUInt16LE(1, zip.lastIndexOf('ww'));
  zip.fill(0xff, directoryOf(zip) + 20, directoryOf(zip) + 28);
  expect(String((await unpackAll(zip)).a)).toBe('hello');
});

test('holds only a piece at a time, and keeps characters whole', async () => {
  const text = 'ש😀é'.repeat(200_000);
  const source = sourceOf(zipOf({a: text}, {level: 0}));
  const read = jest.spyOn(source, 'read');
  const pieces = [];
  await unpackText(source, (await listEntries(source))[0], piece =>
    pieces.push(piece),
  );
  expect(pieces.join('') === text).toBe(true);
  expect(Math.max(...read.mock.calls.map(([, length]) => length))).toBeLessThan(
    source.size / 2,
  );
});

test('stops at the size that an entry declares', async () => {
  const zip = zipOf({a: new Uint8Array(1_000_000)});
  zip.writeUInt32LE(10, directoryOf(zip) + 24);
  const source = sourceOf(zip);
  const onBytes = jest.fn();
  await expect(
    unpackBytes(source, (await listEntries(source))[0], onBytes),
  ).rejects.toThrow('zip_damaged');
  expect(onBytes).not.toHaveBeenCalled();
});

test('does not hoard bytes that follow the last block', async () => {
  const zip = zipOf(
    {
      a: Buffer.concat([
        deflateSync(Buffer.from('hi')),
        Buffer.alloc(3_000_000),
      ]),
    },
    {level: 0},
  );
  zip.writeUInt16LE(8, directoryOf(zip) + 10);
  const source = sourceOf(zip);
  const read = jest.spyOn(source, 'read');
  await expect(
    unpackBytes(source, (await listEntries(source))[0], () => {}),
  ).rejects.toThrow('zip_damaged');
  expect(read.mock.calls.length).toBeLessThan(6);
});

test.each([
  [
    'a changed byte',
    zip => zip.fill('j', zip.indexOf('hello'), zip.indexOf('hello') + 1),
    'zip_damaged',
  ],
  ['a lost end', zip => zip.subarray(0, -10), 'zip_damaged'],
  [
    'a password',
    zip => zip.fill(1, directoryOf(zip) + 8, directoryOf(zip) + 9),
    'zip_encrypted',
  ],
  ['other content', () => Buffer.from('Dear writer'), 'not_zip'],
  ['nothing', () => Buffer.alloc(0), 'not_zip'],
])('refuses %s', async (_, spoil, code) => {
  await expect(
    unpackAll(spoil(zipOf({a: 'hello'}, {level: 0}))),
  ).rejects.toMatchObject({code});
});
