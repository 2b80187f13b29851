import {stripMarkers} from './markers';
import {endsWithStop, startsWithCapital} from './sentences';
import {makesRemark, namesTopic, wordsOf} from './vocabulary';

const LONGEST_NAME = 50;
const LONGEST_SIGNATURE_LINE = 100;
const MOST_SIGNATURE_LINES = 15;

export const NAME =
  /^([-–—~] ?)?\p{Lu}[\p{L}'’.-]*(?: (?:\p{Lu}[\p{L}'’.-]*|&|and|de|van|von)){0,3}( [xo]{1,5})?$/u;
export const POSTSCRIPT = /^(?:p\.? ?){1,3}s\b/i;
const PRONOUNS = /\b(?:s?he|they) ?\/ ?\w+/i;
const DELIMITER = /^(?:--|—|__)$/;
const FOOTER =
  /^(?:(?:sent|envoyé|enviado|inviato|verzonden|von meinem) .{0,30}(?:phone|ipad|android|samsung|galaxy|blackberry|mobile|tablet|outlook|mail|device)|(?:get|download) outlook for|sent from my )/i;
const CONTACT =
  /\w@\w|www\.|https?:| [|•·] |\d{3}[ .-]?\d{3}[ .-]?\d{3}|\+\d\d/;
const OPENS_DISCLAIMER =
  /^(?:\W{0,3}(?:this|the information|the contents?|please consider)\b.{0,60}\b(?:e-?mail|message|communication)|confidentiality|disclaimer:)/i;
const LEGAL =
  /confidential|privileged|intended (?:only|solely|recipient)|virus|before printing/i;

export const isItem = row =>
  Boolean(row) && stripMarkers(row.text) !== row.text;

export const isName = row =>
  Boolean(row) &&
  row.text.length <= LONGEST_NAME &&
  NAME.test(row.text) &&
  !/\p{L}{3}\.$/u.test(row.text) &&
  !namesTopic(wordsOf(row.text)) &&
  !makesRemark(wordsOf(row.text).filter(word => word.length > 1));

export const nameIn = text => text.replace(/^[-–—~] ?| [xo]{1,5}$/g, '');

const isContact = row =>
  Boolean(row) &&
  row.text.length <= LONGEST_SIGNATURE_LINE &&
  CONTACT.test(row.text) &&
  !makesRemark(wordsOf(row.text));

const isFooter = ({text}) =>
  text.length <= LONGEST_SIGNATURE_LINE && FOOTER.test(text);

const isDisclaimer = (rows, index) =>
  OPENS_DISCLAIMER.test(rows[index].text) &&
  rows.slice(index, index + 3).some(row => LEGAL.test(row.text));

// Whether the message is over at this row, but for a signature or postscript.
export function isEnd(rows, index) {
  const row = rows[index];
  return (
    !row ||
    [POSTSCRIPT, DELIMITER].some(pattern => pattern.test(row.text)) ||
    isFooter(row) ||
    isDisclaimer(rows, index) ||
    (!row.followsQuote &&
      rows.slice(index, index + 3).some(isContact) &&
      !endsWithStop(row.text))
  );
}

// How many rows from this one are a signature. An afterthought is none.
export function countSignature(rows, start, isSignedOff) {
  const first = rows[start];
  const isDelimited =
    first &&
    DELIMITER.test(first.text) &&
    (isSignedOff ||
      (isName(rows[start + 1]) && !isItem(rows[start + 2])) ||
      rows.slice(start + 1, start + 3).some(isContact));
  const near = rows.slice(start, start + MOST_SIGNATURE_LINES);
  let isLegal = false;
  const count = near.findIndex((row, index) => {
    isLegal = isDisclaimer(near, index) || (isLegal && !row.afterGap);
    const isTitle =
      isSignedOff &&
      row.text.length <= LONGEST_NAME &&
      (near.slice(index, index + 4).some(isContact) ||
        (!row.afterGap &&
          startsWithCapital(row.text) &&
          !endsWithStop(row.text))) &&
      !makesRemark(wordsOf(row.text.replace(PRONOUNS, '')));
    const isUnderDelimiter =
      isDelimited && (index < 2 || !row.afterGap || !endsWithStop(row.text));
    const belongs =
      isLegal ||
      isFooter(row) ||
      isUnderDelimiter ||
      isTitle ||
      (isSignedOff && isContact(row));
    return (
      !belongs ||
      POSTSCRIPT.test(row.text) ||
      (index > 0 && row.followsQuote && !isFooter(row))
    );
  });
  return count === -1 ? near.length : count;
}
