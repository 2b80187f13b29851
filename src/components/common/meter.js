import {View} from 'react-native';
import {themedStyles} from '../../theme/theme';

// A bar. The figure that it draws is always in the text beside it.
export default function Meter({percent, tone = 'accent', style}) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.track, style]}>
      <View style={[styles.fill, styles[tone], {width: `${percent}%`}]} />
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  track: {
    height: 8,
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: colors.track,
  },
  fill: {height: '100%', borderRadius: 4},
  accent: {backgroundColor: colors.accent},
  muted: {backgroundColor: colors.outline},
}));
