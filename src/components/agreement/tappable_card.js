import {useEffect} from 'react';
import {Pressable} from 'react-native';
import {cardStyle} from '../../theme/card';
import {themedStyles} from '../../theme/theme';

// Takes a tap anywhere, but is no control itself: one `Touchable` inside carries
// the name, and a screen reader can still reach the text around that.
export default function TappableCard({onPress, onShown, style, children}) {
  const styles = useStyles();
  useEffect(() => {
    onShown?.();
  }, [onShown]);
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      style={({pressed}) => [styles.card, style, pressed && styles.pressed]}
      onPress={onPress}>
      {children}
    </Pressable>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    ...cardStyle(colors),

    marginVertical: 4,
    paddingHorizontal: 12,
    paddingVertical: 9,
  },
  pressed: {opacity: 0.5},
}));
