import * as z from 'zod';
import {LIMITS} from './limits.js';
import {isStorable, textLength} from './text.js';

// zod's compiled parsers need `eval`, which the page's security policy forbids.
z.config({jitless: true});

// NFC shortens text, but never this much.
const MOST_UNITS_PER_CODE_POINT = 8;

// Nor does it make text longer than this many times. Measuring is slow.
const MOST_GROWTH = 4;

// White space around a text doesn't count towards its length, so it has a limit
// of its own.
const MOST_PADDING = 1000;

function textProblem(value, min, max) {
  const {length: units} = value.trim();
  if (
    units > max * MOST_UNITS_PER_CODE_POINT ||
    value.length - units > MOST_PADDING
  ) {
    return {reason: 'too_long', limit: max};
  }
  if (!isStorable(value)) {
    return {reason: 'invalid'};
  }
  const isFarBelow = units * MOST_GROWTH <= max;
  const length = isFarBelow ? units : textLength(value);
  if (length < min) {
    return {reason: 'required'};
  }
  return length > max ? {reason: 'too_long', limit: max} : null;
}

const checkedString = findProblem =>
  z.string().check(({value, issues}) => {
    const params = findProblem(value);
    if (params) {
      issues.push({code: 'custom', input: value, params});
    }
  });

export const text = (min, max) =>
  checkedString(value => textProblem(value, min, max));

const patterned = (max, pattern, reason) =>
  checkedString(
    value =>
      textProblem(value, 0, max) ?? (pattern.test(value) ? null : {reason}),
  );

export const email = patterned(
  LIMITS.email,
  /^[^\s@]+@[^\s@]+\.[^\s@]+$/,
  'not_email',
);

export const phone = patterned(LIMITS.phone, /^[\d +()-]*$/, 'not_phone');

// Spaces count in a password, so it is measured as typed.
export const password = checkedString(value => {
  const length = Array.from(value).length;
  if (length < LIMITS.passwordMin) {
    return {reason: 'too_short', limit: LIMITS.passwordMin};
  }
  if (length > LIMITS.passwordMax) {
    return {reason: 'too_long', limit: LIMITS.passwordMax};
  }
  return isStorable(value) ? null : {reason: 'invalid'};
});

export const rowId = z
  .string()
  .regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);

export const timestamp = z.iso.datetime({precision: 3});

export const day = z.iso.date();

export const credentials = z.object({
  email: z.string().trim().toLowerCase().pipe(email),
  password,
});

// Each broken rule as `{field, reason, limit}`. None repeats the value.
export function findProblems(schema, value) {
  const issues = schema.safeParse(value).error?.issues ?? [];
  return issues.map(issue =>
    issue.code === 'unrecognized_keys'
      ? {field: issue.keys[0], reason: 'unknown_field'}
      : {field: issue.path[0], reason: 'invalid', ...issue.params},
  );
}
