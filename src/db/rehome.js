import {idsWhere} from './core/rows';
import {patchRows} from './core/write';
import {redirectUnsaved} from './unsaved';

// Points all that refers to a section or a draft by `column` at `homeId`. With
// no home nothing is written: a dead reference reads as none.
export async function rehome(tx, tables, column, id, homeId) {
  if (homeId) {
    for (const table of tables) {
      await patchRows(tx, table, await idsWhere(tx, table, column, id), {
        [column]: homeId,
      });
    }
    await redirectUnsaved(tx, id, homeId);
  }
}
