import {observer} from 'mobx-react';
import {View} from 'react-native';
import {menuAction} from '../../components/cells/menu_action';
import Row from '../../components/cells/row';
import EmptyState from '../../components/common/empty_state';
import Field from '../../components/common/field';
import Page from '../../components/common/page';
import UnsavedBanner from '../../components/common/unsaved_banner';
import {feedbackActions} from '../../components/feedback/feedback_actions';
import OpenFileButton from '../../components/files/open_file_button';
import FormHeader from '../../components/header/form_header';
import {askAndSaveNote} from '../../components/notes/note_prompts';
import NoteProperties from '../../components/notes/note_properties';
import NoteTags from '../../components/notes/note_tags';
import {t} from '../../locales/i18n';
import {NOTE_FIELDS} from '../../rules/note_fields';
import {
  removeOpenNote,
  useNote,
  useNoteForm,
} from '../../stores/use_cases/notes';

// What is typed waits for Save; what is tapped is saved at once.
export default observer(function NoteDetail({navigation, route}) {
  const {projectId, noteId} = route.params;
  const note = useNote(noteId);
  const form = useNoteForm(noteId);
  const typing = field => ({
    label: t(NOTE_FIELDS[field].label),
    ...form.bind(field),
  });

  async function save() {
    if (form?.original && (await askAndSaveNote(form, projectId))) {
      navigation.goBack();
    }
  }

  async function remove() {
    if (await removeOpenNote(form, noteId)) {
      navigation.goBack();
    }
  }

  const header = <FormHeader onSave={save} />;
  if (!form || note === undefined) {
    return header;
  }
  if (!note && !form.is_dirty) {
    return <EmptyState icon="notes" textKey="note.gone" />;
  }
  const actions = [
    ...(note?.hasFeedback
      ? feedbackActions(navigation, note, navigation.goBack)
      : []),
    menuAction('note.delete', 'delete', remove),
  ];
  return (
    <>
      {header}
      <Page>
        <Field multiline {...typing('summary')} />
        {note && <NoteTags note={note} form={form} />}
        <Field isTall {...typing('comment')} />
        {note && <NoteProperties note={note} />}
        <Field placeholder={t('note.locationHint')} {...typing('location')} />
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
