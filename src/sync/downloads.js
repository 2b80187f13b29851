import {readTransfer, setLocalPath} from '../db/sync/transfers';
import {codedError} from '../utils/errors';

const unavailable = () => codedError('file_unavailable');

// Returns `ensureLocalFile(fileId, api)`, which resolves to the file's
// `localPath`. `api` is null when the data's owner is not signed in.
export function createDownloads({db, files}) {
  const running = new Map();

  async function download(file, api) {
    const {localPath} = await api.download(file).catch(({code}) => {
      throw code === 'storage_full' ? codedError(code) : unavailable();
    });
    if (!(await db.transaction(tx => setLocalPath(tx, file.id, localPath)))) {
      // The device was erased meanwhile.
      await files.removeFile(localPath);
      throw unavailable();
    }
    return localPath;
  }

  async function findOrDownload(fileId, api) {
    const file = await db.read(tx => readTransfer(tx, fileId));
    if (file && (await files.hasFile(file.localPath))) {
      return file.localPath;
    }
    if (!file || !api) {
      throw unavailable();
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
