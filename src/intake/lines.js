import isEqual from 'lodash/isEqual';
import omitBy from 'lodash/omitBy';
import partition from 'lodash/partition';
import uniqBy from 'lodash/uniqBy';
import {v4 as randomKey} from 'uuid';
import {LIMITS} from '../rules/limits';
import {BLANK_NOTE, inSections} from '../rules/note_fields';
import {cleanText, nameKey, textLength} from '../rules/text';
import {fileRemarks} from './filing';
import {splitOverflow} from './paste/overflow';

const BLANK_LINE = {
  noteId: null,
  ...BLANK_NOTE,
  tags: [],
  typed_tag: '',
  // Why it is under Set aside, if it is.
  aside: '',
  // What its source said of its sections, until the writer picks some.
  place: null,
  // The sections that its source names and the project lacks.
  missing: [],
  // `{id}`, if it goes to another reader than the form's.
  reader: null,
  // The saved notes that were joined to it.
  joined: [],
};

// One line of a feedback form, which Save turns into a note. It is never altered:
// an edit makes a new one under the same key.
export const newLine = fields => ({
  ...BLANK_LINE,
  ...fields,
  key: fields.key ?? randomKey(),
});

// All that `newLine` needs to make it again, which is about half.
export const withoutBlanks = ({key, ...line}) =>
  omitBy(line, (value, field) => isEqual(value, BLANK_LINE[field]));

// With a comment or a location it has words that skipping it would lose.
export const isBlank = line =>
  cleanText(line.summary + line.comment + line.location) === '';

export const isWritten = line => !line.aside && !isBlank(line);

const paragraphs = (...texts) => texts.filter(Boolean).join('\n');

function stateFields(state) {
  const isClosed = state === 'complete' || state === 'declined';
  return {
    praise: state === 'praise',
    declined: state === 'declined',
    ...(isClosed && {
      status: 'complete',
      completedAt: new Date().toISOString(),
    }),
  };
}

function lineOf(remark) {
  const {summary, about, sectionNames, sectionIds, missing} = remark;
  const [tags, phrases] = partition(
    remark.tags,
    name => textLength(name) <= LIMITS.tagName,
  );
  return newLine({
    summary,
    comment: paragraphs(remark.comment, ...phrases),
    location: remark.location ?? '',
    priority: remark.priority ?? 'none',
    flagged: remark.flagged ?? false,
    ...stateFields(remark.state),
    ...inSections(sectionIds),
    tags: uniqBy(tags, nameKey),
    aside: remark.aside || '',
    place: {summary, about, sectionNames},
    missing,
  });
}

// Remarks as lines, filed by one draft's `sections`. Those that say nothing of
// their place stay `under` the sections that the writer chose.
export function linesOf(remarks, sections, under = BLANK_NOTE) {
  const {sectionId, alsoIn = []} = under;
  return fileRemarks(remarks, sections, sectionId)
    .map(lineOf)
    .map(line =>
      sectionId && line.sectionId === sectionId && line.alsoIn.length === 0
        ? {...line, alsoIn, place: line.missing.length > 0 ? line.place : null}
        : line,
    );
}

// Files the lines that are `isDue` anew, by what their source said.
export function fileLines(lines, sections, isDue = () => true) {
  const due = lines.filter(line => line.place && isDue(line));
  if (due.length === 0) {
    return lines;
  }
  const filed = fileRemarks(
    due.map(line => line.place),
    sections,
  );
  const found = new Map(due.map((line, at) => [line, filed[at]]));
  return lines.map(line => {
    const {sectionIds, missing} = found.get(line) ?? {};
    return sectionIds ? {...line, ...inSections(sectionIds), missing} : line;
  });
}

export function withOverflowInComment(line) {
  const {summary, overflow} = splitOverflow(line.summary);
  return {...line, summary, comment: paragraphs(overflow, line.comment)};
}

export const isTooLong = line =>
  ['summary', 'comment', 'location'].some(
    field => textLength(line[field]) > LIMITS[field],
  );

// A line as notes that can be saved unread: what is too long for its field goes
// on in the comment, and past that in further notes.
export function fitLine(line) {
  if (cleanText(line.summary) === '') {
    const summary = paragraphs(line.comment, line.location);
    return fitLine({...line, summary, comment: '', location: ''});
  }
  if (!isTooLong(line)) {
    return [line];
  }
  const isLongLocation = textLength(line.location) > LIMITS.location;
  const fitted = withOverflowInComment(
    isLongLocation
      ? {
          ...line,
          comment: paragraphs(line.comment, line.location),
          location: '',
        }
      : line,
  );
  const {summary: comment, overflow} = splitOverflow(
    fitted.comment,
    LIMITS.comment,
  );
  const rest = {...fitted, noteId: null, summary: overflow, comment: ''};
  return [
    {...fitted, comment},
    ...(isBlank({...rest, location: ''}) ? [] : fitLine(rest)),
  ];
}
