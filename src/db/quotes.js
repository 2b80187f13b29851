import maxBy from 'lodash/maxBy';
import {NO_FILTERS, scopeOf} from '../rules/filters';
import {STATE, URGENCIES} from '../rules/note_states';
import {numOf} from './catalog';
import {noteConditions} from './conditions';
import {isPraise} from './tally';

// So many cards have their quotes and other details until one more is drawn.
export const FIRST_DETAILED = 8;

// Each of `wanted` is a tag's `key` and `cells`, and the `lead` of its notes, as
// db/tally.js gives them. Resolves to a summary for each, or null with no lead:
// that of the first note entered which is like the lead, and if there is one, in
// the cell with the most readers. Praise need pass only the scope of `filters`.
export async function readQuotes(tx, catalog, filters, wanted) {
  const values = wanted.map(({key, cells, lead}) => {
    const kind = lead && isPraise(lead) ? 'liked' : 'readers';
    const {project, draft} = lead?.text ?? {};
    const section = maxBy(cells, kind)?.section;
    return [key, project?.num, numOf(draft), lead?.urgency, numOf(section)];
  });
  const [scope, all] = [scopeOf({...NO_FILTERS, ...filters}), filters].map(
    some => noteConditions(catalog, some),
  );
  const first = condition => `(SELECT summary FROM notes WHERE num IN (
    SELECT note FROM taggings
    WHERE project = w.inProject AND tag = w.name AND draft = w.inDraft
      AND stance % ${URGENCIES} = w.urgency AND ${condition}
      AND iif(state = ${STATE.praise}, ${scope.where}, ${all.where}))
    ORDER BY +id LIMIT 1)`;
  const isThere = `(section = w.inSection
    OR instr(',' || further || ',', ',' || w.inSection || ','))`;
  const rows = await tx.all(
    `WITH w (place, name, inProject, inDraft, urgency, inSection) AS MATERIALIZED (
      SELECT key, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4
      FROM json_each(?))
    SELECT coalesce(${first(isThere)}, ${first('true')}) AS summary
    FROM w ORDER BY place`,
    [JSON.stringify(values), ...all.params, ...all.params],
  );
  return rows.map(row => row.summary);
}
