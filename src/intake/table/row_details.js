import {fieldProblem} from '../../wording/field_problem';
import {fixesIn, listIn} from '../../wording/csv_notes';
import {isKind} from '../paste/section_keys';
import {tagNamesIn} from '../tag_names';
import {isNonAnswer, readPriority, readState, readYesOrNo} from './cells';
import {daysIn, isDay} from './days';

const fits = (table, field, text) => !fieldProblem(table, field, text);

// A bare number is what its column is of: "3" under "Scenes" is "Scene 3".
function withKind(cell, heading) {
  const kind = /^\p{L}+?(?=s?(?!\p{L}))/u.exec(heading)?.[0] ?? '';
  return /^\d/.test(cell) && isKind(kind) ? `${kind} ${cell}` : cell;
}

// Praise outranks Won't change, which outranks done, in whichever column.
const STATES_BY_RANK = ['praise', 'declined', 'complete', 'open'];

const withState = (state, details) =>
  state && {
    state: STATES_BY_RANK.find(one => one === state || one === details.state),
  };

const markedAs = state => (cell, details) => {
  const isSo = readYesOrNo(cell);
  return isSo !== undefined && withState(isSo ? state : 'open', details);
};

// For each role, the details that a cell adds, or nothing if it can't be read so.
const readersFor = ({isOwn}, names, dayOrder) => ({
  // A spreadsheet turns "8-10" into a date.
  section: (cell, {sectionNames}, heading) =>
    isOwn
      ? {
          sectionNames: [
            ...sectionNames,
            ...(heading === 'Section' ? [cell] : listIn(cell)),
          ],
        }
      : !isDay(cell) && {
          sectionNames: [sectionNames, withKind(cell, heading)]
            .filter(Boolean)
            .join('; '),
        },
  draft(cell) {
    const draft = !isOwn && /^\d+$/.test(cell) ? `Draft ${cell}` : cell;
    return fits('drafts', 'label', draft) && {draft};
  },
  tags(cell, {tags = []}) {
    const more = isOwn
      ? listIn(cell)
      : tagNamesIn(
          cell.replaceAll(';', ','),
          names.tags.map(name => ({name})),
        );
    return (
      more.every(name => fits('tags', 'name', name)) && {
        tags: [...tags, ...more],
      }
    );
  },
  priority: cell => readPriority(cell) && {priority: readPriority(cell)},
  // The day on which it was done says that it was.
  done: (cell, details) =>
    withState(isDay(cell) ? 'complete' : readState(cell), details),
  praise: markedAs('praise'),
  declined: markedAs('declined'),
  flag: cell => readYesOrNo(cell) !== undefined && {flagged: readYesOrNo(cell)},
  date: cell => daysIn(cell)[dayOrder] && {receivedOn: daysIn(cell)[dayOrder]},
  location(cell, _details, heading) {
    const location =
      /^p/i.test(heading) && /^\d/.test(cell) ? `p. ${cell}` : cell;
    return fits('notes', 'location', location) && {location};
  },
  fix(cell, {tags = []}) {
    const fixes = fixesIn(cell, tags);
    return fixes.length > 0 && {fixes};
  },
  comment: () => null,
});

// Returns a function from a row to what its notes have in common. A cell that
// does not fit its role goes into the comment, under its heading.
export function detailsReader(table, names, dayOrder) {
  const readers = readersFor(table, names, dayOrder);
  const columns = Object.keys(readers).flatMap(role =>
    table.columns.filter(column => column.role === role),
  );
  return row => {
    const details = table.isOwn ? {sectionNames: [], draft: null} : {};
    const comments = [];
    for (const {index, heading, role} of columns) {
      const cell = row[index] ?? '';
      if (cell === '' || (!table.isOwn && isNonAnswer(cell))) {
        continue;
      }
      const read = readers[role](cell, details, heading);
      Object.assign(details, read);
      if (!read) {
        const isPlain = !heading || /^comments?$/i.test(heading);
        comments.push(isPlain ? cell : `${heading}: ${cell}`);
      }
    }
    return {...details, comment: comments.join('\n')};
  };
}
