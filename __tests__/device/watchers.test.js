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
