import * as z from 'zod';
import {text} from '../src/rules/fields.js';
import {LIMITS} from '../src/rules/limits.js';
import {parseRequest} from './errors.js';
import {DAY} from './time.js';

const DAYS_KEPT = 90;

const REPORT = z.strictObject({
  stack: text(1, LIMITS.crashStack),
  appVersion: text(1, 40),
});

export async function crashRoutes(app, {backend: {db, now}, limits}) {
  app.post('/crash', {onRequest: limits.hourly}, async (request, reply) => {
    const {stack, appVersion} = parseRequest(REPORT, request.body);
    await db
      .insertInto('crashes')
      .values({stack, app_version: appVersion, received_at: now()})
      .execute();
    return reply.code(204).send();
  });
}

export const purgeOldCrashes = ({db, now}) =>
  db
    .deleteFrom('crashes')
    .where('received_at', '<', now() - DAYS_KEPT * DAY)
    .execute();
