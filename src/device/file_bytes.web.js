import {readFile} from './files.web';

const sourceOf = file => ({
  size: file.size,
  read: async (position, length) =>
    new Uint8Array(await file.slice(position, position + length).arrayBuffer()),
});

export const keptBytes = async localPath => sourceOf(await readFile(localPath));

export const withPickedBytes = (picked, job) => job(sourceOf(picked.source));
