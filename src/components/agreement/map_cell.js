import {memo} from 'react';
import {View} from 'react-native';
import {t} from '../../locales/i18n';
import {NONE} from '../../rules/filters';
import {themedStyles, useColors} from '../../theme/theme';
import {praiseTexts, raisedShare} from '../../utils/agreement_text';
import {entryName} from '../../utils/entry_name';
import AppText from '../common/app_text';
import Icon from '../common/icon';
import Touchable from '../common/touchable';

// The numbers say it all; the shade only helps the eye, and counts only problems.
// `most` is the map's largest number of them.
export default memo(function MapCell({column, row, most, onOpen}) {
  const styles = useStyles();
  const {heat, onHeat} = useColors();
  const {card, name, size: width} = column;
  const cell = card.cells.find(place => place.row === row.index);
  if (!cell) {
    return <View style={[styles.cell, {width}]} />;
  }
  const {readers, liked} = cell;
  const level = Math.ceil((heat.length * readers) / Math.max(most, 2)) - 1;
  const label = t('agreement.cell', {
    tag: name,
    section: entryName('section', row.section),
    share: [raisedShare(cell, row.readers), ...praiseTexts({liked})].join(', '),
  });
  return (
    <Touchable
      label={label}
      style={[
        styles.cell,
        {width},
        readers > 0 && {backgroundColor: heat[level]},
      ]}
      onPress={() =>
        onOpen({tag: card.tag.id, section: row.section?.id ?? NONE})
      }>
      {readers > 0 && (
        <AppText type="strong" style={{color: onHeat[level]}}>
          {readers}
        </AppText>
      )}
      {liked > 0 && (
        <View aria-hidden style={styles.liked}>
          <Icon isFilled name="praise" tone="praise" size={10} />
          <AppText type="small" tone="praise" style={styles.likedCount}>
            {liked}
          </AppText>
        </View>
      )}
    </Touchable>
  );
});

const useStyles = themedStyles(colors => ({
  // The border is the gap between cells, and still part of the target.
  cell: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    borderWidth: 2,
    borderRadius: 9,
    borderColor: colors.page,
    backgroundColor: colors.strip,
  },
  // On a ground of its own, since pink can't be read on orange.
  liked: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 4,
    paddingVertical: 1,
    borderRadius: 99,
    backgroundColor: colors.page,
  },
  likedCount: {fontWeight: '600'},
}));
