import fc from 'fast-check';
import Papa from 'papaparse';
import {CSV_HEAD, csvLines, unguarded} from '../../src/wording/csv_notes';

const FORMULA = /^\s*[-=+@＝＋－＠]/;

const noteOf = text => ({
  projectTitle: text(0),
  sections: [{name: text(1)}, {name: text(2)}],
  fixes: [{tag: text(6), text: text(5)}],
  draft: {name: text(2)},
  reader: {name: text(3)},
  summary: text(4),
  comment: text(5),
  tags: [{name: text(6)}, {name: text(7)}],
  fileName: text(8),
  location: text(9),
  id: 'note',
  sessionId: 'feedback',
});

// As a spreadsheet reads: a quote counts only at the start of a cell, and what
// follows the closing one is kept. Papa would report such a file as broken.
function cellsOf(csv, separators) {
  const cell = new RegExp(
    `(?:"((?:[^"]|"")*)"?)?([^${separators}\\r\\n]*)[^]?`,
    'g',
  );
  return Array.from(
    csv.matchAll(cell),
    ([, quoted = '', rest]) => quoted.replaceAll('""', '"') + rest,
  );
}

test.each([
  ['fine;=1+1', "fine;'=1+1"],
  ['fine; -1', "fine; '-1"],
  ['fine\t@A1', "fine\t'@A1"],
  ['fine;"=1+1', 'fine;"\'=1+1'],
  ['Two things:\r\n- pace\n＋voice', "Two things:\r\n'- pace\n'＋voice"],
  ['slow; cut it', 'slow; cut it'],
  [
    'slow, -ly words;\n\t"flat" - 1+1=2;',
    'slow, -ly words;\n\t"flat" - 1+1=2;',
  ],
])('%j is written as %j', (summary, written) => {
  const [row] = Papa.parse(
    CSV_HEAD + csvLines([{summary, tags: [], sections: [], fixes: []}]),
    {
      header: true,
      delimiter: ',',
      newline: '\r\n',
    },
  ).data;
  expect(row.Summary).toBe(written);
  expect(unguarded(written)).toBe(summary);
});

test.each([',', ';', '\t', ',;\t'])(
  'no cell is a formula in a file that is split at %j',
  separators => {
    const text = fc.string({
      unit: fc.constantFrom(...'a"",;;\t\r\n \u00a0\'=+-@＝'),
      maxLength: 6,
    });
    const note = fc
      .array(text, {minLength: 10, maxLength: 10})
      .map(texts => noteOf(index => texts[index]));
    fc.assert(
      fc.property(fc.array(note, {minLength: 1, maxLength: 3}), notes => {
        const cells = cellsOf(CSV_HEAD + csvLines(notes), separators);
        expect(cells.filter(cell => FORMULA.test(cell))).toEqual([]);
      }),
      {seed: 4, numRuns: 300},
    );
  },
);
