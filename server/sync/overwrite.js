import {isMergedAway, stubOf} from '../../src/rules/stubs.js';
import {isStub} from './rows.js';

// Release 0.1.0 neither knows nor sends the optional fields. These are the ones
// that its edits put an end to.
function endedFields(table, stored, row) {
  const isReopened = stored.declined && row.completedAt !== stored.completedAt;
  const isUnmerged = isMergedAway(table, stored) && !row.deletedAt;
  return {
    ...(isReopened && {declined: false}),
    ...(isUnmerged && {mergedInto: ''}),
  };
}

// What is stored once `row` has won. A field that it lacks keeps its value; a
// stub keeps only where it was merged to.
export function overwrite(table, stored = {}, row) {
  if (isStub(row)) {
    return stubOf({...stored, ...row});
  }
  return {
    ...(table === 'files' && {remotePath: null}),
    ...stored,
    ...endedFields(table, stored, row),
    ...row,
    // Uploaded bytes never change, and the account's size counts on this.
    ...(stored.remotePath && {sizeBytes: stored.sizeBytes}),
  };
}
