import {callbackify} from 'node:util';
import rateLimit from '@fastify/rate-limit';
import {sql} from 'kysely';
import {ApiError} from './errors.js';
import {createFairQueue} from './fair_queue.js';
import {derive} from './secret.js';
import {HOUR, MINUTE} from './time.js';

const LOGIN_WINDOW = 15 * MINUTE;
// A client may fail as often as this many e-mail addresses would allow.
const EMAILS_PER_CLIENT = 3;
// Node has four worker threads, and tokens and files need them too.
const HASHES_AT_ONCE = 2;

// The counters are in the database, so that all instances share them.
function counterStore({db, now}) {
  const count = callbackify(async (key, timeWindow) => {
    const time = now();
    const isOver = sql`rate_counters.expires_at <= ${time}`;
    const counter = await db
      .insertInto('rate_counters')
      .values({key, hits: 1, expires_at: time + timeWindow})
      .onConflict(conflict =>
        conflict.column('key').doUpdateSet({
          hits: sql`case when ${isOver} then 1 else rate_counters.hits + 1 end`,
          expires_at: sql`case when ${isOver} then excluded.expires_at else rate_counters.expires_at end`,
        }),
      )
      .returningAll()
      .executeTakeFirst();
    return {current: counter.hits, ttl: counter.expires_at - time};
  });
  const uncount = callbackify(async key => {
    await db
      .updateTable('rate_counters')
      .set({hits: sql`hits - 1`})
      .where('key', '=', key)
      .where('hits', '>', 0)
      .execute();
    return {};
  });
  return class {
    incr = (key, done, timeWindow) => count(key, timeWindow, done);
    decr = (key, done) => uncount(key, done);
    child = () => this;
  };
}

const clientOf = request => rateLimit.normalizeIP(request.ip ?? '');

export async function createRateLimits(app, backend) {
  const {config, secret} = backend;
  await app.register(rateLimit, {global: false, store: counterStore(backend)});
  app.decorateRequest('triedEmail', null);

  function createLimit(max, timeWindow, subjectOf) {
    // Keys are hashed, so that the database holds no client's address.
    const keyGenerator = request =>
      derive(secret, 'limit', `${clientOf(request)} ${subjectOf(request)}`);
    const limiter = app.createRateLimit({max, timeWindow, keyGenerator});
    return {
      async take(request, reply) {
        const {isExceeded, ttlInSeconds} = await limiter(request);
        if (isExceeded) {
          reply.header('retry-after', ttlInSeconds);
          throw new ApiError('rate_limited');
        }
      },
      giveBack: request => limiter(request, {refund: true}),
    };
  }

  const hourly = createLimit(
    config.hourlyLimit,
    HOUR,
    request => request.routeOptions.url,
  );
  const oneEmail = createLimit(
    config.loginLimit,
    LOGIN_WINDOW,
    request => `login ${request.triedEmail}`,
  );
  const anyEmail = createLimit(
    config.loginLimit * EMAILS_PER_CLIENT,
    LOGIN_WINDOW,
    () => 'logins',
  );
  const inTurn = createFairQueue(HASHES_AT_ONCE);
  const hashInTurn = (request, work) => inTurn(clientOf(request), work);

  return {
    hourly: hourly.take,
    hashInTurn,

    // `check` throws for a wrong password. A try is counted first and given
    // back if it was right, so that guesses sent at once cannot outrun a limit.
    async tryPassword(request, reply, email, check) {
      request.triedEmail = email;
      await anyEmail.take(request, reply);
      try {
        await oneEmail.take(request, reply);
      } catch (refusal) {
        // Someone who keeps trying must not lock out others on their network.
        await anyEmail.giveBack(request);
        throw refusal;
      }
      const result = await hashInTurn(request, check);
      await oneEmail.giveBack(request);
      await anyEmail.giveBack(request);
      return result;
    },
  };
}
