import {LIMITS} from '../../rules/limits';
import {codedError} from '../../utils/errors';
import {trackAnchors} from './anchors';
import {formatHandlers} from './formats';
import {withText} from './runs';
import {attribute} from './xml';

const NOTE_KINDS = ['footnote', 'endnote'];

// A footnote's comments belong where the text refers to it.
async function readNotes(parse, parts, comments, references) {
  const found = [];
  for (const kind of NOTE_KINDS) {
    let paragraph;
    const {anchors, open, addText} = trackAnchors(comments, () => paragraph);
    open[kind] = attributes =>
      (paragraph = references.get(kind + attribute(attributes, 'id')));
    const close = {p: () => addText(' ')};
    await parse(parts[`${kind}s`], withText({open, close}, {onText: addText}));
    found.push(...anchors);
  }
  return found;
}

// Walks through the document, and calls `onParagraph({index, text, format,
// numbering})` for each paragraph with words or a number. Gives `{anchors,
// hasChanges}`.
export async function readBody(
  parse,
  parts,
  {comments, withStyle, count, onParagraph},
) {
  const references = new Map();
  // A text box puts paragraphs inside a paragraph.
  const nested = [];
  let index = 0;
  let hasChanges = false;
  const tracker = trackAnchors(comments, () => index);
  const current = () => nested.at(-1);

  function onText(text) {
    tracker.addText(text);
    const paragraph = current();
    if (paragraph && paragraph.text.length <= LIMITS.sourceText) {
      paragraph.hasWords ||= text.trim() !== '';
      paragraph.text += text;
    }
  }

  function onChange(isRemoval) {
    hasChanges = true;
    if (isRemoval && current()) {
      current().hasRemoval = true;
    }
  }

  function endParagraph() {
    const {text, own, hasWords, hasRemoval} = nested.pop();
    const format = withStyle(own);
    tracker.addText('\n');
    // A paragraph that a tracked change deletes takes no number.
    const numbering = hasWords || !hasRemoval ? count(format) : '';
    if (hasWords || numbering) {
      onParagraph({index, text: text.trim(), format, numbering});
      index += 1;
    }
  }

  const open = {
    ...tracker.open,
    // Formatting that starts after the first word is emphasis within the line.
    ...formatHandlers(() => !current()?.hasWords && current()?.own),
    p: () => nested.push({text: '', own: {}}),
  };
  for (const kind of NOTE_KINDS) {
    open[`${kind}Reference`] = attributes =>
      references.set(kind + attribute(attributes, 'id'), index);
  }
  const root = await parse(
    parts.document,
    withText(
      {open, close: {p: endParagraph}},
      {onText, onRemoved: tracker.addRemoved, onChange},
    ),
  );
  // A spreadsheet or a slide show is packed the same way.
  if (root !== 'document') {
    throw codedError('word_other');
  }
  const inNotes = await readNotes(parse, parts, comments, references);
  return {anchors: new Map([...inNotes, ...tracker.anchors]), hasChanges};
}
