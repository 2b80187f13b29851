import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {t} from '../../locales/i18n';
import AppText from '../common/app_text';
import Icon from '../common/icon';
import Touchable from '../common/touchable';

// In a further section, it stands for a note whose card is under its first.
export default function NotePointer({note}) {
  const navigation = useNavigation();
  const {id: noteId, projectId, summary, state, place} = note;
  const text = t('notes.pointer', {sections: place.name, summary});
  const isOpen = state === 'open';
  return (
    <Touchable
      label={isOpen ? text : `${text}, ${t(`status.${state}`)}`}
      style={styles.row}
      onPress={() => navigation.navigate('NoteDetail', {projectId, noteId})}>
      <Icon name={isOpen ? 'moveUp' : state} tone="muted" size={16} />
      <AppText
        type="detail"
        tone={isOpen ? 'text' : 'muted'}
        numberOfLines={2}
        style={styles.text}>
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 15,
    marginTop: -5,
    marginBottom: 5,
    paddingHorizontal: 14,
  },
  text: {flex: 1},
});
