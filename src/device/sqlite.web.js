import {codedError} from '../utils/errors';
import {holdLock} from './hold_lock';

// A reload hands the lock over sooner than this.
const HANDOVER_MS = 1000;
// A closing tab can give up the lock a moment before it lets go of the files.
const FILES_STILL_HELD = 'NoModificationAllowedError';
const OPEN_ATTEMPTS = 10;
const RETRY_MS = 300;

function startWorker() {
  const worker = new Worker(new URL('./sqlite.worker.js', import.meta.url), {
    type: 'module',
  });
  // The worker answers in the order in which it was asked.
  const pending = [];
  let failure;

  worker.onmessage = ({data: {rows, error}}) => {
    if (error) {
      pending.shift().reject(Object.assign(new Error(error.message), error));
    } else {
      pending.shift().resolve(rows);
    }
  };
  worker.onerror = () => {
    worker.terminate();
    failure = codedError('worker_failed');
    pending.splice(0).forEach(({reject}) => reject(failure));
  };

  return {
    stop: () => worker.terminate(),
    ask: request =>
      new Promise((resolve, reject) => {
        if (failure) {
          throw failure;
        }
        worker.postMessage(request);
        pending.push({resolve, reject});
      }),
  };
}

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
  // Not awaited: Firefox asks the user, and a refusal changes nothing here.
  navigator.storage.persist().catch(() => {});

  // The worker's own lock guards the files, but a busy worker can outlive its
  // page by seconds. Only the page's lock shows that another tab is open.
  const notice = setTimeout(() => onWaiting?.(), HANDOVER_MS);
  const release = await holdLock('writer-feedback-tab');
  clearTimeout(notice);
  try {
    return await connect(name);
  } catch (error) {
    release();
    throw error;
  }
}
