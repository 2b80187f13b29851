import {act, render, screen} from '@testing-library/react-native';
import times from 'lodash/times';
import {Text} from 'react-native';
import List from '../../src/components/common/list';

const listOf = count => (
  <List
    data={times(count, place => ({id: `Row ${place}`}))}
    renderItem={({item}) => <Text>{item.id}</Text>}
  />
);

test('a layout event for a row that has gone is ignored', async () => {
  render(listOf(6));
  let cell = await screen.findByText('Row 5');
  while (!cell.props.onLayout) {
    cell = cell.parent;
  }
  const {onLayout} = cell.props;
  screen.rerender(listOf(2));
  act(() => onLayout({nativeEvent: {layout: {width: 390, height: 80}}}));
  expect(screen.getAllByText(/^Row/)).toHaveLength(2);
});
