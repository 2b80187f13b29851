import {existsSync} from 'node:fs';
import {readFile} from 'node:fs/promises';
import {join} from 'node:path';
import fastifyStatic from '@fastify/static';
import {APP_PATHS} from '../src/rules/routes.js';
import {ApiError} from './errors.js';
import {escapeHtml} from './html.js';

export const SECURITY_HEADERS = {
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      imgSrc: ["'self'", 'data:', 'blob:'],
      connectSrc: ["'self'", 'blob:'],
      // A tab that shows a stored file inherits this policy, and browsers
      // show a PDF there as an embedded object.
      objectSrc: ['blob:'],
      frameSrc: ['blob:'],
      mediaSrc: ['blob:'],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'self'"],
    },
  },
  // It would cut the app off from its sign-in popup, which then reads as closed.
  crossOriginOpenerPolicy: false,
  strictTransportSecurity: {includeSubDomains: false},
};

export async function webAppRoutes(app, {backend, providers}) {
  const {config, webDir} = backend;
  const indexFile = join(webDir, 'index.html');
  // In the page, so that the app need not call the server to learn them.
  const settings = JSON.stringify({
    signInProviders: [...providers.keys()],
    localBilling: config.localBilling,
  });
  const meta = `<meta name="app-settings" content="${escapeHtml(settings)}">`;

  for (const path of APP_PATHS) {
    app.get(path, async (request, reply) => {
      if (!existsSync(indexFile)) {
        throw new ApiError('not_found', {
          message: 'The browser app is not built',
        });
      }
      const page = await readFile(indexFile, 'utf8');
      reply
        .type('text/html; charset=utf-8')
        .header('cache-control', 'no-cache');
      return page.replace('</head>', `${meta}</head>`);
    });
  }
  await app.register(fastifyStatic, {
    root: webDir,
    index: false,
    dotfiles: 'ignore',
    preCompressed: true,
  });
}
