import * as z from 'zod';
import {credentials} from '../../src/rules/fields.js';
import {findFieldError, parseRequest} from '../errors.js';
import {verifyIdentity} from './identity_tokens.js';
import {providerName, requireProvider} from './providers.js';
import {
  checkCredentials,
  createPasswordUser,
  deleteUser,
  findOrCreatePlatformUser,
  normalizeEmail,
} from './users.js';

const CREDENTIALS = z.object({email: z.string(), password: z.string()});
const REFRESH = z.object({refreshToken: z.string()});
const IDENTITY = z.object({
  provider: providerName,
  identityToken: z.string(),
  nonce: z.string(),
});

export async function accountRoutes(
  app,
  {backend, guards, limits, providers, signIns},
) {
  const hourly = {onRequest: limits.hourly.take};

  app.post('/auth/register', hourly, async (request, reply) => {
    const {email, password} = parseRequest(CREDENTIALS, request.body);
    const fieldError = findFieldError(credentials, {email, password});
    if (fieldError) {
      throw fieldError;
    }
    const userId = await createPasswordUser(backend, {
      email: normalizeEmail(email),
      password,
    });
    reply.code(201);
    return signIns.begin(userId);
  });

  app.post('/auth/login', async (request, reply) => {
    const {email, password} = parseRequest(CREDENTIALS, request.body);
    // The limit reads the address here, in its one spelling.
    request.body = {email: normalizeEmail(email), password};
    // Counted first, so that guesses sent at once cannot outrun the limit.
    await limits.login.take(request, reply);
    const userId = await checkCredentials(backend, request.body);
    await limits.login.giveBack(request);
    return signIns.begin(userId);
  });

  app.post('/auth/refresh', async request =>
    signIns.refresh(parseRequest(REFRESH, request.body).refreshToken),
  );

  app.post('/auth/logout', async (request, reply) => {
    await signIns.end(parseRequest(REFRESH, request.body).refreshToken);
    return reply.code(204).send();
  });

  app.post('/auth/platform', hourly, async request => {
    const {provider, ...proof} = parseRequest(IDENTITY, request.body);
    const identity = await verifyIdentity(
      backend,
      requireProvider(providers, provider),
      proof,
    );
    return signIns.begin(
      await findOrCreatePlatformUser(backend, {provider, ...identity}),
    );
  });

  app.delete(
    '/account',
    {onRequest: guards.signedIn},
    async (request, reply) => {
      await deleteUser(backend, request.user.id);
      return reply.code(204).send();
    },
  );
}
