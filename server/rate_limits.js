import {callbackify} from 'node:util';
import rateLimit from '@fastify/rate-limit';
import {sql} from 'kysely';
import {ApiError} from './errors.js';
import {derive} from './secret.js';
import {HOUR, MINUTE} from './time.js';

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

export async function createRateLimits(app, backend) {
  const {config, secret} = backend;
  await app.register(rateLimit, {global: false, store: counterStore(backend)});

  function createLimit(max, timeWindow, subjectOf) {
    // Keys are hashed, so that the database holds no client's address.
    const keyGenerator = request =>
      derive(
        secret,
        'limit',
        `${rateLimit.normalizeIP(request.ip ?? '')} ${subjectOf(request)}`,
      );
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

  return {
    hourly: createLimit(
      config.hourlyLimit,
      HOUR,
      request => request.routeOptions.url,
    ),
    login: createLimit(
      config.loginLimit,
      15 * MINUTE,
      request => `login ${request.body.email}`,
    ),
  };
}
