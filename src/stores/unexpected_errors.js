// The crash reporter needs the account, which needs the database, so it listens
// here and nothing below it has to import it.
const listeners = new Set();

export function watchUnexpected(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

// The app's and the backend's codes. A library's are in capitals, or numbers.
const OWN_CODE = /^[a-z_]+$/;

// For an error that was caught. One with a code of the app's has words of its
// own on screen; any other is a fault that nobody would otherwise hear of.
export function reportUnexpected(error) {
  if (!OWN_CODE.test(error?.code ?? '')) {
    if (__DEV__) {
      // eslint-disable-next-line no-console
      console.error(error);
    }
    listeners.forEach(listener => listener(error));
  }
}
