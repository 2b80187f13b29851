// The app's answers, in the shapes that recount.js gives.
export const cardsOf = ({cards, untagged, readers: of}) =>
  [...cards, untagged]
    .filter(Boolean)
    .map(({tag, readers, percent, notes, open}) => ({
      tag: tag.id,
      readers,
      of,
      percent,
      notes,
      open,
    }));

export const mapOf = ({cards, rows}) =>
  Object.fromEntries(
    cards.flatMap(({tag, cells}) =>
      rows.flatMap(({section, readers}, index) =>
        cells[index] > 0
          ? [
              [
                `${tag.id} ${section?.id ?? null}`,
                `${cells[index]} of ${readers}`,
              ],
            ]
          : [],
      ),
    ),
  );

export const comparisonOf = comparison =>
  comparison && {
    pair: [comparison.earlier.id, comparison.later.id],
    untagged: comparison.untagged,
    rows: Object.fromEntries(
      comparison.rows.map(({tag, earlier, later, verdict, unread}) => [
        tag.id,
        {
          shares: [earlier.readers, earlier.of, later.readers, later.of],
          verdict,
          unread: unread.map(section => section?.id ?? null),
        },
      ]),
    ),
  };
