import {ScrollView, StyleSheet} from 'react-native';
import {COLUMN, GUTTER} from '../../theme/metrics';

// The scrolling column of a form or of plain rows.
export default function Page({children}) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {...COLUMN, gap: GUTTER, padding: GUTTER, paddingBottom: 2 * GUTTER},
});
