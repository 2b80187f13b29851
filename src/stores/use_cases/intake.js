// The one way in: every source's remarks become one form for each reader and
// draft. One goes into the open form, and the others wait their turn.
import partition from 'lodash/partition';
import pick from 'lodash/pick';
import sumBy from 'lodash/sumBy';
import {v7 as newId} from 'uuid';
import {addMissing, readAuthors} from '../../db/imports';
import {
  addWaitingForms,
  dropUnusedFiles,
  dropWaitingForms,
  readWaitingForms,
} from '../../db/unsaved_feedback';
import {leftOutMarks} from '../../intake/authors';
import {formsOf, settlerOf} from '../../intake/forms';
import {t} from '../../locales/i18n';
import {LIMITS} from '../../rules/limits';
import {change, readOnce, undoAll} from '../changes';
import {append, mapSome, pickedSections, runOf} from '../models/line_edits';
import {loadCatalog} from './catalog';
import {describeAdded, withSource} from './pasting';

// Each reader's feedback keeps the whole original, unless there are more of them.
const MOST_COPIES = 30;

const withMarks = (...marks) => marks.filter(Boolean).join(' ');

// A source's authors, as `sortByAuthor` gives them, and the known `readers`.
export async function loadAuthors(form, {remarks, kind}) {
  const {reader: readers} = await loadCatalog(pick(form, 'projectId'));
  const authors = await readOnce(readAuthors, {
    ...pick(form, 'projectId', 'draftId'),
    remarks,
    chosen: readers.find(({id}) => id === form.readerId) ?? form.new_reader,
    // Word names an author by their account.
    mayBeAliases: kind === 'comments',
  });
  return {authors, readers};
}

// What nobody said, such as the title of some minutes, is set aside rather than
// made an unknown reader's.
function withUnsaidAside(form, authors) {
  const [[unsaid], [first, ...rest]] = partition(
    authors,
    author => author.label === undefined,
  );
  if (
    !unsaid ||
    !first ||
    (form.reader_chosen && unsaid.remarks.some(remark => !remark.aside))
  ) {
    return authors;
  }
  const aside = unsaid.remarks.map(remark => ({
    ...remark,
    aside: remark.aside || 'unsaid',
  }));
  return [{...first, remarks: [...aside, ...first.remarks]}, ...rest];
}

const readerIdOf = form => form.readerId ?? form.new_reader?.id ?? null;

// Which of the new forms, if any, belongs in the open one. What that holds
// already stays with its own reader, draft and file.
function formFor(open, forms) {
  if (open.is_closed || open.is_left) {
    return undefined;
  }
  const own = forms.filter(form => readerIdOf(form) === readerIdOf(open));
  const isUnused =
    !open.original &&
    !open.has_words &&
    !(open.reader_chosen && (open.readAll || open.readSections.length > 0));
  return isUnused
    ? (open.reader_chosen && own[0]) || forms[0]
    : own.find(
        form =>
          form.draftId === open.draftId &&
          form.new_draft === open.new_draft &&
          (!form.fileId || !open.fileId || form.fileId === open.fileId) &&
          open.written.length + form.lines.length <= LIMITS.feedbackLines &&
          withSource(open.sourceText, form.sourceText).length <=
            LIMITS.sourceText,
      );
}

function putInto(open, form) {
  const lines = mapSome(
    form.lines,
    line => open.sectionId && runOf(line) === '',
    pickedSections([open.sectionId]),
  );
  open.update({
    ...pick(form, 'readerId', 'new_reader', 'draftId', 'new_draft'),
    ...pick(form, 'import_id', 'own_details', 'chapters'),
    ...(!open.original && pick(form, 'receivedOn')),
    ...(form.fileId && pick(form, 'fileId', 'own_file_id', 'added_file_id')),
    lines: append(open.lines, lines),
    fixes: [...open.fixes, ...form.fixes],
    sourceText: withSource(open.sourceText, form.sourceText),
    signed_by: open.signed_by || form.signed_by,
    importedComments: withMarks(open.importedComments, form.importedComments),
    active_key: null,
  });
}

async function formsFrom(open, source, {fileId = null, isAdded}) {
  const {authors, leftOut = [], chapters = [], sourceText = ''} = source;
  const forms = formsOf(
    withUnsaidAside(open, authors),
    await loadCatalog(pick(open, 'projectId')),
    {
      ...pick(open, 'projectId', 'draftId', 'receivedOn'),
      fileId,
      added_file_id: isAdded ? fileId : null,
      chapters,
      signed_by: source.signedBy ?? '',
    },
  );
  const isKept =
    forms.length <= MOST_COPIES && sourceText.length <= LIMITS.sourceText;
  const shared = {
    sourceText: isKept ? sourceText : '',
    ...(forms.length > 1 ? {import_id: newId()} : {own_file_id: fileId}),
  };
  const [first] = forms;
  first.importedComments = withMarks(
    first.importedComments,
    ...leftOutMarks(leftOut),
  );
  return forms.map(form => ({...form, ...shared}));
}

// `source` has the `authors` to take and those `leftOut`. Its `file`, if any, is
// `{fileId, isAdded}`. Resolves to whether they were taken.
export async function takeIn(open, source, file = {}) {
  const forms = await formsFrom(open, source, file);
  const own = formFor(open, forms);
  const others = forms.filter(form => form !== own);
  const done = await change(tx => addWaitingForms(tx, others));
  if (!done || open.is_left) {
    return Boolean(done);
  }
  const known = sumBy(source.authors, 'known');
  const message = [
    own ? describeAdded(own.lines) : t('feedback.paste.later'),
    known > 0 && t('feedback.whose.known', {count: known}),
  ];
  open.update({
    pending_paste: '',
    has_made_others: open.has_made_others || others.length > 0,
  });
  open.undoably(
    message.filter(Boolean).join(', '),
    () => own && putInto(open, own),
    () =>
      change(async tx => {
        await dropWaitingForms(tx, done.result);
        await dropUnusedFiles(tx, forms);
      }),
  );
  return true;
}

// Adds the sections and drafts that this form waits for, and those behind it.
export async function addMissingNames(form, message) {
  const done = await change(async tx => {
    const waiting = await readWaitingForms(tx, form.params);
    return addMissing(tx, [form.values, ...(form.leads_on ? waiting : [])]);
  });
  if (done) {
    const settle = settlerOf(await loadCatalog(pick(form, 'projectId')));
    form.undoably(
      message,
      () => form.update(settle(form.values)),
      () => undoAll([done]),
    );
  }
}
