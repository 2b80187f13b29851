import {isDivider} from './lines';

const LONGEST_PROMPT = 1000;

// Each run of quoted rows, with the rows above and below it.
function findQuotes(rows, depth) {
  const quotes = [];
  rows.forEach((row, index) => {
    if (row.depth === depth || row.aside) {
      return;
    }
    if (quotes.at(-1)?.below !== row) {
      quotes.push({above: rows[index - 1], rows: []});
    }
    const quote = quotes.at(-1);
    quote.rows.push(row);
    quote.below = rows[index + 1];
  });
  return quotes;
}

// The last paragraph of a quote, or the last of the questions that it lists.
function lastPart(rows) {
  const start = rows.findLastIndex(
    (row, index) =>
      index === 0 ||
      row.afterGap ||
      /^(?:\d{1,3}[.)]|[-*•]) /.test(row.text) ||
      rows[index - 1].text.endsWith('?'),
  );
  return rows.slice(start);
}

// What a reader quotes and then answers is a prompt. Other quotes are set
// aside, bar a passage that a line of the reader's leads up to.
export function markQuotes(rows, depth) {
  const quotes = findQuotes(rows, depth);
  for (const {above, below, rows: quoted} of quotes) {
    const isOwn = row => row && !row.aside && !isDivider(row.text);
    const prompt = lastPart(quoted);
    const text = prompt.map(row => row.text).join(' ');
    const isWholeMessage = quotes.length === 1 && above?.aside === 'header';
    const isAnswered =
      isOwn(below) &&
      text.length <= LONGEST_PROMPT &&
      (text.includes('?') || !isWholeMessage);
    const isLedUpTo = isOwn(above) && above.text.endsWith(':');
    const unanswered = isAnswered ? quoted.slice(0, -prompt.length) : quoted;
    for (const row of isLedUpTo ? [] : unanswered) {
      row.aside = 'quoted';
    }
    if (isAnswered) {
      prompt.forEach((row, index) =>
        Object.assign(
          row,
          index === 0 ? {text, isPrompt: true} : {isPartOfPrompt: true},
        ),
      );
    }
  }
}
