import {NONE} from '../../rules/filters';
import {foldRuns} from '../../utils/fold_runs';
import {draftMark} from '../../wording/outline';

const isEmpty = ({total, declined, praise}) => total + declined + praise === 0;

// Sections fold together only within a project, and only if they read alike.
const runKindOf = group =>
  isEmpty(group)
    ? `${group.entry.projectId} ${group.isRead} ${draftMark(group.entry)}`
    : null;

// Lays out a list as `readNoteList` gives it. A row has a `type`, and the `number`
// of the notes above it. A note outside the window is just that number.
export function rowsOf({groups, groupBy, status, start, notes, ...details}) {
  const rows = [];
  let number = 0;
  const add = (type, id, fields) => rows.push({type, id, number, ...fields});

  function addNotes(count, groupId) {
    for (const end = number + count; number < end; number++) {
      const note = notes[number - start];
      if (!note) {
        rows.push(number);
      } else if (note.isPointer) {
        add('pointer', `${note.id} in ${groupId}`, {note});
      } else {
        add('note', note.id, {note});
      }
    }
  }

  const runs = foldRuns(groups, groupBy === 'section' ? runKindOf : () => null);
  for (const {items} of runs) {
    const [group] = items;
    const {id = NONE, num = 0} = group.entry ?? {};
    if (isEmpty(group)) {
      add('empty', id, {groups: items});
    } else {
      add('group', id, {group, fixes: details.fixes[num]});
    }
    group.feedbackNums.forEach((key, place) =>
      add('feedback', `feedback ${key}`, {
        feedback: details.feedback[num]?.[place],
      }),
    );
    const praise = !status || status === 'praise' ? group.praise : 0;
    addNotes(group.shown - praise, id);
    if (praise > 0) {
      add('keep', `keep ${id}`);
      addNotes(praise, id);
    }
  }
  return rows;
}
