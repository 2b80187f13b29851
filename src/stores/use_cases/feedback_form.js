import pick from 'lodash/pick';
import {useEffect} from 'react';
import {readCatalog} from '../../db/catalog';
import {
  deleteFeedback,
  hasUnknownFeedback,
  readFeedback,
} from '../../db/feedback';
import {removedBy, saveForm, saveUnread} from '../../db/saving_forms';
import {
  addWaitingForms,
  dropUnusedFiles,
  dropWaitingForms,
  feedbackFormKey,
  followTagNames,
  mergeFollower,
  passOnDetails,
  readWaitingForms,
} from '../../db/unsaved_feedback';
import {showToast} from '../../device/toast';
import {settlerOf, wholeForm, withDetailsOf} from '../../intake/forms';
import {namesWanted} from '../../intake/missing_names';
import {t} from '../../locales/i18n';
import {dayOf} from '../../utils/dates';
import {readOnce} from '../changes';
import Database from '../Database';
import FileImports from '../FileImports';
import {FeedbackEditor} from '../models/FeedbackEditor';
import {resumeFeedback} from '../models/resume_feedback';
import Notices from '../Notices';
import {viewOf} from '../ProjectViews';
import {useForm} from '../use_form';
import {useRead} from '../use_read';
import {finishTagging} from './feedback_lines';

// What a form starts from: a blank, a saved feedback, or the text that was `kept`.
export async function loadForm(tx, {projectId, sessionId}, kept) {
  const catalog = await readCatalog(tx, {projectId});
  const follow = mergeFollower(catalog);
  const whole = form => form && follow(wholeForm(form));
  const original = whole(sessionId && (await readFeedback(tx, {sessionId})));
  const tag_ids = catalog.tag.map(tag => [tag.id, tag.rowIds[0]]);
  if (!kept) {
    const blank = {
      projectId,
      draftId: catalog.draft.find(draft => draft.isCurrent)?.id,
      receivedOn: dayOf(new Date()),
    };
    return {...(original ? {...original, original} : blank), tag_ids};
  }
  const rename = await followTagNames(tx, kept);
  const form = settlerOf(catalog)(rename(whole(kept)));
  const before = rename(whole(kept.original));
  return {
    ...(before ? resumeFeedback({...form, original: before}, original) : form),
    tag_ids,
  };
}

export function useFeedbackForm(routeParams) {
  const params = pick(routeParams, ['projectId', 'sessionId', 'formId']);
  const form = useForm(
    FeedbackEditor,
    feedbackFormKey(params),
    (tx, kept) => loadForm(tx, params, kept),
    params,
  );
  // Once the form has closed, there is nowhere to put a line back.
  useEffect(() => () => form?.withdrawUndo(), [form]);
  return form;
}

async function readWaiting(tx, params) {
  const forms = await readWaitingForms(tx, params);
  return {count: forms.length, wanted: namesWanted(forms)};
}

const NONE_WAITING = {count: 0, wanted: namesWanted([])};

// How many forms wait behind this one, and the names that they wait for.
export function useWaiting(form) {
  const options = {staleTime: 0, enabled: !form.is_closed};
  const waiting = useRead(readWaiting, form.params, options);
  return (form.leads_on && waiting) || NONE_WAITING;
}

// The route's params for the form that comes after this one, if any.
export async function nextFormAfter({projectId, leads_on: leadsOn}) {
  const [next] = leadsOn ? await readOnce(readWaitingForms, {projectId}) : [];
  return next && pick(next, 'projectId', 'formId');
}

// The form links the file from the start of its copy, so that leaving loses no link.
export async function importSourceFile(form) {
  const before = pick(form, ['fileId', 'own_file_id', 'added_file_id']);
  const details = {
    ...pick(form, ['projectId', 'readerId', 'draftId']),
    kind: 'feedback',
  };
  let fileId;
  const copy = FileImports.pickAndKeep(details, {
    onStart(id) {
      fileId = id;
      form.setDetails({fileId, own_file_id: id, added_file_id: id});
      form.waitFor(copy);
    },
  });
  if (!(await copy) && form.fileId === fileId) {
    form.update(before);
  }
}

