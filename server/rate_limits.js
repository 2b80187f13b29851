import rateLimit from '@fastify/rate-limit';
import {sql} from 'kysely';
import {ApiError} from './errors.js';
import {createFairQueue} from './fair_queue.js';
import {derive} from './secret.js';
import {HOUR, MINUTE, SECOND} from './time.js';

const LOGIN_WINDOW = 15 * MINUTE;
// A client may fail as often as this many e-mail addresses would allow.
const EMAILS_PER_CLIENT = 3;
// Node has four worker threads, and tokens and files need them too.
const HASHES_AT_ONCE = 2;

const clientOf = request => rateLimit.normalizeIP(request.ip ?? '');

// Allows a client `max` tries at one subject within `timeWindow`. The counters
// are in the database, so that all instances share them.
function createLimit({db, now, secret}, max, timeWindow) {
  // Hashed, so that the database holds no client's address.
  const keyOf = (request, subject) =>
    derive(secret, 'limit', `${clientOf(request)} ${subject}`);
  return {
    async take(request, reply, subject) {
      const time = now();
      const isOver = sql`rate_counters.expires_at <= ${time}`;
      const {hits, expires_at} = await db
        .insertInto('rate_counters')
        .values({
          key: keyOf(request, subject),
          hits: 1,
          expires_at: time + timeWindow,
        })
        .onConflict(conflict =>
          conflict.column('key').doUpdateSet({
            hits: sql`case when ${isOver} then 1 else rate_counters.hits + 1 end`,
            expires_at: sql`case when ${isOver} then excluded.expires_at else rate_counters.expires_at end`,
          }),
        )
        .returningAll()
        .executeTakeFirst();
      if (hits > max) {
        reply.header('retry-after', Math.ceil((expires_at - time) / SECOND));
        throw new ApiError('rate_limited');
      }
    },
    giveBack: (request, subject) =>
      db
        .updateTable('rate_counters')
        .set({hits: sql`hits - 1`})
        .where('key', '=', keyOf(request, subject))
        .where('hits', '>', 0)
        .execute(),
  };
}

export function createRateLimits(backend) {
  const {hourlyLimit, loginLimit} = backend.config;
  const hourly = createLimit(backend, hourlyLimit, HOUR);
  const oneEmail = createLimit(backend, loginLimit, LOGIN_WINDOW);
  const anyEmail = createLimit(
    backend,
    loginLimit * EMAILS_PER_CLIENT,
    LOGIN_WINDOW,
  );
  const inTurn = createFairQueue(HASHES_AT_ONCE);
  const hashInTurn = (request, work) => inTurn(clientOf(request), work);

  return {
    hourly: (request, reply) =>
      hourly.take(request, reply, request.routeOptions.url),
    hashInTurn,

    // `check` throws for a wrong password. A try is counted first and given
    // back if it was right, so that guesses sent at once cannot outrun a limit.
    async tryPassword(request, reply, email, check) {
      await anyEmail.take(request, reply, 'logins');
      try {
        await oneEmail.take(request, reply, `login ${email}`);
      } catch (refusal) {
        // Someone who keeps trying must not lock out others on their network.
        await anyEmail.giveBack(request, 'logins');
        throw refusal;
      }
      const result = await hashInTurn(request, check);
      await oneEmail.giveBack(request, `login ${email}`);
      await anyEmail.giveBack(request, 'logins');
      return result;
    },
  };
}
