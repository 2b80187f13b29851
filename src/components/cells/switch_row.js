import {View} from 'react-native';
import {themedStyles} from '../../theme/theme';
import Row from './row';

// The whole row is the switch, so the knob is only a picture of its state.
export default function SwitchRow({isOn, onChange, ...props}) {
  const styles = useStyles();
  return (
    <Row
      role="switch"
      checked={isOn}
      onPress={() => onChange(!isOn)}
      trail={
        <View style={[styles.track, isOn && styles.on]}>
          <View style={styles.knob} />
        </View>
      }
      {...props}
    />
  );
}

const useStyles = themedStyles(colors => ({
  track: {
    width: 46,
    padding: 3,
    borderRadius: 14,
    backgroundColor: colors.outline,
  },
  on: {alignItems: 'flex-end', backgroundColor: colors.accent},
  knob: {width: 22, height: 22, borderRadius: 11, backgroundColor: '#FFFFFF'},
}));
