import {errorCodes, keepLocalCopy, pick} from '@react-native-documents/picker';
import uniqueId from 'lodash/uniqueId';
import {Platform} from 'react-native';
import FileViewer from 'react-native-file-viewer';
import RNFS from 'react-native-fs';
import {codedError} from '../utils/errors';
import {pause} from '../utils/pause';
import {partPath} from './caches';
import {
  asFileError,
  checkDownloadedSize,
  checkSize,
  checkStatus,
  downloadDeadlineMs,
} from './file_checks';
import {describePicked, keptName} from './file_names';
import {fromFileUrl, removeIfThere, toFileUrl} from './file_paths';

const keptFolder = () => `${RNFS.DocumentDirectoryPath}/files`;
const keptPath = localPath => `${keptFolder()}/${localPath}`;

export const hasFile = async localPath =>
  Boolean(localPath) && RNFS.exists(keptPath(localPath));

export async function removeFile(localPath) {
  if (await hasFile(localPath)) {
    await RNFS.unlink(keptPath(localPath));
  }
}

export async function listKeptFiles() {
  await RNFS.mkdir(keptFolder());
  return RNFS.readdir(keptFolder());
}

export async function requireFile(localPath) {
  if (!(await hasFile(localPath))) {
    throw codedError('missing_file');
  }
  return keptPath(localPath);
}

// Bytes arrive in the caches folder, and move here only once they are whole.
// A file's bytes never change, so a copy that is here already stays.
export async function moveIn(path, localPath) {
  await RNFS.mkdir(keptFolder());
  if (!(await hasFile(localPath))) {
    await RNFS.moveFile(path, keptPath(localPath));
  }
}

// The picker answers as it starts to slide away. Until it has gone, iOS would
// refuse to show a sheet or a modal screen.
const IOS_DISMISSAL_MS = 700;

// Any type can be picked: Android's providers mislabel too many to filter by.
export async function pickFile() {
  try {
    const [file] = await pick();
    return describePicked(file, file.uri);
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  } finally {
    if (Platform.OS === 'ios') {
      await pause(IOS_DISMISSAL_MS);
    }
  }
}

// The picker copies into a new folder of its own, and after a failure doesn't
// say which.
async function findCopyFolder(fileName) {
  for (const {path} of await RNFS.readDir(RNFS.CachesDirectoryPath)) {
    if (await RNFS.exists(`${path}/${fileName}`)) {
      return path;
    }
  }
}

export async function copyToCaches(uri, fileName) {
  const [{status, copyError}] = await keepLocalCopy({
    files: [{uri, fileName}],
    destination: 'cachesDirectory',
  });
  // Android copies an empty file, and then calls that an error.
  if (status === 'error' && !copyError.startsWith('No data was copied')) {
    throw new Error(copyError);
  }
  return `${await findCopyFolder(fileName)}/${fileName}`;
}

export async function removeLeftovers(uri, fileName) {
  const folder = await findCopyFolder(fileName);
  if (folder) {
    await RNFS.unlink(folder);
  }
  // On iOS the picker hands over a copy of its own making, never the original.
  if (Platform.OS === 'ios') {
    await removeIfThere(fromFileUrl(uri));
  }
}

// `onProgress` gets a fraction. A phone's copy tells only its start and end.
export async function keepFile(picked, id, {onProgress} = {}) {
  const localPath = keptName(id, picked);
  try {
    checkSize(picked.sizeBytes);
    onProgress?.(0);
    const copy = await copyToCaches(picked.source, localPath);
    const {size: sizeBytes} = await RNFS.stat(copy);
    checkSize(sizeBytes);
    if (sizeBytes === 0 && picked.sizeBytes > 0) {
      throw codedError('copy_failed');
    }
    await moveIn(copy, localPath);
    // Emptied, the picker's folder can no longer be found by its file.
    await RNFS.unlink(copy.slice(0, copy.lastIndexOf('/'))).catch(() => {});
    onProgress?.(1);
    return {localPath, sizeBytes};
  } catch (error) {
    throw asFileError(error, 'copy_failed');
  } finally {
    // The system empties these folders in time, so this may not fail an import.
    await removeLeftovers(picked.source, localPath).catch(() => {});
  }
}

export async function openFile({localPath, name}) {
  const path = await requireFile(localPath);
  try {
    await FileViewer.open(path, {displayName: name});
  } catch (cause) {
    throw codedError('no_viewer', {cause});
  }
}

// React Native streams a `{uri}` body from the disk. Axios has to pass it on
// untouched, with a `transformRequest` that does nothing.
export const uploadBody = async localPath => ({
  uri: toFileUrl(await requireFile(localPath)),
});

// On iOS a download that could be resumed never settles; it calls `resumable`.
function fetchTo(toFile, {url, headers, sizeBytes}) {
  let deadline;
  return new Promise((resolve, reject) => {
    const {jobId, promise} = RNFS.downloadFile({
      fromUrl: url,
      toFile,
      headers,
      resumable: () => reject(codedError('download_failed')),
    });
    promise.then(resolve, reject);
    deadline = setTimeout(() => {
      RNFS.stopDownload(jobId);
      reject(codedError('download_failed'));
    }, downloadDeadlineMs(sizeBytes));
  }).finally(() => clearTimeout(deadline));
}

export async function downloadFile(file) {
  const localPath = keptName(file.id, file);
  const part = partPath(`${file.id}-${uniqueId()}`);
  try {
    const {statusCode, bytesWritten} = await fetchTo(part, file);
    checkStatus(statusCode);
    checkDownloadedSize(bytesWritten, file.sizeBytes);
    await moveIn(part, localPath);
    return {localPath};
  } catch (error) {
    throw asFileError(error, 'download_failed');
  } finally {
    await removeIfThere(part);
  }
}
