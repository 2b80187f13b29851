import uniqueId from 'lodash/uniqueId';
import {useEffect} from 'react';
import {Keyboard, Platform} from 'react-native';
import {SheetManager, SheetProvider} from 'react-native-actions-sheet';
import {rootNavigator} from '../../stores/root_navigator';
import {pause} from '../../utils/pause';

// iOS refuses to present anything until the sheet's modal has gone.
const IOS_DISMISSAL_MS = 80;

// Nor while a modal screen slides in, and a sheet that it refuses never shows.
const IOS_PRESENTATION_MS = 700;
let modalShownAt = 0;

// A second tap before the sheet covers its button would act on one answer twice.
export const DOUBLE_TAP_MS = 500;
let openedAt = 0;

// iOS shows a sheet over a modal only from a provider inside that modal.
export function SheetsOfModal({route}) {
  useEffect(() => {
    modalShownAt = Date.now();
  }, []);
  return <SheetProvider context={route.key} />;
}

const sheetContext = () =>
  Platform.OS === 'ios' && rootNavigator.getCurrentOptions()?.presentation
    ? rootNavigator.getCurrentRoute().key
    : 'global';

// Resolves, once the sheet has closed, to what it was closed with, or undefined.
export async function presentSheet(id, props) {
  if (Date.now() - openedAt < DOUBLE_TAP_MS) {
    return undefined;
  }
  openedAt = Date.now();
  Keyboard.dismiss();
  const slidesFor = modalShownAt + IOS_PRESENTATION_MS - openedAt;
  if (Platform.OS === 'ios' && slidesFor > 0) {
    await pause(slidesFor);
  }
  const closed = await SheetManager.show(id, {
    context: sheetContext(),
    payload: {key: uniqueId(), props},
  });
  openedAt = 0;
  if (Platform.OS === 'ios') {
    await pause(IOS_DISMISSAL_MS);
  }
  return closed?.answer;
}

// Each choice is `{id, title, kind}`; the answer is an id.
export const ask = question => presentSheet('question', question);

export async function confirm({action, kind = 'danger', ...question}) {
  return (
    (await ask({...question, choices: [{id: 'yes', title: action, kind}]})) ===
    'yes'
  );
}

// Each action is `{title, icon, isDestructive, onPress}`.
export async function showActions(title, actions) {
  (await presentSheet('actions', {title, actions}))?.onPress();
}

// See choice_sheet.js. The answer is an option's id.
export const choose = props => presentSheet('choice', props);

// Asks for one field of a row. `onSave(text)` resolves as `change` does, and the
// sheet stays open with its text unless that worked.
export const askForText = props => presentSheet('text', props);
