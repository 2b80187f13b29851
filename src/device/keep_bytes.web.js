import {v4 as randomName} from 'uuid';
import {gatherBytes} from '../utils/gather_bytes';
import {connectWorker} from './worker_calls';

// Started at launch, since a new build takes this one's script off the server.
const {ask} = connectWorker(
  new Worker(new URL('./keep_bytes.worker.js', import.meta.url), {
    type: 'module',
  }),
);

// Makes a kept file of what `produce(write)` writes, whole or not at all.
export async function keepBytes(localPath, produce) {
  const part = `${randomName()}.part`;
  try {
    await ask({step: 'open', part});
    await gatherBytes(produce, block => {
      // Handed over, so that the message holds no further copy.
      const bytes = block.slice();
      return ask({step: 'write', part, bytes}, [bytes.buffer]);
    });
    await ask({step: 'keep', part, localPath});
  } catch (error) {
    // What cannot go now goes at the next launch.
    await ask({step: 'drop', part}).catch(() => {});
    throw error;
  }
}
