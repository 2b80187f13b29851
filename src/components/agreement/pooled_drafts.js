import {StyleSheet, View} from 'react-native';
import {t} from '../../locales/i18n';
import {entryName} from '../../wording/entry_name';
import AppText from '../common/app_text';
import Touchable from '../common/touchable';

// Says that the figures mix several drafts, and leads to the latest.
export default function PooledDrafts({pool: {drafts, latest}, view}) {
  const title =
    latest.length === 1
      ? t('agreement.onlyDraft', {name: entryName('draft', latest[0])})
      : t('agreement.onlyLatest');
  const ids = latest.map(draft => draft.id);
  return (
    <View style={styles.line}>
      <AppText type="detail" tone="muted" style={styles.text}>
        {t('agreement.pooled', {count: drafts})}
      </AppText>
      <Touchable
        label={title}
        style={styles.button}
        onPress={() => view.setFilter('draft', ids)}>
        <AppText type="label" tone="accentText" numberOfLines={1}>
          {title}
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  text: {flexShrink: 1},
  button: {maxWidth: '100%'},
});
