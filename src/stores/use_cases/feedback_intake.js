import groupBy from 'lodash/groupBy';
import pick from 'lodash/pick';
import {readCatalog} from '../../db/catalog';
import {deleteRows} from '../../db/core/write';
import {createReader} from '../../db/readers';
import {addWaitingForm, dropWaitingForm} from '../../db/unsaved_feedback';
import {t} from '../../locales/i18n';
import {nameKey} from '../../rules/text';
import {pastedLines} from '../../intake/pasted_lines';
import {change, readOnce, undoAll} from '../changes';
import {canTake, describeAdded, withSource} from '../models/FeedbackPasting';
import Notices from '../Notices';
import {addEntry} from './outline';

const withMarks = (...marks) => marks.filter(Boolean).join(' ');

const byReaderName = authors =>
  Object.values(groupBy(authors, author => `:${nameKey(author.name)}`));

// Authors who were given one name are one reader.
const feedbackOfEach = (authors, readers) =>
  byReaderName(authors).map(same => ({
    name: same[0].name,
    readerId: readers.find(
      reader => nameKey(reader.name) === nameKey(same[0].name),
    )?.id,
    receivedOn: same[0].receivedOn,
    lines: same.flatMap(author => author.lines),
    sourceText: same.map(author => author.sourceText).reduce(withSource, ''),
    importedComments: withMarks(...same.map(author => author.importedComments)),
  }));

// Which feedback, if any, belongs in the open form.
function feedbackFor(form, all, fileId) {
  const isUnused = !form.original && !form.has_words;
  const hasOtherFile = fileId && form.fileId && form.fileId !== fileId;
  if (form.is_closed || form.is_left || (hasOtherFile && !isUnused)) {
    return undefined;
  }
  const own = all.find(feedback => feedback.readerId === form.readerId);
  // A lone author whom no reader matches is the chosen reader under another name.
  if (form.readerId && all.length === 1 && !all[0].readerId) {
    all[0].readerId = form.readerId;
    return all[0];
  }
  return own ?? (isUnused || !form.readerId ? all[0] : undefined);
}

const takeBack = ({result: {waiting, newReaderIds}}) =>
  change(async tx => {
    for (const params of waiting) {
      await dropWaitingForm(tx, params);
    }
    await deleteRows(tx, 'readers', newReaderIds);
  });

// Each author is `{name, lines, sourceText, importedComments, receivedOn}`, and
// gives one feedback. One goes into the form, and the others wait their turn as
// unsaved forms. Resolves to whether they were taken.
export async function takeFromAuthors(form, authors, {fileId, chapters} = {}) {
  const {reader: readers} = await readOnce(
    readCatalog,
    pick(form, 'projectId'),
  );
  const all = feedbackOfEach(authors, readers);
  const own = feedbackFor(form, all, fileId);
  const others = all.filter(feedback => feedback !== own);
  const sourceText = withSource(form.sourceText, own?.sourceText);
  if (
    (own && !canTake({...own, sourceText}, form.written.length)) ||
    !others.every(feedback => canTake(feedback))
  ) {
    return false;
  }
  const detailsOf = feedback => ({
    readerId: feedback.readerId ?? null,
    receivedOn: (!form.original && feedback.receivedOn) || form.receivedOn,
    ...(chapters && {chapters}),
    ...(fileId && {fileId, own_file_id: all.length === 1 ? fileId : null}),
  });
  const done = await change(async tx => {
    const strangers = all.filter(({name, readerId}) => name && !readerId);
    for (const feedback of strangers) {
      feedback.readerId = await createReader(tx, {name: feedback.name});
    }
    const waiting = [];
    for (const feedback of others) {
      waiting.push(
        await addWaitingForm(tx, {
          ...pick(form, ['projectId', 'draftId']),
          ...pick(feedback, ['lines', 'sourceText', 'importedComments']),
          ...detailsOf(feedback),
        }),
      );
    }
    return {waiting, newReaderIds: strangers.map(({readerId}) => readerId)};
  });
  if (!done) {
    return false;
  }
  const message = [
    own && describeAdded(own.lines),
    others.length > 0 &&
      t(own ? 'feedback.paste.waiting' : 'feedback.paste.later', {
        count: others.length,
      }),
  ];
  if (!form.is_left) {
    Notices.clearFailure();
    if (others.length > 0) {
      form.update({has_made_others: true});
    }
    form.undoably(
      message.filter(Boolean).join('. '),
      () =>
        own &&
        form.append(own.lines, {
          ...detailsOf(own),
          sourceText,
          importedComments: withMarks(
            form.importedComments,
            own.importedComments,
          ),
        }),
      () => takeBack(done),
    );
  }
  return true;
}

// `reader` is `{id, name}`, and is added if it has no id.
export async function takeSignedReader(form, {id, name}) {
  if (id) {
    form.setDetails({readerId: id});
    return;
  }
  const done = await addEntry('reader', form.projectId, name);
  if (done) {
    form.undoably(
      t('outline.added', {count: 1, name}),
      () => form.setDetails({readerId: done.result}),
      () => undoAll([done]),
    );
  }
}

// `chat` is what `typeSummary` returned. Each of `chosen` is `{sender, name}`.
export const takeFromSenders = (form, {text, options}, chosen) =>
  takeFromAuthors(
    form,
    byReaderName(chosen).map(same => ({
      name: same[0].name,
      sourceText: text,
      lines: pastedLines(text, {
        ...options,
        senders: same.map(({sender}) => sender),
      }).lines,
    })),
  );
