import {LIMITS} from '../../rules/limits';
import {cleanText} from '../../rules/text';
import {codedError} from '../../utils/errors';
import {readBody} from './body';
import {readComments, readThreads} from './comments';
import {whyNoZip} from './file_kinds';
import {readStyles} from './formats';
import {readNumbering} from './numbering';
import {findParts} from './parts';
import {describeComments} from './threads';
import {asTitleLine} from './title_lines';
import {parseEntry} from './xml';

const FOR_ZIP_CODE = new Map([
  ['zip_damaged', 'word_damaged'],
  ['zip_encrypted', 'word_password'],
]);

// The whole text, as it would be pasted. Past the limit of a paste it stops.
function collectLetter() {
  let letter = '';
  let wasItem = false;
  return {
    add({text, format}) {
      const isItem = format.listId && !Number.isInteger(format.level);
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
    count: await readNumbering(parse, parts.numbering),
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
