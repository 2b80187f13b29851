import isEqual from 'lodash/isEqual';
import {StyleSheet, View} from 'react-native';
import {renumber} from '../../intake/renumber';
import {t} from '../../locales/i18n';
import {COLUMN, GUTTER} from '../../theme/metrics';
import AppText from '../common/app_text';
import Button from '../common/button';
import {countedOf, offerRenumbering} from './outline_actions';
import {STARTS_FROM_ONE} from './renumber_sheet';

// Always there, so that the list does not jump as a dragged row is dropped.
export default function RenumberBar({projectId, facet, entries, visit}) {
  const names = countedOf(entries).map(entry => entry.name);
  const isInOrder = isEqual(names, renumber(names, STARTS_FROM_ONE[facet]));
  return (
    <View style={styles.bar}>
      <AppText type="detail" tone="muted" style={styles.status}>
        {isInOrder
          ? t(`outline.${facet}.count`, {count: names.length})
          : t('outline.outOfOrder')}
      </AppText>
      <Button
        kind="link"
        icon="renumber"
        title={t('outline.renumber')}
        onPress={() => offerRenumbering(facet, projectId, visit)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    ...COLUMN,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: GUTTER,
    paddingRight: 7,
  },
  status: {flexShrink: 1},
});
