import clamp from 'lodash/clamp';
import {useState} from 'react';
import {Animated, PanResponder, StyleSheet, View} from 'react-native';
import {t} from '../../locales/i18n';
import Button from '../common/button';

const BUTTON_WIDTH = 96;
const SWIPE_FROM = 10;
const SLIDE_MS = 150;

// Tells `show` how far the row is pulled aside, or null once it has closed.
function createSwipe(show) {
  let position = null;
  let restsAt = 0;
  const pulledBy = dx => clamp(restsAt - dx, 0, BUTTON_WIDTH);

  function slideTo(toValue) {
    restsAt = toValue;
    Animated.timing(position, {
      toValue,
      duration: SLIDE_MS,
      useNativeDriver: false,
    }).start(({finished}) => finished && toValue === 0 && show(null));
  }

  // A tap on an open row closes it.
  const settle = (_event, {dx}) =>
    slideTo(dx < 0 && pulledBy(dx) > BUTTON_WIDTH / 3 ? BUTTON_WIDTH : 0);

  const {panHandlers} = PanResponder.create({
    onStartShouldSetPanResponder: () => restsAt > 0,
    onMoveShouldSetPanResponderCapture: (_event, {dx, dy}) =>
      -dx > Math.max(SWIPE_FROM, 2 * Math.abs(dy)),
    onPanResponderGrant() {
      position?.stopAnimation();
      position = new Animated.Value(restsAt);
      position.addListener(({value}) => show(Math.round(value)));
    },
    onPanResponderMove: (_event, {dx}) => position.setValue(pulledBy(dx)),
    onPanResponderTerminationRequest: () => false,
    onPanResponderRelease: settle,
    onPanResponderTerminate: settle,
  });

  function reset() {
    position?.stopAnimation();
    restsAt = 0;
    show(null);
  }

  return {panHandlers, reset};
}

// Swiping left uncovers Delete. `id` tells it when a list has reused the row.
// A list mounts many, so until it is swiped it is one plain view.
export default function SwipeRow({id, onDelete, style, children}) {
  const [pulled, setPulled] = useState(null);
  const [{panHandlers, reset}] = useState(() => createSwipe(setPulled));
  const [shownId, setShownId] = useState(id);
  if (shownId !== id) {
    setShownId(id);
    reset();
  }

  function remove() {
    reset();
    onDelete();
  }

  const isPulled = pulled !== null;
  return (
    <View
      style={[
        styles.row,
        style,
        isPulled && {marginLeft: -pulled, paddingRight: pulled},
      ]}
      {...panHandlers}>
      {children}
      {isPulled && (
        // It covers the row, whose controls would take the swipe's end as a tap.
        <View style={styles.cover}>
          <View style={[styles.gap, {width: pulled}]}>
            <Button
              kind="danger"
              title={t('action.delete')}
              style={styles.button}
              onPress={remove}
            />
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // A browser would take the swipe for a selection, or for its own gesture.
  row: {userSelect: 'none', touchAction: 'pan-y pinch-zoom'},
  cover: {position: 'absolute', inset: 0, alignItems: 'flex-end'},
  gap: {flex: 1, alignItems: 'flex-end', overflow: 'hidden'},
  button: {flex: 1, width: BUTTON_WIDTH - 8, paddingHorizontal: 4},
});
