import {View} from 'react-native';
import {t} from '../../locales/i18n';
import {CHIP_RADIUS, GUTTER} from '../../theme/metrics';
import {themedStyles} from '../../theme/theme';
import {entryName} from '../../wording/entry_name';
import AppText from '../common/app_text';

const GAP = 2;

// Neighbouring sections with no notes, as one thin row across the map. As in the
// plan, it is filled if they were read, and only outlined if not.
export default function FoldedRun({run: {rows, start, size}}) {
  const styles = useStyles();
  const [first, last] = [rows[0], rows.at(-1)].map(row =>
    entryName('section', row.section),
  );
  const isRead = rows[0].readers > 0;
  const place = {top: start + GAP, height: size - 2 * GAP};
  return (
    <View
      accessible
      style={[styles.run, place, isRead ? styles.read : styles.unread]}>
      <AppText
        type="small"
        tone={isRead ? 'text' : 'muted'}
        numberOfLines={1}
        style={styles.names}>
        {rows.length > 1 ? t('notes.run', {first, last}) : first}
      </AppText>
      <AppText type="small" tone="muted" numberOfLines={1} style={styles.state}>
        {t(isRead ? 'notes.noComments' : 'notes.noFeedback')}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  run: {
    position: 'absolute',
    left: GUTTER / 2,
    right: GUTTER / 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingHorizontal: GUTTER / 2,
    borderRadius: CHIP_RADIUS,
    pointerEvents: 'none',
  },
  read: {backgroundColor: colors.strip},
  unread: {borderWidth: 1, borderStyle: 'dashed', borderColor: colors.outline},
  names: {flex: 1},
  state: {maxWidth: '55%'},
}));
