import {DAY, toTimestamp} from '../time.js';

// Every later edit has to beat a row's stamp, so one wrong clock would hold the
// row in the future for good. Returns the row with each stamp that is over a
// day ahead of `now` lowered to `to`, or the same row if its stamp is sound.
export function lowerStamps(row, now, to) {
  const limit = toTimestamp(now + DAY);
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
