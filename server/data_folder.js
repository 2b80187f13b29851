import {chmodSync, existsSync, mkdirSync, writeFileSync} from 'node:fs';
import {describeFailure} from './error_replies.js';

const PRIVATE_FILE = 0o600;
const PRIVATE_FOLDER = 0o700;

function setMode(path, mode, log) {
  try {
    if (existsSync(path)) {
      chmodSync(path, mode);
    }
  } catch (error) {
    // Only its owner may change a file's mode, and some mounts have no modes.
    log({job: 'make_private', path, ...describeFailure(error)});
  }
}

// A folder that already exists may hold other things, so it keeps its mode, and
// each of the backend's own entries is made private instead.
export function prepareDataFolder(config, log) {
  const {dataDir, databaseFile, databaseUrl, filesDir, secretFile} = config;
  mkdirSync(dataDir, {recursive: true, mode: PRIVATE_FOLDER});
  // SQLite gives its log the mode of the database.
  if (!databaseUrl && !existsSync(databaseFile)) {
    writeFileSync(databaseFile, '', {flag: 'a', mode: PRIVATE_FILE});
  }
  const databaseFiles = ['', '-wal', '-shm'].map(end => databaseFile + end);
  for (const path of [...databaseFiles, secretFile]) {
    setMode(path, PRIVATE_FILE, log);
  }
  setMode(filesDir, PRIVATE_FOLDER, log);
}
