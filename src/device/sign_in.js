import {AppState, Linking} from 'react-native';
import {codedError} from '../utils/errors';
import {ANSWER_GRACE_MS, beginAttempt} from './sign_in_attempt';

const RETURN_LINK = /^writerfeedback:\/\/identity\/?\?([\w.=&-]+)/;

// Signs in with 'apple' or 'google' in the system browser. Resolves to the body
// of POST /auth/platform, or to null if the user comes back without finishing.
export async function requestIdentity(provider) {
  const attempt = beginAttempt(provider, 'phone');
  let graceTimer;
  const subscriptions = [
    Linking.addEventListener('url', ({url}) =>
      attempt.receive(url.match(RETURN_LINK)?.[1] ?? ''),
    ),
    AppState.addEventListener('change', state => {
      clearTimeout(graceTimer);
      if (state === 'active') {
        graceTimer = setTimeout(attempt.giveUp, ANSWER_GRACE_MS);
      }
    }),
  ];
  try {
    // The library's own error would quote the URL.
    await Linking.openURL(attempt.startUrl).catch(() => {
      throw codedError('sign_in_failed');
    });
    return await attempt.identity();
  } finally {
    clearTimeout(graceTimer);
    subscriptions.forEach(subscription => subscription.remove());
  }
}
