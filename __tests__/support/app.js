import {
  act,
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import escapeRegExp from 'lodash/escapeRegExp';
import {Platform} from 'react-native';
import {SheetManager} from 'react-native-actions-sheet';
import {DOUBLE_TAP_MS} from '../../src/components/sheets/prompts';
import App from '../../src/screens/App';
import Database from '../../src/stores/Database';
import Notices from '../../src/stores/Notices';
import {queryClient} from '../../src/stores/query_client';

configure({asyncUtilTimeout: 20_000});

// A string is a control's whole name, or its name up to a comma.
const named = name =>
  typeof name === 'string' ? new RegExp(`^${escapeRegExp(name)}(,|$)`) : name;

const roleOnPhone = role =>
  role === 'tab' && Platform.OS === 'ios' ? 'button' : role;

export const control = (name, role = 'button') =>
  screen.findByRole(roleOnPhone(role), {name: named(name)});

export const queryControl = (name, role = 'button') =>
  screen.queryByRole(roleOnPhone(role), {name: named(name)});

export async function press(name, role) {
  const target = await control(name, role);
  await act(async () => {
    if (role === 'switch') {
      // Android's switch calls its value `on`.
      fireEvent(
        target,
        'valueChange',
        !(target.props.value ?? target.props.on),
      );
    } else {
      fireEvent.press(target);
    }
  });
}

// Presses a control in a sheet, and waits for the sheet to slide away.
export async function answer(name, role) {
  const target = await control(name, role);
  await press(name, role);
  await waitFor(() => expect(target).not.toBeOnTheScreen());
}

export async function type(label, text) {
  const field = await screen.findByLabelText(label);
  await act(async () => {
    fireEvent.changeText(field, text);
  });
}

export async function pressReturn(label) {
  const field = await screen.findByLabelText(label);
  await act(async () => {
    fireEvent(field, 'submitEditing');
  });
}

export const change = async job =>
  (await act(() => Database.db.change(job))).result;

export const read = (reader, args) => Database.db.read(tx => reader(tx, args));

// Starts the app on whatever the phone holds; a second call is a restart.
export function launch() {
  // Rows arrive from a real database in their own time, outside any `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  Database.driver = null;
  Notices.clear();
  queryClient.clear();
  render(<App />);
}

export async function launchWithoutAccount() {
  launch();
  await press('Use without account');
  await control('Create project');
}

afterEach(() => queryClient.clear());

// After a sheet that a test left open, the next test's first sheet would be
// taken for a double tap.
const {show} = SheetManager;
let sheetSettled;
SheetManager.show = (...args) => {
  const closed = show.apply(SheetManager, args);
  sheetSettled = Promise.race([
    closed,
    new Promise(resolve => setTimeout(resolve, DOUBLE_TAP_MS)),
  ]);
  return closed;
};
afterEach(() => sheetSettled);
