const BULLETS = [
  // Word's bullets arrive as characters of the private use area.
  /[•◦▪▫■□●○‣⁃∙·・➢➤►\uf0a7\uf0b7\uf0d8]/uy,
  /(?:[-–—]{1,3}|[*+>])(?=\s|$)/uy,
  // A dash may touch its text, but "-5 degrees" and "-ly adverbs" keep theirs.
  /[-–]{1,2}(?=\p{L})(?!(?:ly|ing|ed|er|est|ness|tion|ish|s)\b)/uy,
  /#{1,6}(?=\s)(?!\sof\b)/uy,
];

// Four digits are a year, and a capital with a full stop is an initial.
const NUMBERING = [
  /\d{1,3}\.(?=\s|$|\p{Lu}\p{Ll}|\p{Lo})/uy,
  /(?:\(?(?:\d{1,3}|[a-zA-Z]|[ivx]{2,4})|\d{1,3}\.)\)(?=\s|$|\p{Lu}|\p{Lo})/uy,
  /(?:[a-h]|[ivx]{2,4})\.(?=\s\p{Lu})/uy,
  /（\d{1,3}）|\d{1,3}[、．）](?!\d)/uy,
];

const MARKERS = [...BULLETS, ...NUMBERING];
const SPACES = /\s+/y;

function stripAll(text, patterns) {
  let start = 0;
  const skip = pattern => {
    pattern.lastIndex = start;
    const isThere = pattern.test(text);
    start = isThere ? pattern.lastIndex : start;
    return isThere;
  };
  while (patterns.some(skip)) {
    skip(SPACES);
  }
  return text.slice(start);
}

export const stripBullets = text => stripAll(text, BULLETS);

export const stripMarkers = text => stripAll(text, MARKERS);
