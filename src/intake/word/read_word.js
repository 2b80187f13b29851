import sortBy from 'lodash/sortBy';
import {LIMITS} from '../../rules/limits';
import {cleanText} from '../../rules/text';
import {codedError} from '../../utils/errors';
import {squeezeSpaces} from '../paste/lines';
import {readBody} from './body';
import {asTitleLine} from './title_lines';
import {readComments, readThreads} from './comments';
import {whyNoZip} from './file_kinds';
import {readStyles} from './formats';
import {findParts} from './parts';
import {parseEntry} from './xml';

const FOR_ZIP_CODE = new Map([
  ['zip_damaged', 'word_damaged'],
  ['zip_encrypted', 'word_password'],
]);

const squeeze = text => cleanText(squeezeSpaces(text));

// Without a list of threads, a reply shows only by marking the same place as the
// comment before it. Two readers can do that too, so it is not called a reply.
function findFollowed(comments, anchors) {
  const firstEndingAt = new Map();
  const followed = new Map();
  for (const comment of comments.filter(({id}) => anchors.has(id))) {
    const {paragraph, start, end} = anchors.get(comment.id);
    const first = firstEndingAt.get(end);
    const marked = first && anchors.get(first.id);
    if (
      marked &&
      (start === marked.start ||
        (start === end && paragraph === marked.paragraph))
    ) {
      followed.set(comment, first);
    } else {
      firstEndingAt.set(end, comment);
    }
  }
  return followed;
}

function describeComments(comments, threads, anchors) {
  // LibreOffice may list only the resolved comments, and none as a reply.
  const hasThreads =
    threads.size >= comments.length ||
    [...threads.values()].some(({parent}) => parent);
  const followed = hasThreads ? null : findFollowed(comments, anchors);
  const quote = other =>
    other
      ? {
          author: other.author,
          text: squeeze(other.text.slice(0, LIMITS.comment)),
        }
      : null;
  const described = comments.map(comment => {
    const {parent, isDone} = threads.get(comment) ?? {};
    const first = parent ?? followed?.get(comment);
    const anchor = anchors.get(first?.id) ?? anchors.get(comment.id);
    return {
      author: comment.author,
      date: comment.date,
      text: comment.text,
      // A comment on a tracked deletion marks only the deleted words.
      passage: anchor ? squeeze(anchor.text) || squeeze(anchor.removed) : '',
      replyTo: quote(parent),
      follows: quote(followed?.get(comment)),
      isResolved: Boolean(isDone || (parent && threads.get(parent)?.isDone)),
      paragraph: anchor?.paragraph ?? null,
      start: anchor?.start ?? Infinity,
    };
  });
  return sortBy(described, [({paragraph}) => paragraph ?? Infinity, 'start']);
}

// The whole text, as it would be pasted. Past the limit of a paste it stops.
function collectLetter() {
  let letter = '';
  let wasItem = false;
  return {
    add({text, format}) {
      const isItem = format.isNumbered && !Number.isInteger(format.level);
      if (text !== '' && letter.length <= 2 * LIMITS.sourceText) {
        letter += `${isItem && wasItem ? '\n' : '\n\n'}${isItem ? '- ' : ''}${text}`;
        wasItem = isItem;
      }
    },
    finish: () => cleanText(letter),
  };
}

async function readParts(source, name, onProgress) {
  const parts = await findParts(source, name);
  let bytesRead = 0;
  const onBytes = bytes => onProgress?.((bytesRead += bytes) / parts.size);
  const parse = (entry, handlers) =>
    entry && parseEntry(source, entry, handlers, onBytes);

  const comments = await readComments(parse, parts.comments);
  const threads = await readThreads(parse, parts.commentsExtended, comments);
  const letter = comments.length === 0 ? collectLetter() : null;
  const titleLines = [];
  const {anchors, hasChanges} = await readBody(parse, parts, {
    comments,
    withStyle: await readStyles(parse, parts.styles),
    onParagraph(paragraph) {
      const line = !letter && asTitleLine(paragraph);
      letter?.add(paragraph);
      if (line) {
        titleLines.push(line);
      }
    },
  });
  return {
    comments: describeComments(comments, threads, anchors),
    titleLines,
    hasChanges,
    letter: letter?.finish() ?? '',
  };
}

// Reads a .docx from `source`, which is `{size, read(position, length)}`. Gives
// its `comments` in the order of the text, the `titleLines` that may open its
// chapters, whether it `hasChanges` that are tracked, and, if it has no
// comments, its text as `letter`. What it can't read, it rejects with a code.
export async function readWord(source, {name = '', onProgress} = {}) {
  try {
    return await readParts(source, name, onProgress);
  } catch (error) {
    const code =
      error.code === 'not_zip'
        ? await whyNoZip(source, name)
        : FOR_ZIP_CODE.get(error.code);
    throw code ? codedError(code) : error;
  }
}
