import prettyBytes from 'pretty-bytes';
import {t} from '../../locales/i18n';
import {formatMoment} from '../../utils/dates';
import {ownName} from '../../wording/entry_name';

const HEAD = 45;
const TAIL = 14;

// For rows. The end stays, since versions of a file often differ only there.
export function shortName(file) {
  const name = ownName(file);
  const characters = Array.from(name);
  return characters.length > HEAD + TAIL + 1
    ? [...characters.slice(0, HEAD), '…', ...characters.slice(-TAIL)].join('')
    : name;
}

// In the units of the 50 MB limit, which are powers of two.
export const formatSize = bytes =>
  prettyBytes(bytes, {binary: true}).replace('iB', 'B');

// An id begins with the time at which it was made.
export const whenAdded = ({id}) =>
  t('files.added', {
    when: formatMoment(parseInt(id.slice(0, 8) + id.slice(9, 13), 16)),
  });

export const describeFile = file =>
  [
    file.reader && ownName(file.reader),
    file.draft && ownName(file.draft),
    formatSize(file.sizeBytes),
    file.hasNamesake && whenAdded(file),
    file.notes > 0 && t('count.notes', {count: file.notes}),
  ]
    .filter(Boolean)
    .join(' · ');
