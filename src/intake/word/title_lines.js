import {LIMITS} from '../../rules/limits';
import {cleanText} from '../../rules/text';
import {hasWords, squeezeSpaces} from '../paste/lines';
import {isUnnumbered, keyWords, sectionKeys} from '../paste/section_keys';

const LONGEST_LINE = 2 * LIMITS.sectionName;
const HIGHEST_NUMBER = 300;

const OPENS_SPEECH = /^["“„‘«»]|^[-–—] ?\p{L}.*[.!?…]$/u;
const ENDS_SENTENCE = /[.,;:…"”»]$/;
// "7." and "Chapter 7. In which the cat comes back." are no sentences.
const LABEL_THEN_STOP = /^(?:\S+ )?\S+[.:](?: |$)/;
// In "Chapter<tab>7" the number is the chapter's own.
const PAGE_NUMBER = /(?<!^\p{L}+\.?)(?:\t|\.{3}|…) ?\d+$/u;
// "Chapter 2 was the hardest" only mentions one.
const GOES_ON = /^\S+ \S*[\p{L}\p{N}] \p{Ll}/u;
const CAPTIONS = ['figure', 'fig', 'table'];

// "Chapter 7: Fog" is `{kind: 'chapter', label: 'chapter 7', number: 7, title:
// 'fog'}`, and "VII" has the kind ''.
function readLabel(text) {
  const {kind, parts, guesses} = sectionKeys(text);
  const [label = '', title] = kind ? parts : [guesses[1], guesses[0]];
  const number = parseFloat(label.split(' ')[1]);
  if (number <= HIGHEST_NUMBER && !CAPTIONS.includes(kind)) {
    return {kind: kind ?? '', label, number, title};
  }
  const [first, ...rest] = keyWords(text);
  return isUnnumbered(first) &&
    (rest.length === 0 || /^\S+ ?[-–—:.]/.test(text))
    ? {kind: 'chapter', label: first, title: rest.join(' ')}
    : {title: text};
}

// How a line stands out from the text, or '' if it doesn't. A manuscript's
// chapter lines all have one look.
function lookOf(text, {isCentered, isBold, isCapitals}) {
  const isShouted = /\p{Lu}{2}/u.test(text) && !/\p{Ll}/u.test(text);
  return [
    isCentered && 'centered',
    isBold && 'bold',
    (isCapitals || isShouted) && 'capitals',
  ]
    .filter(Boolean)
    .join();
}

// "Chapter 7" and "Fog" give "Chapter 7: Fog", and "7" and "Fog" give "7. Fog".
export function withTitle(label, title) {
  const bare = label.trim().replace(/[.:)\s–—-]+$/, '');
  return title
    ? `${bare}${/\p{L} /u.test(bare) || isUnnumbered(bare.toLowerCase()) ? ':' : '.'} ${title}`
    : bare;
}

function isProse(raw, text, {kind, title}) {
  const isSentence = ENDS_SENTENCE.test(text);
  return (
    PAGE_NUMBER.test(raw) ||
    OPENS_SPEECH.test(text) ||
    (isSentence && (kind === undefined || !LABEL_THEN_STOP.test(text))) ||
    Boolean(kind && title && GOES_ON.test(text))
  );
}

// A paragraph as a line that may open a chapter, or null if it is prose or
// belongs to a table of contents. `numbering` is what Word puts before it.
export function asTitleLine({index, text: raw, format, numbering}) {
  const {level = null, isContents} = format;
  if (raw.length > LONGEST_LINE || isContents) {
    return null;
  }
  const typed = cleanText(squeezeSpaces(raw.replace(/[:.]?\s*\n\s*/, ': ')));
  const isCounted =
    numbering &&
    (level !== null || /\p{L}/u.test(numbering)) &&
    !readLabel(typed).kind;
  const text = isCounted ? withTitle(numbering, typed) : typed;
  const label = hasWords(text) && readLabel(text);
  return label && (level !== null || !isProse(raw, text, label))
    ? {index, text, level, look: lookOf(text, format), ...label}
    : null;
}
