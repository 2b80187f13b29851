// Where a note stands, in the order of the plan. Praise is no task, so it is
// neither open nor complete; `declined` is "Won't change".
export const STATES = ['open', 'complete', 'declined', 'praise'];

// How the derived tables store each.
export const STATE = Object.fromEntries(
  STATES.map((name, code) => [name, code]),
);

// A priority's place here is its `rank` in those tables.
export const RANKS = ['high', 'medium', 'low', 'none'];

// A note's urgency is its state and rank as one number, below this. The lower it
// is, the sooner the note comes in the plan.
export const URGENCIES = STATES.length * RANKS.length;

// The state of a stored note. db/core/derived.js has the same rule in SQL.
export function stateOf({praise, status, declined}) {
  if (praise) {
    return 'praise';
  }
  return status === 'complete' && declined ? 'declined' : status;
}
