// Typing and pasting in the feedback form. A phone reports a paste only as a
// change of text, so every change comes through `typeSummary`.
import countBy from 'lodash/countBy';
import {linesOf} from '../../intake/lines';
import {
  findInsertion,
  hasLineBreak,
  isEditOf,
  isPaste,
} from '../../intake/paste/edit';
import {hasTooManyRows, pasteRemarks} from '../../intake/paste/read_paste';
import {pastedSheets} from '../../intake/table/read_table';
import {t} from '../../locales/i18n';
import {LIMITS} from '../../rules/limits';
import {textLength} from '../../rules/text';
import {outlineOf} from '../../wording/outline';
import {insertAt} from '../models/line_edits';
import Notices from '../Notices';
import {holdsLines} from './feedback_lines';

const LONGEST_PHRASE = 80;

const lettersOf = text => text.replace(/[^\p{L}\p{N}]+/gu, '');

const namesOf = entries => entries.map(entry => entry.name);

export const withSource = (sourceText, added) =>
  [sourceText, added].filter(Boolean).join('\n\n');

const countLines = lines => ({
  shown: 0,
  aside: 0,
  ...countBy(lines, line => (line.aside ? 'aside' : 'shown')),
});

export function describeAdded(lines) {
  const {shown, aside} = countLines(lines);
  return [
    shown > 0 && t('feedback.paste.added', {count: shown}),
    aside > 0 && t('feedback.paste.aside', {count: aside}),
  ]
    .filter(Boolean)
    .join(', ');
}

function holdsText(text) {
  const limit = LIMITS.sourceText;
  const isHeld = text.length <= limit || textLength(text) <= limit;
  if (!isHeld) {
    Notices.showFailure(t('feedback.tooMuchText', {limit}));
  }
  return isHeld;
}

// What `pasteRemarks` finds, by the names of the form's draft. Null after saying
// that the text is too long.
export function readText(form, catalog, text, options) {
  return holdsText(text) && (!hasTooManyRows(text) || holdsLines(Infinity))
    ? pasteRemarks(text, {
        sections: outlineOf(catalog, form.draftId),
        readers: namesOf(catalog.reader),
        tags: namesOf(catalog.tag),
        ...options,
      })
    : null;
}

export const asksWhose = ({speakers, mayBeCharacters}) =>
  speakers.length > (mayBeCharacters ? 0 : 1);

// One that is past a table's limits is refused when it is asked about.
function looksLikeTable(text) {
  try {
    return pastedSheets(text) !== null;
  } catch {
    return true;
  }
}

// Text that is moved from line to line is no new original.
function isFromHere(form, pasted) {
  const letters = lettersOf(pasted);
  return [
    form.sourceText,
    form.cut_text,
    ...form.lines.map(line => line.summary),
  ].some(text => letters !== '' && lettersOf(text).includes(letters));
}

// With a `side`, the paste makes lines of its own beside the line's words.
function paste(form, catalog, line, {fieldText, pasted, side}) {
  const text = side ? pasted : fieldText;
  const isTable = looksLikeTable(pasted);
  const read = !isTable && readText(form, catalog, text);
  if (isTable || (read && asksWhose(read))) {
    return form.update({pending_paste: pasted});
  }
  if (!read) {
    return;
  }
  const added = linesOf(read.remarks, outlineOf(catalog, form.draftId), line);
  // This may be dictation or a keyboard's correction, so it keeps the space
  // that the next word needs.
  const isPlain =
    !side &&
    added.length === 1 &&
    !added[0].aside &&
    added[0].summary === text.trim();
  if (isPlain && pasted.length <= LONGEST_PHRASE) {
    const summary = hasLineBreak(text) ? text.trim() : text;
    Notices.clearFailure();
    return form.update({
      lines: insertAt(form.lines, line, [{...added[0], summary}]),
    });
  }
  const sourceText = isFromHere(form, pasted)
    ? form.sourceText
    : withSource(form.sourceText, pasted);
  const {shown, aside} = countLines(added);
  const count = form.shown.length + shown - (side ? 0 : 1);
  if (holdsText(sourceText) && holdsLines(Math.max(count, aside))) {
    const last = added.findLast(point => !point.aside);
    const lastKey = !side && shown === 1 ? line.key : last?.key;
    form.undoably(describeAdded(added), () =>
      form.update({
        lines: insertAt(form.lines, line, added, side),
        sourceText,
        signed_by: form.signed_by || read.signedBy,
        last_paste: isPlain ? null : {key: line.key, fieldText, lastKey},
        ...((side || added.length > 1) && {active_key: null}),
      }),
    );
  }
}

function change(form, catalog, line, text) {
  const insertion = findInsertion(line.summary, text);
  const {head, inserted, tail} = insertion;
  const isCut = head.length + tail.length < line.summary.length;
  if (isCut) {
    form.update({cut_text: line.summary});
  }
  if (isPaste(insertion)) {
    const isBeside = !isCut && line.summary.trim() !== '';
    paste(form, catalog, line, {
      fieldText: text,
      pasted: inserted,
      side: isBeside && (head.trim() === '' ? 'above' : 'below'),
    });
  } else {
    const isBlankRun =
      inserted.length > LONGEST_PHRASE && inserted.trim() === '';
    form.editLine(line.key, {summary: isBlankRun ? `${head} ${tail}` : text});
  }
}

// React Native drops the text that we put in place of a paste if a native edit
// came first, and the next change then brings the whole paste again. What was
// typed after it belongs at the end of its last point.
export function typeSummary(form, catalog, key, text) {
  const line = form.lineOf(key);
  const {last_paste: earlier} = form;
  if (earlier?.key === key && isEditOf(earlier.fieldText, line.summary, text)) {
    const {inserted} = findInsertion(earlier.fieldText, text);
    const last = form.lineOf(earlier.lastKey);
    form.update({last_paste: {...earlier, fieldText: text}});
    if (last && inserted.trim() !== '') {
      change(form, catalog, last, last.summary + inserted);
    }
  } else {
    form.update({last_paste: null});
    form.activate(key);
    change(form, catalog, line, text);
  }
}
