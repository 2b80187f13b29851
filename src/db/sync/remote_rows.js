import keyBy from 'lodash/keyBy';
import {FIELDS, rowsById, storeRows} from '../core/rows';
import {storeRemotePaths} from './transfers';

// A stub lacks the fields that a stored one has as null.
export const isSameRow = (table, a, b) =>
  FIELDS[table].every(field => (a[field] ?? null) === (b[field] ?? null));

// Stores rows as the backend holds them. Most are echoes of this device's own
// changes, and leaving those out spares the screens a refresh.
export async function storeRemoteRows(tx, table, rows) {
  const ids = rows.map(row => row.id);
  const stored = keyBy(await rowsById(tx, table, ids), 'id');
  await storeRows(
    tx,
    table,
    rows.filter(
      row => !stored[row.id] || !isSameRow(table, stored[row.id], row),
    ),
  );
  if (table === 'files') {
    await storeRemotePaths(tx, rows);
  }
}
