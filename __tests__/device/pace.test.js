import {createPace} from '../../src/utils/pace';

afterEach(() => jest.useRealTimers());

test('long work goes on while timers stand still, as on a locked Android phone', async () => {
  jest.useFakeTimers({doNotFake: ['requestIdleCallback']});
  const pace = createPace();
  jest.advanceTimersByTime(1000);
  await pace();
  expect(jest.getTimerCount()).toBe(0);
}, 5000);
