import {NavigationContext} from '@react-navigation/native';
import {FlashList} from '@shopify/flash-list';
import {memo, useContext, useEffect, useState} from 'react';
import {StyleSheet} from 'react-native';
import {COLUMN, GUTTER} from '../../theme/metrics';

// Holding a row in place would hide one that is added above it.
const FROM_THE_TOP = {disabled: true};

const DRAW_DISTANCE = 150;

// By default the first screenful is drawn and measured two rows at a time.
const A_SCREENFUL_AT_ONCE = {initialDrawBatchSize: 20};

const idOf = item => item.id;

// A covered list keeps the props that it had: drawing it would measure its rows.
function useWhileShown(props) {
  const navigation = useContext(NavigationContext);
  const [shown, setShown] = useState(props);
  if (shown !== props && navigation?.isFocused() !== false) {
    setShown(props);
  }
  useEffect(
    () => navigation?.addListener('focus', () => setShown(props)),
    [navigation, props],
  );
  return shown;
}

// A long list in the app's column, with room below it for a floating button.
export default memo(function List(props) {
  return (
    <FlashList
      keyExtractor={idOf}
      drawDistance={DRAW_DISTANCE}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FROM_THE_TOP}
      contentContainerStyle={styles.content}
      overrideProps={A_SCREENFUL_AT_ONCE}
      style={styles.column}
      {...useWhileShown(props)}
    />
  );
});

const styles = StyleSheet.create({
  column: COLUMN,
  content: {paddingHorizontal: GUTTER, paddingBottom: 90},
});
