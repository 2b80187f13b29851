import sortedLastIndexBy from 'lodash/sortedLastIndexBy';
import {t} from '../../locales/i18n';
import {LIMITS} from '../../rules/limits';
import {squeezeSpaces} from '../paste/lines';
import {splitOverflow} from '../paste/overflow';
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

// The form's lines for one comment, filed under the chapter above it.
export function linesOf(comment, chapters) {
  const {text, paragraph, isResolved} = comment;
  const above =
    paragraph === null ? 0 : sortedLastIndexBy(chapters, comment, 'paragraph');
  const {name = null, sectionId = null} = chapters[above - 1] ?? {};
  const aside = (text === '' && 'empty') || (isResolved && 'resolved');
  return intoPieces(text)
    .filter((piece, at) => piece !== '' || at === 0)
    .map(piece => ({
      ...toLine(piece, comment),
      sectionId,
      ...(name && !sectionId && {heading: name}),
      ...(aside && {aside}),
    }));
}
