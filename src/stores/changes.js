import {t} from 'i18next';
import Database from './Database';
import Notices from './Notices';

async function reportingFailure(attempt) {
  try {
    return await attempt();
  } catch (error) {
    Notices.showFailure(t([`failure.${error.code}`, 'failure.unknown']));
    return null;
  }
}

// Runs `job(tx)` as one change. Resolves to `{result}`, or to null after telling
// the user why it failed. With an `undo` message, it offers to take it back.
export const change = (job, {undo} = {}) =>
  reportingFailure(async () => {
    const done = await Database.db.change(job);
    if (undo) {
      Notices.offerUndo(undo, () => {
        Notices.clear();
        return reportingFailure(done.undo);
      });
    }
    return done;
  });

export const readOnce = (read, args) => Database.db.read(tx => read(tx, args));
