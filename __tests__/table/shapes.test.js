import {describeTable} from '../../src/intake/table/columns';
import {findDayOrder} from '../../src/intake/table/days';
import {pastedSheets} from '../../src/intake/table/read_table';
import {readFile, remarksOf} from './tables';

const said = remarks =>
  remarks.map(({author, summary, sectionIds, aside}) =>
    [author, aside ?? summary, ...sectionIds].join(' / '),
  );

const QUESTIONNAIRE = `Timestamp,E-mail address,Name (optional),Stars?,How was Chapter 2?,What else?
2027/02/03 10:00:00,a@example.com,Reader A,4,Too many boats.,"The map helps.
Chapters 5-6 repeat each other."
2027/02/04 11:00:00,,,5,N/A,Cut the dream.
2027/02/05 12:00:00,,anonymous,2,"Slow, but warm.",`;

const TRACKER = [
  ['Ch', 'Issue', 'Raised by', 'Category', 'Priority', 'Status', 'Page'],
  [
    '2',
    'Too many boats; cut one',
    'Reader A & Reader B',
    'pacing, plot',
    'High',
    'Fixed',
    '14',
  ],
  ['5-6', 'Who owns the café?', 'Reader B', 'Plot', 'soon', "won't fix", ''],
  ['', 'The title misleads', '', '', '', '', ''],
];

const written = (rows, delimiter = ',') =>
  rows
    .map(row => row.map(cell => (/[,;]/.test(cell) ? `"${cell}"` : cell)))
    .map(row => row.join(delimiter))
    .join('\n');

test('a questionnaire gives each row its own reader, and each answer its points', async () => {
  const remarks = await readFile(QUESTIONNAIRE);
  expect(said(remarks)).toEqual([
    'Reader A / Too many boats. / Chapter 2',
    'Reader A / The map helps.',
    'Reader A / Chapters 5-6 repeat each other. / Chapter 5 / Chapter 6',
    'Anonymous 1 / noAnswer / Chapter 2',
    'Anonymous 1 / Cut the dream.',
    'Anonymous 2 / Slow, but warm. / Chapter 2',
  ]);
  expect(remarks[0]).toMatchObject({
    comment: 'How was Chapter 2?',
    receivedOn: '2027-02-03',
  });
});

test('an anonymous answer has the same mark wherever its row stands', async () => {
  const [header, ...rows] = QUESTIONNAIRE.split('\n');
  const marksOf = async text =>
    (await readFile(text)).filter(one => one.isAnonymous).map(one => one.mark);
  const [later] = await marksOf([header, rows.at(-1)].join('\n'));
  expect((await marksOf(QUESTIONNAIRE)).indexOf(later)).toBe(2);
});

test('a tracker gives each reader of a row a note, and keeps what it cannot read', async () => {
  const remarks = await readFile(written(TRACKER));
  expect(said(remarks)).toEqual([
    'Reader A / Too many boats; cut one / Chapter 2',
    'Reader B / Too many boats; cut one / Chapter 2',
    'Reader B / Who owns the café? / Chapter 5 / Chapter 6',
    ' / The title misleads',
  ]);
  expect(remarks.slice(1, 3)).toMatchObject([
    {
      tags: ['pacing', 'plot'],
      priority: 'high',
      state: 'complete',
      location: 'p. 14',
    },
    {tags: ['Plot'], state: 'declined', comment: 'Priority: soon'},
  ]);
});

test.each([
  ['semicolons', written(TRACKER, ';')],
  ['tabs', written(TRACKER, '\t')],
  [
    'a title and blank rows',
    `Feedback, round two\n,,,\n\n${written(TRACKER).replace('\n', '\n,,,,,,\n')}\n\n`,
  ],
  ['short rows', written(TRACKER).replace(/,+$/gm, '')],
  [
    'Windows',
    `\ufeffsep=;\r\n${written(TRACKER, ';').replaceAll('\n', '\r\n')}`,
  ],
  ['an empty first column', written(TRACKER.map(row => ['', ...row]))],
  [
    'Markdown',
    [TRACKER[0], TRACKER[0].map(() => '---'), ...TRACKER.slice(1)]
      .map(row => `| ${row.join(' | ')} |`)
      .join('\n'),
  ],
])('%s change nothing, in a file or a paste', async (_, text) => {
  const clean = await readFile(written(TRACKER));
  expect(await readFile(text)).toEqual(clean);
  expect(await remarksOf(pastedSheets(text)[0])).toEqual(clean);
});

