import * as z from 'zod';
import {timestamp} from '../../src/rules/fields.js';
import {LIMITS} from '../../src/rules/limits.js';
import {parseRequest} from '../errors.js';
import {toTimestamp} from '../time.js';
import {pull} from './pull.js';
import {push} from './push.js';

const PUSH = z.object({
  items: z.array(z.unknown()).min(1).max(LIMITS.pushItems),
});
const PULL = z.object({
  since: timestamp.default(toTimestamp(0)),
  limit: z.coerce.number().int().min(1).max(LIMITS.pullRows).default(500),
});

export async function syncRoutes(app, {backend, guards}) {
  app.addHook('onRequest', guards.premium);

  app.post('/sync/push', {bodyLimit: LIMITS.pushBytes}, async request => {
    const {items} = parseRequest(PUSH, request.body);
    return {results: await push(backend, request.user.id, items)};
  });

  app.get('/sync/pull', async (request, reply) => {
    const query = parseRequest(PULL, request.query);
    reply.type('application/json');
    return pull(backend.db, request.user.id, query);
  });
}
