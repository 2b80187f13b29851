import {observer} from 'mobx-react';
import Row from '../../components/cells/row';
import EmptyState from '../../components/common/empty_state';
import Page from '../../components/common/page';
import UnsavedBanner from '../../components/common/unsaved_banner';
import FormHeader from '../../components/header/form_header';
import {askAndDeleteReader} from '../../components/readers/reader_deletion';
import ReaderFields from '../../components/readers/reader_fields';
import ReaderNotes from '../../components/readers/reader_notes';
import {liveRow} from '../../db/core/rows';
import {createReader} from '../../db/readers';
import {t} from '../../locales/i18n';
import {textForm} from '../../stores/models/TextForm';
import {useForm} from '../../stores/use_form';

const Form = textForm('readers', ['name', 'email', 'phone', 'info']);

export default observer(function ReaderProfile({navigation, route}) {
  const {projectId, readerId} = route.params;
  const form = useForm(Form, `reader:${readerId ?? 'new'}`, async tx => ({
    original: readerId ? await liveRow(tx, 'readers', readerId) : null,
  }));

  const leaveIf = done => done && navigation.goBack();

  const save = async () =>
    leaveIf(
      await form?.submit(tx =>
        readerId ? form.saveEdits(tx) : createReader(tx, form.changes),
      ),
    );

  const remove = async () =>
    leaveIf(await askAndDeleteReader(form.original, form.discard));

  const header = (
    <FormHeader
      title={t(readerId ? 'readers.profile' : 'readers.new')}
      onSave={save}
    />
  );
  if (!form) {
    return header;
  }
  if (readerId && !form.original) {
    return (
      <EmptyState
        icon="reader"
        title={t('readers.goneTitle')}
        message={t('readers.goneMessage')}
      />
    );
  }
  const fields = <ReaderFields form={form} onSave={save} />;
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
      <UnsavedBanner form={form} />
    </>
  );
});
