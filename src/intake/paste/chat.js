import uniq from 'lodash/uniq';
import {hasWords} from './lines';
import {isQuestion} from './sentences';
import {isTimestamp} from './timestamps';

const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e]/g;
const TIME = String.raw`\d{1,2}[:.]\d\d(?:[:.]\d\d)?(?: ?[ap]\.? ?m\.?)?`;
const DATE = String.raw`\d{1,4}[-./]\d{1,2}[-./]\d{1,4}\.?`;
// WhatsApp's on an iPhone or the web, and on Android.
const STAMPED = new RegExp(
  `^(?:\\[(?:${DATE},? ${TIME}|${TIME}(?:, ${DATE})?)\\]|${DATE},? ${TIME} [-–]) ?(?:([^:]{1,60}):(?: |$))?`,
  'i',
);
// Slack, Discord and Telegram put the sender and the time above the message.
const SENDER_LINE =
  /^([^:<>]{1,40}?)(?: [—–-] |,? (?=[[\d]|today|yesterday))(.{4,40})$/i;
const NAME = /^(?:[\p{L}_][\p{L}\d_.-]*|\p{Lu}\S*(?: \p{Lu}\S*){1,3})$/u;
const NOTICE =
  /^(?:<[^<>]{1,80}>|(?:\w+ ){1,2}omitted|(?:this message was|you) deleted(?: this message)?\.?|missed \w+ call|.{0,40}end-to-end encrypted.*|\S+ \(file attached\)|\d+ repl(?:y|ies)|\(edited\))$/i;
const EDITED = / (?:<[^<>]{1,30} edited>|\(edited\))$/i;

// What opens a message at this row: `{stamp, sender, message}`.
function readInline(text) {
  const [stamp, sender] = STAMPED.exec(text) ?? [];
  return stamp ? {stamp, sender, message: text.slice(stamp.length)} : null;
}

function readAbove(text, textBelow = '') {
  if (isTimestamp(text)) {
    return {stamp: text, message: ''};
  }
  const [, name, time] = SENDER_LINE.exec(text) ?? [];
  const isHandle = text.includes(' — ');
  if (name && (isHandle || NAME.test(name)) && isTimestamp(time)) {
    return {stamp: text, sender: name, message: ''};
  }
  const isName = text.length <= 40 && NAME.test(text);
  const isSender = isName && isTimestamp(textBelow);
  return isSender
    ? {stamp: text, sender: text, message: '', isAlone: true}
    : null;
}

function findOpenings(rows) {
  const texts = rows.map(row => row.text.replace(DIRECTION_MARKS, '').trim());
  const inline = texts.map(readInline);
  const isInline = inline.some(opening => opening?.sender);
  const openings = isInline
    ? inline
    : texts.map((text, index) => {
        const opening = readAbove(text, texts[index + 1]);
        // A one-word message may stand above the time of the next.
        const isMessage =
          opening?.isAlone && index > 0 && isTimestamp(texts[index - 1]);
        return isMessage ? null : opening;
      });
  const named = openings.filter(opening => opening?.sender).length;
  const isChat = named > 1 || (named === 1 && Boolean(openings[0]));
  return isChat ? {openings, texts, isInline} : null;
}

// Null, or `{rows, senders}` for a chat. The times and names go into one row
// that is set aside, as are the messages of those who are not `wanted`.
export function readChat(sourceRows, wanted) {
  const {openings, texts, isInline} = findOpenings(sourceRows) ?? {};
  if (!openings) {
    return null;
  }
  const taken = wanted && new Set(wanted);
  const stamps = [];
  const senders = [];
  const rows = [];
  let sender;
  sourceRows.forEach((source, index) => {
    const opening = openings[index];
    const whole = opening?.message ?? texts[index];
    const [edited = ''] = EDITED.exec(whole) ?? [];
    const text = whole.slice(0, whole.length - edited.length);
    stamps.push(opening?.stamp.trim(), edited.trim());
    sender = opening?.sender?.replace(/^~ ?/, '') ?? sender;
    if (text === '') {
      return;
    }
    const row = {...source, text, raw: text, isMessage: true};
    if (NOTICE.test(text) || (isInline && opening && !opening.sender)) {
      rows.push({...row, aside: 'chatNotice'});
      return;
    }
    senders.push(sender);
    const isLeftOut = sender && taken && !taken.has(sender);
    const isPrompt = isQuestion(text) && hasWords(text);
    rows.push(isLeftOut ? {...row, aside: 'sender', isPrompt} : row);
  });
  const header = {
    ...sourceRows[0],
    text: stamps.filter(Boolean).join('\n'),
    aside: 'header',
  };
  return {rows: [header, ...rows], senders: uniq(senders).filter(Boolean)};
}
