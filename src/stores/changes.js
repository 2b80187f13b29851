import noop from 'lodash/noop';
import {t} from '../locales/i18n';
import Database from './Database';
import Notices from './Notices';
import {reportUnexpected} from './unexpected_errors';

// Takes back the last change that altered a row. Only that one can be undone.
let latest = null;

async function reportingFailure(attempt) {
  try {
    return await attempt();
  } catch (error) {
    reportUnexpected(error);
    Notices.showFailure(t([`failure.${error.code}`, 'failure.unknown']));
    return null;
  } finally {
    Notices.showProgress(null);
  }
}

// Resolves once the database has done all that it was asked so far.
const afterQueuedWork = () => Database.db.read(noop);

async function takeBack(undo) {
  await afterQueuedWork();
  if (latest === undo) {
    latest = null;
    await reportingFailure(undo);
  }
}

async function offerLatest(message) {
  const undo = latest;
  // A screen that closes with the change leaves its Undo to the one below.
  await new Promise(resolve => setTimeout(resolve));
  // The changed rows and the offer then show in one frame.
  await afterQueuedWork();
  if (latest === undo) {
    Notices.offerUndo(message, () => takeBack(undo));
  }
}

// Runs `job(tx)` as one change. Resolves to `{result}`, or to null after telling
// the user why it failed. With an `undo` message, or a function from the result
// to one, it offers to take it back, starting with `onUndo(result)`. A change
// that alters nothing, such as a double tap's second, leaves Undo alone.
export const change = (job, {undo, onUndo} = {}) =>
  reportingFailure(async () => {
    const done = await Database.db.change(job, Notices.showProgress);
    if (!done.isEmpty) {
      latest = async () => {
        await onUndo?.(done.result);
        await done.undo();
      };
      if (undo) {
        offerLatest(typeof undo === 'function' ? undo(done.result) : undo);
      }
    }
    return done;
  });

// Takes back these results of `change`, the last first.
export const undoAll = changes =>
  reportingFailure(async () => {
    for (const done of [...changes].reverse()) {
      await done.undo();
    }
  });

// One Undo for several changes that were made one after another.
export function offerUndoOfAll(message, changes) {
  latest = () => undoAll(changes);
  offerLatest(message);
}

// For an edit that is not in the database yet, such as of a form's lines.
export const {offerUndo} = Notices;

export const readOnce = (read, args) => Database.db.read(tx => read(tx, args));
