import {endsMessage, markCourtesies} from './courtesies';
import {isDivider} from './lines';
import {readMailHeader, senderIn} from './mail_headers';
import {hasMarker} from './markers';

// How many messages within messages are looked into.
const DEEPEST = 8;
const LONGEST_PROMPT = 1000;

const isSaid = row => Boolean(row) && !row.aside && !isDivider(row.text);

function setAside(rows, reason) {
  for (const row of rows) {
    row.aside ??= reason;
  }
}

// Sets aside the headers of the first message. Gives that message's own header,
// and where and how the next message begins, if it is not merely quoted.
function markHeaders(rows, depth) {
  let top = null;
  let isTop = true;
  let index = 0;
  while (index < rows.length) {
    const row = rows[index];
    const isOwn = row.depth === depth;
    const opensQuote = !isOwn && !(rows[index - 1]?.depth > depth);
    const header = (isOwn || opensQuote) && readMailHeader(rows, index, isTop);
    if (!header) {
      isTop &&= isDivider(row.text);
      index += 1;
      continue;
    }
    const isQuoted = !isOwn || rows[header.end]?.depth > depth;
    if ((header.isForwarded || !isQuoted) && !(isTop && isOwn && !top)) {
      return {top, next: header, end: index};
    }
    setAside(rows.slice(index, header.end), 'header');
    row.sender = isTop && senderIn(header.from);
    top ??= isTop ? header : null;
    index = header.end;
  }
  return {top, next: null, end: rows.length};
}

// The end of a quote, from its last paragraph or question on, is a prompt if the
// reader answers it. The rest is set aside, bar a passage that they lead up to.
function markQuote(quoted, above, below) {
  const start = quoted.findLastIndex(
    (row, at) =>
      at === 0 ||
      row.afterGap ||
      hasMarker(row) ||
      quoted[at - 1].text.endsWith('?'),
  );
  const [first, ...rest] = quoted.slice(start);
  const text = [first, ...rest].map(row => row.text).join(' ');
  const isAnswered =
    isSaid(below) &&
    text.length <= LONGEST_PROMPT &&
    (text.includes('?') || above?.aside !== 'header');
  if (!(isSaid(above) && above.text.endsWith(':'))) {
    setAside(isAnswered ? quoted.slice(0, start) : quoted, 'quoted');
  }
  if (isAnswered) {
    Object.assign(first, {text, isPrompt: true});
    rest.forEach(row => (row.isInPrompt = true));
  }
}

function markQuotes(rows, depth) {
  const isQuoted = row => row?.depth > depth && !row.aside;
  for (let start = 0, end = 0; start < rows.length; start = end += 1) {
    while (isQuoted(rows[end])) {
      end += 1;
    }
    if (end > start) {
      markQuote(rows.slice(start, end), rows[start - 1], rows[end]);
    }
  }
}

function markMessage(rows, level) {
  if (rows.length === 0 || level > DEEPEST) {
    return;
  }
  const depth = rows.reduce((low, row) => Math.min(low, row.depth), Infinity);
  const {top, next, end} = markHeaders(rows, depth);
  const [message, below] = [rows.slice(0, end), rows.slice(end)];
  message.forEach((row, index) => {
    const above = message[index - 1];
    // Nobody answers the name under a quoted message.
    row.followsQuote = above?.depth > depth && !endsMessage(above);
  });
  const own = message.filter(row => row.depth === depth && !row.aside);
  markCourtesies(own, own.length < rows.length);

  const saysNothing = !own.some(isSaid);
  if (saysNothing && !next) {
    markMessage(
      message.filter(row => row.depth > depth && !row.aside),
      level + 1,
    );
    return;
  }
  markQuotes(message, depth);
  const isSameSender = top?.from && top.from === next?.from;
  if (saysNothing || next?.isForwarded || top?.isForwarding || isSameSender) {
    markMessage(below, level + 1);
  } else {
    setAside(below, 'quoted');
  }
}

// The same rows, where each that is no feedback has the reason to set it `aside`,
// and a quoted question `isPrompt`. A message that is forwarded, or quoted with
// nothing said about it, is feedback too.
export function readMail(sourceRows) {
  const rows = sourceRows.map(row => ({...row}));
  markMessage(rows, 0);
  return rows;
}
