import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  clearService,
  deleteItem,
  getItem,
  setItem,
} from 'react-native-sensitive-info';
import {createQueue} from '../utils/queue';

// The library's default would ask for a face or a fingerprint on each read.
const KEYCHAIN = {service: 'writer-feedback', accessControl: 'none'};
const INSTALLED = 'keychain-is-ours';

// The iOS keychain outlives an uninstall and AsyncStorage does not, so a
// missing mark means that any secrets are those of an earlier install.
async function forgetEarlierInstall() {
  if (!(await AsyncStorage.getItem(INSTALLED))) {
    await clearService(KEYCHAIN);
    await AsyncStorage.setItem(INSTALLED, 'yes');
  }
}

// One at a time, so that a first launch's clearing cannot undo a write.
const queue = createQueue();
const inTurn = action => queue(() => forgetEarlierInstall().then(action));

export async function readSecret(key) {
  const item = await inTurn(() => getItem(key, KEYCHAIN));
  return item?.value ?? null;
}

export async function writeSecret(key, value) {
  await inTurn(() => setItem(key, value, KEYCHAIN));
}

export async function removeSecret(key) {
  await inTurn(() => deleteItem(key, KEYCHAIN));
}
