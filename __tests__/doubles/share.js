import fs from 'node:fs';
import path from 'node:path';
import {fileURLToPath} from 'node:url';
import {Platform} from 'react-native';
import {phone, phoneFolder} from './phone';

export default {
  async open({url, type, failOnCancel = true}) {
    const file = fileURLToPath(url);
    if (Platform.OS === 'android' && !file.startsWith(phoneFolder('Caches'))) {
      throw new Error('Failed to find configured root');
    }
    if (phone.cancelsShare) {
      if (failOnCancel) {
        throw new Error('User did not share');
      }
      return {success: false, dismissedAction: true};
    }
    const text = fs.readFileSync(file, 'utf8');
    phone.shared.push({name: path.basename(file), type, text});
    return {success: true};
  },
};
