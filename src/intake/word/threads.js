import range from 'lodash/range';
import sortBy from 'lodash/sortBy';
import {LIMITS} from '../../rules/limits';
import {cleanText} from '../../rules/text';
import {squeezeSpaces} from '../paste/lines';

// Google Docs writes a thread's state, and a comment's reactions, into its text.
const STATE = /^_(Marked as (?:resolved|done)|Re-opened)_\s*/;
const REACTIONS =
  /(?:^|\n)\d+ total reactions?((?:\n.{1,200} reacted with .{1,100}){1,50})$/;

const squeeze = text => cleanText(squeezeSpaces(text));

// A comment's own `text`, and the `formerTexts` that release 0.2.0 took for it:
// with its state, and with the reactions that it had by then.
function readText(whole) {
  const {index = whole.length, 1: listed} = REACTIONS.exec(whole) ?? {};
  const said = whole.slice(0, index);
  const reactions = listed?.split('\n').slice(1) ?? [];
  const withReactions = some =>
    [
      said,
      `${some.length} total reaction${some.length > 1 ? 's' : ''}`,
      ...some,
    ]
      .join('\n')
      .trim();
  const text = said.replace(STATE, '').trim();
  return {
    text,
    state: STATE.exec(said)?.[1],
    isOnlyMarks: text === '' && whole !== '',
    formerTexts: [
      ...(text === whole ? [] : [whole]),
      ...range(1, reactions.length).flatMap(count =>
        [reactions.slice(0, count), reactions.slice(-count)].map(withReactions),
      ),
    ],
  };
}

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

// The comments in the order of the text, each with its passage and its thread.
export function describeComments(comments, threads, anchors) {
  // LibreOffice may list only the resolved comments, and none as a reply.
  const hasThreads =
    threads.size >= comments.length ||
    [...threads.values()].some(({parent}) => parent);
  const followed = findFollowed(comments, anchors);
  const texts = new Map(comments.map(one => [one, readText(one.text)]));
  const parentOf = comment => threads.get(comment)?.parent;
  const firstOf = comment =>
    parentOf(comment) ||
    ((!hasThreads || texts.get(comment).state) && followed.get(comment)) ||
    comment;
  // The last word on a thread's state counts.
  const isClosed = new Map(
    sortBy(
      comments.filter(one => texts.get(one).state),
      'date',
    ).map(one => [firstOf(one), texts.get(one).state !== 'Re-opened']),
  );
  const quote = other =>
    other
      ? {
          author: other.author,
          text: squeeze(texts.get(other).text.slice(0, LIMITS.comment)),
        }
      : null;
  const described = comments.flatMap(comment => {
    const {text, formerTexts, isOnlyMarks} = texts.get(comment);
    const [parent, first] = [parentOf(comment), firstOf(comment)];
    const anchor = anchors.get(first.id) ?? anchors.get(comment.id);
    const isDone = [comment, parent].some(
      one => one && threads.get(one)?.isDone,
    );
    return isOnlyMarks
      ? []
      : {
          author: comment.author,
          date: comment.date,
          text,
          formerTexts,
          // A comment on a tracked deletion marks only the deleted words.
          passage: anchor
            ? squeeze(anchor.text) || squeeze(anchor.removed)
            : '',
          replyTo: quote(parent),
          follows: quote(!parent && first !== comment && first),
          isResolved: isDone || Boolean(isClosed.get(first)),
          paragraph: anchor?.paragraph ?? null,
          start: anchor?.start ?? Infinity,
        };
  });
  return sortBy(described, [({paragraph}) => paragraph ?? Infinity, 'start']);
}
