import {stripMarkers} from './markers';

const LONGEST_OPENING = 160;
const MOST_LABEL_WORDS = 4;
const DIRECTION_MARKS = /[\u200e\u200f\u202a-\u202e]/g;

const CLOCK = String.raw`\d{1,2}(?:[:.h]\d\d(?:[:.]\d\d)?(?:[.,]\d{3})?|(?= ?[ap]m\b))(?: ?[ap]\.? ?m\b\.?)?`;
const DATE = String.raw`\d{1,4}[./-]\d{1,2}[./-]\d{1,4}`;
const DAY = String.raw`(?:today|yesterday|at|(?:mon|tue|wed|thu|fri|sat|sun)(?:[a-z]{0,3}day)?|jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|(?:sept?|nov|dec)(?:ember)?|oct(?:ober)?|\d[\d./-]{0,9}(?:st|nd|rd|th)?)`;
// The digit of "Speaker 1 0:03" is no date.
const WHEN = String.raw`(?!\d\d? \d)(?:${DAY}[.,]{0,2} ){0,6}${CLOCK}`;
// In brackets, or between a date and a dash, a time may be in any language.
const ENCLOSED = String.raw`\[(?=[^\]]{0,30}\d[:./]\d)[^\]]{4,40}\]|${DATE}[^-–]{1,10}${CLOCK}[^-–:]{0,8}(?= [-–] )`;
const STAMP = String.raw`(${ENCLOSED}|\(${WHEN}\)|${WHEN}|${DATE})`;
const TO = String.raw`(?: to (?:everyone|me|hosts?)\b[^:\d]{0,30}?)?`;

const ONLY_STAMP = new RegExp(`^${STAMP}(?: --> ${CLOCK})?$`, 'i');
const ONLY_CLOCK = new RegExp(`^${CLOCK}$`, 'i');
const STAMP_FIRST = new RegExp(`^${STAMP}(?: [-–—|])? `, 'i');
const STAMP_AFTER = new RegExp(
  `^(?:from )?([^:<>]{1,40}?)${TO}( [—–-]|,)? ${STAMP}(?:$|:(?: |$))`,
  'i',
);
// A clock alone may also point into a film or a song, and "[8/10]" is a score.
const NO_CHAT_TIME = /^[[(]?[\d:.,/-]+[\])]?$/;

const SENDER =
  /^(?:From (.{1,60}?)(?: to [^:]{1,60})? ?|([^:"“]{1,60})):(?: |$)/;
const LABEL =
  /^([^:：]{1,60}?)(?: \([^()]{1,30}\))?(?:( ?[:：])(?: |$|(?=\p{L}))| [-–—](?: |$)|— ?)/u;
const NAME =
  /^(?:[\p{L}_][\p{L}\d_.'’-]*|\p{Lu}[\p{L}.'’-]*,?(?: (?:\p{Lu}[\p{L}.'’-]*|\d\d?|de|van|von)){1,3})(?: ?\p{So}\ufe0f?){0,3}$/u;

// An iPhone opens each of WhatsApp's own messages with a direction mark.
const NOTICE =
  /^\u200e|^(?:<[^<>]{1,80}>|(?:\w+ ){1,2}omitted|(?:this message was|you) deleted(?: this message)?\.?|missed \w+ call|.{0,40}end-to-end encrypted.*|\S+ \(file attached\)|\d+ repl(?:y|ies)|(?:reacted|replying) to ["“].*|you created (?:this )?group.*|\(edited\))$/i;
const EDITED = / \u200e?(?:<[^<>]{1,30} edited>|\(edited\))$/i;
const DEED = / (?:created|added|changed|removed|pinned|joined|left)\b/;

export const isNameShaped = text => NAME.test(text);

// A chat's message as `{text, aside}`.
export const readMessage = text => ({
  text: text.replace(EDITED, '').replace(DIRECTION_MARKS, '').trim(),
  aside: NOTICE.test(text) && 'chatNotice',
});

const isTimestamp = text =>
  text.length <= LONGEST_OPENING && ONLY_STAMP.test(text);

const timed = (shape, stamp) => ({
  shape,
  isTimed: true,
  isDated: !NO_CHAT_TIME.test(stamp),
});

// "[05/01, 7:02 pm] Reader A: …" and "19:02:11 From Reader A to Everyone:".
function readStampFirst(text) {
  const [stamped, stamp] = STAMP_FIRST.exec(text) ?? [];
  if (!stamped) {
    return null;
  }
  const rest = text.slice(stamped.length);
  const [sent, caller, sender] = SENDER.exec(rest) ?? [];
  const opening = timed('stampFirst', stamp);
  const isDated =
    Boolean(caller) || (opening.isDated && !ONLY_CLOCK.test(stamp));
  if (!sent || !isDated) {
    return {...readLabel(rest), ...opening, isDated};
  }
  // A chat's sender may be a telephone number, or end in an emoji.
  const name = (caller ?? sender)
    .replace(DIRECTION_MARKS, '')
    .replace(/^~ ?/, '');
  return {
    ...opening,
    isDated,
    name: !DEED.test(name) && name,
    message: rest.slice(sent.length),
  };
}

// "Reader A  9:14 PM" and "Reader A (00:12): …".
function readStampAfter(text) {
  const [opened, name, dash, stamp] =
    STAMP_AFTER.exec(text.slice(0, LONGEST_OPENING)) ?? [];
  return opened && (dash === ' —' || NAME.test(name))
    ? {...timed('stampAfter', stamp), name, message: text.slice(opened.length)}
    : null;
}

function readLabel(text) {
  const [label, name, colon] = LABEL.exec(text) ?? [];
  if (!label) {
    return NAME.test(text) ? {shape: 'bare', name: text, message: ''} : null;
  }
  return {
    shape: colon ? 'colon' : 'dash',
    name: NAME.test(name) && name,
    message: text.slice(label.length),
    isShort: name.split(' ').length <= MOST_LABEL_WORDS,
  };
}

// For each row, null or how it opens: `{shape, name, message, isTimed, isDated}`,
// or `{isStamp}` for a time alone.
export function readOpenings(rows) {
  const texts = rows.map(row => row.text);
  const isStamp = texts.map(isTimestamp);
  return texts.map((text, index) => {
    // Subtitles number their cues.
    if (
      isStamp[index] ||
      text === 'WEBVTT' ||
      (/^\d+$/.test(text) && texts[index + 1]?.includes(' --> '))
    ) {
      return {isStamp: true};
    }
    const opening =
      readStampFirst(text) ??
      readStampAfter(text) ??
      readLabel(stripMarkers(text));
    if (opening?.shape !== 'bare') {
      return opening;
    }
    // A one-word message may also stand above the time of the next.
    const isMessage =
      isStamp[index - 1] || readStampAfter(texts[index - 1] ?? '');
    if (isStamp[index + 1] && !isMessage) {
      return {...opening, ...timed('stampAfter', texts[index + 1])};
    }
    return rows[index].afterGap && rows[index + 1] ? opening : null;
  });
}
