import {readRecentlyDeleted, restoreEntry} from '../../db/recently_deleted';
import {t} from '../../locales/i18n';
import {change} from '../changes';
import {useRead} from '../use_read';

export const useRecentlyDeleted = () => useRead(readRecentlyDeleted);

export const restoreDeleted = entry =>
  change(tx => restoreEntry(tx, entry), {
    undo: t([`deleted.restored.${entry.table}`, 'deleted.restored.other'], {
      count: entry.together,
      kind: t(`sync.table.${entry.table}`),
    }),
  });
