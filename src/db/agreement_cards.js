import partition from 'lodash/partition';
import {percentOf} from '../rules/percent';
import {countThatAre, isPraise, locate, readersOf} from './tally';

// In place of a reader, and so unlike each of them.
const SEVERAL = -1;

// The `num`s of the sections where one reader praises what another faults, in
// one draft of one project.
function sectionsAtOdds(problems, praise) {
  const likersIn = new Map();
  for (const {reader, draft, sections} of praise) {
    const likers = likersIn.get(draft) ?? new Map();
    likersIn.set(draft, likers);
    for (const num of sections) {
      likers.set(
        num,
        (likers.get(num) ?? reader) === reader ? reader : SEVERAL,
      );
    }
  }
  const nums = new Set();
  for (const {reader, draft, sections} of problems) {
    for (const num of sections) {
      if ((likersIn.get(draft)?.get(num) ?? reader) !== reader) {
        nums.add(num);
      }
    }
  }
  return nums;
}

// Counts one tag's `notes`, which pass the section, draft and reader filters.
// The other filters let through those `passing`, and narrow only the problems,
// so that no view hides that someone liked what the writer is about to cut.
export function countTag(notes, {passing, places, readers}) {
  const [praise, allProblems] = partition(notes, isPraise);
  const passes = list =>
    passing ? list.filter(note => passing.has(note.num)) : list;
  const problems = passes(allProblems);
  const [raisers, likers] = [problems, praise].map(readersOf);
  const onlyLiked = [...likers].filter(reader => !raisers.has(reader));
  const card = {
    readers: raisers.size,
    percent: percentOf(raisers.size, readers),
    liked: likers.size,
    // The bar's second part, which leaves out those who fill the first.
    likedPercent: percentOf(onlyLiked.length, readers),
    // A card with no problem to show opens its praise.
    notes: problems.length > 0 ? passes(notes).length : praise.length,
    open: countThatAre(problems, 'open'),
    complete: countThatAre(problems, 'complete'),
    declined: countThatAre(problems, 'declined'),
    onlyPraise: allProblems.length === 0,
    isFinished:
      allProblems.length > 0 && countThatAre(allProblems, 'open') === 0,
    isDeclined:
      allProblems.length > 0 &&
      countThatAre(allProblems, 'declined') === allProblems.length,
    disputed: [...sectionsAtOdds(allProblems, praise)]
      .map(num => places.get(num))
      .sort((a, b) => a.place - b.place)
      .map(({section}) => section),
    ...locate(problems, praise, places),
  };
  return {card, problems, praise, isShown: passes(notes).length > 0};
}
