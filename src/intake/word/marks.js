import groupBy from 'lodash/groupBy';
import {checksumOf} from '../../utils/checksum';
import {squeezeSpaces} from '../paste/lines';

const hash = text => checksumOf(text).toString(36);

// A feedback keeps a mark of each comment that it took, as `importedComments`.
// Word renumbers comments, so a mark is made of who said what, when, and on
// which words. Stored marks rely on this staying as it is.
export const markOf = ({author, text, date, passage}) =>
  [
    hash(`${author}\n${squeezeSpaces(text)}`),
    date && hash(date),
    hash(passage),
  ].join('.');

export const splitMarks = stored => stored?.split(' ').filter(Boolean) ?? [];

export const marksOf = ({mark, formerMarks = []}) => [mark, ...formerMarks];

// The part of a mark that stands for who said what.
export const wordsOf = mark => mark.split('.', 1)[0];

export const isDated = mark => !mark.includes('..');

// From surest to least sure: all is the same; the passage has been edited; another
// program has changed the date. On another draft, that last is a remark made again.
const LIKENESSES = [
  ({said, date, passage}) => `${said}.${date}.${passage}`,
  ({said, date}) => date && `${said}.${date}`,
  ({said, passage, isOtherDraft}) => !isOtherDraft && `${said}.${passage}`,
];

function parse({mark, ...rest}) {
  const [said, date, passage] = mark.split('.');
  return {said, date, passage, ...rest};
}

// Pairs remarks with `stored` ones, and gives those that found one. Each of both
// has a `mark`, and a remark may have had `formerMarks`. A stored one pairs once,
// since a reader may say "typo" ten times.
export function findKnown(remarks, stored) {
  const left = new Set(stored.map(parse));
  const known = new Set();
  for (const keyOf of LIKENESSES) {
    const byKey = groupBy([...left], one => `:${keyOf(one)}`);
    const pairs = mark => {
      const key = keyOf(parse({mark}));
      return key && left.delete(byKey[`:${key}`]?.pop());
    };
    for (const remark of left.size > 0 ? remarks : []) {
      if (!known.has(remark) && marksOf(remark).some(pairs)) {
        known.add(remark);
      }
    }
  }
  return known;
}
