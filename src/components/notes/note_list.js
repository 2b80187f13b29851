import {useEffect, useMemo, useRef, useState} from 'react';
import {readNoteList} from '../../db/note_list';
import {useRead} from '../../stores/use_read';
import List from '../common/list';
import FeedbackRow from '../feedback/feedback_row';
import GroupProgress from './group_progress';
import NoteCard, {NotePlaceholder} from './note_card';

// Only a window of notes is ever loaded. It moves in steps as the list scrolls.
const STEP = 20;
const WINDOW = 4 * STEP;
const AT_ONCE = {minimumViewTime: 0};

const isNote = row => typeof row === 'number';
const typeOf = row => (isNote(row) ? 'note' : row.type);
const keyOf = row => (isNote(row) ? String(row) : row.key);

// A note's row is just its number in the whole list, from 1.
function rowsOf(groups) {
  const rows = [];
  let number = 0;
  for (const group of groups) {
    rows.push({type: 'group', key: group.entry?.id ?? 'none', group});
    group.feedback.forEach(feedback =>
      rows.push({type: 'feedback', key: feedback.id, feedback}),
    );
    for (let left = group.shown; left > 0; left--) {
      rows.push(++number);
    }
  }
  return rows;
}

// `query` is a view as db/note_list.js takes it. `renderEmpty(list)` is for a
// list with nothing in it.
export default function NoteList({
  query,
  selection,
  tagsToOffer,
  renderEmpty,
  header,
}) {
  const listRef = useRef();
  const queryKey = JSON.stringify(query);
  const [place, setPlace] = useState({queryKey, start: 0});
  const start = place.queryKey === queryKey ? place.start : 0;
  const list = useRead(readNoteList, {...query, start, count: WINDOW});
  const groups = list?.groups;
  const rows = useMemo(() => rowsOf(groups ?? []), [groups]);

  // Ticks on notes that are no longer in view would be acted on unseen.
  useEffect(() => {
    listRef.current?.scrollToOffset({offset: 0, animated: false});
    selection.stop();
  }, [queryKey, selection]);

  if (!list) {
    return null;
  }
  if (!groups.some(group => group.isRead)) {
    return renderEmpty(list);
  }

  function follow({viewableItems}) {
    const first = viewableItems.find(({item}) => isNote(item))?.item;
    const wanted = Math.max(0, (Math.floor(first / STEP) - 1) * STEP);
    if (first && wanted !== start) {
      setPlace({queryKey, start: wanted});
    }
  }

  function renderRow({item: row}) {
    if (!isNote(row)) {
      return row.group ? (
        <GroupProgress group={row.group} groupBy={list.groupBy} />
      ) : (
        <FeedbackRow feedback={row.feedback} />
      );
    }
    const note = list.notes[row - 1 - list.start];
    return note ? (
      <NoteCard
        note={note}
        groupBy={list.groupBy}
        selection={selection}
        tagsToOffer={tagsToOffer}
      />
    ) : (
      <NotePlaceholder />
    );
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
    />
  );
}
