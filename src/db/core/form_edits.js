import isEmpty from 'lodash/isEmpty';
import keyBy from 'lodash/keyBy';
import {v7 as newId} from 'uuid';
import {NAME_FIELDS, TYPED_FIELDS} from '../../rules/tables';
import {changedFields} from '../../utils/changed_fields';
import {rowsById} from './rows';
import {saveRows} from './write';

// The backend takes a save for a knowing one, so it would keep nothing of text
// that a sync brought in while the form was open.
const unseenText = (table, row, {id, seen, changes}) =>
  TYPED_FIELDS[table]
    .filter(
      field =>
        field in changes &&
        row?.[field] &&
        ![seen[field], changes[field]].includes(row[field]),
    )
    .map(field => ({
      id: newId(),
      projectId: table === 'projects' ? id : (row.projectId ?? null),
      tableName: table,
      rowId: id,
      field,
      text: row[field],
    }));

// Each edit is `{id, seen, changes}`: the row as the form began with it, and the
// fields that its user changed. A row that another device has deleted since
// comes back, or the words just typed would go nowhere.
export async function saveFormEdits(tx, table, allEdits) {
  const edits = allEdits.filter(edit => !isEmpty(edit.changes));
  const rows = keyBy(
    await rowsById(
      tx,
      table,
      edits.map(edit => edit.id),
    ),
    'id',
  );
  await saveRows(
    tx,
    'conflicts',
    edits.flatMap(edit => unseenText(table, rows[edit.id], edit)),
  );
  await saveRows(
    tx,
    table,
    edits.map(({id, changes}) => ({id, ...changes, deletedAt: null})),
  );
}

// `entry` is `{id, name}`, as the row was when its user began to rename it.
export function saveName(tx, kind, entry, name) {
  const {table, field} = NAME_FIELDS[kind];
  const seen = {[field]: entry.name};
  const changes = changedFields(seen, {[field]: name}, [field]);
  return saveFormEdits(tx, table, [{id: entry.id, seen, changes}]);
}
