import memoize from 'lodash/memoize';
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

// Some guesses depend on the other columns.
function settle(columns, names) {
  const withRole = role => columns.filter(column => column.role === role);
  const isForm = columns.some(
    ({heading, role}) => role === 'note' && isQuestion(heading),
  );
  const [namedNotes] = withRole('note').filter(({heading}) =>
    roleOfHeading(heading),
  );
  const unnamed = withRole('note').filter(column => column !== namedNotes);
  const isGrid =
    withRole('reader').length === 0 &&
    !namedNotes &&
    unnamed.length > 0 &&
    unnamed.every(({heading}) => mayBeName(heading, names)) &&
    (unnamed.length > 1 ||
      keysOf(names.readers).has(nameKey(unnamed[0].heading)));
  const reassign = (some, role) => some.forEach(column => (column.role = role));

  if (isGrid) {
    reassign(unnamed, 'ownNotes');
  } else if (isForm) {
    reassign(withRole('comment'), 'note');
  } else if (namedNotes) {
    reassign(unnamed, 'comment');
  } else if (unnamed.length === 0) {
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
