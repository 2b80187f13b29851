import groupBy from 'lodash/groupBy';
import {readPaste} from './paste/read_paste';
import {createSectionHinter} from './section_hints';

// A paste as the form's lines, with what is set aside in its place among them.
export function pastedLines(text, options) {
  const {lines, setAside, senders, author} = readPaste(text, options);
  const hintFor = createSectionHinter(options.sections);
  // A paragraph tends to stay with the section that it last spoke of.
  let lastId = null;
  function withHint({goesOn, ...line}) {
    lastId =
      line.sectionId ?? hintFor(line.summary) ?? (goesOn ? lastId : null);
    return {...line, hinted_id: line.sectionId ? null : lastId};
  }
  const pieces = groupBy(setAside, 'index');
  const asideAt = index =>
    (pieces[index] ?? []).map(piece => ({
      summary: piece.text,
      sectionId: piece.sectionId,
      aside: piece.reason,
    }));
  return {
    senders,
    author,
    lines: [
      ...lines.flatMap((line, index) => [...asideAt(index), withHint(line)]),
      ...asideAt(lines.length),
    ],
  };
}
