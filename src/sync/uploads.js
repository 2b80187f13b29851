import {
  readUploads,
  setUploadState,
  storeRemotePaths,
} from '../db/sync/transfers';

// Sending the same bytes again would get the same answer.
const isRefusal = error =>
  error.code === 'missing_file' || [409, 413, 422].includes(error.status);

export async function uploadFiles({transaction, api, signal}) {
  for (const file of await transaction(readUploads)) {
    const mark = state => transaction(tx => setUploadState(tx, file.id, state));
    await mark('uploading');
    try {
      const {remotePath} = await api.upload(file, signal);
      await transaction(tx => storeRemotePaths(tx, [{...file, remotePath}]));
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      await mark('failed');
    }
  }
}
