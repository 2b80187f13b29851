import fc from 'fast-check';
import {readWord} from '../../src/intake/word/read_word';
import {wordRemarks} from '../../src/intake/word/remarks';
import words from '../../src/locales/en/word.json';
import {LIMITS} from '../../src/rules/limits';
import {
  docx,
  docxParts,
  heading,
  marked,
  p,
  relationships,
  sourceOf,
  zipOf,
} from './docx';

const FILE = {
  body: [
    heading('Chapter 1'),
    p(marked([0, 1], 'Rain & wind.')),
    p('Chapter 2'),
    p(marked(2, 'Sun.')),
  ],
  comments: [
    {id: 0, text: 'Wet.'},
    {id: 1, text: 'Très.', parent: 0},
    {id: 2, text: 'Dry.', done: true},
  ],
};
const PARTS = docxParts(FILE);

function compoundFile(stream) {
  const bytes = Buffer.alloc(1536);
  bytes.write('d0cf11e0a1b11ae1', 'hex');
  bytes.writeUInt16LE(9, 30);
  bytes.writeUInt32LE(1, 48);
  bytes.write(stream, 1024 + 128, 'utf16le');
  return bytes;
}

const without = path =>
  zipOf(
    Object.fromEntries(Object.entries(PARTS).filter(([name]) => name !== path)),
  );

test.each([
  ['word_doc', 'a.doc', compoundFile('WordDocument')],
  ['word_doc', 'renamed.docx', compoundFile('WordDocument')],
  ['word_password', 'a.docx', compoundFile('EncryptedPackage')],
  ['word_password', 'file', compoundFile('EncryptionInfo')],
  [
    'word_odt',
    'renamed.docx',
    zipOf({
      mimetype: 'application/vnd.oasis.opendocument.text',
      'content.xml': '<a/>',
    }),
  ],
  ['word_pages', 'a.pages', zipOf({'Index/Document.iwa': 'x'})],
  ['word_pdf', 'renamed.docx', Buffer.from('%PDF-1.7\n')],
  ['word_rtf', 'a.doc', Buffer.from('{\\rtf1 Hello}')],
  ['word_link', 'a.gdoc', Buffer.from('{"doc_id": "1"}')],
  ['word_other', 'a.png', Buffer.from('not words')],
  [
    'word_other',
    'a.xlsx',
    zipOf({
      '_rels/.rels': relationships({officeDocument: 'xl/workbook.xml'}),
      'xl/workbook.xml': '<workbook/>',
    }),
  ],
  [
    'word_damaged',
    'deep.docx',
    docx({body: ['<w:p>'.repeat(1000), '</w:p>'.repeat(1000)]}),
  ],
  ['word_empty', 'a.docx', Buffer.alloc(0)],
  ['word_damaged', 'cut.docx', docx(FILE).subarray(0, 900)],
  ['word_damaged', 'no text.docx', without('word/document.xml')],
  ['word_damaged', 'comments lost.docx', without('word/comments.xml')],
  [
    'word_damaged',
    'half.docx',
    zipOf({
      ...PARTS,
      'word/comments.xml': PARTS['word/comments.xml'].slice(0, -200),
    }),
  ],
  [
    'word_too_many',
    'a.docx',
    zipOf({
      ...PARTS,
      'word/comments.xml': `<w:comments>${'<w:comment/>'.repeat(LIMITS.wordComments + 1)}</w:comments>`,
    }),
  ],
])('%s for %s', async (code, name, bytes) => {
  await expect(readWord(sourceOf(bytes), {name})).rejects.toMatchObject({code});
  expect(words.word.failure).toHaveProperty(code);
});

function withHugeEntry(path) {
  const zip = zipOf({...PARTS, 'word/media/photo.png': 'x'});
  zip.writeUInt32LE(LIMITS.wordUnpackedBytes + 1, zip.lastIndexOf(path) - 22);
  return sourceOf(zip);
}

test('text past the limit is refused before any is unpacked', async () => {
  const onProgress = jest.fn();
  await expect(
    readWord(withHugeEntry('word/document.xml'), {onProgress}),
  ).rejects.toThrow('word_too_large');
  expect(onProgress).not.toHaveBeenCalled();
});

test('pictures do not count towards the limit', async () => {
  expect(
    (await readWord(withHugeEntry('word/media/photo.png'))).comments,
  ).toHaveLength(3);
});

describe('a spoiled file is read or refused with a message', () => {
  // Each edit replaces a stretch with other bytes, or with a copy of another.
  const edits = fc.array(
    fc.record({
      at: fc.noBias(fc.nat(100_000)),
      drop: fc.nat(40),
      put: fc.oneof(fc.uint8Array({maxLength: 4}), fc.noBias(fc.nat(100_000))),
      keepsLength: fc.boolean(),
    }),
    {minLength: 1, maxLength: 3},
  );

  const spoil = (whole, changes) =>
    changes.reduce((bytes, {at, drop, put, keepsLength}) => {
      const start = at % bytes.length;
      const added =
        typeof put === 'number'
          ? bytes.subarray(put % bytes.length).subarray(0, 60)
          : put;
      return Buffer.concat([
        bytes.subarray(0, start),
        added,
        bytes.subarray(start + (keepsLength ? added.length : drop)),
      ]);
    }, Buffer.from(whole));

  async function outcomeOf(bytes) {
    try {
      const file = await readWord(sourceOf(bytes), {name: 'a.docx'});
      return wordRemarks(file, [{id: 'one', name: 'Chapter 1'}]).remarks.map(
        remark => remark.summary,
      );
    } catch (error) {
      expect(Object.keys(words.word.failure)).toContain(
        error.code ?? error.stack,
      );
      return null;
    }
  }

  test('damage to the zip never changes a comment', async () => {
    const zip = docx(FILE);
    const whole = await outcomeOf(zip);
    expect(whole).toHaveLength(3);
    await fc.assert(
      fc.asyncProperty(edits, async changes => {
        expect((await outcomeOf(spoil(zip, changes))) ?? whole).toEqual(whole);
      }),
      {seed: 1, numRuns: 200},
    );
  });

  test('damage to the XML inside', () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...Object.keys(PARTS)),
        edits,
        async (path, changes) => {
          await outcomeOf(
            zipOf({...PARTS, [path]: spoil(PARTS[path], changes)}, {level: 0}),
          );
        },
      ),
      {seed: 1, numRuns: 200},
    ));
});
