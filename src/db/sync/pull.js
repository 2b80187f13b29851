import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import {TABLES} from '../../rules/tables';
import {LIST} from '../core/rows';
import {moveCursor} from './position';
import {rebaseOnSent} from './queue';
import {isSameRow, storeRemoteRows} from './remote_rows';

// A row with an unsent edit is left alone: the reply to its push settles it.
async function storePulledRows(tx, table, rows) {
  const items = await tx.all(
    `SELECT rowId, sent FROM syncQueue WHERE "table" = ? AND rowId IN ${LIST}`,
    [table, JSON.stringify(rows.map(row => row.id))],
  );
  const queued = keyBy(items, 'rowId');
  // The reply to these was lost. They must not conflict with the next edit.
  const arrived = rows.filter(row => {
    const sent = queued[row.id]?.sent;
    return sent && isSameRow(table, JSON.parse(sent), row);
  });
  await rebaseOnSent(
    tx,
    table,
    arrived.map(row => row.id),
  );
  await storeRemoteRows(
    tx,
    table,
    rows.filter(row => !queued[row.id]),
  );
}

export async function storePage(tx, {rows, next}) {
  const byTable = groupBy(rows, 'table');
  for (const table of Object.keys(TABLES).filter(name => byTable[name])) {
    // Joined pages can hold a row twice, and the later version counts.
    const latest = keyBy(
      byTable[table].map(entry => entry.row),
      'id',
    );
    await storePulledRows(tx, table, Object.values(latest));
  }
  await moveCursor(tx, next);
}
