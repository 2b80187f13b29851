import memoize from 'lodash/memoize';
import without from 'lodash/without';
import {nameKey} from '../../rules/text';
import {unguarded} from '../../wording/csv_notes';
import {isSectionName} from '../filing';
import {mayBeName} from '../paste/speakers';
import {
  isAddress,
  isNonAnswer,
  isRating,
  readPriority,
  readYesOrNo,
} from './cells';
import {isDay} from './days';
import {findHeader, isQuestion, roleOfHeading} from './header';

// `ownNotes` is a column of notes that is headed by their reader's name.
export const ROLES = [
  'reader',
  'note',
  'ownNotes',
  'section',
  'draft',
  'tags',
  'priority',
  'done',
  'praise',
  'declined',
  'flag',
  'date',
  'location',
  'comment',
  'fix',
  'skip',
];

const SAMPLED_CELLS = 200;

export const holdsNotes = ({role}) => role === 'note' || role === 'ownNotes';

const keysOf = memoize(names => new Set(names.map(nameKey)));
keysOf.cache = new WeakMap();

// What a column seems to hold, where its heading does not say.
function roleOfCells(heading, cells, names) {
  const said = cells.slice(0, SAMPLED_CELLS).filter(cell => !isNonAnswer(cell));
  const mostAre = test => 2 * said.filter(test).length > said.length;
  const isIn = list => cell => keysOf(list).has(nameKey(cell));
  const tests = {
    skip: () => said.every(cell => isRating(cell) || isAddress(cell)),
    date: () => said.every(isDay),
    // "Chapter 9" is an answer to "Where did you stop?", not the place of the others.
    note: () => isQuestion(heading),
    section: () =>
      mostAre(cell => isSectionName(cell) || isIn(names.sections)(cell)),
    tags: () => said.every(isIn(names.tags)),
    priority: () => said.every(readPriority),
    reader: () =>
      mostAre(isIn(names.readers)) ||
      (!heading && said.every(cell => mayBeName(cell, names))),
    location: () =>
      said.every(cell => /^(?:pp?|pg|pages?)\.? ?\d+\S*$/i.test(cell)),
  };
  return Object.keys(tests).find(role => tests[role]()) ?? 'note';
}

function guessRole({heading, cells}, names) {
  const named = roleOfHeading(heading);
  const isWrittenPraise =
    named === 'praise' && cells.some(cell => readYesOrNo(cell) === undefined);
  if (cells.length === 0) {
    return 'skip';
  }
  return named && !isWrittenPraise ? named : roleOfCells(heading, cells, names);
}

// The columns that are headed by readers, if this is a grid of them by chapters.
function readersColumns(columns, names) {
  const [corner] = columns;
  const headed = columns.filter(
    ({heading, role}) => role === 'note' && heading && !roleOfHeading(heading),
  );
  const isSure =
    corner.heading === '' ||
    headed.some(({heading}) => keysOf(names.readers).has(nameKey(heading)));
  const isAllTheText = columns.filter(holdsNotes).length === headed.length;
  const isGrid =
    !columns.some(({heading, role}) => heading && role === 'reader') &&
    headed.every(({heading}) => mayBeName(heading, names)) &&
    (isSure || (isAllTheText && headed.length > 1));
  return isGrid ? headed : [];
}

// Some guesses depend on the other columns.
function settle(columns, names) {
  const withRole = role => columns.filter(column => column.role === role);
  const reassign = (some, role) => some.forEach(column => (column.role = role));
  const grid = readersColumns(columns, names);
  const notes = withRole('note');
  const named = notes.find(({heading}) => roleOfHeading(heading));

  if (grid.length > 0) {
    reassign(notes, 'comment');
    reassign(grid, 'ownNotes');
    reassign(columns[0].heading ? [] : [columns[0]], 'section');
  } else if (notes.some(({heading}) => isQuestion(heading))) {
    reassign(withRole('comment'), 'note');
  } else if (named) {
    reassign(without(notes, named), 'comment');
  } else if (notes.length === 0) {
    reassign(withRole('comment').slice(0, 1), 'note');
  }
  reassign(withRole('date').slice(1), 'skip');
}

// A sheet's `rows` below its header, what stood `above` that, and its `columns`,
// each `{index, heading, cells, role}`. `names` lists the project's `readers`,
// `sections` and `tags`.
export function describeTable({rows: all}, names) {
  const {end} = findHeader(all);
  const headings = all[end - 1] ?? [];
  const isOwn = ['Note ID', 'Feedback ID'].every(one => headings.includes(one));
  const rows = all.slice(end).map(row => (isOwn ? row.map(unguarded) : row));
  const width = Math.max(...all.map(row => row.length));
  const columns = Array.from({length: width}, (_, index) => ({
    index,
    heading: headings[index] ?? '',
    cells: rows.map(row => row[index]).filter(Boolean),
  }))
    .filter(({heading, cells}) => heading || cells.length > 0)
    .map(column => ({...column, role: guessRole(column, names)}));
  settle(columns, names);
  return {
    rows,
    columns,
    above: all.slice(0, Math.max(end - 1, 0)),
    isOwn,
  };
}
