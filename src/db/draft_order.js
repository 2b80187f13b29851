import findLast from 'lodash/findLast';
import maxBy from 'lodash/maxBy';
import {tellApart} from '../wording/namesakes';

// A merged or deleted draft keeps its number, and so its place in the order.
// Two devices can each flag a draft, or delete the flagged one. The later flag
// counts, and not a later rename or move.
const ROWS = `SELECT id, num, label, number, isCurrent, home,
    home IS NULL AND deletedAt IS NULL AS isLive,
    iif(history IS NULL, updatedAt, coalesce(history ->> '$.times.isCurrent', '')) AS chosenAt
  FROM drafts LEFT JOIN aliases USING (id)
  WHERE projectId = ? OR home IN (SELECT id FROM drafts WHERE projectId = ?)
  ORDER BY number, id`;

function entriesOf(live, projectId) {
  const flagged = live.filter(row => row.isCurrent);
  const current = maxBy(flagged, 'chosenAt') ?? live.at(-1);
  return tellApart(
    live.map(({id, num, label}, index) => ({
      id,
      num,
      projectId,
      name: label,
      number: index + 1,
      isCurrent: id === current.id,
    })),
  );
}

// A project's drafts, and what the draft ids that its sections store mean now.
// Nothing is rewritten when a draft is moved, merged or deleted, so taking that
// back needs nothing more.
export async function readDraftOrder(tx, projectId) {
  const all = await tx.all(ROWS, [projectId, projectId]);
  const live = all.filter(row => row.isLive);
  const drafts = entriesOf(live, projectId);
  // Two devices that each add the next draft give it one number.
  const twins = all.filter(({home, number}) =>
    live.some(row => row.id === home && row.number === number),
  );
  const rows = all.filter(row => row.number && !twins.includes(row));
  const places = new Map(rows.map((row, place) => [row.id, place]));
  twins.forEach(({id, home}) => places.set(id, places.get(home)));

  // A draft that was purged, or left out of a backup, follows those made before it.
  const placeOf = id =>
    places.get(id) ?? 0.5 + rows.indexOf(findLast(live, row => row.id < id));

  // A draft starts with those just before it that were merged into it.
  const starts = live.map((draft, at) =>
    rows
      .slice(rows.indexOf(live[at - 1]) + 1)
      .find(row => row === draft || row.home === draft.id),
  );
  const countBefore = (list, id) =>
    list.filter(row => places.get(row.id) < placeOf(id)).length;

  function indexAdded({addedIn: id}) {
    if (!id) {
      return 0;
    }
    const home = all.find(row => row.id === id)?.home;
    return Math.min(countBefore(live, id), countBefore(live, home ?? id));
  }

  return {
    drafts,
    numbers: live.map(row => row.number),
    lastNumber: rows.at(-1)?.number ?? 0,

    // A section starts with the earliest of those that were merged into it.
    // No order of drafts leaves a section in none: its cut lapses instead.
    // `isPastEnd` says that it began or ended in a draft that has no next.
    boundsOf(section) {
      const {addedIn, cutIn, merged} = section;
      const added = Math.min(...[section, ...merged].map(indexAdded));
      const cut = cutIn ? countBefore(starts, cutIn) : -1;
      const first = Math.min(added, drafts.length - 1);
      return {
        addedIn: first > 0 ? drafts[first] : null,
        cutIn: (cut > first && drafts[cut]) || null,
        isPastEnd: (addedIn && added === live.length) || cut === live.length,
      };
    },

    // What a section stores to have these drafts as its bounds.
    storedBounds: ({addedIn, cutIn}) => ({
      addedIn: addedIn?.number > 1 ? addedIn.id : '',
      cutIn: cutIn ? starts[cutIn.number - 1].id : '',
    }),

    // The name of a section's row in each draft, by the draft's id.
    namesOf({name, earlierNames = {}}) {
      const twinsName = id =>
        earlierNames[twins.find(twin => twin.home === id)?.id];
      return Object.fromEntries(
        live.map(({id}) => [id, earlierNames[id] ?? twinsName(id) ?? name]),
      );
    },
  };
}
