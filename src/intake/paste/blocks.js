import {isBare, readHeading, readLeadIn} from './headings';
import {hasWords, isDivider, squeezeSpaces} from './lines';
import {
  isMarkedAsQuestion,
  markerReader,
  stripAnswerMarker,
  stripMarkers,
} from './markers';
import {endsWithStop, isQuestion, startsWithCapital} from './sentences';
import {continuesAbove, hasWrapWidth, joinWrapped} from './wrapping';

const HASHES = /^#{1,6}(?= )/;
const EMPHASIZED = /^(?:\*\*?|__?)[^*_]+(?:\*\*?|__?):?$/;
const UNDERLINE = /^(?:-{3,}|={3,})$/;

const isPlain = row => !row.aside && !row.isPrompt && !row.table;

// Takes the markers off, and sets aside rules and empty list items.
function readMarkers(rows) {
  const readMarker = markerReader();
  return rows.map((row, index) => {
    const line = row.text;
    if (row.isPrompt) {
      readMarker(line);
    }
    if (!isPlain(row)) {
      return {...row, line};
    }
    const {content, number} = readMarker(row.raw);
    const above = rows[index - 1];
    const squeezed = squeezeSpaces(content);
    const text =
      above && isMarkedAsQuestion(above.text)
        ? stripAnswerMarker(squeezed)
        : squeezed;
    const mayAnswer = !above || above.isPrompt || isQuestion(above.text);
    if (isDivider(line) || text === '') {
      const isEmpty = isDivider(line) ? line.length > 1 : number !== 1;
      const isAnswer = mayAnswer && !UNDERLINE.test(line);
      return {
        ...row,
        line,
        aside: isEmpty && !isAnswer ? 'divider' : undefined,
      };
    }
    const level = HASHES.exec(line)?.[0].length;
    const isItem = !level && text !== line;
    const isNumbered = stripMarkers(line) !== line;
    return {...row, line, text, number, level, isItem, isNumbered};
  });
}

// The "7." of "7. The Storm" may be a chapter's number.
function readNumberedName({line, isNumbered, isItem}, finder) {
  const title = isNumbered && stripMarkers(line);
  if (!title) {
    return null;
  }
  return [line, `chapter ${line}`, ...(isItem ? [] : [title])]
    .map(name => readHeading(name, finder))
    .find(heading => heading?.form === 'name');
}

// A short line without a full stop, between sentences.
const standsAmongProse = (row, above, below) =>
  !row.isItem &&
  !row.isMessage &&
  (!above || !isPlain(above) || endsWithStop(above.line)) &&
  Boolean(below) &&
  startsWithCapital(below.line) &&
  (endsWithStop(below.line) || hasWrapWidth(below.line));

function readLayout(row, above, below, finder) {
  const isMarked =
    Boolean(row.level) ||
    row.text.endsWith(':') ||
    EMPHASIZED.test(row.text) ||
    (below?.afterGap === false && UNDERLINE.test(below.line));
  const leadsList =
    Boolean(below?.isItem) &&
    (!row.isItem ||
      below.indent.length > row.indent.length ||
      (row.number !== undefined && below.number === undefined));
  const heading =
    readNumberedName(row, finder) ??
    readHeading(row.text, finder, isMarked || leadsList) ??
    (standsAmongProse(row, above, below) ? readLeadIn(row.text, finder) : null);
  // In a list of names, one may also be a chapter's title.
  const isListed = heading?.isTitle && row.isItem && !leadsList;
  return {...row, isMarked, leadsList, heading: isListed ? null : heading};
}

const canJoin = (above, row) =>
  isPlain(above) &&
  isPlain(row) &&
  !row.afterGap &&
  !row.isItem &&
  !row.level &&
  !row.isMessage &&
  !above.level &&
  hasWords(row.line);

// Paragraphs and list items, with their wrapped lines joined and their headings
// read. What earlier steps noted on a block's first row stays on the block.
export function readBlocks(sourceRows, finder) {
  const rows = readMarkers(sourceRows).map((row, index, all) =>
    isPlain(row)
      ? readLayout(row, all[index - 1], all[index + 1], finder)
      : row,
  );
  const groups = [];
  rows.forEach((row, index) => {
    const group = groups.at(-1);
    const goesOn =
      group &&
      canJoin(rows[index - 1], row) &&
      !isBare(group[0].heading) &&
      // "12. teh" under "9. a long line" is the next entry, in turn or not.
      !(row.isNumbered && group[0].isNumbered && !group[0].isItem) &&
      continuesAbove(rows, index, group.length > 1);
    if (goesOn) {
      group.push(row);
    } else {
      groups.push([row]);
    }
  });
  // Some programs copy paragraphs with no blank line between them. Between two
  // headings, though, such lines are rather a list.
  const hasGaps = rows.slice(1).some(row => row.afterGap);
  const lastHeading = groups.findLastIndex(([first]) => first.heading);
  return groups.map(([first, ...rest], index) => ({
    ...first,
    text: joinWrapped([first.text, ...rest.map(row => row.line)]),
    opensParagraph: first.afterGap || (!hasGaps && index >= lastHeading),
  }));
}
