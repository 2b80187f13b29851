import range from 'lodash/range';
import {readPaste} from '../../src/intake/paste/read_paste';

export const CHAPTERS = range(1, 21).map(number => `Chapter ${number}`);

// Reads a paste for a project whose sections have their names as ids.
export const readNamed = (text, names = CHAPTERS, options = {}) =>
  readPaste(text, {
    sections: names.map(name => ({id: name, name})),
    ...options,
  });

export const summaries = text =>
  readPaste(text).lines.map(line => line.summary);
