import {serverForTests} from './device';

const DAY_MS = 86_400_000;

// A server, and a clock for it and for devices that a test can move on.
export function serverWithCalendar() {
  let days = 0;
  const now = () => Date.now() + Math.round(days * DAY_MS);
  afterEach(() => {
    days = 0;
  });
  return {
    now,
    server: serverForTests({now}),
    passDays(count) {
      days += count;
    },
  };
}
