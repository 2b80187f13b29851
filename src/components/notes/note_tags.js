import {observer} from 'mobx-react';
import {View} from 'react-native';
import {addTagToNotes} from '../../db/notes';
import {readTags, untagNotes} from '../../db/tags';
import {t} from '../../locales/i18n';
import {nameKey} from '../../rules/text';
import {change} from '../../stores/changes';
import {useRead} from '../../stores/use_read';
import AppText from '../common/app_text';
import TagFinder from '../tags/tag_finder';
import TagToggles, {commonNames} from '../tags/tag_toggles';

// The tag being typed is text like any other, so `form` keeps it.
export default observer(function NoteTags({note, form}) {
  const tags = useRead(readTags, {projectId: note.projectId}) ?? [];
  const typed = form.textOf('tag');
  const setTag = (name, isOn) =>
    change(tx =>
      isOn
        ? addTagToNotes(tx, [note.id], name)
        : untagNotes(tx, [note.id], nameKey(name)),
    );

  async function addTyped(name) {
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
        offered={commonNames(tags)}
        chosen={note.tags}
        onChange={setTag}
      />
      <TagFinder
        tags={typed === '' ? [] : tags}
        text={typed}
        onChangeText={text => form.type('tag', text)}
        onPick={addTyped}
      />
    </View>
  );
});
