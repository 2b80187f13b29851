import {memo} from 'react';
import {View} from 'react-native';
import {t} from '../../locales/i18n';
import {NONE} from '../../rules/filters';
import {themedStyles, useColors} from '../../theme/theme';
import {entryName} from '../../utils/entry_name';
import AppText from '../common/app_text';
import Touchable from '../common/touchable';

// The number says it all; the shade only helps the eye. `most` is the map's largest.
export default memo(function MapCell({tag, row, readers, most, width, onOpen}) {
  const styles = useStyles();
  const {heat, onHeat} = useColors();
  if (readers === 0) {
    return <View style={[styles.cell, styles.empty, {width}]} />;
  }
  const level = Math.ceil((heat.length * readers) / Math.max(most, 2)) - 1;
  const label = t('agreement.cell', {
    tag: tag.name,
    section: entryName('section', row.section),
    share: t('agreement.share', {readers, count: row.readers}),
  });
  return (
    <Touchable
      label={label}
      style={[styles.cell, {width, backgroundColor: heat[level]}]}
      onPress={() => onOpen({tag: tag.id, section: row.section?.id ?? NONE})}>
      <AppText type="strong" style={{color: onHeat[level]}}>
        {readers}
      </AppText>
    </Touchable>
  );
});

const useStyles = themedStyles(colors => ({
  // The border is the gap between cells, and still part of the target.
  cell: {
    alignItems: 'center',
    borderWidth: 2,
    borderRadius: 9,
    borderColor: colors.page,
  },
  empty: {backgroundColor: colors.strip},
}));
