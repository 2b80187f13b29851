import {LIMITS} from '../../rules/limits';
import {textLength} from '../../rules/text';
import {headingReader} from './headings';
import {hasWords, splitLines, squeezeSpaces} from './lines';
import {stripMarkers} from './markers';
import {endsMidSentence, splitSentences, startsWithCapital} from './sentences';

const SHORTEST_WRAPPED = 50;
const LONGEST_WRAPPED = 100;

// "chapter 7." in lower case, with a full stop, is the tail of a sentence.
const SENTENCE_TAIL = /^\p{Ll}[^-:–—]*?[^.]{4}\.(?: |$)/u;

const isWrapped = line =>
  line.length >= SHORTEST_WRAPPED &&
  line.length <= LONGEST_WRAPPED &&
  endsMidSentence(line);

const ITEM_NUMBER = /(?<![\d.])\d{1,3}(?=[.)](?!\d))/g;

// A wrap can bring the "12." of "in chapter 12. Then" to the front of a line. An
// item of a list is the first, or has the number before it somewhere above.
function isOutOfTurn(line, numbersAbove) {
  const number = Number(/^(\d+)[.)] /.exec(line)?.[1]);
  return number > 1 && !numbersAbove.has(number - 1);
}

function canContinue(line, content, heading, numbersAbove) {
  // A lone "12." ends the sentence above it; it marks no item.
  const hasMarker =
    content !== line && content !== '' && !isOutOfTurn(line, numbersAbove);
  return (
    !hasMarker &&
    !startsWithCapital(line) &&
    (!heading || SENTENCE_TAIL.test(line))
  );
}

// Paragraphs and list items as `{text, heading}`, their wrapped lines joined.
function readBlocks(text, readHeading) {
  const blocks = [];
  const numbersAbove = new Set();
  let isOpen = false;
  for (const line of splitLines(text).map(squeezeSpaces)) {
    if (!hasWords(line)) {
      isOpen = false;
      continue;
    }
    const content = stripMarkers(line);
    // The "7." of "7. The Storm" may be part of a section's name.
    const marked = content === line ? null : readHeading(line);
    const heading = marked?.isBare && content ? marked : readHeading(content);
    if (isOpen && canContinue(line, content, heading, numbersAbove)) {
      blocks[blocks.length - 1].text += ` ${line}`;
      isOpen = isWrapped(line);
    } else if (hasWords(content)) {
      blocks.push({text: content, heading});
      isOpen = !heading?.isBare && isWrapped(line);
    } else {
      isOpen = false;
    }
    line.match(ITEM_NUMBER)?.forEach(item => numbersAbove.add(Number(item)));
  }
  return blocks;
}

function splitLongBlock(block, readHeading) {
  // Counting code points is slow, and they never outnumber UTF-16 units.
  if (
    block.text.length <= LIMITS.summary ||
    textLength(block.text) <= LIMITS.summary
  ) {
    return [block];
  }
  return splitSentences(block.text).map((text, index) => {
    const heading = index === 0 ? block.heading : readHeading(text);
    // Within a paragraph, a name by itself is prose: "The best? Chapter 7."
    return {text, heading: heading?.isBare ? null : heading};
  });
}

// One `{summary, sectionId}` for each point of a reader's pasted feedback.
// Those above the first heading get `firstSectionId`.
export function splitIntoPoints(text, sections, firstSectionId = null) {
  const readHeading = headingReader(sections);
  let sectionId = firstSectionId;
  return readBlocks(text, readHeading)
    .flatMap(block => splitLongBlock(block, readHeading))
    .map(({text: summary, heading}) => {
      sectionId = heading ? heading.sectionId : sectionId;
      return {
        summary,
        sectionId,
        isName: heading?.isBare && sectionId !== null,
      };
    })
    .filter(
      // A heading can go only if the line below it carries its section.
      (point, index, points) =>
        !point.isName || points[index + 1]?.sectionId !== point.sectionId,
    )
    .map(point => ({summary: point.summary, sectionId: point.sectionId}));
}
