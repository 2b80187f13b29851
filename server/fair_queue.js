// Returns `inTurn(client, work)`, which runs up to `width` jobs at once. Clients
// take turns, so one that sends many jobs mostly delays itself.
export function createFairQueue(width) {
  // In the order of their turns.
  const jobsByClient = new Map();
  let running = 0;

  function startNext() {
    if (running === width || jobsByClient.size === 0) {
      return;
    }
    const [[client, jobs]] = jobsByClient;
    const start = jobs.shift();
    jobsByClient.delete(client);
    if (jobs.length > 0) {
      jobsByClient.set(client, jobs);
    }
    running++;
    start();
  }

  return async function inTurn(client, work) {
    await new Promise(start => {
      jobsByClient.set(client, [...(jobsByClient.get(client) ?? []), start]);
      startNext();
    });
    try {
      return await work();
    } finally {
      running--;
      startNext();
    }
  };
}
