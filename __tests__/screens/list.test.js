import {NavigationContext} from '@react-navigation/native';
import {act, render, screen} from '@testing-library/react-native';
import times from 'lodash/times';
import {Text} from 'react-native';
import List from '../../src/components/common/list';

const listOf = (places, props) => (
  <List
    data={places.map(place => ({id: `Row ${place}`}))}
    renderItem={({item}) => <Text>{item.id}</Text>}
    {...props}
  />
);

test('a layout event for a row that has gone is ignored', async () => {
  render(listOf(times(6)));
  let cell = await screen.findByText('Row 5');
  while (!cell.props.onLayout) {
    cell = cell.parent;
  }
  const {onLayout} = cell.props;
  screen.rerender(listOf(times(2)));
  act(() => onLayout({nativeEvent: {layout: {width: 390, height: 80}}}));
  expect(screen.getAllByText(/^Row/)).toHaveLength(2);
});

test('a list can shrink past the rows that it has stopped drawing', async () => {
  render(listOf(times(40)));
  await screen.findByText('Row 28');
  // Three rows fewer are drawn, as after a scroll from short rows to tall ones.
  const nearer = {drawDistance: 10};
  screen.rerender(listOf(times(40), nearer));
  screen.rerender(listOf([...times(24), 26, 27, 25, 39], nearer));
  expect(screen.getByText('Row 27')).toBeOnTheScreen();
});

test('a covered list is drawn again only once it shows', async () => {
  let onFocus;
  let isFocused = true;
  const navigation = {
    isFocused: () => isFocused,
    addListener(_type, listener) {
      onFocus = listener;
    },
  };
  const screenOf = places => (
    <NavigationContext value={navigation}>{listOf(places)}</NavigationContext>
  );
  render(screenOf([1]));
  await screen.findByText('Row 1');
  isFocused = false;
  screen.rerender(screenOf([2]));
  expect(screen.queryByText('Row 2')).toBeNull();
  isFocused = true;
  act(() => onFocus());
  expect(screen.getByText('Row 2')).toBeOnTheScreen();
});
