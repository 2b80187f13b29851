import {t} from 'i18next';
import prettyBytes from 'pretty-bytes';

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
