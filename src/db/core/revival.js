import groupBy from 'lodash/groupBy';
import pick from 'lodash/pick';
import {isSameValue, valueOf} from '../../rules/history';
import {MERGED_TABLES, TYPED_FIELDS} from '../../rules/tables';
import {codedError} from '../../utils/errors';
import {homeSql} from './aliases';
import {editRows} from './edits';
import {addNews} from './news';
import {FIELDS, LIST, purgedSql} from './rows';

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
  alsoIn: 'sections',
  readSections: 'sections',
  fileId: 'files',
};

const holdersOf = table =>
  MERGED_TABLES.includes(table) ? {...HOLDERS, mergedInto: table} : HOLDERS;

const columnsIn = (table, references) =>
  Object.keys(references).filter(column => FIELDS[table].includes(column));

// The rows that one action may have deleted along with a row, as `[table, column]`.
const contentsOf = table => [
  ...(MERGED_TABLES.includes(table) ? [[table, 'id']] : []),
  ...(table === 'readers' ? [['sessions', 'readerId']] : []),
  ...(table === 'sessions' ? [['notes', 'sessionId']] : []),
];

// The kinds of work that make `row` out of `before`: 'new', 'typed', or the name
// of a reference that was newly set. A row that returns counts as new, and
// merging a row or taking that back needs it as typing does.
export function workIn(table, row, before) {
  if (!before || (before.deletedAt && !row.deletedAt)) {
    return row.deletedAt ? [] : ['new'];
  }
  const isChanged = field =>
    !isSameValue(valueOf(table, row, field), valueOf(table, before, field));
  const isSet = field => row[field] && isChanged(field);
  const isTyped =
    TYPED_FIELDS[table]?.some(isSet) ||
    (MERGED_TABLES.includes(table) && isChanged('mergedInto'));
  return [
    ...(isTyped ? ['typed'] : []),
    ...columnsIn(table, {...HOLDERS, ...LABELS}).filter(isSet),
  ];
}

const selectPointers = table => {
  const columns = columnsIn(table, {...holdersOf(table), ...LABELS});
  return `SELECT ${['id', 'deletedAt', ...columns].map(name => `t.${name}`)},
    ${purgedSql(table)} AS isPurged`;
};

// Readers are outside any project, so they can be deleted after one that needs them.
const READERS_LEFT = `SELECT DISTINCT s.readerId FROM sessions s
  JOIN readers r ON r.id = ${homeSql('s.readerId')}
  WHERE s.projectId IN (SELECT id FROM projects WHERE ? IN (id, parentId) AND deletedAt IS NULL)
    AND s.deletedAt IS NULL AND r.deletedAt >= ?`;

const idsIn = value => (value?.[0] === '[' ? JSON.parse(value) : (value ?? []));

// Sort before and after every time.
const [ALWAYS, NOW] = ['', '~'];

