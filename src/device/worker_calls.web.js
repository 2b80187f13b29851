import {codedError} from '../utils/errors';

// For a worker that answers each message in turn, with `{result}` or `{error}`.
export function connectWorker(worker) {
  const pending = [];
  let failure;

  worker.onmessage = ({data: {result, error}}) => {
    if (error) {
      pending.shift().reject(Object.assign(new Error(error.message), error));
    } else {
      pending.shift().resolve(result);
    }
  };
  worker.onerror = () => {
    worker.terminate();
    failure = codedError('worker_failed');
    pending.splice(0).forEach(({reject}) => reject(failure));
  };

  return {
    stop: () => worker.terminate(),
    ask: (request, transferred = []) =>
      new Promise((resolve, reject) => {
        if (failure) {
          throw failure;
        }
        worker.postMessage(request, transferred);
        pending.push({resolve, reject});
      }),
  };
}
