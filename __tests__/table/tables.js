import {strToU8, zipSync} from 'fflate';
import {fileRemarks} from '../../src/intake/filing';
import {describeTable} from '../../src/intake/table/columns';
import {findDayOrder} from '../../src/intake/table/days';
import {readTableFile} from '../../src/intake/table/read_table';
import {tableRemarks} from '../../src/intake/table/remarks';

export const CHAPTERS = Array.from({length: 20}, (_, n) => `Chapter ${n + 1}`);

const NAMES = {readers: [], sections: CHAPTERS, tags: []};

export const sourceOf = content => {
  const bytes = typeof content === 'string' ? strToU8(content) : content;
  return {
    size: bytes.length,
    read: async (at, length) => bytes.subarray(at, at + length),
  };
};

// A sheet's remarks with no role changed, filed under the chapters' names.
export async function remarksOf(sheet, known) {
  const names = {...NAMES, ...known};
  const table = describeTable(sheet, names);
  const dates = table.columns.find(({role}) => role === 'date')?.cells ?? [];
  const {order: dayOrder} = findDayOrder(dates);
  return fileRemarks(
    await tableRemarks(table, {names, dayOrder}),
    names.sections.map(name => ({id: name, name})),
  );
}

export async function readFile(content, name = 'table.csv', known = {}) {
  const [sheet] = await readTableFile(sourceOf(content), name);
  return remarksOf(sheet, known);
}

// Each sheet is its name and the XML of its rows.
export function workbookOf(sheets) {
  const each = xmlOf => Object.keys(sheets).map(xmlOf).join('');
  const TYPES =
    'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const parts = {
    'xl/workbook.xml': `<workbook xmlns:r="${TYPES}"><sheets>${each(
      (name, n) => `<sheet name="${name}" sheetId="${n + 1}" r:id="s${n}"/>`,
    )}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${each(
      (_, n) =>
        `<Relationship Id="s${n}" Type="${TYPES}/worksheet" Target="worksheets/${n}.xml"/>`,
    )}</Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>',
    ...Object.fromEntries(
      Object.values(sheets).map((rows, n) => [
        `xl/worksheets/${n}.xml`,
        `<worksheet><sheetData>${rows}</sheetData></worksheet>`,
      ]),
    ),
  };
  return zipSync(
    Object.fromEntries(
      Object.entries(parts).map(([name, xml]) => [name, strToU8(xml)]),
    ),
  );
}

// A number in a cell is a date, as days since 1900.
export const xmlRows = rows =>
  rows
    .map((cells, row) => {
      const xml = cells.map((cell, column) => {
        const at = `r="${String.fromCharCode(65 + column)}${row + 1}"`;
        return typeof cell === 'number'
          ? `<c ${at} s="1"><v>${cell}</v></c>`
          : `<c ${at} t="inlineStr"><is><t>${cell}</t></is></c>`;
      });
      return `<row r="${row + 1}">${xml.join('')}</row>`;
    })
    .join('');
