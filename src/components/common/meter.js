import {View} from 'react-native';
import {themedStyles} from '../../theme/theme';

// A bar, which may go on with a second part for praise. The figures that it
// draws are always in the text beside it.
export default function Meter({percent, praised = 0, tone = 'accent', style}) {
  const styles = useStyles();
  const part = (size, look) =>
    size > 0 && <View style={[styles.fill, look, {width: `${size}%`}]} />;
  return (
    <View aria-hidden style={[styles.track, style]}>
      {part(percent, styles[tone])}
      {part(praised, styles.praise)}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  track: {
    flexDirection: 'row',
    gap: 2,
    height: 8,
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
  fill: {flexShrink: 1, borderRadius: 4},
  accent: {backgroundColor: colors.accent},
  muted: {backgroundColor: colors.outline},
  praise: {backgroundColor: colors.praise},
}));
