import {isBare, readHeading} from './headings';
import {squeezeSpaces} from './lines';
import {stripMarkers} from './markers';
import {findLocation} from './pages';
import {isKind} from './section_keys';
import {isNeutral, wordsOf} from './vocabulary';

// A spreadsheet quotes a cell that holds a line break or a quotation mark.
const QUOTED_CELL = /\t"((?:[^"\t]|""){1,2000})"(?=[\t\r\n]|$)/g;
const PIPED = /^\|.*\|$/;
const RULE = /^[-:| ]+$/;
const PAGE_COLUMN = /^(?:pages?|pg|p|location)\b/i;
const NUMBER = /^\d{1,5}(?:[-–]\d{1,5})?$/;
const LONGEST_COLUMN_NAME = 30;

export const unquoteCells = text =>
  text.replace(QUOTED_CELL, (quoted, cell) =>
    /[\n\r]|""/.test(cell)
      ? `\t${squeezeSpaces(cell).replaceAll('""', '"')}`
      : quoted,
  );

function splitCells({raw, indent}, isInTable) {
  if (PIPED.test(raw)) {
    return raw.slice(1, -1).split('|');
  }
  const skipped = isInTable ? indent.split('\t').slice(1) : [];
  const hasCells = skipped.length > 0 || stripMarkers(raw).includes('\t');
  return hasCells ? [...skipped, ...raw.split('\t')] : null;
}

const isSectionColumn = name => isKind(wordsOf(name ?? '')[0] ?? '');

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
    cell => cell.length <= LONGEST_COLUMN_NAME && !/\d/.test(cell),
  );
  const isRuled = below && PIPED.test(below.raw) && RULE.test(below.raw);
  return below && areNames && (isRuled || cells.some(isKnown));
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
      column && said.length > 1 ? `${column}: ${cell}` : cell,
    )
    .join(' – ');
  return {text, table};
}

// Gives the rows of a table their `table`: `{name, label, location}`. The other
// cells are the row's text.
export function readTables(rows, finder) {
  // Where there is no space at all, tabs stand for spaces.
  if (!rows.some(row => /[^\S\t]|\|/.test(row.raw))) {
    return rows;
  }
  let columns = null;
  let nameAbove;
  return rows.map((row, index) => {
    const isFree = !row.aside && !row.isPrompt && !row.isMessage;
    const cells =
      isFree &&
      splitCells(row, columns !== null)?.map(cell =>
        squeezeSpaces(cell).trim(),
      );
    if (!cells) {
      columns = null;
      nameAbove = undefined;
      return row;
    }
    if (RULE.test(row.text)) {
      return {...row, aside: 'divider'};
    }
    if (columns === null && namesColumns(cells, rows[index + 1])) {
      columns = cells;
      return {...row, aside: 'heading'};
    }
    columns ??= [];
    const {text, table} = readCells(cells, columns, finder);
    // An empty first cell stands for the one above it.
    table.name ??= cells[0] === '' ? nameAbove : undefined;
    nameAbove = table.name;
    return text ? {...row, text, table} : row;
  });
}
