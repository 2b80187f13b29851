import groupBy from 'lodash/groupBy';
import {readPaste} from './paste/read_paste';

// A paste as the form's lines, with what is set aside in its place among them.
export function pastedLines(text, options) {
  const {lines, setAside, senders} = readPaste(text, options);
  const pieces = groupBy(setAside, 'index');
  const asideAt = index =>
    (pieces[index] ?? []).map(piece => ({
      summary: piece.text,
      sectionId: piece.sectionId,
      aside: piece.reason,
    }));
  return {
    senders,
    lines: [
      ...lines.flatMap((line, index) => [...asideAt(index), line]),
      ...asideAt(lines.length),
    ],
  };
}
