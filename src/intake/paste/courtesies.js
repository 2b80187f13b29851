import {hasMarker} from './markers';
import {endsWithStop, isQuestion} from './sentences';
import {makesRemark, namesTopic, wordSet, wordsOf} from './vocabulary';

const LONGEST_COURTESY = 60;
const LONGEST_DETAIL = 100;
const SIGNATURE_LINES = 4;

const HELLO = String.raw`(?:[Hh]i|[Hh]iya|[Hh]ello|[Hh]ey|HI|HELLO|(?:[Gg]ood )?(?:[Mm]orning|[Aa]fternoon|[Ee]vening)(?=[,!]| \p{Lu}| all|$)|Hallo|Bonjour|Hola|Ciao)`;
const ADDRESSEE = String.raw`(?:there|all|again|you|both|and|\p{Lu}[\p{L}'’-]*\.?)`;
const GREETING = new RegExp(
  `^(?:${HELLO}|(?:My )?[Dd]ear(?:est)?)(?:(?:,? ${ADDRESSEE}){0,4}| \\p{L}+|(?: \\p{L}+){2,3}(?=,$))[^\\p{L}\\p{N}?]{0,8}$`,
  'u',
);
const GREETING_FIRST = new RegExp(
  `^${HELLO}(?: ${ADDRESSEE}){0,4}(?:[,!.]+| ?[-–—])(?= \\S)`,
  'u',
);

const CLOSING = wordSet(`
  regards wishes cheers thanks thank thx sincerely yours warmly hugs xx xxx xo
  xoxo bye ciao cordialement grüße saludos`);
// Without a comma or a name, these may be a note: "Love", "The best".
const MAYBE_CLOSING = wordSet('best love soon care luck');
const AROUND_CLOSING = wordSet(`
  all my the very with kind kindest warm warmest many much lots of you again and
  so take talk speak see good faithfully truly x liebe viele`);
const PARTING =
  /^(?:hope (?:this|that|it) helps|thanks|thank you|good luck)\b.{0,40}$/i;

const NAME =
  /^([-–—~] ?)?(\p{Lu}[\p{L}'’.-]*(?: (?:\p{Lu}[\p{L}'’.-]*|&|and|de|van|von)){0,3})( [xo]{1,5})?$/u;
const POSTSCRIPT = /^(?:p\.? ?){1,3}s\b/i;
const DELIMITER = /^(?:--|—|__)$/;
const FOOTER =
  /^(?:sent from my .{1,40}|sent .{0,30}(?:phone|ipad|android|mobile|outlook|mail|device).{0,40}|get outlook for .{1,20})$/i;
