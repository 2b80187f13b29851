// Not a timer, which Android stops while the screen is locked.
export const nextTask = () =>
  new Promise(resolve => requestIdleCallback(resolve));
