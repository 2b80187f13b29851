import noop from 'lodash/noop';
import {t} from '../locales/i18n';
import Database from './Database';
import Notices from './Notices';

let changesBegun = 0;

async function reportingFailure(attempt) {
  try {
    return await attempt();
  } catch (error) {
    Notices.showFailure(t([`failure.${error.code}`, 'failure.unknown']));
    return null;
  }
}

async function offerUndo(turn, message, undo) {
  // Behind the reads that the change set off, so both show in one frame.
  await Database.db.read(noop);
  // The offer stays on screen until the next change commits.
  const isLatest = () => turn === changesBegun;
  if (isLatest()) {
    Notices.offerUndo(message, () => {
      if (isLatest()) {
        Notices.clear();
        reportingFailure(undo);
      }
    });
  }
}

// Runs `job(tx)` as one change. Resolves to `{result}`, or to null after telling
// the user why it failed. With an `undo` message, it offers to take it back.
export const change = (job, {undo} = {}) =>
  reportingFailure(async () => {
    const turn = ++changesBegun;
    const done = await Database.db.change(job);
    if (undo) {
      offerUndo(turn, undo, done.undo);
    }
    return done;
  });

export const readOnce = (read, args) => Database.db.read(tx => read(tx, args));
