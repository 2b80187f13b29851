import {onlineManager} from '@tanstack/react-query';
import {codeOfStatus} from '../api/http';
import {readTransfer, setLocalPath} from '../db/sync/transfers';
import {codedError} from '../utils/errors';

// The row names bytes that are gone, as after an Android cloud restore, and the
// account is not known to have them.
const isLost = file => Boolean(file.localPath && !file.remotePath);

function reasonWithoutAccount(file) {
  if (file.remotePath) {
    return 'file_needs_sign_in';
  }
  return isLost(file) ? 'file_lost' : 'file_never_here';
}

function reasonOfFailure(file, {code, status}) {
  if (code === 'storage_full') {
    return code;
  }
  if (isLost(file)) {
    return 'file_lost';
  }
  if (['signed_out', 'cancelled'].includes(code)) {
    return 'file_needs_sign_in';
  }
  if (!status && code !== 'bad_reply') {
    return onlineManager.isOnline() ? 'file_unreachable' : 'file_unavailable';
  }
  if (status === 404) {
    return 'file_not_uploaded';
  }
  return codeOfStatus(status) === 'bad_reply'
    ? 'file_bad_reply'
    : 'file_server_failed';
}

// Returns `ensureLocalFile(fileId, api)`, which resolves to the file's
// `localPath`, or rejects with the reason as its code. `api` is null when the
// data's owner is not signed in.
export function createDownloads({db, files}) {
  const running = new Map();

  async function download(file, api) {
    const {localPath} = await api.download(file).catch(error => {
      throw codedError(reasonOfFailure(file, error));
    });
    if (!(await db.transaction(tx => setLocalPath(tx, file.id, localPath)))) {
      // The device was erased meanwhile.
      await files.removeFile(localPath);
      throw codedError('file_deleted');
    }
    return localPath;
  }

  async function findOrDownload(fileId, api) {
    const file = await db.read(tx => readTransfer(tx, fileId));
    if (!file) {
      throw codedError('file_deleted');
    }
    if (await files.hasFile(file.localPath)) {
      return file.localPath;
    }
    if (!api) {
      throw codedError(reasonWithoutAccount(file));
    }
    return download(file, api);
  }

  return function ensureLocalFile(fileId, api) {
    if (!running.has(fileId)) {
      running.set(
        fileId,
        findOrDownload(fileId, api).finally(() => running.delete(fileId)),
      );
    }
    return running.get(fileId);
  };
}
