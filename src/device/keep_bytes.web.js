import {v4 as randomName} from 'uuid';
import {BLOCK_BYTES, gatherBytes} from '../utils/gather_bytes';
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
  // One buffer goes to and fro. Spent ones would pile up in the worker.
  let carrier = new ArrayBuffer(BLOCK_BYTES);
  try {
    await ask({step: 'open', part});
    await gatherBytes(produce, async block => {
      const bytes = new Uint8Array(carrier, 0, block.length);
      bytes.set(block);
      carrier = await ask({step: 'write', part, bytes}, [carrier]);
    });
    await ask({step: 'keep', part, localPath});
  } catch (error) {
    // What cannot go now goes at the next launch.
    await ask({step: 'drop', part}).catch(() => {});
    throw error;
  }
}
