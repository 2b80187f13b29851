import uniq from 'lodash/uniq';
import {t} from '../../locales/i18n';
import {LIMITS} from '../../rules/limits';
import {nameKey, textLength} from '../../rules/text';
import {checksumOf} from '../../utils/checksum';
import {codedError} from '../../utils/errors';
import {createPace} from '../../utils/pace';
import {answerReader} from '../paste/read_paste';
import {markOf} from '../word/marks';
import {
  isAddress,
  isAnonymous,
  isNonAnswer,
  isNumber,
  readersIn,
} from './cells';
import {holdsNotes} from './columns';
import {isQuestion} from './header';
import {detailsReader} from './row_details';

const ROWS_PER_STEP = 50;

const withRole = ({columns}, role) =>
  columns.filter(column => column.role === role);

// A questionnaire has a row for each reader, so a row with no name is somebody
// new. In a tracker it may be anybody.
function hasRowPerReader(table) {
  const notes = withRole(table, 'note');
  const names = withRole(table, 'reader').flatMap(column => column.cells);
  return (
    withRole(table, 'section').length === 0 &&
    (notes.some(({heading}) => isQuestion(heading)) ||
      table.columns.some(({heading}) => /^time ?stamp$/i.test(heading)) ||
      (notes.length > 1 &&
        names.length > 0 &&
        2 * uniq(names).length > names.length))
  );
}

// Returns a function from a row to whose it is. Each of them is `{author}`, with
// the `identity` by which a later copy of the table knows them.
function authorsReader(table, names) {
  const columns = withRole(table, 'reader');
  const isForm = hasRowPerReader(table);
  const knownKeys = new Set(names.readers.map(nameKey));
  let anonymous = 0;
  return row => {
    const cell = columns.map(({index}) => row[index]).find(Boolean) ?? '';
    if (isForm && isAnonymous(cell)) {
      const author = t('table.anonymous', {number: ++anonymous});
      return [
        {author, isAnonymous: true, identity: checksumOf(row.join('\n'))},
      ];
    }
    if (columns.length === 0) {
      return [{identity: ''}];
    }
    const listed = isForm || table.isOwn ? [] : readersIn(cell, knownKeys);
    return (listed.length > 0 ? listed : [cell]).map(author => ({
      author,
      identity: nameKey(author),
    }));
  };
}

// Returns a function from a cell of notes to its points.
function pointsReader(table, sections) {
  const readAnswer = answerReader(sections);
  const isTracker =
    !hasRowPerReader(table) && withRole(table, 'ownNotes').length === 0;
  return cell => {
    if (table.isOwn) {
      return [{summary: cell}];
    }
    if (isNonAnswer(cell) || isNumber(cell) || isAddress(cell)) {
      return [{summary: cell, aside: 'noAnswer'}];
    }
    // The writer has condensed a tracker's cell already.
    const isWhole = isTracker && textLength(cell) <= LIMITS.summary;
    const points = isWhole ? [] : readAnswer(cell);
    return points.some(point => !point.aside) ? points : [{summary: cell}];
  };
}

const joined = (...texts) => texts.filter(Boolean).join('\n');

const givesNote = ({columns}, row) =>
  columns.some(
    column =>
      row[column.index] && (holdsNotes(column) || column.role === 'comment'),
  );

export const rowsLeftOut = table =>
  table.rows.filter(row => !givesNote(table, row));

// `table` is as `describeTable` gave it, with the roles that the writer chose.
export async function tableRemarks(table, {names, dayOrder, onProgress}) {
  const authorsOf = authorsReader(table, names);
  const pointsOf = pointsReader(
    table,
    names.sections.map(name => ({id: name, name})),
  );
  const detailsOf = detailsReader(table, names, dayOrder);
  const noteColumns = table.columns.filter(holdsNotes);
  const pace = createPace();
  const remarks = [];
  const authors = new Set();
  let notes = 0;

  function add(point, {identity, ...who}, details, question) {
    remarks.push({
      ...details,
      ...(question && {about: question}),
      ...point,
      ...who,
      location: details.location ?? point.location,
      comment: joined(point.comment, details.comment, question),
      mark: markOf({
        author: identity,
        text: point.summary,
        passage: joined(
          question,
          details.draft,
          `${details.sectionNames ?? ''}`,
        ),
      }),
    });
    notes += point.aside ? 0 : 1;
    authors.add(nameKey(who.author ?? ''));
    if (notes > LIMITS.tableNotes) {
      throw codedError('table_many_notes', {limit: LIMITS.tableNotes});
    }
    if (authors.size > LIMITS.tableReaders) {
      throw codedError('table_many_readers', {limit: LIMITS.tableReaders});
    }
  }

  function readRow(row) {
    const details = detailsOf(row);
    const rowAuthors = authorsOf(row);
    const filled = noteColumns.filter(({index}) => row[index]);
    if (filled.length === 0 && details.comment) {
      const [point, rest] = [
        {summary: details.comment},
        {...details, comment: ''},
      ];
      rowAuthors.forEach(who => add(point, who, rest));
    }
    for (const {index, heading, role} of filled) {
      const isOwnNotes = role === 'ownNotes';
      const asks =
        !isOwnNotes && (noteColumns.length > 1 || isQuestion(heading));
      const points = pointsOf(row[index]);
      for (const who of isOwnNotes
        ? [{author: heading, identity: nameKey(heading)}]
        : rowAuthors) {
        points.forEach(point => add(point, who, details, asks ? heading : ''));
      }
    }
  }

  for (const [index, row] of table.rows.entries()) {
    if (givesNote(table, row)) {
      readRow(row);
    }
    if (index % ROWS_PER_STEP === ROWS_PER_STEP - 1) {
      onProgress?.(index / table.rows.length);
    }
    await pace();
  }
  return remarks;
}
