import range from 'lodash/range';
import {fileRemarks} from '../../src/intake/filing';
import {pasteRemarks} from '../../src/intake/paste/read_paste';

export const CHAPTERS = range(1, 21).map(number => `Chapter ${number}`);

export const asSections = names => names.map(name => ({id: name, name}));

// Reads and files a paste for a project whose sections have their names as ids.
// A line's `place` lists its sections, then "+name" for each that is missing.
export function readNamed(text, names = CHAPTERS, options = {}) {
  const sections = asSections(names);
  const read = pasteRemarks(text, {sections, ...options});
  const remarks = fileRemarks(read.remarks, sections, options.sectionId);
  const placeOf = ({sectionIds, missing}) =>
    [...sectionIds, ...missing.map(name => `+${name}`)].join('; ') || null;
  return {
    ...read,
    lines: remarks
      .filter(remark => !remark.aside)
      .map(remark => ({...remark, place: placeOf(remark)})),
  };
}

export const summaries = text =>
  readNamed(text).lines.map(line => line.summary);
