import {readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

// The files under `folder` whose bytes have `words`, in use or not.
export const filesHolding = (folder, words) =>
  readdirSync(folder, {recursive: true, withFileTypes: true})
    .filter(entry => entry.isFile())
    .filter(({parentPath, name}) =>
      readFileSync(join(parentPath, name)).includes(words),
    )
    .map(entry => entry.name);
