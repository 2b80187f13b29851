import isEmpty from 'lodash/isEmpty';
import keyBy from 'lodash/keyBy';
import {findLostTexts} from '../../rules/lost_text';
import {isPurged} from '../../rules/row_states';
import {NAME_FIELDS} from '../../rules/tables';
import {changedFields} from '../../utils/changed_fields';
import {FIELDS, idsOf, rowsById} from './rows';
import {saveRows} from './write';

// A project's or reader's form has the whole row, and can bring it back from a
// purge. The others have only a part.
const hasNoPlace = (table, stored) =>
  isPurged(stored) && FIELDS[table].includes('projectId');

// A sync can bring in text while a form is open. The form's user never saw it,
// so it is kept. If the row was purged meanwhile, it is the form's
// text that has no place, and it names no row, so that it outlasts that purge.
function overwrittenTexts(table, {seen, changes, stored}) {
  const live = {...stored, deletedAt: null};
  const edited = {...live, ...changes};
  return hasNoPlace(table, stored)
    ? findLostTexts(table, {winner: stored, loser: edited, base: seen}).map(
        conflict => ({...conflict, rowId: conflict.id}),
      )
    : findLostTexts(table, {winner: edited, loser: live, base: seen});
}

// Each edit is `{id, seen, changes}`: the row as the form began with it, and the
// fields that its user changed. A row that another device has deleted since
// comes back, or the words just typed would go nowhere.
export async function saveFormEdits(tx, table, allEdits) {
  const changed = allEdits.filter(edit => !isEmpty(edit.changes));
  const rows = keyBy(await rowsById(tx, table, idsOf(changed)), 'id');
  const edits = changed.map(edit => ({...edit, stored: rows[edit.id] ?? {}}));
  await saveRows(
    tx,
    'conflicts',
    edits.flatMap(edit => overwrittenTexts(table, edit)),
  );
  await saveRows(
    tx,
    table,
    edits
      .filter(({stored}) => !hasNoPlace(table, stored))
      .map(({id, seen, changes, stored}) => ({
        ...(isPurged(stored) && seen),
        id,
        ...changes,
        deletedAt: null,
      })),
  );
}

// `entry` is `{id, name}`, as the row was when its user began to rename it.
export function saveName(tx, kind, entry, name) {
  const {table, field} = NAME_FIELDS[kind];
  const seen = {[field]: entry.name};
  const changes = changedFields(seen, {[field]: name}, [field]);
  return saveFormEdits(tx, table, [{id: entry.id, seen, changes}]);
}
