import range from 'lodash/range';
import {useDeferredValue, useState} from 'react';

// The window moves this many cells at a time, and reaches as far past the edges.
const STEP = 2;

// The indexes worth drawing along one axis of the map, and how to follow a scroll.
export function useMapWindow(count, cellSize, viewSize) {
  const [step, setStep] = useState(0);
  const inView = Math.ceil(viewSize / cellSize);
  // What is past the edge can wait until the rest has shown.
  const margin = useDeferredValue(2 * STEP, 0);
  const end = Math.min(count, step * STEP + inView + margin);
  const start = Math.max(
    0,
    Math.min((step - 1) * STEP, end - inView - 2 * STEP),
  );
  return [
    range(start, end),
    offset => setStep(Math.floor(Math.max(0, offset) / cellSize / STEP)),
  ];
}
