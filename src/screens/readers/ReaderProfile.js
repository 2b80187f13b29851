import {observer} from 'mobx-react';
import Row from '../../components/cells/row';
import EmptyState from '../../components/common/empty_state';
import Page from '../../components/common/page';
import UnsavedBanner from '../../components/common/unsaved_banner';
import FormHeader from '../../components/header/form_header';
import {askAndDeleteReader} from '../../components/readers/reader_deletion';
import ReaderFields from '../../components/readers/reader_fields';
import {askAndSaveReader} from '../../components/readers/reader_merging';
import ReaderNotes from '../../components/readers/reader_notes';
import {t} from '../../locales/i18n';
import {useReaderForm} from '../../stores/use_cases/readers';

export default observer(function ReaderProfile({navigation, route}) {
  const {projectId, readerId} = route.params;
  const form = useReaderForm(readerId);

  const leaveIf = done => done && navigation.goBack();

  const save = async () =>
    leaveIf(form && (await askAndSaveReader(projectId, form)));

  const remove = async () =>
    leaveIf(await askAndDeleteReader(form.original, form));

  const header = (
    <FormHeader
      title={
        readerId
          ? (form?.original?.name ?? t('readers.profile'))
          : t('readers.new')
      }
      onSave={save}
    />
  );
  if (readerId && form && !form.original) {
    return (
      <EmptyState
        icon="reader"
        title={t('readers.goneTitle')}
        message={t('readers.goneMessage')}
      />
    );
  }
  const fields = form && (
    <ReaderFields projectId={projectId} form={form} onSave={save} />
  );
  return (
    <>
      {header}
      {readerId ? (
        <ReaderNotes projectId={projectId} readerId={readerId}>
          {fields}
          <Row
            icon="delete"
            tone="danger"
            title={t('readers.delete')}
            onPress={remove}
          />
        </ReaderNotes>
      ) : (
        <Page>{fields}</Page>
      )}
      {form && <UnsavedBanner form={form} />}
    </>
  );
});
