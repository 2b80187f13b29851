import {View} from 'react-native';
import {CHIP_RADIUS} from '../../theme/metrics';
import {themedStyles} from '../../theme/theme';
import AppText from '../common/app_text';
import Icon from '../common/icon';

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
      {color && !isOffered ? (
        <View style={[styles.dot, {backgroundColor: color}]} />
      ) : (
        <Icon
          name={isOffered ? 'add' : 'check'}
          tone={isOffered ? 'muted' : 'onChip'}
          size={12}
        />
      )}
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
    gap: 3,
    maxWidth: '100%',
    paddingLeft: 5,
    paddingRight: 7,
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
  large: {paddingLeft: 7, paddingRight: 9, paddingVertical: 5},
  // As wide as an icon, so that a tap moves no chip.
  dot: {width: 8, height: 8, margin: 2, borderRadius: 4},
  name: {flexShrink: 1},
}));
