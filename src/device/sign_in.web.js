import {codedError} from '../utils/errors';
import {ANSWER_GRACE_MS, beginAttempt} from './sign_in_attempt';

const POLL_MS = 250;

// In a popup, since leaving the page would close the database and lose the
// nonce. Call it straight from a tap, or the browser blocks the popup.
export async function requestIdentity(provider) {
  const attempt = beginAttempt(provider, 'browser');
  const popup = window.open(attempt.startUrl, '_blank', 'width=500,height=700');
  if (!popup) {
    throw codedError('popup_blocked');
  }
  const channel = new BroadcastChannel('identity');
  channel.onmessage = ({data}) => attempt.receive(data);

  // A provider's opener policy can make an open popup read as closed, so the
  // user has given up only once they are back in this page too.
  let backForMs = 0;
  const poll = setInterval(() => {
    backForMs = popup.closed && document.hasFocus() ? backForMs + POLL_MS : 0;
    if (backForMs >= ANSWER_GRACE_MS) {
      attempt.giveUp();
    }
  }, POLL_MS);
  try {
    return await attempt.identity();
  } finally {
    clearInterval(poll);
    channel.close();
  }
}
