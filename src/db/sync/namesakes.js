import groupBy from 'lodash/groupBy';
import {NAMED_BY} from '../../rules/tables';
import {nameKey} from '../../rules/text';
import {IS_LIVE} from '../core/aliases';
import {addNews} from '../core/news';
import {idsOf, selectRows} from '../core/rows';
import {removeInto} from '../merges';

// Tags of one name need no merge to be one.
export const NAMESAKE_TABLES = ['readers', 'sections', 'drafts'];

// A row whose merge was taken back holds '' as its `mergedInto`.
const mayJoin = row =>
  row.createdAt && !row.anonymous && !('mergedInto' in row);

const emailsDiffer = (a, b) =>
  a.email && b.email && a.email.toLowerCase() !== b.email.toLowerCase();

// A row that the backend has yet to get was made unseen by the other device, and
// before this one saw the row that has just arrived.
export async function mergeNamesakes(tx, made) {
  for (const [table, arrivals] of Object.entries(groupBy(made, 'table'))) {
    const items = await tx.all(
      'SELECT rowId FROM syncQueue WHERE "table" = ? AND base IS NULL',
      [table],
    );
    const unsent = new Set(items.map(item => item.rowId));
    const arrived = new Set(idsOf(arrivals));
    const namesakes = groupBy(
      unsent.size > 0 ? await selectRows(tx, table, IS_LIVE) : [],
      row => [row.projectId, nameKey(row[NAMED_BY[table]])],
    );
    for (const rows of Object.values(namesakes)) {
      const mine = rows.find(({id}) => unsent.has(id) && !arrived.has(id));
      const theirs = rows.find(({id}) => arrived.has(id));
      const isPair = rows.length === 2 && mine && theirs && rows.every(mayJoin);
      if (isPair && !emailsDiffer(mine, theirs)) {
        await removeInto(tx, table, mine.id, theirs.id);
        await addNews(tx, 'mergedInto', [
          {table, row: {...mine, mergedInto: theirs.id}},
        ]);
      }
    }
  }
}
