import {assertRoom} from './fs';
import {phone} from './phone';

export function createAsyncStorage(name) {
  const slot = key => `${name}/${key}`;
  return {
    getItem: async key => phone.storage.get(slot(key)) ?? null,
    async setItem(key, value) {
      if (typeof value !== 'string') {
        throw new Error('AsyncStorage holds only strings');
      }
      assertRoom();
      phone.storage.set(slot(key), value);
    },
    async removeItem(key) {
      phone.storage.delete(slot(key));
    },
  };
}

export default createAsyncStorage('legacy');
