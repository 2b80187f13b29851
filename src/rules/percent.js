// Multiplying first keeps 29 of 50 at 58, where 0.58 × 100 would round down.
export const percentOf = (part, whole) =>
  whole === 0 ? 0 : Math.floor((100 * part) / whole);
