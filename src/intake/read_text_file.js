import {utf8toString} from '@exodus/bytes/utf8.js';
import {LIMITS} from '../rules/limits';
import {codedError} from '../utils/errors';

export const tooLarge = () =>
  codedError('text_too_large', {megabytes: LIMITS.tableBytes / 2 ** 20});

// `source` is `{size, read(position, length)}`.
export async function readTextFile(source) {
  if (source.size > LIMITS.tableBytes) {
    throw tooLarge();
  }
  const bytes = await source.read(0, source.size);
  try {
    return utf8toString(bytes);
  } catch {
    throw codedError('not_unicode');
  }
}
