// With the `u` flag a surrogate pair is one code point, so this matches only
// the lone halves. PostgreSQL and UTF-8 can hold neither those nor U+0000.
// eslint-disable-next-line no-control-regex
const UNSTORABLE = /[\u0000\ud800-\udfff]/gu;

export const stripUnstorable = text => text.replace(UNSTORABLE, '');

export const isStorable = text => text.search(UNSTORABLE) === -1;

// Normalizing is quadratic in a run of combining marks. No script stacks 30, and
// Unicode's stream-safe format breaks longer runs with this invisible joiner.
const LONG_MARK_RUN = /[^\P{M}\u034f]{30}(?=[^\P{M}\u034f])/gu;

export const normalize = (text, form) =>
  text.replace(LONG_MARK_RUN, '$&\u034f').normalize(form);

// What is stored of anything a user types.
export const cleanText = text => normalize(stripUnstorable(text).trim(), 'NFC');

// The one measure behind every limit and every counter on screen.
export const textLength = text => Array.from(cleanText(text)).length;

// Tag names with one key are one tag.
export const nameKey = name => cleanText(name).toLowerCase();
