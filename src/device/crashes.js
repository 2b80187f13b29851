// Hermes tracks rejected promises only when asked. A debug build has asked
// already, to show them, and a second tracker would replace that one.
function trackRejections(onUnhandled) {
  if (!__DEV__) {
    globalThis.HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled,
    });
  }
}

// Calls `listener(error)` for each uncaught error or rejected promise; returns
// what stops that.
export function watchCrashes(listener) {
  const previous = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    try {
      listener(error);
    } finally {
      previous(error, isFatal);
    }
  });
  trackRejections((id, error) => listener(error));
  return () => {
    ErrorUtils.setGlobalHandler(previous);
    trackRejections(() => {});
  };
}
