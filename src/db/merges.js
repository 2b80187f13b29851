import {idsWhere} from './core/rows';
import {patchRows, timestamp} from './core/write';

// For each table whose rows can be merged, what refers to them.
export const REFERENCES = {
  sections: {column: 'sectionId', tables: ['notes', 'sessions']},
  drafts: {column: 'draftId', tables: ['sessions', 'files']},
  readers: {column: 'readerId', tables: ['sessions', 'files']},
};

// Deletes a row. With a `homeId` all that refers to it moves there, and the row
// records that. Without, a reference to it reads as none.
export async function removeInto(tx, table, id, homeId) {
  const {column, tables} = REFERENCES[table];
  for (const referring of homeId ? tables : []) {
    await patchRows(tx, referring, await idsWhere(tx, referring, column, id), {
      [column]: homeId,
    });
  }
  await patchRows(tx, table, [id], {
    deletedAt: timestamp(tx),
    ...(homeId && {mergedInto: homeId}),
  });
}

// Resolves to a function from an id to the row that now stands for it.
export async function readMerges(tx, table) {
  const rows = await tx.all(
    `SELECT id, mergedInto FROM ${table} WHERE mergedInto <> ''`,
  );
  const homes = new Map(rows.map(row => [row.id, row.mergedInto]));
  return function homeOf(id) {
    // Two devices can each merge one row into the other.
    const passed = new Set();
    let home = id;
    while (homes.has(home) && !passed.has(home)) {
      passed.add(home);
      home = homes.get(home);
    }
    return home;
  };
}
