import maxBy from 'lodash/maxBy';
import Papa from 'papaparse';
import {LIMITS} from '../../rules/limits';
import {cleanText} from '../../rules/text';
import {codedError} from '../../utils/errors';
import {readTextFile} from '../read_text_file';
import {countFilled, findHeader, ROWS_TO_HEADER} from './header';
import {readWorkbook} from './workbook';

// A sheet is `{name, rows}`. Its cells are clean text, and no row is blank.

const DELIMITERS = ['\t', ';', ',', '|'];
const SAMPLED_CHARACTERS = 50_000;
const SAMPLED_ROWS = 500;

// A blank, Markdown's rule and fence, and Excel's note of the separator.
const NO_DATA = /^(?:[,;]*|:?-{3,}:?|`{3}\w*|sep=.?)$/;

// Lists, chats and mail headers have a tab after a marker, a time or a label.
const LEAD_IN = /^(?:[^\p{L}\d]|o|\(?\w{1,3}[.)]|\[?\d+:\d\d.{0,9}|.{1,40}:)$/u;

export const isTableFile = name => /\.(csv|tsv|xlsx)$/i.test(name);

function tidy(rows) {
  const filled = rows.filter(
    row => !row.every(cell => NO_DATA.test(cell.trim())),
  );
  if (filled.length > LIMITS.tableRows + ROWS_TO_HEADER) {
    throw codedError('table_too_long', {limit: LIMITS.tableRows});
  }
  return filled
    .map(row => row.map(cleanText))
    .map(row => row.slice(0, row.findLastIndex(Boolean) + 1))
    .filter(row => row.length > 0);
}

// Papa takes one kind of line end, and a file that was edited by hand has several.
const parse = (text, options) =>
  Papa.parse(text.replace(/\r\n?/g, '\n'), {newline: '\n', ...options});

// Papa's own guess goes wrong below a title, and among short rows.
function likeliestReading(text) {
  const readings = DELIMITERS.map(delimiter => {
    const sample = text.slice(0, SAMPLED_CHARACTERS);
    const {data} = parse(sample, {delimiter, preview: SAMPLED_ROWS});
    const rows = tidy(data);
    const split = rows.filter(row => row.length > 1).length;
    return {delimiter, data, rows, split, ...findHeader(rows)};
  });
  const best = maxBy(readings, 'named');
  return best.named > 1 ? best : maxBy(readings, 'split');
}

function rowsOf(text, delimiter) {
  const {data, errors} = parse(text, {delimiter});
  if (errors.length === 0) {
    return tidy(data);
  }
  // Between tabs, a quotation mark that opens a cell is often the reader's own.
  if ('\t|'.includes(delimiter)) {
    return tidy(parse(text, {delimiter, fastMode: true}).data);
  }
  throw codedError('table_quotes', {row: errors[0].row + 1});
}

function checked(sheets) {
  const filled = sheets.filter(({rows}) => rows.length > 0);
  if (filled.length === 0) {
    throw codedError('table_empty');
  }
  if (filled.some(({rows}) => rows.some(isTooWide))) {
    throw codedError('table_too_wide', {limit: LIMITS.tableColumns});
  }
  return filled;
}

const isTooWide = row => row.length > LIMITS.tableColumns;

export async function readTableFile(source, name) {
  if (/\.xlsx$/i.test(name)) {
    const sheets = await readWorkbook(source);
    return checked(sheets.map(sheet => ({...sheet, rows: tidy(sheet.rows)})));
  }
  const text = await readTextFile(source);
  return checked([
    {name, rows: rowsOf(text, likeliestReading(text).delimiter)},
  ]);
}

// Prose has commas too, but with a space after each, and under no header.
function isTable({delimiter, data, rows, end, named}) {
  const width = delimiter === '\t' ? Infinity : rows[end - 1]?.length;
  const fitting = rows.filter(
    (row, index) =>
      index >= end - 1 &&
      countFilled(row) > 1 &&
      row.length <= width &&
      !LEAD_IN.test(row.find(Boolean)),
  );
  const isUnspaced = row =>
    countFilled(row) > 1 && !row.some(cell => cell.startsWith(' '));
  return (
    fitting.length > 1 &&
    2 * fitting.length > rows.length &&
    (named > 1 || delimiter === '|' || data.some(isUnspaced))
  );
}

// Null unless the text is a table.
export function pastedSheets(text) {
  const reading = text.trim().includes('\n') && likeliestReading(text);
  return reading && isTable(reading)
    ? checked([{name: '', rows: rowsOf(text, reading.delimiter)}])
    : null;
}
