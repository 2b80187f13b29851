import {nativeError, phone} from './phone';

export async function setItem(key, value, {accessControl} = {}) {
  if (typeof value !== 'string') {
    throw nativeError('E_INVALID_ARGUMENT', 'The value must be a string');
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
