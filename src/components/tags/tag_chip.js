import {View} from 'react-native';
import {CHIP_RADIUS} from '../../theme/metrics';
import {themedStyles} from '../../theme/theme';
import AppText from '../common/app_text';
import Icon from '../common/icon';
import ColorDot from './color_dot';

// Filled when the note has the tag, and an outline with a plus when it is on offer.
export default function TagChip({name, color, isOffered, isLarge}) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.chip,
        isOffered && styles.offered,
        isLarge && styles.large,
      ]}>
      <View style={styles.mark}>
        {isOffered ? (
          <Icon name="add" tone="muted" size={13} />
        ) : color ? (
          <ColorDot color={color} size={8} />
        ) : (
          <Icon name="check" tone="onChip" size={12} />
        )}
      </View>
      <AppText
        type={isLarge ? 'label' : 'small'}
        tone={isOffered ? 'muted' : 'onChip'}
        style={styles.name}>
        {name}
      </AppText>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    maxWidth: '100%',
    paddingHorizontal: 7,
    paddingVertical: 2,
    borderRadius: CHIP_RADIUS,
    borderWidth: 1,
    borderColor: colors.chip,
    backgroundColor: colors.chip,
  },
  offered: {
    borderColor: colors.outline,
    borderStyle: 'dashed',
    backgroundColor: 'transparent',
  },
  large: {paddingHorizontal: 9, paddingVertical: 5},
  // One width, so that a tap moves no chip.
  mark: {width: 8, alignItems: 'center'},
  name: {flexShrink: 1},
}));
