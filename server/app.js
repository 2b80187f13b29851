import helmet from '@fastify/helmet';
import Fastify from 'fastify';
import {browserSignInRoutes} from './accounts/browser_sign_in.js';
import {createGuards} from './accounts/guards.js';
import {configuredProviders} from './accounts/providers.js';
import {accountRoutes} from './accounts/routes.js';
import {createSignIns} from './accounts/sign_ins.js';
import {billingRoutes} from './billing/routes.js';
import {crashRoutes} from './crashes.js';
import {errorReplier, replyToBrokenHttp} from './error_replies.js';
import {ApiError} from './errors.js';
import {fileRoutes} from './files/routes.js';
import {healthRoutes} from './health.js';
import {createRateLimits} from './rate_limits.js';
import {syncRoutes} from './sync/routes.js';
import {MINUTE} from './time.js';
import {SECURITY_HEADERS, webAppRoutes} from './web_app.js';

export async function buildApp(backend) {
  const {config, log} = backend;
  const replyWithError = errorReplier(log);
  const app = Fastify({
    bodyLimit: 64 * 1024,
    connectionTimeout: 2 * MINUTE,
    // Enough for the largest file at 30 kB a second.
    requestTimeout: 30 * MINUTE,
    trustProxy: config.trustProxy,
    return503OnClosing: false,
    frameworkErrors: replyWithError,
    clientErrorHandler: replyToBrokenHttp,
  });
  app.removeContentTypeParser('text/plain');
  app.decorateRequest('user', null);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(async () => {
    throw new ApiError('not_found');
  });
  app.addHook('onRequest', async (request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  // The route's pattern is logged, since a URL may hold anything.
  app.addHook('onResponse', async (request, reply) => {
    log({
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
  });
  await app.register(helmet, SECURITY_HEADERS);

  const signIns = await createSignIns(backend);
  const services = {
    backend,
    signIns,
    guards: createGuards(signIns),
    limits: createRateLimits(backend),
    providers: configuredProviders(config),
  };
  for (const routes of [
    healthRoutes,
    accountRoutes,
    browserSignInRoutes,
    syncRoutes,
    fileRoutes,
    billingRoutes,
    crashRoutes,
    webAppRoutes,
  ]) {
    await app.register(routes, services);
  }
  return app;
}
