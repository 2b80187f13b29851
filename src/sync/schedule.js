import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryObserver,
} from '@tanstack/react-query';
import debounce from 'lodash/debounce';

const BACKOFF_SECONDS = [5, 30, 2 * 60, 10 * 60];
// Lets a run of taps go out as one push.
const PAUSE_MS = 500;
// How often an open app asks what other devices have done.
export const POLL_MS = 30_000;

const retryDelay = (failures, error) =>
  1000 *
  Math.max(
    BACKOFF_SECONDS[failures] ?? BACKOFF_SECONDS.at(-1),
    error.retryAfter ?? 0,
  );

// Runs `cycle(signal)` at once, and again whenever asked, on returning to the
// app, on reconnecting and twice a minute while the app shows: one at a time,
// never offline, and backing off after a failure until it is asked again.
// `onState` gets `{isRunning}` as a run starts, and its `error` too as it ends.
export function startSchedule({cycle, onState}) {
  const client = new QueryClient();
  let isRunning = false;
  let isWanted = false;
  let isStopped = false;
  let heldUntil = 0;

  async function runWhileWanted({signal}) {
    isRunning = true;
    onState({isRunning});
    let error = null;
    try {
      do {
        isWanted = false;
        await cycle(signal);
      } while (isWanted && !signal.aborted);
      return null;
    } catch (failure) {
      error = failure;
      heldUntil = Date.now() + 1000 * (error.retryAfter ?? 0);
      throw error;
    } finally {
      isRunning = false;
      if (!isStopped) {
        onState({isRunning, error});
      }
    }
  }

  const observer = new QueryObserver(client, {
    queryKey: ['sync'],
    queryFn: runWhileWanted,
    retry: true,
    retryDelay,
    gcTime: Infinity,
    // `now` sees to both, since they should also cut a wait short.
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
  });

  // Joins the run that is under way or waiting to retry, or else starts one.
  function request() {
    isWanted = true;
    if (!isStopped) {
      observer.refetch({cancelRefetch: false});
    }
  }

  async function now() {
    if (!isRunning && Date.now() >= heldUntil) {
      await client.cancelQueries();
    }
    request();
  }

  const soon = debounce(now, PAUSE_MS, {maxWait: 10 * PAUSE_MS});
  const poll = setInterval(() => {
    if (focusManager.isFocused() && !isRunning) {
      request();
    }
  }, POLL_MS);
  const subscriptions = [
    focusManager.subscribe(isFocused => isFocused && now()),
    onlineManager.subscribe(isOnline => isOnline && now()),
    observer.subscribe(() => {}),
  ];
  client.mount();

  return {
    now,
    soon,
    stop() {
      isStopped = true;
      soon.cancel();
      clearInterval(poll);
      client.cancelQueries();
      subscriptions.forEach(unsubscribe => unsubscribe());
      client.unmount();
    },
  };
}
