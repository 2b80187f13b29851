import {randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {
  mkdir,
  open,
  readdir,
  rename,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import {join} from 'node:path';
import {DAY} from '../time.js';

// A rename is on disk once its folder is. Windows cannot open a folder.
async function flushFolder(path) {
  if (process.platform !== 'win32') {
    const folder = await open(path);
    await folder.sync().finally(() => folder.close());
  }
}

function nullIfMissing(error) {
  if (error.code !== 'ENOENT') {
    throw error;
  }
  return null;
}

// Bytes are kept as <root>/<owner id>/<file id>, never under a file's name.
export async function openFileStore(root) {
  const incoming = join(root, 'incoming');
  await mkdir(incoming, {recursive: true, mode: 0o700});

  return {
    // Writes `chunks` under a temporary name, which lasts only for `handle`.
    async receive(ownerId, chunks, handle) {
      const path = join(incoming, `${ownerId}.${randomUUID()}`);
      try {
        await writeFile(path, chunks, {flush: true});
        await handle(path);
      } finally {
        await rm(path, {force: true});
      }
    },

    async keep(receivedPath, ownerId, id) {
      await mkdir(join(root, ownerId), {recursive: true});
      await rename(receivedPath, join(root, ownerId, id));
      await flushFolder(join(root, ownerId));
    },

    has: (ownerId, id) => existsSync(join(root, ownerId, id)),

    async read(ownerId, id) {
      const file = await open(join(root, ownerId, id)).catch(nullIfMissing);
      return (
        file && {
          size: (await file.stat()).size,
          stream: file.createReadStream(),
        }
      );
    },

    erase: (ownerId, ids) =>
      Promise.all(ids.map(id => rm(join(root, ownerId, id), {force: true}))),

    async eraseOwner(ownerId) {
      await rm(join(root, ownerId), {recursive: true, force: true});
      for (const name of await readdir(incoming)) {
        if (name.startsWith(ownerId)) {
          await rm(join(incoming, name), {force: true});
        }
      }
    },

    // What a killed server left behind.
    async dropAbandonedUploads() {
      for (const name of await readdir(incoming)) {
        const stats = await stat(join(incoming, name)).catch(nullIfMissing);
        if (stats && stats.mtimeMs < Date.now() - DAY) {
          await rm(join(incoming, name), {force: true});
        }
      }
    },
  };
}
