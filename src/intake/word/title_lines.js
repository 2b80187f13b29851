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
const PAGE_NUMBER = /(?:\t|\.{3}|…) ?\d+$/;
const ONLY_LABEL = /^\p{L}+\.?\t\d+$/u;

// "Chapter 2 was the hardest" only mentions one.
const GOES_ON = /^\S+ \S*[\p{L}\p{N}] \p{Ll}/u;
const CAPTIONS = ['figure', 'fig', 'table'];

// "Chapter 7: Fog" is `{kind: 'chapter', number: 7}`, and "VII" has the kind ''.
function readLabel(text) {
  const {kind, parts, guesses} = sectionKeys(text);
  const [label = '', title] = kind ? parts : [guesses[1], guesses[0]];
  const number = parseFloat(label.split(' ')[1]);
  if (number <= HIGHEST_NUMBER && !CAPTIONS.includes(kind)) {
    return {kind: kind ?? '', number, hasTitle: title !== ''};
  }
  const words = keyWords(text);
  const isChapter =
    isUnnumbered(words[0]) &&
    (words.length === 1 || /^\S+ ?[-–—:.]/.test(text));
  return isChapter
    ? {kind: 'chapter', hasTitle: words.length > 1}
    : {hasTitle: true};
}

// How a line stands out from the text, or '' if it doesn't. A manuscript's
// chapter lines all have one look.
function lookOf(text, {isCentered, isBold, isCapitals, startsPage}) {
  const marks = [
    isCentered && 'centered',
    isBold && 'bold',
    (isCapitals || (/\p{Lu}{2}/u.test(text) && !/\p{Ll}/u.test(text))) &&
      'capitals',
  ];
  return marks.filter(Boolean).join() || (startsPage ? 'page' : '');
}

// A paragraph as a line that may open a chapter, or null if it is prose or
// belongs to a table of contents.
export function asTitleLine({index, text: raw, format}) {
  const {level = null, isContents, isNumbered, startsPage} = format;
  const isHeading = level !== null;
  if (raw.length > LONGEST_LINE || isContents) {
    return null;
  }
  const text = cleanText(squeezeSpaces(raw.replace(/[:.]?\s*\n\s*/, ': ')));
  if (!hasWords(text) && !(isHeading && isNumbered)) {
    return null;
  }
  const isSentence = ENDS_SENTENCE.test(text);
  const isListed = PAGE_NUMBER.test(raw) && !ONLY_LABEL.test(raw);
  if (
    !isHeading &&
    (isListed ||
      OPENS_SPEECH.test(text) ||
      (isSentence && !LABEL_THEN_STOP.test(text)))
  ) {
    return null;
  }
  const label = readLabel(text);
  const isProse =
    label.kind === undefined
      ? isSentence
      : label.kind && label.hasTitle && GOES_ON.test(text);
  if (!isHeading && isProse) {
    return null;
  }
  return {
    index,
    text,
    level,
    isCounted: isHeading && Boolean(isNumbered),
    startsPage: Boolean(startsPage),
    look: lookOf(text, format),
    ...label,
  };
}
