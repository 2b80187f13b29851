import {memo} from 'react';
import {View} from 'react-native';
import {t} from '../../locales/i18n';
import {NONE} from '../../rules/filters';
import {themedStyles} from '../../theme/theme';
import {entryName} from '../../utils/entry_name';
import AppText from '../common/app_text';
import Icon from '../common/icon';
import List from '../common/list';
import Meter from '../common/meter';
import Touchable from '../common/touchable';
import TagTitle, {TITLE_LINE} from './tag_title';
import TappableCard from './tappable_card';

const TagCard = memo(function Card({card, inScope, onOpen}) {
  const styles = useStyles();
  const {tag, readers, percent, notes, open, topSections} = card;
  const isUntagged = tag.id === NONE;
  const name = entryName('tag', tag);
  const share = [
    t('agreement.share', {readers, count: inScope}),
    t('agreement.percent', {percent}),
  ];
  const counts = [
    t('count.notes', {count: notes}),
    t('count.open', {count: open}),
  ];
  const places = topSections.map(place =>
    t('agreement.place', {
      name: entryName('section', place.section),
      readers: place.readers,
    }),
  );
  const openNotes = () => onOpen({tag: tag.id});
  return (
    <TappableCard style={isUntagged && styles.untagged} onPress={openNotes}>
      <Touchable
        label={[name, ...share, ...counts].join(', ')}
        onPress={openNotes}>
        <View style={TITLE_LINE}>
          <TagTitle name={name} color={tag.color} />
          <AppText type="strong" tone={isUntagged ? 'muted' : 'text'}>
            {share.join(' · ')}
          </AppText>
        </View>
        <Meter
          percent={percent}
          tone={isUntagged ? 'muted' : 'accent'}
          style={styles.meter}
        />
        <AppText type="detail" tone="muted">
          {counts.join(' · ')}
        </AppText>
      </Touchable>
      {!isUntagged && places.length > 0 && (
        <AppText type="detail">
          {t('agreement.mostIn', {sections: places.join(', ')})}
        </AppText>
      )}
      {isUntagged && (
        <View style={styles.prompt}>
          <AppText type="strong" tone="accentText">
            {t('agreement.tagPrompt')}
          </AppText>
          <Icon name="forward" tone="accentText" size={18} />
        </View>
      )}
    </TappableCard>
  );
});

const keyOf = card => card.tag.id;

export default memo(function TagCards({agreement, onOpen}) {
  const {cards, untagged, readers} = agreement;
  return (
    <List
      data={untagged ? [...cards, untagged] : cards}
      keyExtractor={keyOf}
      renderItem={({item}) => (
        <TagCard card={item} inScope={readers} onOpen={onOpen} />
      )}
    />
  );
});

const useStyles = themedStyles(colors => ({
  untagged: {
    borderColor: colors.outline,
    borderStyle: 'dashed',
    backgroundColor: colors.page,
  },
  meter: {height: 10, marginVertical: 8},
  prompt: {flexDirection: 'row', alignItems: 'center', marginTop: 4},
}));
