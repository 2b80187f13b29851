import {useNavigation} from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import {observer} from 'mobx-react';
import {memo} from 'react';
import {View} from 'react-native';
import {cardStyle} from '../../theme/card';
import {GUTTER, TOUCH_TARGET} from '../../theme/metrics';
import {themedStyles} from '../../theme/theme';
import ActionRow from '../cells/action_row';
import MoreButton from '../cells/more_button';
import Touchable from '../common/touchable';
import {actionsForNote} from './note_actions';
import NoteMark, {PlainMark} from './note_mark';
import NoteSummary, {spokenNote} from './note_summary';
import QuickTags from './quick_tags';

// So few words can't be tagged without the question or passage in their comment.
const SHORT = 80;

// With `offersTags`, the card is for tagging its note in one tap.
const NoteCard = observer(function Card({
  note,
  groupBy,
  selection,
  offersTags,
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const {id, summary, projectId} = note;
  const context =
    (offersTags && summary.length <= SHORT && note.comment) || null;
  const label = spokenNote(note, groupBy, context);
  const face = <NoteSummary note={note} groupBy={groupBy} context={context} />;

  if (selection.is_active) {
    const isSelected = selection.ids.has(id);
    return (
      <Touchable
        role="checkbox"
        label={label}
        checked={isSelected}
        style={[styles.card, styles.spacing, isSelected && styles.selected]}
        onPress={() => selection.toggle(id)}>
        <PlainMark
          name={isSelected ? 'checked' : 'unchecked'}
          tone={isSelected ? 'accentText' : 'muted'}
        />
        <View style={[styles.body, styles.withoutMore]}>{face}</View>
      </Touchable>
    );
  }

  const actions = actionsForNote(note, selection);
  return (
    <ActionRow id={id} name={summary} actions={actions} style={styles.spacing}>
      <View style={styles.card}>
        <NoteMark note={note} />
        <Touchable
          label={label}
          style={styles.body}
          onPress={() =>
            navigation.navigate('NoteDetail', {projectId, noteId: id})
          }>
          {face}
        </Touchable>
        <MoreButton name={summary} actions={actions} />
        {offersTags && <QuickTags note={note} />}
      </View>
    </ActionRow>
  );
});

// Each read makes new objects of all the notes, though most have not changed.
export default memo(NoteCard, isEqual);

// Stands for a note that a fast scroll reached before it was read.
export function NotePlaceholder() {
  const styles = useStyles();
  return <View style={[styles.card, styles.spacing, styles.placeholder]} />;
}

const useStyles = themedStyles(colors => ({
  spacing: {marginBottom: GUTTER - 5},
  card: {
    ...cardStyle(colors),
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
  },
  selected: {borderColor: colors.accent, backgroundColor: colors.accentWash},
  placeholder: {height: 84},
  body: {flex: 1, paddingVertical: 12},
  withoutMore: {marginRight: TOUCH_TARGET},
}));
