import {wordSet} from './vocabulary';

const MOST_FIELDS = 12;
const MOST_WRAPS = 3;
const LONGEST_ATTRIBUTION = 250;

const ADDRESS = /[\w.+-]@[\w-]{1,63}\.\w/;
const YEAR = /\b(?:19|20)\d\d\b|\b\d{1,2}[./]\d{1,2}[./]\d\d\b/;
const CLOCK = /\b\d{1,2}:\d\d/;
const FIELD = /^(\p{L}[\p{L} -]{0,15}?) ?: ?(.*)/u;
const FROM = wordSet('from von de da van från fra');
const SUBJECT = wordSet(
  'subject betreff objet asunto assunto oggetto onderwerp ämne emne',
);
const OTHER_FIELDS = wordSet(`
  sent date to cc bcc reply-to importance attachments gesendet datum an envoyé à
  enviado fecha para inviato data a verzonden aan skickat till sendt til`);

const BANNER =
  /^(?:[-_]{2,} ?[^-_]{0,25}(?:message|nachricht|mensaje|messaggio|bericht|mensagem)[^-_]{0,25}[-_]{2,}|(?:begin|anfang|début|inicio) .{0,30}(?:message|nachricht|mensaje).{0,15}:)$/i;
const FORWARDED =
  /forward|weitergeleitet|transféré|réexpédié|reenviado|inoltrato|doorgestuurd|encaminhad/i;
const FORWARDED_SUBJECT = /^(?:fwd?|wg|tr|rv) ?:/i;
const WROTE =
  /\b(?:wrote|writes|a écrit|schrieb|escribió|ha scritto|schreef|escreveu|skrev)/i;
const OPENS_WITH_DATE = /^(?:\p{L}{1,4}\.? )?(?:\p{L}{2,10}[.,]{0,2} ){0,2}\d/u;

function readField({text}) {
  const [, key = '', value] = FIELD.exec(text) ?? [];
  return {key: key.toLowerCase().split(' ')[0], value, text};
}

// "From:", "To:" and so on.
function readFields(rows, start, isExpected) {
  const fields = [];
  for (const row of rows.slice(start, start + MOST_FIELDS)) {
    const field = readField(row);
    const isKnown = [FROM, SUBJECT, OTHER_FIELDS].some(set =>
      set.has(field.key),
    );
    const isWrap =
      fields.length > 0 &&
      !row.afterGap &&
      !field.key &&
      ADDRESS.test(row.text);
    if (!isWrap && (!isKnown || fields.some(({key}) => key === field.key))) {
      break;
    }
    fields.push(field);
  }
  const from = fields.find(({key}) => FROM.has(key))?.value;
  const subject = fields.find(({key}) => SUBJECT.has(key))?.value;
  const signs = [
    from !== undefined,
    subject !== undefined,
    fields.some(({text}) => ADDRESS.test(text)),
    fields.some(({text}) => CLOCK.test(text) || YEAR.test(text)),
    isExpected && (from ?? subject) !== undefined,
  ];
  const isForwarding = FORWARDED_SUBJECT.test(subject);
  return signs.filter(Boolean).length >= 2
    ? {end: start + fields.length, from, isForwarding}
    : null;
}

// "On 2 May 2026, Reader A <a@example.com> wrote:", on one line or wrapped.
function readAttribution(rows, start) {
  const near = rows.slice(start, start + MOST_WRAPS);
  const last = near.findIndex(row => row.text.endsWith(':'));
  const lines = near.slice(0, last + 1);
  const text = lines.map(row => row.text).join(' ');
  const isWrapped =
    OPENS_WITH_DATE.test(text) &&
    lines
      .slice(1)
      .every((row, at) => !row.afterGap && !/[.!?]$/.test(lines[at].text));
  if (
    last === -1 ||
    (last > 0 && !isWrapped) ||
    text.length > LONGEST_ATTRIBUTION
  ) {
    return null;
  }
  const end = start + lines.length;
  // "On page 12 you wrote:" is the reader's own line.
  const isQuoting = rows[end]?.depth > rows[start].depth && !/\d/.test(text);
  const isAttribution = WROTE.test(text)
    ? isQuoting || [YEAR, CLOCK, ADDRESS].some(sign => sign.test(text))
    : [YEAR, CLOCK, ADDRESS].every(sign => sign.test(text));
  return isAttribution ? {end} : null;
}

// The name in "Reader A <a@example.com>", or ''.
export function senderIn(from = '') {
  const name = from.split(/[<[(]/, 1)[0].replaceAll('"', '').trim();
  return ADDRESS.test(name) ? '' : name;
}

// What a web page shows above a message: the sender, the time and "to me".
function readPageHeader(rows, start) {
  const near = rows.slice(start, start + 5);
  const last = near.findIndex(row => /^to me\b.{0,40}$/.test(row.text));
  const above = near.slice(0, Math.max(last, 0)).map(row => row.text);
  const from = above.find(text => ADDRESS.test(text)) ?? above.at(-2);
  return above.some(text => CLOCK.test(text) || ADDRESS.test(text))
    ? {end: start + last + 1, from}
    : null;
}

// Null, or the lines from `start` that introduce a message: `{end, from,
// isForwarded, isForwarding}`. A forwarding message has the forwarded one below.
export function readMailHeader(rows, start, isTop = false) {
  const {text} = rows[start];
  if (text.length <= LONGEST_ATTRIBUTION && BANNER.test(text)) {
    const fields = readFields(rows, start + 1, true);
    return {end: start + 1, ...fields, isForwarded: FORWARDED.test(text)};
  }
  return (
    readFields(rows, start, isTop) ??
    readAttribution(rows, start) ??
    (isTop ? readPageHeader(rows, start) : null)
  );
}
