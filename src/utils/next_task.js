// Not a timer, which a hidden tab runs only once a second.
export const nextTask = () =>
  new Promise(resolve => {
    const {port1, port2} = new globalThis.MessageChannel();
    port1.onmessage = () => resolve(port1.close());
    port2.postMessage(null);
  });
