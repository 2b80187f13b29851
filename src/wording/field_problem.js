import {findProblems} from '../rules/fields';
import {TABLES} from '../rules/tables';
import {cleanText, textLength} from '../rules/text';

// As it will be stored: an optional field left blank is null.
export function storedText(table, field, typed) {
  const text = cleanText(typed);
  return text === '' && TABLES[table].shape[field].type === 'nullable'
    ? null
    : text;
}

// Why typed text can't be saved in this field, or null if it can.
export function fieldProblem(table, field, typed) {
  const [problem] = findProblems(
    TABLES[table].shape[field],
    storedText(table, field, typed),
  );
  return problem ? {...problem, length: textLength(typed)} : null;
}

const TOO_MUCH = ['too_long', 'too_many_tags'];

// Nobody is told off for a field that they have yet to finish.
export const problemToShow = (problem, hasTriedSaving) =>
  hasTriedSaving || TOO_MUCH.includes(problem?.reason) ? problem : null;
