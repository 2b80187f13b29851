import {readMerges} from './core/aliases';
import {deleteRows, patchRows, timestamp} from './core/write';

const UNMERGED = {mergedInto: '', mergedAt: ''};

export const mergePatch = (tx, homeId) => ({
  mergedInto: homeId,
  mergedAt: timestamp(tx),
});

// With a `homeId` this is a merge. Without, a reference to the row reads as none.
export const removeInto = (tx, table, id, homeId) =>
  homeId
    ? patchRows(tx, table, [id], mergePatch(tx, homeId))
    : deleteRows(tx, table, [id]);

export const unmergeRows = (tx, table, ids) =>
  patchRows(tx, table, ids, {...UNMERGED, deletedAt: null});

// Reads pass over a merge that yields. This ends it, so that taking back the
// other one does not put it into effect.
export async function breakCircles(tx) {
  for (const {table, id} of (await readMerges(tx)).yielding) {
    await patchRows(tx, table, [id], UNMERGED);
  }
}
