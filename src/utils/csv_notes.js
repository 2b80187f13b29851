import Papa from 'papaparse';

// Without it Excel reads the file in a legacy encoding.
const BYTE_ORDER_MARK = '\ufeff';

// Papa's own pattern misses a cell with a line break. The full-width signs
// start a formula in East Asian spreadsheets.
const STARTS_FORMULA = /^(?:[\t\r]|\s*[=+\-@＝＋－＠])/;

const listOf = names => Papa.unparse([names], {delimiter: '; '});

const COLUMNS = {
  Project: note => note.projectTitle,
  Section: note => note.section?.name,
  Draft: note => note.draft?.name,
  Reader: note => note.reader?.name,
  Summary: note => note.summary,
  Comment: note => note.comment,
  Tags: note => listOf(note.tags.map(tag => tag.name)),
  Priority: note => note.priority,
  Flagged: note => (note.flagged ? 'yes' : 'no'),
  Status: note => note.status,
  File: note => note.fileName,
  Location: note => note.location,
  Received: note => note.receivedOn,
  Completed: note => note.completedAt,
  Updated: note => note.updatedAt,
  'Note ID': note => note.id,
  'Feedback ID': note => note.sessionId,
};

const CELLS = Object.values(COLUMNS);

const linesOf = rows =>
  `${Papa.unparse(rows, {escapeFormulae: STARTS_FORMULA})}\r\n`;

export const CSV_HEAD = BYTE_ORDER_MARK + linesOf([Object.keys(COLUMNS)]);

// Joined, since a string built by `+=` holds on to all of its pieces.
export const csvLines = notes =>
  notes.map(note => linesOf([CELLS.map(cellOf => cellOf(note))])).join('');