export const discardForm = form =>
  form.discard(async tx => {
    await passOnDetails(tx, form);
    await dropUnusedFiles(tx, [form]);
  });

export const discardAllForms = form =>
  form.discard(async tx => {
    const waiting = await readWaitingForms(tx, form.params);
    await dropWaitingForms(tx, waiting);
    await dropUnusedFiles(tx, [form, ...waiting]);
  });

// Waits for an import, and shows the first field that can't be saved, if any.
// With `mayOverflow`, only a half-typed tag is in the way.
export async function isReadyToSave(form, {mayOverflow} = {}) {
  if (form.is_closed || (form.work && !(await form.work))) {
    return false;
  }
  finishTagging(form);
  const isReady = mayOverflow
    ? !form.source_problem && form.written.every(line => !line.typed_tag)
    : !form.first_fault;
  if (!isReady) {
    form.uncoverFault();
    form.showFault(form.first_fault);
  }
  return isReady;
}

// Whether Save would add notes with no reader to others, as if from one person.
export const joinsUnknown = async form =>
  !form.reader_chosen &&
  form.written.some(line => !line.reader) &&
  (!form.original || form.original.readerId !== null) &&
  readOnce(hasUnknownFeedback, pick(form, 'projectId'));

// With no reader and no notes, a feedback could only say that nobody had comments.
function closeEmpty(form) {
  if (form.original) {
    return form.discard(tx => deleteFeedback(tx, form.original.id), {
      undo: t('feedback.deleted'),
    });
  }
  if (form.has_words) {
    Notices.showFailure(t('feedback.nothingToSave'));
    return null;
  }
  return form.discard();
}

const describeRemoved = ({notes, text}) =>
  [
    notes.length > 0 && t('notes.did.delete', {count: notes.length}),
    text && t('feedback.sourceCleared'),
  ]
    .filter(Boolean)
    .join('. ');

// Resolves as `change` does, and to null if the form stays open.
export async function saveFeedbackForm(form) {
  const {values, written: lines} = form;
  if (!form.reader_chosen && lines.length === 0) {
    return closeEmpty(form);
  }
  const done = await form.submit(
    async tx => {
      await passOnDetails(tx, values);
      return saveForm(tx, values);
    },
    {undo: describeRemoved(removedBy(values))},
  );
  if (done) {
    viewOf(form.projectId).noteSaved(done.result.id, {...done.result, lines});
    const isSilent = lines.length === 0 && form.has_reading;
    showToast(t(isSilent ? 'feedback.savedEmpty' : 'feedback.saved'));
  }
  return done;
}

const describeAll = ({readers, notes, shortened}) =>
  [
    t('feedback.all.saved', {
      count: readers,
      notes: t('count.notes', {count: notes}),
    }),
    shortened > 0 && t('feedback.all.shortened', {count: shortened}),
  ]
    .filter(Boolean)
    .join(' ');

const hasOpenQuestion = ({pending_paste: paste, lines}) =>
  paste !== '' || lines.some(line => line.typed_tag !== '');

// Saves this form and those that wait, as they are. Undo leaves them all waiting.
export function saveAllForms(form) {
  const {values} = form;
  return form.close(
    async tx => {
      tx.onProgress(0);
      const catalog = await readCatalog(tx, values);
      const waiting = (await readWaitingForms(tx, form.params))
        .filter(other => !hasOpenQuestion(other))
        .map(other => withDetailsOf(values, other, catalog));
      const forms = [{...values, formId: form.params.formId}, ...waiting];
      await dropWaitingForms(tx, waiting);
      return {forms, ...(await saveUnread(tx, forms))};
    },
    {
      undo: describeAll,
      onUndo: ({forms}) =>
        Database.db.transaction(tx => addWaitingForms(tx, forms)),
    },
  );
}
