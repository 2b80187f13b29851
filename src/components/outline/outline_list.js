import {useState} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {useAnimatedRef} from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import {COLUMN} from '../../theme/metrics';
import {useOpenNotes} from '../agreement/use_open_notes';
import Pages from '../common/pages';
import {entryActions, moveEntry} from './outline_actions';
import OutlineRow from './outline_row';

// Dragging needs every row mounted, so a very long list comes in pages.
const PAGE = 100;

export default function OutlineList({outline}) {
  const {projectId, facet, entries} = outline;
  const scroller = useAnimatedRef();
  const openNotes = useOpenNotes(projectId, 'outline');
  const [page, setPage] = useState(0);
  // A move that fails has to put the dragged row back.
  const [failedMoves, setFailedMoves] = useState(0);
  const start = page < entries.length ? page : 0;

  async function drop({key, fromIndex, toIndex}) {
    if (
      fromIndex !== toIndex &&
      !(await moveEntry(outline, key, start + toIndex))
    ) {
      setFailedMoves(failedMoves + 1);
    }
  }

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
        contentContainerStyle={styles.content}>
        <Sortable.Grid
          key={`${start} ${failedMoves}`}
          customHandle
          data={entries.slice(start, start + PAGE)}
          renderItem={({item}) => (
            <OutlineRow
              entry={item}
              actions={entryActions(outline, item)}
              onOpen={id => openNotes({[facet]: id})}
            />
          )}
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
          onDragEnd={drop}
        />
      </Animated.ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  content: {...COLUMN, paddingRight: 6, paddingBottom: 90},
});
