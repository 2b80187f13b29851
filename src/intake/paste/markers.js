const BULLETS = [
  // Word's bullets arrive as characters of the private use area. Several in a
  // row are a rating.
  /[•‣⁃⁌⁍∙⋅·・･⦁⦾⦿☙❥❧❖❑❒✦✧\u25a0-\u25ff\u2794-\u27be\u2b1b-\u2b2f\uf020-\uf0ff]\ufe0f?(?![•\u25a0-\u25ff])/uy,
  /(?:[-–—]{1,3}|[*+>→⇒]|\[[ xX]\]|☐)(?=\s|$)/uy,
  /[o§Øü](?=\t(?!\d)|\s+\p{Lu})/uy,
  // A dash may touch its text, but "-5 degrees" and "-ly adverbs" keep theirs.
  /[-–]{1,2}(?=\p{L})(?!(?:ly|ing|ed|er|est|ness|tion|ish|s)\b)/uy,
  /#{1,6}(?=\s)(?!\sof\b)/uy,
];

// A capital with a full stop is an initial.
const LETTERS = [
  /\(?(?:[a-zA-Z]|[ivx]{2,4})\)(?=\s|\p{Lu}|\p{Lo})/uy,
  /(?:[a-i]|[ivx]{2,4})\.(?=\s+\p{L}(?!\.))/uy,
];

// Four digits are a year.
const NUMBERS = [
  /\d{1,3}\.(?=\s|$|\p{Lu}\p{Ll}|\p{Lo})/uy,
  /(?:\(?\d{1,3}|\d{1,3}\.)\)(?=\s|$|\p{Lu}|\p{Lo})/uy,
  /（\d{1,3}）|\d{1,3}[、．）](?!\d)/uy,
];

const UNNUMBERED = [...BULLETS, ...LETTERS];
const MARKERS = [...UNNUMBERED, ...NUMBERS];
const SPACES = /\s+/y;
const NUMBER_WITHIN = /[\s(](\d{1,3})[.)](?!\d)/g;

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

export const hasMarker = row => stripMarkers(row.text) !== row.text;

// Gives a function that takes the markers off each text in turn, as `{content,
// number}`. A number that is not the next of a list stays: it may be a page.
export function markerReader(numberAbove = 0) {
  const expected = new Set([numberAbove + 1]);

  function take(number) {
    const isNext = expected.delete(number) || number === 1;
    if (isNext) {
      expected.add(number + 1);
    }
    return isNext;
  }

  return text => {
    const numbered = stripAll(text, UNNUMBERED);
    const afterNumber = stripAll(numbered, NUMBERS);
    const marker = numbered.slice(0, numbered.length - afterNumber.length);
    const [number, ...others] = (marker.match(/\d+/g) ?? []).map(Number);
    const isItem = others.length === 0 && take(number);
    const content = isItem ? stripAll(afterNumber, UNNUMBERED) : numbered;
    // A list may begin in the middle of a line.
    for (const [, within] of content.matchAll(NUMBER_WITHIN)) {
      take(Number(within));
    }
    return {content, number: isItem ? number : undefined};
  };
}
