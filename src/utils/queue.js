// Returns `inTurn(job)`, which runs jobs one after another. One that fails
// rejects its own result and holds up no other.
export function createQueue() {
  let last = Promise.resolve();
  return function inTurn(job) {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
}
