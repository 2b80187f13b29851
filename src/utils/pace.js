import {nextTask} from './next_task';

const STEP_MS = 25;

// Long work awaits the returned function often. Once a step's time is up, it
// lets the screen draw and answer taps.
export function createPace() {
  let stepEnd = Date.now() + STEP_MS;
  return async function pace() {
    if (Date.now() >= stepEnd) {
      await nextTask();
      stepEnd = Date.now() + STEP_MS;
    }
  };
}
