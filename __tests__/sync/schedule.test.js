import {focusManager, onlineManager} from '@tanstack/react-query';
import {codedError} from '../../src/utils/errors';

// lodash takes hold of the timers as it loads.
jest.useFakeTimers({now: 0});
const {startSchedule} = require('../../src/sync/schedule');

let schedule;
const pass = seconds => jest.advanceTimersByTimeAsync(seconds * 1000);

// Returns the second at which each cycle began.
function start(cycle = () => {}) {
  const begun = Date.now();
  const starts = [];
  schedule = startSchedule({
    onState() {},
    async cycle(signal) {
      starts.push((Date.now() - begun) / 1000);
      await cycle(signal);
    },
  });
  return starts;
}

const failing = details => () => Promise.reject(codedError('timeout', details));

afterEach(() => {
  schedule.stop();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
});

test('backs off 5 s, 30 s, 2 min, then 10 min for ever', async () => {
  const starts = start(failing());
  await pass(2000);
  expect(starts).toEqual([0, 5, 35, 155, 755, 1355, 1955]);
});

test('"Sync now", reconnecting, returning and an edit each cut a wait short', async () => {
  const starts = start(failing());
  await pass(1);
  schedule.now();
  await pass(1);
  onlineManager.setOnline(false);
  onlineManager.setOnline(true);
  await pass(1);
  focusManager.setFocused(false);
  focusManager.setFocused(true);
  await pass(1);
  schedule.soon();
  await pass(1);
  expect(starts).toEqual([0, 1, 2, 3, 4.5]);
});

test('nothing cuts short the wait that the backend asked for', async () => {
  const starts = start(failing({retryAfter: 60}));
  await pass(10);
  schedule.now();
  schedule.soon();
  await pass(55);
  expect(starts).toEqual([0, 60]);
});

test('a run of changes makes one cycle', async () => {
  const starts = start();
  await pass(1);
  [1, 2, 3].forEach(schedule.soon);
  await pass(25);
  expect(starts).toEqual([0, 1.5]);
});

test('what is asked for during a cycle runs after it, once', async () => {
  const starts = start(() => new Promise(done => setTimeout(done, 10_000)));
  await pass(1);
  schedule.now();
  schedule.soon();
  await pass(25);
  expect(starts).toEqual([0, 10]);
});

test('makes no call while offline', async () => {
  onlineManager.setOnline(false);
  const starts = start();
  schedule.now();
  await pass(60);
  onlineManager.setOnline(true);
  await pass(25);
  expect(starts).toEqual([60]);
});

test('asks twice a minute while the app shows, and never while it is hidden', async () => {
  const starts = start();
  await pass(70);
  focusManager.setFocused(false);
  await pass(600);
  expect(starts).toEqual([0, 30, 60]);
});

test('stopping aborts the cycle, and no retry follows', async () => {
  const starts = start(
    signal => new Promise((_, reject) => (signal.onabort = reject)),
  );
  await pass(1);
  schedule.now();
  schedule.stop();
  await pass(2000);
  expect(starts).toEqual([0]);
});
