import {splitIntoPoints} from './points';

export function readPaste(text, {sections = [], sectionId = null} = {}) {
  const lines = splitIntoPoints(text, sections, sectionId).map(point => ({
    comment: '',
    location: '',
    ...point,
  }));
  return {lines, setAside: [], headings: [], senders: []};
}
