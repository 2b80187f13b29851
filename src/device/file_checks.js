import {LIMITS} from '../rules/limits';
import {codedError} from '../utils/errors';

const SLOWEST_BYTES_PER_MS = 50;

export function checkSize(sizeBytes) {
  if (sizeBytes > LIMITS.fileBytes) {
    throw codedError('too_large', {sizeBytes});
  }
}

export function checkStatus(status) {
  if (status !== 200) {
    throw codedError('download_failed', {status});
  }
}

export function checkDownloadedSize(received, expected) {
  if (received !== expected) {
    throw codedError('size_mismatch', {status: 200});
  }
}

export const downloadDeadlineMs = sizeBytes =>
  60_000 + Math.ceil(sizeBytes / SLOWEST_BYTES_PER_MS);

// How Android and its picker, iOS (for a copy, then for an append), Safari and
// other browsers each say that there is no room.
export const isOutOfRoom = ({code, message, name, userInfo}) =>
  /ENOSPC|^Failed to create directory/.test(message) ||
  code === 'ENSCOCOAERRORDOMAIN640' ||
  /No space left/.test(userInfo?.ExceptionReason) ||
  /^Failed to (write to|truncate|flush) file/.test(message) ||
  name === 'QuotaExceededError';

// Gives a platform's error one of the app's codes, and keeps those it has.
export function asFileError(cause, code) {
  if (cause.message === cause.code) {
    return cause;
  }
  return codedError(isOutOfRoom(cause) ? 'storage_full' : code, {cause});
}
