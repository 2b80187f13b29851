import {v7 as newId} from 'uuid';
import {projectOf} from '../../rules/lost_text';
import {editRows} from './edits';

// What the app changes by itself is synced as an overwritten field, so that each
// device can say why a row is back (`deletedAt`) or merged (`mergedInto`).
// Each of `entries` is `{table, row}`.
export const addNews = (tx, field, entries) =>
  editRows(
    tx,
    'conflicts',
    entries.map(({table, row}) => ({
      id: newId(),
      projectId: projectOf(table, row),
      tableName: table,
      rowId: row.id,
      field,
      text: row[field],
    })),
  );
