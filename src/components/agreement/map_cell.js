import {memo} from 'react';
import {View} from 'react-native';
import {t} from '../../locales/i18n';
import {NONE} from '../../rules/filters';
import {themedStyles, useColors} from '../../theme/theme';
import {raisedShare} from '../../wording/agreement_text';
import {entryName} from '../../wording/entry_name';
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
    share: raisedShare(cell, row.readers),
  });
  const hasBoth = readers > 0 && liked > 0;
  return (
    <View style={{width}}>
      <Touchable
        label={
          liked > 0
            ? `${label}, ${t('agreement.liked', {count: liked})}`
            : label
        }
        style={[
          styles.cell,
          styles.filling,
          readers > 0 && {backgroundColor: heat[level]},
        ]}
        onPress={() =>
          onOpen({tag: card.tag.id, section: row.section?.id ?? NONE})
        }>
        {readers > 0 && (
          <AppText
            type="strong"
            style={[
              styles.count,
              {color: onHeat[level]},
              hasBoth && styles.left,
            ]}>
            {readers}
          </AppText>
        )}
      </Touchable>
      {/* Over the button: its name has to hold its text, and "2 3" says nothing. */}
      {liked > 0 && (
        <View aria-hidden style={[styles.over, hasBoth && styles.right]}>
          <View style={styles.liked}>
            <Icon isFilled name="praise" tone="praise" size={10} />
            <AppText type="small" tone="praise" style={styles.likedCount}>
              {liked}
            </AppText>
          </View>
        </View>
      )}
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  // The border is the gap between cells, and still part of the target.
  cell: {
    borderWidth: 2,
    borderRadius: 9,
    borderColor: colors.page,
    backgroundColor: colors.strip,
  },
  filling: {flex: 1},
  count: {textAlign: 'center'},
  left: {width: '44%'},
  over: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  right: {width: '64%'},
  // On a ground of its own, since pink can't be read on orange.
  liked: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 1,
    paddingHorizontal: 3,
    paddingVertical: 1,
    borderRadius: 99,
    backgroundColor: colors.page,
  },
  likedCount: {fontWeight: '600'},
}));
