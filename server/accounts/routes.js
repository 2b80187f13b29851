import * as z from 'zod';
import {credentials, password as passwordRule} from '../../src/rules/fields.js';
import {findFieldError, parseRequest} from '../errors.js';
import {verifyIdentity} from './identity_tokens.js';
import {providerName, requireProvider} from './providers.js';
import {
  changePassword,
  checkCredentials,
  createPasswordUser,
  deleteUser,
  findOrCreatePlatformUser,
  normalizeEmail,
} from './users.js';

const CREDENTIALS = z.object({email: z.string(), password: z.string()});
const PASSWORD_CHANGE = z.object({
  password: z.string(),
  newPassword: z.string(),
});
const NEW_PASSWORD = z.object({newPassword: passwordRule});
const REFRESH = z.object({refreshToken: z.string()});
const IDENTITY = z.object({
  provider: providerName,
  identityToken: z.string(),
  nonce: z.string(),
});

function requireValid(schema, value) {
  const fieldError = findFieldError(schema, value);
  if (fieldError) {
    throw fieldError;
  }
}

export async function accountRoutes(
  app,
  {backend, guards, limits, providers, signIns},
) {
  const hourly = {onRequest: limits.hourly};
  const signedIn = {onRequest: guards.signedIn};

  app.post('/auth/register', hourly, async (request, reply) => {
    const {email, password} = parseRequest(CREDENTIALS, request.body);
    requireValid(credentials, {email, password});
    const user = await limits.hashInTurn(request, () =>
      createPasswordUser(backend, {email: normalizeEmail(email), password}),
    );
    reply.code(201);
    return signIns.begin(user);
  });

  app.post('/auth/login', async (request, reply) => {
    const {email: typed, password} = parseRequest(CREDENTIALS, request.body);
    const email = normalizeEmail(typed);
    return signIns.begin(
      await limits.tryPassword(request, reply, email, () =>
        checkCredentials(backend, {email, password}),
      ),
    );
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

  app.post('/account/password', signedIn, async (request, reply) => {
    const change = parseRequest(PASSWORD_CHANGE, request.body);
    requireValid(NEW_PASSWORD, change);
    await limits.tryPassword(request, reply, request.user.email, () =>
      changePassword(backend, request.user, change),
    );
    return reply.code(204).send();
  });

  app.delete('/account', signedIn, async (request, reply) => {
    await deleteUser(backend, request.user.id);
    return reply.code(204).send();
  });
}
