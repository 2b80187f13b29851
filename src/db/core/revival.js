import partition from 'lodash/partition';
import {v7 as newId} from 'uuid';
import {projectOf} from '../../rules/lost_text';
import {isMergedAway} from '../../rules/stubs';
import {codedError} from '../../utils/errors';
import {editRows} from './edits';
import {FIELDS, isStub, LIST, rowsById} from './rows';

// What a row cannot show without, by the column that names it. A link's note is
// not among them: tagging a note, like flagging it, does not bring it back.
const HOLDERS = {
  tagId: 'tags',
  sessionId: 'sessions',
  projectId: 'projects',
  parentId: 'projects',
};

// What a row can do without: a dead one reads as none.
const LABELS = {
  readerId: 'readers',
  draftId: 'drafts',
  sectionId: 'sections',
  fileId: 'files',
};

// The rows that may have been deleted with a row, by one action.
const CONTENTS = {
  readers: {table: 'sessions', column: 'readerId'},
  sessions: {table: 'notes', column: 'sessionId'},
};

const columnsIn = (table, references) =>
  Object.keys(references).filter(column => FIELDS[table].includes(column));

const valuesOf = (rows, column) => rows.map(row => row[column]);

async function undelete(tx, table, rows) {
  await editRows(
    tx,
    table,
    rows.map(({id}) => ({id, deletedAt: null})),
  );
  const contents = CONTENTS[table];
  if (contents && rows.length > 0) {
    const deletedWith = await tx.all(
      `SELECT id, deletedAt FROM ${contents.table}
      WHERE (${contents.column}, deletedAt) IN (
        SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
      [JSON.stringify(rows.map(row => [row.id, row.deletedAt]))],
    );
    await undelete(tx, contents.table, deletedWith);
  }
}

// Follows rows to all that they need, and brings back each deleted row on the
// way for which `mayReturn(table, row)` holds.
export function createRevival(tx, mayReturn) {
  const revived = [];
  const purgedTables = new Set();
  const passedMerges = new Set();

  async function reviveDeleted(table, ids) {
    const rows = ids.length > 0 ? await rowsById(tx, table, ids) : [];
    const [merged, plain] = partition(rows, row => isMergedAway(table, row));
    const [purged, whole] = partition(plain, row => isStub(table, row));
    if (purged.length > 0) {
      purgedTables.add(table);
    }
    const returning = whole.filter(row => mayReturn(table, row));
    await undelete(tx, table, returning);
    returning.forEach(row => revived.push({table, row}));

    const unfollowed = merged.filter(row => !passedMerges.has(row.id));
    unfollowed.forEach(row => passedMerges.add(row.id));
    await reach(table, valuesOf(unfollowed, 'mergedInto'));
    return returning;
  }

  // A row that is new, or that comes back, needs its labels too.
  async function reach(table, allIds, {isNew = false} = {}) {
    const ids = [...new Set(allIds)].filter(Boolean);
    if (ids.length === 0) {
      return;
    }
    const [holders, labels] = [HOLDERS, LABELS].map(references =>
      columnsIn(table, references),
    );
    const [deleted, live] = partition(
      await tx.all(
        `SELECT ${['id', 'deletedAt', ...holders, ...labels]} FROM ${table} t
        WHERE t.id IN ${LIST}`,
        [JSON.stringify(ids)],
      ),
      'deletedAt',
    );
    const returned = await reviveDeleted(table, valuesOf(deleted, 'id'));
    const standing = [...live, ...returned];
    for (const column of holders) {
      // A note's reader and draft are its feedback's.
      await reach(HOLDERS[column], valuesOf(standing, column), {
        isNew: isNew && column === 'sessionId',
      });
    }
    for (const column of labels) {
      await reach(
        LABELS[column],
        valuesOf(isNew ? standing : returned, column),
      );
    }
  }

  // The news is synced as an overwritten `deletedAt`, so that the device that
  // deleted the row learns why it is back.
  const announce = () =>
    editRows(
      tx,
      'conflicts',
      revived.map(({table, row}) => ({
        id: newId(),
        projectId: projectOf(table, row),
        tableName: table,
        rowId: row.id,
        field: 'deletedAt',
        text: row.deletedAt,
      })),
    );

  return {reach, announce, revived, purgedTables};
}

// Brings back these rows, all that holds them, and all that was deleted with
// any of those. Rows that are live, merged or purged stay as they are.
export async function reviveRows(tx, table, ids) {
  const needed = [table, ...Object.values(HOLDERS)];
  const revival = createRevival(
    tx,
    (kind, {deletedAt}) =>
      needed.includes(kind) ||
      revival.revived.some(({row}) => row.deletedAt === deletedAt),
  );
  await revival.reach(table, ids);
  if (revival.purgedTables.has('projects')) {
    throw codedError('project_gone');
  }
  return revival;
}

// The same for rows that a user's new work needs, and tells the user.
export async function reviveForWork(tx, table, ids) {
  await (await reviveRows(tx, table, ids)).announce();
}
