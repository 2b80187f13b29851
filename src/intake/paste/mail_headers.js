import {hasClockTime, isTimestamp} from './timestamps';
import {wordSet} from './vocabulary';

const MOST_FIELDS = 12;
const MOST_WRAPS = 3;
const LONGEST_ATTRIBUTION = 250;

const ADDRESS = /[\w.+-]@[\w-]{1,63}\.\w/;
const YEAR = /\b(?:19|20)\d\d\b|\b\d{1,2}[./]\d{1,2}[./]\d\d\b/;
const FIELD = /^\*{0,2}(\p{L}[\p{L} -]{0,15}?)\*{0,2} ?[:：]\*{0,2} ?(.*)/u;
const FROM = wordSet('from von de da van från fra od от 发件人');
const SUBJECT = wordSet(
  'subject betreff objet asunto assunto oggetto onderwerp ämne emne тема 主题',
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
  /\b(?:wrote|writes|a écrit|schrieb|escribió|ha scritto|schreef|escreveu|skrev|napisał|kirjoitti)|написал|写道/i;
const OPENS_WITH_DATE = /^(?:\p{L}{1,4}\.? )?(?:\p{L}{2,10}[.,]{0,2} ){0,2}\d/u;

function readField(row) {
  const [, key = '', value] = FIELD.exec(row.text) ?? [];
  return {key: key.toLowerCase().split(' ')[0], value};
}

const isKnown = key =>
  FROM.has(key) || SUBJECT.has(key) || OTHER_FIELDS.has(key);

// The name in a header's "From:" row, without the address, or ''.
export function readSender(row) {
  const {key, value} = readField(row);
  const name = FROM.has(key) ? value.split(/[<[(]/, 1)[0] : '';
  return ADDRESS.test(name) ? '' : name.replaceAll('"', '').trim();
}

// "From:", "To:" and so on. In a language that is not listed, they are known by
// an address in the first and a time in another.
function readFields(rows, start, isExpected) {
  const first = rows[start] && readField(rows[start]);
  if (!first?.key) {
    return null;
  }
  const isForeign = !isKnown(first.key) && ADDRESS.test(first.value);
  const fields = [];
  for (const row of rows.slice(start, start + MOST_FIELDS)) {
    const field = readField(row);
    const isField = isForeign ? field.key && !row.afterGap : isKnown(field.key);
    const isWrap = !row.afterGap && !field.key && ADDRESS.test(row.text);
    const isRepeat = field.key && fields.some(({key}) => key === field.key);
    if (isRepeat || !(isField || isWrap || (isForeign && !fields.length))) {
      break;
    }
    fields.push({...field, text: row.text});
  }
  const from = fields.find(({key}) => FROM.has(key))?.value;
  const subject = fields.find(({key}) => SUBJECT.has(key))?.value;
  const signs = [
    from !== undefined,
    subject !== undefined,
    fields.some(({text}) => ADDRESS.test(text)),
    fields.some(({text}) => hasClockTime(text) || YEAR.test(text)),
    isExpected && (from ?? subject) !== undefined,
  ];
  return signs.filter(Boolean).length >= 2
    ? {
        end: start + fields.length,
        from,
        isForwarding: FORWARDED_SUBJECT.test(subject ?? ''),
      }
    : null;
}

// "On 2 May 2026, Reader A <a@example.com> wrote:", on one line or wrapped.
function readAttribution(rows, start) {
  let text = '';
  for (let end = start + 1; end <= start + MOST_WRAPS; end += 1) {
    const row = rows[end - 1];
    const isWrap = end > start + 1;
    if (!row || (isWrap && (row.afterGap || !OPENS_WITH_DATE.test(text)))) {
      return null;
    }
    if (isWrap && /[.!?]$/.test(text) && !hasClockTime(text)) {
      return null;
    }
    text += (isWrap ? ' ' : '') + row.text;
    if (text.length > LONGEST_ATTRIBUTION) {
      return null;
    }
    if (/[:：]$/.test(text)) {
      const isQuoting = rows[end]?.depth > row.depth;
      const isDated = hasClockTime(text) && YEAR.test(text);
      const signs = [WROTE.test(text), ADDRESS.test(text), isDated];
      // "On page 12 you wrote:" is the reader's own line.
      const isPlain =
        signs[0] && isQuoting && (YEAR.test(text) || !/\d/.test(text));
      const isDay = signs[0] && /^On /.test(text) && YEAR.test(text);
      const isAttribution =
        isPlain || isDay || signs.filter(Boolean).length >= 2;
      return isAttribution ? {end} : null;
    }
  }
  return null;
}

// What a web page shows above a message: the sender, the time and "to me".
function readPageHeader(rows, start) {
  const near = rows.slice(start, start + 5);
  const last = near.findIndex(row => /^to me\b.{0,40}$/.test(row.text));
  const isHeader = near
    .slice(0, Math.max(last, 0))
    .some(row => ADDRESS.test(row.text) || isTimestamp(row.text));
  return isHeader ? {end: start + last + 1} : null;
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
