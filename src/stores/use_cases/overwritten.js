import {
  dismissConflicts,
  readConflicts,
  readNamesakeMerges,
  readRevivals,
  restoreConflict,
  separateNamesakes,
} from '../../db/sync/conflicts';
import {t} from '../../locales/i18n';
import {change} from '../changes';
import {useRead} from '../use_read';

// Banners read these from outside a screen's error boundary.
const useList = read => useRead(read, {}, {throwOnError: false}) ?? [];

export const useOverwrittenTexts = () => useList(readConflicts);

export const useRevivals = () => useList(readRevivals);

export const useNamesakeMerges = () => useList(readNamesakeMerges);

export const keepApart = merges => change(tx => separateNamesakes(tx, merges));

export const restoreText = conflict =>
  change(tx => restoreConflict(tx, conflict), {
    undo: t('overwritten.restored'),
  });

export const keepBothTexts = conflict =>
  change(tx => restoreConflict(tx, conflict, conflict.both), {
    undo: t('overwritten.keptBoth'),
  });

export const dismissTexts = conflicts =>
  change(tx => dismissConflicts(tx, conflicts), {
    undo: t('overwritten.dismissed', {count: conflicts.length}),
  });

export const dismissRevivals = revivals =>
  change(tx => dismissConflicts(tx, revivals));
