import {memo} from 'react';
import {StyleSheet} from 'react-native';
import {t} from '../../locales/i18n';
import AppText from '../common/app_text';
import List from '../common/list';
import Caveats from './caveats';
import TagCard from './tag_card';

const WORKS_HEADING = {};

const keyOf = item => item.tag?.id ?? 'WORKS';
const typeOf = item => (item.tag ? 'card' : 'heading');

export default memo(function TagCards({
  agreement,
  view,
  onOpen,
  onNeedsDetails,
}) {
  const {cards, untagged, works} = agreement;
  const items = [
    ...cards,
    untagged,
    works.length > 0 && WORKS_HEADING,
    ...works,
  ].filter(Boolean);
  return (
    <List
      data={items}
      ListHeaderComponent={
        <Caveats agreement={agreement} view={view} onOpen={onOpen} />
      }
      keyExtractor={keyOf}
      getItemType={typeOf}
      renderItem={({item}) =>
        item === WORKS_HEADING ? (
          <AppText
            role="heading"
            aria-level={2}
            type="heading"
            style={styles.heading}>
            {t('agreement.works')}
          </AppText>
        ) : (
          <TagCard
            card={item}
            agreement={agreement}
            onOpen={onOpen}
            onNeedsDetails={onNeedsDetails}
          />
        )
      }
    />
  );
});

const styles = StyleSheet.create({heading: {paddingVertical: 8}});
