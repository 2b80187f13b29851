const BULLETS = [
  // Word's bullets arrive as characters of the private use area.
  /[•◦▪▫■□●○‣⁃∙·・➢➤►\uf0a7\uf0b7\uf0d8]/u,
  /(?:[-–—]{1,3}|[*+>])(?=\s|$)/u,
  // A dash may touch its text, but "-5 degrees" and "-ly adverbs" keep theirs.
  /[-–]{1,2}(?=\p{L})(?!(?:ly|ing|ed|er|est|ness|tion|ish|s)\b)/u,
  /#{1,6}(?=\s)(?!\sof\b)/u,
];

// Four digits are a year, and a capital with a full stop is an initial.
const NUMBERING = [
  /\d{1,3}\.(?=\s|$|\p{Lu}\p{Ll}|\p{Lo})/u,
  /(?:\(?(?:\d{1,3}|[a-zA-Z]|[ivx]{2,4})|\d{1,3}\.)\)(?=\s|$|\p{Lu}|\p{Lo})/u,
  /(?:[a-h]|[ivx]{2,4})\.(?=\s\p{Lu})/u,
  /（\d{1,3}）|\d{1,3}[、．）](?!\d)/u,
];

function stripperOf(patterns) {
  const anyOne = patterns.map(pattern => pattern.source).join('|');
  const marker = new RegExp(`(?:${anyOne})\\s*`, 'uy');
  return text => {
    let start = 0;
    marker.lastIndex = 0;
    while (marker.test(text)) {
      start = marker.lastIndex;
    }
    return text.slice(start);
  };
}

export const stripBullets = stripperOf(BULLETS);

export const stripMarkers = stripperOf([...BULLETS, ...NUMBERING]);
