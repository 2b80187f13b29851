import * as z from 'zod';
import {isPurged} from '../../src/rules/row_states.js';
import {STUB, TABLES} from '../../src/rules/tables.js';
import {ApiError, findFieldError} from '../errors.js';

// The device's own fields, and the one that only the server sets.
const IGNORED_FIELDS = ['ownerId', 'localPath', 'uploadState', 'remotePath'];

const anyObject = z.custom(
  value => typeof value === 'object' && value !== null && !Array.isArray(value),
);
const ITEM = z.object({
  table: z.string(),
  rowId: z.string(),
  op: z.enum(['upsert', 'delete']),
  payload: anyObject,
});

const refused = code => ({refusal: new ApiError(code)});

// A pushed item as `{table, row}`, or `{refusal}`.
export function checkItem(item) {
  if (!ITEM.safeParse(item).success) {
    return refused('invalid_item');
  }
  const {table, rowId, op, payload} = item;
  if (!Object.hasOwn(TABLES, table)) {
    return refused('unknown_table');
  }
  if (
    payload.id !== rowId ||
    (op === 'delete') !== Boolean(payload.deletedAt)
  ) {
    return refused('invalid_item');
  }
  const row = Object.fromEntries(
    Object.entries(payload).filter(
      ([field]) => !IGNORED_FIELDS.includes(field),
    ),
  );
  const schema = isPurged(row) ? STUB : TABLES[table];
  const refusal = findFieldError(schema, row);
  return refusal ? {refusal} : {table, row};
}
