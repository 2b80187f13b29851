import differenceBy from 'lodash/differenceBy';
import pick from 'lodash/pick';
import {useEffect} from 'react';
import {draftsOf} from '../../db/catalog';
import {limitUndoTo} from '../../db/core/write';
import {
  deleteFeedback,
  followReader,
  readFeedback,
  saveFeedback,
} from '../../db/feedback';
import {readTagIds} from '../../db/tags';
import {
  feedbackFormKey,
  followMerges,
  readWaitingForms,
} from '../../db/unsaved_feedback';
import {showToast} from '../../device/toast';
import {t} from '../../locales/i18n';
import {dayOf} from '../../utils/dates';
import {readOnce} from '../changes';
import FileImports from '../FileImports';
import {FeedbackEditor} from '../models/FeedbackEditor';
import Notices from '../Notices';
import {viewOf} from '../ProjectViews';
import {useForm} from '../use_form';
import {useRead} from '../use_read';

async function load(tx, {projectId, sessionId}, kept) {
  const tag_ids = await readTagIds(tx, projectId);
  const drafts = await draftsOf(tx, projectId);
  const follow = form => followMerges(tx, form, {dropsDeleted: true});
  const original =
    sessionId &&
    (await follow({projectId}))(await readFeedback(tx, {sessionId}));
  const followKept = kept && (await follow(kept));
  return {
    kept: kept && {...followKept(kept), original: followKept(kept.original)},
    original,
    tag_ids,
    blank: {
      projectId,
      draftId: drafts.find(draft => draft.isCurrent)?.id,
      receivedOn: dayOf(new Date()),
    },
  };
}

export function useFeedbackForm(routeParams) {
  const params = pick(routeParams, ['projectId', 'sessionId', 'formId']);
  const form = useForm(
    FeedbackEditor,
    feedbackFormKey(params),
    (tx, kept) => load(tx, params, kept),
    params,
  );
  // Once the form has closed, there is nowhere to put a line back.
  useEffect(() => () => form?.withdrawUndo(), [form]);
  return form;
}

export const useWaitingCount = ({projectId, formId}) =>
  useRead(readWaitingForms, {projectId}, {staleTime: 0})?.filter(
    params => params.formId !== formId,
  ).length ?? 0;

export const nextWaitingForm = async projectId =>
  (await readOnce(readWaitingForms, {projectId}))[0];

// The form links the file from the start of its copy, so that leaving loses no link.
export async function importSourceFile(form) {
  const before = pick(form, ['fileId', 'own_file_id']);
  const details = {
    ...pick(form, ['projectId', 'readerId', 'draftId']),
    kind: 'feedback',
  };
  let fileId;
  const copy = FileImports.pickAndKeep(details, {
    onStart(id) {
      fileId = id;
      form.setDetails({fileId, own_file_id: id, file_copy: copy});
    },
  });
  if (!(await copy) && form.fileId === fileId) {
    form.update(before);
  }
  if (form.file_copy === copy) {
    form.update({file_copy: null});
  }
}

// With no reader and no notes, a feedback could only say that nobody had comments.
async function closeEmpty(form) {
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

// Resolves as `change` does, and to null if the form stays open.
export async function saveFeedbackForm(form) {
  if (form.file_copy && !(await form.file_copy)) {
    return null;
  }
  const {values, original} = form;
  if (!values.readerId && values.lines.length === 0) {
    return closeEmpty(form);
  }
  const removed = differenceBy(original?.lines, values.lines, 'noteId').map(
    line => line.noteId,
  );
  form.uncoverFault();
  const done = await form.submit(
    async tx => {
      const follow = await followMerges(tx, form);
      const saved = follow(values);
      const id = await saveFeedback(tx, saved, follow(original));
      if (form.own_file_id && form.own_file_id === saved.fileId) {
        await followReader(tx, id, saved.fileId, saved);
      }
      limitUndoTo(tx, removed);
      return id;
    },
    {
      undo:
        removed.length > 0 && t('notes.did.delete', {count: removed.length}),
    },
  );
  if (done) {
    viewOf(form.projectId).noteSaved(done.result, values);
    showToast(
      t(values.lines.length > 0 ? 'feedback.saved' : 'feedback.savedEmpty'),
    );
  }
  return done;
}
