import GroupHeading from '../cells/group_heading';
import List from './list';

const typeOf = item => (item.isHeading ? 'heading' : 'row');

// Each group is `{title, items}`. One with no title or no items has no heading.
export default function GroupedList({groups, renderRow}) {
  const data = groups.flatMap(({title, items}) =>
    title && items.length > 0
      ? [{id: title, isHeading: true}, ...items]
      : items,
  );
  return (
    <List
      data={data}
      getItemType={typeOf}
      renderItem={({item}) =>
        item.isHeading ? <GroupHeading title={item.id} /> : renderRow(item)
      }
    />
  );
}
