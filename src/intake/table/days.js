import {day as daySchema} from '../../rules/fields';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(?!\d)/;
const YEAR_LAST = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)(?!\d)/;
const MONTH_NAME = new RegExp(`\\b(?:${MONTHS.join('|')})`, 'i');

function dayFrom(year, month, day) {
  const text = [year.length === 2 ? `20${year}` : year, month, day]
    .map(part => `${part}`.padStart(2, '0'))
    .join('-');
  return daySchema.safeParse(text).data;
}

// The day that a cell names if days come before months, and if they come after.
// Either may be undefined.
export function daysIn(cell) {
  const [, first, second, year] = YEAR_LAST.exec(cell) ?? [];
  if (year) {
    return {
      dayFirst: dayFrom(year, second, first),
      monthFirst: dayFrom(year, first, second),
    };
  }
  const month = MONTHS.indexOf(MONTH_NAME.exec(cell)?.[0].toLowerCase()) + 1;
  const [dayNumber, yearNumber] = cell.match(/\d+/g) ?? [];
  const parts = month
    ? yearNumber && [yearNumber, month, dayNumber]
    : YEAR_FIRST.exec(cell)?.slice(1);
  const day = parts && dayFrom(...parts);
  return {dayFirst: day, monthFirst: day};
}

export const isDay = cell =>
  cell.length < 50 &&
  /^\w+\W/.test(cell) &&
  Object.values(daysIn(cell)).some(Boolean);

// `{order}` if a column's own dates settle how to read it. Otherwise a `cell`
// that could be either of two days, with those days.
export function findDayOrder(cells) {
  const read = cells.map(cell => ({cell, ...daysIn(cell)}));
  const fitting = ['dayFirst', 'monthFirst'].filter(order =>
    read.every(days => days[order] || !(days.dayFirst || days.monthFirst)),
  );
  const doubtful = read.find(
    ({dayFirst, monthFirst}) =>
      dayFirst && monthFirst && dayFirst !== monthFirst,
  );
  return fitting.length !== 1 && doubtful
    ? doubtful
    : {order: fitting[0] ?? 'dayFirst'};
}
