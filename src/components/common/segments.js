import {View} from 'react-native';
import {CHIP_RADIUS} from '../../theme/metrics';
import {themedStyles} from '../../theme/theme';
import AppText from './app_text';
import Touchable from './touchable';

// One choice of a few, all in view. Each option is `{id, title}`.
export default function Segments({
  label,
  options,
  value,
  onChange,
  role = 'tab',
  style,
}) {
  const styles = useStyles();
  const isTabs = role === 'tab';
  return (
    <View
      role={isTabs ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[styles.track, style]}>
      {options.map(({id, title}) => (
        <Touchable
          key={id}
          role={role}
          label={title}
          {...{[isTabs ? 'aria-selected' : 'checked']: id === value}}
          onPress={() => onChange(id)}
          style={styles.segment}>
          <View style={[styles.face, id === value && styles.chosen]}>
            <AppText
              type="label"
              tone={id === value ? 'onChip' : 'text'}
              style={styles.title}>
              {title}
            </AppText>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: CHIP_RADIUS + 3,
    backgroundColor: colors.strip,
  },
  segment: {flexGrow: 1, padding: 4},
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: CHIP_RADIUS,
  },
  chosen: {backgroundColor: colors.chip},
  title: {textAlign: 'center'},
}));
