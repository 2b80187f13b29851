import {NONE} from '../../rules/filters';
import {foldRuns} from '../../utils/fold_runs';

const isEmpty = ({total, declined, praise}) => total + declined + praise === 0;

// Sections fold together only within a project, and only if read alike.
const runKindOf = group =>
  isEmpty(group) ? `${group.entry.projectId} ${group.isRead}` : null;

// Lays out a list as `readNoteList` gives it. A row is a note, or has a `type`.
// A note outside the window is just its number in the whole list, from 1.
export function rowsOf({groups, groupBy, status, start, notes}) {
  const rows = [];
  let number = 0;
  function addNotes(count) {
    for (let left = count; left > 0; left--) {
      rows.push(notes[number++ - start] ?? number);
    }
  }

  const runs = foldRuns(groups, groupBy === 'section' ? runKindOf : () => null);
  for (const {items} of runs) {
    const [group] = items;
    const id = group.entry?.id ?? NONE;
    rows.push(
      isEmpty(group)
        ? {type: 'empty', id, groups: items}
        : {type: 'group', id, group},
    );
    for (const feedback of group.feedback) {
      rows.push({type: 'feedback', id: feedback.id, feedback});
    }
    const praise = !status || status === 'praise' ? group.praise : 0;
    addNotes(group.shown - praise);
    if (praise > 0) {
      rows.push({type: 'keep', id: `keep ${id}`});
      addNotes(praise);
    }
  }
  return rows;
}
