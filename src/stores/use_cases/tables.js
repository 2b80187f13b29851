import {saveRemarks} from '../../db/imports';
import {createProject} from '../../db/projects';
import {describeTable} from '../../intake/table/columns';
import {EXAMPLE_CSV} from '../../intake/table/example';
import {pastedSheets} from '../../intake/table/read_table';
import {tableRemarks} from '../../intake/table/remarks';
import {t} from '../../locales/i18n';
import {change} from '../changes';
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

// Resolves as `change` does, with the new project's id.
export const addExample = () =>
  change(async tx => {
    const names = {readers: [], sections: [], tags: []};
    const table = describeTable(pastedSheets(EXAMPLE_CSV)[0], names);
    const remarks = await tableRemarks(table, {names});
    const projectId = await createProject(tx, {
      title: t('example.title'),
      description: t('example.description'),
    });
    await saveRemarks(tx, {projectId, remarks});
    return projectId;
  });
