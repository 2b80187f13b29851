import {StyleSheet, View} from 'react-native';
import {COLUMN, GUTTER} from '../../theme/metrics';
import Button from './button';

// A screen's main action, floating over its list.
export default function FloatingButton(props) {
  return (
    <View style={styles.anchor}>
      <Button testID="floating" icon="add" style={styles.button} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  // It has height, since Android ignores touches outside a parent's bounds.
  anchor: {
    ...COLUMN,
    zIndex: 1,
    position: 'absolute',
    bottom: 0,
    padding: GUTTER,
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  button: {
    minHeight: 50,
    borderRadius: 25,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.25)',
  },
});
