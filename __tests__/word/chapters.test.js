import {readWord} from '../../src/intake/word/read_word';
import {wordRemarks} from '../../src/intake/word/remarks';
import {asSections, CHAPTERS} from '../support/pastes';
import {docx, heading, marked, p, run, sourceOf, style, styleXml} from './docx';

const REMARK = Symbol('a paragraph with a comment');
const PROSE = p('They walked on until the light went.');
const centered = text => p(text, '<w:jc w:val="center"/>');
const bold = text => p(run(text, '<w:b/>'));

// Where each comment is filed: a section's name, "+name" for a chapter that the
// project lacks, or null.
async function filed(rows, names = [], parts = {}) {
  const body = rows.map((row, id) =>
    row === REMARK
      ? p(marked(id, 'It rained.'))
      : row.startsWith('<')
        ? row
        : p(row),
  );
  const comments = rows.flatMap((row, id) =>
    row === REMARK ? {id, text: 'Hm.'} : [],
  );
  const file = await readWord(sourceOf(docx({body, comments, ...parts})));
  return wordRemarks(file, asSections(names)).remarks.map(
    ({sectionIds: [id], missing: [name]}) => id ?? (name ? `+${name}` : null),
  );
}

const THREE = ['Chapter 1', 'Chapter 2', 'Chapter 3'];
const TITLED = ['1. Arrival', '2. Anna', '3. Thaw'];

test.each([
  [
    'headings',
    [REMARK, heading('Chapter One'), REMARK, heading('Chapter Four'), REMARK],
    THREE,
    [null, 'Chapter 1', '+Chapter Four'],
  ],
  [
    'plain lines',
    ['CHAPTER ONE', REMARK, 'Chapter 2: Anna', REMARK, 'Chapter III.', REMARK],
    THREE,
    THREE,
  ],
  [
    'plain lines in an empty project',
    ['Prologue', REMARK, 'Chapter 1', centered('Arrival'), REMARK],
    [],
    ['+Prologue', '+Chapter 1: Arrival'],
  ],
  [
    'a title after a line break',
    [heading(['Chapter 9', '<w:r><w:br/></w:r>', 'Thaw']), REMARK],
    ['Thaw'],
    ['Thaw'],
  ],
  [
    'bare numbers',
    ['1', REMARK, '2', REMARK, '1987', REMARK, '3', REMARK],
    ['Chapter 1'],
    ['Chapter 1', '+Chapter 2', '+Chapter 2', '+Chapter 3'],
  ],
  [
    'Roman numbers',
    ['I', REMARK, 'II', REMARK],
    TITLED,
    ['1. Arrival', '2. Anna'],
  ],
  [
    'numbered titles',
    ['1. Arrival', REMARK, '2. Who Knew?', REMARK],
    [],
    ['+1. Arrival', '+2. Who Knew?'],
  ],
  [
    'another language',
    ['Kapitel 1', REMARK, 'Kapitel 2', REMARK],
    [],
    ['+Kapitel 1', '+Kapitel 2'],
  ],
  [
    'titles alone',
    ['Arrival', REMARK, 'Anna', REMARK],
    TITLED,
    ['1. Arrival', '2. Anna'],
  ],
  [
    'titles of one look, one of them new',
    [bold('Arrival'), REMARK, bold('Frost'), REMARK, bold('Thaw'), REMARK],
    TITLED,
    ['1. Arrival', '+Frost', '3. Thaw'],
  ],
  [
    'centered titles',
    [
      centered('Arrival'),
      REMARK,
      centered('* * *'),
      REMARK,
      centered('Thaw'),
      REMARK,
    ],
    [],
    ['+Arrival', '+Arrival', '+Thaw'],
  ],
  [
    'one chapter that missed its style',
    [heading('Arrival'), REMARK, bold('Anna'), REMARK, heading('Thaw'), REMARK],
    TITLED,
    TITLED,
  ],
  [
    'prose that names a chapter',
    [
      'Chapter 1',
      'Chapter 2 was the hardest to write.',
      'Chapter 3 was easy!',
      '“Anna?”',
      'Anna.',
      REMARK,
    ],
    TITLED,
    ['1. Arrival'],
  ],
  [
    'a letter’s signature',
    [heading('Arrival'), PROSE, 'Anna', REMARK, heading('Thaw'), REMARK],
    TITLED,
    ['1. Arrival', '3. Thaw'],
  ],
  [
    'a numbered list',
    ['Chapter 3', PROSE, '1. Eggs', '2. Milk', REMARK],
    THREE,
    ['Chapter 3'],
  ],
  [
    'numbered scenes',
    [
      heading('Chapter 2'),
      heading('1', 2),
      REMARK,
      heading('Chapter 3'),
      heading('1', 2),
      PROSE,
      heading('2', 2),
      REMARK,
    ],
    THREE,
    ['Chapter 2', 'Chapter 3'],
  ],
  [
    'a subheading that is another chapter’s title',
    [
      heading('Chapter 1'),
      heading('Thaw', 2),
      REMARK,
      heading('Anna', 2),
      REMARK,
    ],
    TITLED,
    ['1. Arrival', '1. Arrival'],
  ],
  [
    'a title under another number',
    [heading('Chapter 2: Thaw'), REMARK, heading('Chapter 3: Anna'), REMARK],
    TITLED,
    ['3. Thaw', '2. Anna'],
  ],
  [
    'a book’s title above its chapters',
    [
      heading('Winter'),
      heading('Arrival', 2),
      REMARK,
      heading('Thaw', 2),
      REMARK,
    ],
    [],
    ['+Arrival', '+Thaw'],
  ],
  [
    'parts',
    [
      heading('Part One'),
      heading('Arrival', 2),
      REMARK,
      heading('Part Two'),
      REMARK,
      heading('Thaw', 2),
      REMARK,
    ],
    TITLED,
    ['1. Arrival', null, '3. Thaw'],
  ],
  [
    'only parts',
    [heading('Act 1'), REMARK, heading('Act 2'), REMARK],
    [],
    ['+Act 1', '+Act 2'],
  ],
  [
    'a narrator who returns',
    [heading('Anna'), REMARK, heading('Ben'), REMARK, heading('Anna'), REMARK],
    [],
    ['+Anna', '+Ben', '+Anna (2)'],
  ],
  [
    'a typed table of contents',
    [
      'Contents',
      ...THREE,
      REMARK,
      'Chapter 1',
      REMARK,
      'Chapter 2',
      PROSE,
      'Chapter 3',
      REMARK,
    ],
    THREE,
    [null, 'Chapter 1', 'Chapter 3'],
  ],
  [
    'Word’s table of contents',
    [
      p('Chapter 2', style('TOC1')),
      p(['Chapter 3', '<w:r><w:tab/></w:r>', '41']),
      REMARK,
      heading('Chapter 1'),
      REMARK,
    ],
    THREE,
    [null, 'Chapter 1'],
  ],
])('%s', async (_, rows, sections, expected) => {
  expect(await filed(rows, sections)).toEqual(expected);
});

