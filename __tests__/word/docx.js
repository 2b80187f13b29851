// Builds Word files for Jest, the browser tests and the benchmark.
const {strToU8, zipSync} = require('fflate');
const escape = require('lodash/escape');
const mapValues = require('lodash/mapValues');

const SCHEMAS = 'http://schemas.openxmlformats.org';
const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;
const NAMESPACES = [
  `xmlns:w="${SCHEMAS}/wordprocessingml/2006/main"`,
  `xmlns:mc="${SCHEMAS}/markup-compatibility/2006"`,
  'xmlns:w14="http://schemas.microsoft.com/office/word/2010/wordml"',
  'xmlns:w15="http://schemas.microsoft.com/office/word/2012/wordml"',
].join(' ');
const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const DOCX_TYPE =
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document';

const part = (root, content) =>
  `${DECLARATION}<${root} ${NAMESPACES}>${content}</${root}>`;

const relationships = targets =>
  `${DECLARATION}<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${Object.entries(
    targets,
  )
    .map(
      ([type, target], at) =>
        `<Relationship Id="rId${at}" Type="${RELATIONSHIPS}/${type}" Target="${target}"/>`,
    )
    .join('')}</Relationships>`;

const run = (text, format = '') =>
  `<w:r><w:rPr>${format}</w:rPr><w:t xml:space="preserve">${escape(text)}</w:t></w:r>`;

const isXml = content => content.startsWith('<');
const runs = content =>
  [content]
    .flat()
    .map(one => (isXml(one) ? one : run(one)))
    .join('');

// `content` is text, XML, or a list of them.
const p = (content, format = '') =>
  `<w:p><w:pPr>${format}</w:pPr>${runs(content)}</w:p>`;

const style = id => `<w:pStyle w:val="${id}"/>`;
const heading = (content, level = 1) => p(content, style(`Heading${level}`));
const rangeStart = id => `<w:commentRangeStart w:id="${id}"/>`;
const reference = id => `<w:r><w:commentReference w:id="${id}"/></w:r>`;
const rangeEnd = id => `<w:commentRangeEnd w:id="${id}"/>${reference(id)}`;

function marked(ids, content) {
  const all = [ids].flat();
  return (
    all.map(rangeStart).join('') + runs(content) + all.map(rangeEnd).join('')
  );
}

const paragraphId = (id, fromEnd = 0) => `${id}A${fromEnd}`;

function commentXml({
  id,
  author = 'Reader A',
  date = '2026-03-01T10:00:00Z',
  text = '',
  xml,
}) {
  const paragraphs = (
    xml ? [xml] : text.split('\n').map(line => run(line))
  ).map(
    (content, at, all) =>
      `<w:p w14:paraId="${paragraphId(id, all.length - 1 - at)}">${content}</w:p>`,
  );
  const dated = date && ` w:date="${date}"`;
  return `<w:comment w:id="${id}" w:author="${escape(author)}"${dated}>${paragraphs.join('')}</w:comment>`;
}

function threadXml({id, parent, done}) {
  const link =
    parent === undefined ? '' : ` w15:paraIdParent="${paragraphId(parent)}"`;
  return `<w15:commentEx w15:paraId="${paragraphId(id)}"${link} w15:done="${done ? 1 : 0}"/>`;
}

const styleXml = (id, name, format = '', more = '') =>
  `<w:style w:type="paragraph" w:styleId="${id}"><w:name w:val="${name}"/>${more}<w:pPr>${format}</w:pPr></w:style>`;

// A file's parts by path. A comment is `{id, author, date, text, parent, done}`;
// without `threads` the last two are left out, as Google Docs does.
function docxParts({
  body,
  comments = [],
  threads = true,
  styles,
  numbering,
  footnotes,
}) {
  const hasComments = comments.length > 0;
  const beside = Object.entries({
    styles: part(
      'w:styles',
      styles ??
        styleXml('Heading1', 'heading 1') + styleXml('Heading2', 'heading 2'),
    ),
    comments:
      hasComments && part('w:comments', comments.map(commentXml).join('')),
    commentsExtended:
      hasComments &&
      threads &&
      part('w15:commentsEx', comments.map(threadXml).join('')),
    numbering: numbering && part('w:numbering', numbering),
    footnotes: footnotes && part('w:footnotes', footnotes),
  }).filter(([, xml]) => xml);
  return {
    '[Content_Types].xml': `${DECLARATION}<Types xmlns="${SCHEMAS}/package/2006/content-types"><Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/><Default Extension="xml" ContentType="application/xml"/><Override PartName="/word/document.xml" ContentType="${DOCX_TYPE}.main+xml"/></Types>`,
    '_rels/.rels': relationships({officeDocument: 'word/document.xml'}),
    'word/_rels/document.xml.rels': relationships(
      Object.fromEntries(beside.map(([type]) => [type, `${type}.xml`])),
    ),
    'word/document.xml': part(
      'w:document',
      `<w:body>${body.join('')}</w:body>`,
    ),
    ...Object.fromEntries(
      beside.map(([type, xml]) => [`word/${type}.xml`, xml]),
    ),
  };
}

const zipOf = (parts, options) =>
  Buffer.from(
    zipSync(
      mapValues(parts, content =>
        typeof content === 'string' ? strToU8(content) : content,
      ),
      {mtime: '2026-03-01', ...options},
    ),
  );

const docx = file => zipOf(docxParts(file));

// Each row is a chapter's name, or a comment with the `passage` that it marks.
const manuscript = (rows, {body = []} = {}) =>
  docx({
    body: [
      ...rows.map((row, id) =>
        typeof row === 'string'
          ? heading(row)
          : p(marked(id, row.passage ?? 'The rain kept on.')),
      ),
      ...body,
    ],
    comments: rows.flatMap((row, id) =>
      typeof row === 'string' ? [] : {id, ...row},
    ),
  });

const sourceOf = bytes => ({
  size: bytes.length,
  read: async (position, length) => bytes.subarray(position, position + length),
});

module.exports = {
  DOCX_TYPE,
  docx,
  docxParts,
  heading,
  manuscript,
  marked,
  p,
  rangeEnd,
  rangeStart,
  reference,
  relationships,
  run,
  sourceOf,
  style,
  styleXml,
  zipOf,
};
