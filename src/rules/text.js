// With the `u` flag a surrogate pair is one code point, so this matches only
// the lone halves. PostgreSQL and UTF-8 can hold neither those nor U+0000.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000\ud800-\udfff]/gu;

export const stripUnstorable = text => text.replace(UNSTORABLE, '');

export const isStorable = text => text.search(UNSTORABLE) === -1;

// What is stored of anything a user types.
export const cleanText = text => stripUnstorable(text).trim().normalize('NFC');

// The one measure behind every limit and every counter on screen.
export const textLength = text => Array.from(cleanText(text)).length;

// Tag names with one key are one tag.
export const nameKey = name => cleanText(name).toLowerCase();
