import {Platform} from 'react-native';

const WITHIN_MS = 300;
const WITHIN_POINTS = 24;

let last = null;

// A tap often puts something else under the finger: the next row, a sheet, the
// screen below. True for the second tap of a double tap that lands on that,
// or on the same control if that `actsOnce`.
export function isStrayTap(
  control,
  {pageX, pageY, detail} = {},
  actsOnce = false,
) {
  const previous = last;
  last = {control, pageX, pageY, time: Date.now()};
  if (!previous || (previous.control === control && !actsOnce)) {
    return false;
  }
  // A browser counts the clicks itself.
  return Platform.OS === 'web'
    ? detail > 1
    : last.time - previous.time < WITHIN_MS &&
        Math.hypot(pageX - previous.pageX, pageY - previous.pageY) <
          WITHIN_POINTS;
}
