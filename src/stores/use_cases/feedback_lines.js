// What the writer does to a form's lines. Each is named by its key, since a
// picker may answer after the line has been replaced by an edit.
import uniqBy from 'lodash/uniqBy';
import {fileLines, isBlank} from '../../intake/lines';
import {
  tagNamesIn,
  typedTagsProblem,
  withoutLastName,
} from '../../intake/tag_names';
import {t} from '../../locales/i18n';
import {LIMITS} from '../../rules/limits';
import {nameKey} from '../../rules/text';
import {outlineOf} from '../../wording/outline';
import {
  bringBack,
  joinLines,
  mapSome,
  moveRun,
  pickedSections,
  runOf,
  shownOf,
  splitLine,
} from '../models/line_edits';
import Notices from '../Notices';

// Whether a feedback can have this many lines; if not, it says so.
export function holdsLines(count) {
  const limit = LIMITS.feedbackLines;
  if (count > limit) {
    Notices.showFailure(t('feedback.tooManyLines', {limit}));
  }
  return count <= limit;
}

// Return splits a line at the cursor. At either end it goes on to the blank line
// below, and makes one if there is none.
export function continueAfter(form, key, cursor = 0) {
  const line = form.lineOf(key);
  if (isBlank(line)) {
    return form.focus(key);
  }
  const head = line.summary.slice(0, cursor).trimEnd();
  const tail = head && line.summary.slice(cursor).trimStart();
  const below = form.neighbourOf(key, 1);
  if (tail || !below || !isBlank(below)) {
    if (!holdsLines(form.shown.length + 1)) {
      return;
    }
    form.update({lines: splitLine(form.lines, line, head, tail)});
  }
  form.focus(form.neighbourOf(key, 1).key);
}

export function joinWithAbove(form, key) {
  const above = form.neighbourOf(key, -1);
  form.undoably(t('feedback.line.joined'), () => {
    form.update({lines: joinLines(form.lines, above, form.lineOf(key))});
    form.activate(above.key);
  });
}

function putAside(form, lines, aside) {
  const chosen = new Set(lines);
  form.undoably(t('feedback.line.removed', {count: lines.length}), () => {
    form.activate(null);
    form.update({
      lines: mapSome(form.lines, line => chosen.has(line), {aside}),
    });
  });
}

export function removeLine(form, key) {
  const line = form.lineOf(key);
  if (isBlank(line)) {
    form.update({lines: form.lines.filter(other => other !== line)});
  } else {
    putAside(form, [line], 'removed');
  }
}

export const removeUnmarked = form => putAside(form, form.unmarked, 'untagged');

export const bringBackLine = (form, key) =>
  holdsLines(form.shown.length + 1) &&
  form.update({lines: bringBack(form.lines, form.lineOf(key))});

// A chip that is turned on answers the name being typed.
export function setTag(form, key, name, isOn) {
  const {tags, typed_tag: typed} = form.lineOf(key);
  const others = tags.filter(tag => nameKey(tag) !== nameKey(name));
  form.editLine(key, {
    tags: isOn ? [...others, name] : others,
    typed_tag: isOn ? withoutLastName(typed) : typed,
  });
}

// Closes the tag field that is in use, and takes what is typed in it.
export function finishTagging(form) {
  const line = form.is_tagging && form.lineOf(form.active_key);
  if (line?.typed_tag && !typedTagsProblem(line.typed_tag, form.known_tags)) {
    const typed = tagNamesIn(line.typed_tag, form.known_tags);
    form.editLine(line.key, {
      tags: uniqBy([...line.tags, ...typed], nameKey),
      typed_tag: '',
    });
  }
  form.update({is_tagging: false});
}

export function moveLines(form, key, count, sectionIds) {
  const first = form.lineOf(key);
  const lines = moveRun(form.lines, first, count, sectionIds);
  // Left behind, the feedback would claim that section was read without comment.
  const isLeft =
    form.sectionId !== null &&
    form.sectionId === first.sectionId &&
    !shownOf(lines).some(line => line.sectionId === form.sectionId);
  form.update({lines, ...(isLeft && {sectionId: sectionIds[0] ?? null})});
}

// The lines that have the feedback's section go along with it.
export const setSection = (form, sectionId) =>
  form.setDetails({
    sectionId,
    lines: mapSome(
      form.lines,
      line => runOf(line) === (form.sectionId ?? ''),
      pickedSections(sectionId ? [sectionId] : []),
    ),
  });

// "Ch 16" is another section in another draft, so pasted lines are filed again.
export const setDraft = (form, catalog, draftId) =>
  form.setDetails({
    draftId,
    new_draft: '',
    lines: fileLines(form.lines, outlineOf(catalog, draftId)),
  });

export const setReader = (form, readerId) =>
  form.setDetails({readerId, new_reader: null});

export function giveLine(form, key, id) {
  const isOwn = id === form.readerId && !form.new_reader;
  form.editLine(key, {reader: isOwn ? null : {id}});
}
