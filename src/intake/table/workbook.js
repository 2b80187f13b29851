import {strFromU8, zipSync} from 'fflate';
import sumBy from 'lodash/sumBy';
import readXlsxFile from 'read-excel-file/universal';
import {LIMITS} from '../../rules/limits';
import {codedError} from '../../utils/errors';
import {listEntries} from '../../utils/zip/directory';
import {unpackBytes} from '../../utils/zip/unpack';
import {tooLarge} from '../read_text_file';

const REFUSALS = ['text_too_large', 'table_too_long'];

const MOST_CELLS = 2 * LIMITS.tableRows * LIMITS.tableColumns;
const LAST_ROW_OF_EXCEL = 2 ** 20;
const CELL_OR_ROW = /<(?:\w+:)?(?:c|row)\s[^<>]*/g;
const ADDRESS = /\sr\s*=(?:\s*(["'])([A-Z]{0,3})(\d+)\1)?/g;

// The library fills in every cell up to the furthest, however few are stored.
function checkExtent(xml) {
  let [rows, columns] = [0, 1];
  for (const [tag] of xml.matchAll(CELL_OR_ROW)) {
    for (const [, , letters, row] of tag.matchAll(ADDRESS)) {
      if (!row || row > LAST_ROW_OF_EXCEL) {
        throw codedError('not_workbook');
      }
      if (!tag.endsWith('/')) {
        rows = Math.max(rows, row);
        columns = Math.max(columns, 26 ** letters.length);
      }
    }
  }
  if (rows * columns > MOST_CELLS) {
    throw codedError('table_too_long', {limit: LIMITS.tableRows});
  }
}

// The library would inflate a large entry in a Worker, which Hermes lacks, and
// with no limit. So it gets the same entries unpacked.
async function withoutCompression(source) {
  const entries = (await listEntries(source)).filter(({name}) =>
    /^xl\/.*\.(xml|rels)$/.test(name),
  );
  if (sumBy(entries, 'size') > LIMITS.tableBytes) {
    throw tooLarge();
  }
  const files = {};
  for (const entry of entries) {
    const bytes = new Uint8Array(entry.size);
    let filled = 0;
    await unpackBytes(source, entry, piece => {
      bytes.set(piece, filled);
      filled += piece.length;
    });
    checkExtent(strFromU8(bytes, true));
    files[entry.name] = bytes;
  }
  return zipSync(files, {level: 0});
}

// A sheet's dates have no time zone, and the library gives them as UTC.
const asText = cell =>
  cell instanceof Date ? (cell.toJSON() ?? '').slice(0, 10) : `${cell ?? ''}`;

export async function readWorkbook(source) {
  const sheets = await withoutCompression(source)
    .then(readXlsxFile)
    .catch(error => {
      throw REFUSALS.includes(error.code) ? error : codedError('not_workbook');
    });
  return sheets.map(({sheet, data}) => ({
    name: sheet,
    rows: data.map(row => row.map(asText)),
  }));
}
