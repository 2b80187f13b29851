import {readExportable, writeProjectCsv} from '../../db/export';
import {shareTextFile} from '../../device/share';
import {t} from '../../locales/i18n';
import {readOnce} from '../changes';
import Notices from '../Notices';
import {reportUnexpected} from '../unexpected_errors';
import {useRead} from '../use_read';

export const useExportable = () => useRead(readExportable);

// Hands a project's CSV to the share sheet, or says why it could not.
export async function exportCsv({id: projectId, name}) {
  Notices.clearFailure();
  try {
    await shareTextFile({
      name: `${name}.csv`,
      mimeType: 'text/csv',
      produce: write => readOnce(writeProjectCsv, {projectId, write}),
    });
  } catch (error) {
    reportUnexpected(error);
    Notices.showFailure(
      t([`export.failure.${error.code}`, 'export.failure.unknown']),
    );
  }
}
