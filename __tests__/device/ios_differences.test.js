import {fireEvent, render, screen} from '@testing-library/react-native';
import {Platform} from 'react-native';
import {SheetManager} from 'react-native-actions-sheet';
import Input from '../../src/components/common/input';
import {ask, SheetsOfModal} from '../../src/components/sheets/prompts';
import {rootNavigator} from '../../src/stores/root_navigator';

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('Return forgets the cursor once the app has replaced the text', () => {
  const onReturn = jest.fn();
  const field = value => (
    <Input
      label="Line"
      value={value}
      onChangeText={jest.fn()}
      onReturn={onReturn}
    />
  );
  const send = (...event) => fireEvent(screen.getByLabelText('Line'), ...event);
  render(field(''));
  send('changeText', 'Slow');
  send('selectionChange', {nativeEvent: {selection: {start: 4, end: 4}}});
  screen.rerender(field('Slow'));
  send('submitEditing');
  screen.rerender(field('Slow start'));
  send('submitEditing');
  expect(onReturn.mock.calls).toEqual([[4], [undefined]]);
});

test('on iOS a sheet waits until a modal screen has slid in', async () => {
  jest.useFakeTimers();
  const show = jest.spyOn(SheetManager, 'show').mockResolvedValue();
  jest.spyOn(rootNavigator, 'getCurrentOptions').mockReturnValue({});
  render(<SheetsOfModal route={{key: 'form'}} />);
  ask({title: 'Whose?', choices: []});
  await jest.advanceTimersByTimeAsync(500);
  expect(show).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
  await jest.advanceTimersByTimeAsync(500);
  expect(show).toHaveBeenCalledTimes(1);
});
