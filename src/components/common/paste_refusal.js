const LONGEST = 10_000;
const MOST_LINES = 5000;
// More than a keystroke or a suggested word adds.
const TYPED = 100;

// No script stacks accents like this.
const MARK_PILE = /(?:^|\P{M})\p{M}{200}/u;
// A browser takes many seconds to find where such a run can break.
const ENDLESS_RUN = /(?:^|\s)\S{10000}/;

// Why a field that holds `value` must not draw `text`, since that would freeze
// the screen, or null. One whose `longest` is Infinity splits a paste itself.
export function refusalOf(text, value = '', longest = LONGEST) {
  if (MARK_PILE.test(text) && !MARK_PILE.test(value)) {
    return 'piled_marks';
  }
  const isTooLong = () =>
    text.length > longest ||
    ENDLESS_RUN.test(text) ||
    (longest < Infinity && text.split('\n').length > MOST_LINES);
  return text.length > value.length + TYPED && isTooLong()
    ? 'long_paste'
    : null;
}
