import * as z from 'zod';
import {text} from '../src/rules/fields.js';
import {LIMITS} from '../src/rules/limits.js';
import {parseRequest} from './errors.js';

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
