import {listenToWindow} from './window_events';

// NetInfo's browser version skips these two events wherever the browser has
// `navigator.connection`.
export function watchConnection(listener) {
  const report = () => listener(navigator.onLine);
  report();
  return listenToWindow({online: report, offline: report});
}
