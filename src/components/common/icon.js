import ionicons from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';
import lucide from '@react-native-vector-icons/lucide/glyphmaps/Lucide.json';
import memoize from 'lodash/memoize';
import {memo} from 'react';
import {StyleSheet, Text} from 'react-native';
import {ICON_SIZE} from '../../theme/metrics';
import {useTones} from './app_text';
import {FILLED, OUTLINED} from './icon_names';

const stylesFor = memoize(size => {
  const box = {
    flexShrink: 0,
    width: size,
    height: size,
    fontSize: size,
    lineHeight: size,
    userSelect: 'none',
  };
  return StyleSheet.create({
    outlined: {...box, fontFamily: 'Lucide'},
    filled: {...box, fontFamily: 'Ionicons'},
  });
});

export default memo(function Icon({
  name,
  tone = 'text',
  size = ICON_SIZE,
  isFilled,
}) {
  const styles = stylesFor(size);
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[isFilled ? styles.filled : styles.outlined, useTones()[tone]]}>
      {String.fromCodePoint(
        isFilled ? ionicons[FILLED[name]] : lucide[OUTLINED[name] ?? name],
      )}
    </Text>
  );
});
