import * as z from 'zod';
import {rowId, timestamp} from '../rules/fields';

// What the app relies on in each reply. Other keys are allowed.
export const PREMIUM = z.object({
  isPremium: z.boolean(),
  premiumUntil: timestamp.nullable(),
});

export const SIGN_IN = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: PREMIUM.extend({id: rowId, email: z.string().nullable()}),
});

const row = z.object({id: z.string(), updatedAt: z.string()});

const mark = z.string().optional();

export const PAGE = z.object({
  epoch: z.string(),
  rows: z.array(z.object({table: z.string(), row})),
  next: timestamp,
  mark,
  hasMore: z.boolean(),
});

const result = z.discriminatedUnion('result', [
  z.object({result: z.enum(['applied', 'stale']), row}),
  z.object({
    result: z.literal('rejected'),
    error: z.object({code: z.string()}),
  }),
]);

export const resultsFor = items =>
  z.object({
    results: z.array(result).length(items.length),
    next: timestamp.optional(),
    mark,
  });

export const UPLOAD = z.object({remotePath: z.string()});
