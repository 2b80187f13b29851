// The crash reporter needs the account, which needs the database, so it listens
// here and nothing below it has to import it.
const listeners = new Set();

export function watchUnexpected(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

// For an error that was caught. One with a `code` has words of its own on
// screen; any other is a fault in the app.
export function reportUnexpected(error) {
  if (error?.code === undefined) {
    listeners.forEach(listener => listener(error));
  }
}
