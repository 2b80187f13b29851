import {View} from 'react-native';
import {themedStyles} from '../../theme/theme';
import AppText from '../common/app_text';
import Icon from '../common/icon';
import Touchable from '../common/touchable';

// The plain row of lists, forms and sheets. `lead` and `trail` are drawn inside
// its target; children, such as a More button, go beside it.
export default function Row({
  title,
  detail,
  value,
  icon,
  tone,
  lead,
  trail,
  onPress,
  children,
  ...props
}) {
  const styles = useStyles();
  const Body = onPress ? Touchable : View;
  const control = onPress && {
    onPress,
    label: [title, value, detail].filter(Boolean).join(', '),
    ...props,
  };
  return (
    <View style={styles.row}>
      <Body style={styles.body} {...control}>
        {lead}
        {icon && <Icon name={icon} tone={tone ?? 'muted'} size={20} />}
        <View style={styles.texts}>
          <View style={styles.line}>
            <AppText tone={tone} style={styles.text}>
              {title}
            </AppText>
            {value && (
              <AppText tone="muted" style={styles.text}>
                {value}
              </AppText>
            )}
          </View>
          {detail && (
            <AppText type="detail" tone="muted">
              {detail}
            </AppText>
          )}
        </View>
        {trail}
      </Body>
      {children}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 48,
    paddingVertical: 8,
  },
  texts: {flex: 1},
  line: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  text: {flexShrink: 1, maxWidth: '100%'},
}));
