import groupBy from 'lodash/groupBy';
import {readPaste} from './paste/read_paste';
import {createSectionHinter} from './section_hints';

// A paste as the form's lines, with what is set aside in its place among them.
export function pastedLines(text, options) {
  const {lines, setAside, senders} = readPaste(text, options);
  const hintFor = createSectionHinter(options.sections);
  const withHint = line => ({
    ...line,
    hinted_id: line.sectionId ? null : hintFor(line.summary),
  });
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
      ...lines.flatMap((line, index) => [...asideAt(index), withHint(line)]),
      ...asideAt(lines.length),
    ],
  };
}
