import {StyleSheet} from 'react-native';
import Icon from './icon';
import Touchable from './touchable';

export default function IconButton({icon, tone, size, isFilled, ...props}) {
  return (
    <Touchable style={styles.button} {...props}>
      <Icon name={icon} tone={tone} size={size} isFilled={isFilled} />
    </Touchable>
  );
}

const styles = StyleSheet.create({button: {alignItems: 'center'}});
