import * as z from 'zod';
import {timestamp} from '../../src/rules/fields.js';
import {LIMITS} from '../../src/rules/limits.js';
import {API_VERSION} from '../../src/rules/tables.js';
import {ApiError, parseRequest} from '../errors.js';
import {toTimestamp} from '../time.js';
import {pull} from './pull.js';
import {push} from './push.js';

const token = z.string().max(100).optional();
const PUSH = z.object({
  items: z.array(z.unknown()).min(1).max(LIMITS.pushItems),
  since: timestamp.optional(),
  mark: token,
});
const PULL = z.object({
  since: timestamp.default(toTimestamp(0)),
  mark: token,
  epoch: token,
  version: z.coerce.number().optional(),
  limit: z.coerce.number().int().min(1).max(LIMITS.pullRows).default(500),
});

export async function syncRoutes(app, {backend, guards}) {
  app.addHook('onRequest', guards.premium);

  app.post('/sync/push', {bodyLimit: LIMITS.pushBytes}, async request => {
    const body = parseRequest(PUSH, request.body);
    // Only release 0.1.0 sends a `base`, and counts on the backend to use it.
    if (body.items.some(item => item?.base !== undefined)) {
      throw new ApiError('older_app');
    }
    return push(backend, request.user.id, body);
  });

  app.get('/sync/pull', async (request, reply) => {
    const query = parseRequest(PULL, request.query);
    if (query.version < API_VERSION) {
      throw new ApiError('older_app');
    }
    reply.type('application/json');
    return pull(backend.db, request.user.id, query);
  });
}
