import RNFS from 'react-native-fs';
import {validate as isUuid} from 'uuid';
import {removeIfThere} from './file_paths';

// What the app puts in a phone's caches folder is named here, so that Erase can
// tell it from the system's own.

export const sharedFolder = () => `${RNFS.CachesDirectoryPath}/shared`;

export const partPath = name => `${RNFS.CachesDirectoryPath}/${name}.part`;

// The picker names its folders by a UUID.
const isOwn = ({name}) =>
  name === 'shared' || name.endsWith('.part') || isUuid(name);

// Removes exports and backups, and the copies that a killed import left.
export async function clearCachedFiles() {
  const entries = await RNFS.readDir(RNFS.CachesDirectoryPath);
  for (const {path} of entries.filter(isOwn)) {
    await removeIfThere(path);
  }
}
