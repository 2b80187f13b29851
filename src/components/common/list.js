import {FlashList} from '@shopify/flash-list';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLUMN, GUTTER} from '../../theme/metrics';

// Holding a row in place would hide one that is added above it.
const FROM_THE_TOP = {disabled: true};

const DRAW_DISTANCE = 150;

const idOf = item => item.id;

// A long list in the app's column, with room below it for a floating button.
export default memo(function List(props) {
  return (
    <View style={styles.column}>
      <FlashList
        keyExtractor={idOf}
        drawDistance={DRAW_DISTANCE}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={FROM_THE_TOP}
        contentContainerStyle={styles.content}
        {...props}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  column: {...COLUMN, flex: 1},
  content: {paddingHorizontal: GUTTER, paddingBottom: 90},
});
