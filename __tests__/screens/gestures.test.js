import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import ActionSheet from 'react-native-actions-sheet';
import SwipeRow from '../../src/components/cells/swipe_row';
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

// Moves one finger in steps of `dx` and `dy`. Says whether the row took it.
function drag(dx, dy) {
  const {props} = screen.UNSAFE_getAllByType(SwipeRow).at(-1).children[0];
  const at = step => ({
    nativeEvent: {touches: [{}]},
    touchHistory: {
      numberActiveTouches: 1,
      indexOfSingleActiveTouch: 0,
      mostRecentTimeStamp: step + 1,
      touchBank: [
        {
          touchActive: true,
          currentTimeStamp: step + 1,
          currentPageX: step * dx,
          currentPageY: step * dy,
          previousPageX: (step - 1) * dx,
          previousPageY: (step - 1) * dy,
        },
      ],
    },
  });
  props.onStartShouldSetResponderCapture(at(0));
  const isTaken = props.onMoveShouldSetResponderCapture(at(1));
  if (isTaken) {
    act(() => {
      props.onResponderGrant(at(1));
      props.onResponderMove(at(2));
      props.onResponderRelease(at(2));
    });
  }
  return isTaken;
}

test('a row’s first swipe uncovers Delete, and a scroll does not', async () => {
  await openOneNote();
  expect(drag(-30, 40)).toBe(false);
  expect(drag(60, 0)).toBe(false);
  expect(queryControl('Delete')).toBeNull();
  drag(-60, 5);
  await press('Delete');
  await waitFor(() => expect(queryControl('Slow start')).toBeNull());
  await press('Undo');
  expect(await control('Slow start')).toBeOnTheScreen();
  expect(queryControl('Delete')).toBeNull();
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
