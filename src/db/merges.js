import {reviveRows} from './core/revival';
import {isStub, LIST, rowsById} from './core/rows';
import {patchRows, saveRows, timestamp} from './core/write';

// For each table whose rows can be merged, what refers to them.
const REFERENCES = {
  sections: {column: 'sectionId', tables: ['notes', 'sessions']},
  drafts: {column: 'draftId', tables: ['sessions', 'files']},
  readers: {column: 'readerId', tables: ['sessions', 'files']},
};

// Resolves to a map from each merged row's id to the row that it went into.
async function readHomes(tx, table) {
  const rows = await tx.all(
    `SELECT id, mergedInto FROM ${table} WHERE mergedInto <> ''
    ORDER BY deletedAt DESC, id`,
  );
  return new Map(rows.map(row => [row.id, row.mergedInto]));
}

function lastHome(homes, id) {
  const passed = new Set();
  let home = id;
  while (homes.has(home) && !passed.has(home)) {
    passed.add(home);
    home = homes.get(home);
  }
  return home;
}

// Resolves to a function from an id to the row that now stands for it.
export async function readMerges(tx, table) {
  const homes = await readHomes(tx, table);
  return id => lastHome(homes, id);
}

// Two devices can each merge one row into the other. The later merge gives way.
async function breakCircles(tx, table, homes) {
  for (const id of [...homes.keys()]) {
    if (lastHome(homes, id) === id) {
      const [row] = await rowsById(tx, table, [id]);
      if (!isStub(table, row)) {
        await patchRows(tx, table, [id], {deletedAt: null, mergedInto: ''});
        homes.delete(id);
      }
    }
  }
}

async function moveToHomes(tx, homes, table, column, condition = 'true') {
  const rows = await tx.all(
    `SELECT id, ${column} AS merged FROM ${table}
    WHERE ${column} IN ${LIST} AND deletedAt IS NULL AND ${condition}`,
    [JSON.stringify([...homes.keys()])],
  );
  await saveRows(
    tx,
    table,
    rows.map(({id, merged}) => ({
      id,
      [column]: lastHome(homes, merged),
      followsMerge: true,
    })),
  );
}

// Moves what still refers to a merged row, as work from another device may.
export async function followMerges(tx) {
  for (const [table, {column, tables}] of Object.entries(REFERENCES)) {
    const homes = await readHomes(tx, table);
    await breakCircles(tx, table, homes);
    for (const referring of homes.size > 0 ? tables : []) {
      await moveToHomes(tx, homes, referring, column);
    }
    // A reader's overwritten text would be purged with the merged row.
    if (table === 'readers' && homes.size > 0) {
      await moveToHomes(
        tx,
        homes,
        'conflicts',
        'rowId',
        "field <> 'deletedAt'",
      );
    }
  }
}

// Deletes a row. With a `homeId` all that refers to it moves there, and the row
// records that. Without, a reference to it reads as none.
export async function removeInto(tx, table, id, homeId) {
  await patchRows(tx, table, [id], {
    deletedAt: timestamp(tx),
    ...(homeId && {mergedInto: homeId}),
  });
  await followMerges(tx);
}

// Restores deleted rows with all that they need, as `reviveRows` does, and in
// the place of any section, draft or reader that was merged since.
export async function bringBack(tx, table, ids) {
  await reviveRows(tx, table, ids);
  await followMerges(tx);
}
