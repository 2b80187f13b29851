// Replaces the libraries that need a phone. Tests steer them through phone.js.
jest.mock('@op-engineering/op-sqlite', () => require('./op_sqlite'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('./async_storage'),
);
jest.mock('@react-native-community/netinfo', () => require('./net_info'));
jest.mock('@react-native-documents/picker', () => require('./picker'));
jest.mock('@react-native-menu/menu', () => require('./menu'));
jest.mock('@swan-io/react-native-browser', () => require('./browser'));
jest.mock('react-native-file-viewer', () => require('./viewer'));
jest.mock('react-native-fs', () => require('./fs'));
// Node has `crypto.getRandomValues` already.
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-modal-datetime-picker', () => require('./date_picker'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-sensitive-info', () => require('./sensitive_info'));
jest.mock('react-native-share', () => require('./share'));
jest.mock('react-native-simple-toast', () => require('./toast'));

// React calls this for a throw that it got past by drawing again.
globalThis.reportError = jest.fn();

// React Native runs these from its own scheduler, apart from the timers.
const {setImmediate: runSoon} = require('node:timers');
globalThis.requestIdleCallback = callback => runSoon(callback);
