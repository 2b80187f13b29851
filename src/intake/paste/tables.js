import {isBare, readHeading} from './headings';
import {squeezeSpaces} from './lines';
import {stripMarkers} from './markers';
import {findLocation} from './pages';
import {isKind, keyWords} from './section_keys';
import {isQuestion} from './sentences';
import {isNeutral, wordsOf} from './vocabulary';

// A spreadsheet quotes a cell that holds a line break or a quotation mark.
const QUOTED_CELL = /\t"((?:[^"\t]|""){1,2000})"(?=[\t\r\n]|$)/g;
const PIPED = /^\|.*\|$/;
const RULE = /^[-:| ]+$/;
const PAGE_COLUMN = /^(?:pages?|pg|p|location)\b/i;
const NUMBER = /^\d{1,5}(?:[-–]\d{1,5})?$/;
const LONGEST_COLUMN_NAME = 30;

// Puts each quoted cell on one line, so that its row is.
export const unwrapCells = text =>
  text.replace(QUOTED_CELL, (_quoted, cell) =>
    /[\n\r]/.test(cell) && !cell.includes('""')
      ? `\t${squeezeSpaces(cell)}`
      : `\t"${squeezeSpaces(cell)}"`,
  );

// A passage that a reader quotes keeps its marks, unless every cell has them.
function unquoteCells(cells) {
  const isQuoted = cell => /^".*"$/.test(cell);
  const areAllQuoted = cells.every(isQuoted);
  return cells.map(cell =>
    isQuoted(cell) && (areAllQuoted || cell.includes('""'))
      ? cell.slice(1, -1).replaceAll('""', '"')
      : cell,
  );
}

function splitCells({raw, indent}, isInTable) {
  if (PIPED.test(raw)) {
    return raw.slice(1, -1).split('|');
  }
  const skipped = isInTable ? indent.split('\t').slice(1) : [];
  const hasCells = skipped.length > 0 || stripMarkers(raw).includes('\t');
  return hasCells ? [...skipped, ...raw.split('\t')] : null;
}

const isSectionColumn = name => isKind(wordsOf(name ?? '')[0] ?? '');

const saysSomething = column =>
  column && !isSectionColumn(column) && !wordsOf(column).every(isNeutral);

function namesColumns(cells, below) {
  const isKnown = cell => {
    const words = wordsOf(cell);
    return (
      isSectionColumn(cell) ||
      PAGE_COLUMN.test(cell) ||
      (words.length > 0 && words.every(isNeutral))
    );
  };
  const areNames = cells.every(
    cell =>
      cell.length <= LONGEST_COLUMN_NAME &&
      !/\d/.test(keyWords(cell).join('')) &&
      !isQuestion(cell),
  );
  const isRuled = below && PIPED.test(below.raw) && RULE.test(below.raw);
  return (
    below &&
    areNames &&
    (isRuled || isSectionColumn(cells[0]) || cells.filter(isKnown).length > 1)
  );
}

// `label` is the cell that names a section, and `name` the section's name.
function readCells(cells, columns, finder) {
  const table = {};
  const said = [];
  cells.forEach((cell, index) => {
    const column = columns[index];
    const isNumber = NUMBER.test(cell);
    const name =
      isNumber && isSectionColumn(column)
        ? `${wordsOf(column)[0]} ${cell}`
        : cell;
    const heading = !table.name && index < 3 && readHeading(name, finder);
    const isLeading = said.length === 0 || isSectionColumn(column);
    if (
      isBare(heading) &&
      !heading.isSeveral &&
      (isLeading || !heading.isTitle)
    ) {
      Object.assign(table, {name: heading.name, label: name});
    } else if (!table.location && isNumber && PAGE_COLUMN.test(column ?? '')) {
      table.location = `p. ${cell}`;
    } else if (!table.location && cell && findLocation(cell) === cell) {
      table.location = cell;
    } else if (cell) {
      said.push({cell, column});
    }
  });
  const text = said
    .map(({cell, column}) =>
      said.length > 1 && saysSomething(column) ? `${column}: ${cell}` : cell,
    )
    .join(' – ');
  return {text, table};
}

// Gives the rows of a table their `table`: `{name, label, location}`. The other
// cells are the row's text.
export function readTables(rows, finder) {
  // Where there is no space at all, tabs stand for spaces.
  if (!rows.some(row => /[^\S\t]/.test(row.raw) || PIPED.test(row.raw))) {
    return rows;
  }
  let columns = [];
  let isInTable = false;
  let nameAbove;
  return rows.map((row, index) => {
    const isFree = !row.aside && !row.isPrompt && !row.isMessage;
    const split = isFree && splitCells(row, isInTable);
    const isFirst = !isInTable;
    isInTable = Boolean(split);
    if (!split) {
      columns = row.afterGap ? [] : columns;
      nameAbove = undefined;
      return row;
    }
    if (RULE.test(row.text)) {
      return {...row, aside: 'divider'};
    }
    const cells = unquoteCells(split.map(cell => squeezeSpaces(cell).trim()));
    const mayBeHeader = isFirst || columns.length === 0;
    if (mayBeHeader && namesColumns(cells, rows[index + 1])) {
      columns = cells;
      return {...row, aside: 'heading'};
    }
    const {text, table} = readCells(cells, columns, finder);
    // An empty first cell stands for the one above it.
    table.name ??= cells[0] === '' ? nameAbove : undefined;
    nameAbove = table.name;
    return text ? {...row, text, table} : row;
  });
}
