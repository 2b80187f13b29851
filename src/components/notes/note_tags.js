import {observer} from 'mobx-react';
import {View} from 'react-native';
import {withoutLastName} from '../../intake/tag_names';
import {t} from '../../locales/i18n';
import {addTags, removeTag} from '../../stores/use_cases/notes';
import {useSuggester} from '../../stores/use_cases/suggestions';
import AppText from '../common/app_text';
import SuggestedTags from '../tags/suggested_tags';
import TagFinder from '../tags/tag_finder';

// The tag being typed is text like any other, so `form` keeps it.
export default observer(function NoteTags({note, form}) {
  const suggester = useSuggester({projectId: note.projectId});
  const typed = form.textOf('tag');

  async function add(name, stillTyped = '') {
    form.type('tag', stillTyped);
    if (!(await addTags([note.id], [name]))) {
      form.type('tag', typed);
    }
  }

  return (
    <View>
      <AppText type="label" tone="muted">
        {t('note.tags')}
      </AppText>
      <SuggestedTags
        suggester={suggester}
        label={t('tags.suggested')}
        text={form.textOf('summary')}
        sectionId={note.sectionId}
        chosen={note.tags}
        onChange={(name, isOn) =>
          isOn ? add(name, withoutLastName(typed)) : removeTag([note.id], name)
        }
      />
      <TagFinder
        tags={(typed !== '' && suggester?.tags) || []}
        text={typed}
        onChangeText={text => form.type('tag', text)}
        onRevealed={form.revealOf('tag')}
        onPick={name => add(name)}
      />
    </View>
  );
});
