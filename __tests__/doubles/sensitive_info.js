import fs from 'node:fs';
import path from 'node:path';
import {Platform} from 'react-native';
import {nativeError, phone} from './phone';

const mayAskAboutBiometrics = /USE_BIOMETRIC"\s*\/>/.test(
  fs.readFileSync(
    path.join(__dirname, '../../android/app/src/main/AndroidManifest.xml'),
    'utf8',
  ),
);

export async function setItem(key, value, {accessControl} = {}) {
  if (typeof value !== 'string') {
    throw nativeError('E_INVALID_ARGUMENT', 'The value must be a string');
  }
  // Android asks whether biometrics are available, whatever the access control.
  if (Platform.OS === 'android' && !mayAskAboutBiometrics) {
    throw new Error('SecurityException: Must have USE_BIOMETRIC permission');
  }
  // The default asks for a face or a fingerprint.
  if (accessControl !== 'none') {
    throw nativeError('E_AUTH_CANCELED', 'Authentication was canceled');
  }
  phone.keychain.set(key, value);
}

export async function getItem(key) {
  return phone.keychain.has(key) ? {key, value: phone.keychain.get(key)} : null;
}

export const deleteItem = async key => phone.keychain.delete(key);

export const clearService = async () => phone.keychain.clear();
