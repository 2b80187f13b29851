import {useCallback, useMemo, useRef, useState} from 'react';
import {StyleSheet, useWindowDimensions} from 'react-native';
import Animated, {useAnimatedRef} from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import {numberIn} from '../../intake/name_numbers';
import {moveEntry} from '../../stores/use_cases/outline';
import {COLUMN} from '../../theme/metrics';
import Pages from '../common/pages';
import OutlineRow, {ROW_HEIGHT} from './outline_row';

// A row can be dragged only among mounted ones, so none is ever recycled. Rows
// mount as they are scrolled to, and a very long list comes in pages.
const PAGE = 100;
// The header, the two tabs and the Renumber bar.
const ABOVE_LIST = 150;

export default function OutlineList({facet, entries, visit}) {
  const scroller = useAnimatedRef();
  const [page, setPage] = useState(0);
  // A move that fails has to put the dragged row back.
  const [failedMoves, setFailedMoves] = useState(0);
  const start = page < entries.length ? page : 0;
  const {height} = useWindowDimensions();
  const screenful = Math.ceil((height - ABOVE_LIST) / ROW_HEIGHT);
  const [screenfuls, setScreenfuls] = useState(1);
  const count = Math.min(PAGE, screenfuls * screenful);
  const rows = useMemo(
    () => entries.slice(start, start + count),
    [entries, start, count],
  );

  // Entries that are added at the end would otherwise arrive out of sight.
  const lastId = entries.at(-1).id;
  const [known, setKnown] = useState(entries);
  const wantsEnd = useRef(false);
  if (known !== entries) {
    setKnown(entries);
    if (!known.some(entry => entry.id === lastId)) {
      wantsEnd.current = true;
      setScreenfuls(PAGE);
      setPage(entries.length - 1 - ((entries.length - 1) % PAGE));
    }
  }

  function showEnd() {
    if (wantsEnd.current) {
      wantsEnd.current = false;
      scroller.current.scrollToEnd();
    }
  }

  function mountAhead({nativeEvent: {contentOffset}}) {
    const passed = Math.ceil(contentOffset.y / (screenful * ROW_HEIGHT));
    setScreenfuls(mounted => Math.max(mounted, passed + 2));
  }

  function turnTo(first) {
    setPage(first);
    setScreenfuls(1);
    scroller.current.scrollTo({y: 0, animated: false});
  }

  // A bare "1" beside "Draft 2" would contradict it.
  const showsNumbers =
    facet === 'draft' &&
    !entries.some(({name}) => /\d/.test(name) || numberIn(name));

  const renderRow = useCallback(
    ({item}) => (
      <OutlineRow
        facet={facet}
        entry={item}
        showsNumber={showsNumbers}
        visit={visit}
      />
    ),
    [facet, showsNumbers, visit],
  );

  const drop = useCallback(
    async ({key: id, fromIndex, toIndex}) => {
      const entry = entries.find(other => other.id === id);
      if (
        entry &&
        fromIndex !== toIndex &&
        !(await moveEntry(facet, entry, start + toIndex))
      ) {
        setFailedMoves(failures => failures + 1);
      }
    },
    [entries, facet, start],
  );

  return (
    <>
      <Pages
        count={entries.length}
        size={PAGE}
        start={start}
        onChange={turnTo}
      />
      <Animated.ScrollView
        ref={scroller}
        onScroll={mountAhead}
        scrollEventThrottle={50}
        onContentSizeChange={showEnd}
        contentContainerStyle={styles.content}>
        <Sortable.Grid
          key={`${start} ${failedMoves}`}
          customHandle
          data={rows}
          renderItem={renderRow}
          scrollableRef={scroller}
          overDrag="vertical"
          dragActivationDelay={0}
          // The handle is only for dragging, so a quick start is never a scroll.
          dragActivationFailOffset={Infinity}
          activeItemScale={1.02}
          inactiveItemOpacity={1}
          enableActiveItemSnap={false}
          itemEntering={null}
          itemExiting={null}
          itemsLayoutTransitionMode="reorder"
          onDragEnd={drop}
        />
      </Animated.ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: {...COLUMN, paddingRight: 6, paddingBottom: 90},
});
