import {v4 as randomName} from 'uuid';
import {readFile, removeFile} from './files.web';
import {keepBytes} from './keep_bytes';
import {saveDownload} from './save_download';

export {keepBytes};

let lastSaved = null;

// The file is made on the disk, not in memory. The download reads it there for
// a time that a page can't know, so it stays until the next one, or a launch.
export async function saveFile({name, mimeType, produce}) {
  await removeFile(lastSaved);
  lastSaved = randomName();
  await keepBytes(lastSaved, produce);
  saveDownload(await readFile(lastSaved), {name, mimeType});
  return true;
}
