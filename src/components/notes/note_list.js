import {useCallback, useEffect, useMemo, useRef, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {t} from '../../locales/i18n';
import {useNoteList} from '../../stores/use_cases/notes';
import {TOUCH_TARGET} from '../../theme/metrics';
import AppText from '../common/app_text';
import List from '../common/list';
import FeedbackRow from '../feedback/feedback_row';
import EmptyGroups from './empty_groups';
import GroupProgress from './group_progress';
import {rowsOf} from './list_rows';
import NoteCard, {NotePlaceholder} from './note_card';
import NotePointer from './note_pointer';

// Only a window of notes is ever loaded. It moves in steps as the list scrolls,
// and holds two of them and a screenful of the shortest rows.
const STEP = 12;
const AT_ONCE = {minimumViewTime: 0};

const typeOf = row => row.type ?? 'note';
const keyOf = row => row.id ?? String(row);

const RENDER = {
  note: ({note}, props) =>
    note ? <NoteCard note={note} {...props} /> : <NotePlaceholder />,
  pointer: ({note}) => <NotePointer note={note} />,
  group: ({group, fixes}, {groupBy}) => (
    <GroupProgress group={group} fixes={fixes} groupBy={groupBy} />
  ),
  empty: ({groups}, {groupBy}) => (
    <EmptyGroups groups={groups} groupBy={groupBy} />
  ),
  feedback: ({feedback}) =>
    feedback ? (
      <FeedbackRow feedback={feedback} />
    ) : (
      <View style={styles.unread} />
    ),
  keep: () => (
    <AppText
      role="heading"
      aria-level={3}
      type="label"
      tone="praise"
      style={styles.keep}>
      {t('notes.keep')}
    </AppText>
  ),
};

// With no notes, headings are worth showing if they tell who read what.
const isBlank = ({shown, status, groups}) =>
  shown === 0 && (status || !groups.some(group => group.isRead));

// `query` is a view as db/note_view.js describes it. `renderEmpty(list)` is for a
// list with nothing in it. Once the group `groupToShow` has notes, the list
// scrolls to it if it has to, and calls `onShown`. While it `isHeld`, as for its
// header, it only reads.
export default function NoteList({
  query,
  selection,
  offersTags,
  renderEmpty,
  header,
  isHeld,
  renderFooter,
  groupToShow,
  onShown,
}) {
  const listRef = useRef();
  const queryKey = JSON.stringify(query);
  const [start, setStart] = useState(0);
  const [shownKey, setShownKey] = useState(queryKey);
  if (shownKey !== queryKey) {
    setShownKey(queryKey);
    setStart(0);
  }
  const {height} = useWindowDimensions();
  const count = 2 * STEP + Math.ceil(height / TOUCH_TARGET);
  const list = useNoteList({...query, start, count});
  const rows = useMemo(() => list && rowsOf(list), [list]);
  const groupBy = list?.groupBy;

  // Ticks on notes that are no longer in view would be acted on unseen.
  useEffect(() => {
    if (listRef.current?.getAbsoluteLastScrollOffset() > 0) {
      listRef.current.scrollToOffset({offset: 0, animated: false});
    }
    selection.stop();
  }, [queryKey, selection]);

  useEffect(() => {
    const index =
      groupToShow && rows
        ? rows.findIndex(row => row.id === groupToShow && row.group?.shown)
        : -1;
    if (index >= 0) {
      const {startIndex, endIndex} = listRef.current.computeVisibleIndices();
      if (
        index + 1 > endIndex ||
        index + rows[index].group.shown < startIndex
      ) {
        listRef.current.scrollToIndex({index, animated: false});
      }
      onShown();
    }
  }, [groupToShow, onShown, rows]);

  const renderRow = useCallback(
    ({item: row}) => RENDER[typeOf(row)](row, {groupBy, selection, offersTags}),
    [groupBy, selection, offersTags],
  );

  const follow = useCallback(
    ({viewableItems: [first]}) => {
      const row = rows[first?.index];
      if (row !== undefined) {
        const step = Math.floor((row.number ?? row) / STEP);
        setStart(Math.max(0, step - 1) * STEP);
      }
    },
    [rows],
  );

  if (!list || isHeld) {
    return null;
  }
  if (renderEmpty && isBlank(list)) {
    return renderEmpty(list);
  }

  return (
    <List
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={keyOf}
      getItemType={typeOf}
      viewabilityConfig={AT_ONCE}
      onViewableItemsChanged={follow}
      ListHeaderComponent={header}
      ListFooterComponent={renderFooter?.(list) || null}
    />
  );
}

const styles = StyleSheet.create({
  keep: {paddingBottom: 6},
  unread: {height: TOUCH_TARGET},
});
