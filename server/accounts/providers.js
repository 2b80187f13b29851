import {createRemoteJWKSet} from 'jose';
import * as z from 'zod';
import {ApiError} from '../errors.js';

const PROVIDERS = {
  apple: {
    issuer: ['https://appleid.apple.com'],
    keysUrl: 'https://appleid.apple.com/auth/keys',
    authorizeUrl: 'https://appleid.apple.com/auth/authorize',
    // Apple refuses `id_token` alone. The code is never redeemed.
    query: {response_type: 'code id_token', scope: 'email'},
  },
  google: {
    issuer: ['https://accounts.google.com', 'accounts.google.com'],
    keysUrl: 'https://www.googleapis.com/oauth2/v3/certs',
    authorizeUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
    query: {
      response_type: 'id_token',
      scope: 'openid email',
      prompt: 'select_account',
    },
  },
};

export const providerName = z.enum(Object.keys(PROVIDERS));

// Without a client id there is no audience to check, so no sign-in either.
export const configuredProviders = config =>
  new Map(
    Object.entries(config.providers)
      .filter(([, {clientIds}]) => clientIds.length > 0)
      .map(([name, {clientIds, keysUrl, authorizeUrl}]) => [
        name,
        {
          ...PROVIDERS[name],
          clientIds,
          authorizeUrl: authorizeUrl ?? PROVIDERS[name].authorizeUrl,
          keys: createRemoteJWKSet(new URL(keysUrl ?? PROVIDERS[name].keysUrl)),
        },
      ]),
  );

export function requireProvider(providers, name) {
  if (!providers.has(name)) {
    throw new ApiError('not_configured');
  }
  return providers.get(name);
}
