import {observer} from 'mobx-react';
import {useState} from 'react';
import GroupHeading from '../../components/cells/group_heading';
import Row from '../../components/cells/row';
import EmptyState from '../../components/common/empty_state';
import Page from '../../components/common/page';
import UnsavedBanner from '../../components/common/unsaved_banner';
import FormHeader from '../../components/header/form_header';
import NotesBelow from '../../components/notes/notes_below';
import {askAndDeleteReader} from '../../components/readers/reader_deletion';
import ReaderFeedback from '../../components/readers/reader_feedback';
import ReaderFields from '../../components/readers/reader_fields';
import {askAndSaveReader} from '../../components/readers/reader_merging';
import {t} from '../../locales/i18n';
import {
  useFeedbackOfReader,
  useReaderForm,
} from '../../stores/use_cases/readers';

const FIRST_FEEDBACKS = 3;

export default observer(function ReaderProfile({navigation, route}) {
  const {projectId, readerId} = route.params;
  const form = useReaderForm(readerId);
  const [count, setCount] = useState(FIRST_FEEDBACKS);
  const found = useFeedbackOfReader(projectId, readerId, count + 1) ?? [];

  const leaveIf = done => done && navigation.goBack();

  const save = async () =>
    leaveIf(form && (await askAndSaveReader(projectId, form)));

  const remove = async () =>
    leaveIf(await askAndDeleteReader(form.original, form));

  const title = readerId ? form?.original?.name : t('readers.new');
  if (readerId && form && !form.original) {
    return <EmptyState icon="reader" textKey="readers.gone" />;
  }
  const fields = form && <ReaderFields form={form} onSave={save} />;
  return (
    <>
      <FormHeader title={title} onSave={save} />
      {readerId ? (
        <NotesBelow
          projectId={projectId}
          within={{reader: [readerId]}}
          ifNone={t('readers.noNotes')}>
          <ReaderFeedback
            found={found}
            count={count}
            onEarlier={() => setCount(2 * count)}
          />
          {fields}
          <Row
            icon="delete"
            tone="danger"
            title={t('readers.delete')}
            onPress={remove}
          />
          <GroupHeading title={t('readers.notes')} />
        </NotesBelow>
      ) : (
        <Page>{fields}</Page>
      )}
      {form && <UnsavedBanner form={form} />}
    </>
  );
});
