import add from 'lodash/add';
import difference from 'lodash/difference';
import mergeWith from 'lodash/mergeWith';
import {restoreRows} from '../db/backup/restore';
import {t} from '../locales/i18n';

// Older than any real row, so that sync puts the real one in its place.
const LONG_AGO = new Date(0).toISOString();

const standInProject = id => ({
  id,
  parentId: null,
  title: t('backup.restore.standIn'),
  description: '',
  archived: false,
  createdAt: LONG_AGO,
  updatedAt: LONG_AGO,
  deletedAt: null,
});

// Work whose project the backup lacks would not show, so it gets a stand-in. A
// backup made during a first sync can be like that.
export async function restoreWithProjects(tx, readRows, supplied) {
  const projectIds = [];
  const needed = new Set();
  const shown = await restoreRows(
    tx,
    (table, onRows) =>
      readRows(table, rows => {
        rows.forEach(row => needed.add(row.projectId ?? row.parentId));
        if (table === 'projects') {
          projectIds.push(...rows.map(row => row.id));
        }
        return onRows(rows);
      }),
    supplied,
  );
  const standIns = difference([...needed].filter(Boolean), projectIds).map(
    standInProject,
  );
  if (standIns.length === 0) {
    return shown;
  }
  const readStandIns = (table, onRows) =>
    table === 'projects' && onRows(standIns);
  return mergeWith(shown, await restoreRows(tx, readStandIns, []), add);
}
