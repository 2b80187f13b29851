import mime from 'mime';
import {LIMITS} from '../rules/limits';
import {cleanText} from '../rules/text';

export const UNKNOWN_TYPE = 'application/octet-stream';
const UNNAMED = 'file';
// At four bytes each, this stays under the 255 that file systems allow.
const SAFE_NAME_LENGTH = 60;

const firstCharacters = (text, count) =>
  Array.from(text).slice(0, count).join('');

function splitName(name) {
  const [extension = ''] = /\.[a-z0-9]{1,10}$/i.exec(name) ?? [];
  return {base: name.slice(0, name.length - extension.length), extension};
}

// A picker may leave out the name, the type or the size.
export function describePicked({name, type, size}, source) {
  const cleanName = cleanText(name ?? '') || UNNAMED;
  return {
    name: firstCharacters(cleanName, LIMITS.fileName),
    mimeType:
      type || mime.getType(splitName(cleanName).extension) || UNKNOWN_TYPE,
    sizeBytes: size ?? null,
    source,
  };
}

// Viewers go by the extension. The ".2" of a PDF named "Chapter 1.2" is none.
function extensionFor({name, mimeType = UNKNOWN_TYPE}) {
  const {extension} = splitName(name);
  const ofType = mimeType !== UNKNOWN_TYPE && mime.getExtension(mimeType);
  return ofType && !mime.getType(extension)
    ? `.${ofType}`
    : extension.toLowerCase();
}

// The `localPath` of a file. It is relative, as iOS moves the app's folder.
export const keptName = (id, file) => `${id}${extensionFor(file)}`;

// `name` for this file, ending in the file's extension if it would otherwise
// open as another kind. Its copy here has the extension that it came with.
export function keepingExtension(file, name) {
  const extension = file.localPath
    ? splitName(file.localPath).extension
    : extensionFor(file);
  const opensAs = extensionFor({name, mimeType: file.mimeType});
  return [opensAs, splitName(name).extension.toLowerCase()].includes(extension)
    ? name
    : name && name + extension;
}

// A name for a file that leaves the app. Android reads a path as a URI, so
// `#` and `%` go too, besides what file systems refuse.
export function safeFileName(name, mimeType) {
  const extension = extensionFor({name, mimeType});
  const parts = splitName(name);
  const base = parts.extension.toLowerCase() === extension ? parts.base : name;
  const words = cleanText(base)
    .replace(/[\p{Cc}\u202a-\u202e\u2066-\u2069/\\:*?"<>|#%\s]+/gu, ' ')
    .replace(/^[. ]+/, '');
  return (
    (firstCharacters(words, SAFE_NAME_LENGTH).trim() || UNNAMED) + extension
  );
}
