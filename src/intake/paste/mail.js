import sumBy from 'lodash/sumBy';
import {LIMITS} from '../../rules/limits';
import {markGreeting} from './greetings';
import {isDivider} from './lines';
import {readMailHeader} from './mail_headers';
import {markQuotes} from './quotes';
import {endsMessage, markSignOffs} from './sign_offs';

// How many messages within messages are looked into.
const DEEPEST = 8;
const POINTS_BELOW =
  /\b(?:fyi|forwarding|forwarded|(?:see|comments|notes|answers|thoughts|feedback|replies|responses) (?:are |is )?(?:below|inline))\b/i;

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
    const isNext = header.isForwarded || !isQuoted;
    if (isNext && !(isTop && isOwn && !top)) {
      return {top, next: header, end: index};
    }
    setAside(rows.slice(index, header.end), 'header');
    top ??= isTop ? header : null;
    index = header.end;
  }
  return {top, next: null, end: rows.length};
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
  markSignOffs(own, markGreeting(own) || Boolean(top || next));

  const said = own.filter(row => !row.aside && !isDivider(row.text));
  const quoted = message.filter(row => row.depth > depth && !row.aside);
  const isBrief = sumBy(said, row => row.text.length) <= LIMITS.summary;
  const isForward = next?.isForwarded || top?.isForwarding;
  const passesOn =
    said.length === 0 ||
    (isBrief &&
      !said.some(row => row.followsQuote) &&
      (isForward || POINTS_BELOW.test(said.at(-1).text)));

  if (passesOn && (next || quoted.length > 0)) {
    setAside(said, 'coverNote');
  }
  if (passesOn && !next) {
    markMessage(quoted, level + 1);
    return;
  }
  markQuotes(message, depth);
  const isSameSender = top?.from && top.from === next?.from;
  if (passesOn || isForward || isSameSender) {
    markMessage(below, level + 1);
  } else {
    setAside(below, 'quoted');
  }
}

// Gives each row that is no feedback the reason to set it `aside`, and marks a
// quoted question with `isPrompt`. A message that is forwarded, or quoted with
// nothing said about it, is the feedback.
export function readMail(sourceRows) {
  const rows = sourceRows.map(row => ({...row}));
  markMessage(rows, 0);
  return rows.flatMap(row => {
    if (row.isPartOfPrompt) {
      return [];
    }
    return row.greeting
      ? [{...row, text: row.greeting, aside: 'greeting'}, row]
      : row;
  });
}
