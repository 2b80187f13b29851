import {phone} from './phone';

export default {
  async open(path, {displayName} = {}) {
    if (!phone.hasViewer) {
      throw new Error('No app associated with this mime type');
    }
    phone.viewed.push({path, displayName});
  },
};
