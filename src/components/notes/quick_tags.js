import {createContext, useContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {t} from '../../locales/i18n';
import {addTags} from '../../stores/use_cases/notes';
import IconButton from '../common/icon_button';
import SuggestedTags from '../tags/suggested_tags';
import {askTag} from './note_prompts';

const NO_TAGS = [];

// One suggester serves all of a list's cards.
export const SuggesterContext = createContext();

// Under an untagged note, to tag it in one tap. An answer goes by its question too.
export default function QuickTags({note}) {
  const suggester = useContext(SuggesterContext);
  return (
    <View style={styles.row}>
      <SuggestedTags
        key={note.id}
        suggester={suggester}
        label={t('tags.suggestedFor', {name: note.summary})}
        text={
          note.comment.endsWith('?')
            ? `${note.summary}\n${note.comment}`
            : note.summary
        }
        sectionId={note.section?.id}
        chosen={NO_TAGS}
        style={styles.chips}
        onChange={name => addTags([note.id], [name])}
      />
      <IconButton
        size={18}
        icon="tag"
        label={t('notes.addTag')}
        onPress={() => askTag([note.id], note)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    width: '100%',
    flexDirection: 'row',
    marginTop: -8,
    paddingLeft: 12,
    paddingBottom: 4,
  },
  chips: {flex: 1},
});
