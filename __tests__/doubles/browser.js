import {Platform} from 'react-native';
import {nativeError, phone} from './phone';

export async function openBrowser(url, {onClose}) {
  if (!phone.hasBrowser || (Platform.OS === 'ios' && phone.browser)) {
    throw nativeError('swan_browser_visible', `Cannot open ${url}`);
  }
  phone.browser = {
    url,
    close() {
      phone.browser = null;
      onClose();
    },
  };
}

// An app cannot close one of Android's custom tabs.
export function closeBrowser() {
  if (Platform.OS === 'ios') {
    phone.browser?.close();
  }
}
