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

// Soft hyphens, zero-width spaces and marks of direction.
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;

// These change how letters and emoji are drawn, so a name keeps them.
const SHAPING = /\u200c|\u200d|\ufe0e|\ufe0f/g;

// The sign of a hashtag, but not that of "#1".
const LEADING_HASH = /^[#＃][#＃ ]*(?=[^#＃ \d])/;

// A typed name without the differences that nobody means.
export const tidyName = name =>
  cleanText(name.replace(INVISIBLE, '').replace(/\s+/g, ' ')).replace(
    LEADING_HASH,
    '',
  );

// Tag names with one key are one tag. A stored name can be wholly invisible.
export const nameKey = name =>
  (tidyName(name.replace(SHAPING, '')) || cleanText(name))
    .replace(/[‘’‛ʼ`´′]/g, "'")
    .replace(/[“”„]/g, '"')
    .toLowerCase();
