import {View} from 'react-native';
import {t} from '../../locales/i18n';
import {GUTTER} from '../../theme/metrics';
import {themedStyles} from '../../theme/theme';
import {entryName} from '../../utils/entry_name';
import AppText from '../common/app_text';

// Neighbouring sections with no notes, as one thin row across the map. The rule
// is solid where they were read, and dashed where they were not.
export default function FoldedRun({run: {rows, start, size}}) {
  const styles = useStyles();
  const [first, last] = [rows[0], rows.at(-1)].map(row =>
    entryName('section', row.section),
  );
  const {isRead} = rows[0];
  return (
    <View accessible style={[styles.run, {top: start, height: size}]}>
      <AppText type="small" tone="muted" numberOfLines={1} style={styles.text}>
        {rows.length > 1 ? t('agreement.run', {first, last}) : first}
      </AppText>
      <View style={[styles.rule, !isRead && styles.unread]} />
      <AppText
        type="small"
        tone={isRead ? 'text' : 'muted'}
        numberOfLines={1}
        style={[styles.state, !isRead && styles.unreadText]}>
        {t(isRead ? 'notes.noComments' : 'notes.noFeedback')}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  run: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    pointerEvents: 'none',
  },
  text: {flexShrink: 1},
  rule: {flex: 1, minWidth: 8, borderWidth: 0.5, borderColor: colors.outline},
  unread: {borderStyle: 'dashed', borderColor: colors.border},
  state: {maxWidth: '60%', flexShrink: 0},
  unreadText: {fontStyle: 'italic'},
}));
