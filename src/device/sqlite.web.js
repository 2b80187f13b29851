import {codedError} from '../utils/errors';
import {pause} from '../utils/pause';
import {holdLock} from './hold_lock';
import {listenToWindow} from './window_events';
import {connectWorker} from './worker_calls';

// A reload hands the lock over sooner than this.
const HANDOVER_MS = 1000;
// A closing tab can give up the lock a moment before it lets go of the files.
// The second name is Safari's.
const FILES_STILL_HELD = ['NoModificationAllowedError', 'InvalidStateError'];
const OPEN_ATTEMPTS = 10;
const RETRY_MS = 300;

// Safari keeps a page that was left in its back-forward cache, locks and all,
// and no other page could open the database. So the page lets go of it, and
// starts again if it comes back.
const leaving = new AbortController();
listenToWindow({
  pagehide: ({persisted}) => persisted && leaving.abort(),
  pageshow: ({persisted}) => persisted && location.reload(),
});

const startWorker = () =>
  connectWorker(
    new Worker(new URL('./sqlite.worker.js', import.meta.url), {
      type: 'module',
    }),
  );

async function connect(name) {
  for (let attempt = 1; ; attempt++) {
    const worker = startWorker();
    leaving.signal.addEventListener('abort', worker.stop);
    try {
      await worker.ask({name});
      return {execute: (sql, params) => worker.ask({sql, params})};
    } catch (error) {
      worker.stop();
      if (!FILES_STILL_HELD.includes(error.name) || attempt === OPEN_ATTEMPTS) {
        throw error;
      }
      await pause(RETRY_MS);
    }
  }
}

export async function openSqlite(name, {onWaiting} = {}) {
  if (!window.isSecureContext) {
    throw codedError('insecure_context');
  }

  // The worker's own lock guards the files, but a busy worker can outlive its
  // page by seconds. Only the page's lock shows that another tab is open.
  let hasWaited = false;
  const notice = setTimeout(() => {
    hasWaited = true;
    onWaiting?.();
  }, HANDOVER_MS);
  const release = await holdLock('writer-feedback-tab', leaving.signal);
  clearTimeout(notice);
  if (hasWaited) {
    // A new build may have come since this page loaded, replaced its scripts
    // and upgraded the database. The page holds no text yet, so it starts again.
    release();
    return new Promise(() => location.reload());
  }
  try {
    return await connect(name);
  } catch (error) {
    release();
    throw error;
  }
}
