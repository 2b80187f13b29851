import {Pressable, StyleSheet, Switch} from 'react-native';
import {useColors} from '../../theme/theme';
import Row from './row';

const KNOB = '#FFFFFF';

// The system's switch is the control. A tap on its words turns it too.
export default function SwitchRow({isOn, onChange, ...texts}) {
  const colors = useColors();
  return (
    <Row {...texts}>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={() => onChange(!isOn)}
      />
      <Switch
        accessible
        // A phone's switch ignores `aria-label`.
        accessibilityLabel={[texts.title, texts.detail]
          .filter(Boolean)
          .join(', ')}
        value={isOn}
        onValueChange={onChange}
        trackColor={{false: colors.outline, true: colors.accent}}
        thumbColor={KNOB}
        // The browser's switch has a second color for its knob.
        activeThumbColor={KNOB}
        style={styles.control}
      />
    </Row>
  );
}

// iOS would put it at the top of the row.
const styles = StyleSheet.create({
  control: {alignSelf: 'center', marginLeft: 12},
});
