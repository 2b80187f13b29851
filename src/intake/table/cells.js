import {nameKey} from '../../rules/text';

// Returns a function from a cell to the value that one of its words stands for.
function meaningOf(wordsByValue) {
  const values = new Map(
    wordsByValue.flatMap(([value, words]) =>
      words.split(',').map(word => [word, value]),
    ),
  );
  return cell => values.get(nameKey(cell).replace(/[.!]+$/, ''));
}

const YES = 'yes,y,true,1,x,✓,✔,✅,☑';
const NO = 'no,n,false,0,☐';

export const readYesOrNo = meaningOf([
  [true, `${YES},♥,❤,👍`],
  [false, NO],
]);

export const readState = meaningOf([
  [
    'complete',
    `${YES},done,complete,completed,fixed,resolved,addressed,closed`,
  ],
  ['open', `${NO},open,to do,todo,not yet,not started,not done`],
  [
    'declined',
    "won't change,won't fix,wont fix,wontfix,won't do,rejected,declined,ignore,ignored",
  ],
]);

export const readPriority = meaningOf([
  ['high', 'high,h,highest,urgent,critical,major'],
  ['medium', 'medium,med,m,mid,moderate'],
  ['low', 'low,l,lowest,minor'],
  ['none', 'none'],
]);

const NON_ANSWER =
  /^(?:n\/?a|n\.a|none|nil|nothing(?: else| to add)?|no (?:comments?|answer|notes)|not applicable)?$/;

const withoutMarks = cell => cell.replace(/^[-–—.?!/ ]+|[-–—.?!/ ]+$/g, '');

export const isNonAnswer = cell =>
  cell.length < 30 && NON_ANSWER.test(withoutMarks(nameKey(cell)));

export const isAddress = cell => /^[^\s@]{1,64}@[^\s@.]+\.\S+$/.test(cell);

export const isNumber = cell =>
  /^\p{Nd}{1,12}(?:[.,]\d+)?(?:e[+-]\d+)? ?(?:%|(?:\/|out of) ?\d+|stars?)?$/iu.test(
    cell,
  );

// A number, or a pick from a scale.
export const isRating = cell =>
  isNumber(cell) ||
  /^(?:[★☆⭐\ufe0f]+|yes|no|maybe|true|false|neutral|(?:strongly |somewhat )?(?:dis)?agree)$/i.test(
    cell,
  );

export const isAnonymous = cell =>
  isNonAnswer(cell) || /^anon(?:ymous)?\.?$/i.test(cell);

// "Reader A, Reader B". A known reader's name stays whole, whatever is in it.
export const readersIn = (cell, knownKeys) =>
  knownKeys.has(nameKey(cell))
    ? [cell]
    : cell
        .split(/[,;/&+\n]| and /i)
        .map(name => name.trim())
        .filter(Boolean);
