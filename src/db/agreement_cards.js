import {RANKS, STATE} from '../rules/note_states';
import {percentOf} from '../rules/percent';
import {noteConditions} from './conditions';
import {groupByNum, isPraise, tally} from './tally';

const HIGH = RANKS.indexOf('high');

// Whether one reader praises what another faults, on one draft.
const areAtOdds = notes =>
  [...groupByNum(notes, 'draft').values()].some(
    own =>
      own.some(isPraise) &&
      !own.every(isPraise) &&
      own.some(note => note.reader !== own[0].reader),
  );

// Open notes come first, and then the higher priority, as in the plan.
const urgencyOf = note => note.state * RANKS.length + note.rank;

// Returns `cardFor(tag, notes)`, which counts one tag's notes. A card's `cells`
// are the places among `rows` where it has notes, the most raised first.
export function cardMaker(catalog, rows, readersInScope) {
  const rowOf = new Map(rows.map(({section}, row) => [section?.num ?? 0, row]));
  const placeOf = new Map(catalog.reader.map(({num}, place) => [num, place]));
  // The unknown reader comes last, as null.
  const entriesOf = readers =>
    [...readers]
      .map(num => placeOf.get(num) ?? placeOf.size)
      .sort((a, b) => a - b)
      .map(place => catalog.reader[place] ?? null);

  return function cardFor(tag, notes) {
    const {raisers, likers, open, complete, declined} = tally(notes);
    const bySection = groupByNum(notes, 'section');
    const cells = [...bySection]
      .map(([section, own]) => {
        const here = tally(own);
        return {
          row: rowOf.get(section),
          readers: here.raisers.size,
          liked: here.likers.size,
          isDisputed: here.likers.size > 0 && areAtOdds(own),
        };
      })
      .sort(
        (a, b) => b.readers - a.readers || b.liked - a.liked || a.row - b.row,
      );
    // Of the most urgent notes, one from where the tag is raised most.
    let lead = null;
    for (const {row} of cells) {
      for (const note of bySection.get(rows[row].section?.num ?? 0)) {
        lead = lead && urgencyOf(lead) <= urgencyOf(note) ? lead : note;
      }
    }
    const onlyLiked = [...likers].filter(reader => !raisers.has(reader));
    return {
      tag,
      readers: raisers.size,
      percent: percentOf(raisers.size, readersInScope),
      liked: likers.size,
      // The bar's second part, which leaves out those who fill the first.
      likedPercent: percentOf(onlyLiked.length, readersInScope),
      notes: notes.length,
      open,
      complete,
      declined,
      isDisputed: cells.some(cell => cell.isDisputed),
      isHigh: lead.state === STATE.open && lead.rank === HIGH,
      raisers: entriesOf(raisers),
      likers: entriesOf(likers),
      cells,
      lead,
    };
  };
}

// Swaps each card's `lead` for the `quote` of the first such note entered.
export async function withQuotes(tx, catalog, filters, cards) {
  const {where, params} = noteConditions(catalog, filters);
  const leads = cards.map(({tag, lead}) => ({...lead, tag: tag.id}));
  const same = ['tag', 'section', 'state', 'rank'].map(
    column => `${column} = (lead.value ->> '${column}')`,
  );
  const quotes = await tx.all(
    `SELECT (SELECT summary FROM notes WHERE num IN (
      SELECT note FROM taggings WHERE ${same.join(' AND ')} AND ${where})
      ORDER BY +id LIMIT 1) AS summary
    FROM json_each(?) lead ORDER BY lead.key`,
    [...params, JSON.stringify(leads)],
  );
  return cards.map(({lead, ...card}, index) => ({
    ...card,
    quote: quotes[index].summary,
  }));
}
