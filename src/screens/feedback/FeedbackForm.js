import differenceBy from 'lodash/differenceBy';
import {useEffect} from 'react';
import EmptyState from '../../components/common/empty_state';
import FormStatus from '../../components/feedback/form_status';
import LineList from '../../components/feedback/line_list';
import SourcePanel from '../../components/feedback/source_panel';
import FormHeader from '../../components/header/form_header';
import {draftsOf, readCatalog} from '../../db/catalog';
import {limitUndoTo} from '../../db/core/write';
import {readFeedback, saveFeedback} from '../../db/feedback';
import {readTags} from '../../db/tags';
import {showToast} from '../../device/toast';
import {t} from '../../locales/i18n';
import {FeedbackEditor} from '../../stores/models/FeedbackEditor';
import {viewOf} from '../../stores/ProjectViews';
import {useForm} from '../../stores/use_form';
import {useRead} from '../../stores/use_read';
import {dayOf} from '../../utils/dates';

async function load(tx, {projectId, sessionId}) {
  const current = (await draftsOf(tx, projectId)).find(
    draft => draft.isCurrent,
  );
  return {
    original: sessionId && (await readFeedback(tx, {sessionId})),
    blank: {projectId, draftId: current?.id, receivedOn: dayOf(new Date())},
  };
}

export default function FeedbackForm({navigation, route}) {
  const {projectId, sessionId} = route.params;
  const form = useForm(
    FeedbackEditor,
    `feedback:${sessionId ?? projectId}`,
    tx => load(tx, route.params),
  );
  const catalog = useRead(readCatalog, {projectId});
  const tags = useRead(readTags, {projectId});

  useEffect(() => () => form?.withdrawUndo(), [form]);

  async function save() {
    const {values, original, faulty_lines: faulty} = form;
    // `submit` refuses these; this leads to the first.
    if (faulty.length > 0) {
      form.focus(faulty[0]);
    }
    const removed = differenceBy(original?.lines, values.lines, 'noteId').map(
      line => line.noteId,
    );
    const undo =
      removed.length > 0
        ? t('notes.did.delete', {count: removed.length})
        : undefined;
    const done = await form.submit(
      async tx => {
        const id = await saveFeedback(tx, values, original);
        limitUndoTo(tx, removed);
        return id;
      },
      {undo},
    );
    if (done) {
      viewOf(projectId).noteSaved(done.result, values);
      showToast(
        t(values.lines.length > 0 ? 'feedback.saved' : 'feedback.savedEmpty'),
      );
      navigation.popTo('Project', {screen: 'Notes'}, {merge: true});
    }
  }

  if (
    sessionId &&
    form &&
    !form.original &&
    !form.is_dirty &&
    !form.is_closed
  ) {
    return (
      <EmptyState
        icon="source"
        title={t('feedback.goneTitle')}
        message={t('feedback.goneMessage')}
      />
    );
  }
  return (
    <>
      <FormHeader
        title={t(sessionId ? 'feedback.edit' : 'feedback.add')}
        onSave={() => form && save()}
      />
      {form && catalog && tags && (
        <>
          <SourcePanel form={form} />
          <LineList form={form} catalog={catalog} tags={tags} />
          <FormStatus form={form} />
        </>
      )}
    </>
  );
}
