import keyBy from 'lodash/keyBy';
import mapValues from 'lodash/mapValues';
import {TYPED_FIELDS} from '../../src/rules/tables';

// What users did, learnt only from each device's rows before and after, and
// what must therefore hold in the end.

const UNCOUNTED = [
  'id',
  'updatedAt',
  'history',
  'completedAt',
  'declined',
  'mergedInto',
];

function valueOf(row, field) {
  if (field === 'status') {
    return [row.status, row.completedAt, Boolean(row.declined)].join();
  }
  return (field === 'deletedAt' ? Boolean(row[field]) : row[field]) || null;
}

// The rows that are live, in a project that is.
export function shownRows(tables) {
  const projects = keyBy(tables.projects, 'id');
  return mapValues(tables, rows =>
    rows.filter(row => !row.deletedAt && !projects[row.projectId]?.deletedAt),
  );
}

function shownTexts(tables) {
  const shown = shownRows(tables);
  const typed = Object.entries(TYPED_FIELDS).flatMap(([table, fields]) =>
    shown[table].flatMap(row => fields.map(field => row[field])),
  );
  return new Set([...typed, ...shown.conflicts.map(row => row.text)]);
}

export function createLedger() {
  const typed = [];
  const givenUp = new Set();
  const merges = [];
  const purged = new Set();
  // For each field of each row, the last value that each device gave it.
  const changes = new Map();

  function noteChange(who, table, row, field) {
    const key = [table, row.id, field].join();
    const change = changes.get(key) ?? {table, id: row.id, field, values: {}};
    change.values[who] = valueOf(row, field);
    changes.set(key, change);
  }

  const leadsTo = (from, to, passed = []) =>
    from === to ||
    merges.some(
      ([id, home]) =>
        id === from &&
        !passed.includes(home) &&
        leadsTo(home, to, [...passed, from]),
    );

  // A row may come back with a word to the user, or with such a row, or from a
  // circle of merges.
  function mayBeBack(tables, row) {
    const announced = tables.conflicts
      .filter(conflict => conflict.field === 'deletedAt' || conflict.deletedAt)
      .map(conflict => conflict.rowId);
    const feedback = tables.sessions.find(({id}) => id === row.sessionId);
    return (
      [row.id, row.sessionId, row.readerId, feedback?.readerId].some(id =>
        announced.some(back => leadsTo(back, id)),
      ) || merges.some(([id, home]) => id === row.id && leadsTo(home, id))
    );
  }

  return {
    type() {
      typed.push(`text ${typed.length}`);
      return typed.at(-1);
    },

    hasPurged: () => purged.size > 0,

    // A deleted reader's overwritten text has to go with the reader.
    notePurge(before, after) {
      const stubs = keyBy(
        after.filter(row => row.state === 'stub'),
        'id',
      );
      Object.keys(stubs).forEach(id => purged.add(id));
      for (const {tableName, rowId, text} of before) {
        if (
          tableName === 'readers' &&
          stubs[rowId] &&
          !stubs[rowId].mergedInto
        ) {
          givenUp.add(text);
        }
      }
    },

    // Text may go only when a user replaces or deletes it with it in view.
    noteAction(who, before, after) {
      const remaining = shownTexts(after);
      for (const text of shownTexts(before)) {
        if (!remaining.has(text)) {
          givenUp.add(text);
        }
      }
      for (const [table, rows] of Object.entries(after)) {
        const earlier = keyBy(before[table], 'id');
        for (const row of table === 'conflicts' ? [] : rows) {
          // Two devices can make the same link.
          const old =
            earlier[row.id] ??
            (table === 'noteTags' ? {...row, deletedAt: 1} : row);
          Object.keys(row)
            .filter(field => !UNCOUNTED.includes(field))
            .filter(field => valueOf(row, field) !== valueOf(old, field))
            .forEach(field => noteChange(who, table, row, field));
          if (row.mergedInto) {
            merges.push([row.id, row.mergedInto]);
          }
        }
      }
    },

    // Typed texts that are neither in their place nor offered as overwritten.
    lostTexts(tables, conflicts) {
      const kept = shownTexts({...tables, conflicts: []});
      conflicts.forEach(conflict => kept.add(conflict.text));
      return typed.filter(text => !givenUp.has(text) && !kept.has(text));
    },

    // A field must end as some device left it, so a change that no other device
    // contested survives.
    lostChanges(tables) {
      const rows = mapValues(tables, list => keyBy(list, 'id'));
      return [...changes.values()].filter(({table, id, field, values}) => {
        const row = rows[table][id];
        const value = valueOf(row, field);
        // A deleted row follows a merge only once it is back.
        const isKept = Object.values(values).some(
          left =>
            leadsTo(left, value) || (row.deletedAt && leadsTo(value, left)),
        );
        const isBack =
          field === 'deletedAt' && !value && mayBeBack(tables, row);
        return !isKept && !isBack && !purged.has(id);
      });
    },
  };
}
