import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import {fileURLToPath, pathToFileURL} from 'node:url';
import {Platform} from 'react-native';
import {assertRoom} from './fs';
import {nativeError, phone, phoneFolder} from './phone';

export const errorCodes = {OPERATION_CANCELED: 'OPERATION_CANCELED'};

export async function pick() {
  if (!phone.pick) {
    throw nativeError(errorCodes.OPERATION_CANCELED, 'user canceled');
  }
  const {name, content, type = null} = phone.pick;
  const {size = Buffer.byteLength(content)} = phone.pick;
  const file = path.join(phoneFolder('Inbox'), randomUUID());
  fs.writeFileSync(file, content);
  return [{uri: pathToFileURL(file).href, name, type, size}];
}

// iOS moves the file to the place that was chosen, and Android copies it.
export async function saveDocuments({sourceUris: [uri]}) {
  if (phone.cancelsShare) {
    throw nativeError(errorCodes.OPERATION_CANCELED, 'user canceled');
  }
  const file = fileURLToPath(uri);
  const name = path.basename(file);
  if (phone.failsCopy) {
    const error = 'No output stream found for destination file';
    if (Platform.OS === 'ios') {
      throw new Error(error);
    }
    return [{uri, name, error}];
  }
  phone.shared.push({name, content: fs.readFileSync(file)});
  if (Platform.OS === 'ios') {
    fs.rmSync(file);
  }
  return [{uri, name, error: null}];
}

function copy(from, to) {
  assertRoom();
  if (phone.failsCopy) {
    // iOS moves the file whole or not at all.
    if (Platform.OS === 'android') {
      fs.writeFileSync(to, 'part');
    }
    throw new Error('The copy was interrupted');
  }
  if (Platform.OS === 'ios') {
    fs.renameSync(from, to);
    return;
  }
  fs.copyFileSync(from, to);
  if (fs.statSync(to).size === 0) {
    throw new Error('No data was copied to the destination file');
  }
}

// Resolves on failure too, and leaves its new folder behind either way.
export async function keepLocalCopy({files, destination}) {
  // As patched.
  if (phone.isDiskFull && Platform.OS === 'android') {
    throw nativeError('EUNSPECIFIED', 'Failed to create directory at /cache');
  }
  const parent = destination === 'cachesDirectory' ? 'Caches' : 'Documents';
  const folder = phoneFolder(parent, randomUUID());
  return files.map(({uri: sourceUri, fileName}) => {
    const file = path.join(folder, fileName);
    try {
      copy(fileURLToPath(sourceUri), file);
      return {status: 'success', sourceUri, localUri: pathToFileURL(file).href};
    } catch ({message: copyError}) {
      return {status: 'error', sourceUri, copyError};
    }
  });
}
