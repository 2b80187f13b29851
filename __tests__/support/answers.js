// The app's answers, in the shapes that recount.js gives.
import pick from 'lodash/pick';

const idOf = entry => entry?.id ?? null;

export function cardsOf({cards, untagged, works, rows, readers: of}) {
  const kinds = {problem: cards, untagged: untagged ? [untagged] : [], works};
  return Object.entries(kinds).flatMap(([kind, own]) =>
    own.map(card => ({
      ...pick(card, 'percent', 'likedPercent', 'notes', 'open', 'complete'),
      ...pick(card, 'declined', 'isHigh', 'isFinished', 'quote'),
      disputed: card.disputed.map(row => idOf(rows[row].section)),
      tag: card.tag.id,
      kind,
      of,
      raisers: card.raisers.map(idOf).sort(),
      likers: card.likers.map(idOf).sort(),
      fixes: card.tag.fix ? card.tag.fix.split('\n\n').sort() : [],
    })),
  );
}

export const scopeOf = ({silent, pool}) => ({
  silent,
  pool: pool && [pool.drafts, ...pool.latest.map(idOf)],
});

export const mapOf = ({cards, works, rows}) =>
  Object.fromEntries([
    ...[...cards, ...works].flatMap(({tag, cells}) =>
      cells.map(({row, readers, liked}) => [
        `${tag.id} ${idOf(rows[row].section)}`,
        `${readers} of ${rows[row].readers}, ${liked} liked`,
      ]),
    ),
    ...rows
      .filter(row => row.section && !row.hasNotes)
      .map(row => [row.section.id, row.isRead ? 'read' : 'unread']),
  ]);

export const comparisonOf = comparison =>
  comparison && {
    pair: [comparison.earlier.id, comparison.later.id],
    untagged: comparison.untagged,
    rows: Object.fromEntries(
      comparison.rows.map(({tag, earlier, later, unread, ...row}) => [
        tag.id,
        {
          ...row,
          shares: [earlier.readers, earlier.of, later.readers, later.of],
          unread: unread.map(idOf),
        },
      ]),
    ),
  };
