// Before version 26, Safari lets only a worker write a file.
import {createQueue} from '../utils/queue';
import {findFile, keptFolder} from './kept_folder.web';

// The files being written, by their temporary names.
const parts = new Map();

const STEPS = {
  async open({part}) {
    const file = await (await keptFolder()).getFileHandle(part, {create: true});
    parts.set(part, {file, access: await file.createSyncAccessHandle(), at: 0});
  },

  write({part, bytes}) {
    const open = parts.get(part);
    // Out of room, a write either throws or comes back short.
    if (open.access.write(bytes, {at: open.at}) !== bytes.length) {
      throw new DOMException('The write was cut short', 'QuotaExceededError');
    }
    open.at += bytes.length;
    return bytes.buffer;
  },

  // A file's bytes never change, so a copy that is here already stays.
  async keep({part, localPath}) {
    if (await findFile(localPath)) {
      return STEPS.drop({part});
    }
    const {file, access} = parts.get(part);
    access.flush();
    access.close();
    await file.move(await keptFolder(), localPath);
    parts.delete(part);
  },

  async drop({part}) {
    parts.get(part)?.access.close();
    parts.delete(part);
    await (await keptFolder()).removeEntry(part);
  },
};

const inTurn = createQueue();

self.onmessage = ({data}) =>
  inTurn(async () => {
    try {
      const buffer = await STEPS[data.step](data);
      postMessage({result: buffer}, buffer ? [buffer] : []);
    } catch ({name, message}) {
      postMessage({error: {name, message}});
    }
  });
