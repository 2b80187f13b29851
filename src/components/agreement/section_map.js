import round from 'lodash/round';
import {memo, useMemo, useState} from 'react';
import {
  Animated,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {t} from '../../locales/i18n';
import {NONE} from '../../rules/filters';
import {COLUMN, COLUMN_WIDTH, GUTTER, TYPE} from '../../theme/metrics';
import {sectionMark} from '../../wording/agreement_text';
import {entryName} from '../../wording/entry_name';
import {draftMark} from '../../wording/outline';
import AppText from '../common/app_text';
import Touchable from '../common/touchable';
import Caveats from './caveats';
import FoldedRun from './folded_run';
import MapCell from './map_cell';
import MapHeader, {TAG_NAME} from './map_header';
import {layOutMap} from './map_layout';
import {useMapWindow} from './use_map_window';

const RULER = 'nnnnnnnnnn';
const USUAL_LETTER_WIDTH = 6.7;

// The least that the bars above and below take of the screen's height.
const AROUND_MAP = 240;

const placeOf = ({start, size}) => ({top: start, height: size});

// How many read it, without which a cell's "2" could be all of them or few.
const SectionName = memo(function Name({run, drafts, width, onOpen}) {
  const [{section, readers}] = run.rows;
  const name = entryName('section', section);
  const mark = section && (sectionMark(section, drafts) || draftMark(section));
  const details = [t('count.readers', {count: readers}), mark].filter(Boolean);
  return (
    <Touchable
      label={[name, ...details].join(', ')}
      style={[styles.name, placeOf(run), {width}]}
      onPress={() => onOpen({section: section?.id ?? NONE})}>
      <AppText type="label" numberOfLines={mark ? 1 : 2}>
        {name}
      </AppText>
      {details.map(text => (
        <AppText key={text} type="small" tone="muted" numberOfLines={1}>
          {text}
        </AppText>
      ))}
    </Touchable>
  );
});

// Sections down, tags across. The names scroll with the cells one way, and the
// tags follow them the other, so both stay in view. Only cells near the screen
// are drawn.
export default memo(function SectionMap({agreement, view, onOpen}) {
  const screen = useWindowDimensions();
  const [width, setWidth] = useState(USUAL_LETTER_WIDTH * screen.fontScale);
  const [height, setHeight] = useState(
    TYPE.small.lineHeight * screen.fontScale,
  );
  const layout = useMemo(
    () => layOutMap(agreement, screen.width, {width, height}),
    [agreement, screen.width, width, height],
  );
  const {nameWidth, across, down, most} = layout;
  const [runs, followDown] = useMapWindow(down, screen.height - AROUND_MAP);
  const [columns, followAcross] = useMapWindow(
    across,
    screen.width - nameWidth,
  );
  const [scrolled] = useState(() => new Animated.Value(0));
  const cellsWidth = across.length + GUTTER;

  const onScrollAcross = Animated.event(
    [{nativeEvent: {contentOffset: {x: scrolled}}}],
    {
      useNativeDriver: Platform.OS !== 'web',
      listener: event => followAcross(event.nativeEvent.contentOffset.x),
    },
  );

  function measureLetter({nativeEvent: {layout: ruler}}) {
    setWidth(round(ruler.width / RULER.length, 1));
    setHeight(round(ruler.height));
  }

  const cellsOf = run =>
    columns.map(column => (
      <MapCell
        key={`${run.start} ${column.card.tag.id}`}
        column={column}
        run={run}
        most={most}
        onOpen={onOpen}
      />
    ));

  return (
    <View
      style={[
        styles.map,
        {maxWidth: Math.max(nameWidth + cellsWidth, COLUMN_WIDTH)},
      ]}>
      {/* Neither a browser's text size nor Android's curve is in `fontScale`. */}
      <AppText
        aria-hidden
        type="small"
        style={styles.ruler}
        onLayout={measureLetter}>
        {RULER}
      </AppText>
      <View style={styles.header}>
        <Caveats agreement={agreement} view={view} onOpen={onOpen} />
      </View>
      <MapHeader
        layout={layout}
        columns={columns}
        scrolled={scrolled}
        onOpen={onOpen}
      />
      <ScrollView
        scrollEventThrottle={16}
        contentContainerStyle={styles.body}
        onScroll={event => followDown(event.nativeEvent.contentOffset.y)}>
        <View style={{height: down.length, paddingLeft: nameWidth}}>
          {runs.map(run =>
            run.isFolded ? (
              <FoldedRun key={run.start} run={run} />
            ) : (
              <SectionName
                key={run.start}
                run={run}
                drafts={agreement.drafts}
                width={nameWidth}
                onOpen={onOpen}
              />
            ),
          )}
          <Animated.ScrollView
            horizontal
            tabIndex={0}
            scrollEventThrottle={16}
            onScroll={onScrollAcross}>
            <View style={{width: cellsWidth, height: down.length}}>
              {runs.filter(run => !run.isFolded).flatMap(cellsOf)}
            </View>
          </Animated.ScrollView>
        </View>
      </ScrollView>
    </View>
  );
});

const styles = StyleSheet.create({
  map: {flex: 1, width: '100%', alignSelf: 'center'},
  ruler: {...TAG_NAME, position: 'absolute', opacity: 0},
  header: {...COLUMN, paddingHorizontal: GUTTER},
  body: {paddingTop: 4, paddingBottom: GUTTER},
  name: {position: 'absolute', left: 0, paddingLeft: GUTTER},
});
