import {codedError} from '../utils/errors';
import {holdLock} from './hold_lock';
import {connectWorker} from './worker_calls';

// A reload hands the lock over sooner than this.
const HANDOVER_MS = 1000;
// A closing tab can give up the lock a moment before it lets go of the files.
const FILES_STILL_HELD = 'NoModificationAllowedError';
const OPEN_ATTEMPTS = 10;
const RETRY_MS = 300;

const startWorker = () =>
  connectWorker(
    new Worker(new URL('./sqlite.worker.js', import.meta.url), {
      type: 'module',
    }),
  );

async function connect(name) {
  for (let attempt = 1; ; attempt++) {
    const worker = startWorker();
    try {
      await worker.ask({name});
      return {execute: (sql, params) => worker.ask({sql, params})};
    } catch (error) {
      worker.stop();
      if (error.name !== FILES_STILL_HELD || attempt === OPEN_ATTEMPTS) {
        throw error;
      }
      await new Promise(resolve => setTimeout(resolve, RETRY_MS));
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
  const release = await holdLock('writer-feedback-tab');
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
