import sortedLastIndexBy from 'lodash/sortedLastIndexBy';
import {t} from '../../locales/i18n';
import {LIMITS} from '../../rules/limits';
import {squeezeSpaces} from '../paste/lines';
import {splitOverflow} from '../paste/overflow';
import {findChapters} from './chapters';
import {markOf} from './marks';
import {shorten, withWholeEnd} from './shorten';

// A note holds this much of a comment, and still the start of its passage.
const PIECE = LIMITS.comment - LIMITS.summary;
const LONGEST_QUOTED_COMMENT = LIMITS.summary;
const LONGEST_NAME = LIMITS.readerName;

// Cuts a very long comment at a paragraph, a sentence or a word.
function intoPieces(text) {
  const pieces = [];
  let start = 0;
  while (text.length - start > PIECE) {
    const ahead = withWholeEnd(text.slice(start, start + PIECE));
    const gap = ['\n', '. ', ' ']
      .map(mark => ahead.lastIndexOf(mark) + mark.length)
      .find(end => end > PIECE / 2);
    pieces.push(ahead.slice(0, gap));
    start += gap ?? ahead.length;
  }
  return [...pieces, text.slice(start)].map(piece => piece.trim());
}

const describeEarlier = (kind, earlier) =>
  earlier?.text &&
  t(`word.context.${kind}`, {
    author: shorten(earlier.author, LONGEST_NAME) || t('none.reader'),
    text: shorten(earlier.text, LONGEST_QUOTED_COMMENT),
  });

// Looked up once, since a file has hundreds of passages.
const [BEFORE_PASSAGE, AFTER_PASSAGE] = t('word.context.passage', {
  text: '\n',
}).split('\n');
const quote = passage => BEFORE_PASSAGE + passage + AFTER_PASSAGE;

function toLine(piece, {passage, replyTo, follows}) {
  const {summary, overflow} = splitOverflow(piece);
  const said = [
    overflow.trim(),
    describeEarlier('reply', replyTo),
    describeEarlier('follows', follows),
  ].filter(Boolean);
  const room = LIMITS.comment - [...said, quote('')].join('\n\n').length;
  const marked = passage && room > 1 ? [quote(shorten(passage, room))] : [];
  return {
    summary: squeezeSpaces(summary).trim(),
    comment: shorten([...said, ...marked].join('\n\n'), LIMITS.comment),
  };
}

// A resolved comment has a mark of its own, so that it is new once reopened.
function marksOf(comment) {
  const {text, formerTexts, isResolved} = comment;
  const texts = [isResolved && `${text} (resolved)`, text, ...formerTexts];
  const [mark, ...formerMarks] = texts
    .filter(one => one !== false)
    .map(one => markOf({...comment, text: one}));
  return {mark, formerMarks};
}

// `sectionNames` is there to file it again in another outline.
function placeOf(comment, chapters) {
  const above =
    comment.paragraph === null
      ? 0
      : sortedLastIndexBy(chapters, comment, 'paragraph');
  const {name, sectionId} = chapters[above - 1] ?? {};
  const missing = name && !sectionId ? [name] : [];
  return {
    sectionIds: sectionId ? [sectionId] : [],
    missing,
    sectionNames: sectionId ? name : missing,
  };
}

// The comments that `readWord` gave as `remarks`, filed among `sections` by the
// chapter above them, and the file's `chapters` as `{name, sectionId}`. A comment
// that was taken before has its `mark` or one of its `formerMarks` stored. A very
// long one gives further remarks, each of which `isRest`.
export function wordRemarks({comments, titleLines}, sections) {
  const chapters = findChapters(titleLines, sections);
  const remarks = comments.flatMap(comment => {
    const {author, text, isResolved} = comment;
    const aside = (text === '' && 'empty') || (isResolved && 'resolved');
    return intoPieces(text)
      .filter((piece, at) => piece !== '' || at === 0)
      .map((piece, at) => ({
        author,
        ...toLine(piece, comment),
        ...placeOf(comment, chapters),
        ...(aside && {aside}),
        ...(at === 0 ? marksOf(comment) : {isRest: true}),
      }));
  });
  return {remarks, chapters: chapters.filter(chapter => chapter.name)};
}
