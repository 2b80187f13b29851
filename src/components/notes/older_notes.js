import {StyleSheet} from 'react-native';
import {t} from '../../locales/i18n';
import Button from '../common/button';

// Under a draft filter, the way to what earlier drafts left open.
export default function OlderNotes({view, older}) {
  function show() {
    view.setFilter('draft', older.draftIds);
    view.setFilter('status', 'open');
  }
  return (
    <Button
      kind="link"
      title={t('notes.older', {count: older.open})}
      style={styles.button}
      onPress={show}
    />
  );
}

const styles = StyleSheet.create({button: {alignSelf: 'center'}});
