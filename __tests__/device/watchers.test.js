import {watchCrashes} from '../../src/device/crashes';
import {watchConnection} from '../../src/device/network';
import {resetPhone, setConnected} from '../doubles/phone';

afterEach(resetPhone);

test('reports the connection until stopped, taking unknown for connected', async () => {
  const seen = [];
  const stop = watchConnection(isConnected => seen.push(isConnected));
  await Promise.resolve();
  setConnected(false);
  setConnected(null);
  stop();
  setConnected(false);
  expect(seen).toEqual([true, false, true]);
});

test('passes a crash on to the earlier handler, even if the listener throws', () => {
  const earlier = jest.fn();
  ErrorUtils.setGlobalHandler(earlier);
  const listener = jest.fn(() => JSON.parse('{'));
  const stop = watchCrashes(listener);
  const crash = new Error('crash');

  expect(() => ErrorUtils.reportFatalError(crash)).toThrow(SyntaxError);
  expect(listener).toHaveBeenCalledWith(crash);
  expect(earlier).toHaveBeenCalledWith(crash, true);
  stop();
  expect(ErrorUtils.getGlobalHandler()).toBe(earlier);
});

test('a release build hears of rejected promises, until stopped', () => {
  let tracker;
  jest.replaceProperty(globalThis, '__DEV__', false);
  globalThis.HermesInternal = {
    enablePromiseRejectionTracker: options => (tracker = options),
  };
  const listener = jest.fn();
  const stop = watchCrashes(listener);
  const rejection = new Error('rejected');
  tracker.onUnhandled(1, rejection);
  stop();
  tracker.onUnhandled(2, new Error('later'));
  jest.restoreAllMocks();
  expect(listener.mock.calls).toEqual([[rejection]]);
});
