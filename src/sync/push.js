import {settleBatch, takeBatch} from '../db/sync/queue';
import {LIMITS} from '../rules/limits';

const TOO_LARGE = {results: [{result: 'rejected', error: {code: 'too_large'}}]};

// Pushes until only failed items are left.
export async function pushRows({transaction, api, signal}) {
  let mostItems = LIMITS.pushItems;

  // A proxy may allow less than the backend does. Resolves to null when a
  // smaller batch should be tried; a single item that is too large is refused.
  async function push(items) {
    try {
      return await api.push(items, signal);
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

  for (;;) {
    const items = await transaction(tx => takeBatch(tx, mostItems));
    if (items.length === 0) {
      return;
    }
    const reply = await push(items);
    if (reply) {
      await transaction(tx => settleBatch(tx, items, reply.results));
    }
  }
}
