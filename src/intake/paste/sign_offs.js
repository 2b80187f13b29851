import {stripMarkers} from './markers';
import {endsWithStop, isQuestion, startsWithCapital} from './sentences';
import {makesRemark, wordSet, wordsOf} from './vocabulary';

const LONGEST_CLOSING = 50;
const LONGEST_SIGNATURE_LINE = 100;
const MOST_SIGNATURE_LINES = 15;

const CLOSING = wordSet(`
  regards wishes cheers thanks thank thx sincerely yours warmly hugs xx xxx xo
  xoxo bye ciao cordialement amitiés bises grüße gruß grüßen saludos abrazo
  groeten saluti`);
// Without a comma or a name, these may be a note: "Love", "The best".
const MAYBE_CLOSING = wordSet('best love soon care luck');
const AROUND_CLOSING = wordSet(`
  all the very with kind kindest warm warmest many much lots of you again and so
  take talk speak see good faithfully truly x liebe viele mit freundlichen un`);

const NAME =
  /^([-–—~] ?)?\p{Lu}[\p{L}'’.-]*(?: (?:\p{Lu}[\p{L}'’.-]*|&|and|de|van|von)){0,3}( [xo]{1,5})?$/u;
const POSTSCRIPT = /^(?:p\.? ?){1,3}s\b/i;
const DELIMITER = /^(?:--|—|__)$/;
const FOOTER =
  /^(?:(?:sent|envoyé|enviado|inviato|verzonden|von meinem) .{0,30}(?:phone|ipad|android|samsung|galaxy|blackberry|mobile|tablet|outlook|mail|device)|(?:get|download) outlook for|sent from my )/i;
const CONTACT =
  /\w@\w|www\.|https?:| [|•·] |\d{3}[ .-]?\d{3}[ .-]?\d{3}|\+\d\d/;
const LEGAL =
  /confidential|privileged|intended (?:only|solely|recipient)|virus|before printing/i;

const isName = row =>
  Boolean(row) &&
  row.text.length <= LONGEST_CLOSING &&
  NAME.test(row.text) &&
  !/\p{L}{3}\.$/u.test(row.text) &&
  !makesRemark(wordsOf(row.text).filter(word => word.length > 1));

const isContact = row =>
  Boolean(row) &&
  row.text.length <= LONGEST_SIGNATURE_LINE &&
  CONTACT.test(row.text) &&
  !makesRemark(wordsOf(row.text));

const isFooter = ({text}) =>
  text.length <= LONGEST_SIGNATURE_LINE && FOOTER.test(text);

const isDisclaimer = ({text}) =>
  /^(?:\W{0,3}(?:this|the information|the contents?|please consider)\b.{0,60}\b(?:e-?mail|message|communication)|confidentiality|disclaimer:)/i.test(
    text,
  ) && LEGAL.test(text);

function closingOf(text) {
  const words = wordsOf(text);
  const isClosing = words.every(word =>
    [CLOSING, MAYBE_CLOSING, AROUND_CLOSING].some(set => set.has(word)),
  );
  const has = set => isClosing && words.some(word => set.has(word));
  return {isSure: has(CLOSING), isPossible: has(CLOSING) || has(MAYBE_CLOSING)};
}

// Whether the message is over at this row, but for a signature or postscript.
function isEnd(rows, index) {
  const row = rows[index];
  return (
    !row ||
    [POSTSCRIPT, DELIMITER].some(pattern => pattern.test(row.text)) ||
    isFooter(row) ||
    isDisclaimer(row) ||
    (!row.followsQuote &&
      rows.slice(index, index + 3).some(isContact) &&
      !endsWithStop(row.text))
  );
}

// "Thanks, Reader A" or "Love, Reader A x".
function isClosingAndName(text) {
  const [, closing, name] = /^(.+?)[,!] (.+)$/.exec(text) ?? [];
  return closing && closingOf(closing).isPossible && isName({text: name});
}

function isLoneName(rows, index, isLetter) {
  const [above, row, below] = [rows[index - 1], rows[index], rows[index + 1]];
  if (
    !isName(row) ||
    (stripMarkers(above.text) !== above.text && !row.afterGap)
  ) {
    return false;
  }
  const [, dash, kisses] = NAME.exec(row.text);
  const isSigned = isLetter || (below && !POSTSCRIPT.test(below.text));
  const isListed = dash && stripMarkers(above.text) !== above.text;
  const isApart = row.afterGap && endsWithStop(above.text);
  return !isListed && (kisses || (isApart && (dash || isSigned)));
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
    row.followsQuote || (isQuestion(above.text) && !row.afterGap);
  const isLast =
    isEnd(rows, index + 1) &&
    (isSure ||
      isClosingAndName(text) ||
      (!mayAnswer &&
        ((isPossible && isLetter) || isLoneName(rows, index, isLetter))));
  return isLast ? 1 : 0;
}

// How many rows from this one are a signature. An afterthought is none.
function countSignature(rows, start, isSignedOff) {
  const first = rows[start];
  const isDelimited =
    first &&
    DELIMITER.test(first.text) &&
    (isSignedOff ||
      isName(rows[start + 1]) ||
      rows.slice(start + 1, start + 3).some(isContact));
  const near = rows.slice(start, start + MOST_SIGNATURE_LINES);
  let isLegal = false;
  const count = near.findIndex((row, index) => {
    isLegal = isDisclaimer(row) || (isLegal && !row.afterGap);
    const isTitle =
      (!row.afterGap || near.slice(index, index + 3).some(isContact)) &&
      row.text.length <= LONGEST_CLOSING &&
      startsWithCapital(row.text) &&
      !endsWithStop(row.text) &&
      !makesRemark(wordsOf(row.text));
    const isUnderDelimiter =
      isDelimited && (index < 2 || !row.afterGap || !endsWithStop(row.text));
    const belongs =
      isLegal ||
      isFooter(row) ||
      isUnderDelimiter ||
      (isSignedOff && (isTitle || isContact(row)));
    return (
      !belongs ||
      POSTSCRIPT.test(row.text) ||
      (index > 0 && row.followsQuote && !isFooter(row))
    );
  });
  return count === -1 ? near.length : count;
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
