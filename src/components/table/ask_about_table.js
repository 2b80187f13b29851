import {describeTable} from '../../intake/table/columns';
import {findDayOrder} from '../../intake/table/days';
import {rowsLeftOut} from '../../intake/table/remarks';
import {t} from '../../locales/i18n';
import {loadNames, readRemarks} from '../../stores/use_cases/tables';
import {formatDay} from '../../utils/dates';
import {ask, choose, presentSheet} from '../sheets/prompts';

async function pickSheet(sheets) {
  const options = sheets.map(({name, rows}, id) => ({
    id,
    title: name,
    value: t('table.rows', {count: rows.length}),
  }));
  return sheets[
    sheets.length > 1
      ? await choose({title: t('table.whichSheet'), options})
      : 0
  ];
}

// One reader's list of points by chapter leaves nothing to decide.
function isPlainList(table) {
  const roles = table.columns.map(column => column.role);
  return (
    roles.filter(role => role !== 'section' && role !== 'location').join() ===
      'note' && table.above.length + rowsLeftOut(table).length === 0
  );
}

async function askDayOrder(columns) {
  const {order, cell, ...days} = findDayOrder(
    columns.filter(({role}) => role === 'date').flatMap(({cells}) => cells),
  );
  return (
    order ??
    ask({
      title: t('table.whichDay', {cell}),
      choices: Object.entries(days).map(([id, day]) => ({
        id,
        title: formatDay(day),
        kind: 'secondary',
      })),
    })
  );
}

// Resolves to `{remarks}`, to `{isText: true}` for a paste that is no table, or
// to undefined if the writer backs out or the table is refused.
export async function askAboutTable(sheets, {projectId, isPasted}) {
  const sheet = await pickSheet(sheets);
  if (!sheet) {
    return undefined;
  }
  const names = await loadNames(projectId);
  const table = describeTable(sheet, names);
  const answer =
    isPasted && isPlainList(table)
      ? table
      : await presentSheet('columns', {table, isPasted});
  if (!answer?.columns) {
    return answer;
  }
  const {columns} = answer;
  const dayOrder = await askDayOrder(columns);
  return dayOrder && readRemarks({...table, columns}, names, dayOrder);
}
