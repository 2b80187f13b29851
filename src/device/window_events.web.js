// Adds listeners by event name, and returns the function that removes them.
export function listenToWindow(listeners) {
  const subscription = new AbortController();
  for (const [type, listener] of Object.entries(listeners)) {
    window.addEventListener(type, listener, {signal: subscription.signal});
  }
  return () => subscription.abort();
}
