import {MOST_AHEAD_MS} from '../../src/rules/history.js';
import {toTimestamp} from '../time.js';

// Every later edit has to beat a row's stamp, so one wrong clock would hold the
// row in the future for good. Returns the row with each stamp that is over a
// day ahead of `now` lowered to `to`, or the same row if its stamp is sound.
export function lowerStamps(row, now, to) {
  const limit = toTimestamp(now + MOST_AHEAD_MS);
  const lower = stamp => (stamp > limit ? toTimestamp(to) : stamp);
  const times = Object.entries(row.history?.times ?? {});
  const stamps = [row.updatedAt, ...times.map(([, time]) => time)];
  if (stamps.every(stamp => stamp <= limit)) {
    return row;
  }
  return {
    ...row,
    updatedAt: lower(row.updatedAt),
    deletedAt: row.deletedAt && lower(row.deletedAt),
    ...(row.history && {
      history: {
        ...row.history,
        times: Object.fromEntries(
          times.map(([field, time]) => [field, lower(time)]),
        ),
      },
    }),
  };
}

// The earliest time at which a pushed row still beats the stored one, and the
// version that it was made on.
export function earliestStamp(row, stored, now) {
  const madeOn = Date.parse(row.history?.times.madeOn);
  return Math.max(
    now,
    stored ? Date.parse(stored.updatedAt) + 1 : 0,
    madeOn < now + MOST_AHEAD_MS ? madeOn + 1 : 0,
  );
}
