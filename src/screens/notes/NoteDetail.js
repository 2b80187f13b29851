import {observer} from 'mobx-react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Row from '../../components/cells/row';
import AppText from '../../components/common/app_text';
import EmptyState from '../../components/common/empty_state';
import Field from '../../components/common/field';
import Page from '../../components/common/page';
import UnsavedBanner from '../../components/common/unsaved_banner';
import {feedbackActions} from '../../components/feedback/feedback_actions';
import OpenFileButton from '../../components/files/open_file_button';
import FormHeader from '../../components/header/form_header';
import NoteProperties from '../../components/notes/note_properties';
import TagFinder from '../../components/tags/tag_finder';
import TagToggles, {commonNames} from '../../components/tags/tag_toggles';
import {readCatalog} from '../../db/catalog';
import {
  addTagToNotes,
  deleteNotes,
  readNote,
  saveNoteText,
} from '../../db/notes';
import {readTags, untagNotes} from '../../db/tags';
import {cleanText, nameKey} from '../../rules/text';
import {change} from '../../stores/changes';
import {textForm} from '../../stores/models/TextForm';
import {useForm} from '../../stores/use_form';
import {useRead} from '../../stores/use_read';
import {typedTagProblem} from '../../utils/field_problem';

const Form = textForm('notes', ['summary', 'comment', 'location']);

const NoteTags = observer(function Tags({note, form}) {
  const {t} = useTranslation();
  const tags = useRead(readTags, {projectId: note.projectId}) ?? [];
  const offered = commonNames(tags);
  const setTag = (name, isOn) =>
    change(tx =>
      isOn
        ? addTagToNotes(tx, [note.id], name)
        : untagNotes(tx, [note.id], nameKey(name)),
    );

  async function addTyped(name) {
    const typed = form.textOf('tag');
    form.type('tag', '');
    if (!(await setTag(name, true))) {
      form.type('tag', typed);
    }
  }

  return (
    <View>
      <AppText type="label" tone="muted">
        {t('note.tags')}
      </AppText>
      <TagToggles
        tags={tags}
        offered={offered}
        chosen={note.tags}
        onChange={setTag}
      />
      <TagFinder
        tags={form.textOf('tag') === '' ? [] : tags}
        listed={[]}
        text={form.textOf('tag')}
        onChangeText={text => form.type('tag', text)}
        onPick={addTyped}
      />
    </View>
  );
});

// What is typed waits for Save; what is tapped is saved at once.
export default observer(function NoteDetail({navigation, route}) {
  const {t} = useTranslation();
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
      await saveNoteText(tx, noteId, form.changes);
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
