import {hasWords} from './lines';
import {markerReader, stripMarkers} from './markers';

// Stops, then closing quotes or brackets, then spaces.
const ENDING = /([.!?…؟۔।。！？｡]+)(["'”’»)\]*_」』）]*)(\s*)/g;
const NEEDS_NO_SPACE = /[。！？｡]/;
const QUOTE_OR_ASIDE =
  /\B"[^"]{1,200}"|“[^“”]{1,200}”|«[^«»]{1,200}»|「[^「」]{1,200}」|\([^()]{1,200}\)/g;

const LONGEST_ABBREVIATION = 8;
const NEVER_ENDS =
  /(?:^|[^\w'’])(?:mrs?|ms|mx|dr|prof|st|mt|rev|capt|lt|sgt|col|e\.g|i\.e|eg|ie|cf|vs|viz|et|p\.s)$/i;
const INITIAL = /(?:^|[\s.("“])(?!I)\p{Lu}$/u;
const FIRST_ITEM = /: 1$/;
const ENDS_ONLY_BEFORE_CAPITAL =
  /(?:^|[^\w'’])(?:[a-z]|etc|al|jr|sr|no|pp|pg|ch|chap|chs|pt|sec|sect|para|vol|figs?|eqs?|eqn|tab|ref|approx|esp|incl|resp)$/i;

export const startsWithCapital = text =>
  /^["'“‘«([*_¿¡]{0,3}\p{Lu}/u.test(text);

// Stops inside a short quotation or aside end nothing, bar the last one.
const hideInnerStops = text =>
  text.replace(QUOTE_OR_ASIDE, span =>
    span.replace(ENDING, (ending, _stops, _closers, _spaces, index) =>
      index + ending.length < span.length ? ','.repeat(ending.length) : ending,
    ),
  );

function isSentenceEnd(text, match) {
  const [ending, stops, closers, spaces] = match;
  const end = match.index + ending.length;
  if (NEEDS_NO_SPACE.test(stops)) {
    return true;
  }
  if (!spaces && end < text.length) {
    return false;
  }
  const next = text.slice(end, end + LONGEST_ABBREVIATION);
  if (stops !== '.' || closers) {
    // '"Why?" she asks' and 'well... maybe' go on.
    const mayGoOn = closers || /[.…]$/.test(stops);
    return !(mayGoOn && /^\p{Ll}/u.test(stripMarkers(next)));
  }
  const word = text.slice(
    Math.max(0, match.index - LONGEST_ABBREVIATION),
    match.index,
  );
  if ([NEVER_ENDS, INITIAL, FIRST_ITEM].some(pattern => pattern.test(word))) {
    return false;
  }
  return (
    !ENDS_ONLY_BEFORE_CAPITAL.test(word) || !next || startsWithCapital(next)
  );
}

// The offset after each sentence and the spaces that follow it.
export const findSentenceEnds = text =>
  Array.from(hideInnerStops(text).matchAll(ENDING))
    .filter(match => isSentenceEnd(text, match))
    .map(match => match.index + match[0].length);

export const endsWithStop = text =>
  /[.!?…؟。！？]["'”’»)*_]{0,3}$/.test(text.slice(-4));

export const isQuestion = text => /[?？؟][)*_]{0,3}$/.test(text.slice(-4));

export const endsMidSentence = text =>
  !findSentenceEnds(text).includes(text.length);

// Each sentence as `{text, isItem, asks}`, with the spaces after it and without
// the list marker before it. `itemNumber` is the paragraph's own, if any.
export function splitSentences(text, itemNumber) {
  const readMarker = markerReader(itemNumber);
  const sentences = [];
  let start = 0;
  for (const end of [...findSentenceEnds(text), text.length]) {
    const piece = text.slice(start, end);
    const last = sentences.at(-1);
    const isLoneMarker = stripMarkers(piece) === '' && end < text.length;
    if (isLoneMarker && piece.length < LONGEST_ABBREVIATION && !last?.asks) {
      // A "2." goes with the words after it, unless it answers a question.
      continue;
    }
    if (last && !hasWords(stripMarkers(piece))) {
      // A smiley, or a closing "7.", belongs to the sentence before it.
      last.text += piece;
    } else {
      const unmarked = readMarker(piece).content;
      const content = last ? unmarked : piece;
      const asks = isQuestion(piece.trimEnd());
      sentences.push({text: content, isItem: content !== piece, asks});
    }
    start = end;
  }
  return sentences;
}
