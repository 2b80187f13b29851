import range from 'lodash/range';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View} from 'react-native';
import Animated, {useAnimatedRef} from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import {COLUMN, GUTTER} from '../../theme/metrics';
import {useOpenNotes} from '../agreement/use_open_notes';
import Pill from '../common/pill';
import {entryActions, moveEntry} from './outline_actions';
import OutlineRow from './outline_row';

// Dragging needs every row mounted, so a very long list comes in pages.
const PAGE = 100;

function Pages({count, start, onChange}) {
  const {t} = useTranslation();
  return (
    <View style={COLUMN}>
      <ScrollView horizontal contentContainerStyle={styles.pages}>
        {range(0, count, PAGE).map(from => (
          <Pill
            key={from}
            text={t('outline.range', {
              from: from + 1,
              to: Math.min(from + PAGE, count),
            })}
            isActive={from === start}
            onPress={() => onChange(from)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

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
      {entries.length > PAGE && (
        <Pages count={entries.length} start={start} onChange={setPage} />
      )}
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
  pages: {gap: 6, paddingHorizontal: GUTTER},
  content: {...COLUMN, paddingRight: 6, paddingBottom: 90},
});
