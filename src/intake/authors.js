import countBy from 'lodash/countBy';
import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import partition from 'lodash/partition';
import uniq from 'lodash/uniq';
import {v7 as newId} from 'uuid';
import {cleanText, nameKey} from '../rules/text';
import {findKnown, isDated, marksOf, splitMarks, wordsOf} from './word/marks';

// These go in a feedback's marks too, and a few are enough to know an author by.
const LEFT_OUT = '-';
const MARKS_OF_LEFT_OUT = 5;

// The dot keeps a name such as "1" in its turn.
const keyOf = name => `${nameKey(name)}.`;

// A reader who is only made when their feedback is saved.
export const newReader = (name, anonymous = false) => ({
  id: newId(),
  name,
  anonymous,
});

export const readerKey = reader =>
  reader?.anonymous ? reader.id : keyOf(reader?.name ?? '');

export const leftOutMarks = authors =>
  authors.flatMap(({remarks}) =>
    remarks
      .filter(remark => remark.mark)
      .slice(0, MARKS_OF_LEFT_OUT)
      .map(({mark}) => LEFT_OUT + mark),
  );

function indexEarlier(earlier, draftId) {
  const leftOut = new Set();
  const taken = earlier.map(({reader, ...feedback}) => {
    const [others, own] = partition(
      splitMarks(feedback.importedComments),
      mark => mark.startsWith(LEFT_OUT),
    );
    others.forEach(mark => leftOut.add(wordsOf(mark.slice(LEFT_OUT.length))));
    const isOtherDraft = feedback.draftId !== draftId;
    return {reader, stored: own.map(mark => ({mark, isOtherDraft}))};
  });
  const byWords = groupBy(
    taken.flatMap(one => one.stored.map(({mark}) => ({mark, one}))),
    ({mark}) => wordsOf(mark),
  );

  // Word calls everyone "Author" in a file without personal details, and two
  // readers may both say "typo" of one word. So a feedback is an earlier copy
  // only if most of it is here.
  function copiesOf(remarks) {
    const words = uniq(remarks.flatMap(marksOf).map(wordsOf));
    const sharing = new Set(
      words.flatMap(key => byWords[key] ?? []).map(({one}) => one),
    );
    return [...sharing].filter(
      ({stored}) => findKnown(remarks, stored).size > stored.length / 2,
    );
  }

  return {
    byReader: groupBy(taken, one => one.reader?.id),
    copiesOf,
    wasLeftOut: ({mark}) => mark && leftOut.has(wordsOf(mark)),
  };
}

// A note that has no mark, such as one that was exported, is known by its text.
function withSavedNotes(known, remarks, notes = [], draftOf) {
  const textOf = (draftId, {summary, comment = ''}) =>
    [draftId, cleanText(summary), cleanText(comment)].join('\n');
  const left = countBy(notes, note => textOf(note.draftId, note));
  const saved =
    notes.length > 0
      ? uniq([...known, ...remarks]).filter(
          remark => left[textOf(draftOf(remark.draft).draftId, remark)]-- > 0,
        )
      : [];
  return new Set([...known, ...saved]);
}

// "Anonymous 1" is another person in every file.
function anonymousNamer(readers) {
  const taken = new Set(readers.map(reader => keyOf(reader.name)));
  let number = 1;
  return label => {
    const named = () => label.replace(/\d*$/, number);
    while (taken.has(keyOf(named()))) {
      number++;
    }
    taken.add(keyOf(named()));
    return named();
  };
}

// Sorts remarks by author, without those that were taken before. `earlier` is the
// project's feedback, each `{reader, draftId, importedComments}`, and `notes` its
// notes. Remarks with no author are the `chosen` reader's, and so are a lone
// stranger's where names `mayBeAliases`. Each author is `{label, reader, remarks,
// fresh, known, wasLeftOut}`, where `label` is what the source calls them.
export function sortByAuthor(
  remarks,
  {readers, earlier, notes, draftOf, chosen = null, mayBeAliases},
) {
  const {byReader, copiesOf, wasLeftOut} = indexEarlier(
    earlier,
    draftOf().draftId,
  );
  const notesByReader = groupBy(notes, note => note.reader?.id);
  const everyone = [
    chosen,
    ...readers,
    ...earlier.map(one => one.reader),
  ].filter(Boolean);
  const byName = groupBy(everyone, reader => keyOf(reader.name));
  const nameAnonymous = anonymousNamer(everyone);
  const authorKey = memoize(author =>
    author === undefined ? '' : keyOf(author),
  );
  const groups = Object.values(groupBy(remarks, one => authorKey(one.author)));

  function readerFor({author, isAnonymous}, copies) {
    const last = copies.findLast(copy => copy.reader)?.reader;
    if (author === undefined) {
      return chosen;
    }
    if (isAnonymous) {
      return last ?? newReader('', true);
    }
    return (
      last ??
      byName[keyOf(author)]?.[0] ??
      (mayBeAliases && groups.length === 1 ? chosen : null) ??
      (author === '' ? null : newReader(author))
    );
  }

  return groups.map(own => {
    const {author: label} = own[0];
    const marked = own.filter(remark => remark.mark);
    const copies = label === undefined && chosen ? [] : copiesOf(marked);
    const reader = readerFor(own[0], copies);
    // In another file on another draft, only a date tells a repeat from a copy.
    const elsewhere = difference(reader && byReader[reader.id], copies)
      .flatMap(one => one.stored)
      .filter(({mark, isOtherDraft}) => !isOtherDraft || isDated(mark));
    const known = withSavedNotes(
      findKnown(marked, [...copies.flatMap(one => one.stored), ...elsewhere]),
      marked,
      notesByReader[reader?.id],
      draftOf,
    );
    let isFresh;
    const fresh = own.filter(
      remark => (isFresh = remark.isRest ? isFresh : !known.has(remark)),
    );
    return {
      label,
      reader:
        reader?.name === '' ? {...reader, name: nameAnonymous(label)} : reader,
      remarks: fresh,
      fresh: fresh.filter(remark => !remark.isRest).length,
      known: known.size,
      wasLeftOut: fresh.some(wasLeftOut),
    };
  });
}
