import RNFS from 'react-native-fs';

export const toFileUrl = path =>
  `file://${path.split('/').map(encodeURIComponent).join('/')}`;

export const fromFileUrl = url =>
  decodeURIComponent(url.replace(/^file:\/\//, ''));

// `unlink` rejects when there is nothing to remove.
export async function removeIfThere(path) {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}
