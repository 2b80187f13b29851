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
import {praiseIfOnly} from './use_open_notes';

// The numbers say it all; the shade only helps the eye, and counts only problems.
// `most` is the map's largest number of them.
export default memo(function MapCell({column, run, most, onOpen}) {
  const styles = useStyles();
  const {heat, onHeat} = useColors();
  const {card, name, start: left, size: width} = column;
  const {rows, start: top, size: height} = run;
  const [{section, readers: of}] = rows;
  const box = [styles.cell, {left, top, width, height}];
  const cell = card.cells.find(one => one.section?.id === section?.id);
  if (!cell) {
    return <View style={box} />;
  }
  const {readers, liked} = cell;
  const level = Math.ceil((heat.length * readers) / Math.max(most, 2)) - 1;
  const label = t('agreement.cell', {
    tag: name,
    section: entryName('section', section),
    share: raisedShare(cell, of),
  });
  const openNotes = () =>
    onOpen({
      tag: card.tag,
      section: section?.id ?? NONE,
      ...praiseIfOnly(cell),
    });
  const likedPlace = {
    left: left + width * 0.2,
    top: top + height * (readers > 0 ? 0.56 : 0.35),
    width: width * 0.6,
  };
  return (
    <>
      <Touchable
        label={
          liked > 0
            ? `${label}, ${t('agreement.liked', {count: liked})}`
            : label
        }
        style={[
          box,
          readers > 0 && {backgroundColor: heat[level]},
          liked > 0 && {paddingBottom: height * 0.35},
        ]}
        onPress={openNotes}>
        {readers > 0 && (
          <AppText type="strong" style={[styles.count, {color: onHeat[level]}]}>
            {readers}
          </AppText>
        )}
      </Touchable>
      {/* Over the button: its name has to hold its text, and "2 3" says nothing. */}
      {liked > 0 && (
        <AppText
          aria-hidden
          type="small"
          tone="praise"
          style={[styles.liked, likedPlace]}>
          <Icon isFilled name="praise" tone="praise" size={10} /> {liked}
        </AppText>
      )}
    </>
  );
});

const useStyles = themedStyles(colors => ({
  // The border is the gap between cells, and still part of the target.
  cell: {
    position: 'absolute',
    borderWidth: 2,
    borderRadius: 9,
    borderColor: colors.page,
    backgroundColor: colors.strip,
  },
  count: {textAlign: 'center'},
  // On a ground of its own, since pink can't be read on orange.
  liked: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: 8,
    backgroundColor: colors.page,
    fontWeight: '600',
    textAlign: 'center',
    pointerEvents: 'none',
  },
}));
