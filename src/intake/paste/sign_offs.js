import {endsWithStop, isQuestion, startsWithCapital} from './sentences';
import {
  NAME,
  POSTSCRIPT,
  countSignature,
  isEnd,
  isItem,
  isName,
} from './signatures';
import {wordSet, wordsOf} from './vocabulary';

const LONGEST_CLOSING = 50;

const CLOSING = wordSet(`
  regards wishes cheers thanks thank thx sincerely yours warmly hugs xx xxx xo
  xoxo bye ciao cordialement amitiés bises grüße gruß grüßen saludos abrazo
  groeten saluti`);
// Without a comma or a name, these may be a note: "Love", "The best".
const MAYBE_CLOSING = wordSet('best love soon care luck');
const AROUND_CLOSING = wordSet(`
  all my the very with kind kindest warm warmest many much lots of you again and
  so take talk speak see good faithfully truly x liebe viele mit freundlichen un`);

const PARTING =
  /^(?:hope (?:this|that|it) helps|thanks|thank you|good luck)\b.{0,40}$/i;
const ASKS_FOR_NAME = /^\W{0,3}(?:\d+\W+)?(?:who|which|favou?rite)\b/i;

function closingOf(text) {
  const words = wordsOf(text);
  const isKnown = words.every(word =>
    [CLOSING, MAYBE_CLOSING, AROUND_CLOSING].some(set => set.has(word)),
  );
  const has = set => isKnown && words.some(word => set.has(word));
  return {isSure: has(CLOSING), isPossible: has(CLOSING) || has(MAYBE_CLOSING)};
}

export const isClosing = text => closingOf(text).isPossible;

export const endsMessage = row =>
  row.text.length <= LONGEST_CLOSING &&
  (isName(row) || closingOf(row.text).isSure);

// "Thanks, Reader A" or "Love, Reader A x".
function isClosingAndName(text) {
  const [, closing, name] = /^(.+?)[,!] (.+)$/.exec(text) ?? [];
  return closing && isClosing(closing) && isName({text: name});
}

function isLoneName(rows, index, isLetter) {
  const [above, row, below] = [rows[index - 1], rows[index], rows[index + 1]];
  if (!isName(row) || (isItem(above) && !row.afterGap)) {
    return false;
  }
  const [, dash, kisses] = NAME.exec(row.text);
  const isSigned = isLetter || (below && !POSTSCRIPT.test(below.text));
  const isListed = dash && isItem(above);
  const isApart = row.afterGap && (endsWithStop(above.text) || isLetter);
  return (
    !isListed &&
    (kisses || PARTING.test(above.text) || (isApart && (dash || isSigned)))
  );
}

// How many rows from this one are a closing and a name.
function countSignOff(rows, index, isLetter) {
  const [above, row, below] = [rows[index - 1], rows[index], rows[index + 1]];
  const {text} = row;
  if (text.length > LONGEST_CLOSING || (!above && !row.followsQuote)) {
    return 0;
  }
  const {isSure, isPossible} = closingOf(text);
  const hasComma = text.endsWith(',');
  const isSigned = below && !below.followsQuote && isName(below);
  if (isPossible && hasComma) {
    const isNickname = below && /^\p{L}+(?: x+)?$/u.test(below.text);
    return isSigned || (isNickname && isEnd(rows, index + 2)) ? 2 : 1;
  }
  const isParting = isPossible || (hasComma && startsWithCapital(text));
  if (isParting && isSigned && (isSure || isEnd(rows, index + 2))) {
    return 2;
  }
  const mayAnswer =
    row.followsQuote ||
    (isQuestion(above.text) &&
      (!row.afterGap || ASKS_FOR_NAME.test(above.text)));
  const isLast =
    isEnd(rows, index + 1) &&
    (isSure ||
      isClosingAndName(text) ||
      (!mayAnswer &&
        ((isPossible && isLetter) || isLoneName(rows, index, isLetter))));
  return isLast ? 1 : 0;
}

// Sets aside the sign-off and the signature among a message's own rows.
// `isLetter` says that it has a greeting or headers.
export function markSignOffs(rows, isLetter) {
  let index = 0;
  let isSignedOff = false;
  while (index < rows.length) {
    const signature = countSignature(rows, index, isSignedOff);
    const signOff = signature ? 0 : countSignOff(rows, index, isLetter);
    for (const row of rows.slice(index, index + signature + signOff)) {
      row.aside ??= signOff ? 'signOff' : 'signature';
    }
    isSignedOff = signature + signOff > 0;
    index += signature + signOff || 1;
  }
}