test('chapters that start again in each part stay apart, on a later import too', async () => {
  const rows = [
    'Part One',
    'Chapter 1',
    REMARK,
    'Part Two',
    'Chapter 1',
    REMARK,
  ];
  const names = ['Part One, Chapter 1', 'Part Two, Chapter 1'];
  expect(await filed(rows)).toEqual(names.map(name => `+${name}`));
  expect(await filed(rows, names)).toEqual(names);
  expect(await filed(rows, THREE)).toEqual(['Chapter 1', `+${names[1]}`]);
});

test('a translated style, and one that is based on it', async () => {
  const styles =
    styleXml('berschrift1', 'heading 1') +
    styleXml('Mine', 'Mine', '', '<w:basedOn w:val="berschrift1"/>');
  const rows = [
    p('Ankunft', style('berschrift1')),
    REMARK,
    p('Tau', style('Mine')),
    REMARK,
  ];
  expect(await filed(rows, [], {styles})).toEqual(['+Ankunft', '+Tau']);
});

describe('headings that Word numbers', () => {
  const inList = id =>
    `<w:numPr><w:ilvl w:val="0"/><w:numId w:val="${id}"/></w:numPr>`;
  const design = (id, start, notation, text) =>
    `<w:abstractNum w:abstractNumId="${id}"><w:lvl w:ilvl="0"><w:start w:val="${start}"/><w:numFmt w:val="${notation}"/><w:lvlText w:val="${text}"/></w:lvl></w:abstractNum>`;
  const list = (id, designId, more = '') =>
    `<w:num w:numId="${id}"><w:abstractNumId w:val="${designId}"/>${more}</w:num>`;
  const parts = {
    styles: styleXml('Heading1', 'heading 1', inList(1)),
    numbering: [
      design(0, 12, 'upperRoman', 'Chapter %1'),
      design(1, 1, 'none', ''),
      list(1, 0),
      list(2, 1),
      list(
        3,
        0,
        '<w:lvlOverride w:ilvl="0"><w:startOverride w:val="17"/></w:lvlOverride>',
      ),
    ].join(''),
  };
  const listed = (text, id) => p(text, style('Heading1') + inList(id));
  const deleted = heading(
    '<w:del><w:r><w:delText>Frost</w:delText></w:r></w:del>',
  );

  test.each([
    [
      'from the start of their list',
      [heading(''), REMARK, heading('Anna'), REMARK],
      ['Chapter 12', 'Chapter 13'],
    ],
    [
      'past an unnumbered one',
      [listed('Dedication', 2), REMARK, heading('Anna'), REMARK],
      ['+Dedication', 'Chapter 12'],
    ],
    [
      'past a blank one',
      [listed('Chapter 3', 2), REMARK, listed('', 2), REMARK],
      ['Chapter 3', 'Chapter 3'],
    ],
    [
      'past a deleted one',
      [heading('Anna'), deleted, REMARK, heading('Thaw'), REMARK],
      ['Chapter 12', 'Chapter 13'],
    ],
    [
      'anew',
      [heading(''), PROSE, listed('', 3), REMARK, listed('', 3), REMARK],
      ['Chapter 17', 'Chapter 18'],
    ],
  ])('count %s', async (_, rows, expected) => {
    expect(await filed(rows, CHAPTERS, parts)).toEqual(expected);
  });

  test('are offered under the number that Word shows', async () => {
    expect(await filed([heading('Anna'), REMARK], [], parts)).toEqual([
      '+Chapter 12: Anna',
    ]);
  });
});