// Follows rows to all that they need, and brings back the deleted ones that
// `mayReturn(table, row)` allows, each with what was deleted along with it if
// `hasContents(row)`. A row's `since` is when what needs it last did.
export function createRevival(tx, {mayReturn, hasContents}) {
  const returned = [];
  const passed = new Set();
  const purgedTables = new Set();

  async function bringBack(table, rows, withContents) {
    if (rows.length === 0) {
      return;
    }
    // A note that was joined to another is one of its own again.
    const unjoined = table === 'notes' && {mergedInto: ''};
    await editRows(
      tx,
      table,
      rows.map(({id}) => ({id, deletedAt: null, ...unjoined})),
    );
    const pairs = rows.filter(withContents).map(row => [row.id, row.deletedAt]);
    for (const [inner, column] of pairs.length > 0 ? contentsOf(table) : []) {
      const contents = await tx.all(
        `${selectPointers(inner)} FROM ${inner} t
        WHERE t.deletedAt IS NOT NULL AND NOT isPurged
          AND (${homeSql(`t.${column}`)}, t.deletedAt) IN (
            SELECT value ->> 0, value ->> 1 FROM json_each(?))`,
        [JSON.stringify(pairs)],
      );
      await bringBack(inner, contents, withContents);
    }
    await follow(table, rows, holdersOf(table));
    await follow(table, rows, LABELS, row => row.deletedAt);
    for (const {id, deletedAt} of table === 'projects' ? rows : []) {
      const feedback = await tx.all(READERS_LEFT, [id, deletedAt]);
      await follow('sessions', feedback, LABELS);
    }
  }

  // A note's reader and draft are its feedback's, so with `isSetAnew` a feedback
  // that is live needs those two.
  async function follow(table, rows, references, sinceOf, isSetAnew) {
    for (const column of columnsIn(table, references)) {
      const needs = new Map();
      for (const row of rows) {
        const since = sinceOf?.(row) ?? ALWAYS;
        for (const id of [idsIn(row[column])].flat().filter(Boolean)) {
          needs.set(id, needs.get(id) < since ? needs.get(id) : since);
        }
      }
      const target = references[column];
      const withLabels = isSetAnew && target === 'sessions';
      const unpassed = [...needs].filter(need => {
        const key = [...need, withLabels].join();
        return !passed.has(key) && passed.add(key);
      });
      if (unpassed.length > 0) {
        const found = await tx.all(
          `${selectPointers(target)}, min(need.value ->> 1) AS since
          FROM json_each(?) need CROSS JOIN ${target} t
            ON t.id = ${homeSql('need.value ->> 0')} GROUP BY t.id`,
          [JSON.stringify(unpassed)],
        );
        await reach(target, found, withLabels);
      }
    }
  }

  async function reach(table, rows, withLabels) {
    if (rows.some(row => row.isPurged)) {
      purgedTables.add(table);
    }
    const live = rows.filter(row => !row.deletedAt);
    const returning = rows.filter(
      row => row.deletedAt && !row.isPurged && mayReturn(table, row),
    );
    returning.forEach(row => returned.push({table, row}));
    await bringBack(table, returning, hasContents);
    await follow(table, live, holdersOf(table));
    if (withLabels) {
      await follow(table, live, pick(LABELS, 'readerId', 'draftId'), () => NOW);
    }
  }

  const readPointers = (table, ids) =>
    tx.all(`${selectPointers(table)} FROM ${table} t WHERE t.id IN ${LIST}`, [
      JSON.stringify(ids),
    ]);

  // `kind` is one that `workIn` gives. A reference from a deleted row needs nothing.
  async function reviveFor(table, kind, rows) {
    const references = {...holdersOf(table), ...LABELS};
    const isWhole = kind === 'new' || kind === 'typed';
    if (kind !== 'typed') {
      await follow(
        table,
        rows.filter(row => !row.deletedAt),
        isWhole ? references : {[kind]: references[kind]},
        undefined,
        true,
      );
    }
    if (isWhole) {
      await reach(table, rows);
    }
  }

  return {returned, purgedTables, readPointers, bringBack, reviveFor};
}

// On one device, a row that returns needs the labels that it had when it was
// deleted. A deleted file is only ever restored by name.
const wasInUse = (table, row) =>
  table !== 'files' && row.deletedAt >= row.since;

// For what the writer restores: these rows, what was deleted along with them,
// and what those need.
export async function restoreRows(tx, table, ids) {
  const revival = createRevival(tx, {
    mayReturn: wasInUse,
    hasContents: () => false,
  });
  const rows = await revival.readPointers(table, ids);
  await revival.bringBack(
    table,
    rows.filter(row => row.deletedAt && !row.isPurged),
    () => true,
  );
}

// A pull can delete what an open form refers to. `work` has `{kind, row}`.
export async function reviveForEdits(tx, table, work) {
  const revival = createRevival(tx, {
    mayReturn: wasInUse,
    hasContents: () => true,
  });
  for (const [kind, own] of Object.entries(groupBy(work, 'kind'))) {
    await revival.reviveFor(
      table,
      kind,
      own.map(({row}) => row),
    );
  }
  if (revival.purgedTables.has('projects')) {
    throw codedError('project_gone');
  }
  await addNews(tx, 'deletedAt', revival.returned);
}
