import {scrypt, timingSafeEqual} from 'node:crypto';
import {promisify} from 'node:util';
import {randomToken} from '../secret.js';

// N = 2^15, r = 8, p = 3 is one of the settings that OWASP recommends.
const SCRYPT_COST = 2 ** 15;

const deriveKey = (password, salt, cost) =>
  promisify(scrypt)(password.normalize('NFC'), salt, 32, {
    N: cost,
    r: 8,
    p: 3,
    maxmem: 64 * 1024 * 1024,
  });

export async function hashPassword(password, cost = SCRYPT_COST) {
  const salt = randomToken(16);
  const key = await deriveKey(password, salt, cost);
  return ['scrypt', cost, salt, key.toString('base64url')].join('$');
}

export async function matchesPassword(password, hash) {
  const [, cost, salt, key] = hash.split('$');
  return timingSafeEqual(
    await deriveKey(password, salt, Number(cost)),
    Buffer.from(key, 'base64url'),
  );
}
