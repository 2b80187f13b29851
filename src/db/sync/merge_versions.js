import countBy from 'lodash/countBy';
import isEqual from 'lodash/isEqual';
import max from 'lodash/max';
import {
  differIn,
  editTime,
  FIELD_GROUPS,
  fingerprint,
  hasHistory,
  madeOn,
  makeHistory,
  valueOf,
} from '../../rules/history';
import {findLostTexts} from '../../rules/lost_text';
import {stampAfter} from '../core/edits';
import {mergeEarlierNames} from './earlier_names';

// A plain client keeps no history. Its edits show only against the base, and
// are dated by their row.
function theirEditTime(table, group, {theirs, base}) {
  const time = editTime(theirs, group[0]);
  const isUndated =
    base &&
    theirs.updatedAt > base.updatedAt &&
    time === editTime(base, group[0]) &&
    differIn(table, group, base, theirs);
  return isUndated ? theirs.updatedAt : time;
}

// Deleting a row again adds nothing, and its later time could undo a revival.
const isRepeatedDeletion = (group, {mine, theirs, base}) =>
  group[0] === 'deletedAt' &&
  Boolean(base && mine.deletedAt && theirs.deletedAt);

function doesMineWin(table, group, {mine, theirs, base}, [myTime, theirTime]) {
  if (myTime !== theirTime) {
    return myTime > theirTime;
  }
  if (!(group[0] in theirs)) {
    return true;
  }
  const hasMoved = row => base && differIn(table, group, base, row);
  return hasMoved(mine) === hasMoved(theirs)
    ? mine.updatedAt > theirs.updatedAt
    : hasMoved(mine);
}

// The marks of Word comments are only ever added, and one may be there twice.
function joinMarks(theirs, mine) {
  const unpaired = countBy(theirs.split(' '));
  const added = mine.split(' ').filter(mark => !(unpaired[mark]-- > 0));
  return [theirs, ...added].join(' ');
}

// Each group of fields comes from the version that edited it last.
function mergeFields(table, versions) {
  const {mine, theirs} = versions;
  const row = {...theirs};
  const times = {...theirs.history?.times};
  for (const group of FIELD_GROUPS[table]) {
    if (isRepeatedDeletion(group, versions)) {
      continue;
    }
    const [name] = group;
    const edited = [
      editTime(mine, name),
      theirEditTime(table, group, versions),
    ];
    if (doesMineWin(table, group, versions, edited)) {
      // An optional field that this device never received says nothing by itself.
      const known = group.filter(field => field in mine);
      const ended = differIn(table, known, mine, theirs)
        ? group.filter(field => field in theirs)
        : [];
      for (const field of [...known, ...ended]) {
        row[field] = valueOf(table, mine, field);
      }
    }
    times[name] = max(edited);
  }
  if (mine.updatedAt > theirs.updatedAt) {
    times.madeOn = madeOn(mine, theirs) ?? times.madeOn;
  }
  // A note that was joined to another stays deleted, whatever a backup held.
  if (table === 'notes' && row.mergedInto) {
    row.deletedAt ??= theirs.deletedAt ?? mine.deletedAt;
  }
  if (mine.importedComments && theirs.importedComments) {
    row.importedComments = joinMarks(
      theirs.importedComments,
      mine.importedComments,
    );
  }
  return {row, times};
}

// `mine` has unsent edits, and `theirs` is the backend's version. Returns the
// row that has the edits of both, and a `conflicts` row for each text that has
// no place in it. The row is `theirs` itself if there is nothing left to send.
export function mergeVersions(table, versions) {
  const {mine, theirs, base} = versions;
  // These rows are only made and deleted, so the later one says it all.
  if (!hasHistory(table)) {
    return {row: mine.updatedAt > theirs.updatedAt ? mine : theirs, lost: []};
  }
  const {row, times} = mergeFields(table, versions);
  const replaced = [theirs, mine].flatMap(one => one.history?.replaced ?? []);
  const {lost, ...names} = mergeEarlierNames(versions, row);
  Object.assign(row, names);
  for (const [loser, other] of [
    [mine, theirs],
    [theirs, mine],
  ]) {
    const winner = {...row, history: other.history};
    for (const conflict of findLostTexts(table, {winner, loser, base})) {
      lost.push(conflict);
      replaced.unshift(fingerprint(loser, conflict.field));
    }
  }
  const history = makeHistory(times, replaced);
  if (!isEqual(history, theirs.history ?? makeHistory({}, []))) {
    row.history = history;
  }
  return isEqual(row, theirs) && mine.updatedAt <= theirs.updatedAt
    ? {row: theirs, lost}
    : {row: {...row, updatedAt: stampAfter(theirs, mine.updatedAt)}, lost};
}
