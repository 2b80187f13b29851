import {View} from 'react-native';
import {t} from '../../locales/i18n';
import {CHIP_RADIUS} from '../../theme/metrics';
import {themedStyles} from '../../theme/theme';
import {entryName} from '../../wording/entry_name';
import {draftMark} from '../../wording/outline';
import AppText from '../common/app_text';

// One thin row for a group with no notes, or for a run of such sections. It is
// filled if they were read, and only outlined if not.
export default function EmptyGroups({groups, groupBy}) {
  const styles = useStyles();
  const [{entry, isRead}] = groups;
  const first = entryName(groupBy, entry);
  const last = groups.length > 1 && entryName(groupBy, groups.at(-1).entry);
  const name = last ? t('notes.run', {first, last}) : first;
  return (
    <View style={[styles.row, isRead ? styles.read : styles.unread]}>
      <AppText
        role="heading"
        aria-level={2}
        type="detail"
        tone={isRead ? 'text' : 'muted'}
        style={styles.text}>
        {[name, entry && draftMark(entry)].filter(Boolean).join(', ')}
      </AppText>
      <AppText type="detail" tone="muted" style={styles.text}>
        {t(isRead ? 'notes.noComments' : 'notes.noFeedback')}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    marginTop: 6,
    marginBottom: 2,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: CHIP_RADIUS,
    borderWidth: 1,
  },
  read: {borderColor: colors.strip, backgroundColor: colors.strip},
  unread: {borderColor: colors.outline, borderStyle: 'dashed'},
  text: {flexShrink: 1, maxWidth: '100%'},
}));
