import {saveDownload} from './save_download';

// The browser may keep a Blob on disk, where a string has to stay in memory.
export async function shareTextFile({name, mimeType, produce}) {
  const parts = [];
  await produce(text => parts.push(new Blob([text])));
  saveDownload(new Blob(parts), {name, mimeType});
}
