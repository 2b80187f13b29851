import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import pick from 'lodash/pick';
import {holdersOf, labelsOf} from '../../rules/needs';
import {isPurged} from '../../rules/row_states';
import {MERGED_TABLES} from '../../rules/tables';
import {codedError} from '../../utils/errors';
import {homeSql} from './aliases';
import {editRows} from './edits';
import {addNews} from './news';
import {idsOf, rowsById} from './rows';

// Sorts after every time.
const NOW = '~';

// For each table, the rows that one action may delete along with a row of it,
// by the column that leads there. Those that were merged into it go too.
const CONTENTS = {
  sections: {sections: 'id'},
  drafts: {drafts: 'id'},
  tags: {tags: 'id'},
  readers: {readers: 'id', sessions: 'readerId'},
  sessions: {notes: 'sessionId'},
};

const deletedWith = ([table, column]) => `
  SELECT '${table}' AS "table", id, 'chosen' AS why FROM ${table} t
  WHERE deletedAt IS NOT NULL AND (${homeSql(`t.${column}`)}, deletedAt) IN (
    SELECT value ->> 'id', value ->> 'deletedAt' FROM json_each(?))`;

// Readers are outside any project, so they can be deleted after one that needs them.
const READERS_OF_PROJECTS = `
  SELECT DISTINCT 'readers' AS "table", r.id, 'held' AS why
  FROM json_each(?) CROSS JOIN projects p ON value ->> 'id' IN (p.id, p.parentId)
  CROSS JOIN sessions s ON s.projectId = p.id
  CROSS JOIN readers r ON r.id = ${homeSql('s.readerId')}
  WHERE coalesce(p.deletedAt, s.deletedAt) IS NULL AND r.deletedAt >= value ->> 'deletedAt'`;

const selectFor = (tx, sql, rows) =>
  rows.length > 0
    ? tx.all(sql, [
        JSON.stringify(rows.map(row => pick(row, 'id', 'deletedAt'))),
      ])
    : [];

// Undeletes these rows, and resolves to the further needs that this raises.
async function bringBack(tx, table, rows, withContents) {
  // A note that was joined to another is one of its own again.
  const unjoined = table === 'notes' && {mergedInto: ''};
  const patches = rows.map(({id}) => ({id, deletedAt: null, ...unjoined}));
  await editRows(tx, table, patches);
  const needs = await Promise.all([
    ...Object.entries(CONTENTS[table] ?? {}).map(contents =>
      selectFor(tx, deletedWith(contents), withContents),
    ),
    table === 'projects' ? selectFor(tx, READERS_OF_PROJECTS, rows) : [],
    ...rows.flatMap(row => [holdersOf(row), labelsOf(row, row.deletedAt)]),
  ]);
  return needs.flat();
}

const isAlias = ({table}, row) =>
  MERGED_TABLES.includes(table) && row.mergedInto;

// What a need passes on, whether or not its row returns. A note's reader and
// draft are its feedback's.
const onwardFrom = (need, row) => [
  ...(row.deletedAt ? [] : holdersOf(row)),
  ...(isAlias(need, row)
    ? [{...need, id: row.mergedInto, why: need.since ? 'label' : 'held'}]
    : []),
  ...(need.table === 'sessions' && need.why === 'set' && !row.deletedAt
    ? labelsOf(pick(row, 'readerId', 'draftId'), NOW)
    : []),
];

// Follows needs (rules/needs.js) to all that they lead to. A deleted row comes
// back if `mayReturn(need, row)`, and with what was deleted along with it if
// `hasContents(need)`. Resolves to each `{table, row}` that came back unchosen,
// and to whether a needed project is purged.
export async function revive(tx, firstNeeds, {mayReturn, hasContents}) {
  const outcome = {returned: [], isProjectGone: false};
  const passed = new Set();
  const isUnpassed = need => {
    const key = `${need.id} ${need.why} ${need.since}`;
    return !passed.has(key) && passed.add(key);
  };
  const returns = (need, row) =>
    need.why === 'chosen' ||
    ((need.why === 'own' || !isAlias(need, row)) && mayReturn(need, row));

  for (let needs = firstNeeds; needs.length > 0;) {
    const byTable = Object.entries(groupBy(needs.filter(isUnpassed), 'table'));
    const found = await Promise.all(
      byTable.map(([table, own]) => rowsById(tx, table, idsOf(own))),
    );
    needs = [];
    for (const [at, [table, own]] of byTable.entries()) {
      const rows = keyBy(found[at], 'id');
      const met = new Map();
      for (const need of own.filter(({id}) => rows[id])) {
        const row = rows[need.id];
        needs.push(...onwardFrom(need, row));
        if (isPurged(row)) {
          outcome.isProjectGone ||= table === 'projects';
        } else if (
          row.deletedAt &&
          met.get(row)?.why !== 'chosen' &&
          returns(need, row)
        ) {
          met.set(row, need);
        }
      }
      const back = [...met.keys()];
      const withContents = back.filter(row => hasContents(met.get(row)));
      needs = needs.concat(await bringBack(tx, table, back, withContents));
      for (const row of back.filter(one => met.get(one).why !== 'chosen')) {
        outcome.returned.push({table, row});
      }
    }
  }
  return outcome;
}

// On one device, a row that returns needs the labels that it had when it was
// deleted. A deleted file returns only if it is chosen.
const wasInUse = ({table, since = ''}, row) =>
  table !== 'files' && row.deletedAt >= since;

// For what the writer restores: these rows, what was deleted along with them,
// and what those need.
export const restoreRows = (tx, table, ids) =>
  revive(
    tx,
    ids.map(id => ({table, id, why: 'chosen'})),
    {mayReturn: wasInUse, hasContents: need => need.why === 'chosen'},
  );

// A pull can delete what an open form refers to.
export async function reviveForEdits(tx, needs) {
  const {returned, isProjectGone} = await revive(tx, needs, {
    mayReturn: wasInUse,
    hasContents: () => true,
  });
  if (isProjectGone) {
    throw codedError('project_gone');
  }
  await addNews(tx, 'deletedAt', returned);
}
