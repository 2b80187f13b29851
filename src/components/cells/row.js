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
  const body = (
    <Body
      style={[styles.body, children ? styles.fill : styles.ruled]}
      {...control}>
      {lead}
      {icon && <Icon name={icon} tone={tone ?? 'muted'} size={20} />}
      <Texts title={title} value={value} detail={detail} tone={tone} />
      {trail}
    </Body>
  );
  return children ? (
    <View style={[styles.row, styles.ruled]}>
      {body}
      {children}
    </View>
  ) : (
    body
  );
}

// The title, with its value beside it and its detail below.
function Texts({title, value, detail, tone}) {
  const styles = useStyles();
  if (!value && !detail) {
    return (
      <AppText tone={tone} style={styles.fill}>
        {title}
      </AppText>
    );
  }
  return (
    <View style={styles.texts}>
      <AppText tone={tone} style={styles.text}>
        {title}
      </AppText>
      {value && (
        <AppText tone="muted" style={styles.text}>
          {value}
        </AppText>
      )}
      {detail && (
        <AppText type="detail" tone="muted" style={styles.detail}>
          {detail}
        </AppText>
      )}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  row: {flexDirection: 'row', alignItems: 'center'},
  ruled: {minHeight: 49, borderBottomWidth: 1, borderColor: colors.border},
  fill: {flex: 1},
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 48,
    paddingVertical: 8,
  },
  texts: {
    flex: 1,
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  text: {flexShrink: 1, maxWidth: '100%'},
  detail: {width: '100%'},
}));
