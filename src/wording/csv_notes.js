import maxBy from 'lodash/maxBy';
import Papa from 'papaparse';
import {nameInDraft} from '../rules/outline';
import {ownName} from './entry_name';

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

// A cell's text without the apostrophes that `linesOf` puts before formulas.
export const unguarded = cell => cell.replace(GUARDED, '$1');

const LIST = {delimiter: '; '};

const listOf = names => (names.length > 0 ? Papa.unparse([names], LIST) : '');

export const listIn = cell => Papa.parse(cell, LIST).data.flat();

const yesOrNo = isSo => (isSo ? 'yes' : 'no');

const fixLine = ({tag, earlier, text}) =>
  `${tag}${earlier ? ` (${earlier.name})` : ''}: ${text}`;

const AFTER_TAG = /^(?: \((.+?)\))?: (.*)$/s;

// Each as `{tag, draft, text}`, where My fix has no draft. A fix runs up to the
// next line that can start one: they come by tag, and My fix last.
export function fixesIn(cell, tagNames) {
  const fixes = [];
  let possible = tagNames;
  for (const line of cell.split(/\r?\n/)) {
    const after = name => AFTER_TAG.exec(line.slice(name.length));
    const tag = maxBy(
      possible.filter(name => line.startsWith(name) && after(name)),
      'length',
    );
    if (tag) {
      const [, draft, text] = after(tag);
      fixes.push({tag, draft, text});
      possible = possible.slice(possible.indexOf(tag) + (draft ? 0 : 1));
    } else if (fixes.length > 0) {
      fixes.at(-1).text += `\n${line}`;
    }
  }
  return fixes;
}

// By the names of the note's own draft, as its reader knew them.
const sectionNamesOf = ({sections, draft}) =>
  sections.map(section => nameInDraft(section, draft));

// New columns go at the end, since people's sheets refer to them by place.
const COLUMNS = {
  Project: note => note.projectTitle,
  Section: note => sectionNamesOf(note)[0],
  Draft: note => note.draft?.name,
  Reader: note => note.reader && ownName(note.reader),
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
  'My fix': note => note.fixes.map(fixLine).join('\n'),
  'Also in': note => listOf(sectionNamesOf(note).slice(1)),
};

const CELLS = Object.values(COLUMNS);

function linesOf(rows) {
  const lines = Papa.unparse(rows, {escapeFormulae: STARTS_FORMULA});
  return `${lines.replace(BEFORE_INNER_FORMULA, "$&'")}\r\n`;
}

export const CSV_HEAD = BYTE_ORDER_MARK + linesOf([Object.keys(COLUMNS)]);

export const csvLines = notes =>
  linesOf(notes.map(note => CELLS.map(cellOf => cellOf(note))));
