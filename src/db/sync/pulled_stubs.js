import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import partition from 'lodash/partition';
import {editTime, hasHistory} from '../../rules/history';
import {findLostTexts} from '../../rules/lost_text';
import {isMergedAway, isSwept, outranksByMerge} from '../../rules/stubs';
import {TABLES, TYPED_FIELDS} from '../../rules/tables';
import {stampAfter} from '../core/edits';
import {dequeue, enqueue} from '../core/queue_items';
import {rowsById, ROWS_PER_STATEMENT, storeRows} from '../core/rows';
import {noteArrivals, readArrivals} from './arrivals';
import {keepLostTexts} from './conflicts';

// The backend has purged these rows, so this device may hold their last copy.
// They keep their content until the pull is over and it is known what is needed.

const wasBroughtBack = (table, {mine, theirs, item}) =>
  item &&
  !outranksByMerge(table, theirs, mine) &&
  (hasHistory(table) ? editTime(mine, 'deletedAt') : mine.updatedAt) >
    theirs.updatedAt;

// After a restore there is no base, and a stub does not tell which edits its
// deleter had seen. Any text that was ever retyped then counts as unseen.
export const retypedFields = (table, row) =>
  (TYPED_FIELDS[table] ?? []).filter(field => editTime(row, field));

const textsWithoutPlace = (table, {mine, theirs, base}) =>
  findLostTexts(table, {winner: theirs, loser: mine, base}).filter(
    ({field}) => base || retypedFields(table, mine).includes(field),
  );

const onlyLooksNew = (table, {mine, theirs, base}) =>
  !base &&
  mine.updatedAt <= theirs.updatedAt &&
  retypedFields(table, mine).length === 0;

// Each version is `{mine, theirs, item, base}`, where `theirs` is a stub.
export async function holdStubs(tx, table, versions) {
  if (versions.length === 0) {
    return;
  }
  const stubs = versions.map(({theirs}) => theirs);
  await noteArrivals(tx, 'stub', table, stubs);

  const deleted = versions.filter(
    version =>
      !version.mine.deletedAt &&
      !isSwept(version.theirs) &&
      !wasBroughtBack(table, version),
  );
  const deletedRows = deleted.map(({mine, theirs}) => ({...mine, ...theirs}));
  await storeRows(tx, table, deletedRows);
  await noteArrivals(tx, 'deletion', table, deletedRows);
  await keepLostTexts(
    tx,
    deleted
      .filter(({theirs}) => isMergedAway(table, theirs))
      .flatMap(version => textsWithoutPlace(table, version)),
  );
  await dequeue(
    tx,
    table,
    versions
      .filter(version => onlyLooksNew(table, version))
      .map(({mine}) => mine.id),
  );
}

async function applyToRows(tx, table, stubs) {
  const stubsById = keyBy(stubs, 'id');
  const purged = await tx.all('SELECT id FROM projects WHERE title IS NULL');
  const purgedIds = new Set(purged.map(project => project.id));
  const [kept, gone] = partition(
    await rowsById(tx, table, Object.keys(stubsById)),
    ({id, deletedAt, projectId, parentId}) => {
      const holder = projectId ?? parentId;
      const isHeld = holder ? !purgedIds.has(holder) : !isSwept(stubsById[id]);
      return !deletedAt && isHeld;
    },
  );

  const [merged, erased] = partition(gone, row => {
    const stub = stubsById[row.id];
    return !isSwept(stub) && outranksByMerge(table, row, stub);
  });

  const ids = erased.map(row => row.id);
  await storeRows(
    tx,
    table,
    ids.map(id => stubsById[id]),
  );
  await dequeue(tx, table, ids);

  // A merge that the backend never heard of goes to it in the stub.
  const records = merged.map(({id, mergedInto, updatedAt}) => ({
    row: {
      ...stubsById[id],
      mergedInto,
      updatedAt: stampAfter(stubsById[id], updatedAt),
    },
    sent: true,
  }));
  const returns = kept.map(row => ({
    row: {...row, updatedAt: stampAfter(stubsById[row.id], row.updatedAt)},
    base: {...row, updatedAt: stubsById[row.id].updatedAt},
    sent: true,
  }));
  const entries = [...records, ...returns];
  await storeRows(
    tx,
    table,
    entries.map(({row}) => row),
  );
  await enqueue(tx, table, entries);
}

// Erases the rows that are still deleted, or whose project is. The others are
// live again, and are queued so that the backend gets them back.
export async function applyStubs(tx) {
  const byTable = groupBy(await readArrivals(tx, 'stub'), 'table');
  // Projects are the first table, and a parent is never swept.
  for (const table of Object.keys(TABLES).filter(name => byTable[name])) {
    const stubs = byTable[table].map(({stub}) => JSON.parse(stub));
    const [swept, deleted] = partition(stubs, isSwept);
    for (const part of [deleted, swept].flatMap(list =>
      chunk(list, ROWS_PER_STATEMENT),
    )) {
      await applyToRows(tx, table, part);
    }
  }
}
