import isEqual from 'lodash/isEqual';
import keyBy from 'lodash/keyBy';
import pick from 'lodash/pick';

const LINE_TEXT = ['summary', 'comment', 'location'];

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
    changedIn(line, before, LINE_TEXT),
  ).filter(field => line[field] !== now[field]);
  const {values, original} = overlay(
    {...line, ...pick(before, outdated)},
    before,
    now,
    Object.keys(now),
  );
  const earlier = {
    ...pick(line, [...LINE_TEXT, 'sectionId']),
    aside: 'earlier',
  };
  return {lines: outdated.length > 0 ? [values, earlier] : [values], original};
}

// Lays a form that was left unsaved over its feedback as that now stands. If the
// feedback is gone, the whole form becomes a new one.
export function resumeFeedback(kept, now, fields) {
  const asNew = line => ({...line, noteId: null});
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
    return !noteId || changedIn(line, before[noteId], LINE_TEXT).length > 0
      ? asNew(line)
      : [];
  });
  const {values, original} = overlay(kept, kept.original, now, fields);
  return {
    ...values,
    lines: [...lines, ...now.lines.filter(line => !before[line.noteId])],
    original: {...original, lines: Object.values(current)},
  };
}
