import {createContext, useContext, useId} from 'react';
import {Platform, Pressable, StyleSheet} from 'react-native';
import {TOUCH_TARGET} from '../../theme/metrics';
import {isStrayTap} from './double_tap';

// What a long press does, on any control of a row.
export const LongPressContext = createContext();

// Sooner than Android opens its menu, so that the same press is no tap too.
const LONG_PRESS_MS = Platform.OS === 'android' ? 350 : undefined;

// Everything that can be tapped: it has a role and a name, fits a thumb and
// shows that it was pressed. With `actsOnce`, a double tap is one tap.
export default function Touchable({
  role = 'button',
  label,
  checked,
  actsOnce = role === 'checkbox',
  style,
  onPress,
  ...props
}) {
  const onLongPress = useContext(LongPressContext);
  const id = useId();

  // In a browser, Space by itself presses only buttons.
  function pressOnSpace(event) {
    if (event.key === ' ' && role !== 'button') {
      event.preventDefault();
      onPress();
    }
  }

  return (
    <Pressable
      // VoiceOver has no trait for a tab, and would not say that it can be tapped.
      role={role === 'tab' && Platform.OS === 'ios' ? 'button' : role}
      aria-label={label}
      aria-checked={checked}
      onKeyDown={pressOnSpace}
      onLongPress={onLongPress}
      delayLongPress={LONG_PRESS_MS}
      onPress={event =>
        isStrayTap(id, event?.nativeEvent, actsOnce) || onPress()
      }
      style={({pressed}) => [
        styles.target,
        style,
        (pressed || props.disabled) && styles.dimmed,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
  },
  dimmed: {opacity: 0.5},
});
