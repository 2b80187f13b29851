import {readUploads, setUploadState} from '../db/sync/transfers';

// Sending the same bytes again would get the same answer.
const isRefusal = error =>
  error.code === 'missing_file' || [409, 413, 422].includes(error.status);

// Resolves to whether it tried any. A file's `remotePath` comes with the next
// pull, so that the cursor covers all that this device relies on.
export async function uploadFiles({transaction, api, signal}) {
  const files = await transaction(readUploads);
  for (const file of files) {
    const mark = state => transaction(tx => setUploadState(tx, file.id, state));
    await mark('uploading');
    try {
      await api.upload(file, signal);
      await mark('synced');
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
      await mark('failed');
    }
  }
  return files.length > 0;
}
