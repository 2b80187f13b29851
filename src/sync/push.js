import {readPosition} from '../db/sync/position';
import {storeReply, takeBatch} from '../db/sync/queue';
import {LIMITS} from '../rules/limits';

const TOO_LARGE = {results: [{result: 'rejected', error: {code: 'too_large'}}]};

// Pushes until only failed items are left. Resolves to false if it has to stop
// because the backend has news that must be pulled first.
export async function pushRows({transaction, api, signal}) {
  let mostItems = LIMITS.pushItems;

  // A proxy may allow less than the backend does. Resolves to null when a
  // smaller batch should be tried; a single item that is too large is refused.
  async function push(items) {
    try {
      return await api.push(items, await transaction(readPosition), signal);
    } catch (error) {
      if (error.status !== 413) {
        throw error;
      }
      if (items.length === 1) {
        mostItems = LIMITS.pushItems;
        return TOO_LARGE;
      }
      mostItems = Math.ceil(items.length / 2);
      return null;
    }
  }

  try {
    for (;;) {
      const items = await transaction(tx => takeBatch(tx, mostItems));
      if (items.length === 0) {
        return true;
      }
      const reply = await push(items);
      if (reply) {
        await transaction(tx => storeReply(tx, items, reply));
      }
    }
  } catch (error) {
    if (error.code !== 'behind') {
      throw error;
    }
    return false;
  }
}
