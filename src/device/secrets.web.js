// A page has no keychain. Only the app's own origin can read this storage.
const slot = key => `secret:${key}`;

export const readSecret = async key => localStorage.getItem(slot(key));

export const writeSecret = async (key, value) =>
  localStorage.setItem(slot(key), value);

export const removeSecret = async key => localStorage.removeItem(slot(key));
