import {useNavigation} from '@react-navigation/native';
import {NOTES_PER_PAGE, readNotesOfFile} from '../../db/files';
import {useRead} from '../../stores/use_read';
import {cardStyle} from '../../theme/card';
import {GUTTER} from '../../theme/metrics';
import {themedStyles} from '../../theme/theme';
import Touchable from '../common/touchable';
import {NotePlaceholder} from '../notes/note_card';
import NoteSummary, {spokenNote} from '../notes/note_summary';

// A row that the list reuses must not show a note of its old page.
const NO_OLD_PAGE = {placeholderData: undefined};

// The note at `place` among a file's. The rows of a page share one read, so only
// the pages in view are held.
export default function LinkedNote({file: {id: fileId, projectId}, place}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const page = Math.floor(place / NOTES_PER_PAGE);
  const notes = useRead(
    readNotesOfFile,
    {projectId, fileId, page},
    NO_OLD_PAGE,
  );
  const note = notes?.[place % NOTES_PER_PAGE];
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
