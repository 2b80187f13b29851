import sortedIndexBy from 'lodash/sortedIndexBy';
import {useState} from 'react';

// The window moves this many points at a time, and reaches as far past the edges.
const STEP = 100;

// The items worth drawing along one axis of the map, and how to follow a scroll.
export function useMapWindow({items, length}, viewSize) {
  // What is past the edge waits for the first scroll.
  const [scrolled, setScrolled] = useState(null);
  const end = scrolled === null ? viewSize : scrolled + viewSize + 2 * STEP;
  // The map may have shrunk since it was scrolled.
  const from = Math.min(scrolled ?? 0, length - viewSize) - STEP;
  const indexAt = start => sortedIndexBy(items, {start}, 'start');
  return [
    items.slice(Math.max(0, indexAt(from) - 1), indexAt(end)),
    offset => setScrolled(Math.floor(Math.max(0, offset) / STEP) * STEP),
  ];
}
