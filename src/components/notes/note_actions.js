import {sectionIdsOf} from '../../rules/note_fields';
import {
  removeNotes,
  setFlag,
  setPraise,
  setStatus,
} from '../../stores/use_cases/notes';
import {menuAction} from '../cells/menu_action';
import {
  askPriority,
  askReader,
  askSections,
  askTag,
  askUntag,
} from './note_prompts';

const flag = ids => menuAction('notes.flag', 'flag', () => setFlag(ids, true));

const unflag = ids =>
  menuAction('notes.unflag', 'flag', () => setFlag(ids, false));

const praise = ids =>
  menuAction('status.praise', 'praise', () => setPraise(ids, true));

const unpraise = ids =>
  menuAction('notes.unpraise', 'praise', () => setPraise(ids, false));

const decline = (ids, options) =>
  menuAction('status.declined', 'declined', () =>
    setStatus(ids, 'declined', options),
  );

const overrule = ids => decline(ids, {overrules: true});

const reopen = ids =>
  menuAction('notes.reopen', 'open', () => setStatus(ids, 'open'));

const remove = ids =>
  menuAction('action.delete', 'delete', () => removeNotes(ids));

const ACTIONS_IN_STATE = {
  open: [praise, decline],
  complete: [praise, overrule],
  declined: [praise, reopen],
  praise: [unpraise],
};

export function actionsForNote(note, selection) {
  const ids = [note.id];
  return [
    ...ACTIONS_IN_STATE[note.state].map(action => action(ids)),
    note.flagged ? unflag(ids) : flag(ids),
    menuAction('notes.setPriority', 'priority', () =>
      askPriority(ids, note.priority),
    ),
    menuAction('notes.addTag', 'tag', () => askTag(ids, note)),
    menuAction('notes.moveTo', 'section', () =>
      askSections(ids, sectionIdsOf(note)),
    ),
    menuAction('notes.select', 'select', () => selection.start(ids)),
    remove(ids),
  ];
}

// The most used come first; a bar shows those, and a menu the rest.
export const actionsForNotes = (ids, scope) => [
  menuAction('notes.tag', 'tag', () => askTag(ids, scope)),
  menuAction('notes.move', 'section', () => askSections(ids)),
  menuAction('priority.title', 'priority', () => askPriority(ids)),
  praise(ids),
  menuAction('notes.complete', 'complete', () => setStatus(ids, 'complete')),
  remove(ids),
  menuAction('notes.changeReader', 'reader', () => askReader(ids, scope)),
  menuAction('notes.removeTag', 'tag', () => askUntag(ids, scope)),
  ...[decline, reopen, flag, unflag, unpraise].map(action => action(ids)),
];
