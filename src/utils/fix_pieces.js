import {LIMITS} from '../rules/limits';
import {textLength} from '../rules/text';

// A row holds a fix of up to 1,000 characters, but merged tags keep all their
// texts, so a tag's fix is in pieces, one to a row. A piece that ends in white
// space runs on into the next; any other is a text of its own.
const runsOn = piece => /\s$/.test(piece);

export function joinFix(pieces) {
  const texts = [''];
  for (const piece of pieces) {
    texts[texts.length - 1] += piece;
    if (piece !== '' && !runsOn(piece)) {
      texts.push('');
    }
  }
  return [...new Set(texts.map(text => text.trim()))]
    .filter(Boolean)
    .join('\n\n');
}

// Cuts after white space, unless a whole piece has none.
export function splitFix(text) {
  const pieces = [];
  let rest = Array.from(text);
  while (rest.length > LIMITS.tagFix) {
    const space = rest.slice(0, LIMITS.tagFix + 1).findLastIndex(runsOn);
    const end = space > 0 ? space + 1 : LIMITS.tagFix;
    pieces.push(rest.slice(0, end).join(''));
    rest = rest.slice(end);
  }
  return [...pieces, rest.join('')];
}

// A fix that merging made longer than the limit has room to be edited.
export const fixLimit = stored =>
  LIMITS.tagFix * Math.max(1, Math.ceil(textLength(stored) / LIMITS.tagFix));
