// Waits for a Web Lock, and resolves to the function that gives it up. The
// browser gives it up too, when the page or the worker ends.
export const holdLock = name =>
  new Promise((resolve, reject) => {
    navigator.locks.request(name, () => new Promise(resolve)).catch(reject);
  });
