// The app's answers, in the shapes that recount.js gives.
import pick from 'lodash/pick';

const idOf = entry => entry?.id ?? null;

export function cardsOf({cards, untagged, works, readers: of}) {
  const kinds = {problem: cards, untagged: untagged ? [untagged] : [], works};
  return Object.entries(kinds).flatMap(([kind, own]) =>
    own.map(card => ({
      ...pick(card, 'readers', 'liked', 'percent', 'likedPercent', 'notes'),
      ...pick(card, 'open', 'complete', 'declined', 'isFinished'),
      ...pick(card, 'latest', 'quote'),
      disputed: card.disputed?.map(idOf),
      tag: card.tag.id,
      kind,
      of,
      fix: card.fixes.flatMap(({earlier, text}) => [
        idOf(earlier),
        ...text.split('\n\n').sort(),
      ]),
    })),
  );
}

export function mapOf({cards, works, rows}) {
  const readersOf = new Map(rows.map(row => [row.section, row.readers]));
  return Object.fromEntries([
    ...[...cards, ...works].flatMap(({tag, cells}) =>
      cells.map(({section, readers, liked}) => [
        `${tag.id} ${idOf(section)}`,
        `${readers} of ${readersOf.get(section)}, ${liked} liked`,
      ]),
    ),
    ...rows
      .filter(row => !row.hasNotes)
      .map(row => [row.section.id, row.readers]),
  ]);
}

const sideOf = ({readers, of, cells, quote}) => ({
  readers,
  of,
  sections: cells.map(cell => idOf(cell.section)),
  quote: readers > 0 ? quote : null,
});

export const comparisonOf = ({earlier, later, untagged, rows}) =>
  rows
    ? {
        pair: [earlier.id, later.id],
        untagged,
        rows: Object.fromEntries(
          rows.map(row => [
            row.tag.id,
            {
              ...pick(row, 'verdict', 'evidence'),
              liked: row.later.liked,
              earlier: sideOf(row.earlier),
              later: sideOf(row.later),
              unread: row.unread.map(idOf),
            },
          ]),
        ),
      }
    : null;
