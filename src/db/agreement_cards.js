import {percentOf} from '../rules/percent';
import {
  cellsOf,
  countPlaced,
  countReaders,
  countStates,
  isPraise,
} from './tally';

// In place of a reader, and so unlike each of them.
const SEVERAL = -1;

// Whether one reader praises what another faults, in one draft of one project.
function areAtOdds(notes) {
  if (!notes.some(isPraise)) {
    return false;
  }
  const likerOf = new Map();
  const isAlone = ({text, reader}) => (likerOf.get(text) ?? reader) === reader;
  for (const note of notes) {
    if (isPraise(note)) {
      likerOf.set(note.text, isAlone(note) ? note.reader : SEVERAL);
    }
  }
  return notes.some(one => !isPraise(one) && !isAlone(one));
}

// The status, priority, flag and tag filters narrow only the problems, so that no
// view hides that someone liked what the writer is about to cut.
export const isCounted = note => note.isShown || isPraise(note);

// The figures of one tag, out of so many `readers`.
export function cardOf(tag, readers) {
  const {all, shown} = countStates(tag);
  const counts = countReaders([tag], isCounted);
  return {
    readers: counts.readers,
    percent: percentOf(counts.readers, readers),
    liked: counts.liked,
    // The bar's second part, which leaves out those who fill the first.
    likedPercent: percentOf(counts.liked - counts.both, readers),
    isShown: shown.problems + shown.praise > 0,
    // A card with no problem to show opens its praise.
    notes: shown.problems > 0 ? shown.problems + shown.praise : all.praise,
    open: shown.open,
    complete: shown.complete,
    declined: shown.declined,
    onlyPraise: all.problems === 0,
    isFinished: all.problems > 0 && all.open === 0,
    isDeclined: all.problems > 0 && all.declined === all.problems,
    cells: cellsOf(tag, isCounted),
  };
}

// What a card says under its figures. `placed` counts those who raised it in some
// section, or with no problem shown, those who liked it in one.
export const detailsOf = (tag, {readers}) => ({
  placed: countPlaced(tag, isCounted)[readers > 0 ? 'readers' : 'liked'],
  disputed: tag.groups
    .filter(group => areAtOdds(group.notes))
    .map(group => group.section),
});
