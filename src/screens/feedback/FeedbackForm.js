import {useMemo} from 'react';
import EmptyState from '../../components/common/empty_state';
import FormStatus from '../../components/feedback/form_status';
import LineList from '../../components/feedback/line_list';
import SourcePanel, {
  SourceButton,
} from '../../components/feedback/source_panel';
import FormSuggester from '../../components/feedback/suggester_context';
import FormHeader from '../../components/header/form_header';
import {t} from '../../locales/i18n';
import {useCatalog} from '../../stores/use_cases/catalog';
import {
  nextWaitingForm,
  saveFeedbackForm,
  useFeedbackForm,
} from '../../stores/use_cases/feedback_form';

export default function FeedbackForm({navigation, route}) {
  const {projectId, sessionId} = route.params;
  const form = useFeedbackForm(route.params);
  const catalog = useCatalog({projectId});
  const sourceButton = useMemo(
    () => form && <SourceButton form={form} />,
    [form],
  );

  async function goOnOr(leave) {
    const next = form.leads_on && (await nextWaitingForm(projectId));
    // Save may have waited for a file, and the writer gone elsewhere.
    if (form.is_left) {
      return;
    }
    if (next) {
      navigation.replace('FeedbackForm', next);
    } else {
      leave();
    }
  }

  async function save() {
    if (form && (await saveFeedbackForm(form))) {
      await goOnOr(() =>
        navigation.popTo('Project', {screen: 'Notes'}, {merge: true}),
      );
    }
  }

  if (sessionId && form && !form.original && !form.was_deleted) {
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
        onSave={save}>
        {sourceButton}
      </FormHeader>
      {form && catalog && (
        <>
          <SourcePanel form={form} />
          <FormSuggester form={form}>
            <LineList form={form} catalog={catalog} />
          </FormSuggester>
          <FormStatus
            form={form}
            onDiscarded={() => goOnOr(navigation.goBack)}
          />
        </>
      )}
    </>
  );
}
