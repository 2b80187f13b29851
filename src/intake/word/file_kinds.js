import {strFromU8} from 'fflate';

const START_BYTES = 1024;
const COMPOUND_FILE = '\xd0\xcf\x11\xe0';
const COMPOUND_HEADER_BYTES = 512;

const BY_EXTENSION = new Map([
  ['docx', 'word_damaged'],
  ['doc', 'word_doc'],
  ['odt', 'word_odt'],
  ['pages', 'word_pages'],
  ['pdf', 'word_pdf'],
  ['rtf', 'word_rtf'],
  ['gdoc', 'word_link'],
]);

const extensionOf = name => /\.(\w+)$/.exec(name)?.[1].toLowerCase();

export const isWordFile = ({name, mimeType}) =>
  extensionOf(name) === 'docx' || mimeType.includes('wordprocessingml');

// An old Word file and a locked new one are both compound files. The names of
// their first streams, in UTF-16, tell them apart.
async function compoundKind(source, header, name) {
  const view = new DataView(header.buffer, header.byteOffset);
  const position =
    (view.getUint32(48, true) + 1) * 2 ** view.getUint16(30, true);
  const streams =
    position < source.size
      ? strFromU8(await source.read(position, 4096), true).replaceAll('\0', '')
      : '';
  const isLocked =
    /Encrypt|DataSpaces/.test(streams) ||
    (extensionOf(name) === 'docx' && !streams.includes('WordDocument'));
  return isLocked ? 'word_password' : 'word_doc';
}

// Each of these gives the code of why a file can't be read. Content counts
// before the name, since people rename a file to make it fit.
export async function whyNoZip(source, name) {
  const header = await source.read(0, START_BYTES);
  const start = strFromU8(header, true);
  if (start === '') {
    return 'word_empty';
  }
  if (start.startsWith(COMPOUND_FILE)) {
    return compoundKind(
      source,
      Uint8Array.from({length: COMPOUND_HEADER_BYTES}, (_, at) => header[at]),
      name,
    );
  }
  if (start.includes('%PDF-')) {
    return 'word_pdf';
  }
  if (start.startsWith('{\\rtf')) {
    return 'word_rtf';
  }
  return BY_EXTENSION.get(extensionOf(name)) ?? 'word_other';
}

export function whyNoDocument(entries, name) {
  const has = pattern => entries.some(entry => pattern.test(entry.name));
  if (has(/\.iwa$|(?:^|\/)Index\.zip$/)) {
    return 'word_pages';
  }
  if (has(/^content\.xml$/)) {
    return 'word_odt';
  }
  if (has(/^word\//)) {
    return 'word_damaged';
  }
  return BY_EXTENSION.get(extensionOf(name)) ?? 'word_other';
}
