import sumBy from 'lodash/sumBy';
import {View} from 'react-native';
import {t} from '../../locales/i18n';
import {entryName} from '../../wording/entry_name';
import Caveat, {CAVEAT_LINE} from './caveat';

// From this share of the cards' notes on, the untagged could change their order.
const MANY = 0.05;

// What the figures below mix together or leave out.
export default function Caveats({agreement, view, onOpen}) {
  const {drafts, latest, cards, untagged} = agreement;
  return (
    <View style={CAVEAT_LINE}>
      {latest && (
        <Caveat
          text={t('agreement.pooled', {count: drafts.length})}
          action={t(`agreement.only${latest.length > 1 ? 'Latest' : 'Draft'}`, {
            name: entryName('draft', latest[0]),
          })}
          onPress={() =>
            view.setFilter(
              'draft',
              latest.map(({id}) => id),
            )
          }
        />
      )}
      {untagged?.notes >= MANY * sumBy(cards, 'notes') && (
        <Caveat
          text={t('agreement.manyUntagged', {count: untagged.notes})}
          action={t('agreement.tagThem')}
          onPress={() => onOpen({tag: untagged.tag})}
        />
      )}
    </View>
  );
}
