import {observer} from 'mobx-react';
import {View} from 'react-native';
import Row from '../../components/cells/row';
import EmptyState from '../../components/common/empty_state';
import Field from '../../components/common/field';
import Page from '../../components/common/page';
import UnsavedBanner from '../../components/common/unsaved_banner';
import {feedbackActions} from '../../components/feedback/feedback_actions';
import OpenFileButton from '../../components/files/open_file_button';
import FormHeader from '../../components/header/form_header';
import NoteProperties from '../../components/notes/note_properties';
import NoteTags from '../../components/notes/note_tags';
import {readCatalog} from '../../db/catalog';
import {addTagToNotes, deleteNotes, readNote} from '../../db/notes';
import {t} from '../../locales/i18n';
import {cleanText} from '../../rules/text';
import {textForm} from '../../stores/models/TextForm';
import {useForm} from '../../stores/use_form';
import {useRead} from '../../stores/use_read';
import {typedTagProblem} from '../../utils/field_problem';

const Form = textForm('notes', ['summary', 'comment', 'location']);

// What is typed waits for Save; what is tapped is saved at once.
export default observer(function NoteDetail({navigation, route}) {
  const {projectId, noteId} = route.params;
  const note = useRead(readNote, {noteId});
  const catalog = useRead(readCatalog, {projectId});
  const form = useForm(Form, `note:${noteId}`, async tx => ({
    original: await readNote(tx, {noteId}),
  }));

  async function save() {
    const tag = cleanText(form?.textOf('tag') ?? '');
    if (!form?.original || typedTagProblem(tag)) {
      return;
    }
    const done = await form.submit(async tx => {
      await form.saveEdits(tx);
      if (tag !== '') {
        await addTagToNotes(tx, [noteId], tag);
      }
    });
    if (done) {
      navigation.goBack();
    }
  }

  async function remove() {
    if (
      await form.discard(tx => deleteNotes(tx, [noteId]), {
        undo: t('notes.did.delete', {count: 1}),
      })
    ) {
      navigation.goBack();
    }
  }

  const header = <FormHeader title={t('note.title')} onSave={save} />;
  if (!form || !catalog || note === undefined) {
    return header;
  }
  if (!note && !form.is_dirty) {
    return (
      <EmptyState
        icon="notes"
        title={t('note.goneTitle')}
        message={t('note.goneMessage')}
      />
    );
  }
  const actions = [
    ...(note?.hasFeedback
      ? feedbackActions(navigation, note, navigation.goBack)
      : []),
    {
      title: t('note.delete'),
      icon: 'delete',
      isDestructive: true,
      onPress: remove,
    },
  ];
  return (
    <>
      {header}
      <Page>
        <Field multiline label={t('note.summary')} {...form.bind('summary')} />
        {note && <NoteTags note={note} form={form} />}
        <Field isTall label={t('note.comment')} {...form.bind('comment')} />
        {note && <NoteProperties note={note} catalog={catalog} />}
        <Field
          label={t('note.location')}
          placeholder={t('note.locationHint')}
          {...form.bind('location')}
        />
        {note?.fileId && <OpenFileButton fileId={note.fileId} />}
        <View>
          {actions.map(({isDestructive, ...action}) => (
            <Row
              key={action.title}
              tone={isDestructive ? 'danger' : undefined}
              {...action}
            />
          ))}
        </View>
      </Page>
      <UnsavedBanner form={form} />
    </>
  );
});
