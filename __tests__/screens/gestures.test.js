import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import ActionSheet from 'react-native-actions-sheet';
import Database from '../../src/stores/Database';
import {
  answer,
  control,
  launchWithoutAccount,
  press,
  queryControl,
} from '../support/app';
import {openNovel} from '../support/novel';

async function openOneNote() {
  await launchWithoutAccount();
  const novel = await openNovel({db: Database.db});
  await novel.add('Reader A', [{summary: 'Slow start'}]);
  await press('Novel');
  return control('Slow start');
}

test('a long press opens the system’s menu, whose item acts on the note', async () => {
  let menu = await openOneNote();
  while (!menu.props.onPressAction) {
    menu = menu.parent;
  }
  fireEvent(menu.children[0], 'longPress');
  await press('Flag', 'menuitem');
  expect(await control(/^Slow start, .*Flagged/)).toBeOnTheScreen();
});

test('a swipe uncovers Delete, which can be undone', async () => {
  await openOneNote();
  const row = screen.UNSAFE_getAllByType(Swipeable).at(-1);
  act(() => row.props.onSwipeableOpenStartDrag());
  // With no layout the row never slides aside, and lets no touch through.
  await control('Delete');
  await act(async () => row.findByProps({title: 'Delete'}).props.onPress());
  await waitFor(() => expect(queryControl('Slow start')).toBeNull());
  await press('Undo');
  expect(await control('Slow start')).toBeOnTheScreen();
});

test('no pan takes the touches of a list in a sheet', async () => {
  await openOneNote();
  await press('Filter by reader');
  await control('Reader A', 'checkbox');
  const {gesture} = screen
    .UNSAFE_getByType(ActionSheet)
    .findByType(GestureDetector).props;
  expect(gesture.config.enabled).toBe(false);
  await answer('Done');
});
