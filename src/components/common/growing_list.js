import Button from './button';
import EmptyState from './empty_state';
import FloatingButton from './floating_button';
import GroupedList from './grouped_list';

// A `GroupedList` with a button to `add` to it. While it has no items, that button
// and the children stand in its `empty` state, which may arrive late.
export default function GrowingList({add, empty, children, ...list}) {
  if (list.groups.some(group => group.items.length > 0)) {
    return (
      <>
        <FloatingButton {...add} />
        <GroupedList {...list} />
      </>
    );
  }
  return (
    empty && (
      <EmptyState {...empty}>
        <Button icon="add" {...add} />
        {children}
      </EmptyState>
    )
  );
}
