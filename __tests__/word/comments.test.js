import {readWord} from '../../src/intake/word/read_word';
import {
  docx,
  docxParts,
  marked,
  p,
  rangeEnd,
  rangeStart,
  reference,
  relationships,
  run,
  sourceOf,
  zipOf,
} from './docx';

const read = file => readWord(sourceOf(docx(file)));
const commentsOf = async file => (await read(file)).comments;

const THREAD = [
  {id: 1, text: 'Why here?\nIt comes too soon.'},
  {id: 2, author: 'Reader B', text: 'Agreed.', parent: 1},
];
const QUESTION = {author: 'Reader A', text: 'Why here? It comes too soon.'};

test('Word: passages, replies and resolved threads, in the order of the text', async () => {
  const comments = await commentsOf({
    body: [
      p(['Before ', marked([3, 4], 'the <gate> & wall'), ' after.']),
      p([rangeStart(1), rangeStart(2), 'One half.']),
      p(['Other half.', rangeEnd(1), rangeEnd(2), ' Unmarked.']),
    ],
    comments: [
      ...THREAD,
      {id: 3, text: 'Old.', done: true},
      {id: 4, text: 'Gone?', parent: 3},
    ],
  });
  expect(comments).toMatchObject([
    {text: 'Old.', passage: 'the <gate> & wall', isResolved: true},
    {text: 'Gone?', isResolved: true},
    {
      text: THREAD[0].text,
      passage: 'One half. Other half.',
      replyTo: null,
      isResolved: false,
    },
    {author: 'Reader B', replyTo: QUESTION, follows: null},
  ]);
});

test('Google Docs: with no list of threads, a comment on the same words shows the first', async () => {
  const comments = await commentsOf({
    threads: false,
    body: [
      p([
        `<w:sdt><w:sdtPr><w:tag w:val="goog_rdk_0"/></w:sdtPr><w:sdtContent>${rangeStart(1)}${rangeStart(2)}</w:sdtContent></w:sdt>`,
        'The ',
        marked(3, 'storm'),
        rangeEnd(1),
        rangeEnd(2),
      ]),
    ],
    comments: [...THREAD, {id: 3, text: 'Which?'}],
  });
  expect(comments).toMatchObject([
    {passage: 'The storm', follows: null},
    {passage: 'The storm', replyTo: null, follows: QUESTION},
    {passage: 'storm', follows: null},
  ]);
});

test.each([true, false])(
  'LibreOffice: a reply has no range of its own (threads: %s)',
  async threads => {
    const [, reply] = await commentsOf({
      threads,
      body: [p([marked(1, 'The storm'), reference(2), ' passed.'])],
      comments: THREAD,
    });
    expect(reply.passage).toBe('The storm');
    expect(reply.replyTo ?? reply.follows).toEqual(QUESTION);
  },
);

test('LibreOffice: a list of only the resolved comments hides no reply', async () => {
  const parts = docxParts({
    body: [p([marked(1, 'The storm'), reference(2), marked(3, ' passed.')])],
    comments: [...THREAD, {id: 3, text: 'Mended.', done: true}],
  });
  parts['word/commentsExtended.xml'] = parts[
    'word/commentsExtended.xml'
  ].replace(/<w15:commentEx [^>]*done="0"[^>]*>/g, '');
  expect((await readWord(sourceOf(zipOf(parts)))).comments).toMatchObject([
    {isResolved: false},
    {passage: 'The storm', follows: QUESTION},
    {isResolved: true},
  ]);
});

test('Pages: ranges between paragraphs, and indented XML', async () => {
  const parts = docxParts({
    body: [
      p('Unmarked.'),
      rangeStart(0),
      p('A whole paragraph.'),
      '<w:commentRangeEnd w:id="0"/>',
      p(reference(0)),
    ],
    comments: [{id: 0, text: 'Cut.'}],
  });
  parts['word/document.xml'] =
    `\ufeff${parts['word/document.xml'].replaceAll('><', '>\n  <')}`;
  expect((await readWord(sourceOf(zipOf(parts)))).comments).toMatchObject([
    {text: 'Cut.', passage: 'A whole paragraph.'},
  ]);
});

