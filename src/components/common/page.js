import {useCallback, useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {COLUMN, GUTTER} from '../../theme/metrics';
import {ScrollerContext} from './use_reveal';

// The scrolling column of a form or of plain rows.
export default function Page({children}) {
  const scroller = useRef();
  const getScroller = useCallback(() => scroller.current, []);
  return (
    <ScrollView
      ref={scroller}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      <ScrollerContext value={getScroller}>{children}</ScrollerContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {...COLUMN, gap: GUTTER, padding: GUTTER, paddingBottom: 2 * GUTTER},
});
