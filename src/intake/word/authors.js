import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import {nameKey} from '../../rules/text';
import {linesOf} from './comment_lines';
import {findKnown, markOf, splitMarks} from './marks';

// Word calls everyone "Author" in a file without personal details, and two
// readers may both say "typo" of one word. So an earlier feedback counts only if
// it is by this reader, or if most of it is in this file under another name.
function findEarlier(author, comments, earlier) {
  const isByAuthor = ({readerName}) =>
    author !== '' && nameKey(readerName) === nameKey(author);
  const isMostlyHere = ({stored}) =>
    findKnown(comments, stored).size > stored.length / 2;
  const copies = earlier.filter(isMostlyHere);
  const name = copies.findLast(copy => copy.readerName)?.readerName ?? author;
  const isByReader = one =>
    copies.includes(one) ||
    isByAuthor(one) ||
    (one.readerName !== '' && one.readerName === name);
  return {name, stored: earlier.filter(isByReader).flatMap(one => one.stored)};
}

// Sorts a file's comments by author, without those that were imported before.
// `earlier` is the project's feedback, oldest first, each `{readerName, draftId,
// importedComments}`. An author is `{name, lines, importedComments, fresh,
// known}`, where `name` is what the writer called them last time.
export function sortByAuthor({comments, chapters, earlier, draftId}) {
  const taken = earlier.map(feedback => ({
    readerName: feedback.readerName,
    stored: splitMarks(feedback.importedComments).map(mark => ({
      mark,
      isOtherDraft: feedback.draftId !== draftId,
    })),
  }));
  const marked = comments.map(comment => ({...comment, mark: markOf(comment)}));
  // The dot keeps an author called "1" in their turn.
  const keyOf = memoize(author => `${nameKey(author)}.`);
  const groups = groupBy(marked, ({author}) => keyOf(author));
  return Object.values(groups).map(own => {
    const {name, stored} = findEarlier(own[0].author, own, taken);
    const known = findKnown(own, stored);
    const fresh = own.filter(comment => !known.has(comment));
    return {
      name,
      lines: fresh.flatMap(comment => linesOf(comment, chapters)),
      importedComments: fresh.map(comment => comment.mark).join(' '),
      fresh: fresh.length,
      known: known.size,
    };
  });
}