test('parts under other names, with other prefixes', async () => {
  const parts = docxParts({
    body: [p(marked(0, 'Rain'))],
    comments: [{id: 0, text: 'Wet.'}],
  });
  const renamed = xml => xml.replace(/\bw:/g, 'ns0:');
  const zip = zipOf({
    '_rels/.rels': relationships({officeDocument: '/word/document2.xml'}),
    'word/_rels/document2.xml.rels': relationships({comments: 'comments1.xml'}),
    'word/document2.xml': renamed(parts['word/document.xml']),
    'word/comments1.xml': renamed(parts['word/comments.xml']),
  });
  expect((await readWord(sourceOf(zip))).comments).toMatchObject([
    {author: 'Reader A', text: 'Wet.', passage: 'Rain'},
  ]);
});

test('emoji, symbols, fields and breaks read as they show', async () => {
  const xml = [
    run('Well'),
    '<w:r><w:noBreakHyphen/></w:r>',
    run('put '),
    '<w:r><mc:AlternateContent><mc:Choice><w:t>twice</w:t></mc:Choice><mc:Fallback><w:t>😀</w:t></mc:Fallback></mc:AlternateContent></w:r>',
    '<w:r><w:instrText>PAGE</w:instrText><w:br/><w:sym w:font="Wingdings" w:char="F04A"/></w:r>',
    run(' מצוין'),
  ].join('');
  const [{text}] = await commentsOf({
    body: [p(reference(0))],
    comments: [{id: 0, xml}],
  });
  expect(text).toBe('Well-put 😀\n🙂 מצוין');
});

test('tracked changes are noticed, and a comment on a deletion shows it', async () => {
  const deleted = text =>
    `<w:del><w:r><w:delText>${text}</w:delText></w:r></w:del>`;
  const file = {
    body: [
      p(
        marked(0, [
          'A ',
          deleted('big'),
          `<w:ins>${run('small')}</w:ins>`,
          ' boat',
        ]),
      ),
      p(marked(1, deleted('Needless.'))),
    ],
    comments: [
      {id: 0, text: 'Better?'},
      {id: 1, text: 'Cut this.'},
    ],
  };
  expect(await read(file)).toMatchObject({
    hasChanges: true,
    comments: [{passage: 'A small boat'}, {passage: 'Needless.'}],
  });
  expect((await read({...file, body: [p('Plain.')]})).hasChanges).toBe(false);
});

test('a comment in a footnote, or tied to nothing, is kept', async () => {
  const comments = await commentsOf({
    body: [
      p('First.'),
      p(['Second.', '<w:r><w:footnoteReference w:id="2"/></w:r>']),
    ],
    footnotes: `<w:footnote w:id="2">${p(marked(1, 'See the map.'))}</w:footnote>`,
    comments: [
      {id: 0, text: 'Adrift.'},
      {id: 1, text: 'Which map?'},
    ],
  });
  expect(comments).toMatchObject([
    {text: 'Which map?', passage: 'See the map.', paragraph: 1},
    {text: 'Adrift.', passage: '', paragraph: null},
  ]);
});

test('a file without comments gives its text, with its lists', async () => {
  const item = text => p(text, '<w:numPr><w:numId w:val="3"/></w:numPr>');
  const {letter} = await read({
    body: [
      p('Two things:'),
      p(''),
      item('The start.'),
      item('The end.'),
      p('Thanks.'),
    ],
  });
  expect(letter).toBe('Two things:\n\n- The start.\n- The end.\n\nThanks.');
});

test('progress rises in steps to the end', async () => {
  const fractions = [];
  const file = docx({body: Array(6000).fill(p('The rain kept on.'))});
  await readWord(sourceOf(file), {
    onProgress: fraction => fractions.push(fraction),
  });
  expect(fractions.length).toBeGreaterThan(5);
  expect(fractions).toEqual(fractions.toSorted((a, b) => a - b));
  expect(fractions.at(-1)).toBe(1);
});
