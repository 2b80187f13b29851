import fs from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {Platform} from 'react-native';
import {phone, phoneFolder} from './phone';

export default {
  async open({url, type, subject, message, failOnCancel = true}) {
    const file = url && fileURLToPath(url);
    if (
      file &&
      Platform.OS === 'android' &&
      !file.startsWith(phoneFolder('Caches'))
    ) {
      throw new Error('Failed to find configured root');
    }
    if (phone.cancelsShare) {
      if (failOnCancel) {
        throw new Error('User did not share');
      }
      return {success: false, dismissedAction: true};
    }
    phone.shared.push(
      file
        ? {name: path.basename(file), type, text: fs.readFileSync(file, 'utf8')}
        : {subject, text: message},
    );
    return {success: true};
  },
};
