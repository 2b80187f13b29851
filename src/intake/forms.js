import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import memoize from 'lodash/memoize';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import uniqBy from 'lodash/uniqBy';
import {LIMITS} from '../rules/limits';
import {nameKey} from '../rules/text';
import {ownName} from '../wording/entry_name';
import {outlineOf} from '../wording/outline';
import {readerKey} from './authors';
import {fileLines, linesOf, newLine} from './lines';

// All that a feedback form holds, and stores while it is unsaved.
export const BLANK_FORM = {
  projectId: null,
  readerId: null,
  draftId: null,
  sectionId: null,
  fileId: null,
  receivedOn: null,
  readAll: false,
  readSections: [],
  sourceText: '',
  importedComments: '',
  lines: [],
  // A reader whom Save will make, and the name of a draft that the project lacks.
  new_reader: null,
  new_draft: '',
  // Who signed the first pasted message, to offer as the reader.
  signed_by: '',
  // A paste that waits for an answer, such as whose it is.
  pending_paste: '',
  // What the forms of one import share, and the details that they don't.
  import_id: null,
  own_details: [],
  // An imported file's chapters in its order, and a table's fixes.
  chapters: [],
  fixes: [],
  // A file that takes this feedback's reader, and one that Discard removes.
  own_file_id: null,
  added_file_id: null,
  has_details: false,
  // Lines hold tags by name. These tell what each name stood for.
  tag_ids: [],
};

// A stored form with what earlier releases' lack. Their lines have a `heading`
// for a missing section.
export const wholeForm = form => ({
  ...BLANK_FORM,
  ...form,
  lines: form.lines.map(({heading, ...line}) =>
    newLine({
      ...line,
      ...(heading && {
        missing: [heading],
        place: {summary: line.summary, sectionNames: [heading]},
      }),
    }),
  ),
});

// What one import's forms have in common, unless a column gave a form its own.
const SHARED_DETAILS = ['draftId', 'receivedOn'];

export const findDraft = (catalog, name) =>
  catalog.draft.find(draft => nameKey(ownName(draft)) === nameKey(name));

// Makes a function from a remark's `draft` to a form's. Null is no draft at all.
export const draftReader = (catalog, chosenId) =>
  memoize(name => {
    const draftId = name
      ? findDraft(catalog, name)?.id
      : name !== null && chosenId;
    return {draftId: draftId || null, new_draft: (!draftId && name) || ''};
  });

// Makes a function that brings a form up to date with the catalog: the reader,
// draft and sections that it waits for may have been added by now.
export function settlerOf(catalog) {
  const readers = groupBy(catalog.reader, readerKey);
  const readerIds = new Set(catalog.reader.map(reader => reader.id));
  const sectionsOf = memoize(draftId => outlineOf(catalog, draftId));
  return form => {
    const {new_reader: reader, new_draft: cell} = form;
    const readerId =
      reader &&
      (readerIds.has(reader.id)
        ? reader.id
        : readers[readerKey(reader)]?.[0].id);
    const draft = cell && findDraft(catalog, cell);
    return {
      ...form,
      ...(readerId && {readerId, new_reader: null}),
      ...(draft && {draftId: draft.id, new_draft: ''}),
      lines: fileLines(
        form.lines,
        sectionsOf(draft ? draft.id : form.draftId),
        line => draft || line.missing.length > 0,
      ),
    };
  };
}

// A form that waits its turn, with the draft and date of the `open` one.
export function withDetailsOf(open, form, catalog) {
  const details = omit(pick(open, SHARED_DETAILS), [
    ...open.own_details,
    ...form.own_details,
  ]);
  const isChanged = field => field in details && details[field] !== form[field];
  if (
    !open.import_id ||
    form.import_id !== open.import_id ||
    !SHARED_DETAILS.some(isChanged)
  ) {
    return form;
  }
  const lines = isChanged('draftId')
    ? fileLines(form.lines, outlineOf(catalog, details.draftId))
    : form.lines;
  return {...form, ...details, lines};
}

// Authors' remarks as forms, one for each reader and draft. Authors who were
// given one name are one reader. `chosen` is `{draftId, receivedOn}`, and what
// else every form starts from.
export function formsOf(authors, catalog, chosen) {
  const draftOf = draftReader(catalog, chosen.draftId);
  const keyOf = memoize(cell => {
    const {draftId, new_draft: name} = draftOf(cell);
    return `:${draftId}${nameKey(name)}`;
  });
  // One filing for each draft, since that starts by reading its outline.
  const lines = new Map();
  const all = authors.flatMap(author => author.remarks);
  for (const remarks of Object.values(groupBy(all, one => keyOf(one.draft)))) {
    const sections = outlineOf(catalog, draftOf(remarks[0].draft).draftId);
    linesOf(remarks, sections).forEach((line, at) =>
      lines.set(remarks[at], line),
    );
  }

  function formOf(reader, remarks) {
    const [{draft}] = remarks;
    const dated = remarks.find(remark => remark.receivedOn);
    return {
      ...BLANK_FORM,
      ...chosen,
      ...draftOf(draft),
      ...pick(dated, 'receivedOn'),
      own_details: [
        (draft || draft === null) && 'draftId',
        dated && 'receivedOn',
      ].filter(Boolean),
      new_reader: reader && pick(reader, 'id', 'name', 'anonymous'),
      lines: remarks.map(remark => lines.get(remark)),
      importedComments: remarks.flatMap(({mark}) => mark ?? []).join(' '),
      fixes: uniqBy(
        remarks.flatMap(remark => remark.fixes ?? []),
        fix => JSON.stringify(fix),
      ),
    };
  }

  return Object.values(groupBy(authors, ({reader}) => readerKey(reader)))
    .flatMap(same =>
      Object.values(
        groupBy(
          same.flatMap(author => author.remarks),
          remark => keyOf(remark.draft),
        ),
      )
        .flatMap(remarks => chunk(remarks, LIMITS.feedbackLines))
        .map(remarks => formOf(same[0].reader, remarks)),
    )
    .map(settlerOf(catalog));
}
