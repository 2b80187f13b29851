import range from 'lodash/range';
import {LIMITS} from '../rules/limits';
import {fieldProblem} from '../wording/field_problem';
import {splitIntoNames} from './contents';

const QUOTED_START = 20;

const refusal = (reason, details) => ({
  names: [],
  problem: {reason, ...details},
});

const tooMany = count =>
  refusal('too_many', {count, limit: LIMITS.sectionsAtOnce});

function checked(names) {
  if (names.length > LIMITS.sectionsAtOnce) {
    return tooMany(names.length);
  }
  for (const name of names.length > 0 ? names : ['']) {
    const problem = fieldProblem('sections', 'name', name);
    if (problem) {
      const start = Array.from(name.slice(0, 2 * QUOTED_START))
        .slice(0, QUOTED_START)
        .join('');
      return problem.reason === 'required'
        ? refusal('empty')
        : refusal('too_long', {...problem, start});
    }
  }
  return {names, problem: null};
}

function numberedRun({prefix, from, to}) {
  const [first, last] = [from, to].map(text =>
    /^\s*\d{1,9}\s*$/.test(text) ? Number(text) : NaN,
  );
  if (!(first <= last)) {
    return refusal('bad_range');
  }
  const count = last - first + 1;
  return count > LIMITS.sectionsAtOnce
    ? tooMany(count)
    : checked(
        range(first, last + 1).map(number =>
          `${prefix.trim()} ${number}`.trim(),
        ),
      );
}

// Each way to add sections turns what was typed into `{names, problem}`.
export const SECTION_NAMES = {
  one: ({name}) => checked([name]),
  run: numberedRun,
  list: ({contents}) => checked(splitIntoNames(contents)),
};
