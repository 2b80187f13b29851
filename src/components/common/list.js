import {FlashList, useFlashListContext} from '@shopify/flash-list';
import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {COLUMN, GUTTER} from '../../theme/metrics';

// Holding a row in place would hide one that is added above it.
const FROM_THE_TOP = {disabled: true};

// Each pass of the first draw is a whole render and layout, so it starts near
// a screenful.
const FIRST_DRAW = {initialDrawBatchSize: 6};
const DRAW_DISTANCE = 150;

const idOf = item => item.id;

// A row's layout event can arrive after the list has shrunk, and FlashList
// throws for a row that it no longer has.
function Cell({index, onLayout, ...props}) {
  const list = useFlashListContext();
  return (
    <View
      {...props}
      onLayout={event => list.getRef()?.getLayout(index) && onLayout(event)}
    />
  );
}

// A long list in the app's column, with room below it for a floating button.
export default memo(function List(props) {
  return (
    <View style={styles.column}>
      <FlashList
        keyExtractor={idOf}
        CellRendererComponent={Cell}
        // It also throws for a spare row that is past the end of a shrunken list.
        maxItemsInRecyclePool={0}
        drawDistance={DRAW_DISTANCE}
        overrideProps={FIRST_DRAW}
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
