import {LIMITS} from '../../rules/limits';
import {cleanText} from '../../rules/text';
import {codedError} from '../../utils/errors';
import {withText} from './runs';
import {attribute, isOn} from './xml';

const MOST_CHARACTERS = LIMITS.wordComments * LIMITS.summary;

// Gives the comments in the file's order, each `{id, author, date, text,
// paragraphIds}`.
export async function readComments(parse, entry) {
  const comments = [];
  let current = null;
  let characters = 0;

  function checkLimits() {
    if (comments.length > LIMITS.wordComments || characters > MOST_CHARACTERS) {
      throw codedError('word_too_many');
    }
  }

  function onText(text) {
    if (current) {
      current.text += text;
      characters += text.length;
      checkLimits();
    }
  }

  const open = {
    comment(attributes) {
      current = {
        id: attribute(attributes, 'id'),
        author: cleanText(attribute(attributes, 'author') ?? ''),
        date: attribute(attributes, 'date') ?? '',
        text: '',
        paragraphIds: [],
      };
      comments.push(current);
      checkLimits();
    },
    p: attributes =>
      current?.paragraphIds.push(attribute(attributes, 'paraId')),
  };
  const close = {p: () => onText('\n'), comment: () => (current = null)};
  await parse(entry, withText({open, close}, {onText}));
  return comments.map(comment => ({...comment, text: cleanText(comment.text)}));
}

// Gives a Map from a comment to `{parent, isDone}`. The file names a comment by
// one of its paragraphs.
export async function readThreads(parse, entry, comments) {
  const byParagraph = new Map(
    comments.flatMap(comment =>
      comment.paragraphIds.filter(Boolean).map(id => [id, comment]),
    ),
  );
  const threads = new Map();
  function commentEx(attributes) {
    const named = name => byParagraph.get(attribute(attributes, name));
    threads.set(named('paraId'), {
      parent: named('paraIdParent'),
      isDone: isOn(attribute(attributes, 'done') ?? '0'),
    });
  }
  await parse(entry, {open: {commentEx}});
  return threads;
}
