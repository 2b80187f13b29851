import formbody from '@fastify/formbody';
import {SignJWT, jwtVerify} from 'jose';
import * as z from 'zod';
import {ApiError, parseRequest} from '../errors.js';
import {derive} from '../secret.js';
import {MINUTE, toSeconds} from '../time.js';
import {providerName, requireProvider} from './providers.js';
import {
  RETURN_PAGES,
  RETURN_SCRIPT,
  RETURN_SCRIPT_PATH,
} from './return_page.js';

const RETURN_PATH = '/auth/platform/return';
const TIME_TO_SIGN_IN = 30 * MINUTE;
const CANCELLED = ['access_denied', 'user_cancelled_authorize'];

const START = z.object({
  provider: providerName,
  client: z.enum(Object.keys(RETURN_PAGES)),
  nonceHash: z.string().regex(/^[0-9a-f]{64}$/),
});
const RETURN = z.object({
  state: z.string(),
  id_token: z
    .string()
    .regex(/^[\w.-]+$/)
    .optional(),
  error: z.string().optional(),
});

// OpenID Connect in the system browser. These routes only carry the identity
// token back to the app; it is worthless without the nonce that the app kept.
export async function browserSignInRoutes(
  app,
  {backend: {now, secret}, providers},
) {
  const stateKey = Buffer.from(derive(secret, 'state'));
  await app.register(formbody);

  app.get('/auth/platform/start', async (request, reply) => {
    const {provider, client, nonceHash} = parseRequest(START, request.query);
    const {authorizeUrl, clientIds, query} = requireProvider(
      providers,
      provider,
    );
    const state = await new SignJWT({client, nonceHash})
      .setProtectedHeader({alg: 'HS256'})
      .setExpirationTime(toSeconds(now() + TIME_TO_SIGN_IN))
      .sign(stateKey);
    const url = new URL(authorizeUrl);
    // Apple's documentation asks for spaces as %20.
    url.search = new URLSearchParams({
      ...query,
      client_id: clientIds[0],
      // The provider accepts only the addresses registered with it.
      redirect_uri: `${request.protocol}://${request.host}${RETURN_PATH}`,
      response_mode: 'form_post',
      nonce: nonceHash,
      state,
    })
      .toString()
      .replaceAll('+', '%20');
    return reply.redirect(url.href);
  });

  app.post(RETURN_PATH, async (request, reply) => {
    const form = parseRequest(RETURN, request.body);
    const {payload} = await jwtVerify(form.state, stateKey, {
      algorithms: ['HS256'],
      currentDate: new Date(now()),
    }).catch(() => {
      throw new ApiError('bad_request', {
        message: 'This sign-in has expired. Start it again from the app.',
      });
    });
    const outcome = form.id_token
      ? {identityToken: form.id_token}
      : {error: CANCELLED.includes(form.error) ? 'cancelled' : 'failed'};
    const answer = new URLSearchParams({
      nonceHash: payload.nonceHash,
      ...outcome,
    });
    reply.type('text/html; charset=utf-8');
    return RETURN_PAGES[payload.client](answer.toString());
  });

  app.get(RETURN_SCRIPT_PATH, async (request, reply) => {
    reply.type('text/javascript');
    return RETURN_SCRIPT;
  });
}
