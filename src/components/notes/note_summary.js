import {StyleSheet, View} from 'react-native';
import {t} from '../../locales/i18n';
import {entryName, ownName} from '../../wording/entry_name';
import AppText from '../common/app_text';
import Icon from '../common/icon';
import TagChip from '../tags/tag_chip';

// What the note's heading does not say already.
const originOf = (note, groupBy) =>
  [
    note.subproject,
    groupBy !== 'reader' && entryName('reader', note.reader),
    note.sections.length > (groupBy === 'section' ? 1 : 0) && note.place.name,
    note.place.former,
    groupBy !== 'draft' && note.draft && ownName(note.draft),
    note.location,
  ].filter(Boolean);

const priorityOf = note =>
  note.priority !== 'none' && t(`priority.${note.priority}`);

// A tick already tells open from complete.
const decisionOf = ({state}) =>
  ['declined', 'praise'].includes(state) && t(`status.${state}`);

// In the order shown, so that voice control can go by what is on the card.
export const spokenNote = (note, groupBy, context) =>
  [
    note.summary,
    context,
    ...originOf(note, groupBy),
    ...note.tags.map(tag => tag.name),
    decisionOf(note),
    priorityOf(note) && t('priority.named', {name: priorityOf(note)}),
    note.flagged && t('filters.flagged'),
    note.comment && t('notes.hasComment'),
  ]
    .filter(Boolean)
    .join(', ');

// The face of a note's card. `context` is what the summary answers or marks.
export default function NoteSummary({note, groupBy, context}) {
  const isDone = note.state === 'complete';
  const isClosed = isDone || note.state === 'declined';
  const origin = originOf(note, groupBy).join(' · ');
  const priority = priorityOf(note);
  return (
    <>
      <AppText tone={isClosed ? 'muted' : 'text'} style={isDone && styles.done}>
        {note.summary}
      </AppText>
      {context && (
        <AppText type="detail" tone="muted" numberOfLines={3}>
          {context}
        </AppText>
      )}
      <View style={styles.details}>
        {origin !== '' && (
          <AppText type="detail" tone="muted" style={styles.origin}>
            {origin}
          </AppText>
        )}
        {/* By place, so that a recycled card reuses its chips. */}
        {note.tags.map((tag, place) => (
          <TagChip key={place} name={tag.name} color={tag.color} />
        ))}
        {note.state === 'declined' && (
          <AppText type="label">{decisionOf(note)}</AppText>
        )}
        {priority && (
          <AppText
            type="label"
            tone={note.priority === 'high' ? 'danger' : 'accentText'}>
            {priority}
          </AppText>
        )}
        {note.flagged && (
          <Icon name="flag" tone="accentText" size={14} isFilled />
        )}
        {note.comment !== '' && <Icon name="comment" tone="muted" size={14} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  done: {textDecorationLine: 'line-through'},
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 4,
    marginTop: 5,
  },
  origin: {flexShrink: 1, maxWidth: '100%'},
});
