import {errorCodes, saveDocuments} from '@react-native-documents/picker';
import {strFromU8} from 'fflate';
import RNFS from 'react-native-fs';
import {v4 as randomName} from 'uuid';
import {gatherBytes} from '../utils/gather_bytes';
import {partPath} from './caches';
import {safeFileName} from './file_names';
import {removeIfThere, toFileUrl} from './file_paths';
import {moveIn} from './files';

// Writes a file in the caches folder, runs `job(path)`, and leaves nothing there.
async function withWritten(name, produce, job) {
  const folder = partPath(randomName());
  const path = `${folder}/${name}`;
  try {
    await RNFS.mkdir(folder);
    await RNFS.writeFile(path, '', 'base64');
    await gatherBytes(produce, bytes =>
      RNFS.appendFile(path, btoa(strFromU8(bytes, true)), 'base64'),
    );
    return await job(path);
  } finally {
    await removeIfThere(folder).catch(() => {});
  }
}

// Makes a kept file of what `produce(write)` writes, whole or not at all.
export const keepBytes = (localPath, produce) =>
  withWritten(localPath, produce, path => moveIn(path, localPath));

// Lets the user choose where such a file goes. Resolves to false if they back
// out. Unlike the share sheet, this dialog tells whether the file was saved.
export function saveFile({name, mimeType, produce}) {
  const fileName = safeFileName(name, mimeType);
  return withWritten(fileName, produce, async path => {
    try {
      const [{error}] = await saveDocuments({
        sourceUris: [toFileUrl(path)],
        fileName,
        mimeType,
      });
      // Android resolves when it could not open the place that was chosen.
      if (error) {
        throw new Error(error);
      }
      return true;
    } catch (error) {
      if (error.code === errorCodes.OPERATION_CANCELED) {
        return false;
      }
      throw error;
    }
  });
}
