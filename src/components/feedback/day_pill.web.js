import {View} from 'react-native';
import {day as dayRule} from '../../rules/fields';
import {CHIP_RADIUS, TYPE} from '../../theme/metrics';
import {themedStyles, useColors} from '../../theme/theme';

const FONT = {
  fontFamily: 'system-ui',
  fontSize: TYPE.label.fontSize,
  fontWeight: TYPE.label.fontWeight,
};

// A half-typed date is no date, so the last whole one stands until it is finished.
export default function DayPill({title, day, onChange}) {
  const styles = useStyles();
  const {text: color} = useColors();
  return (
    <View style={styles.pill}>
      {' '}
      <input
        style={{...FONT, color}}
        type="date"
        max="9999-12-31"
        aria-label={title}
        title={title}
        ref={input => {
          if (input && !input.matches(':focus')) {
            input.value = day;
          }
        }}
        onChange={({target}) =>
          dayRule.safeParse(target.value).success && onChange(target.value)
        }
        onBlur={({target}) => (target.value = day)}
      />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  pill: {
    paddingHorizontal: 8,
    paddingVertical: 1,
    marginVertical: 6,
    borderRadius: CHIP_RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.bar,
  },
}));
