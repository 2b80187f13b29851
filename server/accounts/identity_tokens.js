import {errors, jwtVerify} from 'jose';
import {email, text} from '../../src/rules/fields.js';
import {ApiError} from '../errors.js';
import {sha256} from '../secret.js';
import {SECOND} from '../time.js';
import {normalizeEmail} from './users.js';

const MAX_AGE_SECONDS = 600;
const CLOCK_TOLERANCE_SECONDS = 60;
const subject = text(1, 255);

// A key that the provider lacks is the token's fault; all else is an outage.
const keysOf = provider => header =>
  provider.keys(header).catch(error => {
    const isTokensFault =
      error instanceof errors.JWKSNoMatchingKey ||
      error instanceof errors.JWKSMultipleMatchingKeys;
    throw isTokensFault ? error : new ApiError('unavailable');
  });

async function claimNonce(db, {nonce, exp}) {
  const usableUntil = Math.ceil(exp + CLOCK_TOLERANCE_SECONDS) * SECOND;
  const claimed = await db
    .insertInto('used_nonces')
    .values({hash: nonce, expires_at: usableUntil})
    .onConflict(conflict => conflict.doNothing())
    .returning('hash')
    .executeTakeFirst();
  return Boolean(claimed);
}

export async function verifyIdentity(
  {db, now},
  provider,
  {identityToken, nonce},
) {
  const {payload} = await jwtVerify(identityToken, keysOf(provider), {
    algorithms: ['RS256'],
    issuer: provider.issuer,
    audience: provider.clientIds,
    requiredClaims: ['sub', 'exp', 'nonce'],
    maxTokenAge: MAX_AGE_SECONDS,
    clockTolerance: CLOCK_TOLERANCE_SECONDS,
    currentDate: new Date(now()),
  }).catch(error => {
    throw error instanceof ApiError
      ? error
      : new ApiError('invalid_identity_token');
  });
  const isValid =
    payload.nonce === sha256(nonce) &&
    subject.safeParse(payload.sub).success &&
    (await claimNonce(db, payload));
  if (!isValid) {
    throw new ApiError('invalid_identity_token');
  }
  const hasEmail =
    [true, 'true'].includes(payload.email_verified) &&
    email.safeParse(payload.email).success;
  return {
    sub: payload.sub,
    email: hasEmail ? normalizeEmail(payload.email) : null,
  };
}
