import {menuAction} from '../cells/menu_action';
import {
  askPriority,
  askSection,
  askTag,
  remove,
  setFlag,
  setStatus,
} from './note_changes';

const deleteAction = ids => ({
  ...menuAction('action.delete', 'delete', () => remove(ids)),
  isDestructive: true,
});

export function actionsForNote(note, selection) {
  const ids = [note.id];
  return [
    menuAction(note.flagged ? 'notes.unflag' : 'notes.flag', 'flag', () =>
      setFlag(ids, !note.flagged),
    ),
    menuAction('notes.setPriority', 'priority', () =>
      askPriority(ids, note.priority),
    ),
    menuAction('notes.addTag', 'tag', () => askTag(ids, note)),
    menuAction('notes.moveTo', 'section', () =>
      askSection(ids, note.section?.id ?? null),
    ),
    menuAction('notes.select', 'select', () => selection.start(ids)),
    deleteAction(ids),
  ];
}

// The most used come first; a bar shows those, and a menu the rest.
export const actionsForNotes = (ids, scope) => [
  menuAction('notes.tag', 'tag', () => askTag(ids, scope)),
  menuAction('notes.move', 'section', () => askSection(ids)),
  menuAction('priority.title', 'priority', () => askPriority(ids)),
  menuAction('notes.complete', 'complete', () => setStatus(ids, 'complete')),
  deleteAction(ids),
  menuAction('notes.flag', 'flag', () => setFlag(ids, true)),
  menuAction('notes.unflag', 'flag', () => setFlag(ids, false)),
  menuAction('notes.reopen', 'open', () => setStatus(ids, 'open')),
];
