import {useNavigation} from '@react-navigation/native';
import isEqual from 'lodash/isEqual';
import {observer} from 'mobx-react';
import {memo} from 'react';
import {View} from 'react-native';
import {t} from '../../locales/i18n';
import {cardStyle} from '../../theme/card';
import {GUTTER, TOUCH_TARGET} from '../../theme/metrics';
import {themedStyles} from '../../theme/theme';
import ActionRow from '../cells/action_row';
import MoreButton from '../cells/more_button';
import Icon from '../common/icon';
import IconButton from '../common/icon_button';
import Pill from '../common/pill';
import Touchable from '../common/touchable';
import TagToggles, {commonNames} from '../tags/tag_toggles';
import {actionsForNote} from './note_actions';
import {addTag, askTag, setStatus} from './note_changes';
import NoteSummary, {spokenNote} from './note_summary';

function QuickTags({note, tags}) {
  const styles = useStyles();
  return (
    <TagToggles
      tags={tags}
      offered={commonNames(tags)}
      onChange={name => addTag([note.id], name)}
      style={styles.quickTags}>
      <Pill
        icon="tag"
        text={t('notes.addTag')}
        onPress={() => askTag([note.id], note)}
      />
    </TagToggles>
  );
}

// With `tagsToOffer`, the card is for tagging its note in one tap.
const NoteCard = observer(function Card({
  note,
  groupBy,
  selection,
  tagsToOffer,
}) {
  const styles = useStyles();
  const navigation = useNavigation();
  const {id, summary, projectId} = note;
  const label = spokenNote(note, groupBy);
  const face = <NoteSummary note={note} groupBy={groupBy} />;

  if (selection.is_active) {
    const isSelected = selection.ids.has(id);
    return (
      <View style={styles.spacing}>
        <Touchable
          role="checkbox"
          label={label}
          checked={isSelected}
          style={[styles.card, styles.row, isSelected && styles.selected]}
          onPress={() => selection.toggle(id)}>
          <View style={styles.tick}>
            <Icon
              name={isSelected ? 'checked' : 'unchecked'}
              tone={isSelected ? 'accentText' : 'muted'}
            />
          </View>
          <View style={[styles.body, styles.withoutMore]}>{face}</View>
        </Touchable>
      </View>
    );
  }

  const isDone = note.status === 'complete';
  const actions = actionsForNote(note, selection);
  return (
    <View style={styles.spacing}>
      <ActionRow id={id} name={summary} actions={actions}>
        <View style={styles.card}>
          <View style={styles.row}>
            <IconButton
              role="checkbox"
              label={t('notes.completeNamed', {summary})}
              checked={isDone}
              icon={note.status}
              tone={isDone ? 'success' : 'muted'}
              onPress={() => setStatus([id], isDone ? 'open' : 'complete')}
            />
            <Touchable
              label={label}
              style={styles.body}
              onPress={() =>
                navigation.navigate('NoteDetail', {projectId, noteId: id})
              }>
              {face}
            </Touchable>
            <MoreButton name={summary} actions={actions} />
          </View>
          {tagsToOffer && <QuickTags note={note} tags={tagsToOffer} />}
        </View>
      </ActionRow>
    </View>
  );
});

// Each read makes new objects of all the notes, though most have not changed.
export default memo(NoteCard, isEqual);

// Stands for a note that a fast scroll reached before it was read.
export function NotePlaceholder() {
  const styles = useStyles();
  return (
    <View style={styles.spacing}>
      <View style={[styles.card, styles.placeholder]} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  spacing: {paddingBottom: GUTTER - 5},
  card: cardStyle(colors),
  selected: {borderColor: colors.accent, backgroundColor: colors.accentWash},
  placeholder: {height: 84},
  row: {flexDirection: 'row', alignItems: 'flex-start'},
  tick: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  body: {flex: 1, paddingVertical: 12},
  withoutMore: {marginRight: TOUCH_TARGET},
  quickTags: {
    marginTop: -8,
    paddingLeft: TOUCH_TARGET,
    paddingRight: 12,
    paddingBottom: 4,
  },
}));
