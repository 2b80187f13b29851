import {cleanup} from '@testing-library/react-native';
import {setUpTests} from 'react-native-reanimated';
import {resetPhone} from '../doubles/phone';

setUpTests();

// There is no layout here, so lists are told the size of a tall phone.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = height => () => ({x: 0, y: 0, width: 390, height});
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: box(2000),
    measureFirstChildLayout: box(2000),
    measureItemLayout: box(80),
  };
});

afterEach(() => {
  cleanup();
  resetPhone();
  expect(globalThis.reportError.mock.calls.splice(0)).toEqual([]);
});
