export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// The database holds times as milliseconds; the API holds them as text.
export const toTimestamp = milliseconds => new Date(milliseconds).toISOString();

export const toSeconds = milliseconds => Math.floor(milliseconds / SECOND);
