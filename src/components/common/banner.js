import {View} from 'react-native';
import {COLUMN, GUTTER} from '../../theme/metrics';
import {themedStyles} from '../../theme/theme';
import AppText from './app_text';
import Icon from './icon';
import {useAnnouncement} from './use_announcement';

// A line of news across the screen. Its children are link buttons.
export default function Banner({icon, message, tone, children}) {
  const styles = useStyles();
  useAnnouncement(tone === 'danger' ? message : null);
  return (
    <View role="status" style={styles.band}>
      <View style={styles.row}>
        <Icon name={icon} tone={tone ?? 'accentText'} size={18} />
        <AppText type="detail" tone={tone} style={styles.message}>
          {message}
        </AppText>
        {children}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  band: {
    backgroundColor: colors.bar,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    marginTop: -1,
    borderColor: colors.border,
  },
  row: {
    ...COLUMN,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    paddingLeft: GUTTER,
    paddingRight: 7,
  },
  message: {flex: 1, minWidth: 140, paddingVertical: 8},
}));
