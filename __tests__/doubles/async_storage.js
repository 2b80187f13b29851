import {assertRoom} from './fs';
import {phone} from './phone';

export default {
  getItem: async key => phone.storage.get(key) ?? null,
  async setItem(key, value) {
    if (typeof value !== 'string') {
      throw new Error('AsyncStorage holds only strings');
    }
    assertRoom();
    phone.storage.set(key, value);
  },
  async removeItem(key) {
    // Removing writes too: a new manifest on iOS, a transaction on Android.
    if (phone.storage.has(key)) {
      assertRoom();
    }
    phone.storage.delete(key);
  },
};
