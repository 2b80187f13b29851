import {useEffect, useMemo, useRef, useState} from 'react';
import {Platform, View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {t} from '../../locales/i18n';
import {themedStyles} from '../../theme/theme';
import Button from '../common/button';
import {GestureContext} from '../common/touchable';

const BUTTON_WIDTH = 96;

// Swiping left uncovers Delete. `id` tells it when a list has reused the row.
export default function SwipeRow({id, onDelete, children}) {
  const styles = useStyles();
  const swipeable = useRef();
  const [swipedId, setSwipedId] = useState(null);
  const isOpen = swipedId === id;

  useEffect(() => {
    if (swipedId !== null && !isOpen) {
      // Only `close` turns off the tap that an open row listens for.
      swipeable.current.reset();
      swipeable.current.close();
      setSwipedId(null);
    }
  }, [isOpen, swipedId]);

  // In a browser the end of a swipe is also a click on the row.
  const gestures = useMemo(
    () => ({isSwiped: () => Platform.OS === 'web' && isOpen}),
    [isOpen],
  );

  function remove() {
    swipeable.current.close();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      rightThreshold={BUTTON_WIDTH / 2}
      childrenContainerStyle={styles.front}
      onSwipeableOpenStartDrag={() => setSwipedId(id)}
      onSwipeableClose={() => setSwipedId(null)}
      renderRightActions={() => (
        <View style={styles.back}>
          {isOpen && (
            <Button
              kind="danger"
              title={t('action.delete')}
              style={styles.button}
              onPress={remove}
            />
          )}
        </View>
      )}>
      <GestureContext value={gestures}>{children}</GestureContext>
    </Swipeable>
  );
}

const useStyles = themedStyles(colors => ({
  front: {backgroundColor: colors.page},
  back: {width: BUTTON_WIDTH, paddingLeft: 8},
  button: {flex: 1, paddingHorizontal: 4},
}));
