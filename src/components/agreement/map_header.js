import {Animated, View} from 'react-native';
import {t} from '../../locales/i18n';
import {GUTTER} from '../../theme/metrics';
import {themedStyles} from '../../theme/theme';
import AppText from '../common/app_text';
import Icon from '../common/icon';
import Touchable from '../common/touchable';
import ColorDot from '../tags/color_dot';
import {praiseIfOnly} from './use_open_notes';

export const TAG_NAME = {fontWeight: '600'};

// The legend, and the tags, which follow the cells as `scrolled` changes.
export default function MapHeader({layout, columns, scrolled, onOpen}) {
  const styles = useStyles();
  const {nameWidth, headerHeight, across} = layout;
  const key = (mark, text) => (
    <View style={styles.key}>
      {mark}
      <AppText type="small" tone="muted" style={styles.keyText}>
        {t(text)}
      </AppText>
    </View>
  );
  const moving = {
    paddingLeft: columns[0].start,
    width: across.length + GUTTER,
    transform: [{translateX: Animated.multiply(scrolled, -1)}],
  };
  return (
    <View style={styles.header}>
      <View style={[styles.legend, {width: nameWidth}]}>
        {key(<View style={styles.shade} />, 'agreement.legend')}
        {key(
          <Icon isFilled name="praise" tone="praise" size={10} />,
          'agreement.legendPraise',
        )}
      </View>
      <View testID="map tags" style={styles.clip}>
        <Animated.View style={[styles.tags, moving]}>
          {columns.map(({card, name, size}) => (
            // Out of the Tab order: focusing one would scroll it away from its cells.
            <Touchable
              key={card.tag.id}
              label={name}
              tabIndex={-1}
              style={[styles.tag, {width: size, height: headerHeight}]}
              onPress={() => onOpen({tag: card.tag, ...praiseIfOnly(card)})}>
              <AppText type="small" numberOfLines={3} style={styles.tagName}>
                {name}
              </AppText>
              <ColorDot color={card.tag.color} size={8} />
            </Touchable>
          ))}
        </Animated.View>
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  legend: {paddingLeft: GUTTER, paddingBottom: 6},
  key: {flexDirection: 'row', alignItems: 'center', gap: 4},
  keyText: {flexShrink: 1},
  shade: {
    width: 10,
    height: 10,
    borderRadius: 3,
    backgroundColor: colors.accent,
  },
  clip: {flex: 1, overflow: 'hidden'},
  tags: {flexDirection: 'row'},
  tag: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 4,
    paddingHorizontal: 2,
    paddingBottom: 6,
  },
  tagName: {...TAG_NAME, maxWidth: '100%', textAlign: 'center'},
}));
