import isEqual from 'lodash/isEqual';
import {FIELD_GROUPS, valueOf} from '../../src/rules/history';
import {TYPED_FIELDS} from '../../src/rules/tables';
import {indexOf, placesOf, shownRows} from './history_recount';

// What users did, learnt only from each device's rows before and after, and
// what must therefore hold in the end by the rules in docs/architecture.md.

// The backend may lower a time, so only whether there is one counts.
const valuesOf = (table, row, group) =>
  group.map(field =>
    ['deletedAt', 'mergedAt'].includes(field)
      ? Boolean(row[field])
      : valueOf(table, row, field),
  );

function shownTexts(tables) {
  const shown = shownRows(tables, {withMerged: true});
  const typed = Object.entries(TYPED_FIELDS).flatMap(([table, fields]) =>
    shown[table].flatMap(row => fields.map(field => row[field])),
  );
  const names = shown.sections.flatMap(row =>
    Object.values(row.earlierNames ?? {}),
  );
  return new Set([...typed, ...names, ...shown.conflicts.map(row => row.text)]);
}

// Each of these notes that names a row that is dead, as "note row".
function danglingIn(tables, notes = tables.notes) {
  const rows = indexOf(tables);
  return notes.flatMap(note =>
    Object.values(placesOf(rows, tables, note))
      .flat()
      .filter(row => row.deletedAt)
      .map(row => `${note.id} ${row.id}`),
  );
}

// The backend lowers the times of the devices in `wrongClocks`, often to one.
export function createLedger(wrongClocks) {
  const typed = [];
  const givenUp = new Set();
  const seenDangling = new Set();
  const merges = [];
  const purged = new Set();
  const deletedAtOnce = {};
  // For each group of fields of each row, the last values that each device gave it.
  const changes = new Map();

  function noteChanges(who, table, row, old) {
    // Each earlier name is checked as a typed text.
    const groups = FIELD_GROUPS[table].filter(
      ([field]) => field !== 'earlierNames',
    );
    for (const group of groups) {
      const values = valuesOf(table, row, group);
      if (!isEqual(values, valuesOf(table, old, group))) {
        const key = [table, row.id, group].join();
        const change = changes.get(key) ?? {table, id: row.id, group, by: {}};
        change.by[who] = values;
        changes.set(key, change);
      }
    }
  }

  const leadsTo = (from, to, passed = []) =>
    merges.some(
      ([id, home]) =>
        id === from &&
        !passed.includes(home) &&
        (home === to || leadsTo(home, to, [...passed, home])),
    );

  // The backend erases old news, so this is told of all that any device held.
  const announced = new Set();

  // Work brings back a row with a notice, and what was deleted along with it.
  const mayBeBack = id =>
    Object.values(deletedAtOnce).some(
      ids => ids.includes(id) && ids.some(one => announced.has(one)),
    );

  return {
    type() {
      typed.push(`text ${typed.length}`);
      return typed.at(-1);
    },

    hasPurged: () => purged.size > 0,

    noteNews: rows => rows.forEach(news => announced.add(news.rowId)),

    // A row's overwritten text goes with the row.
    notePurge(before, after) {
      after
        .filter(row => row.state === 'stub')
        .forEach(({id}) => purged.add(id));
      before
        .filter(({rowId}) => purged.has(rowId))
        .forEach(({text}) => givenUp.add(text));
    },

    // Text, or a note's place, may go only when a user has it at hand.
    noteAction(who, before, after) {
      const remaining = shownTexts(after);
      for (const text of shownTexts(before)) {
        if (!remaining.has(text)) {
          givenUp.add(text);
        }
      }
      const dangled = danglingIn(before);
      danglingIn(after)
        .filter(pair => !dangled.includes(pair))
        .forEach(pair => seenDangling.add(pair));

      const earlier = indexOf(before);
      for (const [table, rows] of Object.entries(after)) {
        for (const row of table === 'conflicts' ? [] : rows) {
          // Two devices can make the same link.
          const old =
            earlier[row.id] ??
            (table === 'noteTags' ? {...row, deletedAt: 1} : row);
          noteChanges(who, table, row, old);
          if (row.deletedAt && !old.deletedAt) {
            const time = wrongClocks[who] ? 'lowered' : row.deletedAt;
            (deletedAtOnce[time] ??= []).push(row.id);
          }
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

    // Notes whose feedback, reader, draft, section or tag went with nobody seeing.
    // A row that was merged into a place is that place, even after a purge.
    lostPlaces: tables =>
      danglingIn(tables, shownRows(tables).notes).filter(pair => {
        const [note, place] = pair.split(' ');
        const homes = merges
          .map(([, id]) => id)
          .filter(id => leadsTo(place, id));
        return ![place, ...homes].some(id => seenDangling.has(`${note} ${id}`));
      }),

    // A field must end as some device left it, so a change that no other device
    // contested survives.
    lostChanges(tables) {
      const rows = indexOf(tables);
      return [...changes.values()].filter(({table, id, group, by}) => {
        const values = valuesOf(table, rows[id], group);
        const isKept = Object.values(by).some(left => isEqual(left, values));
        const isBack = group[0] === 'deletedAt' && !values[0] && mayBeBack(id);
        const hasYielded = group[0] === 'mergedInto' && leadsTo(id, id);
        // Joining namesakes is a change too, and the later by its clock wins.
        const isJoinedAgain =
          group[0] === 'mergedInto' &&
          wrongClocks.some(Boolean) &&
          tables.conflicts.some(
            news =>
              news.rowId === id && news.text === values[0] && !news.deletedAt,
          );
        return !(
          isKept ||
          isBack ||
          hasYielded ||
          isJoinedAgain ||
          purged.has(id)
        );
      });
    },
  };
}
