// Returns `advance(amount)`, which reports each whole percent of `total` once.
export function createProgress(total, onProgress) {
  let done = 0;
  let reported = 0;
  return function advance(amount) {
    done += amount;
    const percent = Math.floor((100 * done) / Math.max(total, done, 1));
    if (percent > reported) {
      reported = percent;
      onProgress?.(percent / 100);
    }
  };
}
