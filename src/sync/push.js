import {readPosition} from '../db/sync/position';
import {storeReply, takeBatch} from '../db/sync/queue';
import {LIMITS} from '../rules/limits';
import {pullRows} from './pull';

const TOO_LARGE = {results: [{result: 'rejected', error: {code: 'too_large'}}]};

// Pushes until only failed items are left. The backend takes a push only from a
// device that has pulled everything, so each merge is made with all the facts.
export async function pushRows(parts) {
  const {transaction, api, signal} = parts;
  // A proxy may allow less than the backend does.
  let mostItems = LIMITS.pushItems;
  // A smaller batch is less often overtaken by another device's.
  let batchItems = mostItems;

  // Resolves to null when a smaller batch should be tried. A single item that is
  // too large is refused.
  async function push(items) {
    try {
      const position = await transaction(readPosition);
      const reply = await api.push(items, position, signal);
      batchItems = Math.min(2 * batchItems, mostItems);
      return reply;
    } catch (error) {
      batchItems = Math.ceil(items.length / 2);
      if (error.code === 'behind') {
        await pullRows(parts);
        return null;
      }
      if (error.status !== 413) {
        throw error;
      }
      mostItems = items.length > 1 ? batchItems : LIMITS.pushItems;
      return items.length > 1 ? null : TOO_LARGE;
    }
  }

  for (;;) {
    const items = await transaction(tx => takeBatch(tx, batchItems));
    if (items.length === 0) {
      return;
    }
    const reply = await push(items);
    if (reply) {
      await transaction(tx => storeReply(tx, items, reply));
    }
  }
}
