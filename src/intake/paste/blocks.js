import {isHeading, readPlace, withNumberLabels} from './headings';
import {hasWords, isDivider} from './lines';
import {markerReader} from './markers';
import {isQuestion} from './sentences';
import {continuesAbove, joinWrapped} from './wrapping';

const HASHES = /^#{1,6}(?= )/;
const UNDERLINE = /^(?:-{3,}|={3,})$/;

// Takes the markers off, which stay in `line`. A rule or an empty list item
// `isBlank`.
export function readMarkers(rows) {
  const readMarker = markerReader();
  return rows.map((row, index) => {
    const [above, line, below] = [rows[index - 1], row.text, rows[index + 1]];
    const {content: text, number} = readMarker(line);
    if (row.aside || row.isPrompt) {
      return {...row, line};
    }
    if (isDivider(line) || text === '') {
      const isEmpty = isDivider(line) ? line.length > 1 : number !== 1;
      const mayAnswer = above
        ? above.isPrompt || isQuestion(above.text)
        : !below;
      const isAnswer = mayAnswer && !UNDERLINE.test(line);
      return {...row, line, isBlank: isEmpty && !isAnswer};
    }
    const level = HASHES.exec(line)?.[0].length;
    const isMarked =
      Boolean(level) ||
      row.isBold ||
      text.endsWith(':') ||
      (below?.afterGap === false && UNDERLINE.test(below.text));
    const isItem = !level && text !== line;
    return {...row, line, text, number, level, isItem, isMarked};
  });
}

// Whether a row is an item of a list that belongs to the row `lead`.
export const isItemOf = (lead, row) =>
  Boolean(row?.isItem) &&
  (!lead.isItem ||
    row.indent.length > lead.indent.length ||
    (lead.number !== undefined && row.number === undefined));

const isPlain = row => !row.aside && !row.isPrompt;

const canJoin = (above, row) =>
  [above, row].every(one => isPlain(one) && !one.level && !one.isMessage) &&
  !row.afterGap &&
  !row.isItem &&
  row.turn === above.turn &&
  hasWords(row.line);

// Paragraphs and list items, with their wrapped lines joined and their `place`
// read. What earlier steps noted on a block's first row stays on the block.
export function readBlocks(sourceRows, finder) {
  const marked = readMarkers(sourceRows);
  const placed = marked.flatMap((source, index) => {
    const isAfterRule =
      marked[index - 1]?.isBlank && !marked[index - 2]?.isMarked;
    const row = {
      ...source,
      afterGap: source.afterGap || isAfterRule,
      textAbove: !source.afterGap && marked[index - 1]?.text,
      leadsList: isItemOf(source, marked[index + 1]),
    };
    return row.isBlank
      ? []
      : {...row, place: isPlain(row) && readPlace(row, finder)};
  });
  const rows = withNumberLabels(placed, finder);
  const groups = [];
  rows.forEach((row, index) => {
    const group = groups.at(-1);
    const goesOn =
      group &&
      canJoin(rows[index - 1], row) &&
      !isHeading(group[0]) &&
      continuesAbove(rows, index, group.length > 1);
    if (goesOn) {
      group.push(row);
    } else {
      groups.push([row]);
    }
  });
  return groups.map(([first, ...rest]) => ({
    ...first,
    text: joinWrapped([first.text, ...rest.map(row => row.line)]),
  }));
}
