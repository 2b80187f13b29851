import {tableRemarks} from '../../intake/table/remarks';
import {t} from '../../locales/i18n';
import Notices from '../Notices';
import {reportUnexpected} from '../unexpected_errors';
import {loadCatalog} from './catalog';

const namesOf = entries => entries.map(entry => entry.name);

export async function loadNames(projectId) {
  const {reader, section, tag} = await loadCatalog({projectId});
  return {
    readers: namesOf(reader),
    sections: namesOf(section),
    tags: namesOf(tag),
  };
}

// Resolves to `{remarks}`, or to undefined after telling the user why not.
export async function readRemarks(table, names, dayOrder) {
  try {
    const remarks = await tableRemarks(table, {
      names,
      dayOrder,
      onProgress: fraction => Notices.showProgress(fraction, 'table.reading'),
    });
    return {remarks};
  } catch (error) {
    reportUnexpected(error);
    Notices.showFailure(
      t([`table.failure.${error.code}`, 'failure.unknown'], error),
    );
  } finally {
    Notices.showProgress(null);
  }
}
