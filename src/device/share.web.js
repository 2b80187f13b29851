import {saveDownload} from './save_download';

export const shareTextFile = async ({name, mimeType, text}) =>
  saveDownload(text, {name, mimeType});