const CONTACT =
  /\w@\w|www\.|https?:| [|•·] |\d{3}[ .-]?\d{3}[ .-]?\d{3}|\+\d\d|\((?:s?he|they)\//;
const DISCLAIMER =
  /^(?:\W{0,3}(?:this|the information|the contents?)\b.{0,60}\b(?:e-?mail|message|communication)\b(?=.{0,200}(?:confidential|privileged|intended|virus))|confidentiality)/i;

function isClosing(text, sets = [CLOSING, MAYBE_CLOSING]) {
  const words = text.length <= LONGEST_COURTESY ? wordsOf(text) : [];
  const isIn = some => word => some.some(set => set.has(word));
  return (
    words.every(isIn([CLOSING, MAYBE_CLOSING, AROUND_CLOSING])) &&
    words.some(isIn(sets))
  );
}

// The name that is all of a text, without its dash or kisses, or ''.
function nameIn(text = '') {
  const [, , name = ''] =
    (text.length <= LONGEST_COURTESY && NAME.exec(text)) || [];
  const words = wordsOf(name).filter(word => word.length > 1);
  const isRemark =
    /\p{L}{3}\.$/u.test(name) || namesTopic(words) || makesRemark(words);
  return isRemark || isClosing(name) ? '' : name;
}

export const endsMessage = ({text}) =>
  nameIn(text) || isClosing(text, [CLOSING]);

// A title, an address or a number: short, and no remark.
const isDetail = ({text}) =>
  text.length <= LONGEST_DETAIL &&
  !POSTSCRIPT.test(text) &&
  !makesRemark(wordsOf(text.replace(/\(.*/, '')));

const hasContact = (rows, index) =>
  rows
    .slice(index, index + SIGNATURE_LINES)
    .some(row => CONTACT.test(row.text) && isDetail(row));

const opensFooter = (rows, index) =>
  FOOTER.test(rows[index].text) ||
  DISCLAIMER.test(`${rows[index].text} ${rows[index + 1]?.text}`);

// Whether the message is over at this row, but for a signature or postscript.
const isEnd = (rows, index) =>
  !rows[index] ||
  [POSTSCRIPT, DELIMITER].some(pattern => pattern.test(rows[index].text)) ||
  opensFooter(rows, index) ||
  (hasContact(rows, index) && !endsWithStop(rows[index].text));

// A last line that is only a name may as well be an answer or a list's item.
function isSignedAlone([above, row, below], isLetter) {
  const [, dash, , kisses] = NAME.exec(row.text);
  const isAnswer =
    row.followsQuote ||
    above.text.endsWith(':') ||
    (!row.afterGap && isQuestion(above.text));
  const isListed = above && hasMarker(above) && (dash || !row.afterGap);
  const isApart =
    row.afterGap &&
    (isLetter || dash || (below && endsWithStop(above?.text ?? '')));
  return (
    !isAnswer && !isListed && (kisses || isApart || PARTING.test(above.text))
  );
}

// The closing and the name that start at this row, as `{count, sender}`.
function readSignOff(rows, index, isLetter) {
  const [above, row, below] = [rows[index - 1], rows[index], rows[index + 1]];
  const {text} = row;
  const nameBelow = !below?.followsQuote && nameIn(below?.text);
  const isParting = text.endsWith(',') && text.length <= LONGEST_COURTESY;
  if (nameBelow && (isClosing(text) || (isParting && isEnd(rows, index + 2)))) {
    return {count: 2, sender: nameBelow};
  }
  const [, closing = '', name = text] =
    /^(.{1,30}?)[,!] (.+)$/.exec(text) ?? [];
  const sender = isEnd(rows, index + 1) && nameIn(name);
  const isSigned =
    sender &&
    (closing
      ? isClosing(closing)
      : isSignedAlone([above, row, below], isLetter));
  const isClosed = isClosing(text, isParting ? undefined : [CLOSING]);
  return {
    count: Number(Boolean(isSigned || isClosed)),
    sender: isSigned && sender,
  };
}

// Where the text goes on after a greeting, the row keeps it as its `greeting`.
function markGreeting(row) {
  const start = row.text.slice(0, LONGEST_COURTESY);
  const isAddressed = start.endsWith(',') && nameIn(start.slice(0, -1));
  if (start === row.text && (GREETING.test(start) || isAddressed)) {
    row.aside = 'greeting';
  } else {
    [row.greeting = ''] = GREETING_FIRST.exec(start) ?? [];
    row.text = row.text.slice(row.greeting.length).trimStart();
  }
  return row.aside || row.greeting;
}

// Sets aside the greeting, the sign-off and the signature among a message's own
// rows. The row of a sign-off gets the name in it as its `sender`.
export function markCourtesies(rows, hasHeaders) {
  const isLetter =
    (rows[0] && !rows[0].followsQuote && markGreeting(rows[0])) || hasHeaders;
  // A footer runs to the end of its paragraph. An afterthought is no signature.
  let [isFooter, isSigned] = [false, false];
  rows.forEach((row, index) => {
    const {text, afterGap, followsQuote} = row;
    const isDelimiter =
      DELIMITER.test(text) &&
      (isSigned || nameIn(rows[index + 1]?.text) || hasContact(rows, index));
    isFooter =
      isDelimiter ||
      opensFooter(rows, index) ||
      (isFooter && !afterGap && !hasMarker(row));
    const isTitle =
      isSigned &&
      !followsQuote &&
      isDetail(row) &&
      (hasContact(rows, index) || !(afterGap || endsWithStop(text)));
    if (isFooter || isTitle) {
      row.aside ??= 'signature';
    } else if (!row.aside && (index > 0 || followsQuote)) {
      const {count, sender} = readSignOff(rows, index, isLetter);
      for (const signed of rows.slice(index, index + count)) {
        Object.assign(signed, {aside: 'signOff', sender});
      }
    }
    isSigned = Boolean(row.sender) || row.aside === 'signature';
  });
}
