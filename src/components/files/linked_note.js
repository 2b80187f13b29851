import {useNavigation} from '@react-navigation/native';
import {useLinkedNote} from '../../stores/use_cases/files';
import {cardStyle} from '../../theme/card';
import {GUTTER} from '../../theme/metrics';
import {themedStyles} from '../../theme/theme';
import Touchable from '../common/touchable';
import {NotePlaceholder} from '../notes/note_card';
import NoteSummary, {spokenNote} from '../notes/note_summary';

// The note at `place` among a file's.
export default function LinkedNote({file, place}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const {projectId} = file;
  const note = useLinkedNote(file, place);
  return note ? (
    <Touchable
      label={spokenNote(note)}
      style={styles.card}
      onPress={() =>
        navigation.navigate('NoteDetail', {projectId, noteId: note.id})
      }>
      <NoteSummary note={note} />
    </Touchable>
  ) : (
    <NotePlaceholder />
  );
}

const useStyles = themedStyles(colors => ({
  card: {...cardStyle(colors), padding: 12, marginBottom: GUTTER - 5},
}));
