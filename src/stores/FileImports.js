import ceil from 'lodash/ceil';
import {v7 as newId} from 'uuid';
import {addFile} from '../db/files';
import {keepFile, pickFile, removeFile} from '../device/files';
import {t} from '../locales/i18n';
import {LIMITS} from '../rules/limits';
import {change} from './changes';
import Notices from './Notices';
import {reportUnexpected} from './unexpected_errors';

// Rounded up, so that a file just over the limit is not said to be at it.
const megabytes = bytes => ceil(bytes / 2 ** 20, 1);

const describeFailure = ({code, sizeBytes}) =>
  t([`files.importFailure.${code}`, 'files.importFailure.unknown'], {
    size: megabytes(sizeBytes),
    limit: megabytes(LIMITS.fileBytes),
  });

const onProgress = fraction => Notices.showProgress(fraction, 'files.copying');

async function keep(picked, details, {onStart, accept = () => ({})}) {
  const id = newId();
  const {name, mimeType} = picked;
  onStart?.(id);
  onProgress(0);
  const kept = await keepFile(picked, id, {onProgress}).finally(() =>
    onProgress(null),
  );
  const file = {id, name, mimeType, ...kept, ...details};
  const accepted = await accept(file);
  if (accepted && (await change(tx => addFile(tx, {...file, ...accepted})))) {
    return id;
  }
  // Bytes that no row owns also go at the next launch.
  await removeFile(kept.localPath).catch(() => {});
  return null;
}

const FileImports = {
  // Call it straight from a tap, or a browser shows no picker. `details` is
  // `{projectId, kind, readerId, draftId}`. Resolves to the new file's id, or to
  // null if the user backed out or has been told why it failed. `onStart(id)` is
  // called as the copy begins. `accept(file)` sees the copied file, and gives
  // more details, or null to drop it.
  async pickAndKeep(details, hooks = {}) {
    try {
      const picked = await pickFile();
      return picked && (await keep(picked, details, hooks));
    } catch (error) {
      reportUnexpected(error);
      Notices.showFailure(describeFailure(error));
      return null;
    }
  },
};

export default FileImports;
