import {listenToWindow} from './window_events';

export function watchCrashes(listener) {
  // Notices such as ResizeObserver's come as events that hold no error.
  const report = error => error instanceof Error && listener(error);
  return listenToWindow({
    error: event => report(event.error),
    unhandledrejection: event => report(event.reason),
  });
}
