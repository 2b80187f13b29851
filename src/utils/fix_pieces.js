import {LIMITS} from '../rules/limits';
import {textLength} from '../rules/text';

// A row holds a fix of up to 1,000 characters, but merged tags keep all their
// texts, so a tag's fix is in pieces, one to a row. A blank line parts them,
// unless a piece ends in a word joiner and so runs on into the next.
const BREAK = '\n\n';
const RUNS_ON = '\u2060';

export function joinFix(pieces) {
  const texts = [''];
  for (const piece of pieces.filter(Boolean)) {
    if (piece.endsWith(RUNS_ON)) {
      texts.push(texts.pop() + piece.slice(0, -1));
    } else {
      texts.push(texts.pop() + piece, '');
    }
  }
  return [...new Set(texts)].filter(Boolean).join(BREAK);
}

// Cuts between paragraphs where it can.
export function splitFix(text) {
  const letters = Array.from(text);
  if (letters.length <= LIMITS.tagFix) {
    return [text];
  }
  const first = count => letters.slice(0, count).join('');
  const end = first(LIMITS.tagFix + BREAK.length).lastIndexOf(BREAK);
  if (end > 0) {
    return [text.slice(0, end), ...splitFix(text.slice(end + BREAK.length))];
  }
  const head = first(LIMITS.tagFix - RUNS_ON.length);
  return [head + RUNS_ON, ...splitFix(text.slice(head.length))];
}

// A fix that merging made longer than the limit has room to be edited.
export const fixLimit = stored =>
  LIMITS.tagFix * Math.max(1, Math.ceil(textLength(stored) / LIMITS.tagFix));
