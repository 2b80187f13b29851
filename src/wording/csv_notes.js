import Papa from 'papaparse';

// Without it Excel reads the file in a legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';

// The full-width signs start a formula in East Asian spreadsheets.
const SIGN = '[-=+@＝＋－＠]';

// Papa's own pattern misses a cell with a line break.
const STARTS_FORMULA = new RegExp(`^(?:[\\t\\r]|\\s*${SIGN})`);

// A spreadsheet that splits at semicolons or tabs meets our quotes in mid-cell,
// and ignores them. So a cell can start after either, or after a line break, and
// may lose its leading spaces and quotes.
const BEFORE_INNER = '[;\\t\\r\\n](?:"|[^\\S\\t\\r\\n])*';
const BEFORE_INNER_FORMULA = new RegExp(`${BEFORE_INNER}(?=${SIGN})`, 'g');

const GUARDED = new RegExp(
  `^'(?=[\\t\\r]|\\s*'?${SIGN})|(${BEFORE_INNER})'(?=${SIGN})`,
  'g',
);

// A cell's text without the apostrophes that `lineOf` puts before formulas.
export const unguarded = cell => cell.replace(GUARDED, '$1');

const LIST = {delimiter: '; '};

const listOf = names => Papa.unparse([names], LIST);

export const listIn = cell => Papa.parse(cell, LIST).data.flat();

const yesOrNo = isSo => (isSo ? 'yes' : 'no');

const fixesOf = tags =>
  tags
    .filter(tag => tag.fix)
    .map(({name, fix}) => `${name}: ${fix}`)
    .join('\n');

// A fix runs up to the line that starts with a later one of the note's tags.
export function fixesIn(cell, tagNames) {
  const fixes = [];
  let later = tagNames;
  for (const line of cell.split(/\r?\n/)) {
    const tag = later.find(name => line.startsWith(`${name}: `));
    if (tag) {
      fixes.push({tag, text: line.slice(tag.length + 2)});
      later = later.slice(later.indexOf(tag) + 1);
    } else if (fixes.length > 0) {
      fixes.at(-1).text += `\n${line}`;
    }
  }
  return fixes;
}

// New columns go at the end, since people's sheets refer to them by place.
const COLUMNS = {
  Project: note => note.projectTitle,
  Section: note => note.section?.name,
  Draft: note => note.draft?.name,
  Reader: note => note.reader?.name,
  Summary: note => note.summary,
  Comment: note => note.comment,
  Tags: note => listOf(note.tags.map(tag => tag.name)),
  Priority: note => note.priority,
  Flagged: note => yesOrNo(note.flagged),
  Status: note => note.status,
  File: note => note.fileName,
  Location: note => note.location,
  Received: note => note.receivedOn,
  Completed: note => note.completedAt,
  Updated: note => note.updatedAt,
  'Note ID': note => note.id,
  'Feedback ID': note => note.sessionId,
  Praise: note => yesOrNo(note.state === 'praise'),
  "Won't change": note => yesOrNo(note.state === 'declined'),
  'My fix': note => fixesOf(note.tags),
};

const CELLS = Object.values(COLUMNS);

function lineOf(cells) {
  const line = Papa.unparse([cells], {escapeFormulae: STARTS_FORMULA});
  return `${line.replace(BEFORE_INNER_FORMULA, match => `${match}'`)}\r\n`;
}

export const CSV_HEAD = BYTE_ORDER_MARK + lineOf(Object.keys(COLUMNS));

// Joined, since a string built by `+=` holds on to all of its pieces.
export const csvLines = notes =>
  notes.map(note => lineOf(CELLS.map(cellOf => cellOf(note)))).join('');
