import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import EmptyState from '../../components/common/empty_state';
import FormStatus from '../../components/feedback/form_status';
import LineList from '../../components/feedback/line_list';
import SourcePanel from '../../components/feedback/source_panel';
import FormHeader from '../../components/header/form_header';
import {draftsOf, readCatalog} from '../../db/catalog';
import {readFeedback, saveFeedback} from '../../db/feedback';
import {readTags} from '../../db/tags';
import {showToast} from '../../device/toast';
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
  const {t} = useTranslation();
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
    if (faulty.length > 0) {
      form.focus(faulty[0]);
    }
    const keptCount = values.lines.filter(line => line.noteId).length;
    const undo =
      keptCount < original?.lines.length
        ? t('feedback.savedWithDeletes')
        : undefined;
    const done = await form.submit(tx => saveFeedback(tx, values, original), {
      undo,
    });
    if (done) {
      viewOf(projectId).update({saved_session_id: done.result});
      showToast(t('feedback.saved'));
      navigation.popTo('Project', {screen: 'Notes'}, {merge: true});
    }
  }

  if (sessionId && form && !form.original) {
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
