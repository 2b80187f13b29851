import {View} from 'react-native';
import {CHIP_RADIUS} from '../../theme/metrics';
import {themedStyles} from '../../theme/theme';
import AppText from './app_text';
import Icon from './icon';
import Touchable from './touchable';

// A small control that shows its value. Its target is taller than it looks.
export default function Pill({text, icon, opensSheet, isActive, ...props}) {
  const styles = useStyles();
  const tone = isActive ? 'onAccent' : 'text';
  return (
    <Touchable label={text} style={styles.target} {...props}>
      <View style={[styles.pill, isActive && styles.active]}>
        {icon && <Icon name={icon} tone={tone} size={15} />}
        <AppText type="label" tone={tone} numberOfLines={1} style={styles.text}>
          {text}
        </AppText>
        {opensSheet && <Icon name="down" tone={tone} size={14} />}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  target: {maxWidth: 220, flexShrink: 1},
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 9,
    paddingVertical: 6,
    borderRadius: CHIP_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.bar,
  },
  active: {backgroundColor: colors.accent, borderColor: colors.accent},
  text: {flexShrink: 1},
}));
