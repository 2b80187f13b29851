import {useCallback, useDeferredValue, useMemo, useRef, useState} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedRef} from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import {numberIn} from '../../intake/name_numbers';
import {moveEntry} from '../../stores/use_cases/outline';
import {COLUMN} from '../../theme/metrics';
import Pages from '../common/pages';
import OutlineRow from './outline_row';

// Dragging needs every row mounted, so a very long list comes in pages, and a
// page's rows below the screen come just after the first ones have shown.
const PAGE = 100;
const FIRST_ROWS = 14;

export default function OutlineList({facet, entries, visit}) {
  const scroller = useAnimatedRef();
  const [page, setPage] = useState(0);
  // A move that fails has to put the dragged row back.
  const [failedMoves, setFailedMoves] = useState(0);
  const start = page < entries.length ? page : 0;
  const count = useDeferredValue(PAGE, FIRST_ROWS);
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
      setPage(entries.length - 1 - ((entries.length - 1) % PAGE));
    }
  }

  function showEnd() {
    if (wantsEnd.current) {
      wantsEnd.current = false;
      scroller.current.scrollToEnd();
    }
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
        onChange={setPage}
      />
      <Animated.ScrollView
        ref={scroller}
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
