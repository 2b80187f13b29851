import max from 'lodash/max';
import {
  allows,
  FACETS,
  homeOf,
  liveFilters,
  NO_FILTERS,
  soleDraft,
} from '../rules/filters';
import {STATES} from '../rules/note_states';
import {searchWords} from '../utils/search_text';
import {readCatalog} from './catalog';
import {noteConditions} from './conditions';
import {LIST} from './core/rows';

// SQLite limits an expression's depth and a pattern's length. This much already
// pins a note down.
const MOST_SEARCH_WORDS = 50;
const LONGEST_WORD = 2000;

// GLOB skips through a text faster than `instr` does.
const patternOf = word =>
  `*${word.slice(0, LONGEST_WORD).replace(/[*?[]/g, '[$&]')}*`;

// A byte for each note's `num`, from 1 on, which is 1 if it is found. So a view's
// statements share one search, and none has to index a list of thousands.
async function findNotes(tx, catalog, search = '') {
  const words = searchWords(search).slice(0, MOST_SEARCH_WORDS);
  if (words.length === 0) {
    return null;
  }
  const [{found}] = await tx.all(
    `SELECT json_group_array(num) AS found FROM notes WHERE projectId IN ${LIST}
    ${words.map(() => 'AND searchText GLOB ?').join(' ')}`,
    [
      JSON.stringify(catalog.projects.map(({id}) => id)),
      ...words.map(patternOf),
    ],
  );
  const nums = JSON.parse(found);
  const marks = new Uint8Array(max(nums) ?? 1);
  nums.forEach(num => (marks[num - 1] = 1));
  return marks;
}

// A view is `{projectId, withSubprojects, filters, search, within, groupBy}`.
// `within` has the shape of filters, and pins the list to one card, cell or file.
// Sections go by the names that they have in `draft`.
export async function resolveView(tx, view) {
  const catalog = await readCatalog(tx, view);
  const filters = liveFilters(catalog, view.filters);
  const within = {...NO_FILTERS, ...view.within};
  // A pin follows a merge, and to what has been deleted it holds nothing.
  for (const facet of FACETS) {
    within[facet] = within[facet].map(id => homeOf(catalog, facet, id) ?? id);
  }
  const found = await findNotes(tx, catalog, view.search);
  const conditions = (changes, pins = within) =>
    noteConditions(catalog, {...filters, found, ...changes}, pins);
  return {
    catalog,
    filters,
    // Whether an entry of what the view is grouped by passes.
    isChosen: entry =>
      [filters, within].every(set => allows(set[view.groupBy], entry?.id)),
    draft: soleDraft(catalog, within) ?? soleDraft(catalog, filters),
    conditions,
    // The same for a count. One tag's rows are fewer than the project's.
    counted(changes) {
      const [tagKey, other] = view.groupBy === 'section' ? [] : within.tag;
      return tagKey && !other
        ? {...conditions(changes, {...within, tag: [], tagKey}), source: 'tag'}
        : {...conditions(changes), source: view.groupBy};
    },
  };
}

const SOURCES = {
  section: ['placements', 'spans'],
  tag: ['taggings'],
};

// Runs `selectFrom(table)` over rows that have a note once for each of its values
// in `column`. Gives the statement and its parameters.
export function forEachValue(column, params, selectFrom) {
  const tables = SOURCES[column] ?? ['placements'];
  return [
    tables.map(selectFrom).join(' UNION ALL '),
    tables.flatMap(() => params),
  ];
}

const NO_NOTES = {open: 0, complete: 0, declined: 0, praise: 0, all: 0};

// Resolves to a function from a value of `column` to its notes in each state.
export async function countBy(tx, column, {where, params, source = column}) {
  const keys = [...new Set(['project', column, 'state'])];
  const [sql, allParams] = forEachValue(
    source,
    params,
    table => `SELECT ${column} AS value, state, count(*) AS notes
    FROM ${table} WHERE ${where} GROUP BY ${keys}`,
  );
  // One text crosses from SQLite sooner than hundreds of rows.
  const [{rows}] = await tx.all(
    `SELECT json_group_array(json_array(value, state, notes)) AS rows FROM (${sql})`,
    allParams,
  );
  const counts = new Map();
  for (const [value, state, notes] of JSON.parse(rows)) {
    const own = counts.get(value) ?? {...NO_NOTES};
    own[STATES[state]] += notes;
    own.all += notes;
    counts.set(value, own);
  }
  return value => counts.get(value) ?? NO_NOTES;
}

export async function countNotes(tx, {where, params}) {
  const [{notes}] = await tx.all(
    `SELECT count(*) AS notes FROM placements WHERE ${where}`,
    params,
  );
  return notes;
}
