import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import {differIn} from '../../rules/history';
import {findLostTexts} from '../../rules/lost_text';

const differ = (a, b) => !b || differIn('sections', ['earlierNames'], a, b);

const nameIn = (row, id) => row?.earlierNames?.[id] ?? row?.name;

// A section's earlier names are one field, but each is a text that was typed. So
// they are merged a draft at a time, and `row` has those that win a clash.
// Returns the names, and the texts that lost.
export function mergeEarlierNames({mine, theirs, base}, row) {
  const [winner, loser] = differ(row, mine) ? [theirs, mine] : [mine, theirs];
  if (!differ(loser, winner) || !differ(loser, base)) {
    return {lost: []};
  }
  // One that wins although it is as it was has taken a change back.
  const yields = id =>
    differ(winner, base) && nameIn(winner, id) === nameIn(base, id);
  const drafts = {...mine.earlierNames, ...theirs.earlierNames};
  const names = mapValues(drafts, (_, id) =>
    nameIn(yields(id) ? loser : winner, id),
  );
  const kept = [row.name, ...Object.values(names)];
  const lost = Object.entries(loser.earlierNames ?? {})
    .filter(([id, name]) => name !== nameIn(base, id) && !kept.includes(name))
    .flatMap(([, name]) =>
      findLostTexts('sections', {winner: row, loser: {...loser, name}}),
    );
  return {earlierNames: pickBy(names, name => name !== row.name), lost};
}
