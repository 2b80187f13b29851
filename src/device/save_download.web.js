import {UNKNOWN_TYPE, safeFileName} from './file_names';

// A browser may still be asking where to save when the click returns.
const KEEP_URL_MS = 10 * 60_000;

export function saveDownload(content, {name, mimeType}) {
  // A blob has the app's origin. With this type it can never run as a page.
  const href = URL.createObjectURL(new Blob([content], {type: UNKNOWN_TYPE}));
  const download = safeFileName(name, mimeType);
  Object.assign(document.createElement('a'), {href, download}).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_URL_MS);
}
