import {percentOf} from '../rules/percent';
import {countReaders, countStates, isPraise, locate} from './tally';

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
  const isNarrowed = !tag.notes.every(note => note.isShown);
  const all = countStates(tag);
  const shown = isNarrowed ? countStates(tag, note => note.isShown) : all;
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
    disputed: tag.groups
      .filter(group => areAtOdds(group.notes))
      .map(group => group.section),
    ...locate(tag, isCounted),
  };
}
