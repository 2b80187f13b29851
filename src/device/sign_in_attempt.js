import './random';
import {toBase64url} from '@exodus/bytes/base64.js';
import {sha256} from '@noble/hashes/sha2.js';
import {bytesToHex, randomBytes, utf8ToBytes} from '@noble/hashes/utils.js';
import {codedError} from '../utils/errors';
import {settings} from './settings';

// The user is often back in the app a moment before the answer is.
export const ANSWER_GRACE_MS = 2000;

// One try at signing in through the backend's start and return routes. Only
// the nonce's hash leaves the app, so an intercepted token is of no use.
export function beginAttempt(provider, client) {
  const nonce = toBase64url(randomBytes(32));
  const nonceHash = bytesToHex(sha256(utf8ToBytes(nonce)));
  let finish;
  const answered = new Promise(resolve => {
    finish = resolve;
  });

  return {
    startUrl: `${settings.serverUrl}/auth/platform/start?provider=${provider}&client=${client}&nonceHash=${nonceHash}`,
    // Takes the return page's query string, and ignores another attempt's.
    receive(query) {
      const answer = new URLSearchParams(query);
      if (answer.get('nonceHash') === nonceHash) {
        finish(answer);
      }
    },
    giveUp: () => finish(null),
    async identity() {
      const answer = await answered;
      if (!answer || answer.get('error') === 'cancelled') {
        return null;
      }
      if (!answer.has('identityToken')) {
        throw codedError('sign_in_failed');
      }
      return {provider, identityToken: answer.get('identityToken'), nonce};
    },
  };
}
