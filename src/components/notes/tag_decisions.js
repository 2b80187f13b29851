import {StyleSheet, View} from 'react-native';
import {t} from '../../locales/i18n';
import {setStatus, useNoteIds} from '../../stores/use_cases/notes';
import AppText from '../common/app_text';
import Button from '../common/button';
import MyFix from '../tags/my_fix';

// Above a tag's notes: what the writer will do about them, or that they won't.
export default function TagDecisions({scope, tag, query}) {
  const open = useNoteIds({
    ...query,
    within: {...query.within, status: 'open'},
  });
  return (
    <View>
      <MyFix scope={scope} tag={tag} />
      {open?.length > 0 && (
        <View style={styles.decline}>
          <Button
            kind="secondary"
            icon="declined"
            title={t('status.declined')}
            onPress={() => setStatus(open, 'declined')}
          />
          <AppText type="detail" tone="muted" style={styles.effect}>
            {t('notes.declineOpen', {count: open.length})}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  decline: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 10,
    paddingBottom: 4,
  },
  effect: {flex: 1, minWidth: 120},
});
