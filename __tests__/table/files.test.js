import fc from 'fast-check';
import {strToU8} from 'fflate';
import {pastedSheets, readTableFile} from '../../src/intake/table/read_table';
import {t} from '../../src/locales/i18n';
import {LIMITS} from '../../src/rules/limits';
import {readFile, sourceOf, workbookOf, xmlRows} from './tables';

const ROWS = [
  ['Reader', 'Note', 'Date', 'Chapter'],
  ['Reader A', 'The café is dull', 46421, 46609],
];
const CSV =
  'Reader,Note,Chapter\nReader A,"Slow, and ""long""",3\nReader B,Flat,4-5';

const rowsOf = (count, rowOf) =>
  ['Reader,Note', ...Array.from({length: count}, (_, n) => rowOf(n))].join(
    '\n',
  );

test('a workbook gives its filled sheets, and its dates as they show', async () => {
  const workbook = workbookOf({
    Notes: xmlRows(ROWS),
    Empty: '',
    More: xmlRows(ROWS),
  });
  const sheets = await readTableFile(sourceOf(workbook), 'a.XLSX');
  expect(sheets.map(sheet => sheet.name)).toEqual(['Notes', 'More']);
  // The spreadsheet has made a date of "8-10".
  expect(await readFile(workbook, 'a.xlsx')).toMatchObject([
    {
      summary: 'The café is dull',
      receivedOn: '2027-02-03',
      sectionIds: [],
      comment: 'Chapter: 2027-08-10',
    },
  ]);
});

test.each([
  ['not_unicode', 'a.csv', Uint8Array.of(99, 97, 102, 0xe9, 44, 120)],
  ['table_empty', 'a.csv', ',,\n\n'],
  ['table_quotes', 'a.csv', 'Reader,Note\nReader A,"Slow\nReader B,Flat'],
  ['table_too_wide', 'a.csv', 'a,'.repeat(LIMITS.tableColumns + 2)],
  ['table_too_long', 'a.csv', rowsOf(2 * LIMITS.tableRows, () => 'A,Slow')],
  ['table_many_readers', 'a.csv', rowsOf(600, n => `Reader ${n},Slow`)],
  ['table_many_notes', 'a.csv', rowsOf(3000, () => 'A & B & C & D,Slow')],
  ['text_too_large', 'a.csv', new Uint8Array(LIMITS.tableBytes + 1)],
  ['text_too_large', 'a.xlsx', workbookOf({A: ' '.repeat(LIMITS.tableBytes)})],
  ['not_workbook', 'a.xlsx', CSV],
  ['not_workbook', 'a.xlsx', workbookOf({A: '<row r="9000000000"/>'})],
  [
    'table_too_long',
    'a.xlsx',
    workbookOf({A: '<row r="900000"><c r="XFD900000"><v>1</v></c></row>'}),
  ],
])('%s refuses %s', async (code, name, content) => {
  await expect(readFile(content, name)).rejects.toMatchObject({code});
  expect(t(`table.failure.${code}`, {defaultValue: ''})).not.toBe('');
});

test('a damaged table is read, or refused in words', async () => {
  const samples = [
    ['a.csv', strToU8(CSV)],
    ['a.tsv', strToU8(CSV.replaceAll(',', '\t'))],
    ['a.xlsx', workbookOf({A: xmlRows(ROWS)})],
    ['sheet', strToU8(xmlRows(ROWS))],
  ];
  const slip = fc.tuple(
    fc.nat(),
    fc.nat(9),
    fc.string({unit: fc.constantFrom(...'",;\t\n|<>9Zé\0')}),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...samples),
      fc.array(slip, {minLength: 1, maxLength: 4}),
      async ([name, sample], slips) => {
        const bytes = [...sample];
        for (const [at, cut, added] of slips) {
          bytes.splice(at % bytes.length, cut, ...strToU8(added));
        }
        const text = Buffer.from(bytes).toString();
        const read = async () => {
          pastedSheets(text);
          return name === 'sheet'
            ? readFile(workbookOf({A: text}), 'a.xlsx')
            : readFile(Uint8Array.from(bytes), name);
        };
        const outcome = await read().then(
          remarks => remarks.every(({summary}) => summary !== ''),
          error =>
            t(`table.failure.${error.code}`, {defaultValue: ''}) !== '' ||
            error,
        );
        expect(outcome).toBe(true);
      },
    ),
    {seed: 7, numRuns: 400},
  );
});
