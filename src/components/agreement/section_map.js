import clamp from 'lodash/clamp';
import max from 'lodash/max';
import round from 'lodash/round';
import {memo, useMemo, useState} from 'react';
import {
  Animated,
  Platform,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';
import {t} from '../../locales/i18n';
import {NONE} from '../../rules/filters';
import {GUTTER, TYPE} from '../../theme/metrics';
import {themedStyles} from '../../theme/theme';
import {entryName} from '../../utils/entry_name';
import AppText from '../common/app_text';
import Touchable from '../common/touchable';
import ColorDot from '../tags/color_dot';
import MapCell from './map_cell';
import {useMapWindow} from './use_map_window';

// At 360 points, four tags fit beside the names, with the edge of a fifth.
function measure(width, fontScale, tagCount) {
  const nameWidth = clamp(width * 0.27, 86, 200) * Math.min(fontScale, 1.4);
  const cellWidth = clamp(
    (width - nameWidth - GUTTER) / tagCount,
    62 * fontScale,
    120 * fontScale,
  );
  return {nameWidth, cellWidth, rowHeight: 46 * Math.max(fontScale, 1)};
}

// Sections down, tags across. The names scroll with the cells one way, and the
// tags follow them the other, so both stay in view. Only cells near the screen
// are drawn.
export default memo(function SectionMap({agreement: {cards, rows}, onOpen}) {
  const styles = useStyles();
  const screen = useWindowDimensions();
  const [textScale, setTextScale] = useState(screen.fontScale);
  const {nameWidth, cellWidth, rowHeight} = measure(
    screen.width,
    textScale,
    cards.length,
  );
  const [rowIndexes, followDown] = useMapWindow(
    rows.length,
    rowHeight,
    screen.height * 0.7,
  );
  const [columns, followAcross] = useMapWindow(
    cards.length,
    cellWidth,
    screen.width - nameWidth,
  );
  const [scrolled] = useState(() => new Animated.Value(0));
  const most = useMemo(() => max(cards.map(card => max(card.cells))), [cards]);
  const before = {
    paddingTop: rowIndexes[0] * rowHeight,
    height: rows.length * rowHeight,
  };
  const across = {
    paddingLeft: columns[0] * cellWidth,
    width: cards.length * cellWidth + GUTTER,
  };

  const onScrollAcross = Animated.event(
    [{nativeEvent: {contentOffset: {x: scrolled}}}],
    {
      useNativeDriver: Platform.OS !== 'web',
      listener: event => followAcross(event.nativeEvent.contentOffset.x),
    },
  );

  return (
    <View style={[styles.map, {maxWidth: nameWidth + across.width}]}>
      {/* Neither a browser's text size nor Android's curve is in `fontScale`. */}
      <AppText
        aria-hidden
        type="small"
        style={styles.ruler}
        onLayout={({nativeEvent}) =>
          setTextScale(
            round(nativeEvent.layout.height / TYPE.small.lineHeight, 1),
          )
        }>
        0
      </AppText>
      <View style={styles.header}>
        <AppText
          type="small"
          tone="muted"
          style={[styles.legend, {width: nameWidth}]}>
          {t('agreement.legend')}
        </AppText>
        <View testID="map tags" style={styles.clip}>
          <Animated.View
            style={[
              styles.row,
              across,
              {transform: [{translateX: Animated.multiply(scrolled, -1)}]},
            ]}>
            {columns.map(column => {
              const {id, name, color} = cards[column].tag;
              return (
                // Out of the Tab order: focusing one would scroll it away from its cells.
                <Touchable
                  key={id}
                  label={name}
                  tabIndex={-1}
                  style={[
                    styles.tag,
                    {width: cellWidth, height: rowHeight + 20},
                  ]}
                  onPress={() => onOpen({tag: id})}>
                  <AppText
                    type="small"
                    numberOfLines={3}
                    style={styles.tagName}>
                    {name}
                  </AppText>
                  <ColorDot color={color} size={8} />
                </Touchable>
              );
            })}
          </Animated.View>
        </View>
      </View>
      <ScrollView
        scrollEventThrottle={16}
        contentContainerStyle={styles.body}
        onScroll={event => followDown(event.nativeEvent.contentOffset.y)}>
        <View style={[before, {width: nameWidth}]}>
          {rowIndexes.map(index => {
            const {section, readers} = rows[index];
            const name = entryName('section', section);
            return (
              <Touchable
                key={index}
                label={`${name}, ${t('count.readers', {count: readers})}`}
                style={[styles.name, {height: rowHeight}]}
                onPress={() => onOpen({section: section?.id ?? NONE})}>
                <AppText
                  type={readers > 0 ? 'label' : 'detail'}
                  tone={readers > 0 ? 'text' : 'muted'}
                  numberOfLines={2}>
                  {name}
                </AppText>
              </Touchable>
            );
          })}
        </View>
        <Animated.ScrollView
          horizontal
          tabIndex={0}
          scrollEventThrottle={16}
          onScroll={onScrollAcross}>
          <View style={[before, across]}>
            {rowIndexes.map(index => (
              <View key={index} style={[styles.row, {height: rowHeight}]}>
                {columns.map(column => (
                  <MapCell
                    key={column}
                    tag={cards[column].tag}
                    row={rows[index]}
                    readers={cards[column].cells[index]}
                    most={most}
                    width={cellWidth}
                    onOpen={onOpen}
                  />
                ))}
              </View>
            ))}
          </View>
        </Animated.ScrollView>
      </ScrollView>
    </View>
  );
});

const useStyles = themedStyles(colors => ({
  map: {flex: 1, width: '100%', alignSelf: 'center'},
  ruler: {position: 'absolute', opacity: 0},
  header: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  legend: {paddingLeft: GUTTER, paddingBottom: 6},
  clip: {flex: 1, overflow: 'hidden'},
  row: {flexDirection: 'row'},
  tag: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 4,
    paddingHorizontal: 2,
    paddingBottom: 6,
  },
  tagName: {maxWidth: '100%', textAlign: 'center', fontWeight: '600'},
  body: {flexDirection: 'row', paddingTop: 4, paddingBottom: GUTTER},
  name: {paddingLeft: GUTTER, paddingRight: 4},
}));
