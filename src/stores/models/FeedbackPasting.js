import countBy from 'lodash/countBy';
import {
  findInsertion,
  hasLineBreak,
  isEditOf,
  isPaste,
} from '../../intake/paste/edit';
import {hasTooManyRows} from '../../intake/paste/read_paste';
import {t} from '../../locales/i18n';
import {LIMITS} from '../../rules/limits';
import {textLength} from '../../rules/text';
import {pastedLines} from '../../intake/pasted_lines';
import Notices from '../Notices';
import {FeedbackLines, refuse, refuseLines} from './FeedbackLines';

const LONGEST_PHRASE = 80;
const MOST_SENDERS = 30;

const lettersOf = text => text.replace(/[^\p{L}\p{N}]+/gu, '');

export const withSource = (sourceText, added) =>
  [sourceText, added].filter(Boolean).join('\n\n');

function countLines(lines) {
  const {shown = 0, aside = 0} = countBy(lines, line =>
    line.aside ? 'aside' : 'shown',
  );
  return {shown, aside};
}

export function describeAdded(lines) {
  const {shown, aside} = countLines(lines);
  return [
    shown > 0 && t('feedback.paste.added', {count: shown}),
    aside > 0 && t('feedback.paste.aside', {count: aside}),
  ]
    .filter(Boolean)
    .join(', ');
}

const holdsText = text =>
  textLength(text) <= LIMITS.sourceText ||
  refuse('feedback.tooMuchText', LIMITS.sourceText);

// Whether a feedback that has `shown` lines can take these; if not, it says why.
export function canTake({lines, sourceText}, shown = 0) {
  const added = countLines(lines);
  return (
    holdsText(sourceText) &&
    (Math.max(shown + added.shown, added.aside) <= LIMITS.feedbackLines ||
      refuseLines())
  );
}

// Typing and pasting in the feedback form. A phone reports a paste only as a
// change of text, so every change comes through `typeSummary`.
export const FeedbackPasting = FeedbackLines.named('FeedbackPasting')
  .props({
    sourceText: '',
    // Who signed the first pasted message, to offer as the reader.
    signed_by: '',
  })
  .actions(self => {
    // `{key, text, lastKey}`: what a line's field held at the last paste. React
    // Native drops our replacement if a native edit came first, and the next
    // change then brings all that text again.
    let replaced = null;
    let textBeforeCut = '';

    // Text that is moved from line to line is no new original.
    function isFromHere(pasted) {
      const letters = lettersOf(pasted);
      return [
        self.sourceText,
        textBeforeCut,
        ...self.lines.map(line => line.summary),
      ].some(text => letters !== '' && lettersOf(text).includes(letters));
    }

    // What was typed after the paste belongs at the end of what it brought.
    function catchUp(text, sections) {
      const {inserted} = findInsertion(replaced.text, text);
      const last = self.lines.find(line => line.key === replaced.lastKey);
      replaced = {...replaced, text};
      if (last && inserted.trim() !== '') {
        change(last, last.summary + inserted, sections);
      }
    }

    function change(line, text, sections) {
      const insertion = findInsertion(line.summary, text);
      const {head, inserted, tail} = insertion;
      const isCut = head.length + tail.length < line.summary.length;
      textBeforeCut = isCut ? line.summary : textBeforeCut;
      if (!isPaste(insertion)) {
        const isBlankRun =
          inserted.length > LONGEST_PHRASE && inserted.trim() === '';
        line.update({summary: isBlankRun ? `${head} ${tail}` : text});
        return null;
      }
      // Beside a line's own words, a paste makes lines of its own.
      const isBeside = !isCut && line.summary.trim() !== '';
      return paste(line, isBeside ? inserted : text, sections, {
        pasted: inserted,
        fieldText: text,
        side: isBeside && (head.trim() === '' ? 'above' : 'below'),
      });
    }

    function paste(
      line,
      text,
      sections,
      {pasted = text, fieldText, side, takesAll},
    ) {
      if (!holdsText(pasted)) {
        return null;
      }
      if (hasTooManyRows(text)) {
        refuseLines();
        return null;
      }
      const options = {sections, sectionId: line.sectionId};
      const {lines, senders, author} = pastedLines(text, options);
      if (senders.length > 1 && !takesAll) {
        if (senders.length > MOST_SENDERS) {
          refuse('feedback.tooManySenders', MOST_SENDERS);
          return null;
        }
        return {text, options, senders};
      }
      // This may be dictation or a keyboard's correction, so it keeps the space
      // that the next word needs.
      const isPlain =
        !side &&
        lines.length === 1 &&
        !lines[0].aside &&
        lines[0].summary === text.trim();
      const isPhrase = isPlain && pasted.length <= LONGEST_PHRASE;
      const sourceText =
        isPhrase || isFromHere(pasted)
          ? self.sourceText
          : withSource(self.sourceText, pasted);
      if (!canTake({lines, sourceText}, self.shown.length - (side ? 0 : 1))) {
        return null;
      }
      Notices.clearFailure();
      if (isPhrase) {
        place(line, [
          {
            ...lines[0],
            hinted_id: null,
            summary: hasLineBreak(text) ? text.trim() : text,
          },
        ]);
        return null;
      }
      self.undoably(
        describeAdded(lines),
        () => {
          const lastKey = place(line, lines, side)?.key;
          replaced =
            fieldText && !isPlain
              ? {key: line.key, text: fieldText, lastKey}
              : null;
          self.sourceText = sourceText;
          self.signed_by ||= author;
        },
        self.forgetPaste,
      );
      if (side || lines.length > 1) {
        self.activate(null);
      }
      return null;
    }

    // Without a `side`, the first point fills `line`. Returns the last point.
    function place(line, lines, side) {
      const index = self.lines.indexOf(line);
      const first = side ? -1 : lines.findIndex(added => !added.aside);
      const start = index + Number(side === 'below');
      if (first === -1) {
        self.lines.splice(start, 0, ...lines);
      } else {
        const {comment, location, ...point} = lines[first];
        line.update({
          ...point,
          comment: [line.comment, comment].filter(Boolean).join('\n'),
          location: line.location || location,
        });
        self.lines.splice(index, 0, ...lines.slice(0, first));
        self.lines.splice(index + first + 1, 0, ...lines.slice(first + 1));
      }
      return self.lines
        .slice(start, start + lines.length)
        .findLast(added => !added.aside);
    }

    return {
      // A chat of several senders is not put in, but returned, to ask whose to take.
      typeSummary(line, text, sections) {
        if (
          replaced?.key === line.key &&
          isEditOf(replaced.text, line.summary, text)
        ) {
          catchUp(text, sections);
          return null;
        }
        replaced = null;
        if (!line.is_active) {
          self.activate(line);
        }
        return change(line, text, sections);
      },
      pasteText(text, sections) {
        const last = self.shown.at(-1);
        paste(last, text, sections, {
          side: !last.is_blank && 'below',
          takesAll: true,
        });
      },
      // After an Undo or a new focus, the same text again is a paste of its own.
      forgetPaste() {
        replaced = null;
      },
      clearSource() {
        self.undoably(
          t('feedback.sourceCleared'),
          () => (self.sourceText = ''),
        );
      },
    };
  });
