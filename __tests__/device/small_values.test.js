import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  readValue,
  removeValue,
  writeValue,
} from '../../src/device/small_values';

// Android may finish an earlier call after a later one.
function delayNextWrite() {
  const {setItem} = AsyncStorage;
  jest
    .spyOn(AsyncStorage, 'setItem')
    .mockImplementationOnce(async (...args) => {
      await new Promise(resolve => setTimeout(resolve, 10));
      await setItem(...args);
    });
}

afterEach(() => jest.restoreAllMocks());

test('a slow write outlives neither a later one nor a removal', async () => {
  delayNextWrite();
  await Promise.all([writeValue('key', [1]), writeValue('key', [2])]);
  expect(await readValue('key')).toEqual([2]);

  jest.restoreAllMocks();
  delayNextWrite();
  await Promise.all([writeValue('key', [3]), removeValue('key')]);
  expect(await readValue('key')).toBeNull();
});
