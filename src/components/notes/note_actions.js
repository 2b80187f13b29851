import {fixedText} from '../../locales/fixed_text';
import {
  askPriority,
  askSection,
  askTag,
  remove,
  setFlag,
  setStatus,
} from './note_changes';

const action = (title, icon, onPress) => ({
  title: fixedText(title),
  icon,
  onPress,
});

const deleteAction = ids => ({
  ...action('action.delete', 'delete', () => remove(ids)),
  isDestructive: true,
});

export function actionsForNote(note, selection) {
  const ids = [note.id];
  return [
    action(note.flagged ? 'notes.unflag' : 'notes.flag', 'flag', () =>
      setFlag(ids, !note.flagged),
    ),
    action('notes.setPriority', 'priority', () =>
      askPriority(ids, note.priority),
    ),
    action('notes.addTag', 'tag', () => askTag(ids, note)),
    action('notes.moveTo', 'section', () =>
      askSection(ids, note.section?.id ?? null),
    ),
    action('notes.select', 'select', () => selection.start(ids)),
    deleteAction(ids),
  ];
}

// The most used come first; a bar shows those, and a menu the rest.
export const actionsForNotes = (ids, scope) => [
  action('notes.tag', 'tag', () => askTag(ids, scope)),
  action('notes.move', 'section', () => askSection(ids)),
  action('priority.title', 'priority', () => askPriority(ids)),
  action('notes.complete', 'complete', () => setStatus(ids, 'complete')),
  deleteAction(ids),
  action('notes.flag', 'flag', () => setFlag(ids, true)),
  action('notes.unflag', 'flag', () => setFlag(ids, false)),
  action('notes.reopen', 'open', () => setStatus(ids, 'open')),
];
