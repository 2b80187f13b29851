import clamp from 'lodash/clamp';
import max from 'lodash/max';
import sumBy from 'lodash/sumBy';
import {GUTTER, TYPE} from '../../theme/metrics';
import {entryName} from '../../wording/entry_name';
import {foldRuns} from '../../utils/fold_runs';

const NAME_PADDING = 6;

// The most that a character takes, in widths of an "n".
const CHARACTER_WIDTHS = [
  [/[ijl.,:;'’!|]/, 0.55],
  [/[frt ()-]/, 0.75],
  [/[a-ln-vx-z\dß-ÿ]/, 1.05],
  [/[A-LN-VX-Zwа-я]/, 1.4],
  [/[ -ӿ]/, 1.7],
];

const widthOf = text =>
  sumBy(
    [...text],
    character =>
      CHARACTER_WIDTHS.find(([kind]) => kind.test(character))?.[1] ?? 2.3,
  );

// Lays items end to end, and gives each its `start`.
function inLine(items) {
  let length = 0;
  const placed = items.map(item => {
    length += item.size;
    return {...item, start: length - item.size};
  });
  return {items: placed, length};
}

// A column is as wide as its name's longest word, so that none breaks inside,
// and as half the name, so that three lines hold it.
function columnFor(card, leastWidth, letterWidth) {
  const name = entryName('tag', card.tag);
  const whole = widthOf(name);
  const words = name.split(' ').map(widthOf);
  const size = Math.max(
    leastWidth,
    Math.ceil(max([...words, whole / 2]) * letterWidth) + NAME_PADDING,
  );
  const fitsOneLine = whole * letterWidth + NAME_PADDING <= size;
  return {
    card,
    name,
    size,
    lines: fitsOneLine ? 1 : Math.min(words.length, 3),
  };
}

const runKindOf = row => (row.hasNotes ? null : row.readers > 0);

// Where everything on the map goes. `letter` is the drawn size of an "n" in a
// tag's name. At 360 points, four short tags fit, with the edge of a fifth.
export function layOutMap({cards, works, rows}, screenWidth, letter) {
  const scale = Math.max(1, letter.height / TYPE.small.lineHeight);
  const shown = [...cards, ...works];
  const nameWidth = clamp(screenWidth * 0.29, 96, 200) * Math.min(scale, 1.4);
  const leastWidth = clamp(
    (screenWidth - nameWidth - GUTTER) / shown.length,
    62 * scale,
    120 * scale,
  );
  const columns = shown.map(card => columnFor(card, leastWidth, letter.width));
  const runs = foldRuns(rows, runKindOf).map(({kind, items}) => ({
    rows: items,
    isFolded: kind !== null,
    size: (kind === null ? 54 : 28) * scale,
  }));
  return {
    nameWidth,
    headerHeight: max(columns.map(column => column.lines)) * letter.height + 29,
    across: inLine(columns),
    down: inLine(runs),
    most: max(shown.map(card => max(card.cells.map(cell => cell.readers)))),
  };
}
