import AsyncStorage from '@react-native-async-storage/async-storage';
import {createQueue} from '../utils/queue';

// Android runs AsyncStorage's calls in any order, so an older value could win.
const inTurn = createQueue();

export const readValue = async key =>
  JSON.parse(await inTurn(() => AsyncStorage.getItem(key)));

export const writeValue = (key, value) =>
  inTurn(() => AsyncStorage.setItem(key, JSON.stringify(value)));

export const removeValue = key => inTurn(() => AsyncStorage.removeItem(key));
