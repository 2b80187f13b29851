import {closeBrowser, openBrowser} from '@swan-io/react-native-browser';
import {Linking, Platform} from 'react-native';
import {codedError} from '../utils/errors';
import {ANSWER_GRACE_MS, beginAttempt} from './sign_in_attempt';

const RETURN_LINK = /^writerfeedback:\/\/identity\/?\?([\w.=&-]+)/;

// Signs in with 'apple' or 'google' in the system's browser sheet, since App
// Review refuses a sign-in that leaves the app. Resolves to the body of
// POST /auth/platform, or to null if the user closes the sheet.
export async function requestIdentity(provider) {
  const attempt = beginAttempt(provider, 'phone');
  const links = Linking.addEventListener('url', ({url}) =>
    attempt.receive(url.match(RETURN_LINK)?.[1] ?? ''),
  );
  let onClose;
  const closed = new Promise(resolve => {
    onClose = resolve;
  });
  closed.then(() => setTimeout(attempt.giveUp, ANSWER_GRACE_MS));
  try {
    // The library's own error would quote the URL.
    await openBrowser(attempt.startUrl, {onClose}).catch(() => {
      throw codedError('sign_in_failed');
    });
    return await attempt.identity().finally(async () => {
      // On Android the link closes it. iOS can show nothing else until it has gone.
      if (Platform.OS === 'ios') {
        closeBrowser();
        await closed;
      }
    });
  } finally {
    links.remove();
  }
}
