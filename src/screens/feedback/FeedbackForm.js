import {getFocusedRouteNameFromRoute} from '@react-navigation/native';
import {reaction} from 'mobx';
import {useEffect, useMemo} from 'react';
import EmptyState from '../../components/common/empty_state';
import FormStatus from '../../components/feedback/form_status';
import LineList from '../../components/feedback/line_list';
import {askAndSave} from '../../components/feedback/save_questions';
import SourcePanel, {
  SourceButton,
} from '../../components/feedback/source_panel';
import FormSuggester from '../../components/feedback/suggester_context';
import {
  takePendingPaste,
  takeStoredFile,
} from '../../components/feedback/take_in';
import FormHeader from '../../components/header/form_header';
import {t} from '../../locales/i18n';
import {useCatalog} from '../../stores/use_cases/catalog';
import {
  nextFormAfter,
  useFeedbackForm,
} from '../../stores/use_cases/feedback_form';

function isOverNotes(navigation) {
  const below = navigation.getState().routes.at(-2);
  return (
    below?.name === 'Project' &&
    (getFocusedRouteNameFromRoute(below) ?? 'Notes') === 'Notes'
  );
}

// With the route's `wordFileId`, it starts by importing that stored file.
export default function FeedbackForm({navigation, route}) {
  const {projectId, sessionId, wordFileId} = route.params;
  const form = useFeedbackForm(route.params);
  const catalog = useCatalog({projectId});
  const sourceButton = useMemo(
    () => form && <SourceButton form={form} />,
    [form],
  );

  useEffect(
    () =>
      reaction(
        () => Boolean(form?.pending_paste),
        isPending => isPending && form.waitFor(takePendingPaste(form)),
        {fireImmediately: true},
      ),
    [form],
  );

  useEffect(() => {
    if (form && wordFileId) {
      navigation.setParams({wordFileId: undefined});
      form.waitFor(takeStoredFile(form, wordFileId));
    }
  }, [form, navigation, wordFileId]);

  // New notes are shown in Notes. An edit goes back to where it was opened.
  async function leave({hasNewNotes} = {}) {
    const next = await nextFormAfter(form);
    // Save may have waited for a file, and the writer gone elsewhere.
    if (form.is_left) {
      return;
    }
    if (next) {
      navigation.replace('FeedbackForm', next);
    } else if (hasNewNotes && !isOverNotes(navigation)) {
      navigation.popTo('Project', {screen: 'Notes'}, {merge: true});
    } else {
      navigation.goBack();
    }
  }

  async function save() {
    if (form && catalog && (await askAndSave(form, catalog))) {
      await leave({hasNewNotes: !form.original});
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
          <FormStatus form={form} onClosed={leave} />
        </>
      )}
    </>
  );
}
