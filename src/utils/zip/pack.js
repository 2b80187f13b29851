import {Zip, ZipDeflate, ZipPassThrough} from 'fflate';
import {createPace} from '../pace';

// Higher levels save little on rows, and are slow on Hermes.
const LEVEL = 2;

// Writes a zip through `write(bytes)`, a piece at a time. Await each call.
export function createZip(write) {
  const pace = createPace();
  const ready = [];
  const zip = new Zip((error, bytes) => {
    if (error) {
      throw error;
    }
    ready.push(bytes);
  });

  async function flush() {
    for (const bytes of ready.splice(0)) {
      await write(bytes);
    }
    await pace();
  }

  async function add(entry, produce) {
    zip.add(entry);
    await produce(bytes => {
      entry.push(bytes);
      return flush();
    });
    entry.push(new Uint8Array(0), true);
    await flush();
  }

  // `produce(push)` hands over the entry's bytes.
  return {
    addPacked: (name, produce) =>
      add(new ZipDeflate(name, {level: LEVEL}), produce),
    addAsIs: (name, produce) => add(new ZipPassThrough(name), produce),
    async finish() {
      zip.end();
      await flush();
    },
  };
}
