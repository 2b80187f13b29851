import {codedError} from '../utils/errors';
import {
  asFileError,
  checkDownloadedSize,
  checkSize,
  checkStatus,
  downloadDeadlineMs,
} from './file_checks';
import {describePicked, keptName} from './file_names';
import {keepBytes} from './keep_bytes';
import {findFile, keptFolder} from './kept_folder';
import {saveDownload} from './save_download';

// The types that cannot run a script as the app, and how each is shown.
const SHOWN_IN_TAB = new Map([
  ['application/pdf', 'application/pdf'],
  ['text/plain', 'text/plain;charset=utf-8'],
  ...['avif', 'bmp', 'gif', 'jpeg', 'png', 'webp'].map(format => [
    `image/${format}`,
    `image/${format}`,
  ]),
]);

export const hasFile = async localPath => Boolean(await findFile(localPath));

export async function removeFile(localPath) {
  if (await hasFile(localPath)) {
    await (await keptFolder()).removeEntry(localPath);
  }
}

export const listKeptFiles = async () =>
  Array.fromAsync((await keptFolder()).keys());

export async function readFile(localPath) {
  const handle = await findFile(localPath);
  if (!handle) {
    throw codedError('missing_file');
  }
  return handle.getFile();
}

// `onBytes` and `onEnd` get the count so far. If one throws, nothing is kept.
const store = (stream, localPath, {onBytes, onEnd}) =>
  keepBytes(localPath, async write => {
    let count = 0;
    await stream.pipeTo(
      new WritableStream({
        write(bytes) {
          count += bytes.length;
          onBytes(count);
          return write(bytes);
        },
      }),
    );
    onEnd?.(count);
  });

export function pickFile() {
  const input = document.createElement('input');
  Object.assign(input, {type: 'file', hidden: true});
  // Safari sends no events to an input outside the page.
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      const [file] = input.files;
      input.remove();
      resolve(file ? describePicked(file, file) : null);
    };
    input.click();
  });
}

export async function keepFile(picked, id, {onProgress} = {}) {
  const localPath = keptName(id, picked);
  const {size: sizeBytes} = picked.source;
  try {
    checkSize(sizeBytes);
    onProgress?.(0);
    await store(picked.source.stream(), localPath, {
      onBytes: bytes => onProgress?.(bytes / sizeBytes),
    });
    return {localPath, sizeBytes};
  } catch (error) {
    throw asFileError(error, 'copy_failed');
  }
}

export async function openFile({localPath, name, mimeType}) {
  const type = SHOWN_IN_TAB.get(mimeType);
  // Opened before the first await, while the tap still counts. If the browser
  // blocks it all the same, the file is downloaded.
  const tab = type && window.open();
  try {
    const file = await readFile(localPath);
    if (tab) {
      tab.opener = null;
      // Never revoked: the tab may reload it, and its bytes stay on the disk.
      tab.location = URL.createObjectURL(new Blob([file], {type}));
    } else {
      saveDownload(file, {name, mimeType});
    }
  } catch (error) {
    tab?.close();
    throw error;
  }
}

export const uploadBody = readFile;

export async function downloadFile(file) {
  const {url, headers, id, sizeBytes} = file;
  const localPath = keptName(id, file);
  try {
    const response = await fetch(url, {
      headers,
      cache: 'no-store',
      signal: AbortSignal.timeout(downloadDeadlineMs(sizeBytes)),
    });
    checkStatus(response.status);
    const checkBytes = bytes => checkDownloadedSize(bytes, sizeBytes);
    await store(response.body, localPath, {
      onBytes: bytes => bytes > sizeBytes && checkBytes(bytes),
      onEnd: checkBytes,
    });
    return {localPath};
  } catch (error) {
    throw asFileError(error, 'download_failed');
  }
}
