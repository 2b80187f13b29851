import RNFS from 'react-native-fs';
import Share from 'react-native-share';
import {sharedFolder} from './caches';
import {asFileError} from './file_checks';
import {safeFileName} from './file_names';
import {removeIfThere, toFileUrl} from './file_paths';

// `produce(write)` hands over the text a part at a time, so it is never all in memory.
export async function shareTextFile({name, mimeType, produce}) {
  // Android shares only from the caches folder. The other app may read the
  // file after the sheet has closed, so it stays until the next export.
  const folder = sharedFolder();
  const path = `${folder}/${safeFileName(name, mimeType)}`;
  try {
    await removeIfThere(folder);
    await RNFS.mkdir(folder);
    await RNFS.writeFile(path, '', 'utf8');
    await produce(text => RNFS.appendFile(path, text, 'utf8'));
    await Share.open({
      url: toFileUrl(path),
      type: mimeType,
      failOnCancel: false,
    });
  } catch (error) {
    throw asFileError(error, 'share_failed');
  }
}
