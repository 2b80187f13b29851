import prettyBytes from 'pretty-bytes';
import {t} from '../../locales/i18n';

const HEAD = 45;
const TAIL = 14;

// For rows. The end stays, since versions of a file often differ only there.
export function shortName({name}) {
  const characters = Array.from(name);
  return characters.length > HEAD + TAIL + 1
    ? [...characters.slice(0, HEAD), '…', ...characters.slice(-TAIL)].join('')
    : name;
}

// In the units of the 50 MB limit, which are powers of two.
export const formatSize = bytes =>
  prettyBytes(bytes, {binary: true}).replace('iB', 'B');

export const describeFile = file =>
  [
    file.reader?.name,
    file.draft?.name,
    formatSize(file.sizeBytes),
    file.notes > 0 && t('count.notes', {count: file.notes}),
  ]
    .filter(Boolean)
    .join(' · ');
