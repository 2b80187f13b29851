import {createHash, createHmac, randomBytes} from 'node:crypto';
import {existsSync, readFileSync, renameSync, writeFileSync} from 'node:fs';
import {OperatorError} from './errors.js';

export const randomToken = (bytes = 32) =>
  randomBytes(bytes).toString('base64url');

export const sha256 = text => createHash('sha256').update(text).digest('hex');

// Each purpose gets values that are of no use for another.
export const derive = (secret, purpose, text = '') =>
  createHmac('sha256', secret).update(`${purpose}:${text}`).digest('base64url');

export function readOrMakeSecret(file) {
  if (!existsSync(file)) {
    writeFileSync(`${file}.new`, randomToken(), {mode: 0o600, flush: true});
    renameSync(`${file}.new`, file);
  }
  const secret = readFileSync(file, 'utf8').trim();
  if (secret.length < 32) {
    throw new OperatorError(`${file} is damaged. Delete it to get a new one.`);
  }
  return secret;
}
