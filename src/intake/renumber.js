import countBy from 'lodash/countBy';
import groupBy from 'lodash/groupBy';
import intersection from 'lodash/intersection';
import max from 'lodash/max';
import min from 'lodash/min';
import range from 'lodash/range';
import {numberIn} from './name_numbers';
import {writeNumeral} from './numerals';

const SMALLEST_YEAR = 1000;
// A number that may be a title counts only this close to another.
const NEAR = 2;

const numbersOf = members => members.map(member => member.number);

const isTrueOfMost = (members, test) =>
  2 * members.filter(test).length > members.length;

const bySeries = members =>
  Object.values(groupBy(members, member => ` ${member.series}`));

// Where most names have two numbers, the second is the one that counts them.
const countingNumbers = members =>
  isTrueOfMost(members, member => member.inner || member.tail)
    ? bySeries(
        members.flatMap(({inner, index, number}) =>
          inner ? {...inner, index, outer: number} : [],
        ),
      )
    : [members];

// Leaves out "1987", "101" and "3 Days Later".
function withoutTitles(members, longest) {
  const isOpenStyle = isTrueOfMost(members, member => !member.isClosed);
  const counts = countBy(members, 'number');
  const hasNeighbour = ({number}) =>
    range(number - NEAR, number + NEAR + 1).some(
      near => counts[near] > (near === number ? 1 : 0),
    );
  const kept = members.filter(
    member =>
      member.number < Math.max(SMALLEST_YEAR, 2 * longest) &&
      (member.isClosed || isOpenStyle) &&
      (member.isSure || hasNeighbour(member)),
  );
  const isClear = kept.some(member => member.isSure || member.number === 1);
  return kept.length >= (isClear ? 2 : 3) ? kept : [];
}

function splitBefore(members, startsBlock) {
  const blocks = [];
  members.forEach((member, at) => {
    if (at === 0 || startsBlock(member, members[at - 1])) {
      blocks.push([]);
    }
    blocks.at(-1).push(member);
  });
  return blocks;
}

// Joins each block to the run before it, unless it starts counting again.
function joinBlocks(blocks, startsAgain) {
  const runs = [];
  for (const block of blocks) {
    if (!runs.length || startsAgain(numbersOf(runs.at(-1)), numbersOf(block))) {
      runs.push([]);
    }
    runs.at(-1).push(...block);
  }
  return runs;
}

const repeats = (run, block) =>
  2 * intersection(run, block).length >= Math.min(run.length, block.length);

// Under a heading the first chapter may have been merged or moved away.
const restartsUnderHeading = (run, block) =>
  repeats(run, block) && min(block) - 1 < max(run) + 1 - min(block);

const restartsUnmarked = (run, block) =>
  repeats(run, block) &&
  run.includes(1) &&
  intersection(run, block).length >= 2;

// `sizeAt(index)` is the size of the series that the name there belongs to. A
// name of a larger series is no heading, as a chapter is none for the next part.
function runsOf(members, sizeAt) {
  const headed = splitBefore(
    members,
    ({index, outer}, previous) =>
      outer !== previous.outer ||
      (index > previous.index + 1 && sizeAt(index - 1) <= members.length),
  );
  return joinBlocks(headed, restartsUnderHeading).flatMap(run =>
    joinBlocks(
      splitBefore(run, ({number}, last) => number === 1 && last.number > 1),
      restartsUnmarked,
    ),
  );
}

// "Chapter 3, part 1" and "Chapter 3, part 2" stay one chapter.
const sharesNumber = (member, previous) =>
  member.inner && !member.tail && member.number === previous?.number;

function countThrough(run, first) {
  const padded = run.filter(({numeral}) => /^0\d/.test(numeral));
  const width = max(padded.map(({numeral}) => numeral.length));
  let next = first - 1;
  return run.flatMap((member, at) => {
    const {index, number, numeral, tail, start, rest} = member;
    next += sharesNumber(member, run[at - 1]) ? 0 : 1;
    return next === number && !tail
      ? []
      : {index, start, ending: writeNumeral(next, numeral, width) + rest};
  });
}

// Reads `names` once. The function that it gives returns them with their numbers
// counting up in order, each written as it was. Without `fromOne` a series starts
// at its lowest number. If that is left undefined, it does so only where it seems
// to go on from an earlier volume.
export function renumberer(names) {
  const numbered = names.flatMap((name, index) => {
    const found = numberIn(name);
    return found ? {...found, index} : [];
  });
  const series = bySeries(numbered)
    .flatMap(countingNumbers)
    .map(members => withoutTitles(members, names.length));
  const sizes = new Map(
    series.flatMap(members =>
      members.map(({index}) => [index, members.length]),
    ),
  );
  const runs = series.flatMap(members =>
    runsOf(members, index => sizes.get(index) ?? 0).map((run, at) => ({
      run,
      startsAgain: at > 0,
    })),
  );
  return fromOne => {
    const mended = [...names];
    for (const {run, startsAgain} of runs) {
      const lowest = min(numbersOf(run));
      const isFromOne = startsAgain || (fromOne ?? lowest <= run.length);
      const first = isFromOne ? Math.min(1, lowest) : lowest;
      for (const {index, start, ending} of countThrough(run, first)) {
        mended[index] = names[index].slice(0, start) + ending;
      }
    }
    return mended;
  };
}

export const renumber = (names, fromOne) => renumberer(names)(fromOne);

// The number after the highest in these names, or after their count.
export const nextNumber = names =>
  1 +
  max([
    names.length,
    ...names
      .map(name => numberIn(name)?.number)
      .filter(number => number < SMALLEST_YEAR),
  ]);
