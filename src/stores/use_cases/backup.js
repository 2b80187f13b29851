import {Platform} from 'react-native';
import {restoreBackup} from '../../backup/restore_backup';
import {writeBackup} from '../../backup/write_backup';
import {readLastBackup, writeLastBackup} from '../../db/backup/contents';
import {hasDeletedWork} from '../../db/sync/ownership';
import {keptBytes, withPickedBytes} from '../../device/file_bytes';
import {asFileError} from '../../device/file_checks';
import {keepBytes, saveFile} from '../../device/file_writing';
import {hasFile, pickFile, removeFile} from '../../device/files';
import {showToast} from '../../device/toast';
import {t} from '../../locales/i18n';
import {LIMITS} from '../../rules/limits';
import {dayOf} from '../../utils/dates';
import {readOnce} from '../changes';
import Database from '../Database';
import Notices from '../Notices';
import Preferences from '../Preferences';
import Sync from '../Sync';
import {reportUnexpected} from '../unexpected_errors';
import {useRead} from '../use_read';

const GIGABYTES = LIMITS.backupBytes / 1e9;

const device = () => ({
  db: Database.db,
  files: {hasFile, keptBytes, keepBytes, removeFile},
});

let isRunning = false;

// Runs `job(onProgress)` unless a backup or a restore is under way, whose
// progress then shows. Resolves to null after telling the user why it failed.
async function alone(action, job) {
  if (isRunning) {
    return null;
  }
  isRunning = true;
  const onProgress = fraction =>
    Notices.showProgress(fraction, `backup.${action}.progress`);
  try {
    Notices.clearFailure();
    onProgress(0);
    return await job(onProgress);
  } catch (error) {
    const {code} = asFileError(error, 'unknown');
    if (code === 'unknown') {
      reportUnexpected(error);
    }
    showFailure(action, code);
    return null;
  } finally {
    isRunning = false;
    Notices.showProgress(null);
  }
}

const showFailure = (action, code) =>
  Notices.showFailure(
    t(
      [code, 'unknown'].map(key => `backup.${action}.failure.${key}`),
      {limit: GIGABYTES},
    ),
  );

// `{madeAt, leftOut}`, or null if this device has made none.
export const useLastBackup = () => useRead(readLastBackup);

// A page knows only that its download has started, so a browser has its own words.
async function tellOfBackup({absent, overLimit}) {
  const reasons = Object.entries({absent, overLimit})
    .filter(([, count]) => count > 0)
    .map(([reason, count]) =>
      t(`backup.make.${reason}`, {count, limit: GIGABYTES}),
    );
  const sentences = [
    t('backup.make.done', {context: Platform.OS}),
    ...reasons,
    (await readOnce(hasDeletedWork)) && t('backup.make.withoutDeleted'),
  ];
  const show = reasons.length > 0 ? Notices.showFailure : showToast;
  show(sentences.filter(Boolean).join(' '));
}

// Saves everything as one file, and tells the user how that went. Resolves to
// `{leftOut}`, the number of files that it lacks, or to null if none was saved.
export const backUp = () =>
  alone('make', async onProgress => {
    let written;
    const isSaved = await saveFile({
      name: `${t('backup.make.fileName', {day: dayOf(new Date())})}.zip`,
      mimeType: 'application/zip',
      async produce(write) {
        written = await writeBackup(device(), write, onProgress);
      },
    });
    if (!isSaved) {
      return null;
    }
    const {madeAt, absent, overLimit} = written;
    const leftOut = absent + overLimit;
    // On a full disk the backup is saved all the same.
    await Database.db
      .transaction(tx => writeLastBackup(tx, {madeAt, leftOut}))
      .catch(reportUnexpected);
    await tellOfBackup(written);
    return {leftOut};
  });

function describeRestore({shown, supplied, isEmpty}) {
  const counts = {...shown, files: Math.max(shown.files, supplied)};
  const list = ['projects', 'notes', 'readers', 'files']
    .filter(table => counts[table] > 0)
    .map(table => t(`count.${table}`, {count: counts[table]}))
    .join(', ');
  if (isEmpty) {
    return t('backup.restore.nothing');
  }
  return t(list ? 'backup.restore.these' : 'backup.restore.done', {list});
}

// Call it straight from a tap, or a browser shows no picker.
export async function restoreFromFile() {
  if (isRunning) {
    return;
  }
  const picked = await pickFile().catch(error => {
    reportUnexpected(error);
    showFailure('restore', 'unknown');
  });
  const restored =
    picked &&
    (await alone('restore', onProgress =>
      withPickedBytes(picked, source =>
        restoreBackup(device(), source, onProgress),
      ),
    ));
  if (restored) {
    Preferences.leaveWelcome();
    showToast(describeRestore(restored));
    // With sync on, such a file is downloaded when it is opened.
    if (restored.absent > 0 && !Sync.is_on) {
      // A failure belongs to its screen, and Welcome has to close first.
      setTimeout(() =>
        Notices.showFailure(
          t('backup.restore.absent', {count: restored.absent}),
        ),
      );
    }
  }
}
