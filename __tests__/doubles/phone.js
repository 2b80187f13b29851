import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

// What a test sets to steer the doubles, and reads to see what they did.
const freshState = () => ({
  // Database writes and file writes fail.
  isDiskFull: false,
  // Opening a database throws this.
  openError: null,
  // The next pick: `{name, content, type?, size?}`, or null to cancel.
  pick: null,
  // The picker's copy stops half way.
  failsCopy: false,
  // A download never settles.
  hangsDownload: false,
  hasViewer: true,
  hasBrowser: true,
  // The open browser sheet: `{url, close()}`.
  browser: null,
  cancelsShare: false,
  isConnected: true,
  // `{path, displayName}` for each file opened.
  viewed: [],
  // `{name, type, text}` for each file shared.
  shared: [],
  toasts: [],
  keychain: new Map(),
  storage: new Map(),
  netInfoOptions: globalThis.phoneDouble?.netInfoOptions ?? {},
  connectionListeners: new Set(),
  databases: [],
});

// A global, so that the phone outlives `jest.resetModules()` as a real one
// outlives a restart of the app. The space needs encoding in a file URL.
export const phone = (globalThis.phoneDouble ??= {
  root: path.join(os.tmpdir(), `phone ${randomUUID()}`),
  ...freshState(),
});

export function phoneFolder(...names) {
  const folder = path.join(phone.root, ...names);
  fs.mkdirSync(folder, {recursive: true});
  return folder;
}

export function setConnected(isConnected) {
  phone.isConnected = isConnected;
  phone.connectionListeners.forEach(listener => listener({isConnected}));
}

// Wipes the phone. Call it after each test.
export function resetPhone() {
  phone.databases.forEach(database => database.close());
  fs.rmSync(phone.root, {recursive: true, force: true});
  Object.assign(phone, freshState());
}

export function nativeError(code, message) {
  return Object.assign(new Error(message), {code});
}
