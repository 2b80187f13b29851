import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import pick from 'lodash/pick';
import {FEEDBACK_FIELDS} from '../../db/feedback';
import {newLine} from '../../intake/lines';
import {NOTE_FIELDS, TYPED_NOTE_FIELDS} from '../../rules/note_fields';

const LINE_FIELDS = [...Object.keys(NOTE_FIELDS), 'tags'];

const changedIn = (values, before, fields) =>
  fields.filter(field => !isEqual(values[field], before[field]));

// `now`, with the fields that the user changed since `before` laid over it. The
// original keeps those as the user last saw them.
function overlay(values, before, now, fields) {
  const changed = changedIn(values, before, fields);
  return {
    values: {...values, ...pick(now, fields), ...pick(values, changed)},
    original: {...now, ...pick(before, changed)},
  };
}

// Text that was saved after the line was left is the later word. The line's own
// is then set aside, where it can be brought back.
function resumeLine(line, before, now) {
  const outdated = changedIn(
    now,
    before,
    changedIn(line, before, TYPED_NOTE_FIELDS),
  ).filter(field => line[field] !== now[field]);
  const {values, original} = overlay(
    {...line, ...pick(before, outdated)},
    before,
    now,
    LINE_FIELDS,
  );
  const earlier = newLine({
    ...pick(line, [...TYPED_NOTE_FIELDS, 'sectionId', 'alsoIn']),
    aside: 'earlier',
  });
  return {lines: outdated.length > 0 ? [values, earlier] : [values], original};
}

// Lays a form that was left unsaved over its feedback as that now stands. If the
// feedback is gone, the whole form becomes a new one.
export function resumeFeedback(kept, now) {
  const asNew = line => ({...line, noteId: null, joined: []});
  if (!now) {
    return {
      ...kept,
      original: null,
      was_deleted: true,
      lines: kept.lines.map(asNew),
    };
  }
  const before = keyBy(kept.original.lines, 'noteId');
  const current = keyBy(now.lines, 'noteId');
  const lines = kept.lines.flatMap(line => {
    const {noteId} = line;
    if (current[noteId]) {
      const resumed = resumeLine(line, before[noteId], current[noteId]);
      current[noteId] = resumed.original;
      return resumed.lines;
    }
    // Its note was deleted or moved, so only words typed here are left to keep.
    return !noteId ||
      changedIn(line, before[noteId], TYPED_NOTE_FIELDS).length > 0
      ? asNew(line)
      : [];
  });
  const {values, original} = overlay(kept, kept.original, now, FEEDBACK_FIELDS);
  return {
    ...values,
    lines: [...lines, ...now.lines.filter(line => !before[line.noteId])],
    original: {...original, lines: Object.values(current)},
  };
}
