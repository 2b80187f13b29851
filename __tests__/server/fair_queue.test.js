import {setImmediate} from 'node:timers/promises';
import fc from 'fast-check';
import times from 'lodash/times';
import {createFairQueue} from '../../server/fair_queue.js';

test("a client's job waits for one of another's, not for all 40", async () => {
  const inTurn = createFairQueue(2);
  const started = [];
  const send = client => inTurn(client, async () => started.push(client));
  await Promise.all([...times(40, () => send('busy')), send('other')]);
  expect(started.indexOf('other')).toBe(3);
});

test('gives each job its outcome, and never runs more than its width', () =>
  fc.assert(
    fc.asyncProperty(
      fc.integer({min: 1, max: 3}),
      fc.array(fc.record({client: fc.nat(3), fails: fc.boolean()})),
      async (width, jobs) => {
        const inTurn = createFairQueue(width);
        let running = 0;
        let most = 0;
        const outcomes = await Promise.allSettled(
          jobs.map(({client, fails}, index) =>
            inTurn(client, async () => {
              most = Math.max(most, ++running);
              await setImmediate();
              running--;
              return fails ? Promise.reject(index) : index;
            }),
          ),
        );
        expect(most).toBe(Math.min(width, jobs.length));
        expect(outcomes).toEqual(
          jobs.map(({fails}, index) =>
            fails
              ? {status: 'rejected', reason: index}
              : {status: 'fulfilled', value: index},
          ),
        );
      },
    ),
    {seed: 1},
  ));
