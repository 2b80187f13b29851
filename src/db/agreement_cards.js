import minBy from 'lodash/minBy';
import {RANKS} from '../rules/note_states';
import {percentOf} from '../rules/percent';
import {noteConditions} from './conditions';
import {isPraise, tally, tallyCell} from './tally';

// That of an open note with High priority.
const MOST_URGENT = 0;

// In place of a reader, and so unlike each of them.
const SEVERAL = -1;

// Whether one reader praises what another faults, on one draft.
function areAtOdds(notes) {
  const likerOn = new Map();
  for (const {draft, reader} of notes.filter(isPraise)) {
    const isAlone = (likerOn.get(draft) ?? reader) === reader;
    likerOn.set(draft, isAlone ? reader : SEVERAL);
  }
  return notes.some(
    note =>
      !isPraise(note) &&
      (likerOn.get(note.draft) ?? note.reader) !== note.reader,
  );
}

// Returns `cardFor(tag, bySection)`, which counts one tag's notes. A card's `cells`
// are the places among `rows` where it has notes, the most raised first, and
// `disputed` are those where readers disagree.
export function cardMaker(catalog, rows, readersInScope) {
  const rowOf = new Map(rows.map(({section}, row) => [section?.num ?? 0, row]));
  const placeOf = new Map(catalog.reader.map(({num}, place) => [num, place]));
  // The unknown reader comes last, as null.
  const entriesOf = readers =>
    readers
      .map(num => placeOf.get(num) ?? placeOf.size)
      .sort((a, b) => a - b)
      .map(place => catalog.reader[place] ?? null);

  return function cardFor(tag, bySection) {
    const {raisers, likers, problems, praise, ...counts} = tally(
      bySection.values(),
    );
    const cells = [];
    const disputed = [];
    bySection.forEach((notes, section) => {
      const cell = tallyCell(rowOf.get(section), notes);
      cells.push(cell);
      if (cell.readers > 0 && cell.liked > 0 && areAtOdds(notes)) {
        disputed.push(cell.row);
      }
    });
    cells.sort(
      (a, b) => b.readers - a.readers || b.liked - a.liked || a.row - b.row,
    );
    const raised = new Set(raisers);
    const onlyLiked = likers.filter(reader => !raised.has(reader));
    return {
      tag,
      readers: raisers.length,
      percent: percentOf(raisers.length, readersInScope),
      liked: likers.length,
      // The bar's second part, which leaves out those who fill the first.
      likedPercent: percentOf(onlyLiked.length, readersInScope),
      notes: problems + praise,
      open: counts.open,
      complete: counts.complete,
      declined: counts.declined,
      disputed: disputed.sort((a, b) => a - b),
      isHigh: cells.some(cell => cell.urgency === MOST_URGENT),
      raisers: entriesOf(raisers),
      likers: entriesOf(likers),
      cells,
    };
  };
}

// Gives each card a `quote`: of its most urgent notes, the first one entered in
// the section where it is raised most.
export async function withQuotes(tx, catalog, filters, rows, cards) {
  const {where, params} = noteConditions(catalog, filters);
  const wanted = cards.map(({tag, cells}) => {
    const {row, urgency} = minBy(cells, 'urgency');
    return [tag.id, rows[row].section?.num ?? 0, urgency];
  });
  const quotes = await tx.all(
    `WITH wanted (place, name, num, urgency) AS MATERIALIZED (
      SELECT key, value ->> 0, value ->> 1, value ->> 2 FROM json_each(?))
    SELECT (SELECT summary FROM notes WHERE num IN (
      SELECT note FROM taggings WHERE tag = wanted.name AND section = wanted.num
        AND state * ${RANKS.length} + rank = wanted.urgency AND ${where})
      ORDER BY +id LIMIT 1) AS summary
    FROM wanted ORDER BY place`,
    [JSON.stringify(wanted), ...params],
  );
  return cards.map((card, index) => ({...card, quote: quotes[index].summary}));
}
