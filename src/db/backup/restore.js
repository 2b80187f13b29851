import keyBy from 'lodash/keyBy';
import partition from 'lodash/partition';
import uniqBy from 'lodash/uniqBy';
import {makeHistory} from '../../rules/history';
import {isPurged, isSwept} from '../../rules/row_states';
import {stampAfter, timestamp} from '../core/edits';
import {baseOf, enqueue, readItems} from '../core/queue_items';
import {restoreRows as bringBack} from '../core/revival';
import {idsOf, LIST, rowsById, storeRows} from '../core/rows';
import {RETURNING} from '../sync/deleted_rows';
import {resetUploads, setLocalPath} from '../sync/transfers';
import {countShown} from './contents';

// A row comes after all that it may bring back with it. Feedback is the
// exception, since whether it returns depends on its notes.
const ORDER = [
  'projects',
  'readers',
  'sections',
  'drafts',
  'files',
  'notes',
  'sessions',
  'tags',
  'fixes',
  'noteTags',
  'conflicts',
];

// Whether the row on this device is deleted in a way that a restore reverses. A
// note that was joined to another would give its point twice.
const mayReturn = (table, stored) =>
  Boolean(stored.deletedAt) &&
  !(table === 'notes' && stored.mergedInto) &&
  (RETURNING.includes(table) || (isPurged(stored) && isSwept(stored)));

// The account may hold a deletion that this device has yet to hear of. Dating
// the row's return makes it win over that, and over nothing else.
const asReturned = (tx, row) => ({
  ...row,
  history: makeHistory(
    {...row.history?.times, deletedAt: timestamp(tx)},
    row.history?.replaced ?? [],
  ),
});

// `stub` is what a purge left of the row here, if anything.
function rowToStore(tx, table, row, stub) {
  const own =
    RETURNING.includes(table) && !row.deletedAt ? asReturned(tx, row) : row;
  return stub
    ? {
        ...own,
        ...stub,
        deletedAt: null,
        updatedAt: stampAfter(stub, timestamp(tx)),
      }
    : own;
}

async function addRows(tx, table, rows, stored) {
  const items = await readItems(tx, table, idsOf(rows));
  const entries = rows.map(row => ({
    row: rowToStore(tx, table, row, stored[row.id]),
    base: baseOf(stored[row.id], items.get(row.id)),
    sent: items.get(row.id)?.sent,
  }));
  await storeRows(
    tx,
    table,
    entries.map(({row}) => row),
  );
  await enqueue(tx, table, entries);
}

async function restorePart(tx, table, rows) {
  const stored = keyBy(await rowsById(tx, table, idsOf(rows)), 'id');
  const [lacking, deleted] = partition(
    uniqBy(rows, 'id').filter(
      row =>
        !stored[row.id] || (!row.deletedAt && mayReturn(table, stored[row.id])),
    ),
    ({id}) => !stored[id] || isPurged(stored[id]),
  );
  await addRows(tx, table, lacking, stored);
  // What is still whole here may have been edited since the backup.
  await bringBack(tx, table, idsOf(deleted));
}

// A feedback whose notes have all gone to other readers would come back as
// "Read, no comments". `filled` has the ids of those that had notes.
async function withoutEmptied(tx, feedback, filled) {
  const emptied = await tx.all(
    `SELECT id FROM sessions s WHERE id IN ${LIST} AND NOT EXISTS (
      SELECT 1 FROM notes WHERE sessionId = s.id AND deletedAt IS NULL)`,
    [JSON.stringify(idsOf(feedback).filter(id => filled.has(id)))],
  );
  const isEmptied = keyBy(emptied, 'id');
  return feedback.filter(({id}) => !isEmptied[id]);
}

// Subprojects and merged readers are not counted.
const COUNTED = {
  projects: 'parentId IS NULL',
  readers: "coalesce(mergedInto, '') = ''",
};

const countAllShown = tx =>
  Promise.all(RETURNING.map(table => countShown(tx, table, COUNTED[table])));

// Adds what this device lacks of a backup, and brings back what was deleted.
// `readRows(table, onRows)` hands over the backup's checked rows in parts, and
// `files` has `{id, localPath}` for the bytes that were taken from it. Resolves
// to how many more rows of each returning table the writer can now see.
export async function restoreRows(tx, readRows, files) {
  const before = await countAllShown(tx);
  const filled = new Set();
  for (const table of ORDER) {
    await readRows(table, async rows => {
      if (table === 'notes') {
        rows.forEach(note => filled.add(note.sessionId));
      }
      await restorePart(
        tx,
        table,
        table === 'sessions' ? await withoutEmptied(tx, rows, filled) : rows,
      );
    });
  }
  for (const {id, localPath} of files) {
    await setLocalPath(tx, id, localPath);
  }
  if (files.length > 0) {
    // An upload fails for want of bytes too.
    await resetUploads(tx, 'failed');
  }
  const after = await countAllShown(tx);
  return Object.fromEntries(
    RETURNING.map((table, at) => [table, after[at] - before[at]]),
  );
}

// What this device knows of these files, deleted ones too.
export const readStoredFiles = (tx, ids) =>
  tx.all(`SELECT id, sizeBytes, localPath FROM files WHERE id IN ${LIST}`, [
    JSON.stringify(ids),
  ]);