test('a known reader is never split, whatever is in their name', async () => {
  const readers = ['Reader, Senior'];
  const remarks = await readFile('WHO,NOTE\n"Reader, Senior",Slow', 'a.csv', {
    readers,
  });
  expect(said(remarks)).toEqual(['Reader, Senior / Slow']);
});

test.each([
  '\tReader A\tReader B\nChapter 1\tSlow.\t\nCh 2\t\tFunny.\nOverall\tLong.',
  'Chapter,Reader A,Reader B\n1,Slow.,\n2,,Funny.\nGeneral,Long.,',
  'Reader\tChapter 1\tChapter 2\tOverall\nReader A\tSlow.\t\tLong.\nReader B\t\tFunny.',
])('a grid gives each cell to its reader and chapter: %j', async text => {
  expect(said(await remarksOf(pastedSheets(text)[0])).sort()).toEqual([
    'Reader A / Long.',
    'Reader A / Slow. / Chapter 1',
    'Reader B / Funny. / Chapter 2',
  ]);
});

test('a grid may have titles down its side, and a column of the writer’s own', async () => {
  const grid = '\tReader A\tReader B\tRemarks\nLow Tide\tSlow.\t\tAgreed';
  expect(await readFile(grid, 'a.tsv')).toMatchObject([
    {author: 'Reader A', missing: ['Low Tide'], comment: 'Remarks: Agreed'},
  ]);
});

test.each(['４', '4e+00', '4/5'])(
  '%s is a rating, and no note',
  async stars => {
    expect(await readFile(QUESTIONNAIRE.replace(',4,', `,${stars},`))).toEqual(
      await readFile(QUESTIONNAIRE),
    );
  },
);

test('a total below the answers is nobody', async () => {
  expect(await readFile(`${QUESTIONNAIRE}\nTotal,,,11`)).toEqual(
    await readFile(QUESTIONNAIRE),
  );
});

test('columns that are headed by topics are nobody’s', async () => {
  const remarks = await readFile(
    'Chapter,Pacing,What worked\n3,Slow.,The fog.',
  );
  expect(remarks).toMatchObject([
    {summary: 'Slow.', comment: 'Pacing', sectionIds: ['Chapter 3']},
    {summary: 'The fog.', comment: 'What worked', sectionIds: ['Chapter 3']},
  ]);
  expect(remarks.some(remark => 'author' in remark)).toBe(false);
});

test('rows with no header keep their first row', async () => {
  const [sheet] = pastedSheets('Chapter 3\tWhy does she go?\nch 7\tFlat');
  expect(said(await remarksOf(sheet))).toEqual([
    ' / Why does she go? / Chapter 3',
    ' / Flat / Chapter 7',
  ]);
});

test('headings in another language are still a header', () => {
  const [sheet] = pastedSheets(
    'Kapitel\tAnmerkung\nChapter 3\tZu lang.\nChapter 4\tSchön.',
  );
  const {columns} = describeTable(sheet, {readers: [], sections: [], tags: []});
  expect(columns).toMatchObject([
    {heading: 'Kapitel', role: 'section'},
    {heading: 'Anmerkung', role: 'note'},
  ]);
});

test.each([
  'Hello, and thanks\nThe start is slow, I think\nBest, Reader A',
  'Is it slow? Is it long, or dull?\nYes, a bit\nNo, not dull',
  '•\tToo slow\n•\tOdd name',
  '1.\tToo slow\n2.\tOdd name',
  '\tThe start is slow.\n\tThe end is fast.',
  'Notes\nChapter 1, page 3: slow\nChapter 2, page 9: fast',
  '10:01:02\tReader A:\tToo slow\n10:01:09\tReader B:\tNot for me',
  'From:\tReader A\nTo:\tMe\nSubject:\tNotes\nToo slow.',
])('prose, lists and chats are no table: %j', text => {
  expect(pastedSheets(text)).toBeNull();
});

test.each([
  [['3/2/2027', '25/2/2027'], {order: 'dayFirst'}],
  [['3/2/27 9:00', '2/25/27 9:00'], {order: 'monthFirst'}],
  [
    ['2027-02-03', '4 Feb 2027', 'Feb 5, 2027', '2.2.2027'],
    {order: 'dayFirst'},
  ],
  [
    ['3/2/2027'],
    {cell: '3/2/2027', dayFirst: '2027-02-03', monthFirst: '2027-03-02'},
  ],
])('a column of %j is settled, or asked about', (cells, expected) => {
  expect(findDayOrder(cells)).toEqual(expected);
});
