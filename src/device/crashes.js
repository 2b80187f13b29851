// Calls `listener(error)` for each uncaught error; returns what stops that.
export function watchCrashes(listener) {
  const previous = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    try {
      listener(error);
    } finally {
      previous(error, isFatal);
    }
  });
  return () => ErrorUtils.setGlobalHandler(previous);
}
