import sortedIndexBy from 'lodash/sortedIndexBy';
import {useDeferredValue, useState} from 'react';

// The window moves this many points at a time, and reaches as far past the edges.
const STEP = 50;

// The items worth drawing along one axis of the map, and how to follow a scroll.
export function useMapWindow({items, length}, viewSize) {
  const [scrolled, setScrolled] = useState(0);
  // What is past the edge can wait until the rest has shown.
  const margin = useDeferredValue(2 * STEP, 0);
  // The map may have shrunk since it was scrolled.
  const from = Math.min(scrolled, length - viewSize) - STEP;
  const indexAt = start => sortedIndexBy(items, {start}, 'start');
  return [
    items.slice(
      Math.max(0, indexAt(from) - 1),
      indexAt(scrolled + viewSize + margin),
    ),
    offset => setScrolled(Math.floor(Math.max(0, offset) / STEP) * STEP),
  ];
}
